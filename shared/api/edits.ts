import type { IsoTime } from '../records';
import { groupsThatDiffer, type Fields, type RecordKind } from '../records/fieldGroups';
import { toMillis } from '../time';

/** How many earlier authors an edit remembers. Forgetting one can only cost a needless notice. */
const MAX_AUTHORS_SEEN = 8;

/** The latest change to one group of fields. */
export interface Edit {
  /** The sign-in that made it, as a random name. */
  by: string;
  /** The `updatedAt` that it gave the record, in milliseconds. */
  at: number;
  /** The changes that it was made on top of: the latest `at` of each other author. */
  seen?: Record<string, number>;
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

/** True if `later` is `edit`, or was made on top of it. */
export function hasSeen(later: Edit | undefined, edit: Edit): boolean {
  const latest = later?.by === edit.by ? later.at : later?.seen?.[edit.by];
  return latest !== undefined && latest >= edit.at;
}

export function editOnTopOf(earlier: (Edit | undefined)[], by: string, at: number): Edit {
  const latest = new Map<string, number>();
  for (const edit of earlier.filter((each) => each !== undefined)) {
    for (const [author, time] of Object.entries({ ...edit.seen, [edit.by]: edit.at }))
      latest.set(author, Math.max(time, latest.get(author) ?? time));
  }
  const authors = [...latest]
    .filter(([author]) => author !== by)
    .sort(([, one], [, other]) => other - one)
    .slice(0, MAX_AUTHORS_SEEN);
  return authors.length > 0 ? { by, at, seen: Object.fromEntries(authors) } : { by, at };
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
