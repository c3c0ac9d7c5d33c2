import { act, waitFor } from '@testing-library/react-native';
import type { Device } from '../../../src/utils/device/types';
import { launchApp, phone } from './world';

export const RESTORED = /^Restored from \d\d:\d\d\. Not saved yet\.$/;

let process = { isAlive: false, diesAtRemoval: false };

/** The keys that the app has written since it was last started. */
export let keysWritten: string[] = [];

/** A killed app tidies nothing up: whatever it still asks of the disk is never done. */
function mortal(device: Device): Device {
  const own = (process = { isAlive: true, diesAtRemoval: false });
  const { storage, photos } = device;
  const ifAlive = (change: () => Promise<void>) =>
    own.isAlive ? change() : new Promise<void>(() => undefined);
  return {
    ...device,
    storage: {
      ...storage,
      setMany: (entries) =>
        ifAlive(() => {
          keysWritten.push(...Object.keys(entries));
          return storage.setMany(entries);
        }),
      removeMany(keys) {
        if (own.diesAtRemoval && keys.some(isDraft)) own.isAlive = false;
        return ifAlive(() => storage.removeMany(keys));
      },
    },
    photos: { ...photos, remove: (owner, id) => ifAlive(() => photos.remove(owner, id)) },
  };
}

export const isDraft = (key: string) => /^[^/]+\/draft$/.test(key);

export const storedDrafts = () => [...phone.storage].filter(([key]) => isDraft(key));

export const kill = () => void (process.isAlive = false);

export const killAtDraftRemoval = () => void (process.diesAtRemoval = true);

/** Kills the app if it is running, and starts it. */
export function restart() {
  kill();
  keysWritten = [];
  return launchApp(mortal(phone.device()));
}

/** The user leaves for another app, and the phone kills this one. */
export async function leaveAndBeKilled() {
  await act(async () => phone.lockScreen());
  kill();
  phone.lifecycle.setLocked(false);
}

export async function leaveAndRestart() {
  await leaveAndBeKilled();
  await restart();
}

export const draftHolds = (text: string) =>
  waitFor(() => expect(storedDrafts().join()).toContain(text));

export const draftAndPhotosAreGone = () =>
  waitFor(() => expect([storedDrafts(), phone.photos.size]).toEqual([[], 0]));
