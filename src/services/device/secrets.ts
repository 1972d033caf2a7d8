/** Small values kept apart from the app's records, and out of the phone's own backup. */
export interface Secrets {
  /** Names may hold only letters, digits, `.`, `-` and `_`. */
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
