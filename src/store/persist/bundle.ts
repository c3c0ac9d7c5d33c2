import * as z from 'zod';
import { decodeJson } from '../../utils/api/json';
import { groupBy } from '../../utils/domain/lists';
import { fillerOf, patternOf, rowOf, shapeOf, type Fields } from './pattern';

/** Values of one shape. What they share is stored once, which spares a launch most of its reading. */
export interface Table {
  pattern: Fields;
  keys: string[];
  /** For each key, the JSON of what its value has in the pattern's gaps. */
  rows: string[];
}

export type Bundle = Table[];

export const BUNDLE_VALUES = 100;
/** Android cannot read back a value near 2 MB, and a character takes up to three bytes. */
const VALUE_CHARACTERS = 2500;

const fields = z.record(z.string(), z.unknown());
const heading = z.compile(z.array(z.object({ pattern: fields, keys: z.array(z.string()) })));

/** Leaves out a value that is too long, or that would not come back letter for letter. */
export function makeBundle(texts: Record<string, string | null>): Bundle {
  const members = Object.entries(texts).flatMap(([key, text]) => {
    const value = text && text.length <= VALUE_CHARACTERS && decodeJson(fields, text);
    return value && JSON.stringify(value) === text ? { key, value } : [];
  });
  return [...groupBy(members, ({ value }) => shapeOf(value)).values()].map((alike) => {
    const pattern = patternOf(alike.map(({ value }) => value));
    const rows = alike.map(({ value }) => JSON.stringify(rowOf(pattern, value)));
    return { pattern, keys: alike.map(({ key }) => key), rows };
  });
}

export const keysIn = (bundle: Bundle) => bundle.flatMap(({ keys }) => keys);

export const without = (leaving: ReadonlySet<string>, bundle: Bundle): Bundle =>
  bundle.flatMap(({ pattern, keys, rows }) => {
    const stays = keys.map((key) => !leaving.has(key));
    const staying = (list: string[]) => list.filter((_, index) => stays[index]);
    return stays.includes(true) ? { pattern, keys: staying(keys), rows: staying(rows) } : [];
  });

/** The value as it was written. Of a damaged one, all that is left. */
export function textOf({ pattern, keys, rows }: Table, key: string) {
  const row = rows[keys.indexOf(key)] ?? '';
  try {
    return JSON.stringify(fillerOf(pattern)(JSON.parse(row)));
  } catch {
    return `${JSON.stringify(pattern)}\n${row}`;
  }
}

/** A line for the patterns and keys, and a line for each row, so that damage to one spares the rest. */
export const writeBundle = (bundle: Bundle) =>
  [
    JSON.stringify(bundle.map(({ pattern, keys }) => ({ pattern, keys }))),
    ...bundle.flatMap(({ rows }) => rows),
  ].join('\n');

/** Undefined if not even the keys can be read. Each value is left to its own schema. */
export function readBundle(text: string): Bundle | undefined {
  const lines = text.split('\n');
  let line = 0;
  return decodeJson(heading, lines[0] ?? '')?.map(({ pattern, keys }) => ({
    pattern,
    keys,
    rows: keys.map(() => lines[++line] ?? ''),
  }));
}
