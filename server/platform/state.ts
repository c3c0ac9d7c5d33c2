import type {
  Cents,
  DeliveryEvent,
  Expense,
  Payout,
  Settlement,
  Shipment,
  User,
  WorkDay,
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
  events: DeliveryEvent[];
  expenses: Map<string, Expense>;
  payouts: Payout[];
  settlement: Settlement | null;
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
  /** By shipment, the amounts that were due before the office changed them. */
  formerAmounts: Map<string, Cents[]>;
  /** Oldest first. */
  days: DayBook[];
  /** Each day under its own id, and under every other id that a phone opened it with. */
  daysByName: Map<string, DayBook>;
  events: Map<string, DeliveryEvent>;
  photos: Map<string, Photo>;
  /** The first successful answer to each write, by user, route and idempotency key. */
  answers: Map<string, string>;
}

/** Time and ids come from outside, so that a simulation can replay them. */
export interface Sources {
  now(): number;
  newId(): string;
}

export type Platform = Data & Sources;

export const emptyData = (): Data => ({
  accounts: [],
  tokens: new Map(),
  shipments: new Map(),
  formerAmounts: new Map(),
  days: [],
  daysByName: new Map(),
  events: new Map(),
  photos: new Map(),
  answers: new Map(),
});

export const timestamp = (platform: Sources) => new Date(platform.now()).toISOString();

export function updateShipment(platform: Platform, shipment: Shipment): Shipment {
  const updated = { ...shipment, updatedAt: timestamp(platform) };
  platform.shipments.set(shipment.id, updated);
  return updated;
}
