import {
  SETTINGS_ID,
  type Category,
  type Settings,
  type Tombstone,
  type Urge,
} from '../../../shared/records';
import type { SyncMarks } from './syncMarks';

interface Row<Kind, Fields> {
  kind: Kind;
  record: Fields;
  /** Not yet delivered to the backup. */
  queued: boolean;
  sync?: SyncMarks;
}

/** A record with its marks for the backup. They are always saved in one write. */
export type Entry =
  Row<'urge', Urge | Tombstone> | Row<'category', Category | Tombstone> | Row<'settings', Settings>;

/** Takes a record off the device and leaves no tombstone. */
export interface Removal {
  removedId: string;
  /** The entry that it had replaced, which returns with its time and marks as they were. */
  leaves?: Entry;
}

/** State that stays on this device, such as the account and the sync cursor. */
export interface DocumentEntry {
  kind: 'document';
  queued: false;
  record: { id: string; value: unknown };
}

/** Text that could not be read, from damaged storage or a download. */
export interface SetAsideEntry {
  kind: 'setAside';
  queued: false;
  record: { id: string; text: string };
}

export type StoredEntry = Entry | DocumentEntry | SetAsideEntry;

export function isEntry(entry: StoredEntry | null | undefined): entry is Entry {
  return Boolean(entry) && entry?.kind !== 'document' && entry?.kind !== 'setAside';
}

/** A tombstone, or no entry at all. */
export function isDeletion(entry: StoredEntry | null | undefined): boolean {
  return !entry || ('deleted' in entry.record && entry.record.deleted);
}

export function idOf(entry: StoredEntry): string {
  return entry.kind === 'settings' ? SETTINGS_ID : entry.record.id;
}

/** By id. Null takes the entry off the device. */
export type Changes = ReadonlyMap<string, StoredEntry | null>;

export function changesOf(items: readonly (StoredEntry | Removal)[]): Changes {
  const changes = new Map<string, StoredEntry | null>();
  for (const item of items) {
    if ('removedId' in item) changes.set(item.removedId, item.leaves ?? null);
    else changes.set(idOf(item), item);
  }
  return changes;
}

export function joinChanges(earlier: Changes, later: Changes): Changes {
  return earlier.size === 0 ? later : new Map([...earlier, ...later]);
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

/** What is stored when an action turns `held` into `next`. */
export type TrackChange = (next: Entry, held: Entry | undefined) => Entry;

function isSameValue(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) return false;
  const [one, other] = [left, right] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys({ ...one, ...other }).every((name) => isSameValue(one[name], other[name]));
}

/** Equal in every field and mark, in whatever order they were written. */
export const isSameEntry: (left?: StoredEntry, right?: StoredEntry) => boolean = isSameValue;
