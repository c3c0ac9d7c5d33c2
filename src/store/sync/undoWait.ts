import type { Action } from '../../utils/domain/queue/action';
import { UNDO_WAIT_MS } from '../../utils/domain/queue/retry';
import type { Thunk } from '../makeStore';
import { waitBegan, waitEnded } from '../slices/undo';

/** Call it before the actions are stored, so that the sender never sees them without their wait. */
export const beginUndoWait =
  (actions: readonly Action[]): Thunk =>
  (dispatch, _getState, { device }) => {
    const actionIds = actions.map(({ id }) => id);
    const id = actionIds[0];
    if (!id) return;
    dispatch(waitBegan({ id, actionIds }));
    device.clock.after(UNDO_WAIT_MS, () => void dispatch(endUndoWait(id)));
  };

/** Lets this save be sent, or every save. The write lock keeps it from overtaking an Undo. */
export const endUndoWait =
  (saveId?: string): Thunk<Promise<void>> =>
  (dispatch, getState, services) =>
    services.withWriteLock(async () => {
      if (getState().undo.length === 0) return;
      dispatch(waitEnded(saveId));
      services.loop?.wake();
    });
