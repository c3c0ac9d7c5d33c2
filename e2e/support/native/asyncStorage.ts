/** async-storage as it behaves on Android 11 and older. */
import type { AsyncStorage } from '@react-native-async-storage/async-storage';

function bind(keys: string[]) {
  if (keys.length > 999) throw new Error('too many SQL variables (code 1 SQLITE_ERROR)');
  return keys;
}

export function createAsyncStorage() {
  const rows = new Map<string, string>();
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async (keys) =>
      Object.fromEntries(bind(keys).map((key) => [key, rows.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async (keys) => bind(keys).forEach((key) => rows.delete(key)),
  } satisfies Partial<AsyncStorage>;
}
