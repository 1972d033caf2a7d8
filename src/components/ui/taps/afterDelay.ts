export function afterDelay(milliseconds: number, callback: () => void): void {
  setTimeout(callback, milliseconds);
}
