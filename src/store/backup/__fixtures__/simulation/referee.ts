import type { News } from '../../../../services/sync/savedBackupState';
import { Histories, type Version } from './histories';

export type Foul =
  | 'devices disagree'
  | 'a change was lost untold'
  | 'a change was replaced untold'
  | 'a record was lost untold'
  | 'a notice is false'
  | 'a notice is missing'
  | 'something deleted came back'
  | 'something is in the wrong account'
  | 'a backup was wiped unasked';

export interface Wipe {
  at: number;
  /** What the device held, and what else the backup had received. */
  held: Set<string>;
  received: Set<string>;
  /** Those of them that a copy, put back since, did not have as removed. */
  forgotten: Set<string>;
  wasSent: boolean;
}

/** What the users' actions allow of one account. */
class Account {
  histories = new Histories();
  /** For each record, by its first id: when a user last made it, or chose to add or keep it. */
  wantedAt = new Map<string, number>();
  mayTakeNewId = new Set<string>();
  deleted = new Set<string>();
  received = new Map<string, number>();
  /** When the server, as it is now, removed each id. */
  removedAt = new Map<string, number>();
  wipes: Wipe[] = [];
  wasRestored = false;
  changedAt = 0;
  /** What the server knows and must tell each device, and since when. */
  news = new Map<News, number>();
}

/** Works out from the users' actions alone what may reach each account, and what may leave it. */
export class Referee {
  fouls: { foul: Foul; detail: string }[] = [];
  private accounts = new Map<string, Account>();
  private origins = new Map<string, string>();

  constructor(readonly now: () => number) {}

  call(foul: Foul, detail: unknown) {
    this.fouls.push({ foul, detail: JSON.stringify(detail) });
  }

  of(userId: string) {
    const account = this.accounts.get(userId) ?? new Account();
    this.accounts.set(userId, account);
    return account;
  }

  /** The id that a record was made with. */
  originOf = ({ id, originalId }: { id: string; originalId?: unknown }): string => {
    if (typeof originalId === 'string') this.origins.set(id, this.originOf({ id: originalId }));
    return this.origins.get(id) ?? id;
  };

  /** A user made the record, brought it back, or agreed to add it to this account. */
  sawWanted(userId: string, version: Version, mayTakeNewId: boolean) {
    const origin = this.originOf(version);
    this.of(userId).wantedAt.set(origin, this.now());
    if (mayTakeNewId) this.of(userId).mayTakeNewId.add(origin);
  }

  sawWipeTapped(userId: string, held: Iterable<string>) {
    const { received, wipes } = this.of(userId);
    const wipe = {
      at: this.now(),
      held: new Set(held),
      received: new Set(received.keys()),
      forgotten: new Set<string>(),
      wasSent: false,
    };
    wipes.push(wipe);
    return wipe;
  }

  sawWipeArrive(userId: string, before: number) {
    const { wipes, received, removedAt, wasRestored } = this.of(userId);
    for (const wipe of wipes) wipe.wasSent ||= wipe.at >= before;
    // After a restore it is not known here which of them the server still had.
    for (const [id, at] of wasRestored ? [] : received) {
      if (at <= before && !removedAt.has(id)) removedAt.set(id, this.now());
    }
  }

  sawRestore(userId: string, removedInCopy: Set<string>, news: Map<News, number>) {
    Object.assign(this.of(userId), { wasRestored: true, removedAt: new Map(), news });
    for (const { held, received, forgotten } of this.of(userId).wipes) {
      for (const id of [...held, ...received]) if (!removedInCopy.has(id)) forgotten.add(id);
    }
  }

  mayBeWiped(userId: string, id: string) {
    return this.of(userId).wipes.some(({ held, received }) => held.has(id) || received.has(id));
  }

  wasWipedAfter(userId: string, time: number) {
    return this.of(userId).wipes.some(({ at, wasSent }) => wasSent && time <= at);
  }

  sawPush(userId: string, versions: Version[], wipedAt: number, isPlain: boolean) {
    const { wantedAt, mayTakeNewId, deleted, received, removedAt, news } = this.of(userId);
    for (const version of versions) {
      const origin = this.originOf(version);
      const wanted = wantedAt.get(origin);
      if (isPlain && !version.deleted && !news.has('oldAppSeen'))
        news.set('oldAppSeen', this.now());
      // The spec's rule has no question about a wipe, so whatever it sends counts as kept.
      if (isPlain && wanted !== undefined) wantedAt.set(origin, this.now());
      if (version.deleted) {
        if (!removedAt.has(version.id)) removedAt.set(version.id, this.now());
        const isAllowed = deleted.has(version.id) || this.mayBeWiped(userId, version.id);
        if (!isAllowed) this.call('something is in the wrong account', version);
      } else if (wanted === undefined) {
        this.call('something is in the wrong account', version);
      } else if (!received.has(version.id)) {
        const isUnasked = wanted < wipedAt || (origin !== version.id && !mayTakeNewId.has(origin));
        if (isUnasked) this.call('something deleted came back', version);
        received.set(version.id, this.now());
      }
    }
  }
}
