import type { TransientFault } from '../src/utils/api/failure';
import { MAX_ANSWER_BYTES, MAX_ENTRIES, STALL_MS } from '../src/utils/api/limits';
import type { Fault } from '../src/utils/domain/queue/action';
import type { Result } from './caller';

const TRANSIENT: Record<TransientFault, (status: number, detail?: string) => string> = {
  noAnswer: () => 'gave no answer',
  timeout: () => `stalled. The app gives up after ${STALL_MS / 1000} s without progress`,
  serverError: (status) => `failed with ${status}`,
  garbled: (status) =>
    status === 200
      ? 'answered 200 with a page or an empty body instead of JSON'
      : `answered ${status} with a page or text instead of JSON, which the app takes for a passing fault`,
  unreadable: (_, field) =>
    `answered with JSON that the app cannot read, at: ${field === '$' ? 'the whole answer' : field}`,
  tooLarge: () => `answered with more than ${MAX_ANSWER_BYTES / 1e6} MB or ${MAX_ENTRIES} entries`,
  paged: () =>
    'gave only a part of the list, and no Link header on the same origin that leads to the rest',
};

/** What a request met, as a sentence. `hide` takes secrets out of the platform's own words. */
export function explain(result: Result, hide: (text: string) => string): string {
  const { route, status } = result;
  if (result.ok) return `${route} answered ${status}.`;
  const { failure } = result;
  if (failure.type === 'transient')
    return `${route} ${TRANSIENT[failure.fault](status, failure.detail)}.`;
  if (failure.type === 'unauthorised') {
    return `${route} answered ${status}: ${failure.disabled ? 'the account is disabled' : 'not signed in'}.`;
  }
  const words = failure.detail ? `, saying "${hide(failure.detail)}"` : '';
  if (failure.status === 0)
    return `${route} was not sent, since the app cannot write this field${words}.`;
  return `${route} was refused with ${status}${words}.`;
}

export const refusalOf = (result: Result) =>
  !result.ok && result.failure.type === 'refused' ? result.failure : undefined;

export const isRefused = (result: Result, fault: Fault) => refusalOf(result)?.fault === fault;

export const isUnauthorised = (result: Result) =>
  !result.ok && result.failure.type === 'unauthorised';
