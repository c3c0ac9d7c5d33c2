import { createApi } from '../../utils/api/client';
import { endpoints } from '../../utils/api/endpoints';
import type { Failure } from '../../utils/api/failure';
import type { Thunk } from '../makeStore';
import { intakeKeys } from '../persist/intake';
import { keys, ownerOf } from '../persist/keys';
import { storeAccount } from '../persist/preferences';
import { recordKeys } from '../persist/records';
import { closeWorkspace, loadWorkspace } from '../persist/workspace';
import { selectSentIntake } from '../selectors/intake';
import { selectObsolete } from '../selectors/outbox';
import { selectAcceptedRows } from '../selectors/runningList';
import { selectOwner } from '../selectors/session';
import { sessionEnded, signedIn, signedOut, workspaceOpened } from '../slices/session';
import { connect, disconnect } from '../sync/connection';
import { tryWrite } from '../persist/commit';

export type SignInProblem = 'wrongCredentials' | 'disabled' | 'offline' | 'unavailable' | 'storage';

interface SignInForm {
  companyCode: string;
  email: string;
  password: string;
}

const tidy = (text: string) => text.replace(/[\s\p{Cf}]/gu, '').toLowerCase();

function signInProblem(failure: Failure): SignInProblem {
  if (failure.type === 'unauthorised') return failure.disabled ? 'disabled' : 'wrongCredentials';
  return failure.type === 'transient' && failure.fault !== 'serverError'
    ? 'offline'
    : 'unavailable';
}

/** The keys of what the present user has stored and the platform has too. */
const cacheKeys =
  (): Thunk<Promise<string[]>> =>
  async (_, getState, { device }) => {
    const owner = selectOwner(getState());
    if (!owner) return [];
    const sent = [...selectObsolete(getState()), ...selectAcceptedRows(getState())];
    // Deleting may stop half way, and each of these would count again without what follows it.
    return [
      ...intakeKeys(owner, selectSentIntake(getState())),
      ...sent.map(({ seq }) => keys.action(owner, seq)),
      ...recordKeys(owner, await device.storage.getAllKeys()),
    ];
  };

/** Deletes the present user's stray photos. Any that resist go at that user's return. */
const deleteStrayPhotos =
  (): Thunk<Promise<void>> =>
  async (_, getState, { device }) => {
    const owner = selectOwner(getState());
    if (owner) await closeWorkspace(device, owner).catch(() => undefined);
  };

/** Resolves to what went wrong, or to null once signed in. */
export const signIn =
  (form: SignInForm): Thunk<Promise<SignInProblem | null>> =>
  async (dispatch, getState, { device, withWriteLock }) => {
    const [companyCode, email] = [tidy(form.companyCode), tidy(form.email)];
    const body = { companyCode, email, password: form.password };
    const reply = await createApi(device)(endpoints.signIn, { body });
    if (!reply.ok) return signInProblem(reply.failure);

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
      return null;
    }).catch(() => 'storage' as const);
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
