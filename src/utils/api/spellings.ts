import moment from 'moment';
import * as z from 'zod';
import { MAX_ID_LENGTH, MAX_TEXT_LENGTH } from './limits';

// Single values as platforms spell them. Each reader accepts every spelling that loses nothing.

/** Cuts a text to `limit` characters, the last of which shows the cut. */
export function clip(value: string, limit: number): string {
  if (value.length <= limit) return value;
  const characters = [...value.slice(0, 2 * limit + 1)];
  return characters.length <= limit ? value : `${characters.slice(0, limit - 1).join('')}…`;
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Null and absent both give the fallback. */
export const orElse = <T>(reader: z.ZodType<T>, fallback: NoInfer<T>) =>
  reader.nullish().transform((value) => value ?? fallback);

/** For a value that the app can do without: whatever cannot be read is absent. */
export const ifReadable = <T>(reader: z.ZodType<T>) => reader.nullish().catch(undefined);

/** Some languages write an empty list as null. */
export const listOf = <T>(reader: z.ZodType<T>) => orElse(z.array(reader), []);

/** A larger number has already lost digits in `JSON.parse`, so it stays a number and is refused. */
const asText = (value: unknown) => (Number.isSafeInteger(value) ? String(value) : value);

export const id = z.preprocess(asText, z.string().min(1).max(MAX_ID_LENGTH));

export const trackingNumber = z.preprocess(asText, z.string().max(MAX_ID_LENGTH));

export const text = z.preprocess(asText, z.string().max(MAX_TEXT_LENGTH));

/** A remark is still of use without its end, which an address is not. */
export const remark = (limit = MAX_TEXT_LENGTH) =>
  z.preprocess(asText, z.string()).transform((value) => clip(value, limit));

export const oneOf = <const T extends readonly string[]>(words: T) =>
  z.preprocess((value) => (typeof value === 'string' ? value.toLowerCase() : value), z.enum(words));

const EUROS = /^\d{1,12}(\.\d{1,2}0*)?$/;

/** Euros as a number or a string, read into cents. Six decimals drop the noise of a float sum. */
export const amount = z
  .preprocess(
    (value) => (typeof value === 'number' ? value.toFixed(6) : value),
    z.string().regex(EUROS),
  )
  .transform((value) => {
    const [euros, fraction = ''] = value.split('.');
    return Number(euros + fraction.padEnd(2, '0').slice(0, 2));
  });

const asNumber = (value: unknown) =>
  typeof value === 'string' && value.trim() !== '' ? Number(value) : value;

export const number = z.preprocess(asNumber, z.number());

export const count = z.preprocess(asNumber, z.int().min(0));

export const degrees = (limit: number) => z.preprocess(asNumber, z.number().min(-limit).max(limit));

export const flag = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean), z.stringbool()]);

const isoText = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^\d{4}-\d\d-\d\d/);

/** A time with no zone is in UTC. One in the app's own form skips parsing, which a route would feel. */
export const time = z.union([
  z.iso.datetime({ precision: 3 }),
  isoText
    .transform((value): string | null => moment.utc(value, moment.ISO_8601, true).toISOString())
    .pipe(z.iso.datetime()),
]);

/** A date that comes with a time is the date as written, whatever the zone. */
export const date = isoText.transform((value) => value.slice(0, 10)).pipe(z.iso.date());
