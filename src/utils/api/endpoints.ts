import * as z from 'zod';
import * as readers from './readers';
import * as schemas from './schemas';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  /** With `{name}` for each parameter. */
  path: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The answer in the contract's own form, as the stand-in gives it. */
  answer: z.ZodType;
  /** What the app takes from the answer, in any spelling. */
  reader: z.ZodType;
  /** A 404 from the platform is read as null. */
  mayBeAbsent?: boolean;
}

/** With `receive`: how long ago the parcel was scanned. It grows, so it cannot be in the body. */
export const SCAN_AGE_HEADER = 'Scan-Age-Ms';

/** The platform's API. The client, the stand-in and the OpenAPI file are all built from this. */
export const endpoints = {
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    body: schemas.credentials,
    answer: schemas.session,
    reader: readers.session,
  },
  listShipments: {
    method: 'get',
    path: '/shipments',
    query: z.object({ scope: z.literal('today') }),
    answer: z.array(schemas.shipment),
    reader: readers.route,
  },
  findShipment: {
    method: 'get',
    path: '/shipments/{trackingNumber}',
    answer: schemas.shipment,
    reader: readers.shipment,
  },
  currentDay: {
    method: 'get',
    path: '/workdays/current',
    answer: schemas.currentDay,
    reader: readers.currentDay,
    mayBeAbsent: true,
  },
  listPayouts: {
    method: 'get',
    path: '/payouts',
    query: z.object({ workDayId: z.string().min(1) }),
    answer: z.array(schemas.payout),
    reader: readers.payouts,
  },
  listSettlements: {
    method: 'get',
    path: '/settlements',
    answer: z.array(schemas.settlement),
    reader: readers.settlements,
  },
  openDay: {
    method: 'post',
    path: '/workdays/open',
    body: schemas.dayOpening,
    answer: schemas.workDay,
    reader: readers.openedDay,
  },
  recordOutcome: {
    method: 'post',
    path: '/delivery-events',
    body: schemas.deliveryEvent,
    answer: z.object({ event: schemas.deliveryEvent, shipment: schemas.shipment }),
    reader: readers.bookedDay,
  },
  reopen: {
    method: 'post',
    path: '/reopenings',
    body: schemas.reopening,
    answer: z.object({ reopening: schemas.reopening, shipment: schemas.shipment }),
    reader: readers.reopenedAt,
  },
  addExpense: {
    method: 'post',
    path: '/expenses',
    body: schemas.expense,
    answer: schemas.expense,
    reader: readers.nothing,
  },
  editExpense: {
    method: 'put',
    path: '/expenses/{id}',
    body: schemas.expense,
    answer: schemas.expense,
    reader: readers.nothing,
  },
  // The answer has a body even when nothing was left to delete: a login page also says 200.
  deleteExpense: {
    method: 'delete',
    path: '/expenses/{id}',
    answer: z.union([schemas.expense, z.object({ id: z.string() })]),
    reader: readers.nothing,
  },
  settle: {
    method: 'post',
    path: '/settlements',
    body: schemas.settlementRequest,
    answer: schemas.settlement,
    reader: readers.settledTotals,
  },
  uploadPhoto: {
    method: 'post',
    path: '/media',
    answer: z.object({ url: z.string().min(1) }),
    reader: readers.photo,
  },
  receive: {
    method: 'post',
    path: '/warehouse/receive',
    body: schemas.scan,
    answer: schemas.shipment,
    reader: readers.writtenShipment,
  },
  createShipment: {
    method: 'post',
    path: '/shipments',
    body: schemas.newShipment,
    answer: schemas.shipment,
    reader: readers.writtenShipment,
  },
  listBatches: {
    method: 'get',
    path: '/intake-batches',
    query: z.object({ state: z.literal('open') }),
    answer: z.array(schemas.intakeBatch),
    reader: readers.batches,
  },
  findBatch: {
    method: 'get',
    path: '/intake-batches/{id}',
    answer: schemas.intakeBatch,
    reader: readers.batchScans,
    mayBeAbsent: true,
  },
  closeBatch: {
    method: 'post',
    path: '/intake-batches/{id}/close',
    body: schemas.batchClosing,
    answer: schemas.intakeBatch,
    reader: readers.batchScans,
  },
} as const satisfies Record<string, Endpoint>;

export type Operation = keyof typeof endpoints;

export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType }
  ? z.output<E['body']>
  : undefined;

export type AnswerOf<E extends Endpoint> = z.output<E['answer']>;

export type ReadingOf<E extends Endpoint> = z.output<E['reader']>;
