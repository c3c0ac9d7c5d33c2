import type * as z from 'zod';

/** The value if the text is JSON of that shape, else undefined. */
export function decodeJson<S extends z.ZodType>(schema: S, text: string): z.output<S> | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Throws on a value that `decodeJson` could not read back. */
export const encodeJson = <S extends z.ZodType>(schema: S, value: z.output<S>): string =>
  JSON.stringify(schema.encode(value));
