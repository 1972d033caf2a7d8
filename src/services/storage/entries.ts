import {
  SETTINGS_ID,
  type Category,
  type Settings,
  type Tombstone,
  type Urge,
} from '../../../shared/records';

/** A record with its mark in the sync queue. The two are always saved in one write. */
export type Entry = { queued: boolean } & (
  | { kind: 'urge'; record: Urge | Tombstone }
  | { kind: 'category'; record: Category | Tombstone }
  | { kind: 'settings'; record: Settings }
);

/** State that stays on this device, such as the account and the sync cursor. */
export interface DocumentEntry {
  kind: 'document';
  queued: false;
  record: { id: string; value: unknown };
}

export type StoredEntry = Entry | DocumentEntry;

export function idOf(entry: StoredEntry): string {
  return entry.kind === 'settings' ? SETTINGS_ID : entry.record.id;
}

export function documentEntry(id: string, value: unknown): DocumentEntry {
  return { kind: 'document', queued: false, record: { id, value } };
}

export function liveUrge(entry: StoredEntry | undefined): Urge | undefined {
  return entry?.kind === 'urge' && !entry.record.deleted ? entry.record : undefined;
}

export function liveCategory(entry: StoredEntry | undefined): Category | undefined {
  return entry?.kind === 'category' && !entry.record.deleted ? entry.record : undefined;
}

export function liveUrges(entries: readonly StoredEntry[]): Urge[] {
  return entries.map(liveUrge).filter((urge) => urge !== undefined);
}
