import { createApi, type Api } from '../../utils/api/client';
import { SLOW_RETRY_MS } from '../../utils/domain/queue/retry';
import { report, reportAs } from '../../utils/report';
import type { Thunk } from '../makeStore';
import { storeAccount } from '../persist/preferences';
import { selectOwner } from '../selectors/session';
import { sessionEnded } from '../slices/session';
import { refreshEnded, signInOffered } from '../slices/sync';
import { startLoop } from './loop';

/** A proxy's sign-in page can also mean a dead session, once it comes this often in a row. */
const PAGES_BEFORE_OFFER = 6;

/** Starts syncing for the signed-in user. The token lives only here and in the Keychain. */
export const connect =
  (token: string): Thunk =>
  (dispatch, getState, services) => {
    const owner = selectOwner(getState());
    if (!owner) return;

    const call = createApi(services.device, token);
    let pagesInARow = 0;
    const api: Api = async (endpoint, input) => {
      const reply = await call(endpoint, input);
      if (!loop.isLive()) return reply;
      const failure = reply.ok ? undefined : reply.failure;
      if (failure?.type === 'unauthorised') dispatch(endSession(failure.disabled));

      const fault = failure?.type === 'transient' ? failure.fault : undefined;
      if (fault === 'garbled') pagesInARow += 1;
      else if (fault !== 'noAnswer' && fault !== 'timeout') pagesInARow = 0;
      const offersSignIn = pagesInARow >= PAGES_BEFORE_OFFER;
      if (offersSignIn !== getState().sync.offersSignIn) dispatch(signInOffered(offersSignIn));
      return reply;
    };
    const loop = dispatch(startLoop(owner, api));
    services.loop = loop;
    loop.syncNow('full');
  };

/** Connects with the stored token. Call it while holding the write lock. */
export const resumeSession = (): Thunk<Promise<void>> => async (dispatch, getState, services) => {
  const { secrets, clock } = services.device;
  dispatch(disconnect());
  try {
    const credentials = await secrets.read();
    const isOwn = credentials && credentials.owner === selectOwner(getState());
    if (isOwn) dispatch(connect(credentials.token));
    else dispatch(sessionEnded('expired'));
  } catch (error) {
    // A Keychain that fails is no reason to lock a courier with no signal out of the route.
    report('secrets.read', error);
    dispatch(refreshEnded({ fault: 'unexpected' }));
    dispatch(signInOffered(true));
    services.cancelReconnect = clock.after(SLOW_RETRY_MS, () => dispatch(reconnect()));
  }
};

/** Asks the Keychain again, if it failed the last time. */
export const reconnect = (): Thunk => (dispatch, _getState, services) =>
  void services.withWriteLock(async () => services.cancelReconnect && dispatch(resumeSession()));

export const disconnect = (): Thunk => (_dispatch, _getState, services) => {
  services.loop?.stop();
  services.loop = null;
  services.cancelReconnect?.();
  services.cancelReconnect = null;
};

export const endSession =
  (isDisabled: boolean): Thunk =>
  (dispatch, getState, services) => {
    const { device, withWriteLock } = services;
    dispatch(disconnect());
    dispatch(sessionEnded(isDisabled ? 'disabled' : 'expired'));
    // If this fails, the dead token only meets the same answer at the next launch.
    withWriteLock(async () => {
      const { account } = getState().session;
      if (services.loop || !account) return;
      if (isDisabled) await storeAccount(device, { ...account, isDisabled });
      await device.secrets.clear();
    }).catch(reportAs('session.end'));
  };
