import * as z from 'zod';
import {
  BATCH_STATES,
  DAY_STATES,
  EXPENSE_CATEGORIES,
  OUTCOMES,
  ROLES,
  SETTLEMENT_STATES,
  SHIPMENT_STATUSES,
  SHIPMENT_TYPES,
  type DayReading,
  type IntakeBatch,
  type Payout,
  type RouteReading,
  type Settlement,
  type Shipment,
  type Totals,
  type UnreadableShipment,
  type User,
} from '../domain/model';
import { MAX_AMOUNT } from '../domain/money';
import { NOTE_LIMIT } from '../domain/note';
import { reportCause } from '../report';
import { faultyField } from './json';
import { MAX_BATCH_LENGTH, MAX_PAYOUTS, MAX_TEXT_LENGTH, MAX_TOKEN_LENGTH } from './limits';
import {
  amount,
  count,
  date,
  degrees,
  flag,
  id,
  ifReadable,
  isRecord,
  listOf,
  number,
  oneOf,
  orElse,
  remark,
  text,
  time,
  trackingNumber,
} from './spellings';

// What the app takes from each answer. An empty body is read as null.
// Whatever these readers give also satisfies the strict schemas, so it can be stored and sent.

/** In place of an id or a time that the platform left out and the app can do without. */
const UNSTATED_ID = 'unstated';
const UNSTATED_TIME = '1970-01-01T00:00:00.000Z';

const spareId = id.catch(UNSTATED_ID);
const spareTime = time.catch(UNSTATED_TIME);
const typedAmount = amount.pipe(z.number().max(MAX_AMOUNT));
const note = ifReadable(remark(NOTE_LIMIT));

export const session: z.ZodType<{ token: string; user: User }> = z.object({
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
  user: z.object({
    id,
    // Part of the key to this user's queue: two companies may both have a user 1.
    companyId: id,
    role: oneOf(ROLES),
    displayName: remark().catch(''),
    phone: text.catch(''),
  }),
});

export const shipment: z.ZodType<Shipment> = z.object({
  id,
  trackingNumber,
  companyId: spareId,
  courierId: z.preprocess((value) => (value === '' ? null : value), id.nullable()).optional(),
  recipientName: orElse(text, ''),
  recipientPhone: orElse(text, ''),
  address: orElse(text, ''),
  city: orElse(text, ''),
  neighborhood: text.nullish(),
  lat: ifReadable(degrees(90)),
  lng: ifReadable(degrees(180)),
  sequence: ifReadable(number),
  // Never assumed to be zero: the courier would hand the parcel over unpaid.
  codAmount: amount,
  codCollected: amount.nullish(),
  type: oneOf(SHIPMENT_TYPES),
  handOverNote: remark().nullish(),
  takeBackNote: remark().nullish(),
  contentsNote: ifReadable(remark()),
  senderName: ifReadable(remark()),
  status: oneOf(SHIPMENT_STATUSES),
  attemptCount: orElse(count, 0),
  updatedAt: spareTime,
});

const shipmentNames = z
  .object({ id: id.optional().catch(undefined), trackingNumber: id.optional().catch(undefined) })
  .catch({});

/** A list that shifts between two pages repeats an entry. The later copy is the newer. */
const onceEach = <T extends { id?: string }>(entries: T[]) => [
  ...new Map(entries.map((entry, index) => [entry.id ?? index, entry])).values(),
];

const recordsOf = <T extends { id: string }>(reader: z.ZodType<T>) =>
  listOf(reader).transform(onceEach);

export const route = listOf(z.unknown()).transform((entries): RouteReading => {
  const readings = onceEach(
    entries.map((entry): Shipment | UnreadableShipment => {
      const { data, error } = shipment.safeParse(entry);
      return data ?? { ...shipmentNames.parse(entry), field: faultyField(error) };
    }),
  );
  const unreadable = readings.filter((reading) => 'field' in reading);
  for (const field of new Set(unreadable.map(({ field }) => field))) {
    reportCause('GET /shipments', `unreadable shipment ${field}`);
  }
  return {
    shipments: readings.filter((reading): reading is Shipment => !('field' in reading)),
    unreadable,
  };
});

export const payouts: z.ZodType<Payout[]> = recordsOf(
  z.object({ id, workDayId: spareId, amount, description: remark().catch('') }),
).refine(({ length }) => length <= MAX_PAYOUTS);

const totals = z.object({
  takings: amount,
  expensesTotal: amount,
  payoutsTotal: amount,
  cashToHandOver: amount,
});

const settlement = totals.extend({
  id,
  workDayId: id,
  unacceptedCash: listOf(z.object({ shipmentId: id, amount })),
  submittedAt: ifReadable(time),
  state: oneOf(SETTLEMENT_STATES),
});

export const settlements: z.ZodType<Settlement[]> = recordsOf(settlement);

export const batches: z.ZodType<IntakeBatch[]> = recordsOf(
  z
    .object({
      id,
      // Null is an empty list, but without the field every scan would count as an extra.
      expectedTrackingNumbers: z.preprocess(
        (value) => (value === null ? [] : value),
        z.array(trackingNumber),
      ),
      scannedTrackingNumbers: listOf(trackingNumber),
      state: orElse(oneOf(BATCH_STATES), 'open'),
      note: ifReadable(remark()),
    })
    .refine((batch) => JSON.stringify(batch).length <= MAX_BATCH_LENGTH),
);

const workDay = z.object({
  id,
  date,
  openedAt: time,
  courierId: spareId,
  closedAt: ifReadable(time),
  state: oneOf(DAY_STATES),
});

const event = z.object({
  id,
  workDayId: id.nullish(),
  shipmentId: id,
  courierId: id.nullish(),
  outcome: oneOf(OUTCOMES),
  reason: ifReadable(remark()),
  note,
  photoUrl: ifReadable(text),
  codCollected: typedAmount.nullish(),
  paidBefore: amount.nullish(),
  replacesEventIds: ifReadable(z.array(id)),
  exchangeTakenBack: ifReadable(flag),
  occurredAt: time,
  syncedAt: ifReadable(time),
});

const reopening = z.object({
  id,
  eventId: id,
  reason: remark().pipe(z.string().min(1)).catch('other'),
  note,
  cashHeld: flag,
  occurredAt: time,
  syncedAt: ifReadable(time),
});

const expense = z.object({
  id,
  workDayId: id.nullish(),
  category: oneOf(EXPENSE_CATEGORIES).catch('other'),
  amount: typedAmount,
  note,
  receiptUrl: ifReadable(text),
});

const dayWithWork = z
  .object({
    workDay: workDay.nullable(),
    events: recordsOf(event),
    expenses: recordsOf(expense),
    settlement: settlement.extend({ workDayId: id.nullish() }).nullish(),
    refused: listOf(z.object({ event, shipment })),
    reopened: listOf(z.object({ event, reopening })),
    offers: z.array(id).max(100).catch([]),
  })
  .transform(({ workDay, events, expenses, settlement, refused, reopened, offers }): DayReading => {
    const onDay = <T extends { workDayId?: string | null }>(record: T) => ({
      ...record,
      workDayId: record.workDayId ?? workDay?.id ?? UNSTATED_ID,
    });
    const byCourier = (record: z.output<typeof event>) => ({
      ...onDay(record),
      courierId: record.courierId ?? workDay?.courierId ?? UNSTATED_ID,
    });
    const work = {
      events: events.map(byCourier),
      expenses: expenses.map(onDay),
      settlement: settlement ? onDay(settlement) : null,
      refused: refused.map((entry) => ({ ...entry, event: byCourier(entry.event) })),
      reopened: reopened.map((entry) => {
        const event = byCourier(entry.event);
        const { workDayId, shipmentId } = event;
        return { event, reopening: { ...entry.reopening, workDayId, shipmentId } };
      }),
    };
    return { workDay, work, offers };
  });

const bareDay = workDay
  .nullable()
  .transform((workDay): DayReading => ({ workDay, work: null, offers: [] }));

const dayWithoutWork = dayWithWork.transform((day): DayReading => ({ ...day, work: null }));

/** An answer that leaves out either list does not tell the day's work: absent is not empty. */
function formOfDay(answer: unknown) {
  if (!isRecord(answer) || !('workDay' in answer)) return bareDay;
  return 'events' in answer && 'expenses' in answer ? dayWithWork : dayWithoutWork;
}

// A union would report its own failure instead of the field's path.
export const currentDay = z.unknown().transform((answer, context): DayReading => {
  const { data, error } = formOfDay(answer).safeParse(answer);
  error?.issues.forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
  return data ?? z.NEVER;
});

export const photo = z.object({ url: z.string().min(1).max(MAX_TEXT_LENGTH) });

/** A write has succeeded whatever its answer holds, so these give null instead of failing. */
const ifTold = <T>(reader: z.ZodType<T>) => reader.nullable().catch(null);

export const nothing = z.unknown().transform(() => null);

export const openedDay = ifTold(
  z.union([
    z.object({ workDay: z.object({ id }) }).transform(({ workDay }) => workDay),
    z.object({ id }),
  ]),
);

/** The id of the day to which the platform booked an event. */
export const bookedDay = ifTold(
  z.object({ event: z.object({ workDayId: id }) }).transform(({ event }) => event.workDayId),
);

/** The platform's time of a reopening. */
export const reopenedAt = ifTold(
  z.object({ reopening: z.object({ syncedAt: time }) }).transform((one) => one.reopening.syncedAt),
);

export const settledTotals = ifTold<Totals>(totals);

export const writtenShipment = ifTold(shipment);

/** Every number that the platform holds as scanned for a batch. */
export const batchScans = ifTold(
  z
    .object({ scannedTrackingNumbers: z.array(trackingNumber) })
    .transform(({ scannedTrackingNumbers }) => scannedTrackingNumbers)
    .refine((numbers) => JSON.stringify(numbers).length <= MAX_BATCH_LENGTH / 2),
);
