import type { Device, KeyValueStorage } from '../../utils/device/types';
import { runsOf, sortBy } from '../../utils/domain/lists';
import { report } from '../../utils/report';
import {
  BUNDLE_VALUES,
  keysIn,
  makeBundle,
  readBundle,
  textOf,
  without,
  writeBundle,
  type Bundle,
  type Table,
} from './bundle';
import { isBundleKey, keys as names, prefixOfBundle } from './keys';
import { fillerOf } from './pattern';
import { keysUnder, type Values } from './values';

export interface BundledStorage extends KeyValueStorage {
  /**
   * Every value under this prefix, as `check` copies it. One that it throws on is damaged. The other
   * methods know a bundled value only once it has been read like this.
   */
  readUnder<T>(
    prefix: string,
    allKeys: string[],
    check: (json: unknown) => T,
  ): Promise<{ keys: string[]; values: T[]; damaged: Values }>;
  /** Gathers single values under this prefix into one bundle. False once too few are left. */
  bundleUp(prefix: string): Promise<boolean>;
}

export type BundledDevice = Device & { storage: BundledStorage };

/** Where values are bundled, by their keys. */
type Places = Map<string, { name: string; table: Table }>;

/**
 * A scan writes one small value, but reading thousands of keys takes most of a launch. So values
 * are later gathered into bundles, in which each keeps its key. A new write is stored singly again,
 * and outranks the bundled copy.
 *
 * A bundle that is unreadable counts as one damaged value, under its own key.
 */
export function withBundles({ storage, newId }: Device): BundledStorage {
  const bundles = new Map<string, Bundle>();
  const singles = new Set<string>();
  const unfit = new Set<string>();

  /** A search, since an index of every key would slow each launch, and few ever need one. */
  function findBundled(keys: string[]) {
    const wanted = new Set(keys);
    const found: Places = new Map();
    for (const [name, bundle] of bundles) {
      const prefix = prefixOfBundle(name);
      if (!keys.some((key) => key.startsWith(prefix))) continue;
      for (const table of bundle) {
        for (const key of table.keys) if (wanted.has(key)) found.set(key, { name, table });
      }
    }
    return found;
  }

  /** Takes these values out of their bundles, in one transaction with any new bundle. */
  async function rebundle(keys: string[], places: Places, ...added: [name: string, Bundle][]) {
    const leaving = new Set(keys);
    const touched = new Set(keys.flatMap((key) => places.get(key)?.name ?? []));
    const written = new Map(added);
    for (const name of touched) written.set(name, without(leaving, bundles.get(name) ?? []));
    if (written.size === 0) return;

    const texts = [...written].map(([name, bundle]) => [name, writeBundle(bundle)]);
    await storage.setMany(Object.fromEntries(texts));
    for (const [name, bundle] of written) bundles.set(name, bundle);
  }

  async function removeSingles(keys: string[]) {
    await storage.removeMany(keys);
    for (const key of keys) singles.delete(key);
  }

  /** Never rejects: the values have gone by now, and the caller must not think that they remain. */
  async function removeEmptyBundles() {
    const empty = [...bundles].flatMap(([name, bundle]) => (bundle.length === 0 ? name : []));
    if (empty.length === 0) return;
    try {
      await storage.removeMany(empty);
      for (const name of empty) bundles.delete(name);
    } catch (error) {
      report('storage.tidy', error);
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),

    async readUnder<T>(prefix: string, allKeys: string[], check: (json: unknown) => T) {
      const own = keysUnder(prefix, allKeys);
      const texts = await storage.getMany(own);
      const values: T[] = [];
      const damaged: Values = {};
      function take(text: string, fill = (json: unknown) => json) {
        try {
          values.push(check(fill(JSON.parse(text))));
          return true;
        } catch (error) {
          report('json.decode', error);
          return false;
        }
      }

      const tables: Table[] = [];
      for (const key of own) {
        const text = texts[key] ?? '';
        const bundle = isBundleKey(key) && readBundle(text);
        if (bundle) {
          bundles.set(key, bundle);
          tables.push(...bundle);
        } else {
          singles.add(key);
          if (!take(text)) damaged[key] = text;
        }
      }
      const outranking = new Set(own);
      for (const table of tables) {
        const fill = fillerOf(table.pattern);
        table.keys.forEach((key, index) => {
          if (outranking.has(key)) return;
          if (!take(table.rows[index] ?? '', fill)) damaged[key] = textOf(table, key);
        });
      }
      return { keys: own.concat(...tables.map(({ keys }) => keys)), values, damaged };
    },

    async getMany(keys) {
      const values = await storage.getMany(keys);
      const places = findBundled(keys.filter((key) => typeof values[key] !== 'string'));
      for (const [key, { table }] of places) values[key] = textOf(table, key);
      return values;
    },

    async setMany(entries) {
      await storage.setMany(entries);
      for (const key of Object.keys(entries)) singles.add(key);
    },

    // In runs, so that a removal which stops half way has still gone in order.
    async removeMany(keys) {
      const places = findBundled(keys);
      const isOnlyBundled = (key: string) => places.has(key) && !singles.has(key);
      for (const run of runsOf(keys, isOnlyBundled)) {
        const hasSingles = !isOnlyBundled(run[0]);
        // The bundled copy goes first, or an outdated value would come back.
        await rebundle(run, places);
        if (hasSingles) await removeSingles(run);
      }
      await removeEmptyBundles();
    },

    async bundleUp(prefix) {
      const waiting = keysUnder(prefix, [...singles]).filter(
        (key) => !unfit.has(key) && !isBundleKey(key),
      );
      if (waiting.length < BUNDLE_VALUES) return false;

      // In the order of their sequence numbers, so that a bundle's values expire together.
      const chosen = sortBy(waiting, (key) => key.padStart(100)).slice(0, BUNDLE_VALUES);
      const bundle = makeBundle(await storage.getMany(chosen));
      const keys = keysIn(bundle);
      for (const key of chosen) if (!keys.includes(key)) unfit.add(key);
      await rebundle(keys, findBundled(keys), [names.bundle(prefix, newId()), bundle]);
      await removeSingles(keys);
      await removeEmptyBundles();
      return true;
    },
  };
}
