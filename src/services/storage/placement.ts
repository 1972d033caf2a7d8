import type { Buckets } from './buckets';
import { idOf, type Changes, type StoredEntry } from './entries';
import { bucketName, copyAt, type Root } from './layout';
import { toRow } from './rows';

// A record that outgrows its bucket moves to the last one. Both together stay under 32 kB.
const FULL_BYTES = 11_000;
const MAX_BYTES = 15_000;

/** Each kind of record fills its own buckets, and each document has one to itself. */
export function groupOf(entry: StoredEntry): string {
  return entry.kind === 'document' ? `document/${entry.record.id}` : entry.kind;
}

/** The next content of one bucket. */
export class Draft {
  readonly rows = new Map<string, { entry: StoredEntry; line: string; jsonBytes: number }>();
  bytes = 0;

  constructor(entries: readonly StoredEntry[] = []) {
    for (const entry of entries) this.set(idOf(entry), entry);
  }

  get isFull(): boolean {
    return this.bytes >= FULL_BYTES;
  }

  set(id: string, entry: StoredEntry | null): void {
    this.bytes -= this.rows.get(id)?.jsonBytes ?? 0;
    if (!entry) return void this.rows.delete(id);
    const { line, jsonBytes } = toRow(JSON.stringify(entry));
    this.bytes += jsonBytes;
    this.rows.set(id, { entry, line, jsonBytes });
  }
}

export type Placement = { drafts: Map<string, Draft>; counts: Root['counts'] };

/** The buckets that the changes touch, by name, and how many each group then has. */
export function placeChanges(
  changes: Changes,
  { buckets, live, root }: { buckets: Buckets; live: ReadonlyMap<string, string>; root: Root }
): Placement {
  const drafts = new Map<string, Draft>();
  const counts = { ...root.counts };
  /** The last bucket of each group, once something has been added to it. */
  const filling = new Map<string, Draft>();

  function draftOf(name: string): Draft | undefined {
    const key = live.get(name);
    const stored = key === undefined ? undefined : buckets.byKey.get(key);
    return drafts.get(name) ?? (stored && new Draft(stored.entries));
  }

  function draftWithRoom(group: string): Draft {
    const current = filling.get(group);
    if (current && !current.isFull) return current;
    const count = counts[group] ?? 0;
    const last = draftOf(bucketName(group, count - 1));
    const draft = last && !last.isFull ? last : new Draft();
    counts[group] = draft === last ? count : count + 1;
    drafts.set(bucketName(group, counts[group] - 1), draft);
    filling.set(group, draft);
    return draft;
  }

  /** False, and the old entry is taken out, if the new one cannot stay in that bucket. */
  function changeInPlace(key: string, id: string, entry: StoredEntry | null): boolean {
    const { name, group } = copyAt(key);
    const home = draftOf(name);
    if (!home) return false;
    const room = home.rows.size > 1 ? Math.max(home.bytes, MAX_BYTES) : Infinity;
    drafts.set(name, home);
    home.set(id, entry);
    const stays = !entry || (groupOf(entry) === group && home.bytes <= room);
    if (!stays) home.set(id, null);
    return stays;
  }

  changes.forEach((entry, id) => {
    const key = buckets.keyOf.get(id);
    const isPlaced = key !== undefined && changeInPlace(key, id, entry);
    if (entry && !isPlaced) draftWithRoom(groupOf(entry)).set(id, entry);
  });
  return { drafts, counts };
}
