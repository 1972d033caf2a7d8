import { THEME_IDS, type Urge } from '../../../../../shared/records';
import { DAY, HOUR } from '../../../../__fixtures__/testDevice';
import type { Player } from './player';
import type { World } from './world';

interface Move {
  name: string;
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
    weight: 12,
    tap: onAnUrge(({ app }, urge, { dice }) => app.urges.edit(urge, { note: dice.uuid() })),
  },
  { name: 'undo', weight: 5, tap: onAnUrge(({ app }, urge) => app.urges.undo(urge)) },
  { name: 'delete', weight: 7, tap: onAnUrge(({ app }, urge) => app.urges.remove(urge)) },
  {
    name: 'change a category',
    weight: 8,
    tap({ app, state }, { dice }) {
      const id = dice.pick(state.categories)?.id;
      const name = dice.pick(['Coffee', 'coffee', 'Clothes'])!;
      if (!id || dice.chance(0.4)) return app.categories.add({ name, emoji: '☕' });
      return dice.chance(0.7) ? app.categories.edit(id, { name }) : app.categories.remove(id);
    },
  },
  {
    name: 'change the theme',
    weight: 5,
    tap: ({ app }, { dice }) => app.changeSettings({ themeId: dice.pick(THEME_IDS) }),
  },
  {
    name: 'restore a decision',
    weight: 2,
    tap: ({ app, backup }, { dice }) =>
      app.backup.restoreDecision(dice.pick(backup.notices)?.id ?? ''),
  },
];

const MANAGING_BACKUP: Move[] = [
  { name: 'start a sync', weight: 16, tap: ({ app }) => app.backup.syncNow() },
  { name: 'sync to the end', weight: 20, happen: (player, world) => world.syncFully(player) },
  { name: 'delete all data', weight: 3, tap: (player) => player.deleteAllData() },
  { name: 'sign out', weight: 2, tap: ({ app }) => app.backup.signOut() },
  {
    name: 'sign in',
    weight: 14,
    async happen(player, world) {
      const { dice, server } = world;
      const { account, needsSignIn } = player.backup;
      if (account && !needsSignIn && dice.chance(0.7)) return;
      const usual = player.owner ?? server.userIds[0]!;
      const userId = account || dice.chance(0.3) ? dice.pick(server.userIds)! : usual;
      await world.tap(player.signIn(userId, dice.chance(0.1) ? 'delete' : 'backUp'));
      for (let hop = 0; hop < 4 && !player.backup.accountQuestion; hop += 1)
        await world.hop(player);
      if (dice.chance(0.8)) await world.tap(answerAtRandom(player, world));
    },
  },
  { name: 'answer the question', weight: 4, tap: answerAtRandom },
  {
    name: 'refund or buy Pro',
    weight: 2,
    tap: ({ app, billing }, { dice }) =>
      dice.chance(0.3) ? billing.refund().then(app.pro.refresh) : app.pro.buy(),
  },
];

function answerAtRandom(player: Player, { dice }: World) {
  if (!player.backup.accountQuestion) return undefined;
  return player.answer(dice.pick(['add', 'add', 'replace', 'cancel'] as const)!);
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
    name: 'time passes',
    weight: 12,
    happen: (_player, world) => world.pass(world.dice.pick([1_000, 1_000, 31_000, HOUR, 2 * DAY])!),
  },
  {
    name: 'the clock is changed',
    weight: 2,
    happen(player, { dice }) {
      // The one thing a wipe takes from the device's clock is the time since its tap.
      if (player.saved.wipes.every(({ before }) => before)) player.skew = skewOf(dice);
    },
  },
  { name: 'crash', weight: 4, happen: (player) => player.crash() },
  {
    name: 'storage will fail',
    weight: 8,
    happen: (player, { dice }) =>
      player.setTrap(dice.below(6), dice.chance(0.5) ? 'crash' : 'refusal'),
  },
  { name: 'storage fills', weight: 2, happen: (player) => player.fillDisk() },
  {
    name: 'sign-ins are ended',
    weight: 1,
    happen: (_player, { server, dice }) => server.endSignIns(dice.pick(server.userIds)!),
  },
];

export const skewOf = (dice: World['dice']) => dice.below(10 * DAY) - 5 * DAY;

export const MOVES = [...USING_THE_APP, ...MANAGING_BACKUP, ...TROUBLE];
