import type { Urge } from './index';

export type RecordKind = 'urge' | 'category' | 'settings';

/**
 * Fields that only make sense together, so that a merge takes them all from one device. Each group
 * goes by its first field, and any field that is not listed is a group of its own.
 */
const URGE_GROUPS: readonly (readonly [keyof Urge, ...string[]])[] = [
  [
    'status',
    'coolHours',
    'firstParkedAt',
    'parkedAt',
    'endsAt',
    'decidedAt',
    'decisionEnteredAt',
    'neverParked',
  ],
  ['priceMinor', 'currency'],
];

/** These say which record and which copy it is. No user changes them. */
const NOT_MERGED = new Set(['id', 'originalId', 'updatedAt', 'deleted']);

export type Fields = Readonly<Record<string, unknown>>;

export function fieldsIn(kind: RecordKind, group: string): readonly string[] {
  return (kind === 'urge' && URGE_GROUPS.find(([first]) => first === group)) || [group];
}

function groupOf(kind: RecordKind, field: string): string {
  return (kind === 'urge' && URGE_GROUPS.find((group) => group.includes(field))?.[0]) || field;
}

/** A field that is left out is the same as a null one. */
function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || JSON.stringify(left ?? null) === JSON.stringify(right ?? null);
}

export function groupsThatDiffer(kind: RecordKind, one: Fields, other: Fields): string[] {
  const fields = Object.keys({ ...one, ...other }).filter(
    (field) => !NOT_MERGED.has(field) && !isSameValue(one[field], other[field])
  );
  return [...new Set(fields.map((field) => groupOf(kind, field)))];
}

/** `record`, with the values that `source` has for `groups`. One that it lacks is cleared. */
export function withGroupsFrom<Result extends Fields>(
  kind: RecordKind,
  record: Result,
  source: Fields,
  groups: readonly string[]
): Result {
  const fields = groups.flatMap((group) => fieldsIn(kind, group));
  const values = fields
    .filter((field) => field in record || field in source)
    .map((field) => [field, source[field] ?? null]);
  return { ...record, ...Object.fromEntries(values) };
}
