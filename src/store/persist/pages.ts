import { weakMapMemoize } from '@reduxjs/toolkit';
import * as z from 'zod';
import { encodeJson } from '../../utils/api/json';
import { FORMAT, stored, storedPageCount } from './format';
import { pack, unpack, type Entries, type Values } from './values';

const PAGE_ENTRIES = 200;
/** Android cannot read back a value near 2 MB, and a character takes up to three bytes. */
const PAGE_CHARACTERS = 250_000;

/** A list of any length: its key holds the number of pages, and `key/N` each page. */
export function pagedList<T>(entry: z.ZodType<T>) {
  const page = stored(z.array(entry));
  const known = new WeakMap<readonly T[], string[]>();
  // A list is mostly made of the entries of the one before.
  const textOf = weakMapMemoize((item: T) => encodeJson(entry, item));

  function pagesOf(list: readonly T[]): string[] {
    const remembered = known.get(list);
    if (remembered) return remembered;
    const groups: string[][] = [];
    let room = 0;
    for (const text of list.map((item) => textOf(item))) {
      if (text.length > room || groups.at(-1)?.length === PAGE_ENTRIES) {
        groups.push([]);
        room = PAGE_CHARACTERS;
      }
      groups.at(-1)?.push(text);
      room -= text.length;
    }
    const pages = groups.map(pageOf);
    known.set(list, pages);
    return pages;
  }

  return {
    /** Undefined if the list is absent, or any page of it is damaged. */
    read(key: string, values: Values): T[] | undefined {
      const count = unpack(storedPageCount, values[key]);
      if (count === undefined) return undefined;
      const texts = Array.from({ length: count }, (_, index) => values[`${key}/${index}`] ?? '');
      const pages = texts.map((text) => unpack(page, text));
      if (pages.includes(undefined)) return undefined;
      const list = pages.flatMap((entries) => entries ?? []);
      known.set(list, texts);
      return list;
    },

    /** Only the pages that differ from those of the stored list. Surplus pages are blanked. */
    write(key: string, list: readonly T[], storedList: readonly T[] | undefined): Entries {
      const [pages, before] = [pagesOf(list), storedList && pagesOf(storedList)];
      const entries: Entries = {};
      if (pages.length !== before?.length) entries[key] = pack(storedPageCount, pages.length);
      for (let index = 0; index < Math.max(pages.length, before?.length ?? 0); index++) {
        const text = pages[index] ?? pageOf([]);
        if (text !== before?.[index]) entries[`${key}/${index}`] = text;
      }
      return entries;
    },
  };
}

const pageOf = (texts: string[]) => `{"format":${FORMAT},"data":[${texts.join(',')}]}`;
