import type { Device, Unsubscribe } from '../../utils/device/types';
import { reportAs } from '../../utils/report';
import type { Store, Thunk } from '../makeStore';
import { selectOwner } from '../selectors/session';
import { draftStored } from '../slices/draft';
import { deleteUnusedPhoto, tryWrite } from './commit';
import { photoOf } from './draft';
import { storedDraft } from './format/draft';
import { keys } from './keys';
import { pack } from './values';

const TYPING_MS = 400;

/** Takes the draft as it is when its turn comes, so a late write cannot bring a saved form back. */
const storeDraft =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { device: { storage }, withWriteLock }) =>
    withWriteLock(async () => {
      const [owner, { current, stored }] = [selectOwner(getState()), getState().draft];
      if (!owner || current === stored) return;

      const [key, text] = [keys.draft(owner), current && pack(storedDraft, current)];
      const write = () => (text ? storage.setMany({ [key]: text }) : storage.removeMany([key]));
      if (!(await dispatch(tryWrite(write)))) return;
      dispatch(draftStored(current));

      const formerPhoto = photoOf(stored);
      if (formerPhoto) await dispatch(deleteUnusedPhoto(owner, formerPhoto));
    }).catch(reportAs('draft.store'));

/** Keeps the open form on disk, until the returned function is called. A kill gives no warning. */
export function keepDraft(store: Store, { clock, signals }: Device): Unsubscribe {
  let before = store.getState();
  let cancelWait: Unsubscribe | undefined;

  function storeNow() {
    cancelWait?.();
    cancelWait = undefined;
    void store.dispatch(storeDraft());
  }

  function follow() {
    const [was, now] = [before, store.getState()];
    before = now;
    const { current, stored } = now.draft;
    // A write that failed is tried again with the next entry, or the next change to the outbox.
    if (current === stored || (current === was.draft.current && now.outbox === was.outbox)) return;
    const isOnlyText = current?.form && photoOf(current) === photoOf(stored);
    if (isOnlyText) cancelWait ??= clock.after(TYPING_MS, storeNow);
    else storeNow();
  }

  const stops = [store.subscribe(follow), signals.onBackground(storeNow), () => cancelWait?.()];
  return () => stops.forEach((stop) => stop());
}
