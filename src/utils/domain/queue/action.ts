import type {
  BatchClosing,
  DayOpening,
  DeliveryEvent,
  Expense,
  NewShipment,
  SettlementRequest,
  Shipment,
} from '../model.ts';
import type { Parcel } from '../courier/outcome.ts';

/** Faults that may clear by themselves, so the action is sent again unchanged. */
const TRANSIENT_FAULTS = [
  'offline',
  'noAnswer',
  'timeout',
  'serverError',
  'garbled',
  'unreadable',
  'tooLarge',
  'paged',
] as const;
/** The same request would be refused again, so the user has to correct it. */
const REFUSALS = [
  'invalid',
  'notAllowed',
  'notFound',
  'dayClosed',
  'photoMissing',
  'photoRefused',
  'duplicate',
] as const;
/** The platform's state has moved on, and wins. */
const CONFLICTS = ['reassigned', 'finalised', 'totalsChanged', 'notReceivable'] as const;
export const FAULTS = [...TRANSIENT_FAULTS, ...REFUSALS, ...CONFLICTS] as const;

export type Fault = (typeof FAULTS)[number];

export const ACTION_STATES = [
  'waiting',
  'flagged',
  'acknowledged',
  'rejected',
  'discarded',
] as const;

/** What the user did. It never changes once stored, since it may already have been sent. */
export type Intent = { photoId?: string } & (
  | { kind: 'openDay'; payload: DayOpening }
  | { kind: 'recordOutcome'; payload: DeliveryEvent; parcel: Parcel }
  | { kind: 'addExpense' | 'editExpense' | 'deleteExpense'; payload: Expense }
  | { kind: 'settle'; payload: SettlementRequest }
  | { kind: 'receive'; payload: { trackingNumber: string } }
  | { kind: 'createShipment'; payload: NewShipment }
  | { kind: 'closeBatch'; payload: BatchClosing & { id: string } }
);

/** How far sending has come. */
export interface Progress {
  state: (typeof ACTION_STATES)[number];
  attempts: number;
  lastError?: Fault;
  /** Known once the photo is uploaded. */
  photoUrl?: string;
  /** The shipment that the platform returned with a conflict, a receipt or a creation. */
  officeCopy?: Shipment;
}

export type Action = Intent &
  Progress & {
    /** Also the idempotency key. */
    id: string;
    /** The place in the replay order. */
    seq: number;
    createdAt: string;
  };

export type OutcomeAction = Extract<Action, { kind: 'recordOutcome' }>;

export type ClosingAction = Extract<Action, { kind: 'closeBatch' }>;

export type ParcelAction = Extract<Action, { kind: 'receive' | 'createShipment' }>;

/** No records ever hold these, so they stay on the phone as the operator's running list. */
export const isParcelAction = (action: Action): action is ParcelAction =>
  action.kind === 'receive' || action.kind === 'createShipment';

export const expenseIn = (action: Action | undefined): Expense | undefined =>
  action && 'category' in action.payload ? action.payload : undefined;

export const isQueued = ({ state }: Action) => state === 'waiting' || state === 'flagged';

export const isDropped = ({ state }: Action) => state === 'rejected' || state === 'discarded';

export const isRejectedScan = ({ kind, state }: Action) =>
  kind === 'receive' && state === 'rejected';

export const isTransient = (fault: Fault | undefined) =>
  TRANSIENT_FAULTS.some((one) => one === fault);

export const needsCorrection = ({ state, lastError }: Action) =>
  state === 'flagged' && !isTransient(lastError);

export const needsNewPhoto = ({ lastError }: Action) =>
  lastError === 'photoMissing' || lastError === 'photoRefused';

/** Everything else depends on the day's opening, so it cannot be given up. */
export const canDiscard = ({ state, kind }: Action) => state === 'flagged' && kind !== 'openDay';

/** A correction keeps its place in the order, which can be ahead of the opening of its new day. */
export const awaitsOpening = ({ payload: work }: Action, queue: readonly Action[]) =>
  'workDayId' in work &&
  queue.some(({ kind, payload }) => kind === 'openDay' && payload.id === work.workDayId);

export const DAY = 'day';
export const shipmentSubject = (id: string) => `shipment:${id}`;
export const expenseSubject = (id: string) => `expense:${id}`;
export const scanSubject = (trackingNumber: string) => `scan:${trackingNumber}`;
export const batchSubject = (id: string) => `batch:${id}`;

/** Actions on one subject never overtake each other. */
export function subjectOf(intent: Intent): string {
  switch (intent.kind) {
    case 'openDay':
      return DAY;
    case 'recordOutcome':
      return shipmentSubject(intent.payload.shipmentId);
    case 'settle':
      return `settlement:${intent.payload.workDayId}`;
    case 'receive':
      return scanSubject(intent.payload.trackingNumber);
    case 'createShipment':
      return shipmentSubject(intent.payload.id);
    case 'closeBatch':
      return batchSubject(intent.payload.id);
    default:
      return expenseSubject(intent.payload.id);
  }
}

/** What waits behind a flagged action. A scan that overtook its creation would be unknown. */
export function subjectsHeldBy(intent: Intent): string[] {
  const created = intent.kind === 'createShipment' && intent.payload.trackingNumber;
  return created ? [subjectOf(intent), scanSubject(created)] : [subjectOf(intent)];
}

/** A scan goes to the end instead, or it could overtake a creation of its number made since. */
export const keepsPlace = (refused: Action) => refused.kind !== 'receive';

/** Whether correcting `refused` makes the other action void. */
export function isOverruled(other: Action, refused: Action, correction: Action): boolean {
  if (other.seq < refused.seq || other.seq === correction.seq) return false;
  // Changes held behind a corrected action were never sent, and would undo the correction.
  if (subjectOf(other) === subjectOf(correction)) return isQueued(other);
  // The row would go on saying that the newly created number is unknown.
  return isRejectedScan(other) && subjectsHeldBy(correction).includes(subjectOf(other));
}
