import type { DayOpening, DeliveryEvent, Expense, SettlementRequest, Shipment } from './model.ts';
import type { Parcel } from './outcome.ts';

/** Faults that may clear by themselves, so the action is sent again unchanged. */
const PASSING_FAULTS = ['offline', 'noAnswer', 'timeout', 'serverError', 'garbled'] as const;
/** The same request would be refused again, so the courier has to correct it. */
const REFUSALS = [
  'invalid',
  'notAllowed',
  'notFound',
  'dayClosed',
  'photoMissing',
  'photoRefused',
] as const;
/** The platform's state has moved on, and wins. */
const CONFLICTS = ['reassigned', 'finalised', 'totalsChanged'] as const;
export const FAULTS = [...PASSING_FAULTS, ...REFUSALS, ...CONFLICTS] as const;

export type Fault = (typeof FAULTS)[number];

export const ACTION_STATES = [
  'waiting',
  'flagged',
  'acknowledged',
  'rejected',
  'discarded',
] as const;

/** What the courier did. It never changes once stored, since it may already have been sent. */
export type Intent = { photoId?: string } & (
  | { kind: 'openDay'; payload: DayOpening }
  | { kind: 'recordOutcome'; payload: DeliveryEvent; parcel: Parcel }
  | { kind: 'addExpense' | 'editExpense' | 'deleteExpense'; payload: Expense }
  | { kind: 'settle'; payload: SettlementRequest }
);

/** How far sending has come. */
export interface Progress {
  state: (typeof ACTION_STATES)[number];
  attempts: number;
  lastError?: Fault;
  /** Known once the photo is uploaded. */
  photoUrl?: string;
  /** The shipment that the platform returned with a conflict. */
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

export const expenseIn = (action: Action | undefined): Expense | undefined =>
  action && 'category' in action.payload ? action.payload : undefined;

export const isQueued = ({ state }: Action) => state === 'waiting' || state === 'flagged';

export const isDropped = ({ state }: Action) => state === 'rejected' || state === 'discarded';

export const isPassing = (fault: Fault | undefined) => PASSING_FAULTS.some((one) => one === fault);

export const needsCorrection = ({ state, lastError }: Action) =>
  state === 'flagged' && !isPassing(lastError);

export const needsNewPhoto = ({ lastError }: Action) =>
  lastError === 'photoMissing' || lastError === 'photoRefused';

/** Everything else depends on the day's opening, so it cannot be given up. */
export const canDiscard = ({ state, kind }: Action) => state === 'flagged' && kind !== 'openDay';

/** A correction keeps its place in the order, which can be ahead of the opening of its new day. */
export const awaitsOpening = (action: Action, queue: readonly Action[]) =>
  action.kind !== 'openDay' &&
  queue.some(({ kind, payload }) => kind === 'openDay' && payload.id === action.payload.workDayId);

export const DAY = 'day';
export const shipmentSubject = (id: string) => `shipment:${id}`;
export const expenseSubject = (id: string) => `expense:${id}`;

/** Actions on one subject never overtake each other. */
export function subjectOf(intent: Intent): string {
  switch (intent.kind) {
    case 'openDay':
      return DAY;
    case 'recordOutcome':
      return shipmentSubject(intent.payload.shipmentId);
    case 'settle':
      return `settlement:${intent.payload.workDayId}`;
    default:
      return expenseSubject(intent.payload.id);
  }
}
