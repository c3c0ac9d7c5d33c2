import type { Shipment } from '../model.ts';
import {
  isDropped,
  isParcelAction,
  isQueued,
  needsCorrection,
  type Action,
  type ParcelAction,
} from '../queue/action.ts';
import { normaliseTrackingNumber } from '../tracking.ts';

/**
 * A second scan within this time is a repeat. A later one is sent, since the parcel may have been
 * out.
 */
const REPEAT_WITHIN_MS = 10 * 60_000;

/**
 * `stuck` could not be sent, `refused` is in a state that cannot be received, and `outdated` was
 * scanned before the parcel last went out.
 */
type RowState =
  'pending' | 'received' | 'created' | 'takeBack' | 'unknown' | 'refused' | 'outdated' | 'stuck';

export const ROW_GROUPS = ['all', 'received', 'pending', 'flagged'] as const;

export type RowGroup = (typeof ROW_GROUPS)[number];

/** Undefined until the platform has issued a number for a shipment created without one. */
export const numberOf = ({ payload, officeCopy }: ParcelAction) =>
  payload.trackingNumber ?? (officeCopy && normaliseTrackingNumber(officeCopy.trackingNumber));

/** The number as the platform wrote it, or else as it is sent. */
export const spellingOf = (action: ParcelAction) => {
  const written = action.officeCopy?.trackingNumber;
  const isSame = written !== undefined && normaliseTrackingNumber(written) === numberOf(action);
  return isSame ? written : (action.spelling ?? numberOf(action));
};

export const rowKeyOf = (action: ParcelAction) => numberOf(action) ?? action.id;

/** A scan waits behind the flagged creation of its number, so that is what needs the operator. */
const isHeldBy = (row: ParcelAction, earlier: ParcelAction) =>
  row.state === 'waiting' && earlier.kind === 'createShipment' && earlier.state === 'flagged';

/** One row for each parcel, which is the latest action on it. The newest row comes first. */
export function runningList(actions: readonly Action[]): Map<string, ParcelAction> {
  const rows = new Map<string, ParcelAction>();
  for (const action of [...actions].reverse()) {
    if (!isParcelAction(action) || action.state === 'discarded') continue;
    const key = rowKeyOf(action);
    const row = rows.get(key);
    if (!row || isHeldBy(row, action)) rows.set(key, action);
  }
  return rows;
}

/** What the courier collected at the door comes in under the label of a delivered shipment. */
export const isTakeBack = ({ status, type }: Pick<Shipment, 'status' | 'type'>) =>
  status === 'delivered' && type !== 'standard';

export function stateOf({ kind, state, lastError, officeCopy }: ParcelAction): RowState {
  if (state === 'flagged') return 'stuck';
  if (kind === 'createShipment') return 'created';
  if (lastError === 'staleScan') return 'outdated';
  if (officeCopy && isTakeBack(officeCopy)) return 'takeBack';
  if (state === 'rejected') return lastError === 'notFound' ? 'unknown' : 'refused';
  return state === 'acknowledged' ? 'received' : 'pending';
}

const FLAGGED_STATES: RowState[] = ['unknown', 'refused', 'outdated', 'stuck'];

export const isFlaggedRow = (row: ParcelAction) => FLAGGED_STATES.includes(stateOf(row));

export function groupRows(all: ParcelAction[]) {
  const groups: Record<RowGroup, ParcelAction[]> = { all, received: [], pending: [], flagged: [] };
  for (const row of all) {
    const state = stateOf(row);
    if (state === 'received' || state === 'pending') groups[state].push(row);
    else if (isFlaggedRow(row)) groups.flagged.push(row);
  }
  return groups;
}

/** A scan that the platform turned down is asked again: its courier may have synced since. */
export const isRepeat = (row: ParcelAction | undefined, now: number) =>
  row?.kind === 'receive' &&
  (!isDropped(row) || stateOf(row) === 'takeBack') &&
  !needsCorrection(row) &&
  Math.abs(now - (row.scanned?.at ?? Date.parse(row.createdAt))) < REPEAT_WITHIN_MS;

/** Whether this action shows that its number belongs to a shipment. */
export const provesShipment = ({ kind, state, officeCopy }: ParcelAction) =>
  officeCopy !== undefined ||
  state === 'acknowledged' ||
  (kind === 'createShipment' && state !== 'discarded');

/** All that was done to the parcels whose latest action is sent and needs nothing. */
export function acceptedRows(actions: readonly Action[]): Action[] {
  const rows = runningList(actions);
  const isDone = (row?: ParcelAction) => row !== undefined && !isQueued(row) && !isFlaggedRow(row);
  return actions.filter(
    (action) => isParcelAction(action) && !isQueued(action) && isDone(rows.get(rowKeyOf(action))),
  );
}
