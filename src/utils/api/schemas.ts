import * as z from 'zod';
import {
  BATCH_STATES,
  DAY_STATES,
  EXPENSE_CATEGORIES,
  FAILURE_REASONS,
  OUTCOMES,
  REOPEN_REASONS,
  ROLES,
  SETTLEMENT_STATES,
  SHIPMENT_STATUSES,
  SHIPMENT_TYPES,
} from '../domain/model';
import { formatAmount, MAX_AMOUNT } from '../domain/money';
import { isNoteTooLong, NOTE_LIMIT } from '../domain/note';

/** A two-decimal string on the wire, cents everywhere else. */
const euros = (cents: z.ZodInt) =>
  z.codec(z.string().regex(/^\d{1,12}\.\d{2}$/, 'Expected euros such as "35.50"'), cents, {
    decode: (text) => Number(text.replace('.', '')),
    encode: (value) => formatAmount(value),
  });

const amount = euros(z.int().min(0)).meta({
  id: 'Amount',
  description: 'Euros with two decimals. An answer may have a number instead.',
  examples: ['35.50'],
});
const typedAmount = euros(z.int().min(0).max(MAX_AMOUNT, 'Expected at most 99999.99')).meta({
  description: 'Euros with two decimals, at most 99999.99. An answer may have a number instead.',
  examples: ['35.50'],
});
const id = z.string().min(1).max(128);
const time = z.iso.datetime({ offset: true });
const text = z.string().nullish();
const note = z
  .string()
  .refine((value) => !isNoteTooLong(value), `Expected at most ${NOTE_LIMIT} characters`)
  .meta({ maxLength: NOTE_LIMIT })
  .nullish();
const mediaUrl = text.describe('A `url` that `POST /media` returned to the same user.');

export const credentials = z
  .object({ companyCode: z.string(), email: z.string(), password: z.string() })
  .meta({ id: 'Credentials' });

export const user = z
  .object({ id, companyId: id, role: z.enum(ROLES), displayName: z.string(), phone: z.string() })
  .meta({ id: 'User' });

export const session = z.object({ token: z.string().min(1), user }).meta({ id: 'Session' });

export const shipment = z
  .object({
    id,
    trackingNumber: z.string(),
    companyId: id,
    courierId: id.nullish(),
    recipientName: z.string(),
    recipientPhone: z.string().describe('E.164. The app reads a number with no country as +382.'),
    address: z.string(),
    city: z.string(),
    neighborhood: text,
    lat: z.number().nullish(),
    lng: z.number().nullish(),
    sequence: z
      .number()
      .nullish()
      .describe(
        'The lowest is driven to first. Gaps and repeats are fine. An answer may have a string instead.',
      ),
    codAmount: amount,
    codCollected: amount.nullish(),
    type: z.enum(SHIPMENT_TYPES),
    handOverNote: text,
    takeBackNote: text,
    contentsNote: text,
    senderName: text,
    status: z.enum(SHIPMENT_STATUSES),
    attemptCount: z
      .int()
      .min(0)
      .describe('0 on the first attempt. Rises by one when a failed shipment is assigned again.'),
    updatedAt: time,
  })
  .meta({ id: 'Shipment' });

const trackingNumber = z
  .string()
  .describe('Any format, up to 100 characters. Case, spaces and hyphens never matter.');

export const scan = z.object({ trackingNumber }).meta({ id: 'Scan' });

export const newShipment = z
  .object({
    id,
    trackingNumber: trackingNumber.nullish(),
    ...shipment.pick({
      recipientName: true,
      recipientPhone: true,
      address: true,
      city: true,
      senderName: true,
    }).shape,
    codAmount: typedAmount,
  })
  .meta({ id: 'NewShipment' });

export const batchClosing = z
  .object({ scannedTrackingNumbers: z.array(trackingNumber), note })
  .meta({ id: 'BatchClosing' });

export const intakeBatch = z
  .object({
    id: id.describe('Shown to the operator as the name of the batch.'),
    expectedTrackingNumbers: z.array(z.string()),
    scannedTrackingNumbers: z.array(z.string()),
    state: z.enum(BATCH_STATES),
    note: text,
  })
  .meta({ id: 'IntakeBatch' });

export const dayOpening = z
  .object({ id, date: z.iso.date().describe("The phone's local date."), openedAt: time })
  .meta({ id: 'DayOpening' });

export const workDay = z
  .object({
    ...dayOpening.shape,
    courierId: id,
    closedAt: time.nullish(),
    state: z.enum(DAY_STATES).describe('Only the phone sets `settling`.'),
  })
  .meta({ id: 'WorkDay' });

export const deliveryEvent = z
  .object({
    id,
    workDayId: id,
    shipmentId: id,
    courierId: id,
    outcome: z.enum(OUTCOMES),
    reason: text.describe(`The app sends one of: ${FAILURE_REASONS.join(', ')}.`),
    note,
    photoUrl: mediaUrl,
    codCollected: typedAmount.nullish(),
    paidBefore: amount
      .nullish()
      .describe(
        'Paid on an earlier attempt and already accounted for. `codCollected` is the rest.',
      ),
    replacesEventIds: z
      .array(id)
      .nullish()
      .describe('Refused deliveries of this shipment whose higher amount this one corrects.'),
    exchangeTakenBack: z
      .boolean()
      .nullish()
      .describe('The courier took the item back: sent for a delivered exchange or return.'),
    occurredAt: time.describe("By the phone's clock, which may be wrong. Never order by it."),
    syncedAt: time.nullish().describe('Set by the platform.'),
  })
  .meta({ id: 'DeliveryEvent' });

export const reopening = z
  .object({
    id,
    workDayId: id,
    eventId: id.describe('The delivery event that is withdrawn.'),
    shipmentId: id,
    reason: z
      .string()
      .min(1)
      .describe(`The app sends one of: ${REOPEN_REASONS.join(', ')}.`),
    note,
    cashHeld: z
      .boolean()
      .describe("Whether the courier still has the event's cash. False if it had none."),
    ...deliveryEvent.pick({ occurredAt: true, syncedAt: true }).shape,
  })
  .meta({ id: 'Reopening' });

export const expense = z
  .object({
    id,
    workDayId: id,
    category: z.enum(EXPENSE_CATEGORIES),
    amount: typedAmount,
    note,
    receiptUrl: mediaUrl,
  })
  .meta({ id: 'Expense' });

export const payout = z
  .object({ id, workDayId: id, amount, description: z.string() })
  .meta({ id: 'Payout' });

const unacceptedCash = z
  .array(z.object({ shipmentId: id, amount }))
  .describe('Cash that the courier holds for deliveries that the platform did not accept.');

export const settlementRequest = z
  .object({
    id,
    workDayId: id,
    takings: amount,
    expensesTotal: amount,
    payoutsTotal: amount,
    cashToHandOver: amount,
    unacceptedCash,
  })
  .meta({ id: 'SettlementRequest' });

export const settlement = z
  .object({
    ...settlementRequest.shape,
    submittedAt: time.nullish(),
    state: z.enum(SETTLEMENT_STATES),
  })
  .meta({ id: 'Settlement' });

export const currentDay = z
  .object({
    workDay: workDay.nullable(),
    events: z.array(deliveryEvent),
    expenses: z.array(expense),
    settlement: settlement.nullable(),
    refused: z
      .array(z.object({ event: deliveryEvent, shipment }))
      .nullish()
      .describe(
        'Refused deliveries whose cash no settlement covers yet, with each shipment as it is now.',
      ),
    reopened: z
      .array(z.object({ event: deliveryEvent, reopening }))
      .nullish()
      .describe("The courier's withdrawn events of the last 7 days, oldest first."),
    offers: z
      .array(z.string())
      .nullish()
      .describe('The optional routes that the platform has: `settlements`, `reopenings`.'),
  })
  .meta({ id: 'CurrentDay' });

export const errorBody = z
  .object({
    code: z.string(),
    message: z.string().describe('Starts with the field at fault, if there is one.'),
    shipment: shipment
      .nullish()
      .describe(
        'With `reassigned`, `finalised`, `not_receivable` and `stale_scan`: its present state.',
      ),
  })
  .meta({ id: 'Error' });
