import type { Input } from '../src/utils/api/client';
import { randomUUID } from 'node:crypto';
import type { Endpoint, ReadingOf } from '../src/utils/api/endpoints';
import type { Result } from './caller';
import type { Session } from './session';

export const NOTE = 'Conformance check';

export const now = () => new Date().toISOString();

/** Sends a write as the app does: under the id of the record that it adds, or else a new key. */
export function send<E extends Endpoint>({ call }: Session, endpoint: E, input: Input<E>) {
  return call(endpoint, { idempotencyKey: keyOf(endpoint, input), ...input });
}

function keyOf({ method }: Endpoint, { body }: { body?: unknown }): string {
  const { id } = (body ?? {}) as { id?: string };
  return (method === 'post' && id) || randomUUID();
}

/** Requires that a write succeeds, and again when it is repeated as after a lost answer. */
export async function sendTwice<E extends Endpoint>(
  session: Session,
  title: string,
  endpoint: E,
  input: Input<E>,
): Promise<Result<ReadingOf<E>>> {
  const { findings } = session;
  const keyed = { idempotencyKey: keyOf(endpoint, input), ...input };
  const first = await send(session, endpoint, keyed);
  if (!findings.requireSuccess(title, first)) return first;

  findings.requireSuccess(
    `A repeated ${first.route} succeeds`,
    await send(session, endpoint, keyed),
    (again) =>
      idOf(again) &&
      idOf(first.data) &&
      idOf(again) !== idOf(first.data) &&
      'It answered with a second record.',
  );
  return first;
}

const idOf = (reading: unknown) => (reading as { id?: string } | null)?.id;
