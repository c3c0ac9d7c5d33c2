import { Draft } from '../../utils/domain/courier/books';
import { obsoleteIn } from '../../utils/domain/courier/retention';
import type { VanScan } from '../../utils/domain/courier/vanCheck';
import type { Action } from '../../utils/domain/queue/action';
import { localDate } from '../../utils/domain/time';
import type { IntakeWork } from '../../utils/domain/warehouse/intake';
import { report, reportAs } from '../../utils/report';
import type { Thunk } from '../makeStore';
import { selectBooks, selectHistory, selectJournal, selectNeededPhotos } from '../selectors/books';
import { selectDay } from '../selectors/day';
import { selectSentIntake } from '../selectors/intake';
import { selectStaleVanScans } from '../selectors/van';
import { daysDeleted } from '../slices/books';
import { writeFailed } from '../slices/disk';
import { intakeDeleted } from '../slices/intake';
import { actionsDeleted, actionWith, written } from '../slices/outbox';
import { vanScansDeleted } from '../slices/van';
import { actionKeys } from './actions';
import { entriesOf, type Write } from './entries';
import { pastDayKeys } from './history';
import { intakeKeys } from './intake';
import { vanScanKey } from './van';

// These change the disk and only then the state. Call them while holding the write lock.

type Attempt = Thunk<Promise<boolean>>;

/** Resolves to whether the write happened, and tells the user if it did not. */
export const tryWrite =
  (write: () => Promise<void>): Attempt =>
  async (dispatch) => {
    try {
      await write();
      return true;
    } catch (error) {
      report('storage.write', error);
      dispatch(writeFailed());
      return false;
    }
  };

/** Stores all of it or none. A value that breaks its schema throws, since the disk is not at fault. */
export const commit =
  (owner: string, write: Write): Attempt =>
  async (dispatch, getState, { device }) => {
    const before = getState();
    const { books, records, plan } = before;
    const entries = entriesOf(owner, write, { ...books, records, plan });
    if (!(await dispatch(tryWrite(() => device.storage.setMany(entries))))) return false;
    dispatch(written(write));

    const replaced = write.actions?.some(({ seq }) => actionWith(before.outbox, seq)?.photoId);
    if (replaced || write.days?.length) {
      for (const id of selectNeededPhotos(before)) await dispatch(deleteUnusedPhoto(owner, id));
    }
    return true;
  };

/** A working copy of the books as they are now, whose amendment can be committed. */
export const draftBooks =
  (): Thunk<Draft> =>
  (_, getState, { device }) =>
    new Draft(selectBooks(getState()), device.clock.now(), device.newId);

const remove =
  (doomed: string[]): Attempt =>
  async (dispatch, _getState, { device }) =>
    doomed.length === 0 || dispatch(tryWrite(() => device.storage.removeMany(doomed)));

export const forgetActions =
  (owner: string, actions: Action[]): Attempt =>
  async (dispatch) => {
    const deleted = await dispatch(remove(actionKeys(owner, actions)));
    if (deleted && actions.length > 0) dispatch(actionsDeleted(actions));
    return deleted;
  };

export const forgetIntake =
  (owner: string, work: IntakeWork): Attempt =>
  async (dispatch) => {
    const doomed = intakeKeys(owner, work);
    const deleted = await dispatch(remove(doomed));
    if (deleted && doomed.length > 0) dispatch(intakeDeleted(work));
    return deleted;
  };

export const forgetVanScans =
  (owner: string, scans: VanScan[]): Attempt =>
  async (dispatch) => {
    const deleted = await dispatch(remove(scans.map((scan) => vanScanKey(owner, scan))));
    if (deleted && scans.length > 0) dispatch(vanScansDeleted(scans));
    return deleted;
  };

export const forgetStaleVanScans =
  (owner: string): Attempt =>
  (dispatch, getState, { device }) =>
    dispatch(forgetVanScans(owner, selectStaleVanScans(getState(), localDate(device.clock.now()))));

/** A batch's scans go before its closing, which is the only proof that they were sent. */
export const forgetClosings =
  (owner: string, closings: Action[]): Attempt =>
  async (dispatch, getState) =>
    (await dispatch(forgetIntake(owner, selectSentIntake(getState())))) &&
    dispatch(forgetActions(owner, closings));

/**
 * A past day's actions are deleted before the day itself. Without it they would count as unsettled
 * again.
 */
export const forgetOldWork =
  (owner: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    await dispatch(forgetStaleVanScans(owner));
    const state = getState();
    const [journal, history] = [selectJournal(state), selectHistory(state)];
    const { actions, days } = obsoleteIn(journal, history, selectDay(state), device.clock.now());
    if (!(await dispatch(forgetActions(owner, actions))) || days.length === 0) return;

    const allKeys = await device.storage.getAllKeys().catch(reportAs('storage.read', []));
    const doomed = days.flatMap((day) => pastDayKeys(owner, day, allKeys));
    if (await dispatch(remove(doomed))) dispatch(daysDeleted(days));
  };

/** A photo that resists deletion is swept up at the next launch. */
export const deleteUnusedPhoto =
  (owner: string, id: string): Thunk<Promise<void>> =>
  async (_, getState, { device }) => {
    if (selectNeededPhotos(getState()).has(id)) return;
    await device.photos.remove(owner, id).catch(reportAs('photos.remove'));
  };
