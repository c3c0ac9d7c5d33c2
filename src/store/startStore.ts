import type { Device } from '../utils/device/types';
import { launch } from './commands/launch';
import { makeStore } from './makeStore';

/** Call it once per process: two stores would number their actions alike. */
export function startStore(device: Device) {
  const store = makeStore(device);
  const stop = device.apiUrl ? store.dispatch(launch()) : () => undefined;
  return { store, stop };
}
