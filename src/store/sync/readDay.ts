import { endpoints } from '../../utils/api/endpoints';
import type { Reply } from '../../utils/api/failure';
import type { Day } from '../../utils/domain/courier/day';
import type {
  DayReading,
  Records,
  RouteReading,
  Settlement,
  Shipment,
} from '../../utils/domain/model';
import { isDropped, isQueued } from '../../utils/domain/queue/action';
import type { State, Thunk } from '../makeStore';
import { selectJournal } from '../selectors/books';
import { selectUnaccepted } from '../selectors/cash';
import { selectDay } from '../selectors/day';
import type { Link } from '../services';

/** Each part loads on its own. One that was not asked for is absent. */
export interface Replies {
  day?: Reply<DayReading>;
  route?: Reply<RouteReading>;
  payouts?: Reply<NonNullable<Records['payouts']>>;
  settlements?: Reply<Settlement[]>;
  lookups: Shipment[];
}

/** Whether the route has the stops that the screen shows, each as the journal says it should be. */
function holdsNoSurprise({ shipments }: RouteReading, day: Day) {
  const isExpected = ({ id, status }: Shipment) => {
    const outcome = day.outcomes.get(id);
    return status === day.shipments.get(id)?.status || (outcome && isQueued(outcome));
  };
  return shipments.length === day.shipments.size && shipments.every(isExpected);
}

async function readPayouts({ api }: Link, state: State, day: Replies['day']) {
  const { opening, openDayId } = selectJournal(state);
  const current = day?.ok ? day.data.workDay : undefined;
  const isUnsent = opening && isQueued(opening) && current?.id !== openDayId;
  const workDayId = opening ? openDayId : current?.id;
  const known = state.records?.payouts?.workDayId === workDayId ? state.records?.payouts : null;
  if (!workDayId || isUnsent || (known && !opening && current?.state === 'closed'))
    return undefined;

  const reply = await api(endpoints.listPayouts, { query: { workDayId } });
  if (reply.ok) {
    const isSame = known?.list === reply.data;
    return { ok: true, data: isSame ? known : { workDayId, list: reply.data } } as const;
  }
  const isNotFound = reply.failure.type === 'refused' && reply.failure.fault === 'notFound';
  if (!isNotFound) return reply;
  // A day that the platform does not know counts as having no payouts, or it could never be
  // settled.
  const hasNone = current?.id === workDayId || opening?.resent;
  return hasNone ? ({ ok: true, data: known ?? { workDayId, list: [] } } as const) : reply;
}

/**
 * Looks up the parcels off the route whose cash this phone holds, since another phone may have
 * delivered them.
 */
async function lookUpHeldParcels({ api, isLive }: Link, state: State, route: RouteReading) {
  const held = new Set(selectUnaccepted(state).map(({ shipmentId }) => shipmentId));
  for (const { id } of route.shipments) held.delete(id);
  const journal = selectJournal(state);
  const unaccepted = [
    ...journal.outcomes.filter(isDropped),
    ...journal.reopened.map(({ outcome }) => outcome),
  ];
  const found: Shipment[] = [];
  for (const { payload, parcel } of unaccepted) {
    if (!isLive() || !parcel.trackingNumber || !held.delete(payload.shipmentId)) continue;
    const params = { trackingNumber: parcel.trackingNumber };
    const reply = await api(endpoints.findShipment, { params });
    if (reply.ok) found.push(reply.data);
    else if (reply.failure.type !== 'refused') break;
  }
  return found;
}

/** Without `isFull`, the day itself is read only if the route shows something unexpected. */
export const readDay =
  (link: Link, isFull: boolean): Thunk<Promise<Replies>> =>
  async (_, getState) => {
    const { api, isLive } = link;
    const readRoute = () => api(endpoints.listShipments, { query: { scope: 'today' } });

    if (!isFull && selectDay(getState()).workDay) {
      const route = await readRoute();
      if (!route.ok || !isLive()) return { route, lookups: [] };
      if (holdsNoSurprise(route.data, selectDay(getState()))) {
        return { route, payouts: await readPayouts(link, getState(), undefined), lookups: [] };
      }
    }

    // The day comes first, so that the rest is never older than the events that it lists.
    const day = await api(endpoints.currentDay);
    if (!isLive()) return { lookups: [] };
    const route = await readRoute();
    if (!isLive() || (!day.ok && !route.ok)) return { day, route, lookups: [] };

    const offersSettlements = day.ok && day.data.offers.includes('settlements');
    const [payouts, settlements, lookups] = await Promise.all([
      readPayouts(link, getState(), day),
      offersSettlements ? api(endpoints.listSettlements) : undefined,
      route.ok ? lookUpHeldParcels(link, getState(), route.data) : [],
    ]);
    return { day, route, payouts, settlements, lookups };
  };
