import { endpoints } from '../../utils/api/endpoints';
import { isParcelAction, isQueued } from '../../utils/domain/queue/action';
import type { Records } from '../../utils/domain/model';
import { routeChange } from '../../utils/domain/courier/routeChange';
import { isoTime } from '../../utils/domain/time';
import { deleteObsolete, tryWrite } from '../persist/commit';
import type { Thunk } from '../makeStore';
import { storeRecords } from '../persist/records';
import { selectDay } from '../selectors/day';
import { selectStoredActions } from '../selectors/outbox';
import { selectUser } from '../selectors/session';
import type { Link } from '../services';
import { recordsStored } from '../slices/records';
import { refreshEnded, routeChanged } from '../slices/sync';

type Reading = Omit<Records, 'fetchedAt' | 'absorbed'>;

const NOTHING: Reading = {
  shipments: [],
  workDay: null,
  events: [],
  expenses: [],
  settlement: null,
  payouts: [],
  batches: [],
};

/** Renews the records, and resolves to whether all of them are fresh. A failure keeps the old. */
export const refresh =
  (link: Link): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { device }) => {
    const absorbed = selectStoredActions(getState())
      .filter((action) => !isQueued(action) && !isParcelAction(action))
      .map(({ id }) => id);
    const isCourier = selectUser(getState())?.role === 'courier';
    const read = await (isCourier ? readDay(link) : readBatches(link));

    let fresh = false;
    if (read) {
      const known = getState().records;
      const knownPayouts = known?.workDay?.id === read.workDay?.id ? known?.payouts : null;
      const payouts = read.payouts ?? knownPayouts ?? null;
      const fetchedAt = isoTime(device.clock.now());
      const stored = await dispatch(adopt(link, { ...read, payouts, fetchedAt, absorbed }));
      fresh = stored && read.payouts !== null;
    }
    if (link.isLive()) dispatch(refreshEnded({ fresh }));
    return fresh;
  };

async function readDay({ api, isLive }: Link): Promise<Reading | null> {
  // The day comes first, so the shipments are never older than the events that finished them.
  const day = await api(endpoints.currentDay);
  if (!day.ok || !isLive()) return null;
  const { workDay } = day.data;
  const [shipments, payouts] = await Promise.all([
    api(endpoints.listShipments, { query: { scope: 'today' } }),
    workDay
      ? api(endpoints.listPayouts, { query: { workDayId: workDay.id } })
      : { ok: true, data: [] },
  ]);
  if (!shipments.ok) return null;
  return {
    ...NOTHING,
    ...day.data,
    shipments: shipments.data,
    payouts: payouts.ok ? payouts.data : null,
  };
}

async function readBatches({ api }: Link): Promise<Reading | null> {
  const batches = await api(endpoints.listBatches, { query: { state: 'open' } });
  return batches.ok ? { ...NOTHING, batches: batches.data } : null;
}

const adopt =
  ({ owner, isLive }: Link, records: Records): Thunk<Promise<boolean>> =>
  (dispatch, getState, { device, withWriteLock }) =>
    withWriteLock(async () => {
      // What only the old records show to be obsolete has to go before they do.
      if (!isLive() || !(await dispatch(deleteObsolete(owner)))) return false;
      const previous = getState().records;
      if (!(await dispatch(tryWrite(() => storeRecords(device, owner, records, previous))))) {
        return false;
      }
      const before = selectDay(getState());
      dispatch(recordsStored(records));
      if (previous) dispatch(routeChanged(routeChange(before, selectDay(getState()))));
      await dispatch(deleteObsolete(owner));
      return true;
    });
