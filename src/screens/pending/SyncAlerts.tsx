import { useEffect, useEffectEvent } from 'react';
import { flash } from '../../components/Flash';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectUnseenChanges } from '../../store/selectors/books';
import { isRejectedScan, type Action } from '../../utils/domain/queue/action';
import { useMessages, type Messages } from '../../utils/i18n';
import { scanRefusal } from '../shared/scanRefusal';
import { useTrouble } from '../shared/useTrouble';

function alertFor(t: Messages, action: Action): string {
  if (action.state === 'flagged') return t.pending.needsYou;
  return action.kind === 'recordOutcome'
    ? `${t.shipment.changedByOffice}: ${action.parcel.recipientName}`
    : t.settlement.refused;
}

/** Tells of trouble and of the office's changes as they happen, on whichever screen the user is. */
export function SyncAlerts({ isReceiving }: { isReceiving: () => boolean }) {
  const t = useMessages();
  const store = useAppStore();
  const unseen = useAppSelector((state) => selectUnseenChanges(state).length);
  const announceChange = useEffectEvent(() => flash('news', t.changes.routeChanged));

  useEffect(() => {
    if (unseen > 0) announceChange();
  }, [unseen]);

  useTrouble((action) => {
    if (!isRejectedScan(action)) return flash('danger', alertFor(t, action));
    const refusal = scanRefusal(t, store.getState(), action);
    // Receive has its own, louder word for it.
    if (refusal && !isReceiving()) flash('danger', `${refusal.title}, ${refusal.number}`);
  });
  return null;
}
