import type { Unsubscribe } from '../../utils/device/types';
import { report } from '../../utils/report';
import { forgetOldRows, keepHouse } from '../housekeeping';
import type { Thunk } from '../makeStore';
import { ownerOf } from '../persist/keys';
import { loadPreferences } from '../persist/preferences';
import { loadWorkspace } from '../persist/workspace';
import { diskFailed, diskOpened } from '../slices/disk';
import { sessionEnded, signedIn, workspaceOpened } from '../slices/session';
import { languageChosen } from '../slices/settings';
import { connectivityChanged } from '../slices/sync';
import { disconnect, resumeSession } from '../sync/connection';
import { endUndoWait } from '../sync/undoWait';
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
        dispatch(workspaceOpened(await loadWorkspace(device, ownerOf(account.user))));
        dispatch(signedIn(account));
        await dispatch(forgetOldRows());
        if (account.isDisabled) dispatch(sessionEnded('disabled'));
        else await dispatch(resumeSession());
      }
      dispatch(diskOpened({ unreadable }));
    }).catch((error: unknown) => {
      report('storage.open', error);
      dispatch(diskFailed());
    });

/** Opens storage and keeps sync in step with the phone, until the returned function is called. */
export const launch =
  (): Thunk<Unsubscribe> =>
  (dispatch, getState, { device: { signals }, withWriteLock }) => {
    void dispatch(openStorage());
    const subscriptions = [
      dispatch(keepHouse()),
      signals.onForeground(() => dispatch(syncNow('routine'))),
      signals.onBackground(() => void dispatch(endUndoWait())),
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
