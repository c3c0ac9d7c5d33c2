import type { Device, KeyValueStorage } from '../../utils/device/types';
import { runsOf, sortBy } from '../../utils/domain/lists';
import { BUNDLE_VALUES, fitsBundle, readBundle, writeBundle, type Bundle } from './bundle';
import { isBundleKey, keys as names } from './keys';
import { keysUnder, type Values } from './values';

export interface BundledStorage extends KeyValueStorage {
  /** Gathers single values under this prefix into one bundle. False once too few are left. */
  bundleUp(prefix: string): Promise<boolean>;
}

/**
 * A scan writes one small value, but reading thousands of keys takes most of a launch. So values
 * are later gathered into bundles, which callers never see: each value keeps its key. A new write
 * is stored singly again, and outranks the bundled copy.
 *
 * `getAllKeys` finds the bundles. One that is unreadable stays listed under its own key, so that
 * the reader of its prefix reports and keeps it like any damaged value.
 */
export function withBundles({ storage, newId }: Device): BundledStorage {
  const bundles = new Map<string, Bundle>();
  /** For each bundled value, the key of its bundle. */
  const homes = new Map<string, string>();
  let singles = new Set<string>();
  const unfit = new Set<string>();

  function remember(name: string, bundle: Bundle) {
    for (const key of bundles.get(name)?.keys() ?? []) {
      if (homes.get(key) === name) homes.delete(key);
    }
    for (const key of bundle.keys()) homes.set(key, name);
    bundles.set(name, bundle);
  }

  /** Takes these values out of their bundles, in one transaction with any new bundle. */
  async function rebundle(leaving: string[], added?: [name: string, Bundle]) {
    const changed = new Map<string, Map<string, string>>();
    for (const key of leaving) {
      const name = homes.get(key);
      if (!name) continue;
      if (!changed.has(name)) changed.set(name, new Map(bundles.get(name)));
      changed.get(name)?.delete(key);
    }
    const written: [string, Bundle][] = added ? [...changed, added] : [...changed];
    if (written.length === 0) return;
    await storage.setMany(
      Object.fromEntries(written.map(([name, one]) => [name, writeBundle(one)])),
    );
    for (const [name, bundle] of written) remember(name, bundle);
  }

  async function removeSingles(keys: string[]) {
    await storage.removeMany(keys);
    for (const key of keys) singles.delete(key);
  }

  async function removeEmptyBundles() {
    const empty = [...bundles].flatMap(([name, bundle]) => (bundle.size === 0 ? name : []));
    if (empty.length === 0) return;
    await storage.removeMany(empty);
    for (const name of empty) bundles.delete(name);
  }

  const isOnlyBundled = (key: string) => homes.has(key) && !singles.has(key);

  return {
    async getAllKeys() {
      const stored = await storage.getAllKeys();
      const unread = stored.filter((key) => isBundleKey(key) && !bundles.has(key));
      const texts = unread.length > 0 ? await storage.getMany(unread) : {};
      for (const name of unread) {
        const bundle = readBundle(texts[name] ?? '');
        if (bundle) remember(name, bundle);
      }
      singles = new Set(stored.filter((key) => !bundles.has(key)));
      return [...singles, ...[...homes.keys()].filter((key) => !singles.has(key))];
    },

    async getMany(keys) {
      const values: Values = await storage.getMany(keys.filter((key) => !isOnlyBundled(key)));
      for (const key of keys) values[key] ??= bundles.get(homes.get(key) ?? '')?.get(key) ?? null;
      return values;
    },

    async setMany(entries) {
      await storage.setMany(entries);
      for (const key of Object.keys(entries)) singles.add(key);
    },

    // In runs, so that a removal which stops half way has still gone in order.
    async removeMany(keys) {
      for (const run of runsOf(keys, isOnlyBundled)) {
        const hasSingles = !isOnlyBundled(run[0]);
        // The bundled copy goes first, or an outdated value would come back.
        await rebundle(run);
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
      const values = await storage.getMany(chosen);
      const bundle = new Map<string, string>();
      for (const key of chosen) {
        const text = values[key];
        if (text && fitsBundle(text)) bundle.set(key, text);
        else unfit.add(key);
      }
      await rebundle([...bundle.keys()], [names.bundle(prefix, newId()), bundle]);
      await removeSingles([...bundle.keys()]);
      await removeEmptyBundles();
      return true;
    },
  };
}
