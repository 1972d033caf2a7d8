import type { Tombstone, Urge } from '../../../shared/records';
import {
  markBought,
  recordPurchase,
  undo,
  type OutsidePurchase,
} from '../../domain/urges/purchases';
import { correct, type Correction } from '../../domain/urges/corrections';
import { levelReachedBy } from '../../domain/progress/levels';
import { ensure } from '../../domain/refusal';
import { tombstoneOf } from '../../domain/revisions';
import { settingsInEffect } from '../../domain/tiers';
import {
  decide,
  edit,
  isDecided,
  park,
  waitAgain,
  type Decision,
  type NewUrge,
} from '../../domain/urges/urges';
import { liveUrge } from '../../services/storage/entries';
import type { Outcome } from '../feedback/outcome';
import { ensureRoom, type ActionContext } from './actionContext';
import { announceUndoable, entryOf, stillHold, type Change } from './undoable';

/** Each takes the urge as the screen showed it, and is refused if it has moved on since. */
export interface UrgeActions {
  park(urge: Omit<NewUrge, 'id'>): Promise<Urge>;
  /** Only a decided urge has a day or a decision to correct. */
  edit(shown: Urge, changes: Correction): Promise<Urge>;
  decide(shown: Urge, decision: Decision): Promise<Urge>;
  waitAgain(shown: Urge): Promise<Urge>;
  undo(shown: Urge): Promise<Urge | Tombstone>;
  remove(shown: Urge): Promise<Tombstone>;
  recordPurchase(purchase: Omit<OutsidePurchase, 'id'>, boughtAt: number): Promise<Urge>;
  /** For a waiting urge this is its decision, and for a kept one a correction. */
  markBought(shown: Urge, boughtAt: number): Promise<Urge>;
}

const isSameDecision = (left: Urge, right: Urge): boolean =>
  left.decidedAt === right.decidedAt && (!isDecided(left) || left.status === right.status);

type Saved<After> = Change<Urge> & { after: After };
/** Tells the user what was saved. */
type Announce<After> = (saved: Saved<After>) => void;

export function createUrgeActions(context: ActionContext): UrgeActions {
  const { records, recordsStore, pro, lastAction, newId, act } = context;

  function save<After extends Urge | Tombstone>(
    rule: (now: number) => Saved<After>,
    announce: Announce<After>
  ): Promise<After> {
    return act(async (now) => {
      let saved!: Saved<After>;
      await records.apply(() => [entryOf((saved = rule(now)))]);
      announce(saved);
      return saved.after;
    });
  }

  function change<After extends Urge | Tombstone>(
    shown: Urge,
    rule: (current: Urge, now: number) => After,
    announce: Announce<After>
  ): Promise<After> {
    return save((now) => {
      const before = liveUrge(records.get(shown.id));
      ensure(before !== undefined && isSameDecision(before, shown), 'changed');
      return { kind: 'urge', before, after: rule(before, now) };
    }, announce);
  }

  function create(
    rule: (id: string, now: number) => Urge,
    announce: Announce<Urge>
  ): Promise<Urge> {
    return save((now) => {
      ensureRoom(context);
      return { kind: 'urge', before: undefined, after: rule(newId(), now) };
    }, announce);
  }

  const tell = (outcome: Outcome, saved: Change, undoIt?: () => Promise<unknown>): void =>
    lastAction.announce({ outcome, stillHolds: () => stillHold(context, [saved]), undo: undoIt });

  const tellUndoable = (outcome: Outcome, saved: Change, { id, name }: Urge): void =>
    announceUndoable(context, outcome, [saved], { kind: 'putBack', id, name });

  const undoDecision: UrgeActions['undo'] = (shown) =>
    change(shown, undo, (saved) => {
      const kind = saved.after.deleted ? 'removed' : 'reopened';
      tell({ kind, id: shown.id, name: shown.name }, saved);
    });

  function decisionOutcome(urge: Urge): Outcome {
    if (urge.status !== 'kept') return { kind: 'bought', urge };
    return {
      kind: 'kept',
      urge,
      levelReached: levelReachedBy(urge, recordsStore.getState().totals.xp),
    };
  }

  const tellDecided: Announce<Urge> = (saved) =>
    tell(decisionOutcome(saved.after), saved, () => undoDecision(saved.after));

  const tellEdited: Announce<Urge> = (saved) => {
    const { before = saved.after, after } = saved;
    const outcome: Outcome =
      isDecided(after) && after.status !== before.status
        ? decisionOutcome(after)
        : { kind: 'edited', id: after.id, name: after.name };
    tellUndoable(outcome, saved, before);
  };

  const ensureLength = (hours: number): void =>
    ensure(pro.allows({ to: 'coolFor', hours }), 'needsPro');

  const defaultCoolHours = (): number =>
    settingsInEffect(recordsStore.getState().settings, pro.store.getState().isPro).defaultCoolHours;

  const editUrge: UrgeActions['edit'] = (shown, changes) =>
    change(
      shown,
      (current, now) => {
        if (isDecided(current)) return correct(current, changes, now);
        const { status: _status, decidedAt: _decidedAt, ...details } = changes;
        const edited = edit(current, details, now);
        // A running urge keeps its length after a refund.
        if (edited.coolHours !== current.coolHours) ensureLength(edited.coolHours);
        return edited;
      },
      tellEdited
    );

  return {
    park: (urge) =>
      create(
        (id, now) => {
          const parked = park({ ...urge, id }, now);
          ensureLength(parked.coolHours);
          return parked;
        },
        (saved) => tell({ kind: 'parked', urge: saved.after }, saved)
      ),
    edit: editUrge,
    decide: (shown, decision) =>
      change(shown, (current, now) => decide(current, decision, now), tellDecided),
    waitAgain: (shown) =>
      change(
        shown,
        (current, now) => waitAgain(current, defaultCoolHours(), now),
        (saved) =>
          announceUndoable(context, { kind: 'waitsAgain', urge: saved.after }, [saved], {
            kind: 'reopened',
            id: shown.id,
            name: shown.name,
          })
      ),
    undo: undoDecision,
    remove: (shown) =>
      change(shown, tombstoneOf, (saved) =>
        tellUndoable({ kind: 'deleted', id: shown.id, name: shown.name }, saved, shown)
      ),
    recordPurchase: (purchase, boughtAt) =>
      create((id, now) => recordPurchase({ ...purchase, id }, boughtAt, now), tellDecided),
    markBought: (shown, boughtAt) =>
      shown.status === 'kept'
        ? editUrge(shown, { status: 'bought', decidedAt: boughtAt })
        : change(shown, (current, now) => markBought(current, boughtAt, now), tellDecided),
  };
}
