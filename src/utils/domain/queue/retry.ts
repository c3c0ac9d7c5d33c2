import { isTransient, type Action, type Fault, type Progress } from './action.ts';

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
  if (isTransient(fault)) {
    return { state: attempts < MAX_ATTEMPTS ? 'waiting' : 'flagged', attempts, lastError: fault };
  }
  return { state: isFinal(action, fault) ? 'rejected' : 'flagged', attempts, lastError: fault };
}

/** Whether a refusal is the platform's last word, so that there is nothing to correct. */
function isFinal({ kind }: Action, fault: Fault): boolean {
  const isTakenOver = fault === 'reassigned' || fault === 'finalised';
  if (kind === 'receive') return isTakenOver || fault === 'notFound' || fault === 'notReceivable';
  // A refused settlement reopens the day for another review.
  return kind === 'settle' || (kind === 'recordOutcome' && isTakenOver);
}
