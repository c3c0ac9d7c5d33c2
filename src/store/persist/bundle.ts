import * as z from 'zod';
import { decodeJson } from '../../utils/api/json';

/** A stored value, and the key of the bundle that holds it. */
export interface Member {
  key: string;
  text: string;
  bundle: string;
}

export const BUNDLE_VALUES = 100;
/** Android cannot read back a value near 2 MB, and a character takes up to three bytes. */
const VALUE_CHARACTERS = 2500;

/** Stands for a value whose line is missing, so that it is reported as damaged. */
const CUT_OFF = '(cut off)';

const keyList = z.compile(z.array(z.string()));

export const fitsBundle = (text: string) => text.length <= VALUE_CHARACTERS && !text.includes('\n');

/** A line that lists the keys, and a line for each value, so that damage to one spares the rest. */
export const writeBundle = (members: readonly Member[]) =>
  [JSON.stringify(members.map(({ key }) => key)), ...members.map(({ text }) => text)].join('\n');

/** Undefined if not even the keys can be read. Each value is left to its own schema. */
export function readBundle(bundle: string, text: string): Member[] | undefined {
  const lines = text.split('\n');
  const keys = decodeJson(keyList, lines[0] ?? '');
  return keys?.map((key, index) => ({ key, text: lines[index + 1] || CUT_OFF, bundle }));
}
