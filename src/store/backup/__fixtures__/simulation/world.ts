import type { Database } from '../../../../../backend/db/tables';
import { START } from '../../../../__fixtures__/testDevice';
import { Dice } from './dice';
import { judgeOutcome } from './judge';
import { MOVES, skewOf } from './moves';
import { Network, quiet } from './network';
import { PlainClient } from './plainClient';
import { Player } from './player';
import { Referee } from './referee';
import type { Sabotage } from './sabotage';
import { Server } from './server';

const DEVICES = 3;
const EMAILS = ['anna@example.com', 'ben@example.com'];
const MOVES_PER_RUN = 150;
const LONGEST_TIMER_MS = 600_000;
/** Far more than any sync here needs, so that one that never ends fails instead of hanging. */
const MOST_HOPS = 1_000;
const MOST_ROUNDS = 10;

/** Three devices, two accounts and the network between them, for one seed. Needs fake timers. */
export class World {
  now = START;
  events = new Map<string, number>();
  log: string[] = [];
  dice: Dice;
  referee = new Referee(() => this.now);
  network: Network;
  server: Server;
  players: Player[];
  /** In a third of the runs. */
  plainClient: PlainClient | undefined;

  constructor(
    db: Database,
    seed: number,
    readonly sabotage: Sabotage = {}
  ) {
    this.dice = new Dice(seed);
    this.network = new Network(this.dice, () => this.now, this.count);
    this.server = new Server(db, () => this.now, this.referee, this.count);
    this.players = Array.from({ length: DEVICES }, () => new Player(this));
  }

  count = (event: string) => void this.events.set(event, (this.events.get(event) ?? 0) + 1);

  async play(favoured: string[] = []) {
    const moves = MOVES.map((move) => ({
      ...move,
      weight: favoured.includes(move.name) ? 4 * Math.max(1, move.weight) : move.weight,
    }));
    await this.setUp();
    for (let turn = 0; turn < MOVES_PER_RUN; turn += 1) {
      const player = this.dice.pick(this.players)!;
      const move = this.dice.weighted(moves);
      this.log.push(`device ${this.players.indexOf(player)}: ${move.name}`);
      await move.happen?.(player, this);
      await this.tap(move.tap?.(player, this));
    }
    await this.calmDown();
    await judgeOutcome(this);
    for (const player of this.players) player.kill();
    return this.referee.fouls;
  }

  /** Lets the devices do all that they can without the network. */
  async tap(action?: Promise<unknown>) {
    action?.catch(() => undefined);
    await quiet();
    for (const player of this.players) await player.takeStock();
    await quiet();
    this.now += 1;
    this.network.timeOut();
  }

  async hop(sender?: Player) {
    const moved = await this.network.advance(sender);
    await this.tap();
    return moved;
  }

  pass(milliseconds: number) {
    this.now += milliseconds;
    this.network.timeOut();
    jest.advanceTimersByTime(Math.min(milliseconds, LONGEST_TIMER_MS));
  }

  async syncFully(player: Player) {
    await this.tap(player.app.backup.syncNow());
    await this.drain(player);
  }

  usualAccountOf({ owner }: Player) {
    const { userIds } = this.server;
    return userIds.find((userId) => userId === owner?.userId) ?? userIds[0]!;
  }

  async drain(sender?: Player) {
    for (let hops = 0; await this.hop(sender); hops += 1) {
      if (hops > MOST_HOPS) return this.referee.call('devices disagree', 'a sync never ends');
    }
  }

  private async setUp() {
    for (const email of EMAILS) await this.server.addAccount(email);
    if (this.dice.chance(1 / 3)) this.plainClient = new PlainClient(this, this.server.userIds[0]!);
    const clocksAgree = this.dice.chance(0.2);
    for (const player of this.players) {
      player.skew = clocksAgree ? 0 : skewOf(this.dice);
      await player.launch();
      await player.markNotErased();
      await player.app.pro.buy();
    }
    for (const player of this.players) {
      if (this.dice.chance(0.8)) await this.tap(player.signIn(this.server.userIds[0]!, 'backUp'));
    }
    await this.drain();
  }

  /** Ends the trouble, and has each user do what the app asks and no more. */
  private async calmDown() {
    this.network.offline.clear();
    for (const player of this.players) player.clearTrap();
    await this.drain();
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      const before = this.fingerprint();
      for (const player of this.players) await this.attendTo(player);
      await this.plainClient?.sync();
      if (round > 0 && this.fingerprint() === before) return;
    }
  }

  private fingerprint() {
    const positions = this.players.map(({ saved, backup }) => [
      saved.generation,
      saved.cursor,
      backup.syncState,
    ]);
    return JSON.stringify([positions, this.plainClient?.live]);
  }

  private async attendTo(player: Player) {
    const answer = () => (this.dice.chance(0.5) ? 'keep' : 'erase');
    await this.tap(player.answerAboutAccount('cancel'));
    if (!player.app.pro.store.getState().isPro) await this.tap(player.app.pro.buy());
    await this.syncFully(player);
    if (this.server.toldOfDeletion.has(player) && player.backup.needsSignIn) {
      this.referee.call('a notice is false', 'it asks for a sign-in to a deleted account');
    }
    await this.tap(player.answerAboutAccount('cancel'));
    for (const { userId } of player.saved.wipes) {
      if (this.server.userIds.includes(userId)) await this.signIn(player, userId, 'delete');
      await this.tap(player.answerAboutWipe(player.backup.wipeQuestion ? answer() : 'keep'));
      await this.drain();
    }
    if (player.backup.syncState !== 'idle') {
      await this.signIn(player, this.usualAccountOf(player), 'backUp');
      await this.tap(player.answerAboutAccount('add'));
    }
    await this.tap(player.answerAboutUnsent(answer()));
    await this.drain();
  }

  private async signIn(...[player, ...choices]: [Player, ...Parameters<Player['signIn']>]) {
    await this.tap(player.signIn(...choices));
    await this.drain();
  }
}
