import type { Unsubscribe } from '../utils/device/types';
import { isParcelAction } from '../utils/domain/queue/action';
import { abandonedBatches, ageActions, isClosingNeeded } from '../utils/domain/warehouse/retention';
import { reportAs } from '../utils/report';
import type { State, Thunk } from './makeStore';
import { actionEntries, actionKeys, loadActions } from './persist/actions';
import { commit, forgetActions, forgetIntake } from './persist/commit';
import { keys, ownersIn } from './persist/keys';
import { selectActions } from './selectors/outbox';
import { selectOwner, selectUser } from './selectors/session';

const EVERY_MS = 5 * 60_000;

const selectOperator = (state: State) =>
  selectUser(state)?.role === 'operator' ? selectOwner(state) : null;

/** Deletes what the signed-in operator no longer needs. Call it while holding the write lock. */
export const forgetOldRows =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const owner = selectOperator(state);
    if (!owner) return;

    const { renewed, expired } = ageActions(selectActions(state), device.clock.now());
    const open = state.records?.batches ?? [];
    const unneeded = expired.filter((action) => !isClosingNeeded(action, open, state.intake));
    await dispatch(forgetActions(owner, unneeded));
    await dispatch(forgetIntake(owner, { begun: abandonedBatches(getState().intake), scans: [] }));
    if (renewed.length > 0) await dispatch(commit(owner, { actions: renewed }));
  };

/**
 * Ages the rows of operators who have signed out, so that their flagged rows do not stay for ever.
 */
const forgetRowsOfAbsent =
  (): Thunk<Promise<void>> =>
  async (_, getState, { device }) => {
    const allKeys = await device.storage.getAllKeys();
    for (const owner of ownersIn(allKeys)) {
      if (owner === selectOwner(getState())) continue;
      const { actions } = await loadActions(device, owner, allKeys);
      const { renewed, expired } = ageActions(actions.filter(isParcelAction), device.clock.now());
      if (expired.length > 0) await device.storage.removeMany(actionKeys(owner, expired));
      if (renewed.length > 0) await device.storage.setMany(actionEntries(owner, renewed));
    }
  };

/** Takes the write lock for one bundle at a time, so that a scan never waits for more. */
const bundleUp =
  (): Thunk<Promise<void>> =>
  async (_, getState, { device, withWriteLock }) => {
    const owner = selectOperator(getState());
    for (const prefix of owner ? [keys.actions(owner), keys.batchScans(owner)] : []) {
      while (await withWriteLock(() => device.storage.bundleUp(prefix)));
    }
  };

/**
 * Keeps an operator's storage small and quick to read, until the returned function is called. It
 * needs no connection and no session, and no scan sets it off.
 */
export const keepHouse =
  (): Thunk<Unsubscribe> =>
  (dispatch, getState, { device: { clock, signals }, withWriteLock }) => {
    const run = (job: () => Promise<unknown>) => void job().catch(reportAs('storage.tidy'));
    const whenOpen = (job: Thunk<Promise<void>>) =>
      withWriteLock(async () => getState().disk.phase === 'open' && dispatch(job));
    const tidy = () => run(() => whenOpen(forgetOldRows()).then(() => dispatch(bundleUp())));

    let cancelTimer = clock.after(EVERY_MS, onTimer);
    function onTimer() {
      cancelTimer = clock.after(EVERY_MS, onTimer);
      tidy();
    }

    tidy();
    const stops = [
      () => cancelTimer(),
      signals.onForeground(tidy),
      signals.onBackground(() => {
        tidy();
        run(() => whenOpen(forgetRowsOfAbsent()));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  };
