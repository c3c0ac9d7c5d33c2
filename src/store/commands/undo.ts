import { removalsAmong, withChanges } from '../../utils/domain/courier/changes';
import { commit, deleteUnusedPhoto, forgetActions } from '../persist/commit';
import { selectDay } from '../selectors/day';
import { selectUndoableSaves } from '../selectors/mending';
import { asCurrentUser } from './enqueue';

/** Takes back a save that has never been sent, with its photo, as if it had not been made. */
export const undoSave = (saveId: string) =>
  asCurrentUser((owner) => async (dispatch, getState, services) => {
    const save = selectUndoableSaves(getState()).find(({ id }) => id === saveId);
    // The second of two taps finds the wait still running, and nothing left to undo.
    if (!save) return getState().undo.some(({ id }) => id === saveId) ? 'ignored' : 'tooLate';
    if (!(await dispatch(forgetActions(owner, save.outcomes)))) return 'storage';

    const removals = removalsAmong(save.outcomes, selectDay(getState()));
    if (removals.length > 0) {
      await dispatch(commit(owner, { changes: withChanges(getState().books.changes, removals) }));
    }
    for (const { photoId } of save.outcomes) {
      if (photoId) await dispatch(deleteUnusedPhoto(owner, photoId));
    }
    // Later work has been waiting behind it.
    services.loop?.wake();
    return 'saved';
  });
