import type { Action, Progress } from './action.ts';
import { isTransient, type Fault } from './fault.ts';
import { policyOf } from './kinds.ts';

const MAX_ATTEMPTS = 5;
/** The pause between tries while offline, and for a flagged action. */
export const SLOW_RETRY_MS = 32_000;
/** How long an outcome waits before its first sending, so that a slip can be undone. */
export const UNDO_WAIT_MS = 8_000;

const NO_ERROR = { lastError: undefined, errorDetail: undefined };

export const ACKNOWLEDGED = { ...NO_ERROR, state: 'acknowledged' } as const;

/** Waiting to be sent again, with the same idempotency key and a fresh count of attempts. */
export const REQUEUED = { ...NO_ERROR, state: 'waiting', attempts: 0 } as const;

/** 2, 4, 8 and 16 s after the first four attempts. */
export const backoffMs = ({ attempts, lastError }: Progress) =>
  lastError === 'offline' ? SLOW_RETRY_MS : 1000 * 2 ** attempts;

/** What becomes of an action whose sending met this fault. */
export function afterFault(action: Action, fault: Fault, errorDetail?: string): Partial<Progress> {
  const error = { lastError: fault, errorDetail };
  if (fault === 'offline') return error;

  const attempts = Math.min(action.attempts + 1, MAX_ATTEMPTS);
  if (isTransient(fault)) {
    return { ...error, attempts, state: attempts < MAX_ATTEMPTS ? 'waiting' : 'flagged' };
  }
  const { rejectedBy, fulfilledBy } = policyOf(action);
  if (fulfilledBy.includes(fault)) return ACKNOWLEDGED;
  // A platform that lost an action has lost its photo too and refuses the old URL, so the photo is
  // uploaded again.
  if (fault === 'invalid' && action.resent?.reusesPhoto) {
    return { ...REQUEUED, photoUrl: undefined, resent: { ...action.resent, reusesPhoto: false } };
  }
  const isFinal = rejectedBy === 'anyRefusal' || rejectedBy.includes(fault);
  const refused = { ...error, attempts, resent: undefined };
  if (isFinal) return { ...refused, state: 'rejected', missing: undefined };
  return { ...refused, state: 'flagged', missing: action.resent ? true : action.missing };
}
