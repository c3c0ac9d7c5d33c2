import { launch } from '../../../src/store/commands/launch';
import { makeStore, type Store } from '../../../src/store/makeStore';
import type { Device } from '../../../src/utils/device/types';
import type { Disk } from './disk';
import type { Faults } from './faults';
import { API_URL, type Network } from './network';
import { Process } from './process';
import { HOUR, MINUTE, SECOND, type World } from './world';

export interface App {
  process: Process;
  store: Store;
}

/** One instant on one phone. */
export interface Moment {
  /** What a true clock shows. */
  date: number;
  /** What the phone's clock shows. */
  time: number;
  /** Stands still through the nights, as a sleeping phone's does. */
  uptime: number;
  /** The uptime at which the app last started. */
  launchedAt: number;
}

/** Runs the real store on a simulated device. */
export class Phone {
  app: App | null = null;
  kills = 0;
  /** It has no connection, whatever the network does for other phones. */
  isCutOff = false;
  /** When something last happened on it that ends the wait for Undo. */
  waitsEndedAt = -Infinity;

  private clockError = 0;
  private launchedAt = 0;
  private believesOnline = true;
  private readonly connectivityListeners = new Set<(online: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();
  private readonly backgroundListeners = new Set<() => void>();

  constructor(
    readonly name: string,
    private readonly world: World,
    private readonly faults: Faults,
    readonly disk: Disk,
    private readonly network: Network,
  ) {
    world.every(5 * SECOND, MINUTE, () => this.senseNetwork());
    world.every(20 * SECOND, 2 * MINUTE, () => this.jumpClock());
  }

  /** What its clock shows. */
  get time() {
    return this.world.date + this.clockError;
  }

  get moment(): Moment {
    const { world, time, launchedAt } = this;
    return { date: world.date, time, uptime: world.now, launchedAt };
  }

  /** The running app, started first if need be. */
  open(): App {
    if (this.app) return this.app;
    const process = new Process(this.name, this.world, this.faults, () => {
      this.app = null;
      this.kills += 1;
      this.endWaits();
      this.connectivityListeners.clear();
      this.foregroundListeners.clear();
      this.backgroundListeners.clear();
      this.disk.excusePhotos();
    });
    this.world.note(`${this.name}: the app starts`);
    this.launchedAt = this.world.now;
    this.app = { process, store: makeStore(this.device(process)) };
    this.app.store.dispatch(launch());
    return this.app;
  }

  endWaits() {
    this.waitsEndedAt = this.world.now;
  }

  returnToForeground() {
    this.endWaits();
    this.backgroundListeners.forEach((listener) => listener());
    this.foregroundListeners.forEach((listener) => listener());
  }

  private senseNetwork() {
    if (this.faults.stopped) return;
    const hasSignal = this.faults.weather !== 'noSignal' && !this.isCutOff;
    const online = hasSignal !== this.faults.strikes('lyingNetInfo');
    if (online === this.believesOnline) return;
    this.believesOnline = online;
    this.world.note(`${this.name}: NetInfo says ${online ? 'online' : 'offline'}`);
    this.connectivityListeners.forEach((listener) => listener(online));
  }

  private jumpClock() {
    if (!this.faults.strikes('clockJump')) return;
    const hours = this.world.random.between(-24, 24);
    this.clockError += hours * HOUR;
    this.world.note(`${this.name}: the clock jumps by ${hours} h`);
  }

  private device(process: Process): Device {
    const { world } = this;
    return {
      ...this.disk.mount(process),
      fetch: this.network.connect(process, this),
      apiUrl: API_URL,
      locale: 'en-GB',
      appVersion: '0.0.0',
      uptime: () => world.now,
      newId: world.newId,
      recognition: { readText: async () => [], readCodes: async () => [] },
      vibrate: () => undefined,
      clock: {
        now: () => this.time,
        after: (delay, run) => process.resume(delay, 'during a wait', run),
      },
      signals: {
        onConnectivity: (listener) => {
          this.connectivityListeners.add(listener);
          process.resume(world.random.between(1, 100), 'at launch', () =>
            listener(this.believesOnline),
          );
          return () => this.connectivityListeners.delete(listener);
        },
        onForeground: (listener) => {
          this.foregroundListeners.add(listener);
          return () => this.foregroundListeners.delete(listener);
        },
        onBackground: (listener) => {
          this.backgroundListeners.add(listener);
          return () => this.backgroundListeners.delete(listener);
        },
      },
    };
  }
}
