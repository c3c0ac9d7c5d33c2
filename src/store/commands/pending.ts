import { canDiscard } from '../../utils/domain/action';
import type { Thunk } from '../makeStore';
import { selectQueue } from '../selectors/outbox';
import { selectOwner } from '../selectors/session';
import type { SaveResult } from './enqueue';
import { commit } from './write';

/** Sends and refreshes now, whatever the phone believes about its connection. */
export const syncNow = (): Thunk => (_dispatch, _getState, services) => services.loop?.hurry();

/** Gives up a flagged action. It stays stored, with any cash it carried, until the day closes. */
export const discardAction =
  (id: string): Thunk<Promise<SaveResult>> =>
  async (dispatch, getState, { inTurn }) => {
    const result = await inTurn(async (): Promise<SaveResult> => {
      const owner = selectOwner(getState());
      const action = selectQueue(getState()).find((queued) => queued.id === id);
      if (!owner || !action || !canDiscard(action)) return 'ignored';
      const stored = await dispatch(commit(owner, [{ ...action, state: 'discarded' }]));
      return stored ? 'saved' : 'storage';
    });
    // It may have arrived with only its reply lost, which a refresh brings to light.
    if (result === 'saved') dispatch(syncNow());
    return result;
  };
