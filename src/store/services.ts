import type { Api } from '../utils/api/client';
import type { Device, Unsubscribe } from '../utils/device/types';
import type { Stamp } from '../utils/domain/warehouse/scanAge';
import { withBundles, type BundledDevice } from './persist/bundledStorage';

/** The line to the platform for one sign-in. */
export interface Link {
  owner: string;
  api: Api;
  /** False once its session is over: whatever it still hears is ignored. */
  isLive(): boolean;
}

/**
 * How much a sync does at once. `routine` reads the route and probes the platform, `full` also
 * reads the whole day, and `everything` also tries each flagged action and restarts a hung upload.
 */
export type Reach = 'routine' | 'full' | 'everything';

export interface SyncLoop extends Link {
  /** Sends what is due. */
  wake(): void;
  /** Sends and refreshes at once, whatever pause was running, unless the platform asked for it. */
  syncNow(reach: Reach): void;
  stop(): void;
}

/** What thunks share that is not state. */
export interface Services {
  device: BundledDevice;
  /** The present moment, for telling later how long ago it was. */
  stamp(): Stamp;
  /** Runs jobs one at a time, so that each sees the disk and the state as the last one left them. */
  withWriteLock<T>(job: () => Promise<T>): Promise<T>;
  /** Subjects with a command under way. */
  locks: Set<string>;
  loop: SyncLoop | null;
  /** Set while the Keychain is to be asked for the token again. */
  cancelReconnect: Unsubscribe | null;
}

export function createServices(device: Device): Services {
  let last: Promise<unknown> = Promise.resolve();
  const launchedAt = device.uptime();
  let launch: string | undefined;
  return {
    device: { ...device, storage: withBundles(device) },
    stamp: () => ({
      at: device.clock.now(),
      launch: (launch ??= device.newId()),
      uptime: Math.floor(device.uptime() - launchedAt),
    }),
    locks: new Set(),
    loop: null,
    cancelReconnect: null,
    withWriteLock(job) {
      const result = last.then(job);
      // A job's failure is for its caller to handle, and does not hold up the next.
      last = Promise.allSettled([result]);
      return result;
    },
  };
}
