import { endpoints } from '../../utils/api/endpoints';
import type { Reply } from '../../utils/api/failure';
import { mergeRoute, reconcile } from '../../utils/domain/courier/reconcile';
import type { Records } from '../../utils/domain/model';
import { isQueued } from '../../utils/domain/queue/action';
import { isoTime } from '../../utils/domain/time';
import type { Thunk } from '../makeStore';
import { commit, draftBooks, forgetOldWork } from '../persist/commit';
import { keepPlan } from '../persist/keepPlan';
import { selectJournal } from '../selectors/books';
import type { Link } from '../services';
import type { RefreshProblem } from '../slices/sync';
import { forgetSentCounting, renewResults } from './closedBatches';
import { problemOf } from './progress';
import { readDay } from './readDay';

export interface Refreshed {
  /** Absent if everything is fresh. Whatever failed to load keeps its old copy. */
  problem?: RefreshProblem;
  /** Work was queued again, since the platform seems to lack it. */
  hasQueued?: boolean;
  /** The platform does not yet show work that was sent again. */
  isAwaiting?: boolean;
}

type Refreshing = Thunk<Promise<Refreshed>>;

const NOTHING = { shipments: [], unreadable: [], payouts: null, batches: [] };
const NOT_STORED: Refreshed = { problem: { fault: 'storage' } };

const dataOf = <T>(reply: Reply<T> | undefined) => (reply?.ok ? reply.data : undefined);

export const refreshDay =
  (link: Link, isFull: boolean): Refreshing =>
  async (dispatch, getState, { device, withWriteLock }) => {
    const replies = await dispatch(readDay(link, isFull));
    const failure = [replies.route, replies.day, replies.payouts, replies.settlements]
      .flatMap((reply) => (reply?.ok === false ? reply.failure : []))
      .at(0);
    const problem = failure && dispatch(problemOf(failure));
    const [day, route, payouts] = [
      dataOf(replies.day),
      dataOf(replies.route),
      dataOf(replies.payouts),
    ];
    if (!day && !route) return { problem };

    const { opening } = selectJournal(getState());
    const refreshed = await withWriteLock(async (): Promise<Refreshed> => {
      if (!link.isLive()) return {};
      const draft = dispatch(draftBooks());
      const known = getState().records;
      const renewed = route && {
        ...NOTHING,
        ...known,
        shipments: mergeRoute(known?.shipments ?? [], route, draft.journal),
        unreadable: route.unreadable,
        fetchedAt: problem && known ? known.fetchedAt : isoTime(device.clock.now()),
      };
      const base = renewed ?? known;
      // Optional routes count only if the platform lists the day's work, which the phone needs to
      // follow a reopening.
      const offered = day && { offers: day.work ? day.offers : [] };
      const records: Records | null = base && { ...base, ...offered, ...(payouts && { payouts }) };

      const reading = {
        day,
        route: route && new Map(route.shipments.map((shipment) => [shipment.id, shipment])),
        settlements: dataOf(replies.settlements),
        lookups: replies.lookups,
      };
      const isAwaiting = reconcile(draft, reading, records);
      const { amendment } = draft;
      const write = { ...amendment, records: records ?? undefined };
      if (!(await dispatch(commit(link.owner, write)))) return NOT_STORED;
      // Old work goes only once the route is renewed. Until then a refused action may hold the
      // newest copy of its shipment.
      if (route) await dispatch(forgetOldWork(link.owner));
      await dispatch(keepPlan(link.owner));
      return { problem, isAwaiting, hasQueued: amendment.actions.some(isQueued) };
    });

    // The phone's day has just ended, and the platform's next one has yet to be read.
    const hasEnded =
      opening && selectJournal(getState()).opening?.id !== opening.id && link.isLive();
    if (!hasEnded || day?.workDay?.state !== 'open') return refreshed;
    const next = await dispatch(refreshDay(link, true));
    return { ...next, hasQueued: refreshed.hasQueued || next.hasQueued };
  };

export const refreshBatches =
  (link: Link): Refreshing =>
  async (dispatch, _getState, { device, withWriteLock }) => {
    const reply = await link.api(endpoints.listBatches, { query: { state: 'open' } });
    if (!reply.ok) return { problem: dispatch(problemOf(reply.failure)) };

    const refreshed = await withWriteLock(async () => {
      if (!link.isLive()) return {};
      const records = { ...NOTHING, batches: reply.data, fetchedAt: isoTime(device.clock.now()) };
      if (!(await dispatch(commit(link.owner, { records })))) return NOT_STORED;
      await dispatch(forgetSentCounting(link.owner));
      return {};
    });
    if (link.isLive()) await dispatch(renewResults(link));
    return refreshed;
  };
