/** Euros as a whole number of cents, so that no sum is ever rounded. */
export type Cents = number;

export const ROLES = ['courier', 'operator'] as const;
export const SHIPMENT_TYPES = ['standard', 'return', 'exchange'] as const;
export const OUTCOMES = ['delivered', 'failed', 'returned_to_warehouse'] as const;
export const SHIPMENT_STATUSES = [
  'created',
  'in_warehouse',
  'assigned',
  'out_for_delivery',
  ...OUTCOMES,
] as const;
export const FAILURE_REASONS = [
  'not_at_home',
  'unreachable',
  'wrong_address',
  'refused',
  'cannot_pay',
  'postponed',
  'other',
] as const;
export const REOPEN_REASONS = [
  'wrong_parcel',
  'wrong_outcome',
  'wrong_amount',
  'recipient_came',
  'other',
] as const;
export const EXPENSE_CATEGORIES = ['fuel', 'parking', 'toll', 'other'] as const;
export const DAY_STATES = ['open', 'settling', 'closed'] as const;
export const SETTLEMENT_STATES = ['draft', 'submitted', 'confirmed'] as const;
export const BATCH_STATES = ['open', 'closed'] as const;

export type Role = (typeof ROLES)[number];
export type ShipmentType = (typeof SHIPMENT_TYPES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];
export type ReopenReason = (typeof REOPEN_REASONS)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export interface User {
  id: string;
  companyId: string;
  role: Role;
  displayName: string;
  phone: string;
}

export interface Shipment {
  id: string;
  trackingNumber: string;
  companyId: string;
  courierId?: string | null;
  recipientName: string;
  recipientPhone: string;
  address: string;
  city: string;
  neighborhood?: string | null;
  lat?: number | null;
  lng?: number | null;
  /** The place that the office gave it in the route. The lowest is first. */
  sequence?: number | null;
  codAmount: Cents;
  codCollected?: Cents | null;
  type: ShipmentType;
  handOverNote?: string | null;
  takeBackNote?: string | null;
  contentsNote?: string | null;
  senderName?: string | null;
  status: ShipmentStatus;
  /** Redeliveries so far: 0 on the first attempt. */
  attemptCount: number;
  updatedAt: string;
}

/** What an operator enters about a parcel. Without a number, the platform issues one. */
export interface ShipmentDetails extends Pick<
  Shipment,
  'recipientName' | 'recipientPhone' | 'address' | 'city' | 'codAmount' | 'senderName'
> {
  trackingNumber?: string | null;
}

export interface NewShipment extends ShipmentDetails {
  id: string;
}

export interface BatchClosing {
  scannedTrackingNumbers: string[];
  note?: string | null;
}

export interface IntakeBatch extends BatchClosing {
  id: string;
  expectedTrackingNumbers: string[];
  state: (typeof BATCH_STATES)[number];
}

export interface DayOpening {
  id: string;
  date: string;
  openedAt: string;
}

export interface WorkDay extends DayOpening {
  courierId: string;
  closedAt?: string | null;
  state: (typeof DAY_STATES)[number];
}

export interface DeliveryEvent {
  id: string;
  workDayId: string;
  shipmentId: string;
  courierId: string;
  outcome: Outcome;
  /** The app sends a `FailureReason`. The office may use its own words. */
  reason?: string | null;
  note?: string | null;
  photoUrl?: string | null;
  codCollected?: Cents | null;
  /** What the recipient paid on an earlier attempt. `codCollected` is then only the rest. */
  paidBefore?: Cents | null;
  /** Refused deliveries of this parcel whose higher amount this one corrects. */
  replacesEventIds?: string[] | null;
  exchangeTakenBack?: boolean | null;
  occurredAt: string;
  syncedAt?: string | null;
}

/** The courier withdraws an outcome, and its parcel is out for delivery again. */
export interface Reopening {
  id: string;
  workDayId: string;
  eventId: string;
  shipmentId: string;
  /** The app sends a `ReopenReason`. */
  reason: string;
  note?: string | null;
  /** Whether the courier still has the reopened delivery's cash, so that the parcel stays paid. */
  cashHeld: boolean;
  occurredAt: string;
  syncedAt?: string | null;
}

export interface ReopenedEvent {
  /** It has no `syncedAt` if the platform had refused it. */
  event: DeliveryEvent;
  reopening: Reopening;
}

export interface Expense {
  id: string;
  workDayId: string;
  category: ExpenseCategory;
  amount: Cents;
  note?: string | null;
  receiptUrl?: string | null;
}

export interface Payout {
  id: string;
  workDayId: string;
  amount: Cents;
  description: string;
}

export interface Totals {
  takings: Cents;
  expensesTotal: Cents;
  payoutsTotal: Cents;
  cashToHandOver: Cents;
}

export interface ShipmentCash {
  shipmentId: string;
  amount: Cents;
}

export interface SettlementRequest extends Totals {
  id: string;
  workDayId: string;
  unacceptedCash: ShipmentCash[];
}

export interface Settlement extends SettlementRequest {
  submittedAt?: string | null;
  state: (typeof SETTLEMENT_STATES)[number];
}

/** A delivery that the platform refused, and whose cash it remembers. */
export interface RefusedDelivery {
  event: DeliveryEvent;
  shipment: Shipment;
}

/** All that the platform has booked to a day. */
export interface DayWork {
  /** Without those that were reopened. */
  events: DeliveryEvent[];
  expenses: Expense[];
  settlement: Settlement | null;
  refused: RefusedDelivery[];
  /** Of earlier days too, for a phone that missed their end. */
  reopened: ReopenedEvent[];
}

/** The platform's answer about the current day. */
export interface DayReading {
  workDay: WorkDay | null;
  /** Null if the platform tells only the day itself. */
  work: DayWork | null;
  /** The optional routes that the platform announces, such as `settlements`. */
  offers: string[];
}

/** A shipment that the app could not understand. */
export interface UnreadableShipment {
  id?: string;
  trackingNumber?: string;
  /** The path of the field at fault, such as `status`. */
  field: string;
}

export interface RouteReading {
  shipments: Shipment[];
  unreadable: UnreadableShipment[];
}

/** `offRoute` was finished in the open day, and the platform no longer lists it. */
export type RouteShipment = Shipment & { offRoute?: boolean };

/** What the platform last told this user: a courier's route, or an operator's open batches. */
export interface Records {
  shipments: RouteShipment[];
  unreadable: UnreadableShipment[];
  payouts: { workDayId: string; list: Payout[] } | null;
  batches: IntakeBatch[];
  /** The optional routes that the platform announces. */
  offers?: string[];
  fetchedAt: string;
}

/** What an outcome keeps of its shipment, as the courier saw it at the door. */
export type Parcel = Pick<Shipment, 'trackingNumber' | 'recipientName' | 'codAmount' | 'type'> &
  Partial<Pick<Shipment, 'attemptCount' | 'updatedAt'>>;

export function parcelOf(shipment: Parcel): Parcel {
  const { trackingNumber, recipientName, codAmount, type, attemptCount, updatedAt } = shipment;
  return { trackingNumber, recipientName, codAmount, type, attemptCount, updatedAt };
}

export const isUnresolved = ({ status }: Pick<Shipment, 'status'>) =>
  status === 'assigned' || status === 'out_for_delivery';
