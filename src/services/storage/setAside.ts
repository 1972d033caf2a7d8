import type { SetAsideEntry } from './entries';

/** The document that lists the damage which the user has been told of. */
export const DAMAGE_SEEN = 'damage-acknowledged';

const DAMAGE = 'set-aside/records/';
const RECORD_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;

/** Keeps a copy of even the worst noise far below Android's limit on an entry. */
const MAX_TEXT_LENGTH = 100_000;

export function setAsideEntry(id: string, lines: readonly string[]): SetAsideEntry {
  const text = lines.join('\n').slice(0, MAX_TEXT_LENGTH);
  return { kind: 'setAside', queued: false, record: { id, text } };
}

/** The record of damage to a stored value, whose `name` starts with the kind of entry it held. */
export function damageEntry(name: string, lines: readonly string[]): SetAsideEntry {
  return setAsideEntry(`${DAMAGE}${name}`, lines);
}

export function unreadableDownload(name: string, text: string): SetAsideEntry {
  return setAsideEntry(`set-aside/download/${name}`, [text]);
}

export const isDamage = (id: string): boolean => id.startsWith(DAMAGE);

export const kindDamaged = (id: string): string | undefined =>
  id.slice(DAMAGE.length).split('/', 1)[0];

/** The copies that hold text of deleted records, without it. A line's first id is its record's. */
export function withoutDeleted(
  copies: readonly SetAsideEntry[],
  isDeleted: (id: string) => boolean
): SetAsideEntry[] {
  return copies.flatMap(({ record }) => {
    const lines = record.text.split('\n');
    const kept = lines.filter((line) => !isDeleted(line.match(RECORD_ID)?.[0] ?? ''));
    return kept.length < lines.length ? [setAsideEntry(record.id, kept)] : [];
  });
}
