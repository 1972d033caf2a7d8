import type { Database } from '../../../../../backend/db/tables';
import { SETTINGS_ID, UNTOUCHED } from '../../../../../shared/records';
import { START } from '../../../../__fixtures__/testDevice';
import { Dice } from './dice';
import { MOVES, skewOf } from './moves';
import { Network, quiet } from './network';
import { Player } from './player';
import { fingerprintOf, Referee, type Version } from './referee';
import type { Sabotage } from './sabotage';
import { Server } from './server';

const DEVICES = 3;
const ACCOUNTS = 2;
const MOVES_PER_RUN = 150;
const LONGEST_TIMER_MS = 600_000;
/** Far more than any sync here needs, so that one that never ends fails instead of hanging. */
const MOST_HOPS = 1_000;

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

  async play() {
    await this.setUp();
    for (let turn = 0; turn < MOVES_PER_RUN; turn += 1) {
      const player = this.dice.pick(this.players)!;
      const move = this.dice.weighted(MOVES);
      this.log.push(`device ${this.players.indexOf(player)}: ${move.name}`);
      await move.happen?.(player, this);
      await this.tap(move.tap?.(player, this));
    }
    await this.calmDown();
    await this.judge();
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

  private async drain(sender?: Player) {
    for (let hops = 0; await this.hop(sender); hops += 1) {
      if (hops > MOST_HOPS) return this.referee.call('devices disagree', 'a sync never ends');
    }
  }

  private async setUp() {
    for (let made = 0; made < ACCOUNTS; made += 1) await this.server.addAccount();
    const clocksAgree = this.dice.chance(0.2);
    for (const player of this.players) {
      player.skew = clocksAgree ? 0 : skewOf(this.dice);
      await player.launch();
      await player.app.pro.buy();
    }
    for (const player of this.players) {
      if (this.dice.chance(0.7)) await this.tap(player.signIn(this.server.userIds[0]!, 'backUp'));
    }
    await this.drain();
  }

  /** Ends the trouble, and has each user do what the app asks and no more. */
  private async calmDown() {
    this.network.offline.clear();
    for (const player of this.players) player.clearTrap();
    await this.drain();
    for (const player of this.players) {
      await this.tap(player.answer('cancel'));
      await this.tap(player.app.pro.buy());
      await this.tap(player.app.backup.syncNow());
      await this.drain();
      await this.tap(player.answer('cancel'));
      for (const { userId } of player.saved.wipes) {
        await this.tap(player.signIn(userId, 'delete'));
        await this.drain();
      }
      if (player.backup.syncState !== 'idle') {
        await this.tap(player.signIn(player.owner ?? this.server.userIds[0]!, 'backUp'));
        await this.drain();
      }
    }
    for (let round = 0; round < 3; round += 1) {
      for (const player of this.players) await this.syncFully(player);
    }
  }

  private async judge() {
    for (const userId of this.server.userIds) {
      const backup = await this.server.contentOf(userId);
      this.referee.judge(userId, backup, this.players);
      for (const player of this.players.filter(({ owner }) => owner === userId)) {
        // Until a backup has settings, each device keeps those of its own region.
        const isShared = ({ id, updatedAt }: Version) =>
          id !== SETTINGS_ID || updatedAt !== UNTOUCHED || backup.size > 0;
        const onDevice = player.held.filter(isShared).map(fingerprintOf).sort();
        const inCloud = [...backup.values()].map(fingerprintOf).sort();
        if (onDevice.join() !== inCloud.join()) {
          this.referee.call('devices disagree', { onDevice, inCloud });
        }
      }
    }
    for (const { backup, saved } of this.players) {
      if (backup.syncState !== 'idle' || backup.waitingChanges + saved.wipes.length > 0) {
        this.referee.call('devices disagree', backup);
      }
    }
  }
}
