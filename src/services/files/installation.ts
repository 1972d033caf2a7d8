/** Whether a browser may erase the records, and the way to make it keep them. */
export interface Installation {
  mayBeEvicted(): Promise<boolean>;
  /** Shows the browser's install prompt, and resolves to false if it has none. */
  prompt(): Promise<boolean>;
}
