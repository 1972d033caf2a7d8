import type { Tombstone, Urge } from '../../../../../shared/records';
import { groupsThatDiffer } from '../../../../../shared/records/fieldGroups';
import { supersedes } from '../../../../../shared/records/merge';
import { revise, tombstoneOf } from '../../../../domain/revisions';
import { UNKNOWN_FIELD, withChanges } from './histories';
import type { World } from './world';

/** An urge's fields in the spec. */
const KNOWN_FIELDS =
  'id name priceMinor currency categoryId note parkedAt coolHours endsAt status decidedAt updatedAt deleted';

const withKnownFields = (urge: Urge) =>
  Object.fromEntries(
    KNOWN_FIELDS.split(' ').map((field) => [field, urge[field as keyof Urge]])
  ) as Urge;

/** A client that knows only the spec's rule and fields. It pushes whole records, then pulls. */
export class PlainClient {
  urges = new Map<string, Urge | Tombstone>();
  private queued = new Set<string>();
  private cursor: string | undefined;
  private restores = 0;

  constructor(
    private readonly world: World,
    readonly userId: string
  ) {}

  get live() {
    return [...this.urges.values()]
      .filter((urge) => !urge.deleted)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  changeAnUrge() {
    const { dice, now, referee } = this.world;
    const urge = dice.pick(this.live.slice(0, 3));
    if (!urge) return;
    const decision = { status: 'kept', decidedAt: new Date(now).toISOString() } as const;
    const next = dice.pick([
      revise(urge, { note: dice.uuid() }, now),
      revise(urge, urge.decidedAt ? { name: dice.uuid() } : decision, now),
      tombstoneOf(urge, now),
    ])!;
    if (next.deleted) referee.of(this.userId).deleted.add(next.id);
    this.urges.set(next.id, next);
    this.queued.add(next.id);
  }

  async sync() {
    const { server } = this.world;
    if (!server.userIds.includes(this.userId)) return;
    // After a restore it has to sign in again, and then sends all that it has.
    if (this.restores !== server.restores) {
      Object.assign(this, { restores: server.restores, cursor: undefined });
      this.queued = new Set(this.urges.keys());
    }
    const urges = [...this.queued].map((id) => this.urges.get(id)!);
    await this.push(urges);
    for (const { id, deleted } of urges) if (deleted) this.urges.delete(id);
    this.queued.clear();

    for (let more = true; more;) {
      const page = await server.backups.pull(this.userId, { since: this.cursor });
      for (const urge of page.urges) {
        const held = this.urges.get(urge.id);
        if (!held || !supersedes(held, urge)) this.urges.set(urge.id, withKnownFields(urge));
      }
      for (const id of page.removed) this.urges.delete(id);
      ({ more, cursor: this.cursor } = page);
    }
  }

  private async push(urges: (Urge | Tombstone)[]) {
    const { server, referee, sabotage, count, now } = this.world;
    const caller = await server.plainCaller(this.userId);
    if (urges.length === 0) return;
    count('plain pushes');
    const before = await server.contentOf(this.userId);
    const sent = urges.map((urge) => ({ ...urge, ...sabotage.inPlainPushes }));
    await server.push(caller, { urges: sent, categories: [], settings: null });
    const { histories } = referee.of(this.userId);
    for (const [id, after] of await server.contentOf(this.userId)) {
      const held = before.get(id);
      const changed = groupsThatDiffer('urge', { ...(held ?? after), edits: after.edits }, after);
      // It cannot say what it had seen, so whatever it replaces must be announced.
      const made = withChanges({}, changed, { maker: this, at: now });
      histories.set(after, { ...(held && histories.of(held)), ...made });
      if (changed.includes('link') || changed.includes(UNKNOWN_FIELD)) {
        referee.call('a change was lost untold', { leftOutOf: after });
      }
    }
  }
}
