import type { Action } from '../../utils/domain/queue/action';
import type { IntakeWork } from '../../utils/domain/warehouse/intake';
import type { Thunk } from '../makeStore';
import { deleteActions, storeActions } from './actions';
import { intakeKeys } from './intake';
import { selectSentIntake } from '../selectors/intake';
import { selectObsolete, selectQueue } from '../selectors/outbox';
import { writeFailed } from '../slices/disk';
import { intakeDeleted } from '../slices/intake';
import { actionsDeleted, actionsStored } from '../slices/outbox';

// These change the disk and only then the state. Call them inside `withWriteLock`.

/** Resolves to whether the write happened, and tells the user if it did not. */
export const tryWrite =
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
    if (!(await dispatch(tryWrite(() => storeActions(device, owner, actions))))) return false;
    dispatch(actionsStored(actions));
    for (const action of earlier) {
      if (action?.photoId) await dispatch(deleteUnusedPhoto(owner, action.photoId));
    }
    return true;
  };

export const forgetActions =
  (owner: string, actions: Action[]): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { device }) => {
    if (actions.length === 0) return true;
    const deleted = await dispatch(tryWrite(() => deleteActions(device, owner, actions)));
    if (deleted) dispatch(actionsDeleted(actions));
    return deleted;
  };

export const forgetIntake =
  (owner: string, work: IntakeWork): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { device }) => {
    const doomed = intakeKeys(owner, work);
    if (doomed.length === 0) return true;
    const deleted = await dispatch(tryWrite(() => device.storage.removeMany(doomed)));
    if (deleted) dispatch(intakeDeleted(work));
    return deleted;
  };

/** A batch's scans go before its closing, which is the only proof that they were sent. */
export const deleteObsolete =
  (owner: string): Thunk<Promise<boolean>> =>
  async (dispatch, getState) =>
    (await dispatch(forgetIntake(owner, selectSentIntake(getState())))) &&
    dispatch(forgetActions(owner, [...selectObsolete(getState())]));

/** A photo that resists deletion is swept up at the next launch. */
export const deleteUnusedPhoto =
  (owner: string, id: string): Thunk<Promise<void>> =>
  async (_, getState, { device }) => {
    if (selectQueue(getState()).some(({ photoId }) => photoId === id)) return;
    await device.photos.remove(owner, id).catch(() => undefined);
  };
