import { isPassing, type Action, type Fault, type Progress } from './action.ts';

const MAX_ATTEMPTS = 5;
/** The pause between tries while offline, and for a flagged action. */
export const SLOW_RETRY_MS = 32_000;

/** 2, 4, 8 and 16 s after the first four attempts. */
export const backoffMs = ({ attempts, lastError }: Progress) =>
  lastError === 'offline' ? SLOW_RETRY_MS : 1000 * 2 ** attempts;

/** What becomes of an action whose sending met this fault. */
export function afterFault(action: Action, fault: Fault): Progress {
  if (fault === 'offline') {
    return { state: action.state, attempts: action.attempts, lastError: fault };
  }
  const attempts = Math.min(action.attempts + 1, MAX_ATTEMPTS);
  if (isPassing(fault)) {
    return { state: attempts < MAX_ATTEMPTS ? 'waiting' : 'flagged', attempts, lastError: fault };
  }
  // A refused settlement reopens the day for another review.
  const rejected =
    action.kind === 'settle' ||
    (action.kind === 'recordOutcome' && (fault === 'reassigned' || fault === 'finalised'));
  return { state: rejected ? 'rejected' : 'flagged', attempts, lastError: fault };
}
