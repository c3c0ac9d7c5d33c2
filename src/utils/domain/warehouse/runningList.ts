import {
  isDropped,
  isParcelAction,
  isQueued,
  needsCorrection,
  type Action,
  type ParcelAction,
} from '../queue/action.ts';
import { normaliseTrackingNumber } from '../tracking.ts';

/** No parcel goes out and comes back sooner. One that does come back has to be received again. */
const REPEAT_WITHIN_MS = 10 * 60_000;

/** `stuck` could not be sent, and `refused` is in a state that cannot be received. */
type RowState = 'pending' | 'received' | 'created' | 'unknown' | 'refused' | 'stuck';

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

const rowKeyOf = (action: ParcelAction) => numberOf(action) ?? action.id;

/** One row for each parcel, which is the latest action on it. The newest row comes first. */
export function runningList(actions: readonly Action[]): Map<string, ParcelAction> {
  const rows = new Map<string, ParcelAction>();
  for (const action of [...actions].reverse()) {
    if (!isParcelAction(action) || action.state === 'discarded') continue;
    const key = rowKeyOf(action);
    if (!rows.has(key)) rows.set(key, action);
  }
  return rows;
}

export function stateOf({ kind, state, lastError }: ParcelAction): RowState {
  if (state === 'flagged') return 'stuck';
  if (kind === 'createShipment') return 'created';
  if (state === 'rejected') return lastError === 'notFound' ? 'unknown' : 'refused';
  return state === 'acknowledged' ? 'received' : 'pending';
}

export function groupRows(all: ParcelAction[]) {
  const groups: Record<RowGroup, ParcelAction[]> = { all, received: [], pending: [], flagged: [] };
  for (const row of all) {
    const state = stateOf(row);
    if (state === 'received' || state === 'pending') groups[state].push(row);
    else if (state !== 'created') groups.flagged.push(row);
  }
  return groups;
}

/** A scan that the platform turned down is asked again: its courier may have synced since. */
export const isRepeat = (row: ParcelAction | undefined, now: number) =>
  row?.kind === 'receive' &&
  !isDropped(row) &&
  !needsCorrection(row) &&
  Math.abs(now - Date.parse(row.createdAt)) < REPEAT_WITHIN_MS;

/** Whether this action shows that its number belongs to a shipment. */
export const provesShipment = ({ kind, state, officeCopy }: ParcelAction) =>
  officeCopy !== undefined ||
  state === 'acknowledged' ||
  (kind === 'createShipment' && state !== 'discarded');

/** All that was done to the parcels whose latest action the platform accepted. */
export function acceptedRows(actions: readonly Action[]): Action[] {
  const rows = runningList(actions);
  return actions.filter(
    (action) =>
      isParcelAction(action) &&
      !isQueued(action) &&
      rows.get(rowKeyOf(action))?.state === 'acknowledged',
  );
}
