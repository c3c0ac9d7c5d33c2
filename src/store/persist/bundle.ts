import * as z from 'zod';
import { decodeJson } from '../../utils/api/json';

/** Stored values by their own keys. */
export type Bundle = ReadonlyMap<string, string>;

export const BUNDLE_VALUES = 100;
/** Android cannot read back a value near 2 MB, and a character takes up to three bytes. */
const VALUE_CHARACTERS = 2500;

/** Stands for a value whose line is missing, so that it is reported as damaged. */
const CUT_OFF = '(cut off)';

const keyList = z.array(z.string());

export const fitsBundle = (text: string) => text.length <= VALUE_CHARACTERS && !text.includes('\n');

/** A line that lists the keys, and a line for each value, so that damage to one spares the rest. */
export const writeBundle = (bundle: Bundle) =>
  [JSON.stringify([...bundle.keys()]), ...bundle.values()].join('\n');

/** Undefined if not even the keys can be read. Each value is left to its own schema. */
export function readBundle(text: string): Bundle | undefined {
  const [head = '', ...lines] = text.split('\n');
  const keys = decodeJson(keyList, head);
  return keys && new Map(keys.map((key, index) => [key, lines[index] || CUT_OFF]));
}
