import * as z from 'zod';
import type { Device } from '../../../utils/device/types';
import { Draft } from '../../../utils/domain/courier/books';
import { endDay, endingBy, stateOf } from '../../../utils/domain/courier/endDay';
import { sumsIn } from '../../../utils/domain/courier/cash';
import { indexHistory, type History } from '../../../utils/domain/courier/history';
import { readJournal } from '../../../utils/domain/courier/journal';
import { mergeEvents } from '../../../utils/domain/courier/reconcile/outcomes';
import { confirm } from '../../../utils/domain/courier/reconcile/resend';
import { NO_PLAN } from '../../../utils/domain/courier/plan/plan';
import { DAY_STATES, SETTLEMENT_STATES, type Records } from '../../../utils/domain/model';
import { isExpenseAction, isQueued, type Action } from '../../../utils/domain/queue/action';
import { dayNameOf } from '../../../utils/domain/queue/kinds';
import type { BundledDevice } from '../bundledStorage';
import { actionKeys, loadActions } from '../actions';
import { entriesOf, type Write } from '../entries';
import { keys } from '../keys';
import { keysUnder, setAside, unpack, type Values } from '../values';
import { stored } from '.';
import * as model from './model';

// Format 1 kept the day's acknowledged work only in its copy of the platform's records. Here that
// work becomes entries of the journal, and a settled day becomes the first of the history.

const oldHead = stored(
  z.object({
    workDay: model.dayOpening
      .extend({ courierId: z.string(), state: z.enum(DAY_STATES) })
      .nullable(),
    expenses: z.array(model.expense),
    settlement: model.settlementRequest.extend({ state: z.enum(SETTLEMENT_STATES) }).nullable(),
    payouts: z.array(model.payout).nullable(),
    fetchedAt: z.string(),
    /** The actions that had ended before these records were asked for. */
    absorbed: z.array(z.string()),
    pageCount: z.int(),
  }),
);

const oldPage = stored(
  z.object({
    shipments: z.array(model.shipment),
    events: z.array(model.deliveryEvent.extend({ syncedAt: z.string().nullish() })),
    batch: model.intakeBatch.optional(),
  }),
);

function readOldRecords(key: string, values: Values) {
  const head = unpack(oldHead, values[key]);
  if (!head) return undefined;
  const texts = Array.from({ length: head.pageCount }, (_, index) => values[`${key}/${index}`]);
  const pages = texts.flatMap((text) => unpack(oldPage, text) ?? []);
  if (pages.length < head.pageCount) return undefined;
  return {
    ...head,
    shipments: pages.flatMap(({ shipments }) => shipments),
    events: pages.flatMap(({ events }) => events),
    batches: pages.flatMap(({ batch }) => batch ?? []),
  };
}

type OldRecords = NonNullable<ReturnType<typeof readOldRecords>>;

/** The platform's expenses go below every stored action, since those are later changes to them. */
const baseExpenses = ({ expenses, fetchedAt }: OldRecords, newId: () => string) =>
  expenses.map((payload, index): Action => ({
    ...{ id: newId(), seq: index - expenses.length, createdAt: fetchedAt, attempts: 0 },
    kind: 'editExpense',
    payload,
    state: 'acknowledged',
    adopted: true,
  }));

const isSettlement = (action: Action): action is Action<'settle'> =>
  action.kind === 'settle' && action.state === 'acknowledged';

/** What format 1 had finished with, and was about to delete. The records are newer than these. */
function spentActions({ workDay, absorbed }: OldRecords, actions: Action[]) {
  const earlier = actions.filter(isSettlement).filter((one) => dayNameOf(one) !== workDay?.id);
  const settledThrough = earlier.at(-1)?.seq ?? 0;
  const isAbsorbed = (one: Action) => one.state === 'acknowledged' && absorbed.includes(one.id);
  return actions.filter(
    (one) =>
      (!isQueued(one) && one.seq <= settledThrough) || (isExpenseAction(one) && isAbsorbed(one)),
  );
}

/** The actions of the day that the records show, under whichever name they have for it. */
function actionsOfDay({ workDay }: OldRecords, actions: Action[]) {
  const settledAt = actions.find(isSettlement)?.seq ?? Infinity;
  // While a day was open, the platform took any other opening as one more name for it.
  const isAlias = ({ kind, seq, lastError }: Action) =>
    workDay?.state === 'open' && seq < settledAt && kind !== 'settle' && lastError !== 'dayClosed';
  return actions.filter((one) => dayNameOf(one) === workDay?.id || isAlias(one));
}

function enterDay(draft: Draft, old: OldRecords) {
  if (!old.workDay) return;
  const { id, date, openedAt } = old.workDay;
  for (const action of draft.journal.actions) {
    if (dayNameOf(action) !== id) draft.update(action, { officeDayId: id });
  }
  if (!draft.journal.actions.some((one) => one.kind === 'openDay' && one.payload.id === id)) {
    draft.adopt(id, { kind: 'openDay', payload: { id, date, openedAt } });
  }
  mergeEvents(draft, old.events, new Map(old.shipments.map((one) => [one.id, one])));

  const { settlement } = old;
  const own = draft.journal.settlements.find(
    (one) => one.id === settlement?.id || one.state === 'acknowledged',
  );
  if (own) confirm(draft, own);
  if (settlement) {
    endDay(draft, { id: settlement.id, state: stateOf(settlement), sums: sumsIn(settlement) });
  } else if (own) {
    endDay(draft, endingBy(own));
  }
}

/**
 * Format 1 asked the recipient to pay again for a parcel whose cash had been handed over as
 * unaccepted. So the amount of such a delivery is new cash, on top of `paidBefore`.
 */
function restateAsNewCash(actions: Action[], history: History): Action[] {
  const journal = readJournal(actions, history);
  return journal.outcomes.flatMap((action) => {
    const paidBefore = history.parcels.get(action.payload.shipmentId)?.carried;
    const isNew = paidBefore && journal.isCurrent(action);
    return isNew ? { ...action, payload: { ...action.payload, paidBefore } } : [];
  });
}

function convert(old: OldRecords, actions: Action[], lastSeq: number, device: Device): Write {
  const { shipments, batches, fetchedAt, workDay } = old;
  const payouts = workDay && old.payouts && { workDayId: workDay.id, list: old.payouts };
  const records: Records = { shipments, unreadable: [], payouts, batches, fetchedAt };
  const bases = baseExpenses(old, device.newId);
  const books = {
    courierId: workDay?.courierId ?? '',
    actions: [...bases, ...actionsOfDay(old, actions)],
    lastSeq,
    history: indexHistory([]),
    changes: [],
    records,
  };
  const draft = new Draft(books, device.clock.now(), device.newId);
  enterDay(draft, old);

  const { actions: amended, days } = draft.amendment;
  const all = new Map([...bases, ...actions, ...amended].map((action) => [action.seq, action]));
  const restated = restateAsNewCash([...all.values()], draft.history);
  return { actions: [...bases, ...amended, ...restated], days, records };
}

/** Resolves to the number of values that could not be read. A kill at any point loses nothing. */
export async function migrateFromFormat1(device: BundledDevice, owner: string, allKeys: string[]) {
  const { storage } = device;
  const key = keys.format1Records(owner);
  const oldKeys = keysUnder(key, allKeys);

  if (keysUnder(keys.cache(owner), allKeys).length === 0) {
    const values = await storage.getMany(oldKeys);
    const old = readOldRecords(key, values);
    if (!old) {
      await setAside(device, values);
      return 1;
    }
    const { actions, lastSeq } = await loadActions(device, owner, allKeys);
    const spent = spentActions(old, actions);
    await storage.removeMany(actionKeys(owner, spent));
    const kept = actions.filter((action) => !spent.includes(action));
    const write = convert(old, kept, lastSeq, device);
    await storage.setMany(
      entriesOf(owner, write, { days: [], changes: [], records: null, plan: NO_PLAN }),
    );
  }
  await storage.removeMany(oldKeys);
  return 0;
}
