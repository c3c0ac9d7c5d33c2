import type { Api } from '../../utils/api/client';
import {
  awaitsOpening,
  DAY,
  isTransient,
  isQueued,
  subjectOf,
  subjectsHeldBy,
  type Action,
} from '../../utils/domain/queue/action';
import { backoffMs, SLOW_RETRY_MS } from '../../utils/domain/queue/retry';
import type { Thunk } from '../makeStore';
import { selectFlaggedCount, selectQueue } from '../selectors/outbox';
import type { Link, SyncLoop } from '../services';
import { refreshRequested } from '../slices/sync';
import { createPause } from './pause';
import { refresh } from './refresh';
import { send } from './send';

const REFRESH_EVERY_MS = 5 * 60_000;

/** Its answer changes more than the action says: payouts, the office's shipments, open batches. */
const callsForRefresh = ({ kind, state }: Action) =>
  state === 'rejected'
    ? kind !== 'receive'
    : state === 'acknowledged' &&
      (kind === 'openDay' || kind === 'settle' || kind === 'closeBatch');

/** Sends and refreshes take turns in one loop, so no refresh is overtaken by a send or by another. */
export const startLoop =
  (owner: string, api: Api): Thunk<SyncLoop> =>
  (dispatch, getState, { device: { clock } }) => {
    let live = true;
    let running = false;
    let woken = false;
    let isSyncRequested = false;
    const link: Link = { owner, api, isLive: () => live };
    const backoff = createPause(clock, wake);
    const flaggedRetry = createPause(clock, wake);
    const nextRefresh = createPause(clock, wake);
    const skipPauses = () => [backoff, flaggedRetry, nextRefresh].forEach((pause) => pause.skip());

    async function refreshIfDue() {
      if (!live || !nextRefresh.isOver()) return;
      const fresh = await dispatch(refresh(link));
      if (live) nextRefresh.start(fresh ? REFRESH_EVERY_MS : SLOW_RETRY_MS);
    }

    /** One walk down the queue. A waiting action stops it; a flagged one holds only what depends on it. */
    async function sendWhatIsDue() {
      const retryFlagged = flaggedRetry.isOver();
      const held = new Set<string>();

      for (const { seq } of selectQueue(getState())) {
        let action = getState().outbox.bySeq[seq];
        if (!live || held.has(DAY)) return;
        if (!action || !isQueued(action) || held.has(subjectOf(action))) continue;
        if (awaitsOpening(action, selectQueue(getState()))) {
          held.add(subjectOf(action));
          continue;
        }

        const isDue =
          action.state === 'waiting'
            ? backoff.isOver()
            : retryFlagged && isTransient(action.lastError);
        if (isDue) {
          const sent: Action | null = await dispatch(send(link, action));
          if (!live) return;
          if (!sent) return backoff.start(SLOW_RETRY_MS);
          action = sent;
          if (action.state === 'waiting') backoff.start(backoffMs(action));
          if (callsForRefresh(action)) nextRefresh.skip();
          // This walk may have passed over a correction that awaited the opening.
          if (action.kind === 'openDay' && !isQueued(action)) woken = true;
          // A row of timeouts must not keep a refresh waiting for minutes.
          if (isQueued(action)) await refreshIfDue();
        }
        if (action.state === 'waiting') return;
        if (action.state === 'flagged') subjectsHeldBy(action).forEach((one) => held.add(one));
      }
    }

    async function run() {
      running = true;
      while (woken && live) {
        woken = false;
        if (isSyncRequested) skipPauses();
        isSyncRequested = false;
        const retryWasDue = flaggedRetry.isOver();
        await sendWhatIsDue();
        const anyFlagged = selectFlaggedCount(getState()) > 0;
        if (live && anyFlagged && retryWasDue) flaggedRetry.start(SLOW_RETRY_MS);
        await refreshIfDue();
      }
      running = false;
    }

    function wake() {
      woken = true;
      if (!running) void run();
    }

    return {
      ...link,
      wake,
      syncNow() {
        isSyncRequested = true;
        dispatch(refreshRequested());
        wake();
      },
      stop() {
        live = false;
        skipPauses();
      },
    };
  };
