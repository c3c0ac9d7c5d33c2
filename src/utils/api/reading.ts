import type * as z from 'zod';
import { transient, type Reply } from './failure';
import { faultyField } from './json';
import { isRecord } from './spellings';

/** A key that looks like a field's name. Any other may be a recipient's data. */
const FIELD_NAME = /^[a-z_][a-zA-Z_]{0,23}$/;

/** What the app takes from an answer's JSON, or why it cannot. */
export function read<T>(reader: z.ZodType<T>, value: unknown, status: number): Reply<T> {
  const result = reader.safeParse(value);
  if (result.success) return { ok: true, data: result.data };
  const [field] = result.error.issues[0]?.path ?? [];
  const hasField = isRecord(value) && field !== undefined && field in value;
  const wrapper = hasField ? undefined : wrapperOf(reader, value);
  const detail = wrapper ?? faultyField(result.error);
  return transient('unreadable', { status, detail });
}

/** Names a wrapper and does not open it: it may hide that a list is partial. */
function wrapperOf(reader: z.ZodType, value: unknown): string | undefined {
  const [key, inner] =
    Object.entries(isRecord(value) ? value : {}).find(
      ([name, part]) =>
        FIELD_NAME.test(name) && part && typeof part === 'object' && reader.safeParse(part).success,
    ) ?? [];
  const shape = Array.isArray(inner) ? '[…]' : '{…}';
  return key && `{"${key}": ${shape}} instead of ${shape}`;
}
