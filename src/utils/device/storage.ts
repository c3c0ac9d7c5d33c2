import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { reportAs } from '../report';
import type { KeyValueStorage } from './types';

type Entries = Record<string, string>;

const database = createAsyncStorage('uruceno');

// The library binds one SQL variable per key, also to read back what it wrote, and before
// Android 12 SQLite allows no more.
const MAX_KEYS = 999;

// So a longer write is first staged: packed into as many values as one transaction takes. From
// then on it counts as written, and it is unpacked in batches before any other change.
const STAGED = 'staged/';
const STAGED_KEYS = Array.from({ length: MAX_KEYS }, (_, index) => `${STAGED}${index}`);

let staged: Entries | undefined;
let unpacking: Promise<void> | undefined;

function inBatches<T>(items: T[]) {
  return Array.from({ length: Math.ceil(items.length / MAX_KEYS) }, (_, index) =>
    items.slice(index * MAX_KEYS, (index + 1) * MAX_KEYS),
  );
}

/** Deals the entries out in turn, so that large neighbours do not end up in one value. */
function pack(entries: Entries): Entries {
  const hands = STAGED_KEYS.map((): [string, string][] => []);
  Object.entries(entries).forEach((entry, index) => hands[index % MAX_KEYS]?.push(entry));
  return Object.fromEntries(STAGED_KEYS.map((key, index) => [key, JSON.stringify(hands[index])]));
}

/** Empty unless a kill or a full disk has interrupted the unpacking. */
async function readStaged(): Promise<Entries> {
  if (staged) return staged;
  const keys = (await database.getAllKeys()).filter((key) => key.startsWith(STAGED));
  const values = Object.values(await database.getMany(keys));
  return (staged ??= Object.fromEntries(values.flatMap((text) => JSON.parse(text ?? '[]'))));
}

async function unpack() {
  const batches = inBatches(Object.entries(await readStaged()));
  if (batches.length === 0) return;
  for (const batch of batches) await database.setMany(Object.fromEntries(batch));
  await database.removeMany(STAGED_KEYS);
  staged = {};
}

const finishStaged = () => (unpacking ??= unpack().finally(() => (unpacking = undefined)));

export const storage: KeyValueStorage = {
  async getAllKeys() {
    const keys = [...Object.keys(await readStaged()), ...(await database.getAllKeys())];
    return [...new Set(keys)].filter((key) => !key.startsWith(STAGED));
  },

  async getMany(keys) {
    const newer = await readStaged();
    const batches = await Promise.all(inBatches(keys).map((batch) => database.getMany(batch)));
    const stored = batches.flatMap((batch) => Object.entries(batch));
    return Object.fromEntries(stored.map(([key, text]) => [key, newer[key] ?? text]));
  },

  async setMany(entries) {
    await finishStaged();
    if (Object.keys(entries).length <= MAX_KEYS) return database.setMany(entries);
    await database.setMany(pack(entries));
    staged = entries;
    await finishStaged().catch(reportAs('storage.unpack'));
  },

  async removeMany(keys) {
    await finishStaged();
    for (const batch of inBatches(keys)) await database.removeMany(batch);
  },
};
