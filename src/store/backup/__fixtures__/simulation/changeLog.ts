import {
  fieldsIn,
  groupsThatDiffer,
  type Fields,
  type RecordKind,
} from '../../../../../shared/records/fieldGroups';
import { idOf, type Entry } from '../../../../services/storage/entries';

/** What one user did to one group of fields. Records go by the id that they were made with. */
export interface Change {
  maker: object;
  kind: RecordKind;
  origin: string;
  group: string;
  /** Null for a deletion. */
  value: string | null;
  /** What the user had in front of them. */
  shown: string;
  at: number;
  /** What it gave the record. */
  updatedAt: string;
  /** Made by the plain client, which does not say what it had seen. */
  isBare?: boolean;
}

/** No schema of this build lists it. */
export const UNKNOWN_FIELD: string = 'giftFor';

const OPTIONAL_FIELDS = { note: 'any', link: 'any', categoryId: 'any', [UNKNOWN_FIELD]: 'any' };

/** Also those for which this copy has no value. */
export const allGroupsOf = (kind: RecordKind, record: Fields) =>
  groupsThatDiffer(kind, record, OPTIONAL_FIELDS);

export const valueOf = (kind: RecordKind, record: Fields, group: string) =>
  JSON.stringify(fieldsIn(kind, group).map((field) => record[field] ?? null));

/** Every change in the order of its tap. It knows values, and none of the marks that sync keeps. */
export class ChangeLog {
  private readonly changes = new Map<string, Change[]>();
  private readonly origins = new Map<string, string>();
  private readonly bare = new Set<string>();

  originOf({ id, originalId }: { id: string; originalId?: unknown }) {
    if (typeof originalId === 'string') this.origins.set(id, this.originOf({ id: originalId }));
    return this.origins.get(id) ?? id;
  }

  originOfEntry(entry: Entry) {
    return this.originOf({ id: idOf(entry), originalId: (entry.record as Fields).originalId });
  }

  add(change: Change) {
    this.changes.set(change.origin + change.group, [...this.to(change), change]);
    return change;
  }

  withdraw(change: Change) {
    const others = this.to(change).filter((each) => each !== change);
    this.changes.set(change.origin + change.group, others);
  }

  to({ origin, group }: Pick<Change, 'origin' | 'group'>) {
    return this.changes.get(origin + group) ?? [];
  }

  /** The plain client or a file without edits carried these values, and nothing of their history. */
  sawBare(entry: Entry, groups = allGroupsOf(entry.kind, entry.record)) {
    for (const group of groups)
      this.bare.add(this.originOfEntry(entry) + group + valueOf(entry.kind, entry.record, group));
  }

  /** A user changed or deleted it afterwards, with its value in front of them. */
  wasReplacedKnowingly(change: Change) {
    const all = this.to(change);
    return all.slice(all.indexOf(change) + 1).some(({ shown }) => shown === change.value);
  }

  /** Two users who choose the same value apart make one change. A user who saw it set one of `values`. */
  wasTwinReplacedBy(change: Change, values: string[]) {
    const others = this.to(change).filter(({ maker }) => maker !== change.maker);
    const hasTwin = others.some(({ value }) => value === change.value);
    const isReplacement = ({ shown, value }: Change) =>
      shown === change.value && value !== change.shown && values.includes(value!);
    return hasTwin && others.some(isReplacement);
  }

  /** True if whoever set `value`, or deleted, had seen `change`, and every step between said so. */
  wasSeenBy(change: Change, value: string | null): boolean {
    const all = this.to(change);
    const authors = all.filter((each) => each.value === value);
    // A value that the record has had twice does not say which time it was seen.
    if (value !== null && (authors.length !== 1 || value === all[0]?.shown)) return false;
    if (this.bare.has(change.origin + change.group + value)) return false;
    if (authors.some(({ isBare }) => isBare)) return false;
    if (authors[0] === change) return true;
    return authors.length > 0 && authors.every(({ shown }) => this.wasSeenBy(change, shown));
  }
}
