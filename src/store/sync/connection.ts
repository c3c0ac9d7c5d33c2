import { createApi, type Api } from '../../utils/api/client';
import type { Thunk } from '../makeStore';
import { ownerOf } from '../persist/keys';
import { selectUser } from '../selectors/session';
import { sessionEnded, type SessionEnd } from '../slices/session';
import { startLoop } from './loop';

/** Starts syncing for the signed-in user. The token lives only here and in the Keychain. */
export const connect =
  (token: string): Thunk =>
  (dispatch, getState, services) => {
    const user = selectUser(getState());
    if (!user) return;

    const call = createApi(services.device, token);
    const api: Api = async (endpoint, input) => {
      const reply = await call(endpoint, input);
      if (!reply.ok && reply.failure.type === 'unauthorised' && loop.isLive()) {
        dispatch(endSession(reply.failure.disabled ? 'disabled' : 'expired'));
      }
      return reply;
    };
    const loop = dispatch(startLoop(ownerOf(user), api));
    services.loop = loop;
    loop.syncNow();
  };

export const disconnect = (): Thunk => (_dispatch, _getState, services) => {
  services.loop?.stop();
  services.loop = null;
};

const endSession =
  (reason: SessionEnd): Thunk =>
  (dispatch, _getState, services) => {
    dispatch(disconnect());
    dispatch(sessionEnded(reason));
    // A dead token that stays behind only meets the same answer at the next launch.
    services
      .withWriteLock(async () => (services.loop ? undefined : services.device.secrets.clear()))
      .catch(() => undefined);
  };
