import * as z from 'zod';
import * as schemas from './schemas';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  /** With `{name}` for each parameter. */
  path: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  answer: z.ZodType;
}

/** The platform's API. The client, the stand-in and the OpenAPI file are all built from this. */
export const endpoints = {
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    body: schemas.credentials,
    answer: schemas.session,
  },
  listShipments: {
    method: 'get',
    path: '/shipments',
    query: z.object({ scope: z.literal('today') }),
    answer: z.array(schemas.shipment),
  },
  findShipment: { method: 'get', path: '/shipments/{trackingNumber}', answer: schemas.shipment },
  currentDay: { method: 'get', path: '/workdays/current', answer: schemas.currentDay },
  listPayouts: {
    method: 'get',
    path: '/payouts',
    query: z.object({ workDayId: z.string().min(1) }),
    answer: z.array(schemas.payout),
  },
  listSettlements: { method: 'get', path: '/settlements', answer: z.array(schemas.settlement) },
  openDay: {
    method: 'post',
    path: '/workdays/open',
    body: schemas.dayOpening,
    answer: schemas.workDay,
  },
  recordOutcome: {
    method: 'post',
    path: '/delivery-events',
    body: schemas.deliveryEvent,
    answer: z.object({ event: schemas.deliveryEvent, shipment: schemas.shipment }),
  },
  addExpense: { method: 'post', path: '/expenses', body: schemas.expense, answer: schemas.expense },
  editExpense: {
    method: 'put',
    path: '/expenses/{id}',
    body: schemas.expense,
    answer: schemas.expense,
  },
  // The answer has a body even when nothing was left to delete: a login page also says 200.
  deleteExpense: {
    method: 'delete',
    path: '/expenses/{id}',
    answer: z.union([schemas.expense, z.object({ id: z.string() })]),
  },
  settle: {
    method: 'post',
    path: '/settlements',
    body: schemas.settlementRequest,
    answer: schemas.settlement,
  },
  uploadPhoto: { method: 'post', path: '/media', answer: z.object({ url: z.string().min(1) }) },
  receive: {
    method: 'post',
    path: '/warehouse/receive',
    body: schemas.scan,
    answer: schemas.shipment,
  },
  createShipment: {
    method: 'post',
    path: '/shipments',
    body: schemas.newShipment,
    answer: schemas.shipment,
  },
  listBatches: {
    method: 'get',
    path: '/intake-batches',
    query: z.object({ state: z.literal('open') }),
    answer: z.array(schemas.intakeBatch),
  },
  closeBatch: {
    method: 'post',
    path: '/intake-batches/{id}/close',
    body: schemas.batchClosing,
    answer: schemas.intakeBatch,
  },
} as const satisfies Record<string, Endpoint>;

export type Operation = keyof typeof endpoints;

export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType }
  ? z.output<E['body']>
  : undefined;

export type AnswerOf<E extends Endpoint> = z.output<E['answer']>;
