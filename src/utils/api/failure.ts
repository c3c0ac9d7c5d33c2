import type { Fault } from '../domain/queue/action';
import type { Shipment } from '../domain/model';

export type Failure =
  | { type: 'transient'; fault: 'noAnswer' | 'timeout' | 'serverError' | 'garbled' }
  | { type: 'unauthorised'; disabled: boolean }
  | { type: 'refused'; fault: Fault; shipment?: Shipment };

export type Reply<T> = { ok: true; data: T } | { ok: false; failure: Failure };

const CONFLICT_BY_CODE = new Map<string | undefined, Fault>([
  ['reassigned', 'reassigned'],
  ['finalised', 'finalised'],
  ['totals_changed', 'totalsChanged'],
  ['day_closed', 'dayClosed'],
  ['not_receivable', 'notReceivable'],
  ['duplicate', 'duplicate'],
]);

/** What an answer other than a success means for the request. */
export function classify(
  status: number,
  error?: { code: string; shipment?: Shipment | null },
): Failure {
  const disabled = status === 403 && error?.code === 'account_disabled';
  if (status === 401 || disabled) return { type: 'unauthorised', disabled };
  if (status === 408 || status === 429 || status >= 500) {
    return { type: 'transient', fault: 'serverError' };
  }
  if (status < 400) return { type: 'transient', fault: 'garbled' };
  if (status === 403) return { type: 'refused', fault: 'notAllowed' };
  if (status === 404) return { type: 'refused', fault: 'notFound' };

  const conflict = status === 409 ? CONFLICT_BY_CODE.get(error?.code) : undefined;
  return { type: 'refused', fault: conflict ?? 'invalid', shipment: error?.shipment ?? undefined };
}
