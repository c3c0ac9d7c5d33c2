import type { Api } from '../../utils/api/client';
import type { Action } from '../../utils/domain/queue/action';
import { SLOW_RETRY_MS } from '../../utils/domain/queue/retry';
import { report } from '../../utils/report';
import type { Thunk } from '../makeStore';
import { selectUnfinishedClosing } from '../selectors/intake';
import { selectQueuedOpenings } from '../selectors/outbox';
import type { Link, Reach, SyncLoop } from '../services';
import { refreshEnded, refreshRequested } from '../slices/sync';
import { createHold } from './hold';
import { storeRemainingReceipts } from './receipts';
import { createRefresher } from './refresher';
import { createSender } from './sender';

/**
 * Whether a shift's start is being sent late. The day may since have been worked on another phone.
 */
const isLateOpening = ({ lastError, resent }: Action) => lastError === 'offline' && !resent;

/** Sends and refreshes take turns in one loop, so no refresh is overtaken by a send or by another. */
export const startLoop =
  (owner: string, call: Api): Thunk<SyncLoop> =>
  (dispatch, getState) => {
    let live = true;
    let running = false;
    let woken = false;
    const requested = new Set<Reach>();

    const hold = dispatch(createHold(call, wake));
    const link: Link = { owner, api: hold.api, isLive: () => live };
    const maySend = () => live && hold.isOver();
    const refresher = dispatch(createRefresher(link, wake));
    const sender = dispatch(createSender({ link, refresher, maySend, wake }));

    async function round() {
      if (selectUnfinishedClosing(getState())) await dispatch(storeRemainingReceipts(link));
      const retriesAll = requested.has('everything');
      if (requested.size > 0) {
        sender.skipPauses();
        refresher.request(requested.has('full') || retriesAll ? 'full' : 'routine');
        requested.clear();
      }
      if (!hold.isOver()) return void dispatch(refreshEnded({ fault: 'serverError' }));

      if (sender.backoff.isOver() && selectQueuedOpenings(getState()).some(isLateOpening)) {
        refresher.request('full');
        await refresher.runIfDue();
      }
      await sender.sendWhatIsDue(retriesAll);
      if (maySend()) await refresher.runIfDue();
      // The next round tells whoever awaits a refresh that the platform has asked for a pause.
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
          if (!live) break;
          sender.backoff.start(SLOW_RETRY_MS);
          dispatch(refreshEnded({ fault: 'unexpected' }));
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
        if (reach === 'everything') sender.restartHungUploads();
        dispatch(refreshRequested());
        wake();
      },
      stop() {
        live = false;
        for (const part of [hold, refresher, sender]) part.stop();
      },
    };
  };
