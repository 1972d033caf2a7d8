import { groupsThatDiffer, type Fields } from '../../../../../shared/records/fieldGroups';
import { idOf, type Entry } from '../../../../services/storage/entries';
import { isContent, isTombstone } from '../../../../services/sync/marks';
import type { BackupState, LostChangeNotice } from '../../types';
import { allGroupsOf, valueOf, type Change } from './changeLog';
import type { Referee, Version } from './referee';

const WIPE_NOTICES = ['wipedElsewhere', 'accountWipedAndDeleted'];

/** Logs what a user's action changes, whoever makes it. */
export function logChange(referee: Referee, maker: object, next: Entry, held: Entry | undefined) {
  if (!held || isTombstone(held) || held.record === next.record) return [];
  const { kind } = held;
  const origin = referee.log.originOfEntry(held);
  const groups = isTombstone(next)
    ? allGroupsOf(kind, held.record)
    : groupsThatDiffer(kind, held.record, next.record);
  return groups.map((group) =>
    referee.log.add({
      maker,
      kind,
      origin,
      group,
      value: isTombstone(next) ? null : valueOf(kind, next.record, group),
      shown: valueOf(kind, held.record, group),
      at: referee.now(),
      updatedAt: next.record.updatedAt,
    })
  );
}

/**
 * Watches one device's screen. Each change that its user made must stay there until someone who saw
 * it replaces it or the device announces its loss, and each announcement must be true.
 */
export class Observer {
  /** The saved changes of this user that the screen still shows. */
  private standing = new Map<string, Change>();
  private unsaved: Change[] = [];
  /** Made by the present tap, so nobody else can have seen them yet. */
  private justMade: Change[] = [];
  private records = new Map<string, Entry>();
  /** When the user last brought each record in, by Undo, a put-back, a file or a change of account. */
  private broughtInAt = new Map<string, number>();
  private unsavedBringingIn: [Version, at: number][] = [];
  /** Every notice since the last check. One can come and go while storage refuses writes. */
  private shownNotices = new Set<LostChangeNotice>();
  private announced = new Set<string>();
  /** Values of other users that count as this one's, because both made the same decision. */
  private shared = new Set<string>();
  /** When the device first showed each change as backed up. */
  private backedUpAt = new Map<Change, number>();
  /** The settings that it had when it joined a backup count as its own, whoever chose them. */
  private joinedWith = new Set<Fields>();

  constructor(
    private readonly referee: Referee,
    private readonly maker: object,
    private readonly count: (event: string) => void
  ) {}

  sawChanges(changes: Change[]) {
    this.justMade.push(...changes);
    this.unsaved.push(...changes.filter(({ value }) => value !== null));
  }

  sawBroughtIn(versions: Version[], at: number) {
    for (const each of versions) this.unsavedBringingIn.push([each, at]);
  }

  /** Call after each event, saved or not. */
  look({ lostChanges }: BackupState) {
    this.justMade = [];
    for (const notice of lostChanges) this.shownNotices.add(notice);
  }

  sawJoining(settings: Fields) {
    this.joinedWith.add(settings);
  }

  sawAllErased() {
    this.records.clear();
    this.broughtInAt.clear();
    this.unsavedBringingIn = [];
    this.standing.clear();
    this.unsaved = [];
  }

  sawErased(entries: Entry[]) {
    const origins = new Set(entries.map((entry) => this.originOf(entry)));
    for (const entry of entries) this.records.delete(idOf(entry));
    for (const [key, { origin }] of this.standing)
      if (origins.has(origin)) this.standing.delete(key);
    this.unsaved = this.unsaved.filter(({ origin }) => !origins.has(origin));
  }

  /** A crash loses what was not saved yet, which the app has warned of. */
  sawRestart(entries: Entry[]) {
    for (const change of this.justMade) {
      const values = this.valuesOf(change, entries);
      const isUndone = values.includes(change.shown) && !values.includes(change.value!);
      if (isUndone) this.referee.log.withdraw(change);
    }
    this.unsaved = this.unsaved.filter((change) => {
      const newEnough = entries.filter(({ record }) => record.updatedAt >= change.updatedAt);
      return this.valuesOf(change, newEnough).includes(change.value!);
    });
    const ids = new Set(entries.map(idOf));
    this.unsavedBringingIn = this.unsavedBringingIn.filter(([{ id }]) => ids.has(id));
    this.shownNotices.clear();
  }

  /** Call while everything is saved. `userIds` are the accounts that it had since the last call. */
  check(entries: Entry[], state: BackupState, userIds: string[], ownDeletions: Set<string>) {
    const isToldOfWipe = state.notices.some(({ kind }) => WIPE_NOTICES.includes(kind));
    for (const change of this.unsaved.splice(0))
      this.standing.set(change.origin + change.group, change);
    for (const [version, at] of this.unsavedBringingIn.splice(0))
      this.broughtInAt.set(this.referee.log.originOf(version), at);

    for (const [key, change] of this.standing) {
      const isWiped =
        isToldOfWipe && userIds.some((id) => this.referee.wasWipedAfter(id, change.at));
      // A wipe resets the settings, perhaps to the very value that was chosen.
      const isReset = isWiped && change.kind === 'settings';
      if (!isReset && this.isAmong(key, change, this.valuesOf(change, entries))) continue;
      const isAnnounced = this.isAmong(key, change, this.announcedValuesOf(change));
      this.standing.delete(key);
      if (isWiped || isAnnounced || this.referee.log.wasReplacedKnowingly(change)) continue;
      if (this.referee.log.wasTwinReplacedBy(change, this.valuesOf(change, entries))) continue;
      this.referee.call('a change was lost untold', { ...change, maker: undefined });
    }
    this.shownNotices.clear();
    for (const notice of state.lostChanges) this.checkNotice(notice, entries, userIds);

    const live = entries.filter(isContent);
    const backedUp = new Set(live.flatMap((entry) => (entry.queued ? [] : this.originOf(entry))));
    for (const change of this.standing.values()) {
      if (backedUp.has(change.origin) && !this.backedUpAt.has(change))
        this.backedUpAt.set(change, this.referee.now());
    }
    const origins = new Set(live.map((entry) => this.originOf(entry)));
    // Since the last check, a record may have been put back under a new id and deleted there.
    const deletedHere = new Set([...ownDeletions].map((id) => this.referee.log.originOf({ id })));
    for (const [id, entry] of this.records) {
      if (origins.has(this.originOf(entry)) || deletedHere.has(this.originOf(entry))) continue;
      const oldUpTo = this.broughtInAt.get(this.originOf(entry)) ?? 0;
      const isExplained = (userId: string) => {
        const { deleted, removedAt } = this.referee.of(userId);
        if ((removedAt.get(id) ?? Infinity) < oldUpTo) return false;
        return deleted.has(id) || (isToldOfWipe && this.referee.mayBeWiped(userId, id));
      };
      if (!userIds.some(isExplained)) this.referee.call('a record was lost untold', entry);
    }
    this.records = new Map(live.map((entry) => [idOf(entry), entry]));
  }

  private originOf(entry: Entry) {
    return this.referee.log.originOfEntry(entry);
  }

  private valuesOf(
    { kind, origin, group }: Omit<Change, 'maker' | 'value' | 'shown' | 'at'>,
    entries: Entry[]
  ) {
    return entries
      .filter((entry) => !isTombstone(entry) && this.originOf(entry) === origin)
      .map(({ record }) => valueOf(kind, record, group));
  }

  /** True if `values` has the change, or the same decision by another user, which takes its place. */
  private isAmong(key: string, change: Change, values: string[]) {
    if (values.includes(change.value!)) return true;
    const decisionIn = (value: string) => /^\["(kept|bought)"/.exec(value)?.[1];
    const decision = change.group === 'status' && decisionIn(change.value!);
    const same = decision && values.find((value) => decisionIn(value) === decision);
    if (same) this.shared.add(same);
    if (!same || this.referee.log.wasReplacedKnowingly(change)) return false;
    this.standing.set(
      key,
      this.referee.log.to(change).find(({ value }) => value === same) ?? { ...change, value: same }
    );
    return true;
  }

  private announcedValuesOf({ kind, origin, group }: Change) {
    return [...this.shownNotices]
      .filter((notice) => this.referee.log.originOf(notice) === origin)
      .filter(({ groups }) => groups.includes(group))
      .map(({ values }) => valueOf(kind, values, group));
  }

  private checkNotice(notice: LostChangeNotice, entries: Entry[], userIds: string[]) {
    const { log } = this.referee;
    const { id, kind, values, wasDeleted } = notice;
    const origin = log.originOf(notice);
    const current: Fields = entries.find((entry) => idOf(entry) === id)?.record ?? {};
    const wipes = userIds.flatMap((userId) => this.referee.of(userId).wipedAt.get(id) ?? []);
    const isNeedless = (change: Change, replacement: string | null) =>
      wasDeleted && wipes.length > 0
        ? (this.backedUpAt.get(change) ?? Infinity) <= Math.min(...wipes)
        : log.wasSeenBy(change, replacement);
    for (const group of notice.groups) {
      const value = valueOf(kind, values, group);
      if (this.announced.has(origin + value)) continue;
      this.announced.add(origin + value);
      this.count(wasDeleted ? 'changes lost to a deletion' : 'changes lost to a change');
      const replacement = wasDeleted ? null : valueOf(kind, current, group);
      const wasJoinedWith =
        kind === 'settings' &&
        [...this.joinedWith].some((had) => valueOf(kind, had, group) === value);
      if (wasJoinedWith && replacement !== value) continue;
      const change = log
        .to({ origin, group })
        .findLast((each) => each.value === value && each.maker === this.maker);
      const isFalse = change ? isNeedless(change, replacement) : !this.shared.has(value);
      if (isFalse) this.referee.call('a notice is false', { notice, group, isOwn: !!change });
    }
  }
}
