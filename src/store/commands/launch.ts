import type { Unsubscribe } from '../../utils/device/types';
import type { Thunk } from '../makeStore';
import { ownerOf } from '../persist/keys';
import { loadPreferences } from '../persist/preferences';
import { loadWorkspace } from '../persist/workspace';
import { diskFailed, diskOpened } from '../slices/disk';
import { sessionEnded, signedIn, workspaceOpened } from '../slices/session';
import { languageChosen } from '../slices/settings';
import { connectivityChanged } from '../slices/sync';
import { connect, disconnect } from '../sync/connection';
import { syncNow } from './pending';

/** Restores the stored session and its work. It never waits for the network. */
export const openStorage =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { device, withWriteLock }) =>
    withWriteLock(async () => {
      if (getState().disk.phase === 'open') return;
      const { account, language, unreadable } = await loadPreferences(device);
      if (language) dispatch(languageChosen(language));

      if (account) {
        const owner = ownerOf(account.user);
        const [workspace, credentials] = await Promise.all([
          loadWorkspace(device, owner),
          // A token that cannot be read costs a sign-in and nothing else.
          device.secrets.read().catch(() => null),
        ]);
        dispatch(workspaceOpened(workspace));
        dispatch(signedIn(account));
        if (credentials?.owner === owner) dispatch(connect(credentials.token));
        else dispatch(sessionEnded('expired'));
      }
      dispatch(diskOpened({ unreadable }));
    }).catch(() => void dispatch(diskFailed()));

/** Opens storage and keeps sync in step with the phone, until the returned function is called. */
export const launch =
  (): Thunk<Unsubscribe> =>
  (dispatch, getState, { device: { signals }, withWriteLock }) => {
    void dispatch(openStorage());
    const subscriptions = [
      signals.onForeground(() => dispatch(syncNow())),
      signals.onConnectivity((online) => {
        const reconnected = online && !getState().sync.online;
        dispatch(connectivityChanged(online));
        if (reconnected) dispatch(syncNow());
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      dispatch(disconnect());
      // An opening or a sign-in that is still under way would start a loop that nothing stops.
      void withWriteLock(async () => dispatch(disconnect()));
    };
  };
