import type { Mark } from '../../components/Chips';
import { reopenedMark, statusMark, typeMarks, unsentMark } from '../../components/marks';
import type { Stop } from '../../store/selectors/route';
import { isDetailChange, type ParcelChange } from '../../utils/domain/courier/changes';
import type { LaterDetails } from '../../utils/domain/courier/plan/plan';
import { isUnresolved, type Shipment } from '../../utils/domain/model';
import type { Messages } from '../../utils/i18n';

export const officeMark = (label: string): Mark => ({
  icon: 'office-building',
  tone: 'danger',
  label,
});

function changeMarks(t: Messages, stop: Shipment, change: ParcelChange): Mark[] {
  const { kind, amounts } = change;
  if (amounts) return [officeMark(t.shipment.amountWas(t.money(amounts.was)))];
  if (kind === 'reopenRefused') return [officeMark(t.mend.notReopened)];
  if (kind === 'reopened' && isUnresolved(stop)) return [reopenedMark(t)];
  const labels: Partial<Record<ParcelChange['kind'], string>> = t.shipment.changed;
  const label = isUnresolved(stop) && labels[kind];
  if (!label) return [];
  return [{ ...officeMark(label), tone: isDetailChange(change) ? 'danger' : 'brand' }];
}

/** What a row and a card say about a stop besides its address. */
export function stopMarks(
  t: Messages,
  stop: Shipment & Partial<Stop>,
  changes: readonly ParcelChange[] = [],
): Mark[] {
  const marks: Mark[] = [];
  // The status of a withdrawn shipment is some other courier's.
  if (!stop.withdrawn) marks.push(statusMark(t, stop.status));
  marks.push(...typeMarks(t, stop));
  if (stop.attemptCount > 0) {
    marks.push({
      icon: 'repeat',
      tone: 'warning',
      label: t.shipment.attempt(stop.attemptCount + 1),
    });
  }
  if (stop.paid && !isDelivered(stop)) {
    marks.push({ icon: 'cash-check', tone: 'success', label: t.shipment.paid(t.money(stop.paid)) });
  }
  marks.push(...changes.flatMap((change) => changeMarks(t, stop, change)));
  if (stop.changedByOffice || changes.some(({ kind }) => kind === 'overruled')) {
    marks.push(officeMark(t.shipment.changedByOffice));
  }
  if (stop.unsent) marks.push(unsentMark(t, stop.unsent));
  return marks;
}

export const laterMark = (t: Messages, { time }: LaterDetails): Mark => ({
  icon: 'clock-outline',
  tone: 'warning',
  label: time ? t.later.at(time) : t.later.title,
});

/** On this courier's route, which a shipment from a lookup is not. */
export const isDelivered = ({ status, withdrawn }: Shipment & Partial<Stop>) =>
  status === 'delivered' && withdrawn === false;

/** The amount that the courier knew before the office changed it, if it did. */
export const formerAmount = (changes: readonly ParcelChange[]) =>
  changes.find(({ amounts }) => amounts)?.amounts?.was;
