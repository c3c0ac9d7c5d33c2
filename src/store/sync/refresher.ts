import { BRIEF_PATIENCE_MS } from '../../utils/domain/courier/reconcile/resend';
import { SLOW_RETRY_MS } from '../../utils/domain/queue/retry';
import { reportAs } from '../../utils/report';
import type { Thunk } from '../makeStore';
import { selectUser } from '../selectors/session';
import type { Link } from '../services';
import { refreshEnded } from '../slices/sync';
import { createCreatedWatch } from './createdWatch';
import { createPause } from './pause';
import { refreshBatches, refreshDay, type Refreshed } from './refresh';

const REFRESH_EVERY_MS = 5 * 60_000;
/** The whole day is the largest download, and mostly repeats what the phone itself has sent. */
const WHOLE_DAY_EVERY_MS = 60 * 60_000;

const CRASHED: Refreshed = { problem: { fault: 'unexpected' } };

export interface Refresher {
  request(reach: 'routine' | 'full'): void;
  runIfDue(): Promise<void>;
  stop(): void;
}

/** Decides when the records are renewed, and how much of them. */
export const createRefresher =
  (link: Link, wake: () => void): Thunk<Refresher> =>
  (dispatch, getState, { device: { clock } }) => {
    const next = createPause(clock, wake);
    const nextWholeDay = createPause(clock, () => undefined);
    const checkCreated = dispatch(createCreatedWatch(link));

    async function refreshWarehouse() {
      const refreshed = await dispatch(refreshBatches(link));
      if (!refreshed.problem && link.isLive()) await checkCreated();
      return refreshed;
    }

    return {
      request(reach) {
        next.skip();
        if (reach === 'full') nextWholeDay.skip();
      },

      async runIfDue() {
        if (!link.isLive() || !next.isOver()) return;
        const isFull = nextWholeDay.isOver();
        const isCourier = selectUser(getState())?.role === 'courier';
        const refresh = isCourier ? dispatch(refreshDay(link, isFull)) : refreshWarehouse();
        const result = await refresh.catch(reportAs('sync.refresh', CRASHED));
        if (!link.isLive()) return;

        const { problem = null, isAwaiting, hasQueued } = result;
        dispatch(refreshEnded(problem));
        if (problem || isAwaiting) nextWholeDay.skip();
        else if (isFull) nextWholeDay.start(WHOLE_DAY_EVERY_MS);
        next.start(problem ? SLOW_RETRY_MS : isAwaiting ? BRIEF_PATIENCE_MS : REFRESH_EVERY_MS);
        if (hasQueued) wake();
      },

      stop() {
        next.skip();
        nextWholeDay.skip();
      },
    };
  };
