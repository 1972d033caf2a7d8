/** Phones read rows in the order that they are drawn. */
export function putRowsInOrder(): void {}
