export interface Tab {
  open(url: string): Promise<void>;
  reload(): Promise<void>;
  evaluate<Result>(expression: string): Promise<Result>;
  /** With the mouse, so that the page sees a user's gesture. */
  click(x: number, y: number): Promise<void>;
  type(text: string): Promise<void>;
  close(): Promise<void>;
}

export interface Browser {
  main: Tab;
  popups(): Promise<Tab[]>;
  quit(): Promise<void>;
}
