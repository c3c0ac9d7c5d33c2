import type { Api } from '../../utils/api/client';
import { isQueued, isTransient, type Action } from '../../utils/domain/queue/action';
import { DAY, policyOf, subjectOf, subjectsOf } from '../../utils/domain/queue/kinds';
import { awaitsOpening } from '../../utils/domain/queue/order';
import { backoffMs, SLOW_RETRY_MS } from '../../utils/domain/queue/retry';
import { report } from '../../utils/report';
import type { Thunk } from '../makeStore';
import { selectFlaggedCount, selectQueue, selectQueuedOpenings } from '../selectors/outbox';
import type { Link, Reach, SyncLoop } from '../services';
import { refreshEnded, refreshRequested } from '../slices/sync';
import { createHold } from './hold';
import { createPause } from './pause';
import { createProbes } from './probes';
import { createRefresher } from './refresher';
import { send } from './send';
import { createUploader, needsUpload } from './uploader';

/** Sends and refreshes take turns in one loop, so no refresh is overtaken by a send or by another. */
export const startLoop =
  (owner: string, call: Api): Thunk<SyncLoop> =>
  (dispatch, getState, { device: { clock } }) => {
    let live = true;
    let running = false;
    let woken = false;
    const requested = new Set<Reach>();

    const hold = dispatch(createHold(call, wake));
    const link: Link = { owner, api: hold.api, isLive: () => live };
    const refresher = dispatch(createRefresher(link, wake));
    const uploader = dispatch(createUploader(link, afterLateUpload));
    const backoff = createPause(clock, wake);
    const flaggedRetry = createPause(clock, wake);
    const probes = createProbes();
    const maySend = () => live && hold.isOver();

    function afterLateUpload(action: Action | null) {
      const hasFailed = action?.lastError && needsUpload(action);
      if (!hasFailed) flaggedRetry.skip();
      else if (live && action.state === 'waiting') backoff.start(backoffMs(action));
      wake();
    }

    async function attempt(queued: Action) {
      const action = needsUpload(queued) ? await uploader.upload(queued) : queued;
      if (!action || action === 'overdue' || needsUpload(action) || !isQueued(action))
        return action;
      return dispatch(send(link, action));
    }

    /** One walk down the queue. A waiting action stops it; any other holds only its subjects. */
    async function sendWhatIsDue(retriesFlagged: boolean, retriesAll: boolean) {
      const held = new Set<string>();
      const holdBack = (action: Action) => subjectsOf(action).forEach((one) => held.add(one));
      if (retriesFlagged) probes.startRound();

      for (const { seq } of selectQueue(getState())) {
        const action = getState().outbox.bySeq[seq];
        if (!maySend() || held.has(DAY)) return;
        if (!action || !isQueued(action) || held.has(subjectOf(action))) continue;

        const isProbe = action.state === 'flagged';
        const mustWait =
          awaitsOpening(action, selectQueuedOpenings(getState())) ||
          (needsUpload(action) && uploader.isBusy()) ||
          (isProbe && !(retriesFlagged && isTransient(action.lastError))) ||
          (isProbe && !retriesAll && !probes.allows(action));
        if (mustWait) {
          holdBack(action);
          continue;
        }
        if (!isProbe && !backoff.isOver()) return;

        const sent = await attempt(action);
        if (!live) return;
        if (!sent) return backoff.start(SLOW_RETRY_MS);
        if (sent === 'overdue') {
          holdBack(action);
          await refresher.runIfDue();
          continue;
        }
        const isAnswered = !isTransient(sent.lastError);
        const changesMore = sent.resent || policyOf(sent).refreshWhen.includes(sent.state);
        if (isAnswered && changesMore) refresher.request('full');
        if (!isQueued(sent)) {
          // This walk may have passed over a correction that awaited the opening.
          woken ||= subjectOf(sent) === DAY;
          continue;
        }
        if (sent.state === 'waiting') backoff.start(backoffMs(sent));
        else if (isProbe && !isAnswered) probes.failed(sent);
        // A row of timeouts must not keep a refresh waiting for minutes.
        if (maySend() && !isAnswered) await refresher.runIfDue();
        if (sent.state === 'waiting') return;
        holdBack(sent);
      }
    }

    async function round() {
      const retriesAll = requested.has('everything');
      if (requested.size > 0) {
        backoff.skip();
        flaggedRetry.skip();
        refresher.request(requested.has('full') || retriesAll ? 'full' : 'routine');
        requested.clear();
      }
      if (!hold.isOver()) return void dispatch(refreshEnded({ fault: 'serverError' }));

      // A shift that was started with no signal may since have been worked on another phone.
      const isLate = ({ lastError, resent }: Action) => lastError === 'offline' && !resent;
      if (backoff.isOver() && selectQueuedOpenings(getState()).some(isLate)) {
        refresher.request('full');
        await refresher.runIfDue();
      }
      const retriesFlagged = flaggedRetry.isOver();
      await sendWhatIsDue(retriesFlagged, retriesAll);
      const anyFlagged = selectFlaggedCount(getState()) > 0;
      if (live && anyFlagged && retriesFlagged) flaggedRetry.start(SLOW_RETRY_MS);
      if (maySend()) await refresher.runIfDue();
      else woken ||= getState().sync.refreshing;
    }

    async function run() {
      running = true;
      while (woken && live) {
        woken = false;
        try {
          await round();
        } catch (error) {
          report('sync.loop', error);
          if (live) backoff.start(SLOW_RETRY_MS);
          if (live) dispatch(refreshEnded({ fault: 'unexpected' }));
        }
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
      syncNow(reach) {
        requested.add(reach);
        if (reach !== 'routine') hold.insist();
        if (reach === 'everything') uploader.restartIfHung();
        dispatch(refreshRequested());
        wake();
      },
      stop() {
        live = false;
        for (const part of [hold, refresher, uploader]) part.stop();
        backoff.skip();
        flaggedRetry.skip();
      },
    };
  };
