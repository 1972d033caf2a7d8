/** Phones have their own ways back. */
export function useEscapeKey(_onEscape: () => void): void {}
