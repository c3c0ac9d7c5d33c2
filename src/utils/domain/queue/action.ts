import type {
  BatchClosing,
  Cents,
  DayOpening,
  DeliveryEvent,
  Expense,
  NewShipment,
  Parcel,
  Payout,
  Reopening,
  SettlementRequest,
  Shipment,
  Totals,
} from '../model.ts';
import type { Stamp } from '../warehouse/scanAge.ts';
import { isTransient, type Fault } from './fault.ts';

export { isTransient, type Fault };

export const ACTION_STATES = [
  'waiting',
  'flagged',
  'acknowledged',
  'rejected',
  'discarded',
] as const;

/** What each kind of action holds. A new kind starts here, and the compiler lists what it needs. */
interface Contents {
  openDay: { payload: DayOpening };
  recordOutcome: { payload: DeliveryEvent; parcel: Parcel };
  reopen: { payload: Reopening; parcel: Parcel };
  addExpense: { payload: Expense };
  editExpense: { payload: Expense };
  deleteExpense: { payload: Expense };
  /** The payouts are those approved, since a sign-out may delete the records before the answer. */
  settle: { payload: SettlementRequest; settledEarlier?: Cents; payouts?: Payout[] };
  receive: {
    /** The number is normalised. Where there is a `spelling`, it is sent in its place. */
    payload: { trackingNumber: string };
    spelling?: string;
    /** Absent for a scan that a release before 0.5.0 made. */
    scanned?: Stamp;
    /** The batch whose closing receives this parcel. */
    batchId?: string;
  };
  createShipment: { payload: NewShipment; spelling?: string };
  closeBatch: {
    payload: BatchClosing & { id: string };
    /** What the batch announced. A closing from before 0.5.0 lacks it, and received no parcels. */
    expected?: string[];
  };
}

export type Kind = keyof Contents;

/** What the user did. It never changes once stored, since it may already have been sent. */
export type Intent<K extends Kind = Kind> = {
  [P in K]: { kind: P; photoId?: string } & Contents[P];
}[K];

/** How far sending has come, and what the platform has said since. */
export interface Progress {
  state: (typeof ACTION_STATES)[number];
  attempts: number;
  lastError?: Fault;
  /** The platform's own words for a refusal, or the field at fault. */
  errorDetail?: string;
  /** Known once the photo is uploaded. */
  photoUrl?: string;
  /** The shipment that the platform returned with a conflict, a receipt or a creation. */
  officeCopy?: Shipment;
  /** The platform's id of this action's day, where that is not the id in the payload. */
  officeDayId?: string;
  /**
   * For a day's opening that was sent late: when the platform accepted its last delivery before
   * this day.
   */
  beginsAfter?: string;
  /** When the platform accepted a reopening, by its own clock. */
  syncedAt?: string;
  /** The figures with which the platform accepted a settlement. */
  officeTotals?: Totals;
  /** While a large batch's receipts are being stored: the `order` of the first scan without one. */
  receivesFrom?: number;
  /** What a closed batch holds beyond this closing's scans. Absent unless the platform has told. */
  scannedByOthers?: string[];
  /** For a corrected outcome: the last sequence number when the correction was saved. */
  correctedAfter?: number;
  /** Learned from the platform: it was done on another phone, or before a reinstall. */
  adopted?: boolean;
  /** Pieced together from other records. Its id is not the platform's, so it is never sent. */
  isInferred?: boolean;
  /** When it was queued again because a read lacked it, and the last sequence number by then. */
  resent?: { at: number; seq: number; reusesPhoto: boolean };
  /**
   * The platform accepted it or may have, yet no settlement of its day will count it: the platform
   * lost it, or ended the day without it.
   */
  missing?: boolean;
  /** The office sent the parcel out again after this outcome. */
  sentOutAgain?: boolean;
  /** The platform refused this delivery and lists its cash, so other phones know of it too. */
  isCashOnRecord?: boolean;
  /** The operator has written on the parcel the number that the platform issued. */
  isNumberWritten?: boolean;
  /** For an operator's answered action: when it was answered, or when `daysKept` last rose. */
  keptSince?: string;
  /** How many days the action had been kept at `keptSince`. */
  daysKept?: number;
}

export type Action<K extends Kind = Kind> = Intent<K> &
  Progress & {
    /** Also the idempotency key. */
    id: string;
    /** The place in the replay order. */
    seq: number;
    createdAt: string;
  };

export type OutcomeAction = Action<'recordOutcome'>;
export type ExpenseAction = Action<'addExpense' | 'editExpense' | 'deleteExpense'>;
export type ClosingAction = Action<'closeBatch'>;
export type ScanAction = Action<'receive'>;
export type ParcelAction = Action<'receive' | 'createShipment'>;

export const isExpenseAction = (action: Action): action is ExpenseAction =>
  action.kind === 'addExpense' || action.kind === 'editExpense' || action.kind === 'deleteExpense';

/**
 * Scans and creations. No refresh brings them back, so the stored actions are the operator's
 * running list.
 */
export const isParcelAction = (action: Action): action is ParcelAction =>
  action.kind === 'receive' || action.kind === 'createShipment';

export const batchIdOf = (action: Action) =>
  action.kind === 'receive' ? action.batchId : undefined;

export const isQueued = ({ state }: Progress) => state === 'waiting' || state === 'flagged';

export const isDropped = ({ state }: Progress) => state === 'rejected' || state === 'discarded';

/**
 * The platform has accepted the action. That stays true while it is being sent again to make sure.
 */
export const isAccepted = (action: Progress) =>
  !action.missing &&
  (action.state === 'acknowledged' || (isQueued(action) && action.resent !== undefined));

/** Neither refused, given up nor lost by the platform. */
export const stands = (action: Progress) => isQueued(action) || isAccepted(action);

/**
 * The action may have reached the platform with its answer lost. That stays true if the user
 * discards it.
 */
export const isUnanswered = ({ state, lastError, photoId, photoUrl }: Action) =>
  state !== 'acknowledged' &&
  (lastError === undefined || isTransient(lastError)) &&
  (photoId === undefined || photoUrl !== undefined);

export const isRejectedScan = ({ kind, state }: Action) =>
  kind === 'receive' && state === 'rejected';

export const needsCorrection = ({ state, lastError }: Progress) =>
  state === 'flagged' && !isTransient(lastError);

export const needsNewPhoto = ({ lastError }: Progress) =>
  lastError === 'photoMissing' || lastError === 'photoRefused';
