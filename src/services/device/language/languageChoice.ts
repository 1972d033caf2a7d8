/** The language picked on this device, apart from the records: it is never synced or erased. */
export interface LanguageChoice {
  /** Null for the device's own language. */
  read(): Promise<string | null>;
  write(language: string | null): Promise<void>;
  /** What `?lang=` asked for in the link that launched the app. Answers once. */
  takeAsked(): Promise<string | null>;
  /** For a link with `?lang=`, or with null, a choice in another tab. Returns a function that stops it. */
  onAsked(listener: (language: string | null) => void): () => void;
}
