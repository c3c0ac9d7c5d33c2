import moment from 'moment';
import type { Fault } from '../domain/queue/action';
import type { Body } from './body';
import type { Answer } from './exchange';
import type { Failure } from './failure';
import { MAX_DETAIL_LENGTH, MAX_RETRY_AFTER_MS } from './limits';
import { writtenShipment } from './readers';
import { clip, isRecord } from './spellings';

const CONFLICT_BY_CODE = new Map<string, Fault>([
  ['reassigned', 'reassigned'],
  ['finalised', 'finalised'],
  ['finalized', 'finalised'],
  ['totals_changed', 'totalsChanged'],
  ['day_closed', 'dayClosed'],
  ['not_receivable', 'notReceivable'],
  ['stale_scan', 'staleScan'],
  ['duplicate', 'duplicate'],
]);

const FAULT_BY_STATUS: Partial<Record<number, Fault>> = { 403: 'notAllowed', 404: 'notFound' };

/** What an answer other than a success means for the request. */
export function classify(answer: Answer, body: Body, now: number): Failure {
  const { status } = answer;
  const error = 'value' in body ? errorOf(body.value) : undefined;
  const codes = [error?.code, error?.error, error?.reason]
    .filter((code) => typeof code === 'string')
    .map((code) => code.toLowerCase());

  const disabled = status === 403 && codes.includes('account_disabled');
  if (disabled || (status === 401 && body.kind !== 'html')) {
    return { type: 'unauthorised', disabled };
  }
  const isBusy = status === 408 || status === 429 || status >= 500;
  if (isBusy || status < 400 || !error) {
    const fault = isBusy ? 'serverError' : 'garbled';
    return { type: 'transient', fault, status, retryAfterMs: retryAfterOf(answer, now) };
  }

  const conflict = codes.map((code) => CONFLICT_BY_CODE.get(code)).find(Boolean);
  return {
    type: 'refused',
    fault: (status === 409 ? conflict : FAULT_BY_STATUS[status]) ?? 'invalid',
    status,
    detail: detailOf(error),
    shipment: writtenShipment.parse(error.shipment) ?? undefined,
  };
}

/** The fields of an error, which platforms also nest under `error` or send as one word or a list. */
function errorOf(value: unknown): Record<string, unknown> {
  if (!isRecord(value)) return Array.isArray(value) ? { errors: value } : { error: value };
  return isRecord(value.error) ? { ...value, ...value.error } : value;
}

function detailOf(error: Record<string, unknown>): string | undefined {
  const { field, message, detail, errors } = error;
  const words =
    wordsOf([{ field, message: message ?? detail }, errors]) ||
    wordsOf(error.error ?? error.reason);
  return clip(words, MAX_DETAIL_LENGTH) || undefined;
}

/** Flattens a message, `{field, message}`, `{someField: messages}` and lists of them. */
function wordsOf(value: unknown, depth = 0): string {
  if (typeof value === 'string') return value.trim();
  if (depth > 4) return '';
  const join = (parts: unknown[], mark: string) =>
    parts
      .slice(0, 10)
      .map((part) => wordsOf(part, depth + 1))
      .filter(Boolean)
      .join(mark);
  if (Array.isArray(value)) return join(value, '; ');
  if (!isRecord(value)) return '';
  if ('message' in value || 'field' in value) {
    return join([value.field ?? value.path, value.message], ': ');
  }
  return join(
    Object.entries(value).map(([field, message]) => ({ field, message })),
    '; ',
  );
}

function retryAfterOf({ header }: Answer, now: number): number | undefined {
  const dateIn = (name: string) => moment(header(name), moment.RFC_2822).valueOf();
  const seconds = header('Retry-After')?.trim();
  if (!seconds) return undefined;
  // The platform's own date is the measure, since the phone's clock may be wrong.
  const wait = /^\d+(\.\d+)?$/.test(seconds)
    ? Math.ceil(Number(seconds) * 1000)
    : dateIn('Retry-After') - (dateIn('Date') || now);
  return wait > 0 ? Math.min(wait, MAX_RETRY_AFTER_MS) : undefined;
}
