import type * as z from 'zod';
import { decodeJson, encodeJson } from '../../utils/api/json';
import type { Device } from '../../utils/device/types';
import { FORMAT } from './format';

type Envelope<T> = z.ZodType<{ format: 1 | typeof FORMAT; data: T }>;

export type Entries = Record<string, string>;
export type Values = Record<string, string | null>;

export const keysUnder = (prefix: string, allKeys: string[]) =>
  allKeys.filter((key) => key.startsWith(prefix));

export const pack = <T>(schema: Envelope<T>, data: NoInfer<T>) =>
  encodeJson(schema, { format: FORMAT, data });

/** Undefined for a value that is absent, damaged or of another format. */
export const unpack = <T>(schema: Envelope<T>, text: string | null | undefined) =>
  decodeJson(schema, text ?? '')?.data;

/** Moves values that cannot be read out of the way of the next write, instead of losing them. */
export async function setAside(device: Device, values: Values) {
  const found = Object.entries(values).flatMap(([key, text]) => (text ? [{ key, text }] : []));
  if (found.length === 0) return;
  const shelf = `unreadable/${device.newId()}/`;
  await device.storage.setMany(
    Object.fromEntries(found.map(({ key, text }) => [shelf + key, text])),
  );
  await device.storage.removeMany(found.map(({ key }) => key));
}

/** Reads values of one kind, and sets aside those that are damaged. */
export async function loadEach<T>(device: Device, schema: Envelope<T>, keys: string[]) {
  const values: T[] = [];
  const damaged: Values = {};
  const texts = await device.storage.getMany(keys);
  for (const key of keys) {
    const text = texts[key] ?? null;
    const value = unpack(schema, text);
    if (value) values.push(value);
    else damaged[key] = text;
  }
  await setAside(device, damaged);
  return { values, unreadable: keys.length - values.length };
}
