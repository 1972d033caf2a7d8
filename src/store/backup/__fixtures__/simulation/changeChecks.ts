import { groupsThatDiffer, type RecordKind } from '../../../../../shared/records/fieldGroups';
import { toMillis } from '../../../../../shared/time';
import { idOf, type Entry } from '../../../../services/storage/entries';
import type { Records } from '../../../../services/storage/records';
import { isContent, isTombstone } from '../../../../services/sync/marks';
import type { LostChangeNotice } from '../../types';
import {
  hasSeen,
  Histories,
  mergedHistory,
  valueOf,
  versionOf,
  withChanges,
  type Change,
  type Copy,
  type History,
  type Version,
} from './histories';
import type { Referee } from './referee';

/** A value of one group of one record, whatever id that has by now. */
interface Choice {
  kind: RecordKind;
  origin: string;
  group: string;
  value: string;
}

/** What a record that is brought in carries, and which of that stands as this user's. */
interface Source {
  history: History;
  own?: readonly Change[];
}

const keyOf = ({ origin, group, value }: Choice) => origin + group + value;

/**
 * Each change that one device's user made must stay on its screen until someone who had seen it
 * replaces it, or a notice announces it. Each notice must be of a real conflict on this device.
 */
export class ChangeChecks {
  readonly histories = new Histories();
  /** Where the records come from that the present tap brings in, unless it is an Undo. */
  bringsIn: ((version: Version) => Source) | undefined;

  private standing = new Map<Change, Choice>();
  private unsaved = new Map<Change, Choice>();
  private replacedKnowingly = new Set<Change>();
  /** When the device first showed each change as backed up. */
  private backedUpAt = new Map<Change, number>();
  /** Each value that has lost here, with the changes that it stood for. */
  private lost = new Map<string, readonly Change[]>();
  /** Those that may still be announced, with the changes that the winner had not seen. */
  private conflicts = new Map<string, readonly Change[]>();
  /** Values in the backup that this device has just replaced, without its user having seen them. */
  private replacedUnseen: Choice[] = [];
  private onScreen = new Set<string>();
  /** Since the last check. A notice can come and go while storage refuses writes. */
  private shown = new Set<string>();
  private lastShown: string[] = [];
  private everShown = new Set<string>();
  /** By origin, the history of the copy that an Undo would bring back, and by id, a put-back. */
  private deletedHere = new Map<string, Source>();
  private lostToDeletion = new Map<string, History>();
  /** By id, the tap of the wipe that the server gave this device as the reason for its removal. */
  private wipedAt = new Map<string, number>();
  private page: Copy[] = [];

  constructor(
    private readonly referee: Referee,
    private readonly maker: object,
    private readonly count: (event: string) => void
  ) {}

  sawAction(next: Entry, held: Entry | undefined) {
    if (next.record === held?.record) return;
    const version = versionOf(next);
    const origin = this.referee.originOf(version);
    if (!held || isTombstone(held)) {
      const { history = {}, own = [] } =
        this.bringsIn?.(version) ?? this.deletedHere.get(origin) ?? {};
      this.histories.set(version, history);
      for (const [change, choice] of this.ownIn({ kind: next.kind, version, history }))
        if (own.includes(change)) this.unsaved.set(change, choice);
      return;
    }
    const { history } = this.copyOf(held);
    if (version.deleted) this.deletedHere.set(origin, { history, own: [...this.owed.keys()] });
    const groups = version.deleted
      ? Object.keys(history)
      : groupsThatDiffer(held.kind, held.record, next.record);
    const putBack = this.bringsIn?.(version).history ?? {};
    const seen = { ...history };
    for (const group of groups) seen[group] = [history, putBack].flatMap((of) => of[group] ?? []);
    this.sawChosen({ kind: held.kind, version, history: seen }, groups);
  }

  /** The settings that a device brings to a backup are its user's choice, whoever made them. */
  sawJoining(settings: Entry, differing: string[]) {
    const copy = this.copyOf(settings);
    const own = this.ownIn(copy).map(([, { group }]) => group);
    this.sawChosen(copy, [...new Set([...differing, ...own])]);
  }

  sawPutBack(notice: LostChangeNotice) {
    const [seen, groups] = [{ ...this.lostToDeletion.get(notice.id) }, [...notice.groups]];
    for (const choice of this.choicesIn(notice))
      seen[choice.group] = this.lost.get(keyOf(choice)) ?? [];
    const history = this.withOwn(seen, groups);
    this.bringsIn = () => ({ history, own: groups.flatMap((group) => history[group]!) });
  }

  sawPage(page: Copy[]) {
    this.page = page;
  }

  /** Call before sync writes `entries`. They hold the latest page, unless a repair is to begin. */
  sawMerge(entries: readonly Entry[], records: Records, takesPage: boolean) {
    const page = this.page.splice(0).filter(() => takesPage);
    const merged = entries.filter((entry) => entry.record !== records.get(idOf(entry))?.record);
    const liveCopyOf = (id: string) =>
      [records.get(id)].flatMap((held) => (held && !isTombstone(held) ? this.copyOf(held) : []));
    const removed = merged.filter(isTombstone).map(idOf).flatMap(liveCopyOf);
    for (const { version, wipedAt } of page) {
      if (wipedAt) this.wipedAt.set(version.id, toMillis(wipedAt));
      else if (!isTombstone(records.get(version.id))) this.wipedAt.delete(version.id);
    }

    const ids = new Set([...merged.map(idOf), ...page.map(({ version }) => version.id)]);
    for (const id of ids) {
      const entry = entries.find((each) => idOf(each) === id) ?? records.get(id);
      if (!entry) continue;
      const [version, origin] = [versionOf(entry), this.referee.originOf(versionOf(entry))];
      const pulled = page.filter((copy) => copy.version.id === id);
      const moved = removed.filter((copy) => this.referee.originOf(copy.version) === origin);
      const held = [...liveCopyOf(id), ...(entry.queued && !version.deleted ? moved : [])];
      const wasDeleted = isTombstone(records.get(id));
      const deletion = wasDeleted ? this.histories.of(version) : (pulled[0]?.history ?? {});
      const history = version.deleted
        ? deletion
        : mergedHistory([...pulled, ...held], version, this.referee.now());
      this.histories.set(version, history);
      const result = { kind: entry.kind, version, history };
      // A record that moves to this id meets the backup's copy that was already here.
      for (const copy of held) this.sawReplaced(copy, result, held.length > 1 && copy === held[0]);
      for (const copy of pulled) if (!copy.version.deleted) this.sawReplaced(copy, result, true);
    }
  }

  /** A crash loses what was not saved yet, which the app has warned of. */
  sawRestart(entries: Entry[]) {
    const kept = this.ownAmong(entries);
    for (const change of this.unsaved.keys()) if (!kept.has(change)) this.unsaved.delete(change);
    this.replacedUnseen = [];
    // A notice that the user has not dealt with must be there again.
    for (const key of this.lastShown) this.shown.delete(key);
  }

  sawErased(isErased: (origin: string) => boolean) {
    for (const changes of [this.standing, this.unsaved])
      for (const [change, { origin }] of changes) if (isErased(origin)) changes.delete(change);
  }

  /** Call after each event, saved or not. */
  look(notices: readonly LostChangeNotice[]) {
    const choices = notices.flatMap((notice) => this.choicesIn(notice));
    this.lastShown = choices.map(keyOf);
    for (const key of this.lastShown) this.shown.add(key);
    for (const replaced of this.replacedUnseen.splice(0)) {
      const isTold = ({ origin, group }: Choice) =>
        origin === replaced.origin && group === replaced.group;
      if (!choices.some(isTold)) this.referee.call('a change was replaced untold', replaced);
    }
    this.page = [];
    this.bringsIn = undefined;
  }

  /** Call while everything is saved. `isWiped` is true of a time before a wipe that it announced. */
  checkChanges(entries: Entry[], isWiped: (at: number) => boolean) {
    const [present, { owed }] = [this.ownAmong(entries), this];
    for (const [change, choice] of owed) {
      const isTold = this.shown.has(keyOf(choice)) || isWiped(change.at);
      if (present.has(change) || isTold || this.replacedKnowingly.has(change)) continue;
      const isPutBackIn = (entry: Entry) =>
        hasSeen(this.copyOf(entry).history, choice.group, change);
      if (entries.filter(isContent).some(isPutBackIn)) continue;
      this.referee.call('a change was lost untold', choice);
    }
    this.standing = new Map([...present].filter(([change]) => owed.has(change)));
    for (const set of [this.unsaved, this.replacedKnowingly, this.shown]) set.clear();
    for (const change of this.ownAmong(entries.filter(({ queued }) => !queued)).keys()) {
      if (!this.backedUpAt.has(change)) this.backedUpAt.set(change, this.referee.now());
    }
  }

  /** Call while everything is saved. */
  checkNotices(notices: readonly LostChangeNotice[]) {
    const onScreen = new Set<string>();
    for (const notice of notices) {
      const tap = (notice.wasDeleted && this.wipedAt.get(notice.id)) || -Infinity;
      const isAfterTap = (change: Change) => (this.backedUpAt.get(change) ?? Infinity) > tap;
      for (const choice of this.choicesIn(notice)) {
        const key = keyOf(choice);
        onScreen.add(key);
        if (this.onScreen.has(key)) continue;
        this.count(notice.wasDeleted ? 'changes lost to a deletion' : 'changes lost to a change');
        if (!this.conflicts.get(key)?.some(isAfterTap))
          this.referee.call('a notice is false', { ...choice, id: notice.id });
      }
    }
    for (const key of onScreen) {
      this.conflicts.delete(key);
      this.everShown.add(key);
    }
    this.onScreen = onScreen;
  }

  private get owed() {
    return new Map([...this.standing, ...this.unsaved]);
  }

  private sawChosen(copy: Copy, groups: string[]) {
    const chosen = { ...copy, history: this.withOwn(copy.history, groups) };
    this.histories.set(copy.version, chosen.history);
    for (const change of groups.flatMap((group) => copy.history[group] ?? []))
      this.replacedKnowingly.add(change);
    for (const [change, choice] of this.ownIn(chosen))
      if (groups.includes(choice.group)) this.unsaved.set(change, choice);
  }

  private sawReplaced(copy: Copy, result: Copy, isFromBackup: boolean) {
    for (const [group, changes] of Object.entries(copy.history)) {
      const unseen = changes.filter((change) => !hasSeen(result.history, group, change));
      for (const change of changes)
        if (!unseen.includes(change)) this.replacedKnowingly.add(change);
      if (unseen.length === 0) continue;
      const choice = this.choiceOf(copy.kind, copy.version, group);
      // A value that its user was offered back is theirs too, whoever has set it again.
      const isOwn =
        changes.some(({ maker }) => maker === this.maker) || this.everShown.has(keyOf(choice));
      this.lost.set(keyOf(choice), changes);
      if (isOwn || isFromBackup) this.conflicts.set(keyOf(choice), unseen);
      // A device must not show what a wipe took, so there only the change's maker is told.
      const isWipe = result.version.deleted && this.wipedAt.has(result.version.id);
      if (isFromBackup && !isWipe) this.replacedUnseen.push(choice);
    }
    if (result.version.deleted) this.lostToDeletion.set(copy.version.id, copy.history);
  }

  private withOwn(history: History, groups: string[]) {
    return withChanges(history, groups, { maker: this.maker, at: this.referee.now() });
  }

  private copyOf(entry: Entry): Copy {
    const version = versionOf(entry);
    return { kind: entry.kind, version, history: this.histories.of(version) };
  }

  private choiceOf(kind: RecordKind, version: { id: string }, group: string): Choice {
    const origin = this.referee.originOf(version);
    return { kind, origin, group, value: valueOf(kind, version, group) };
  }

  private choicesIn({ id, kind, groups, values }: LostChangeNotice) {
    return groups.map((group) => this.choiceOf(kind, { ...values, id }, group));
  }

  private ownIn({ kind, version, history }: Copy): [Change, Choice][] {
    return Object.entries(version.deleted ? {} : history).flatMap(([group, changes]) =>
      changes
        .filter(({ maker }) => maker === this.maker)
        .map((change): [Change, Choice] => [change, this.choiceOf(kind, version, group)])
    );
  }

  private ownAmong(entries: Entry[]) {
    return new Map(entries.flatMap((entry) => this.ownIn(this.copyOf(entry))));
  }
}
