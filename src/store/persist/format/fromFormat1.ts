import * as z from 'zod';
import type { Device } from '../../../utils/device/types';
import { Draft } from '../../../utils/domain/courier/books';
import { endDay, endingBy, stateOf } from '../../../utils/domain/courier/endDay';
import { sumsIn } from '../../../utils/domain/courier/cash';
import { indexHistory } from '../../../utils/domain/courier/history';
import { settlementsIn } from '../../../utils/domain/courier/journal';
import { mergeEvents } from '../../../utils/domain/courier/reconcile/outcomes';
import { followSettlement } from '../../../utils/domain/courier/reconcile/pastDays';
import { DAY_STATES, SETTLEMENT_STATES, type Records } from '../../../utils/domain/model';
import { isExpenseAction, isQueued, type Action } from '../../../utils/domain/queue/action';
import { dayNameOf } from '../../../utils/domain/queue/kinds';
import { loadActions } from '../actions';
import { entriesOf } from '../entries';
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
    events: z.array(model.deliveryEvent),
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

function enterDay(draft: Draft, old: OldRecords) {
  const { workDay, settlement } = old;
  if (!workDay) return;
  const { id, date, openedAt } = workDay;
  const { actions } = draft.journal;
  const openings = actions.filter((action) => action.kind === 'openDay');
  const names = new Set(openings.map(({ payload }) => payload.id));

  // While a day was open on the platform, it took every other opening as a name for that day.
  if (workDay.state !== 'closed') {
    for (const action of actions) {
      const name = dayNameOf(action);
      const isAlias = action.kind === 'openDay' || (name && !names.has(name));
      if (isAlias && name !== id && action.lastError !== 'dayClosed') {
        draft.update(action, { officeDayId: id });
      }
    }
  }
  if (!names.has(id)) draft.adopt(id, { kind: 'openDay', payload: { id, date, openedAt } });
  if (draft.journal.openDayId === id) {
    mergeEvents(draft, old.events, new Map(old.shipments.map((one) => [one.id, one])));
  }
  if (settlement && draft.journal.openDayId === id) {
    endDay(draft, { id: settlement.id, state: stateOf(settlement), sums: sumsIn(settlement) });
  } else if (settlement) {
    followSettlement(draft, settlement);
  }
}

function convert(
  owner: string,
  old: OldRecords,
  actions: Action[],
  lastSeq: number,
  device: Device,
) {
  const { shipments, batches, fetchedAt, workDay } = old;
  const payouts = workDay && old.payouts && { workDayId: workDay.id, list: old.payouts };
  const records: Records = { shipments, unreadable: [], payouts, batches, fetchedAt };
  const bases = baseExpenses(old, device.newId);
  const draft = new Draft(
    {
      courierId: workDay?.courierId ?? '',
      actions: [...bases, ...actions],
      lastSeq,
      history: indexHistory([]),
      changes: [],
      records,
    },
    device.clock.now(),
    device.newId,
  );

  // The records are newer than an expense's absorbed changes, which were about to be deleted.
  for (const action of actions.filter(isExpenseAction)) {
    const isAbsorbed = action.state === 'acknowledged' && old.absorbed.includes(action.id);
    if (isAbsorbed) draft.update(action, { state: 'discarded' });
  }
  enterDay(draft, old);
  for (const settle of settlementsIn(draft.journal)) {
    if (settle.payload.id === old.settlement?.id && isQueued(settle)) {
      draft.update(settle, { state: 'acknowledged' });
    } else if (settle.state === 'acknowledged' && draft.journal.isCurrent(settle)) {
      endDay(draft, endingBy(settle));
    }
  }
  const { actions: amended, ...rest } = draft.amendment;
  const write = { ...rest, actions: [...bases, ...amended], records };
  return entriesOf(owner, write, { days: [], changes: [], records: null });
}

/** Resolves to the number of values that could not be read. A kill at any point loses nothing. */
export async function migrateFromFormat1(device: Device, owner: string, allKeys: string[]) {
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
    await storage.setMany(convert(owner, old, actions, lastSeq, device));
  }
  await storage.removeMany(oldKeys);
  return 0;
}
