import { setImmediate as afterPromises } from 'node:timers/promises';
import type { Script } from 'node:vm';

import { createClock, type Clock } from '@sinonjs/fake-timers';
import { loadYoga } from 'yoga-layout/load';

import type { Device, Os, Screen } from './devices';
import { AppProcess } from './engine/appProcess';

/** What the user chooses in the system's settings, or by turning the phone. */
export interface SystemSettings {
  colorScheme: 'light' | 'dark';
  fontScale: number;
  orientation: 'portrait' | 'landscape';
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
  reduceMotion: boolean;
  isOnline: boolean;
}

export const START_TIME = Date.parse('2027-01-14T17:00:00Z');
const FRAME_MS = 16;
const LAUNCH_MS = 1500;
/** Longer than any transition, and than the time in which a second tap is ignored. */
export const SETTLE_MS = 700;

let yoga: ReturnType<typeof loadYoga> | undefined;

/** A phone with the app installed. It outlives each launch, and its time moves only when told. */
export class Phone {
  readonly os: Os;
  readonly settings: SystemSettings;
  readonly clock: Clock = createClock(START_TIME);
  /** Everything that has gone wrong. A journey that ends with any has failed. */
  readonly faults = new Set<string>();

  private process: AppProcess | null = null;
  private readonly realWork = new Set<Promise<unknown>>();

  constructor(
    private readonly device: Device,
    private readonly bundle: Script
  ) {
    this.os = device.os;
    this.settings = {
      colorScheme: device.colorScheme,
      fontScale: device.fontScale,
      orientation: 'portrait',
      locale: 'en-US',
      timeZone: 'America/New_York',
      uses24HourClock: false,
      reduceMotion: false,
      isOnline: true,
    };
  }

  get screen(): Screen {
    return this.device[this.settings.orientation];
  }

  get now(): number {
    return this.clock.now;
  }

  get isRunning(): boolean {
    return this.process !== null;
  }

  get app(): AppProcess {
    if (!this.process) throw new Error('The app is not running. Call launch() first.');
    return this.process;
  }

  /** A cold start, from the app's icon or from a link. A running app is killed first. */
  async launch({ link = null, wait = LAUNCH_MS }: LaunchOptions = {}): Promise<void> {
    this.kill();
    process.env.TZ = this.settings.timeZone;
    this.process = new AppProcess(this, await (yoga ??= loadYoga()), link);
    this.process.run(this.bundle);
    await this.advance(wait);
  }

  /** Ends the app at once. Writes that it had not finished are lost. */
  kill(): void {
    this.process?.end();
    this.process = null;
  }

  async changeSettings(changes: Partial<SystemSettings>): Promise<void> {
    Object.assign(this.settings, changes);
    process.env.TZ = this.settings.timeZone;
    this.process?.events.emit('settings', changes);
    await this.advance(this.process ? SETTLE_MS : 0);
  }

  /** Opens a link in the running app, or starts the app with it. */
  async openLink(link: string): Promise<void> {
    if (!this.process) return this.launch({ link });
    this.process.events.emit('link', link);
    await this.returnToApp();
  }

  async leaveApp(): Promise<void> {
    this.app.moveTo('background');
    await this.advance(SETTLE_MS);
  }

  async returnToApp(): Promise<void> {
    this.app.moveTo('active');
    await this.advance(SETTLE_MS);
  }

  /** Lets time pass, running every timer as it falls due. */
  async advance(ms: number): Promise<void> {
    const end = this.now + ms;
    do {
      await afterPromises();
      while (this.realWork.size > 0) await Promise.all(this.realWork);
      await this.clock.tickAsync(Math.min(FRAME_MS, end - this.now));
    } while (this.now < end);
  }

  /** Skips hours or days, as if the phone had slept. Each overdue timer runs once. */
  async sleep(ms: number): Promise<void> {
    this.clock.jump(ms);
    await this.advance(SETTLE_MS);
  }

  /** Stops the clock until work outside the phone, such as a server's, is done. */
  waitFor(work: Promise<unknown>): void {
    const tracked: Promise<unknown> = work.finally(() => this.realWork.delete(tracked));
    this.realWork.add(tracked);
  }
}

export interface LaunchOptions {
  link?: string | null;
  /** How much time passes before `launch` returns. */
  wait?: number;
}
