import { THEME_IDS, type Urge } from '../../../../../shared/records';
import { DAY, HOUR } from '../../../../__fixtures__/testDevice';
import { finderById } from '../../../../domain/files/matchUrges';
import { revise } from '../../../../domain/revisions';
import { bringBack, type Content } from '../../../../services/sync/bringBack';
import { isContent } from '../../../../services/sync/marks';
import { REQUEST_TIMEOUT_MS } from '../../../../services/sync/transport/syncApi';
import { UNKNOWN_FIELD, versionOf, type Version } from './histories';
import type { Player } from './player';
import type { World } from './world';

interface Move {
  name: string;
  /** With 0, it comes only in a run that favours it. */
  weight: number;
  /** What the user does. The simulation does not wait for it, and the app may refuse it. */
  tap?(player: Player, world: World): Promise<unknown> | undefined;
  /** What happens to the user. */
  happen?(player: Player, world: World): unknown;
}

function onAnUrge(
  act: (player: Player, urge: Urge, world: World) => Promise<unknown>
): Move['tap'] {
  return (player, world) => {
    // Among the same few on every device, so that changes collide.
    const urges = [...player.state.urges.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
    const urge = world.dice.pick(urges.slice(0, 3));
    return urge && act(player, urge, world);
  };
}

const USING_THE_APP: Move[] = [
  {
    name: 'park',
    weight: 20,
    tap: (player, { dice }) =>
      player.park({ categoryId: dice.pick(player.state.categories)?.id ?? null }),
  },
  {
    name: 'decide',
    weight: 12,
    tap: onAnUrge(({ app }, urge, { dice }) =>
      app.urges.decide(urge, dice.chance(0.7) ? 'kept' : 'bought')
    ),
  },
  {
    name: 'edit',
    weight: 18,
    tap: onAnUrge(({ app }, urge, { dice }) =>
      app.urges.edit(
        urge,
        dice.pick([
          { note: dice.uuid() },
          { priceMinor: 1 + dice.below(1e8) },
          { link: `https://shop.example/${dice.uuid()}` },
        ])!
      )
    ),
  },
  {
    name: 'a newer app sets a field',
    weight: 3,
    tap: onAnUrge(({ app }, urge, { dice }) => {
      const record = revise(urge, { [UNKNOWN_FIELD]: dice.uuid() }, app.clock.now());
      return app.records.apply(() => [{ kind: 'urge', record, queued: true }]);
    }),
  },
  { name: 'wait again', weight: 6, tap: onAnUrge(({ app }, urge) => app.urges.waitAgain(urge)) },
  { name: 'undo', weight: 5, tap: onAnUrge(({ app }, urge) => app.urges.undo(urge)) },
  {
    name: 'undo the last action',
    weight: 6,
    tap: ({ app }) => app.lastAction.store.getState().last?.undo?.(),
  },
  { name: 'delete', weight: 7, tap: onAnUrge(({ app }, urge) => app.urges.remove(urge)) },
  {
    name: 'change a category',
    weight: 8,
    tap({ app, state }, { dice }) {
      const id = dice.pick(state.categories)?.id;
      const name = dice.pick(['Coffee', 'coffee', 'Clothes'])!;
      if (!id || dice.chance(0.4)) return app.categories.add({ name, emoji: '☕' });
      const changes = dice.chance(0.5) ? { name } : { bestStreakDays: dice.below(1e4) };
      return dice.chance(0.7) ? app.categories.edit(id, changes) : app.categories.remove(id);
    },
  },
  {
    name: 'change the theme',
    weight: 5,
    tap: ({ app }, { dice }) => app.changeSettings({ themeId: dice.pick(THEME_IDS) }),
  },
  {
    name: 'deal with a notice',
    weight: 8,
    tap({ app, backup, changes }, { dice }) {
      const notice = dice.pick(backup.lostChanges);
      if (!notice) return undefined;
      if (dice.chance(0.3)) return app.backup.dismissLostChange(notice.id);
      changes.sawPutBack(notice);
      return app.backup.putBack(notice.id);
    },
  },
  {
    name: 'open a copy from another device',
    weight: 3,
    tap({ app, changes, content }, { dice, players, referee }) {
      const other = dice.pick(players)!;
      const findHere = finderById(content);
      const entries = other.app.records
        .all()
        .filter((entry) => isContent(entry) && !findHere(versionOf(entry)));
      // A table has no edits, so it cannot say which changes it holds.
      const hasEdits = dice.chance(0.7);
      changes.bringsIn = (version) => {
        const isSource = (each: Version) => referee.originOf(each) === referee.originOf(version);
        const sources = entries.map(versionOf).filter(isSource);
        const source = sources.findLast(({ updatedAt }) => updatedAt === version.updatedAt);
        return { history: hasEdits ? other.changes.histories.of(source ?? sources[0]!) : {} };
      };
      const items = entries.map(
        ({ kind, record, sync }) =>
          ({ kind, record, ...(hasEdits && { sync: { edits: sync?.edits } }) }) as Content
      );
      return app.records.apply(() => bringBack(app.records, items, app.clock.now()));
    },
  },
  {
    name: 'the plain client changes an urge',
    weight: 6,
    happen: (_player, world) => world.plainClient?.changeAnUrge(),
  },
  {
    name: 'the plain client syncs',
    weight: 8,
    happen: (_player, world) => world.plainClient?.sync(),
  },
];

const MANAGING_BACKUP: Move[] = [
  { name: 'start a sync', weight: 16, tap: ({ app }) => app.backup.syncNow() },
  { name: 'sync to the end', weight: 20, happen: (player, world) => world.syncFully(player) },
  { name: 'delete all data', weight: 2, tap: (player) => player.deleteAllData() },
  { name: 'sign out', weight: 2, tap: ({ app }) => app.backup.signOut() },
  {
    name: 'sign in',
    weight: 14,
    async happen(player, world) {
      const { dice, server } = world;
      const { account, needsSignIn } = player.backup;
      if (account && !needsSignIn && dice.chance(0.7)) return;
      const userId = dice.chance(0.2) ? dice.pick(server.userIds)! : world.usualAccountOf(player);
      await world.tap(player.signIn(userId, dice.chance(0.1) ? 'delete' : 'backUp'));
      for (let hop = 0; hop < 6 && !player.backup.accountQuestion; hop += 1)
        await world.hop(player);
      if (dice.chance(0.8)) await world.tap(answerAtRandom(player, world));
    },
  },
  { name: 'answer about the account', weight: 4, tap: answerAtRandom },
  {
    name: 'answer about unsent records',
    weight: 8,
    tap: (player, { dice }) => player.answerAboutUnsent(dice.chance(0.5) ? 'keep' : 'erase'),
  },
  {
    name: 'answer about a wipe',
    weight: 4,
    tap: (player, { dice }) => player.answerAboutWipe(dice.chance(0.3) ? 'keep' : 'erase'),
  },
  {
    name: 'delete the account',
    weight: 1,
    tap: ({ app }, { dice }) => (dice.chance(0.5) ? app.backup.deleteAccount() : undefined),
  },
  {
    name: 'refund or buy Pro',
    weight: 2,
    tap: ({ app, billing }, { dice }) =>
      dice.chance(0.3) ? billing.refund().then(app.pro.refresh) : app.pro.buy(),
  },
];

function answerAtRandom(player: Player, { dice }: World) {
  return player.answerAboutAccount(dice.pick(['add', 'add', 'replace', 'cancel'] as const)!);
}

async function parkAndSync(player: Player, world: World) {
  await world.tap(player.park());
  await world.syncFully(player);
}

const TROUBLE: Move[] = [
  { name: 'a packet moves', weight: 40, happen: (_player, world) => world.hop() },
  { name: 'a packet is lost', weight: 7, happen: (_player, { network }) => network.disturb() },
  {
    name: 'the network goes or returns',
    weight: 8,
    happen(player, world) {
      if (world.network.offline.delete(player) || world.dice.chance(0.5)) return;
      world.count('offline spells');
      world.network.offline.add(player);
    },
  },
  {
    name: 'a sync fails, and the user looks at Home',
    weight: 4,
    async happen(player, world) {
      const wasOffline = world.network.offline.has(player);
      world.network.offline.add(player);
      await world.syncFully(player);
      player.prompts.checkHome();
      if (!wasOffline) world.network.offline.delete(player);
    },
  },
  {
    name: 'time passes',
    weight: 12,
    happen: (_player, world) =>
      world.pass(world.dice.pick([1_000, 1_000, 10_000, 31_000, HOUR, 2 * DAY])!),
  },
  {
    name: 'the clock is changed',
    weight: 1,
    happen: (player, { dice }) => (player.skew = skewOf(dice)),
  },
  { name: 'crash', weight: 4, happen: (player) => player.crash() },
  {
    name: 'storage will fail',
    weight: 8,
    happen: (player, { dice }) =>
      player.setTrap(dice.below(6), dice.chance(0.5) ? 'crash' : 'refusal'),
  },
  { name: 'storage fills', weight: 1, happen: (player) => player.fillDisk() },
  { name: 'room is made', weight: 4, happen: (player) => player.clearTrap() },
  {
    name: 'the phone is lost and signed out',
    weight: 1,
    async happen(player, world) {
      // Lets a sign-in that is on its way finish, since the finder has no password.
      await world.drain();
      await world.tap(player.answerAboutAccount('cancel'));
      await world.server.signOutDevice(player);
      if (world.dice.chance(0.3)) return;
      world.count('lost phones');
      await world.tap(player.deleteAllData({ isFinders: true }));
    },
  },
  { name: 'the server is copied', weight: 3, happen: (_player, { server }) => server.takeCopy() },
  {
    name: 'the copy is put back',
    weight: 2,
    happen(_player, { server, dice, players }) {
      // Until it is noticed, a copy honours the tokens that it holds.
      const hasLostPhone = players.some(({ owedWipes }) =>
        owedWipes.some((owed) => owed.isFinders)
      );
      return server.putCopyBack(hasLostPhone || dice.chance(0.5));
    },
  },
  {
    name: 'a wipe meets a slow answer',
    weight: 1,
    async happen(player, world) {
      await parkAndSync(world.dice.pick(world.players)!, world);
      await world.tap(player.deleteAllData());
      if (world.dice.chance(0.5)) await world.tap(player.app.backup.signOut());
      await world.hop(player);
      world.pass(REQUEST_TIMEOUT_MS / 2);
    },
  },
  {
    name: 'a snapshot is put back, and written to at length',
    weight: 0,
    async happen(player, world) {
      await world.server.takeCopy();
      await parkAndSync(player, world);
      await world.server.putCopyBack(false);
      const other = world.dice.pick(world.players)!;
      for (let writes = 0; writes < 5; writes += 1) await parkAndSync(other, world);
    },
  },
  {
    name: 'the server forgets a wipe at once',
    weight: 0,
    async happen(player, world) {
      await world.syncFully(player);
      await world.server.takeCopy();
      await world.tap(player.deleteAllData());
      while (player.backup.queuedWipe && (await world.hop(player)));
      await world.server.putCopyBack(true);
    },
  },
];

export const skewOf = (dice: World['dice']) => dice.below(10 * DAY) - 5 * DAY;

export const MOVES = [...USING_THE_APP, ...MANAGING_BACKUP, ...TROUBLE];
