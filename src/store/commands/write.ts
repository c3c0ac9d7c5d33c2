import type { Action } from '../../utils/domain/action';
import type { Thunk } from '../makeStore';
import { deleteActions, storeActions } from '../persist/actions';
import { selectObsolete, selectQueue } from '../selectors/outbox';
import { writeFailed } from '../slices/disk';
import { actionsDeleted, actionsStored } from '../slices/outbox';

// These change the outbox on disk and only then in the state. Call them inside `inTurn`.

/** Resolves to whether the write happened, and tells the courier if it did not. */
export const reported =
  (write: () => Promise<void>): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await write();
      return true;
    } catch {
      dispatch(writeFailed());
      return false;
    }
  };

export const commit =
  (owner: string, actions: Action[]): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { device }) => {
    const earlier = actions.map(({ seq }) => getState().outbox.bySeq[seq]);
    if (!(await dispatch(reported(() => storeActions(device, owner, actions))))) return false;
    dispatch(actionsStored(actions));
    for (const action of earlier) {
      if (action?.photoId) await dispatch(deleteUnusedPhoto(owner, action.photoId));
    }
    return true;
  };

export const deleteObsolete =
  (owner: string): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { device }) => {
    const obsolete = [...selectObsolete(getState())];
    if (obsolete.length === 0) return true;
    const deleted = await dispatch(reported(() => deleteActions(device, owner, obsolete)));
    if (deleted) dispatch(actionsDeleted(obsolete));
    return deleted;
  };

/** A photo that resists deletion is swept up at the next launch. */
export const deleteUnusedPhoto =
  (owner: string, id: string): Thunk<Promise<void>> =>
  async (_, getState, { device }) => {
    if (selectQueue(getState()).some(({ photoId }) => photoId === id)) return;
    await device.photos.remove(owner, id).catch(() => undefined);
  };
