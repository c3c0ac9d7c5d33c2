import * as z from 'zod';
import {
  BATCH_STATES,
  EXPENSE_CATEGORIES,
  OUTCOMES,
  ROLES,
  SHIPMENT_STATUSES,
  SHIPMENT_TYPES,
} from '../../../utils/domain/model';
import { formatAmount } from '../../../utils/domain/money';

// The records as they are stored. These are apart from the wire's schemas, so that the contract can
// change without making anything on a phone unreadable.

export const amount = z.codec(z.string().regex(/^\d+\.\d{2}$/), z.int().min(0), {
  decode: (text) => Number(text.replace('.', '')),
  encode: (cents) => formatAmount(cents),
});
const string = z.string();
const text = string.nullish();

export const user = z.object({
  id: string,
  companyId: string,
  role: z.enum(ROLES),
  displayName: string,
  phone: string,
});

export const shipment = z.object({
  id: string,
  trackingNumber: string,
  companyId: string,
  courierId: text,
  recipientName: string,
  recipientPhone: string,
  address: string,
  city: string,
  neighborhood: text,
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  sequence: z.number().nullish(),
  codAmount: amount,
  codCollected: amount.nullish(),
  type: z.enum(SHIPMENT_TYPES),
  handOverNote: text,
  takeBackNote: text,
  contentsNote: text,
  senderName: text,
  status: z.enum(SHIPMENT_STATUSES),
  attemptCount: z.int(),
  updatedAt: string,
});

export const parcelName = shipment.pick({ trackingNumber: true, recipientName: true });

export const parcel = parcelName.extend({
  codAmount: amount,
  type: shipment.shape.type,
  attemptCount: z.int().optional(),
  updatedAt: string.optional(),
});

export const newShipment = shipment
  .pick({
    id: true,
    recipientName: true,
    recipientPhone: true,
    address: true,
    city: true,
    senderName: true,
    codAmount: true,
  })
  .extend({ trackingNumber: text });

export const dayOpening = z.object({ id: string, date: string, openedAt: string });

export const deliveryEvent = z.object({
  id: string,
  workDayId: string,
  shipmentId: string,
  courierId: string,
  outcome: z.enum(OUTCOMES),
  reason: text,
  note: text,
  photoUrl: text,
  codCollected: amount.nullish(),
  paidBefore: amount.nullish(),
  replacesEventIds: z.array(string).nullish(),
  exchangeTakenBack: z.boolean().nullish(),
  occurredAt: string,
});

export const reopening = z.object({
  id: string,
  workDayId: string,
  eventId: string,
  shipmentId: string,
  reason: string,
  note: text,
  cashHeld: z.boolean(),
  occurredAt: string,
});

export const expense = z.object({
  id: string,
  workDayId: string,
  category: z.enum(EXPENSE_CATEGORIES),
  amount,
  note: text,
  receiptUrl: text,
});

export const payout = z.object({ id: string, workDayId: string, amount, description: string });

export const totals = z.object({
  takings: amount,
  expensesTotal: amount,
  payoutsTotal: amount,
  cashToHandOver: amount,
});

export const cashLines = z.array(z.object({ shipmentId: string, amount }));

export const settlementRequest = totals.extend({
  id: string,
  workDayId: string,
  unacceptedCash: cashLines,
});

export const batchClosing = z.object({
  id: string,
  scannedTrackingNumbers: z.array(string),
  note: text,
});

export const intakeBatch = batchClosing.extend({
  expectedTrackingNumbers: z.array(string),
  state: z.enum(BATCH_STATES),
});
