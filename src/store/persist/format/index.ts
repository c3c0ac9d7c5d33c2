import * as z from 'zod';
import { EXPENSE_CHANGES, PARCEL_CHANGES } from '../../../utils/domain/courier/changes';
import { GOING_BACK, PAST_DAY_STATES } from '../../../utils/domain/courier/history';
import { ACTION_STATES } from '../../../utils/domain/queue/action';
import { FAULTS } from '../../../utils/domain/queue/fault';
import { LANGUAGES } from '../../../utils/i18n/language';
import * as model from './model';

/** Every later release must open this format. More than an addition needs a new number and a migration. */
export const FORMAT = 2;

/** Format 2 replaced only the cached records. Every other value of format 1 reads as it is. */
export const stored = <S extends z.ZodType>(data: S) =>
  z.object({ format: z.literal([1, FORMAT]), data });

export const storedAccount = stored(
  z.object({
    user: model.user,
    companyCode: z.string(),
    email: z.string(),
    isDisabled: z.boolean().optional(),
  }),
);

export const storedSettings = stored(z.object({ language: z.enum(LANGUAGES) }));

const flag = z.boolean().optional();
const spelling = z.string().optional();
const scanned = z.object({ at: z.number(), launch: z.string(), uptime: z.number() }).optional();

const action = z.object({
  id: z.string(),
  seq: z.int(),
  createdAt: z.string(),
  photoId: z.string().optional(),
  state: z.enum(ACTION_STATES),
  attempts: z.int(),
  lastError: z.enum(FAULTS).optional(),
  errorDetail: z.string().optional(),
  photoUrl: z.string().optional(),
  officeCopy: model.shipment.optional(),
  officeDayId: z.string().optional(),
  beginsAfter: z.string().optional(),
  syncedAt: z.string().optional(),
  officeTotals: model.totals.optional(),
  adopted: flag,
  isInferred: flag,
  resent: z.object({ at: z.number(), seq: z.int(), reusesPhoto: z.boolean() }).optional(),
  missing: flag,
  sentOutAgain: flag,
  isCashOnRecord: flag,
  isNumberWritten: flag,
  keptSince: z.string().optional(),
  daysKept: z.int().optional(),
});

const scanAction = action.extend({
  kind: z.literal('receive'),
  payload: z.object({ trackingNumber: z.string() }),
  spelling,
  scanned,
  batchId: z.string().optional(),
});

/** A launch checks thousands of scans. Compiled, the same check takes a quarter of the time. */
export const storedScanAction = z.compile(stored(scanAction));

export const storedAction = stored(
  z.discriminatedUnion('kind', [
    action.extend({ kind: z.literal('openDay'), payload: model.dayOpening }),
    action.extend({
      kind: z.literal('recordOutcome'),
      // The event's id is the action's. Storing it once keeps an outcome's three writes under 2 KB.
      payload: model.deliveryEvent.omit({ id: true }),
      parcel: model.parcel,
      correctedAfter: z.int().optional(),
    }),
    action.extend({ kind: z.literal('reopen'), payload: model.reopening, parcel: model.parcel }),
    action.extend({
      kind: z.enum(['addExpense', 'editExpense', 'deleteExpense']),
      payload: model.expense,
    }),
    action.extend({
      kind: z.literal('settle'),
      payload: model.settlementRequest,
      settledEarlier: z.int().optional(),
      payouts: z.array(model.payout).optional(),
    }),
    scanAction,
    action.extend({ kind: z.literal('createShipment'), payload: model.newShipment, spelling }),
    action.extend({
      kind: z.literal('closeBatch'),
      payload: model.batchClosing,
      expected: z.array(z.string()).optional(),
      receivesFrom: z.int().optional(),
      scannedByOthers: z.array(z.string()).optional(),
    }),
  ]),
);

export const storedBatch = stored(model.intakeBatch);

export const storedBatchScan = z.compile(
  stored(
    z.object({
      batchId: z.string(),
      trackingNumber: z.string(),
      spelling,
      order: z.int(),
      scanned,
    }),
  ),
);

export const storedVanScan = stored(
  z.object({
    trackingNumber: z.string(),
    order: z.int(),
    date: z.string(),
    after: z.string().optional(),
  }),
);

/** Without its order, which is a list of its own. */
export const storedDayPlan = stored(
  z.object({
    dayId: z.string().nullable(),
    marks: z.array(
      z.object({
        kind: z.enum(['next', 'later']),
        shipmentId: z.string(),
        outcomeCount: z.int(),
        time: z.string().optional(),
        note: z.string().optional(),
      }),
    ),
    folded: z.array(z.string()),
    isRearranged: z.boolean(),
  }),
);

export const storedAreaOrder = stored(z.array(z.string()));

export const storedTime = stored(z.string());

export const storedOffers = stored(z.array(z.string()));

export const storedPayouts = stored(
  z.object({ workDayId: z.string(), list: z.array(model.payout) }).nullable(),
);

export const storedPageCount = stored(z.int());

// The entries of lists that are stored in pages.

export const routeEntry = model.shipment.extend({ offRoute: flag });

export const unreadableEntry = z.object({
  id: z.string().optional(),
  trackingNumber: z.string().optional(),
  field: z.string(),
});

export const placedEntry = z.object({
  id: z.string(),
  area: z.string(),
  sequence: z.number().optional(),
  attempts: z.int().optional(),
});

export const batchEntry = model.intakeBatch;

export const changeEntry = z.union([
  model.parcelName.extend({
    kind: z.enum(PARCEL_CHANGES),
    id: z.string(),
    amounts: z.object({ was: model.amount, now: model.amount }).optional(),
    isInVan: flag,
    seen: z.boolean(),
  }),
  model.expense
    .pick({ id: true, category: true, amount: true })
    .extend({ kind: z.enum(EXPENSE_CHANGES), seen: z.boolean() }),
]);

export const pastParcelEntry = model.deliveryEvent
  .pick({ shipmentId: true, outcome: true, reason: true, note: true, occurredAt: true })
  .extend({
    ...model.parcelName.shape,
    amount: model.amount,
    inTakings: model.amount,
    keptSince: z.string().optional(),
  });

const goodBack = model.parcelName.extend({
  shipmentId: z.string(),
  why: z.enum(GOING_BACK),
  item: z.string().optional(),
});

/** Without its parcels, which are a list of their own. */
export const storedPastDay = stored(
  z.object({
    id: z.string(),
    workDayId: z.string(),
    date: z.string(),
    endedAt: z.string(),
    lastSeq: z.int(),
    state: z.enum(PAST_DAY_STATES),
    sums: model.totals
      .omit({ cashToHandOver: true })
      .extend({ unaccepted: model.cashLines, settledEarlier: z.int() }),
    officeTotals: model.totals.optional(),
    goodsBack: z.array(goodBack).optional(),
    expenses: z.array(model.expense.pick({ id: true, category: true, amount: true, note: true })),
    payouts: z.array(model.payout),
  }),
);
