import { reportAs } from '../../utils/report';
import type { Thunk } from '../makeStore';
import { selectOwner } from '../selectors/session';
import { deleteUnusedPhoto, tryWrite } from '../persist/commit';

/** Stores a capture for an open form. Resolves to the photo's id, or null if it could not be kept. */
export const keepPhoto =
  (capturedUri: string): Thunk<Promise<string | null>> =>
  async (dispatch, getState, { device }) => {
    const owner = selectOwner(getState());
    if (!owner) return null;
    const id = device.newId();
    return (await dispatch(tryWrite(() => device.photos.keep(owner, id, capturedUri)))) ? id : null;
  };

/** A form no longer needs this photo. It is deleted unless a queued action does. */
export const releasePhoto =
  (id: string): Thunk<Promise<void>> =>
  (dispatch, getState, { withWriteLock }) =>
    withWriteLock(async () => {
      const owner = selectOwner(getState());
      if (owner) await dispatch(deleteUnusedPhoto(owner, id));
    });

export const locatePhoto =
  (id: string): Thunk<Promise<string | null>> =>
  async (_, getState, { device }) => {
    const owner = selectOwner(getState());
    return owner ? device.photos.locate(owner, id).catch(reportAs('photos.locate', null)) : null;
  };
