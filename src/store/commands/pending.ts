import { needsCorrection, type Action } from '../../utils/domain/queue/action';
import { canDiscard, policyOf } from '../../utils/domain/queue/kinds';
import { discardedWith } from '../../utils/domain/queue/order';
import { REQUEUED } from '../../utils/domain/queue/retry';
import type { Thunk } from '../makeStore';
import { commit } from '../persist/commit';
import { selectQueue } from '../selectors/outbox';
import type { Reach } from '../services';
import { reconnect } from '../sync/connection';
import { endUndoWait } from '../sync/undoWait';
import { asCurrentUser, type Command } from './enqueue';

const ROUTE_AGE_LIMIT_MS = 60_000;

/** Sends and refreshes now, whatever the phone believes about its connection. */
export const syncNow =
  (reach: Reach = 'full'): Thunk =>
  (dispatch, _getState, { loop }) =>
    loop ? loop.syncNow(reach) : dispatch(reconnect());

/** For the moment before a courier asks for money: the office may have changed the amount. */
export const refreshIfOld =
  (): Thunk =>
  (dispatch, getState, { device }) => {
    const { records, sync } = getState();
    const age = Math.abs(device.clock.now() - Date.parse(records?.fetchedAt ?? ''));
    if (age > ROUTE_AGE_LIMIT_MS && !sync.refreshing) dispatch(syncNow('routine'));
  };

/** Stores these changes to the queue, and then syncs. */
const amendQueue =
  (amend: (queue: Action[], lastSeq: number) => Action[], reach: Reach): Command =>
  async (dispatch, getState) => {
    const result = await dispatch(
      asCurrentUser((owner) => async () => {
        const actions = amend(selectQueue(getState()), getState().outbox.lastSeq);
        if (actions.length === 0) return 'ignored';
        return (await dispatch(commit(owner, { actions }))) ? 'saved' : 'storage';
      }),
    );
    dispatch(syncNow(reach));
    return result;
  };

/** After an `invalid` refusal the photo is uploaded again, since the platform may have lost it. */
const requeued = (action: Action): Action => ({
  ...action,
  ...REQUEUED,
  photoUrl: action.photoId && action.lastError === 'invalid' ? undefined : action.photoUrl,
});

const retryWhere =
  (isChosen: (action: Action) => boolean): Command =>
  (dispatch, _getState, { device }) =>
    dispatch(
      amendQueue(
        (queue, lastSeq) =>
          queue
            .filter((action) => needsCorrection(action) && isChosen(action))
            .flatMap((action, index): Action[] =>
              policyOf(action).keepsPlace
                ? [requeued(action)]
                : [
                    { ...action, state: 'discarded' },
                    { ...requeued(action), id: device.newId(), seq: lastSeq + 1 + index },
                  ],
            ),
        'everything',
      ),
    );

/** Tries a flagged action again as it is, also one that the platform refused. */
export const retry = (id: string) => retryWhere((action) => action.id === id);

export const sendAll = (): Command => (dispatch) => {
  void dispatch(endUndoWait());
  return dispatch(retryWhere(() => true));
};

/**
 * Gives up a flagged action. It stays stored, with any cash, until its day or its list ends. The
 * refresh that follows shows whether it had arrived with only its reply lost.
 */
export const discardAction = (id: string) =>
  amendQueue((queue) => {
    const action = queue.find((queued) => queued.id === id);
    const doomed = action && canDiscard(action) ? discardedWith(action, queue) : [];
    return doomed.map((one): Action => ({ ...one, state: 'discarded' }));
  }, 'full');
