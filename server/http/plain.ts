import * as z from 'zod';
import type { User } from '../../src/utils/domain/model';
import { dayClosed, daysOf, openDay, ownDay, unclosedDay } from '../platform/days';
import { dayHolding } from '../platform/expenses';
import { notFound } from '../platform/refusal';
import { settle, sumsOf } from '../platform/settlements';
import { recordOutcome, todaysShipments } from '../platform/shipments';
import { timestamp, type Platform } from '../platform/state';
import { full, type Call, type Dialect, type Route } from './full';
import { checked, parseJson } from './input';

const AMOUNTS = new Set([
  ...['amount', 'codAmount', 'codCollected'],
  ...['takings', 'expensesTotal', 'payoutsTotal', 'cashToHandOver'],
]);
const OPTIONAL_FIELDS = new Set([
  'contentsNote',
  'senderName',
  'sequence',
  'unacceptedCash',
  'message',
]);

/** What the stand-in's schemas need, and a request with only the required fields lacks. */
const IMPLIED: Partial<Record<Route, object>> = {
  recordOutcome: { workDayId: 'ignored' },
  settle: { unacceptedCash: [] },
};

/** Leaves a number that is not whole cents as it is, for the schema to refuse. */
function asDecimal(key: string, value: unknown) {
  const text = AMOUNTS.has(key) && typeof value === 'number' && value.toFixed(2);
  return text && Number(text) === value ? text : value;
}

const fieldsOf = (text: string) => checked(z.looseObject({}), parseJson(text, asDecimal));

function eventsOfToday(platform: Platform, courier: User) {
  const open = unclosedDay(platform, courier);
  const date = timestamp(platform).slice(0, 10);
  return daysOf(platform, courier)
    .filter(({ pastMidnight }) => !pastMidnight)
    .flatMap((day) =>
      day.events.filter(({ syncedAt }) => day === open || syncedAt?.startsWith(date)),
    );
}

/** The latest unclosed day. A closed one stands in, so that the rules give their usual 409. */
function dayOfEvents(platform: Platform, courier: User) {
  const days = daysOf(platform, courier).map(({ workDay }) => workDay);
  const day = days.filter(({ state }) => state === 'open').pop() ?? days.pop();
  if (!day) throw dayClosed();
  return day;
}

function requireExpense(platform: Platform, { user, param }: Call) {
  if (!dayHolding(platform, user, param('id'))) throw notFound('expense');
}

function noSuchRoute(): never {
  throw notFound('route');
}

const handlers: Dialect['handlers'] = {
  ...full.handlers,
  listShipments: (platform, { user }) =>
    todaysShipments(platform, user, eventsOfToday(platform, user)),
  currentDay(platform, { user }) {
    const day = unclosedDay(platform, user);
    if (!day) throw notFound('work day');
    return day.workDay;
  },
  listSettlements: noSuchRoute,
  reopen: noSuchRoute,
  openDay: (platform, { user, body }) =>
    unclosedDay(platform, user)?.workDay ??
    openDay(platform, user, { ...body, id: platform.newId() }),
  recordOutcome(platform, { user, body }) {
    const workDayId = dayOfEvents(platform, user).id;
    const ignored = { paidBefore: undefined, replacesEventIds: undefined };
    const { event } = recordOutcome(platform, user, { ...body, ...ignored, workDayId });
    return { ...event, workDayId: undefined };
  },
  editExpense(platform, call) {
    requireExpense(platform, call);
    return full.handlers.editExpense(platform, call);
  },
  deleteExpense(platform, call) {
    requireExpense(platform, call);
    full.handlers.deleteExpense(platform, call);
  },
  settle: (platform, { user, body }) =>
    settle(platform, user, { ...body, ...sumsOf(ownDay(platform, user, body.workDayId)) }),
  receive: (platform, call) => full.handlers.receive(platform, { ...call, scanAge: undefined }),
  findBatch: noSuchRoute,
  closeBatch: (platform, call) => void full.handlers.closeBatch(platform, call),
};

/** The same rules, as a platform might offer them that has only the contract's required part. */
export const plain: Dialect = {
  handlers,
  read: (route, text) => ({ ...IMPLIED[route], ...fieldsOf(text) }),
  write: (_, answer) =>
    JSON.stringify(answer, (key, value: unknown) => {
      if (OPTIONAL_FIELDS.has(key)) return undefined;
      return AMOUNTS.has(key) && typeof value === 'number' ? value / 100 : value;
    }) ?? '',
  keyOf({ method, body }, header, text) {
    const id = method === 'post' && body && fieldsOf(text).id;
    return typeof id === 'string' ? id : header;
  },
  needsKey: false,
  savesData: false,
};
