import { batchIdOf, isQueued, isTransient, type Action } from '../../utils/domain/queue/action';
import { DAY, policyOf, subjectOf, subjectsOf } from '../../utils/domain/queue/kinds';
import { awaitsItsScans, awaitsOpening } from '../../utils/domain/queue/order';
import { backoffMs, SLOW_RETRY_MS } from '../../utils/domain/queue/retry';
import type { Thunk } from '../makeStore';
import { selectAwaitsUndo } from '../selectors/mending';
import { selectFlaggedCount, selectQueue, selectQueuedOpenings } from '../selectors/outbox';
import type { Link } from '../services';
import { actionWith } from '../slices/outbox';
import { createPause, type Pause } from './pause';
import { createProbes } from './probes';
import type { Refresher } from './refresher';
import { send } from './send';
import { createUploader, needsUpload } from './uploader';

interface Loop {
  link: Link;
  refresher: Refresher;
  maySend(): boolean;
  wake(): void;
}

export interface Sender {
  /** The wait of the first action in line. */
  backoff: Pause;
  /** With `retriesAll`, each flagged action is tried, however many of them fail. */
  sendWhatIsDue(retriesAll: boolean): Promise<void>;
  skipPauses(): void;
  restartHungUploads(): void;
  stop(): void;
}

/** What an action's turn means for those behind it. */
type Turn = 'done' | 'holdsItsSubjects' | 'holdsAll';

/** Walks down the queue. A waiting action stops the walk, and any other holds only its subjects. */
export const createSender =
  ({ link, refresher, maySend, wake }: Loop): Thunk<Sender> =>
  (dispatch, getState, { device: { clock } }) => {
    const uploader = dispatch(createUploader(link, wake, afterLateUpload));
    const backoff = createPause(clock, wake);
    const flaggedRetry = createPause(clock, wake);
    const probes = createProbes();

    function afterLateUpload(action: Action | null) {
      const hasFailed = action?.lastError && needsUpload(action);
      if (!hasFailed) flaggedRetry.skip();
      else if (link.isLive() && action.state === 'waiting') backoff.start(backoffMs(action));
      wake();
    }

    async function attempt(queued: Action) {
      const action = needsUpload(queued) ? await uploader.upload(queued) : queued;
      const isReady = action && action !== 'overdue' && !needsUpload(action) && isQueued(action);
      return isReady ? dispatch(send(link, action)) : action;
    }

    async function takeTurn(action: Action): Promise<Turn> {
      if (selectAwaitsUndo(getState(), action.id)) return 'holdsAll';
      if (action.state === 'waiting' && !backoff.isOver()) return 'holdsAll';
      const sent = await attempt(action);
      if (!link.isLive()) return 'holdsAll';
      if (sent === 'overdue') return 'holdsItsSubjects';
      if (!sent) {
        backoff.start(SLOW_RETRY_MS);
        return 'holdsAll';
      }

      const isAnswered = !isTransient(sent.lastError);
      const changesMore = sent.resent || policyOf(sent).refreshWhen.includes(sent.state);
      if (isAnswered && changesMore) refresher.request('full');
      // A corrected closing is ahead of its scans in the queue, so it needs another walk once they
      // are sent.
      if (isAnswered && batchIdOf(sent)) wake();
      if (!isQueued(sent)) {
        // This walk may have passed over a correction that awaited the opening.
        if (subjectOf(sent) === DAY) wake();
        return 'done';
      }
      if (sent.state === 'waiting') backoff.start(backoffMs(sent));
      else if (action.state === 'flagged' && !isAnswered) probes.failed(sent);
      // A row of timeouts must not keep a refresh waiting for minutes.
      if (maySend() && !isAnswered) await refresher.runIfDue();
      return sent.state === 'waiting' ? 'holdsAll' : 'holdsItsSubjects';
    }

    const isBlocked = (action: Action) =>
      awaitsOpening(action, selectQueuedOpenings(getState())) ||
      (action.kind === 'closeBatch' && awaitsItsScans(action, selectQueue(getState()))) ||
      (needsUpload(action) && !uploader.hasRoomFor(action));

    async function walk(mayProbe: (flagged: Action) => boolean) {
      const held = new Set<string>();
      for (const { seq } of selectQueue(getState())) {
        const action = actionWith(getState().outbox, seq);
        if (!maySend() || held.has(DAY)) return;
        if (!action || !isQueued(action) || held.has(subjectOf(action))) continue;

        const mustWait = isBlocked(action) || (action.state === 'flagged' && !mayProbe(action));
        const turn = mustWait ? 'holdsItsSubjects' : await takeTurn(action);
        if (turn === 'holdsAll') return;
        if (turn === 'holdsItsSubjects') subjectsOf(action).forEach((one) => held.add(one));
      }
    }

    function skipPauses() {
      backoff.skip();
      flaggedRetry.skip();
    }

    return {
      backoff,
      async sendWhatIsDue(retriesAll) {
        if (!flaggedRetry.isOver()) return walk(() => false);
        probes.startRound();
        await walk((one) => isTransient(one.lastError) && (retriesAll || probes.allows(one)));
        if (link.isLive() && selectFlaggedCount(getState()) > 0) flaggedRetry.start(SLOW_RETRY_MS);
      },
      skipPauses,
      restartHungUploads: uploader.restartIfHung,
      stop() {
        uploader.stop();
        skipPauses();
      },
    };
  };
