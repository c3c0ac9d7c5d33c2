import type { Device, KeyValueStorage } from '../../utils/device/types';
import { runsOf, sortBy } from '../../utils/domain/lists';
import { report } from '../../utils/report';
import { BUNDLE_VALUES, fitsBundle, readBundle, writeBundle, type Member } from './bundle';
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
  const bundles = new Map<string, Member[]>();
  const bundled = new Map<string, Member>();
  let singles = new Set<string>();
  const unfit = new Set<string>();

  function remember(name: string, members: Member[]) {
    bundles.set(name, members);
    for (const member of members) bundled.set(member.key, member);
  }

  /** Takes these values out of their bundles, in one transaction with any new bundle. */
  async function rebundle(keys: string[], ...added: [name: string, Member[]][]) {
    const leaving = new Set(keys);
    const touched = new Set(keys.flatMap((key) => bundled.get(key)?.bundle ?? []));
    const staying = (name: string) => bundles.get(name)?.filter(({ key }) => !leaving.has(key));
    const written = new Map(added);
    for (const name of touched) written.set(name, staying(name) ?? []);
    if (written.size === 0) return;

    const texts = [...written].map(([name, members]) => [name, writeBundle(members)]);
    await storage.setMany(Object.fromEntries(texts));
    for (const key of keys) bundled.delete(key);
    for (const [name, members] of written) remember(name, members);
  }

  async function removeSingles(keys: string[]) {
    await storage.removeMany(keys);
    for (const key of keys) singles.delete(key);
  }

  /** Never rejects: the values have gone by now, and the caller must not think that they remain. */
  async function removeEmptyBundles() {
    const empty = [...bundles].flatMap(([name, members]) => (members.length === 0 ? name : []));
    if (empty.length === 0) return;
    try {
      await storage.removeMany(empty);
      for (const name of empty) bundles.delete(name);
    } catch (error) {
      report('storage.tidy', error);
    }
  }

  const isOnlyBundled = (key: string) => bundled.has(key) && !singles.has(key);

  return {
    async getAllKeys() {
      const stored = await storage.getAllKeys();
      const unread = stored.filter((key) => isBundleKey(key) && !bundles.has(key));
      const texts = unread.length > 0 ? await storage.getMany(unread) : {};
      for (const name of unread) {
        const members = readBundle(name, texts[name] ?? '');
        if (members) remember(name, members);
      }
      singles = new Set(stored.filter((key) => !bundles.has(key)));
      return [...singles].filter((key) => !bundled.has(key)).concat(Array.from(bundled.keys()));
    },

    async getMany(keys) {
      const values: Values = await storage.getMany(keys.filter((key) => !isOnlyBundled(key)));
      for (const key of keys) values[key] ??= bundled.get(key)?.text ?? null;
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
      const bundle = names.bundle(prefix, newId());
      const members: Member[] = [];
      for (const key of chosen) {
        const text = values[key];
        if (text && fitsBundle(text)) members.push({ key, text, bundle });
        else unfit.add(key);
      }
      const keys = members.map(({ key }) => key);
      await rebundle(keys, [bundle, members]);
      await removeSingles(keys);
      await removeEmptyBundles();
      return true;
    },
  };
}
