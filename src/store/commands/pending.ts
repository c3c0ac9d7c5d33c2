import { canDiscard } from '../../utils/domain/queue/action';
import type { Thunk } from '../makeStore';
import { selectQueue } from '../selectors/outbox';
import { asCurrentUser, type Command } from './enqueue';
import { commit } from '../persist/commit';

/** Sends and refreshes now, whatever the phone believes about its connection. */
export const syncNow = (): Thunk => (_dispatch, _getState, services) => services.loop?.syncNow();

/** Gives up a flagged action. It stays stored, with any cash, until its day or its list ends. */
export const discardAction =
  (id: string): Command =>
  async (dispatch, getState) => {
    const discard = asCurrentUser((owner) => async () => {
      const action = selectQueue(getState()).find((queued) => queued.id === id);
      if (!action || !canDiscard(action)) return 'ignored';
      const stored = await dispatch(commit(owner, [{ ...action, state: 'discarded' }]));
      return stored ? 'saved' : 'storage';
    });
    const result = await dispatch(discard);
    // It may have arrived with only its reply lost, which a refresh brings to light.
    if (result === 'saved') dispatch(syncNow());
    return result;
  };
