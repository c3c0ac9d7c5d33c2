import {
  isUnresolved,
  type Cents,
  type DeliveryEvent,
  type Expense,
  type IntakeBatch,
  type Payout,
  type ReopenedEvent,
  type Settlement,
  type Shipment,
  type User,
  type WorkDay,
} from '../../src/utils/domain/model';

export interface Account {
  user: User;
  companyCode: string;
  email: string;
  password: string;
  disabled: boolean;
  /** Payouts set while no day was open. The next day takes them. */
  upcomingPayouts: Omit<Payout, 'workDayId'>[];
}

/** A work day with everything booked to it. */
export interface DayBook {
  workDay: WorkDay;
  /** Without those that were reopened. */
  events: DeliveryEvent[];
  expenses: Map<string, Expense>;
  payouts: Payout[];
  settlement: Settlement | null;
  /** Midnight found the day open. It is no longer current, but it still takes work. */
  hidden: boolean;
  /** The office has played a midnight since the day began. */
  pastMidnight: boolean;
}

export interface BatchBook {
  companyId: string;
  batch: IntakeBatch;
  /** Kept apart, since a note may itself have several lines. */
  notes: Set<string>;
}

export interface Photo {
  ownerId: string;
  url: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Data {
  accounts: Account[];
  tokens: Map<string, Account>;
  shipments: Map<string, Shipment>;
  /** By company and tracking number. `updateShipment` keeps it. */
  shipmentIds: Map<string, string>;
  /** By company, the serial of the last number that the platform issued. */
  lastSerials: Map<string, number>;
  /** The shipments that an operator created or received. */
  handled: Set<string>;
  /** The shipments whose failed attempt no longer shows in their status. */
  failedBeforeReceipt: Set<string>;
  /** By shipment, when it was last assigned or taken out. `updateShipment` keeps it. */
  wentOutAt: Map<string, number>;
  /** The shipments whose status the office set, which no courier can reopen. */
  finalisedByOffice: Set<string>;
  /** By company and id. */
  batches: Map<string, BatchBook>;
  /** By shipment, the amounts that were due before the office changed them. */
  formerAmounts: Map<string, Cents[]>;
  /** Oldest first. */
  days: DayBook[];
  /** Each day under its own id, and under every other id that a phone opened it with. */
  daysByName: Map<string, DayBook>;
  events: Map<string, DeliveryEvent>;
  /** Deliveries with cash that were refused with a 409, by courier and id. */
  refusedEvents: Map<string, DeliveryEvent>;
  /** By the event's id. */
  reopened: Map<string, ReopenedEvent>;
  photos: Map<string, Photo>;
  /** The first successful answer to each write, by user, route and idempotency key. */
  answers: Map<string, string>;
}

/** Time and ids come from outside, so that a simulation can replay them. */
export interface Sources {
  now(): number;
  newId(): string;
}

/** `full` offers the whole contract, and `plain` only its required part. */
export const MODES = ['full', 'plain'] as const;
export type Mode = (typeof MODES)[number];

export type Snapshot = Omit<Data, 'tokens'>;

export interface Platform extends Data, Sources {
  mode: Mode;
  /** While set, reads are answered from it, as from a database replica that lags. */
  replica: Snapshot | null;
}

export const emptyData = (): Data => ({
  accounts: [],
  tokens: new Map(),
  shipments: new Map(),
  shipmentIds: new Map(),
  lastSerials: new Map(),
  handled: new Set(),
  failedBeforeReceipt: new Set(),
  wentOutAt: new Map(),
  finalisedByOffice: new Set(),
  batches: new Map(),
  formerAmounts: new Map(),
  days: [],
  daysByName: new Map(),
  events: new Map(),
  refusedEvents: new Map(),
  reopened: new Map(),
  photos: new Map(),
  answers: new Map(),
});

export const timestamp = (platform: Sources) => new Date(platform.now()).toISOString();

/** The key of a name that is unique only within its company. */
export const inCompany = (companyId: string, name: string) => `${companyId}/${name}`;

export const shipmentNumbered = (platform: Data, companyId: string, normalised: string) =>
  platform.shipments.get(platform.shipmentIds.get(inCompany(companyId, normalised)) ?? '');

export function updateShipment(platform: Platform, shipment: Shipment): Shipment {
  const updated = { ...shipment, updatedAt: timestamp(platform) };
  const hasMoved = platform.shipments.get(shipment.id)?.status !== shipment.status;
  if (hasMoved && isUnresolved(shipment)) platform.wentOutAt.set(shipment.id, platform.now());
  platform.shipments.set(shipment.id, updated);
  platform.shipmentIds.set(inCompany(shipment.companyId, shipment.trackingNumber), shipment.id);
  return updated;
}
