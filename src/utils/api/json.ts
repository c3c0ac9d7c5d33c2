import * as z from 'zod';
import { report } from '../report';

/** The value if the text is JSON of that shape, else undefined. */
export function decodeJson<S extends z.ZodType>(schema: S, text: string): z.output<S> | undefined {
  if (text === '') return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    report('json.decode', error);
    return undefined;
  }
}

/** Throws on a value that `decodeJson` could not read back. */
export const encodeJson = <S extends z.ZodType>(schema: S, value: z.output<S>): string =>
  JSON.stringify(schema.encode(value));

/** The path of the first field at fault, such as `events[2].outcome`. `$` is the whole value. */
export const faultyField = ({ issues }: z.ZodError): string =>
  z.core.toDotPath(issues[0]?.path ?? []) || '$';
