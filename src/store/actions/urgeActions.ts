import type { Tombstone, Urge } from '../../../shared/records';
import {
  markBought,
  recordPurchase,
  undo,
  type OutsidePurchase,
} from '../../domain/urges/purchases';
import { ensure } from '../../domain/refusal';
import { tombstoneOf } from '../../domain/revisions';
import { settingsInEffect } from '../../domain/tiers';
import {
  decide,
  edit,
  park,
  waitAgain,
  type Decision,
  type NewUrge,
  type UrgeDetails,
} from '../../domain/urges/urges';
import { liveUrge } from '../../services/storage/entries';
import { ensureRoom, type ActionContext } from './actionContext';

/** Each takes the urge as the screen showed it, and is refused if it has moved on since. */
export interface UrgeActions {
  park(urge: Omit<NewUrge, 'id'>): Promise<Urge>;
  edit(shown: Urge, changes: Partial<UrgeDetails>): Promise<Urge>;
  decide(shown: Urge, decision: Decision): Promise<Urge>;
  waitAgain(shown: Urge): Promise<Urge>;
  undo(shown: Urge): Promise<Urge | Tombstone>;
  remove(shown: Urge): Promise<Tombstone>;
  recordPurchase(purchase: Omit<OutsidePurchase, 'id'>, boughtAt: number): Promise<Urge>;
  markBought(shown: Urge, boughtAt: number): Promise<Urge>;
}

export function createUrgeActions(context: ActionContext): UrgeActions {
  const { records, recordsStore, pro, newId, act } = context;

  function save<Saved extends Urge | Tombstone>(rule: (now: number) => Saved): Promise<Saved> {
    return act(async (now) => {
      const [{ record }] = await records.apply(
        () => [{ kind: 'urge', record: rule(now), queued: true }] as const
      );
      return record;
    });
  }

  function change<Saved extends Urge | Tombstone>(
    shown: Urge,
    rule: (current: Urge, now: number) => Saved
  ): Promise<Saved> {
    return save((now) => {
      const current = liveUrge(records.get(shown.id));
      ensure(current !== undefined && current.decidedAt === shown.decidedAt, 'changed');
      return rule(current, now);
    });
  }

  function create(rule: (id: string, now: number) => Urge): Promise<Urge> {
    return save((now) => {
      ensureRoom(context);
      return rule(newId(), now);
    });
  }

  const ensureLength = (hours: number): void =>
    ensure(pro.allows({ to: 'coolFor', hours }), 'needsPro');

  return {
    park: (urge) =>
      create((id, now) => {
        const parked = park({ ...urge, id }, now);
        ensureLength(parked.coolHours);
        return parked;
      }),
    edit: (shown, changes) =>
      change(shown, (current, now) => {
        const edited = edit(current, changes, now);
        // A running urge keeps its length after a refund.
        if (edited.coolHours !== current.coolHours) ensureLength(edited.coolHours);
        return edited;
      }),
    decide: (shown, decision) => change(shown, (current, now) => decide(current, decision, now)),
    waitAgain: (shown) =>
      change(shown, (current, now) => {
        const settings = settingsInEffect(
          recordsStore.getState().settings,
          pro.store.getState().isPro
        );
        return waitAgain(current, settings.defaultCoolHours, now);
      }),
    undo: (shown) => change(shown, undo),
    remove: (shown) => change(shown, tombstoneOf),
    recordPurchase: (purchase, boughtAt) =>
      create((id, now) => recordPurchase({ ...purchase, id }, boughtAt, now)),
    markBought: (shown, boughtAt) =>
      change(shown, (current, now) => markBought(current, boughtAt, now)),
  };
}
