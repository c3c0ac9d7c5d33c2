import type { Background, Device } from '../utils/device/types';
import { syncInBackground } from './background';
import { launch } from './commands/launch';
import { makeStore } from './makeStore';
import { keepDraft } from './persist/keepDraft';
import { keepLog } from './persist/log';

/** Call it once per process: two stores would number their actions alike. */
export function startStore(device: Device, background?: Background) {
  const store = makeStore(device);
  const stops = device.apiUrl
    ? [
        keepLog(device),
        keepDraft(store, device),
        background && syncInBackground(store, device, background),
        store.dispatch(launch()),
      ]
    : [];
  return { store, stop: () => stops.forEach((stop) => stop?.()) };
}
