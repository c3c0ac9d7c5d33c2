import * as z from 'zod';
import * as wire from '../../utils/api/schemas';
import { ACTION_STATES, FAULTS } from '../../utils/domain/queue/action';
import { LANGUAGES } from '../../utils/i18n/language';

/** Every later release must open this format. More than an addition needs a new number and a migration. */
export const FORMAT = 1;

const stored = <S extends z.ZodType>(data: S) => z.object({ format: z.literal(FORMAT), data });

export const storedAccount = stored(
  z.object({ user: wire.user, companyCode: z.string(), email: z.string() }),
);

export const storedSettings = stored(z.object({ language: z.enum(LANGUAGES) }));

const action = z.object({
  id: z.string(),
  seq: z.int(),
  createdAt: z.string(),
  photoId: z.string().optional(),
  state: z.enum(ACTION_STATES),
  attempts: z.int(),
  lastError: z.enum(FAULTS).optional(),
  photoUrl: z.string().optional(),
  officeCopy: wire.shipment.optional(),
});

export const storedAction = stored(
  z.discriminatedUnion('kind', [
    action.extend({ kind: z.literal('openDay'), payload: wire.dayOpening }),
    action.extend({
      kind: z.literal('recordOutcome'),
      payload: wire.deliveryEvent,
      parcel: wire.shipment.pick({
        trackingNumber: true,
        recipientName: true,
        codAmount: true,
        type: true,
      }),
    }),
    action.extend({
      kind: z.enum(['addExpense', 'editExpense', 'deleteExpense']),
      payload: wire.expense,
    }),
    action.extend({ kind: z.literal('settle'), payload: wire.settlementRequest }),
    action.extend({ kind: z.literal('receive'), payload: wire.scan }),
    action.extend({ kind: z.literal('createShipment'), payload: wire.newShipment }),
    action.extend({
      kind: z.literal('closeBatch'),
      payload: wire.batchClosing.extend({ id: z.string() }),
    }),
  ]),
);

export const storedRecords = stored(
  wire.currentDay.omit({ events: true }).extend({
    payouts: z.array(wire.payout).nullable(),
    fetchedAt: z.string(),
    absorbed: z.array(z.string()),
    pageCount: z.int(),
  }),
);

export const storedPage = stored(
  z.object({
    shipments: z.array(wire.shipment),
    events: z.array(wire.deliveryEvent),
    batch: wire.intakeBatch.optional(),
  }),
);

export const storedBatch = stored(wire.intakeBatch);

export const storedBatchScan = stored(
  z.object({ batchId: z.string(), trackingNumber: z.string(), order: z.int() }),
);
