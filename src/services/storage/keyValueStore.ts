/** What the records need from a platform. Only a single `write` is assumed to be atomic. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  /** One or more. Much quicker than a write each. */
  writeMany(pairs: [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  /** Runs `work` while no other work of that name runs, in any tab. Not re-entrant. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Reports the keys that another tab wrote or removed. Returns a function that stops it. */
  onOutsideChange(listener: (keys: readonly string[]) => void): () => void;
}
