import { useEffect } from 'react';
import { flash } from '../../components/Flash';
import { useAppStore } from '../../store/hooks';
import type { State } from '../../store/makeStore';
import { selectActions } from '../../store/selectors/outbox';
import type { Action } from '../../utils/domain/action';
import { useMessages, type Messages } from '../../utils/i18n';

const isTrouble = ({ state }: Action) => state === 'rejected' || state === 'flagged';

function alertFor(t: Messages, action: Action): string {
  if (action.state === 'flagged') return t.pending.needsYou;
  return action.kind === 'recordOutcome'
    ? `${t.shipment.changedByOffice}: ${action.parcel.recipientName}`
    : t.settlement.refused;
}

/** Tells of trouble and of the office's changes as they happen, on whichever screen the courier is. */
export function SyncAlerts() {
  const t = useMessages();
  const store = useAppStore();

  useEffect(() => {
    let before: State = store.getState();
    return store.subscribe(() => {
      const [was, now] = [before, store.getState()];
      before = now;
      const { routeChange } = now.sync;
      const hasChanges = routeChange.added.length + routeChange.removed.length > 0;
      if (hasChanges && routeChange !== was.sync.routeChange) flash('news', t.route.changed);
      if (now.outbox === was.outbox) return;
      const news = selectActions(now).find((action) => {
        const earlier = was.outbox.bySeq[action.seq];
        return isTrouble(action) && earlier?.id === action.id && earlier.state !== action.state;
      });
      if (news) flash('danger', alertFor(t, news));
    });
  }, [store, t]);

  return null;
}
