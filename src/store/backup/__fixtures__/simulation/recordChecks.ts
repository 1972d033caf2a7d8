import type { Version } from './histories';
import type { Referee } from './referee';

/** No record may leave one device without a deletion, or a wipe that the device announces. */
export class RecordChecks {
  private held: Version[] = [];
  /** When the user last brought each record in, by Undo, a put-back, a file or a change of account. */
  private broughtInAt = new Map<string, number>();
  private unsavedBringingIn: [Version, at: number][] = [];

  constructor(private readonly referee: Referee) {}

  sawBroughtIn(versions: Version[], at: number) {
    for (const each of versions) this.unsavedBringingIn.push([each, at]);
  }

  sawAllErased() {
    this.held = [];
    this.broughtInAt.clear();
    this.unsavedBringingIn = [];
  }

  sawErased(origins: string[]) {
    this.held = this.held.filter((version) => !origins.includes(this.referee.originOf(version)));
  }

  sawRestart(ids: string[]) {
    this.unsavedBringingIn = this.unsavedBringingIn.filter(([{ id }]) => ids.includes(id));
  }

  /** Call while everything is saved. `userIds` are the accounts that it had since the last call. */
  check(content: Version[], isToldOfWipe: boolean, userIds: string[], ownDeletions: Set<string>) {
    const { referee } = this;
    for (const [version, at] of this.unsavedBringingIn.splice(0))
      this.broughtInAt.set(referee.originOf(version), at);

    // Since the last check, a record may have been put back under a new id and deleted there.
    const deletedHere = [...ownDeletions].map((id) => ({ id }));
    const accountedFor = new Set([...content, ...deletedHere].map(referee.originOf));
    for (const version of this.held) {
      const [{ id }, origin] = [version, referee.originOf(version)];
      if (accountedFor.has(origin)) continue;
      const oldUpTo = this.broughtInAt.get(origin) ?? 0;
      const isExplained = (userId: string) => {
        const { deleted, removedAt } = referee.of(userId);
        if ((removedAt.get(id) ?? Infinity) < oldUpTo) return false;
        return deleted.has(id) || (isToldOfWipe && referee.mayBeWiped(userId, id));
      };
      if (!userIds.some(isExplained)) referee.call('a record was lost untold', version);
    }
    this.held = content;
  }
}
