import { commit } from '../persist/commit';
import { selectNumbersToWrite } from '../selectors/issuedNumbers';
import { asCurrentUser } from './enqueue';

export const markNumberWritten = (actionId: string) =>
  asCurrentUser((owner) => async (dispatch, getState) => {
    const creation = selectNumbersToWrite(getState()).find(({ id }) => id === actionId);
    if (!creation) return 'ignored';
    const actions = [{ ...creation, isNumberWritten: true }];
    return (await dispatch(commit(owner, { actions }))) ? 'saved' : 'storage';
  });
