import type { IsoTime } from '../records';
import { groupsThatDiffer, type Fields, type RecordKind } from '../records/fieldGroups';
import { toMillis } from '../time';

/** How many other authors an edit remembers, of those that it has seen and of those that agree. */
const MAX_AUTHORS = 8;

/** The latest `at` of each author. */
type Authors = Record<string, number>;

/** The latest change to one group of fields. */
export interface Edit {
  /** The sign-in that made it, as a random name. */
  by: string;
  /** The `updatedAt` that it gave the record, in milliseconds. */
  at: number;
  /** The changes of others that it was made on top of. */
  seen?: Authors;
  /** Others who made the same change apart. It stands for theirs too. */
  also?: Authors;
}

/** By group. A group that has none is as the record was made. */
export type Edits = Record<string, Edit>;

/** How a record came to be removed. Both are missing when its author did not say. */
export interface Deletion {
  /** The edits of the copy that was deleted. */
  seen?: Edits;
  /** Set when a wipe removed it. */
  wipedAt?: IsoTime;
}

export type WithEdits<Stored> = Stored & { edits?: Edits };

const authorsOf = (edit?: Edit): [string, number][] =>
  edit ? [[edit.by, edit.at], ...Object.entries(edit.also ?? {})] : [];

const knownTo = (edit?: Edit): [string, number][] => [
  ...authorsOf(edit),
  ...Object.entries(edit?.seen ?? {}),
];

function latestApartFrom(author: string, changes: [string, number][]): Authors | undefined {
  const oldestFirst = changes.filter(([by]) => by !== author).sort(([, a], [, b]) => a - b);
  const latest = [...new Map(oldestFirst)].sort(([, a], [, b]) => b - a).slice(0, MAX_AUTHORS);
  return latest.length > 0 ? Object.fromEntries(latest) : undefined;
}

/** True if `later` stands for every change that `edit` does, or was made on top of it. */
export function hasSeen(later: Edit | undefined, edit: Edit | undefined): boolean {
  const known = knownTo(later);
  return authorsOf(edit).every(([by, at]) => known.some(([who, upTo]) => who === by && upTo >= at));
}

export function haveChangeInCommon(one: Edit | undefined, other: Edit | undefined): boolean {
  const others = new Map(authorsOf(other));
  return authorsOf(one).some(([by, at]) => others.get(by) === at);
}

export function editOnTopOf(earlier: (Edit | undefined)[], by: string, at: number): Edit {
  const seen = latestApartFrom(by, earlier.flatMap(knownTo));
  return seen ? { by, at, seen } : { by, at };
}

/** One edit for two that agree, so that whoever replaces it is known to have seen both, or not. */
export function editMadeByBoth(later: Edit, earlier: Edit): Edit {
  const { by, at } = later;
  const replaced = [later, earlier].flatMap((edit) => Object.entries(edit.seen ?? {}));
  const seen = latestApartFrom(by, replaced);
  const also = latestApartFrom(by, [later, earlier].flatMap(authorsOf));
  return { by, at, ...(seen && { seen }), ...(also && { also }) };
}

/** Names the author of one change who gave no name, so that no other change counts as theirs. */
export function unnamedAuthor(at: number): string {
  return `at${at}`;
}

/** A push without `edits` does not say what it had seen, so it counts as having seen nothing. */
export function editsAfterPlainPush(
  kind: RecordKind,
  { edits, ...held }: WithEdits<Fields>,
  pushed: Fields & { updatedAt: IsoTime }
): Edits | undefined {
  const at = toMillis(pushed.updatedAt);
  const groups = groupsThatDiffer(kind, held, { ...pushed, edits: undefined });
  if (groups.length === 0) return edits;
  const made = groups.map((group) => [group, { by: unnamedAuthor(at), at }]);
  return { ...edits, ...Object.fromEntries(made) };
}
