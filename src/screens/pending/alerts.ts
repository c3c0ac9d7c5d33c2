import type { State } from '../../store/makeStore';
import { selectUnseenChanges } from '../../store/selectors/books';
import { selectFlaggedCount } from '../../store/selectors/outbox';
import { selectFlaggedOfBatch } from '../../store/selectors/runningList';
import {
  isDetailChange,
  isParcelChange,
  isRefusal,
  type Change,
} from '../../utils/domain/courier/changes';
import type { Action } from '../../utils/domain/queue/action';
import { isFlaggedRow } from '../../utils/domain/warehouse/runningList';
import type { Messages } from '../../utils/i18n';
import { scanRefusal } from '../shared/scanRefusal';
import { settlementRefusal } from '../shared/settlementRefusal';

/** A toast that shows only for as long as its message is defined. */
export interface Alert {
  kind: 'danger' | 'news';
  message(state: State): string | undefined;
}

/** A rejected outcome or expense has none here, since it is announced as a change. */
export const troubleAlert = (t: Messages, action: Action): Alert => ({
  kind: 'danger',
  message(state) {
    if (action.state === 'flagged') {
      return selectFlaggedCount(state) > 0 ? t.pending.needsYou : undefined;
    }
    if (action.kind === 'settle') return settlementRefusal(t, state);
    const refusal = scanRefusal(t, state, action);
    return refusal && `${refusal.title}, ${refusal.number}`;
  },
});

/** Only a batch's first flagged parcel is announced, since a truck may hold hundreds. */
export function batchAlert(
  t: Messages,
  now: State,
  scan: Action,
  batchId: string,
): Alert | undefined {
  const isFirst =
    scan.kind === 'receive' && isFlaggedRow(scan) && selectFlaggedOfBatch(now, batchId) === 1;
  const message = (state: State) =>
    selectFlaggedOfBatch(state, batchId) > 0 ? t.intake.someFlagged(batchId) : undefined;
  return isFirst ? { kind: 'danger', message } : undefined;
}

function headline(t: Messages, lead: Change, count: number): string {
  if (!isParcelChange(lead)) {
    return isRefusal(lead) ? t.changes.kind[lead.kind] : t.changes.expensesChanged;
  }
  if (lead.kind === 'reopenRefused') return `${t.mend.notReopened}: ${lead.recipientName}`;
  if (isRefusal(lead)) return `${t.shipment.changedByOffice}: ${lead.recipientName}`;
  return lead.kind === 'reopened' || (count === 1 && isDetailChange(lead))
    ? `${t.changes.kind[lead.kind]}: ${lead.recipientName}`
    : t.changes.routeChanged;
}

const isOfficeChange = (change: Change) => isParcelChange(change) && change.kind !== 'reopened';

/** For the changes that are unseen now and were not listed before, if there are any. */
export function changeAlert(t: Messages, before: Change[], now: Change[]): Alert | undefined {
  const known = new Set(before);
  const news = now.filter((change) => !known.has(change));
  const lead = news.find(isRefusal) ?? news.find(isOfficeChange) ?? news[0];
  return (
    lead && {
      kind: isRefusal(lead) ? 'danger' : 'news',
      message: (state) =>
        selectUnseenChanges(state).includes(lead) ? headline(t, lead, news.length) : undefined,
    }
  );
}
