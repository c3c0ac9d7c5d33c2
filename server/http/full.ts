import type * as z from 'zod';
import {
  SCAN_AGE_HEADER,
  type AnswerOf,
  type BodyOf,
  type Endpoint,
  type endpoints,
  type Operation,
} from '../../src/utils/api/endpoints';
import type { User } from '../../src/utils/domain/model';
import { closeBatch, findBatch, openBatches } from '../platform/batches';
import { currentDay, openDay, ownDay } from '../platform/days';
import { deleteExpense, saveExpense } from '../platform/expenses';
import { storePhoto } from '../platform/photos';
import { invalid } from '../platform/refusal';
import { refusedDeliveries } from '../platform/refusedCash';
import { recentlyReopened, reopen } from '../platform/reopenings';
import { recentSettlements, settle } from '../platform/settlements';
import { findShipment, recordOutcome, todaysShipments } from '../platform/shipments';
import type { Photo, Platform } from '../platform/state';
import { createShipment, receive } from '../platform/warehouse';
import { parseJson } from './input';

/** The operations that take a token. */
export type Route = Exclude<Operation, 'signIn'>;

export interface Call<Body = unknown> {
  user: User;
  body: Body;
  param(name: string): string;
  file?: Photo['bytes'];
  url: string;
  /** The header, as it was sent. */
  scanAge?: string;
}

type Handler<R extends Route, Answer> = (
  platform: Platform,
  call: Call<BodyOf<(typeof endpoints)[R]>>,
) => Answer;

/** How one mode of the stand-in puts the platform's rules on the wire. */
export interface Dialect {
  handlers: { [R in Route]: Handler<R, unknown> };
  /** A request's body, spelled as the contract's schema expects it. */
  read(route: Route, text: string): unknown;
  /** An answer's body. An empty one is a 204. */
  write(schema: z.ZodType, answer: unknown): string;
  /** What tells a repeated write from a new one. */
  keyOf(endpoint: Endpoint, header: string | undefined, text: string): string | undefined;
  needsKey: boolean;
  /** Offers gzip and conditional reads. */
  savesData: boolean;
}

function readScanAge(header = '0') {
  if (!/^\d{1,15}$/.test(header)) throw invalid(SCAN_AGE_HEADER, 'Expected whole milliseconds');
  return Number(header);
}

const handlers: { [R in Route]: Handler<R, AnswerOf<(typeof endpoints)[R]>> } = {
  listShipments: (platform, { user }) => todaysShipments(platform, user),
  findShipment: (platform, { user, param }) =>
    findShipment(platform, user.companyId, param('trackingNumber')),
  currentDay(platform, { user }) {
    const refused = refusedDeliveries(platform, user);
    const reopened = recentlyReopened(platform, user);
    return {
      ...currentDay(platform, user),
      ...(refused.length > 0 && { refused }),
      ...(reopened.length > 0 && { reopened }),
      offers: ['settlements', 'reopenings'],
    };
  },
  listPayouts: (platform, { user, param }) => ownDay(platform, user, param('workDayId')).payouts,
  listSettlements: (platform, { user }) => recentSettlements(platform, user),
  openDay: (platform, { user, body }) => openDay(platform, user, body),
  recordOutcome: (platform, { user, body }) => recordOutcome(platform, user, body),
  reopen: (platform, { user, body }) => reopen(platform, user, body),
  addExpense: (platform, { user, body }) => saveExpense(platform, user, body),
  editExpense(platform, { user, body, param }) {
    if (body.id !== param('id')) throw invalid('id', 'Expected the id in the path');
    return saveExpense(platform, user, body);
  },
  deleteExpense: (platform, { user, param }) => deleteExpense(platform, user, param('id')),
  settle: (platform, { user, body }) => settle(platform, user, body),
  uploadPhoto: (platform, { user, file, url }) =>
    storePhoto(platform, user, new URL('media', url).href, file),
  receive: (platform, { user, body, scanAge }) =>
    receive(platform, user, body.trackingNumber, readScanAge(scanAge)),
  createShipment: (platform, { user, body }) => createShipment(platform, user, body),
  listBatches: (platform, { user }) => openBatches(platform, user.companyId),
  findBatch: (platform, { user, param }) => findBatch(platform, user, param('id')),
  closeBatch: (platform, { user, body, param }) => closeBatch(platform, user, param('id'), body),
};

/** The whole contract, in its own spelling. */
export const full: Dialect = {
  handlers,
  read: (_, text) => parseJson(text),
  write: (schema, answer) => JSON.stringify(schema.encode(answer)),
  keyOf: (_, header) => header,
  needsKey: true,
  savesData: true,
};
