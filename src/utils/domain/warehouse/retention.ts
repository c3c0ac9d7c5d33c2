import type { IntakeBatch } from '../model.ts';
import { isParcelAction, isQueued, type Action, type Progress } from '../queue/action.ts';
import { isoTime } from '../time.ts';
import { isAwaited } from './awaited.ts';
import { hasScans, type IntakeWork } from './intake.ts';
import { isFlaggedRow, rowKeyOf, runningList } from './runningList.ts';

const DAY_MS = 24 * 3_600_000;
/**
 * A date further in the future means that the clock was set back, and the row's day starts again.
 */
const CLOCK_SLACK_MS = 3_600_000;

const DAYS_IF_DONE = 1;
/** For a flagged row, and for a created shipment that is still to be received. */
const DAYS_IF_OPEN = 2;
/** Releases before 0.5.0 counted no days. Their open rows go at once if they are this old. */
const DAYS_IF_UNCOUNTED = 7;

const isWarehouseWork = (action: Action) => isParcelAction(action) || action.kind === 'closeBatch';

/** An operator's action starts to age when it is answered, however long it waited to be sent. */
export const startAgeing = (action: Action, change: Partial<Progress>, now: number) =>
  isWarehouseWork(action) && change.state && !isQueued({ ...action, ...change })
    ? { keptSince: isoTime(now) }
    : undefined;

/** What is to be stored or deleted, to bring an operator's answered actions up to date. */
export interface Ageing {
  /** To store again: these have been kept one more day, or were dated in the future. */
  renewed: Action[];
  /**
   * To delete, oldest first. If deleting stops half way, no older action becomes a parcel's row
   * again.
   */
  expired: Action[];
}

/**
 * Days are counted one at a time, and a longer gap counts as one. So neither a weekend nor a clock
 * that is set forward takes an open row away unseen. Unsent work never ages.
 */
export function ageActions(actions: readonly Action[], now: number): Ageing {
  const [dayAgo, future] = [isoTime(now - DAY_MS), isoTime(now + CLOCK_SLACK_MS)];
  const answered = actions.filter((action) => isWarehouseWork(action) && !isQueued(action));
  const sinceOf = ({ keptSince, createdAt }: Action) => keptSince ?? createdAt;
  const isDue = (action: Action) => sinceOf(action) <= dayAgo || sinceOf(action) > future;
  // Usually nothing is due, and a launch then need not build the running list.
  if (!answered.some((action) => isDue(action) || action.daysKept)) {
    return { renewed: [], expired: [] };
  }

  const daysOf = (action: Action) => (action.daysKept ?? 0) + Number(sinceOf(action) <= dayAgo);
  const longAgo = isoTime(now - DAYS_IF_UNCOUNTED * DAY_MS);

  const rows = runningList(actions);
  const rowOf = (action: Action) =>
    isParcelAction(action) ? rows.get(rowKeyOf(action)) : undefined;
  function isOver(action: Action) {
    if (isQueued(action)) return false;
    if (!action.keptSince && action.createdAt <= longAgo) return true;
    const row = rowOf(action);
    const isOpen = row === action && (isFlaggedRow(row) || isAwaited(row));
    return daysOf(action) >= (isOpen ? DAYS_IF_OPEN : DAYS_IF_DONE);
  }

  const ageing: Ageing = { renewed: [], expired: [] };
  for (const action of answered) {
    // A parcel's older actions go with its latest, or one of them would show as the row.
    const row = rowOf(action);
    if (isOver(action) || (row && row.seq > action.seq && isOver(row))) ageing.expired.push(action);
    else if (isDue(action)) {
      ageing.renewed.push({ ...action, keptSince: isoTime(now), daysKept: daysOf(action) });
    }
  }
  return ageing;
}

/**
 * A closing tells which of its batch's scans are sent, for as long as the phone has any. An accepted
 * one also hides its batch until the list of open batches is renewed.
 */
export const isClosingNeeded = (action: Action, open: readonly IntakeBatch[], work: IntakeWork) =>
  action.kind === 'closeBatch' &&
  (hasScans(action.payload.id, work.scans) ||
    (action.state === 'acknowledged' && open.some(({ id }) => id === action.payload.id)));

/**
 * Begun batches with no scans. One is left if deleting it failed after its last scan was removed.
 */
export const abandonedBatches = ({ begun, scans }: IntakeWork) =>
  begun.filter(({ id }) => !hasScans(id, scans));
