import { createApi } from '../../utils/api/client';
import { endpoints } from '../../utils/api/endpoints';
import type { Failure } from '../../utils/api/failure';
import { neededPhotos } from '../../utils/domain/courier/retention';
import { reportAs } from '../../utils/report';
import { forgetOldRows } from '../housekeeping';
import type { Thunk } from '../makeStore';
import { actionKeys } from '../persist/actions';
import { tryWrite } from '../persist/commit';
import { intakeKeys } from '../persist/intake';
import { keys, ownerOf } from '../persist/keys';
import { storeAccount } from '../persist/preferences';
import { keysUnder } from '../persist/values';
import { loadWorkspace, sweepPhotos } from '../persist/workspace';
import { selectJournal } from '../selectors/books';
import { selectSentClosings, selectSentIntake } from '../selectors/intake';
import { selectAcceptedRows } from '../selectors/runningList';
import { selectOwner } from '../selectors/session';
import { sessionEnded, signedIn, signedOut, workspaceOpened } from '../slices/session';
import type { RefreshProblem } from '../slices/sync';
import { connect, disconnect, endSession } from '../sync/connection';
import { problemOf } from '../sync/progress';

export type SignInProblem =
  'wrongCredentials' | 'disabled' | 'offline' | 'unavailable' | 'storage' | RefreshProblem;

interface SignInForm {
  companyCode: string;
  email: string;
  password: string;
}

const tidy = (text: string) => text.replace(/[\s\p{Cf}]/gu, '').toLowerCase();

const signInProblem =
  (failure: Failure): Thunk<SignInProblem> =>
  (dispatch) => {
    if (failure.type === 'unauthorised') return failure.disabled ? 'disabled' : 'wrongCredentials';
    const problem = dispatch(problemOf(failure));
    if (problem.fault === 'offline') return 'offline';
    return problem.fault === 'serverError' ? 'unavailable' : problem;
  };

/** The keys of what goes when the present user leaves: a draft, and all that the platform has too. */
const cacheKeys =
  (): Thunk<Promise<string[]>> =>
  async (_, getState, { device }) => {
    const owner = selectOwner(getState());
    if (!owner) return [];
    const state = getState();
    const sent = [...selectSentClosings(state), ...selectAcceptedRows(state)];
    const allKeys = await device.storage.getAllKeys();
    // The order matters if deleting stops half way: a batch's scans without their closing would
    // look unsent.
    return [
      keys.draft(owner),
      ...keysUnder(keys.cache(owner), allKeys),
      // The day's plan goes with its route, since a note in it may hold a phone or an address.
      ...keysUnder(keys.plan(owner), allKeys),
      ...intakeKeys(owner, selectSentIntake(state)),
      ...actionKeys(owner, sent),
    ];
  };

/** For a user who leaves the phone, and whose open form can no longer release its photo. */
const deleteStrayPhotos =
  (): Thunk<Promise<void>> =>
  async (_, getState, { device }) => {
    const [owner, isWhole] = [selectOwner(getState()), getState().disk.damagedKeys.length === 0];
    if (owner && isWhole) await sweepPhotos(device, owner, neededPhotos(selectJournal(getState())));
  };

/** Resolves to what went wrong, or to null once signed in. */
export const signIn =
  (form: SignInForm): Thunk<Promise<SignInProblem | null>> =>
  async (dispatch, getState, { device, withWriteLock }) => {
    const [companyCode, email] = [tidy(form.companyCode), tidy(form.email)];
    const body = { companyCode, email, password: form.password };
    const reply = await createApi(device)(endpoints.signIn, { body });
    if (!reply.ok) {
      const problem = dispatch(signInProblem(reply.failure));
      const known = getState().session.account;
      const isKnown = known?.companyCode === companyCode && known.email === email;
      if (problem === 'disabled' && isKnown) dispatch(endSession(true));
      return problem;
    }

    const { token, user } = reply.data;
    const owner = ownerOf(user);
    const account = { user, companyCode, email };
    return withWriteLock(async () => {
      const isSameUser = selectOwner(getState()) === owner;
      const workspace = isSameUser ? null : await loadWorkspace(device, owner);
      const leftBehind = isSameUser ? [] : await dispatch(cacheKeys());
      await device.secrets.write({ owner, token });
      await storeAccount(device, account);
      // The account has changed hands on disk, so this can no longer fail the sign-in.
      await dispatch(tryWrite(() => device.storage.removeMany(leftBehind)));

      dispatch(disconnect());
      if (workspace) {
        await dispatch(deleteStrayPhotos());
        dispatch(signedOut());
        dispatch(workspaceOpened(workspace));
      }
      dispatch(signedIn(account));
      dispatch(connect(token));
      await dispatch(forgetOldRows());
      return null;
    }).catch(reportAs('session.store', 'storage' as const));
  };

/** Removes the token and the cache. Unsent work stays for this user's return. */
export const signOut =
  (): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { device, withWriteLock }) =>
    withWriteLock(() =>
      dispatch(
        tryWrite(async () => {
          await device.secrets.clear();
          dispatch(disconnect());
          try {
            await device.storage.removeMany([keys.account, ...(await dispatch(cacheKeys()))]);
          } catch (error) {
            dispatch(sessionEnded('expired'));
            throw error;
          }
          await dispatch(deleteStrayPhotos());
          dispatch(signedOut());
        }),
      ),
    );
