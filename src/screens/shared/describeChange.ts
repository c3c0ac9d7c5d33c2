import { isParcelChange, type Change } from '../../utils/domain/courier/changes';
import type { Messages } from '../../utils/i18n';

/** What happened, and to which parcel or expense. */
export function describeChange(t: Messages, change: Change): { what: string; subject: string } {
  const what = t.changes.kind[change.kind];
  if (!isParcelChange(change)) {
    return { what, subject: `${t.category[change.category]}, ${t.money(change.amount)}` };
  }
  const { recipientName, trackingNumber, amounts } = change;
  return {
    what: amounts
      ? `${what} ${t.changes.amounts(t.money(amounts.was), t.money(amounts.now))}`
      : what,
    subject: `${recipientName}, ${trackingNumber}`,
  };
}

export function changeLine(t: Messages, change: Change): string {
  const { what, subject } = describeChange(t, change);
  return `${what}:\n${subject}`;
}
