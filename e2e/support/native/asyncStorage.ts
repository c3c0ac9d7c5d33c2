/** async-storage as it behaves on Android 11 and older. */
import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Android reads a row through a window of 2 MB, which also holds the key and a header. */
const LARGEST_READABLE_BYTES = 2_000_000;

export function readRow(rows: Map<string, string>, key: string) {
  const text = rows.get(key) ?? null;
  if (text !== null && Buffer.byteLength(text) > LARGEST_READABLE_BYTES)
    throw new Error('Row too big to fit into CursorWindow');
  return text;
}

function bind(keys: string[]) {
  if (keys.length > 999) throw new Error('too many SQL variables (code 1 SQLITE_ERROR)');
  return keys;
}

/** It outlasts the app. Once `writesLeft` is used up, it is full. */
export class Disk {
  rows = new Map<string, string>();
  writesLeft = Infinity;

  write(change: () => void) {
    if (this.writesLeft <= 0) throw new Error('database or disk is full');
    this.writesLeft -= 1;
    change();
  }
}

export const databaseOn = (disk: Disk) =>
  ({
    getAllKeys: async () => [...disk.rows.keys()],
    getMany: async (keys) =>
      Object.fromEntries(bind(keys).map((key) => [key, readRow(disk.rows, key)])),
    async setMany(entries) {
      // The library reads the keys back in the same transaction.
      bind(Object.keys(entries));
      disk.write(() => Object.entries(entries).forEach(([key, text]) => disk.rows.set(key, text)));
    },
    removeMany: async (keys) =>
      disk.write(() => bind(keys).forEach((key) => disk.rows.delete(key))),
  }) satisfies Partial<AsyncStorage>;
