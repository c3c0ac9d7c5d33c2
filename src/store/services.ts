import type { Api } from '../utils/api/client';
import type { Device } from '../utils/device/types';

/** The line to the platform for one sign-in. */
export interface Link {
  owner: string;
  api: Api;
  /** False once its session is over: whatever it still hears is ignored. */
  isLive(): boolean;
}

export interface SyncLoop extends Link {
  /** Sends what is due. */
  wake(): void;
  /** Sends and refreshes at once, whatever pause was running. */
  syncNow(): void;
  stop(): void;
}

/** What thunks share that is not state. */
export interface Services {
  device: Device;
  /** Runs jobs one at a time, so that each sees the disk and the state as the last one left them. */
  withWriteLock<T>(job: () => Promise<T>): Promise<T>;
  /** Subjects with a command under way. */
  locks: Set<string>;
  loop: SyncLoop | null;
}

export function createServices(device: Device): Services {
  let last: Promise<unknown> = Promise.resolve();
  return {
    device,
    locks: new Set(),
    loop: null,
    withWriteLock(job) {
      const result = last.then(job);
      last = result.catch(() => undefined);
      return result;
    },
  };
}
