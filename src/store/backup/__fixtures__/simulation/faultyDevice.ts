import { TestDevice } from '../../../../__fixtures__/testDevice';
import type { World } from './world';

/** A device whose power and storage can fail. */
export class FaultyDevice extends TestDevice {
  private isDead = false;

  constructor(protected readonly world: World) {
    super();
  }

  override kill() {
    super.kill();
    this.world.network.abandon(this);
  }

  crash() {
    this.world.count('crashes');
    this.kill();
    this.isDead = true;
  }

  /** Crashes at a later write, or has storage refuse that one. */
  setTrap(writesAhead: number, kind: 'crash' | 'refusal') {
    let countdown = writesAhead;
    this.disk.fault = (operation) => {
      if (operation !== 'read' && countdown-- === 0) this.fail(kind);
    };
  }

  /** Leaves room for small values only, until the next trap or restart. */
  fillDisk() {
    this.disk.fault = (operation, key) => {
      if (operation === 'write' && key.includes('/urge/')) this.fail('refusal');
    };
  }

  clearTrap() {
    this.disk.fault = () => undefined;
  }

  /** True if it had crashed. */
  protected async relaunchIfDead() {
    if (!this.isDead && this.app.records.status().phase === 'open') return false;
    this.isDead = false;
    this.clearTrap();
    await this.launch();
    return true;
  }

  private fail(kind: 'crash' | 'refusal') {
    if (kind === 'crash') return this.crash();
    this.world.count('refused writes');
    throw new Error('Disk full');
  }
}
