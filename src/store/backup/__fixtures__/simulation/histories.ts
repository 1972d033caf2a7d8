import {
  fieldsIn,
  groupsThatDiffer,
  type Fields,
  type RecordKind,
} from '../../../../../shared/records/fieldGroups';
import { idOf, type Entry } from '../../../../services/storage/entries';

// The referee's own account of who had seen what. It follows copies of records by their content,
// and reads none of the marks that sync keeps.

/** No schema of this build lists it. */
export const UNKNOWN_FIELD: string = 'giftFor';

export interface Version extends Fields {
  id: string;
  updatedAt: string;
  deleted?: boolean;
  originalId?: string | null;
}

/** What one user did to one group of fields. */
export interface Change {
  /** Null if the app made it by itself. */
  maker: object | null;
  at: number;
  /** Every change that had led to the copy that it was made on. */
  seen: ReadonlySet<Change>;
}

/** By group, the changes that a copy's values stand for: several, if users chose the same apart. */
export type History = Readonly<Record<string, readonly Change[]>>;

export interface Copy {
  kind: RecordKind;
  version: Version;
  history: History;
  /** For a removed id on a page, the tap of the wipe that it is part of. */
  wipedAt?: string;
}

// Both are asked of every record after every move.
const versions = new WeakMap<Entry['record'], Version>();
const contents = new WeakMap<Version, string>();

export function versionOf(entry: Entry) {
  if (!versions.has(entry.record)) versions.set(entry.record, { id: idOf(entry), ...entry.record });
  return versions.get(entry.record)!;
}

export function contentOf(version: Version) {
  if (!contents.has(version)) {
    const names = Object.keys(version).filter((name) => name !== 'edits' && version[name] != null);
    const kept = version.deleted ? ['id'] : names.sort();
    contents.set(version, JSON.stringify(kept.map((name) => [name, version[name]])));
  }
  return contents.get(version)!;
}

const waitsAgain = ({ firstParkedAt, parkedAt }: Fields) =>
  (firstParkedAt ?? parkedAt) !== parkedAt;

export function valueOf(kind: RecordKind, record: Fields, group: string) {
  const fields = fieldsIn(kind, group).filter(
    (name) => name !== 'firstParkedAt' || waitsAgain(record)
  );
  return JSON.stringify(fields.map((field) => record[field] ?? null));
}

/** The history of each copy that one device or backup has held. */
export class Histories {
  constructor(private readonly byContent = new Map<string, History>()) {}

  has = (version: Version) => this.byContent.has(contentOf(version));
  of = (version: Version) => this.byContent.get(contentOf(version)) ?? {};
  set = (version: Version, history: History) => this.byContent.set(contentOf(version), history);
  clone = () => new Histories(new Map(this.byContent));
}

export function withChanges(history: History, groups: string[], made: Omit<Change, 'seen'>) {
  const changes = groups.map((group) => {
    const seen = new Set(history[group]?.flatMap((change) => [change, ...change.seen]));
    return [group, [{ ...made, seen }]];
  });
  return { ...history, ...Object.fromEntries(changes) } as History;
}

export const hasSeen = (history: History, group: string, change: Change) =>
  history[group]?.some((later) => later === change || later.seen.has(change)) ?? false;

/** Two taps on the same button are the same choice, whatever their times. */
function saysTheSame({ kind, version }: Copy, result: Version, group: string) {
  const { status, decidedAt, decisionEnteredAt } = version;
  const isTap = decidedAt
    ? decidedAt === (decisionEnteredAt ?? decidedAt)
    : waitsAgain(version) && waitsAgain(result);
  return group === 'status' && isTap
    ? status === result.status
    : valueOf(kind, version, group) === valueOf(kind, result, group);
}

/**
 * Each value of a merged copy stands for the changes of every source that says the same. The first
 * source is the one that the others are merged into.
 */
export function mergedHistory(sources: Copy[], result: Version, at: number): History {
  const groups = sources.flatMap(({ kind, version, history }) => [
    ...Object.keys(history),
    ...groupsThatDiffer(kind, { ...version, edits: null }, result),
  ]);
  const changesOf = (copies: Copy[], group: string) => [
    ...new Set(copies.flatMap(({ history }) => history[group] ?? [])),
  ];
  const merged = [...new Set(groups)].map((group): History => {
    const agreeing = sources.filter((source) => saysTheSame(source, result, group));
    const changes = changesOf(agreeing, group);
    // An urge follows its category to a new id.
    if (agreeing.length === 0 && group === 'categoryId')
      return withChanges({ [group]: changesOf(sources, group) }, [group], { maker: null, at });
    // A table's value replaces another, and nothing says who chose it.
    if (changes.length === 0 && agreeing.length > 0 && agreeing[0] !== sources[0])
      return withChanges({}, [group], { maker: null, at });
    return { [group]: changes.filter((each) => !changes.some(({ seen }) => seen.has(each))) };
  });
  return Object.assign({}, ...merged);
}
