import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

const database = createAsyncStorage('uruceno');

// The library binds one SQL variable per key, and before Android 12 SQLite allows no more.
const MAX_KEYS = 999;

function inBatches(keys: string[]) {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS) }, (_, index) =>
    keys.slice(index * MAX_KEYS, (index + 1) * MAX_KEYS),
  );
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  setMany: (entries) => database.setMany(entries),

  async getMany(keys) {
    const batches = await Promise.all(inBatches(keys).map((batch) => database.getMany(batch)));
    return Object.fromEntries(batches.flatMap((batch) => Object.entries(batch)));
  },

  async removeMany(keys) {
    for (const batch of inBatches(keys)) await database.removeMany(batch);
  },
};
