import type { TextLine } from '../domain/label';

/** Everything the app needs from the outside world. Tests fake this and nothing else. */
export interface Device {
  storage: KeyValueStorage;
  secrets: Secrets;
  photos: Photos;
  recognition: Recognition;
  signals: Signals;
  clock: Clock;
  /** Milliseconds from any origin. Setting the clock never moves it, but sleep may halt it. */
  uptime(): number;
  fetch: Fetch;
  /** Milliseconds of vibration and of rest in turn, starting with vibration. */
  vibrate(pattern: readonly number[]): void;
  newId(): string;
  /** Without a trailing slash. Null in a release that was built without an HTTPS address. */
  apiUrl: string | null;
  /** The phone's language as a BCP 47 tag. */
  locale: string;
  appVersion: string;
}

/**
 * `setMany` happens whole or rejects, and so does a `removeMany` of up to 999 keys. A longer one
 * may stop part of the way, in order.
 */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** The token is stored with its owner, so that it is never paired with another user's queue. */
export interface Credentials {
  owner: string;
  token: string;
}

export interface Secrets {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

/** Photos by owner and id, both safe as file names. Paths are never stored: iOS moves them. */
export interface Photos {
  /** Moves a fresh capture to where the system will not purge it. */
  keep(owner: string, id: string, capturedUri: string): Promise<void>;
  /** An address that `Image` can show, or null if the photo is gone. */
  locate(owner: string, id: string): Promise<string | null>;
  /** A multipart body with the JPEG in the part `file`, or null if the photo is gone. */
  asForm(owner: string, id: string): Promise<FormData | null>;
  list(owner: string): Promise<string[]>;
  /** Succeeds if the photo is already gone. */
  remove(owner: string, id: string): Promise<void>;
}

/** Reads a photo on the device, from an address that `Photos.locate` gave. */
export interface Recognition {
  /** In the photo's pixels, whichever way the label lies, and in no particular order. Latin script only. */
  readText(uri: string): Promise<TextLine[]>;
  /** The raw text of its barcodes and QR codes, the one nearest the centre first. */
  readCodes(uri: string): Promise<string[]>;
}

export type Unsubscribe = () => void;

export interface Signals {
  /** Reports the present state soon after subscribing, then every change. */
  onConnectivity(listener: (online: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  /** The user has left the app or locked the screen. The phone may kill the app from now on. */
  onBackground(listener: () => void): Unsubscribe;
}

/** Running time for an app that is not in front. It is apart from `Device`: a browser has none. */
export interface Background {
  /** Android schedules runs for whenever there is a connection. iOS grants about 30 seconds. */
  begin(): Promise<void>;
  /** Gives up both. Like `begin`, it may be repeated. */
  end(): Promise<void>;
  /** Android calls the task for each run, in a new process if need be. Timers run until it ends. */
  onRun(task: (run: { isInFront: boolean }) => Promise<void>): void;
}

export interface Clock {
  /** Wall time in milliseconds. It can jump, so it dates things and never orders them. */
  now(): number;
  after(milliseconds: number, run: () => void): Unsubscribe;
}

/** How far a request's body has gone up, or its answer has come down. */
export interface Transfer {
  direction: 'up' | 'down';
  bytes: number;
  /** Unknown for an answer that states no length. */
  total?: number;
}

export type Fetch = (
  url: string,
  request: {
    method: string;
    headers: Record<string, string>;
    body?: string | FormData;
    signal: AbortSignal;
    onProgress(transfer: Transfer): void;
  },
) => Promise<{
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}>;
