import { EventEmitter } from 'node:events';
import { constants, createContext, type Script } from 'node:vm';

import type { Yoga } from 'yoga-layout/load';

import type { Phone, SystemSettings } from '../phone';
import { ROOT_TAG, ViewTree } from '../views/tree';
import { removeWhatHermesLacks } from './hermes';
import { installHostGlobals } from './hostGlobals';
import { installNativeModules } from './nativeModules';
import { installTime } from './time';

type AppState = 'active' | 'background';

/** What the system tells the native modules. */
interface SystemEvents {
  settings: [changes: Partial<SystemSettings>];
  link: [url: string];
  appState: [state: AppState];
  /** The keyboard's new height, which is 0 when it goes. */
  keyboard: [height: number];
}

export type AppGlobal = typeof globalThis & {
  RN$AppRegistry: { runApplication(name: string, parameters: object): void };
  __rctDeviceEventEmitter: { emit(event: string, payload: unknown): void };
};

/** One launch: the bundle in a JavaScript realm of its own, and the native side around it. */
export class AppProcess {
  // Without a contextified global, each use of a global costs no more than in any other script.
  readonly global = createContext(constants.DONT_CONTEXTIFY) as AppGlobal;
  readonly events = new EventEmitter<SystemEvents>().setMaxListeners(0);
  readonly views: ViewTree;
  state: AppState = 'active';

  private readonly timers = new Set<number>();
  private hasEnded = false;

  constructor(
    readonly phone: Phone,
    yoga: Yoga,
    readonly launchLink: string | null
  ) {
    this.views = new ViewTree(this, yoga);
    removeWhatHermesLacks(this.global, phone.os);
    installTime(this);
    installHostGlobals(this);
    installNativeModules(this);
  }

  run(bundle: Script): void {
    bundle.runInContext(this.global);
    const parameters = { rootTag: ROOT_TAG, initialProps: {}, fabric: true };
    this.global.RN$AppRegistry.runApplication('main', parameters);
  }

  end(): void {
    this.hasEnded = true;
    for (const timer of this.timers) this.cancel(timer);
    this.views.free();
  }

  moveTo(state: AppState): void {
    if (state === this.state) return;
    this.state = state;
    this.events.emit('appState', state);
  }

  /** Runs `work` on the phone's clock, unless the app is killed first. */
  after(ms: number, work: () => void, { repeats = false } = {}): number {
    if (this.hasEnded) return 0;
    const timer = Number(
      this.phone.clock[repeats ? 'setInterval' : 'setTimeout'](() => {
        if (!repeats) this.timers.delete(timer);
        this.catching(work);
      }, ms)
    );
    this.timers.add(timer);
    return timer;
  }

  cancel(timer: number): void {
    if (this.timers.delete(timer)) this.phone.clock.clearTimeout(timer);
  }

  /** An asynchronous native call: its work is done a moment later, or never if the app is killed. */
  async later<Result>(work: () => Result): Promise<Result> {
    await new Promise<void>((resolve) => this.after(1, resolve));
    return work();
  }

  /** Sends an event to `NativeEventEmitter` and `DeviceEventEmitter`. */
  emit(event: string, payload?: unknown): void {
    this.after(0, () => this.global.__rctDeviceEventEmitter.emit(event, payload));
  }

  fault(message: string): void {
    this.phone.faults.add(message);
  }

  catching(work: () => void): void {
    try {
      work();
    } catch (error) {
      this.reportException(error);
    }
  }

  reportException(error: unknown): void {
    const text = String((error as Error | null)?.stack ?? error);
    this.fault(`Exception: ${text.split('\n').slice(0, 7).join('\n')}`);
  }
}
