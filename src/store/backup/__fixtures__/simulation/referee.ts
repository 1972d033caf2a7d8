import { SETTINGS_ID, UNTOUCHED } from '../../../../../shared/records';
import type { PushResult } from '../../../../../shared/api/wire';
import { REQUEST_TIMEOUT_MS } from '../../../../services/sync/transport/syncApi';

export interface Version {
  id: string;
  updatedAt: string;
  deleted?: boolean;
}

export type Foul =
  | 'devices disagree'
  | 'an action was lost'
  | 'something deleted came back'
  | 'something is in the wrong account'
  | 'a decision was replaced silently';

export const fingerprintOf = (version: Version) =>
  JSON.stringify(version, Object.keys(version).sort());

/** What the users' actions allow and require of one account. */
class SortedUrges {
  /** Versions that were made in this account, or that a user agreed to add to it. */
  allowed = new Set<string>();
  /** Settings brought to a backup that had its own. They may go up only if a wipe emptied it. */
  spareSettings = new Set<string>();
  deletable = new Set<string>();
  /** The backup must end with this version, a later one, or a deletion that a user asked for. */
  owed: Version[] = [];
  mustGo = new Set<string>();
  firstReceived = new Map<string, number>();
  wasWiped = false;
}

/** Who holds the data, as the user sees it. */
export interface Holder {
  owner: string | null;
  /** The saved changes that the user has not given up by erasing them or changing account. */
  promised: Version[];
}

/** Works out from the users' actions alone how each account must end up. */
export class Referee {
  fouls: { foul: Foul; detail: string }[] = [];
  private sortedSets = new Map<string, SortedUrges>();

  constructor(private readonly now: () => number) {}

  call(foul: Foul, detail: unknown) {
    this.fouls.push({ foul, detail: JSON.stringify(detail) });
  }

  sawChange(userId: string, version: Version) {
    const sorted = this.urgesInCategories(userId);
    if (version.deleted) sorted.deletable.add(version.id);
    else sorted.allowed.add(fingerprintOf(version));
  }

  /** The user agreed to add what the device holds to this account. */
  sawJoin(holder: Holder, userId: string, held: Version[]) {
    const isFirst = holder.owner === null;
    const brought = held.filter(({ id, deleted }) => id !== SETTINGS_ID && (isFirst || !deleted));
    for (const version of brought) this.sawChange(userId, version);
    const { firstReceived, allowed, spareSettings } = this.urgesInCategories(userId);
    for (const settings of held.filter(({ id }) => id === SETTINGS_ID)) {
      (firstReceived.has(SETTINGS_ID) ? spareSettings : allowed).add(fingerprintOf(settings));
    }
    Object.assign(holder, { owner: userId, promised: brought });
  }

  sawWipe(userId: string, heldIds: string[]) {
    const sorted = this.urgesInCategories(userId);
    sorted.wasWiped = true;
    for (const id of heldIds) {
      sorted.deletable.add(id);
      sorted.mustGo.add(id);
    }
    for (const [id, receivedAt] of sorted.firstReceived) {
      sorted.deletable.add(id);
      // A slow answer makes the server's time look that much earlier.
      if (receivedAt <= this.now() - REQUEST_TIMEOUT_MS) sorted.mustGo.add(id);
    }
  }

  sawPush(userId: string, versions: Version[], { rejected }: PushResult) {
    const sorted = this.urgesInCategories(userId);
    if (rejected.length > 0) this.call('an action was lost', rejected);
    for (const version of versions) {
      if (!this.belongs(sorted, version)) this.call('something is in the wrong account', version);
      if (!sorted.firstReceived.has(version.id)) sorted.firstReceived.set(version.id, this.now());
      sorted.owed.push(version);
    }
  }

  /** Call when every device has synced. */
  judge(userId: string, backup: Map<string, Version>, holders: Holder[]) {
    const sorted = this.urgesInCategories(userId);
    const promised = holders.flatMap((holder) => (holder.owner === userId ? holder.promised : []));
    for (const version of [...sorted.owed, ...promised]) {
      const stored = backup.get(version.id);
      if (version.deleted) sorted.mustGo.add(version.id);
      else if (version.id === SETTINGS_ID && sorted.wasWiped) continue;
      else if (stored ? stored.updatedAt < version.updatedAt : !sorted.deletable.has(version.id)) {
        this.call('an action was lost', version);
      }
    }
    sorted.mustGo.delete(SETTINGS_ID);
    for (const id of sorted.mustGo) {
      if (backup.has(id)) this.call('something deleted came back', backup.get(id));
    }
  }

  private belongs(sorted: SortedUrges, version: Version) {
    if (version.deleted) return sorted.deletable.has(version.id);
    const fingerprint = fingerprintOf(version);
    if (sorted.allowed.has(fingerprint) || version.updatedAt === UNTOUCHED) return true;
    return sorted.wasWiped && sorted.spareSettings.has(fingerprint);
  }

  private urgesInCategories(userId: string) {
    const sorted = this.sortedSets.get(userId) ?? new SortedUrges();
    this.sortedSets.set(userId, sorted);
    return sorted;
  }
}
