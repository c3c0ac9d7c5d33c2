import type { Credentials, Device } from '../../../src/utils/device/types';
import { jpeg } from '../../support/fakePhone';
import type { Fault, Faults } from './faults';
import type { Process } from './process';
import { SECOND, type World } from './world';

/** A phone removes 999 keys at once. Far fewer here, so that a day's work can be cut in two. */
export const REMOVED_AT_ONCE = 3;

export interface PhotoFile {
  owner: string;
  id: string;
  /** Names the picture, and is also its content. */
  capture: string;
  /** A kill or a fault may have kept the app from deleting it, until its folder is next swept. */
  excused: boolean;
}

/** All that outlasts a kill: storage, the Keychain and the photo folders. */
export class Disk {
  readonly values = new Map<string, string>();
  readonly photos = new Map<string, PhotoFile>();
  /** How many calls have failed. */
  failures = 0;

  private credentials: Credentials | null = null;

  constructor(
    private readonly world: World,
    private readonly faults: Faults,
  ) {
    world.every(10 * SECOND, 60 * SECOND, () => this.losePhoto());
  }

  excusePhotos() {
    for (const photo of this.photos.values()) photo.excused = true;
  }

  private losePhoto() {
    const entry = this.world.random.oneOf([...this.photos]);
    if (!entry || !this.faults.strikes('lostPhoto')) return;
    const [path, { capture }] = entry;
    this.photos.delete(path);
    this.faults.lostPhotos.add(capture);
    this.world.note(`the file of ${capture} vanishes`);
  }

  private latency() {
    return this.world.random.between(1, this.faults.strikes('slowDisk') ? 3 * SECOND : 15);
  }

  /** The effect and the answer are separate events, so that a kill can land before either. */
  private operate<T>(process: Process, name: string, fault: Fault, effect: () => T) {
    const danger = fault === 'failedRead' ? 'kill' : 'killWhileWriting';
    const later = (when: string, run: () => void) =>
      process.resume(this.latency(), `${when} ${name}`, run, danger);

    return new Promise<T>((resolve, reject) =>
      later('before', () => {
        if (this.faults.strikes(fault) || (fault === 'failedWrite' && this.faults.diskFull)) {
          this.world.note(`disk: ${name} fails`);
          this.failures += 1;
          if (fault === 'failedRead' || name.startsWith('deleting photo')) this.excusePhotos();
          return reject(new Error('disk I/O error'));
        }
        const result = effect();
        later('after', () => resolve(result));
      }),
    );
  }

  mount(process: Process): Pick<Device, 'storage' | 'secrets' | 'photos'> {
    const { values, photos } = this;
    const operation =
      (fault: Fault) =>
      <T>(name: string, effect: () => T) =>
        this.operate(process, name, fault, effect);
    const read = operation('failedRead');
    const write = operation('failedWrite');
    const keychain = operation('failedKeychain');
    const pathOf = (owner: string, id: string) => `${owner}/${id}`;

    return {
      storage: {
        // SQLite promises no order, so the app is given the least convenient one.
        getAllKeys: () => read('listing keys', () => [...values.keys()].sort().reverse()),
        getMany: (keys) =>
          read('reading values', () =>
            Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
          ),
        setMany: (entries) =>
          write(`writing ${Object.keys(entries).join(' ')}`, () => {
            for (const [key, text] of Object.entries(entries)) values.set(key, text);
          }),
        removeMany: async (keys) => {
          const split = this.world.random.between(
            Math.min(REMOVED_AT_ONCE, keys.length),
            keys.length,
          );
          for (const batch of [keys.slice(0, split), keys.slice(split)]) {
            if (batch.length === 0) continue;
            await write(`deleting ${batch.join(' ')}`, () =>
              batch.map((key) => values.delete(key)),
            );
          }
        },
      },
      secrets: {
        read: () => keychain('reading the token', () => this.credentials),
        write: (given) => keychain('writing the token', () => void (this.credentials = given)),
        clear: () => keychain('clearing the token', () => void (this.credentials = null)),
      },
      photos: {
        keep: (owner, id, capture) =>
          write(`keeping ${capture}`, () => {
            photos.set(pathOf(owner, id), { owner, id, capture, excused: false });
          }),
        locate: (owner, id) =>
          read(`finding photo ${id}`, () => photos.get(pathOf(owner, id))?.capture ?? null),
        asForm: (owner, id) =>
          read(`reading photo ${id}`, () => {
            const photo = photos.get(pathOf(owner, id));
            return photo ? formOf(photo) : null;
          }),
        list: (owner) =>
          read('listing photos', () => {
            const folder = [...photos.values()].filter((photo) => photo.owner === owner);
            for (const photo of folder) photo.excused = false;
            return folder.map(({ id }) => id);
          }),
        remove: (owner, id) =>
          write(`deleting photo ${id}`, () => void photos.delete(pathOf(owner, id))),
      },
    };
  }
}

function formOf({ capture }: PhotoFile) {
  const form = new FormData();
  form.append('file', new Blob([jpeg(capture)], { type: 'image/jpeg' }), capture);
  return form;
}
