import type * as z from 'zod';
import { decodeJson, encodeJson } from '../../utils/api/json';
import type { Device } from '../../utils/device/types';
import { FORMAT } from './format';

export type Envelope<T> = z.ZodType<{ format: 1 | typeof FORMAT; data: T }>;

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
