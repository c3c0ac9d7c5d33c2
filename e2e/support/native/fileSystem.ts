/** react-native-fs over a temporary folder. Where the platforms differ, it is the stricter one. */
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import * as disk from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type * as Library from '@dr.pogodin/react-native-fs';

let container = '';
let captures = 0;

const cache = () => join(container, 'Caches');
const newContainer = () => mkdtempSync(join(tmpdir(), 'uruceno-phone-'));

// The library drops the scheme and decodes nothing.
const pathOf = (address: string) => address.replace(/^file:\/\//, '');

export const library = {
  get DocumentDirectoryPath() {
    return join(container, 'Documents');
  },
  exists: async (path) => existsSync(pathOf(path)),
  readdir: (path) => disk.readdir(pathOf(path)),
  unlink: (path) => disk.rm(pathOf(path), { recursive: true }),
  async mkdir(path) {
    await disk.mkdir(pathOf(path), { recursive: true });
  },
  async moveFile(from, to) {
    if (existsSync(pathOf(to))) throw new Error('An item with the same name already exists');
    await disk.rename(pathOf(from), pathOf(to));
  },
} satisfies Partial<typeof Library>;

/** What the system and the camera do to the app's folders. */
export const phone = {
  install() {
    container = newContainer();
  },
  uninstall() {
    rmSync(container, { recursive: true });
  },
  /** iOS gives an updated app's container a new path. */
  update() {
    const moved = newContainer();
    renameSync(container, moved);
    container = moved;
  },
  purgeCache() {
    rmSync(cache(), { recursive: true });
  },
  capture(bytes: Uint8Array) {
    const path = join(cache(), `capture-${++captures}.jpg`);
    mkdirSync(cache(), { recursive: true });
    writeFileSync(path, bytes);
    return `file://${path}`;
  },
};
