import type { Mark } from '../../components/Chips';
import { statusMark, unsentMark } from '../../components/marks';
import type { Stop } from '../../store/selectors/route';
import type { Shipment } from '../../utils/domain/model';
import type { Messages } from '../../utils/i18n';

/** What a row and a card say about a stop besides its address. */
export function stopMarks(t: Messages, stop: Shipment & Partial<Stop>): Mark[] {
  const marks: Mark[] = [];
  // The status of a withdrawn shipment is some other courier's.
  if (!stop.withdrawn) marks.push(statusMark(t, stop.status));
  if (stop.type !== 'standard') {
    const icon = stop.type === 'exchange' ? 'swap-horizontal-bold' : 'arrow-u-left-top-bold';
    marks.push({ icon, tone: 'signal', label: t.shipment[stop.type] });
  }
  if (stop.attemptCount > 0) {
    marks.push({
      icon: 'repeat',
      tone: 'warning',
      label: t.shipment.attempt(stop.attemptCount + 1),
    });
  }
  if (stop.changedByOffice) {
    marks.push({ icon: 'office-building', tone: 'danger', label: t.shipment.changedByOffice });
  }
  if (stop.unsent) marks.push(unsentMark(t, stop.unsent));
  return marks;
}
