import { useEffect, useEffectEvent, useRef } from 'react';
import { flash, type Toast } from '../../components/Flash';
import { useAppStore } from '../../store/hooks';
import { selectUnseenChanges } from '../../store/selectors/books';
import type { Change } from '../../utils/domain/courier/changes';
import { batchIdOf, isRejectedScan } from '../../utils/domain/queue/action';
import { useMessages } from '../../utils/i18n';
import { useTrouble } from '../shared/useTrouble';
import { batchAlert, changeAlert, troubleAlert, type Alert } from './alerts';

/** Tells of trouble and of the office's changes as they happen, on whichever screen the user is. */
export function SyncAlerts({ isReceiving }: { isReceiving: () => boolean }) {
  const t = useMessages();
  const store = useAppStore();
  const shown = useRef<{ alert: Alert; toast: Toast }>(undefined);

  function show(alert: Alert | undefined) {
    const message = alert?.message(store.getState());
    if (alert && message) shown.current = { alert, toast: flash(alert.kind, message) };
  }

  useTrouble((action) => {
    const batchId = batchIdOf(action);
    if (batchId) show(batchAlert(t, store.getState(), action, batchId));
    // Receive sounds its own alarm for a rejected scan.
    else if (!(isRejectedScan(action) && isReceiving())) show(troubleAlert(t, action));
  });

  const announce = useEffectEvent((before: Change[], now: Change[]) =>
    show(changeAlert(t, before, now)),
  );

  useEffect(() => {
    // What was listed at launch has been announced before.
    let listed = selectUnseenChanges(store.getState());
    const unsubscribe = store.subscribe(() => {
      const state = store.getState();
      const before = listed;
      listed = selectUnseenChanges(state);
      if (listed !== before) announce(before, listed);
      const { alert, toast } = shown.current ?? {};
      if (toast?.isShown() && !alert?.message(state)) toast.takeDown();
    });
    return () => {
      unsubscribe();
      shown.current?.toast.takeDown();
    };
  }, [store]);
  return null;
}
