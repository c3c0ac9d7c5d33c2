import { randomUUID } from 'node:crypto';
import { version } from '../../package.json';
import { clock } from '../../src/utils/device/clock';
import type { Credentials, Device } from '../../src/utils/device/types';
import type { TextLine } from '../../src/utils/domain/label';
import { readRow } from './native/asyncStorage';
import { fetchWithProgress } from './native/http';
import { Lifecycle } from './native/lifecycle';

/** The smallest thing that the stand-in takes for a JPEG, with the text after it as its content. */
export const jpeg = (content: string) =>
  new Uint8Array([0xff, 0xd8, 0xff, ...new TextEncoder().encode(content)]);

/** A phone whose disk is in memory. It outlasts the app, which can be started on it many times. */
export class FakePhone {
  storage = new Map<string, string>();
  credentials: Credentials | null = null;
  /** By `owner/id`. A photo's content is the address that it was captured under. */
  photos = new Map<string, string>();
  /** What recognition finds in any photo. */
  label: { lines: TextLine[]; codes: string[] } = { lines: [], codes: [] };
  vibrations: (readonly number[])[] = [];
  hasSignal = true;
  diskFull = false;
  diskUnreadable = false;
  /** Reading, writing and clearing the token all reject. */
  keychainFails = false;
  locale = 'en-GB';
  clock = clock;
  readonly lifecycle = new Lifecycle();

  private believesOnline = true;
  private connectivityListeners = new Set<(online: boolean) => void>();
  private foregroundListeners = new Set<() => void>();
  private backgroundListeners = new Set<() => void>();

  constructor(readonly apiUrl: string) {}

  setAirplaneMode(on: boolean) {
    this.hasSignal = !on;
    this.reportConnectivity(!on);
  }

  /** What NetInfo says, which need not be true. */
  reportConnectivity(online: boolean) {
    this.believesOnline = online;
    this.connectivityListeners.forEach((listener) => listener(online));
  }

  /** Freezes the app's timers, until it returns to the foreground. */
  lockScreen() {
    this.backgroundListeners.forEach((listener) => listener());
    this.lifecycle.setLocked(true);
  }

  returnToForeground() {
    this.lifecycle.setLocked(false);
    this.foregroundListeners.forEach((listener) => listener());
  }

  private async read<T>(value: () => T) {
    if (this.diskUnreadable) throw new Error('disk I/O error');
    return value();
  }

  private async write(change: () => void) {
    if (this.diskFull) throw new Error('database or disk is full');
    change();
  }

  private async inKeychain<T>(call: () => T | Promise<T>): Promise<T> {
    if (this.keychainFails) throw new Error('Keystore operation failed');
    return call();
  }

  device(): Device {
    return {
      apiUrl: this.apiUrl,
      locale: this.locale,
      appVersion: version,
      clock: this.lifecycle.freezable(this.clock),
      uptime: () => performance.now(),
      newId: randomUUID,
      vibrate: (pattern) => void this.vibrations.push(pattern),
      recognition: {
        readText: async () => this.label.lines,
        readCodes: async () => this.label.codes,
      },
      fetch: (url, request) =>
        this.hasSignal
          ? fetchWithProgress(url, request)
          : Promise.reject(new TypeError('Network request failed')),
      storage: {
        getAllKeys: () => this.read(() => [...this.storage.keys()]),
        getMany: (keys) =>
          this.read(() => Object.fromEntries(keys.map((key) => [key, readRow(this.storage, key)]))),
        setMany: (entries) =>
          this.write(() =>
            Object.entries(entries).forEach(([key, text]) => this.storage.set(key, text)),
          ),
        removeMany: async (keys) => keys.forEach((key) => this.storage.delete(key)),
      },
      secrets: {
        read: () => this.inKeychain(() => this.credentials),
        write: (credentials) =>
          this.inKeychain(() => this.write(() => (this.credentials = credentials))),
        clear: () => this.inKeychain(() => void (this.credentials = null)),
      },
      photos: {
        keep: (owner, id, uri) => this.write(() => this.photos.set(`${owner}/${id}`, uri)),
        locate: async (owner, id) => this.photos.get(`${owner}/${id}`) ?? null,
        remove: async (owner, id) => void this.photos.delete(`${owner}/${id}`),
        list: async (owner) =>
          [...this.photos.keys()]
            .filter((path) => path.startsWith(`${owner}/`))
            .map((path) => path.slice(owner.length + 1)),
        asForm: async (owner, id) => {
          const content = this.photos.get(`${owner}/${id}`);
          if (content === undefined) return null;
          const form = new FormData();
          form.append('file', new Blob([jpeg(content)], { type: 'image/jpeg' }), `${id}.jpg`);
          return form;
        },
      },
      signals: {
        onConnectivity: (listener) => {
          this.connectivityListeners.add(listener);
          listener(this.believesOnline);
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
