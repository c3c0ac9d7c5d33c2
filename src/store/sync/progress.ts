import type { Failure } from '../../utils/api/failure';
import { rejectionOf } from '../../utils/domain/courier/changes';
import { endDay, endingBy } from '../../utils/domain/courier/endDay';
import { renewedCopies } from '../../utils/domain/courier/reconcile/resend';
import type { Shipment } from '../../utils/domain/model';
import {
  isAccepted,
  isQueued,
  needsCorrection,
  stands,
  type Action,
  type Progress,
} from '../../utils/domain/queue/action';
import type { Fault } from '../../utils/domain/queue/fault';
import { afterFault } from '../../utils/domain/queue/retry';
import { startAgeing } from '../../utils/domain/warehouse/retention';
import type { State, Thunk } from '../makeStore';
import { commit, draftBooks } from '../persist/commit';
import type { Write } from '../persist/entries';
import { selectJournal } from '../selectors/books';
import type { Link } from '../services';
import { actionWith } from '../slices/outbox';

/** The action as it now stands, or null if the session ended or the disk refused the result. */
export type Sending = Thunk<Promise<Action | null>>;

/** Whether it is a reopened outcome, or the reopening of one that has itself been dropped. */
const isMoot = (state: State, { id }: Action) =>
  selectJournal(state).reopened.some(
    ({ outcome, reopening }) => outcome.id === id || (reopening.id === id && !stands(outcome)),
  );

/** An answer and what follows from it are stored together: the end of the day, or a notice. */
const writeFor =
  (current: Action, next: Action): Thunk<Write> =>
  (dispatch, getState) => {
    const endsDay = next.kind === 'settle' && next.state === 'acknowledged';
    const isNews = next.state === 'rejected' && !isMoot(getState(), next);
    const news = isNews ? rejectionOf(next) : [];
    const wasLost = isAccepted(current) && !isAccepted(next);
    const actions = [next, ...(wasLost ? renewedCopies(selectJournal(getState()), next) : [])];
    if (!endsDay && news.length === 0) return { actions };

    const draft = dispatch(draftBooks());
    for (const action of actions) draft.update(action, action);
    draft.announce(news);
    if (endsDay && selectJournal(getState()).isCurrent(next)) {
      endDay(draft, endingBy(next));
      draft.changes = [];
    }
    return draft.amendment;
  };

/** Stores a change to the action as it is by now: the user may have discarded it meanwhile. */
export const advance =
  (
    link: Link,
    { seq, id }: Action,
    change: (current: Action) => Partial<Progress> | null,
  ): Sending =>
  (dispatch, getState, { device, withWriteLock }) =>
    withWriteLock(async () => {
      const current = actionWith(getState().outbox, seq);
      if (!link.isLive() || current?.id !== id) return null;
      const progress = change(current);
      if (!progress) return current;
      const ageing = startAgeing(current, progress, device.clock.now());
      const next = { ...current, ...progress, ...ageing };
      if (!(await dispatch(commit(link.owner, dispatch(writeFor(current, next)))))) return null;

      return link.isLive() ? next : null;
    });

export const recordFault =
  (
    link: Link,
    action: Action,
    fault: Fault,
    { detail, shipment }: { detail?: string; shipment?: Shipment } = {},
  ): Sending =>
  (dispatch, getState) =>
    dispatch(
      advance(link, action, (current) => {
        if (!isQueued(current)) return null;
        const progress = afterFault(current, fault, detail);
        if (progress.state === 'rejected') return { ...progress, officeCopy: shipment };
        // Nobody should have to correct an outcome that they have since reopened.
        if (needsCorrection({ ...current, ...progress }) && isMoot(getState(), current)) {
          return { ...progress, state: 'discarded' };
        }
        const keys = Object.keys(progress) as (keyof Progress)[];
        return keys.some((key) => progress[key] !== current[key]) ? progress : null;
      }),
    );

/** What to tell the user of a failure. Without a connection, no silence is the platform's doing. */
export const problemOf =
  (failure: Failure): Thunk<{ fault: Fault; detail?: string }> =>
  (_, getState) => {
    if (failure.type === 'unauthorised') return { fault: 'notAllowed' };
    const { fault, detail } = failure;
    const isSilence = fault === 'noAnswer' || fault === 'timeout' || fault === 'garbled';
    return isSilence && !getState().sync.online ? { fault: 'offline' } : { fault, detail };
  };

export const recordFailure =
  (link: Link, action: Action, failure: Failure): Sending =>
  async (dispatch) =>
    failure.type === 'unauthorised'
      ? null
      : dispatch(recordFault(link, action, dispatch(problemOf(failure)).fault, failure));
