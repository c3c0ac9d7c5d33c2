import { shipmentSubject } from '../../utils/domain/queue/action';
import { isUnresolved } from '../../utils/domain/model';
import type { OutcomeReport, Parcel } from '../../utils/domain/courier/outcome';
import { isoTime } from '../../utils/domain/time';
import { selectDay } from '../selectors/day';
import { enqueue } from './enqueue';

interface OutcomeInput {
  shipmentId: string;
  parcel: Parcel;
  report: OutcomeReport;
  photoId?: string;
}

/**
 * Also corrects a refused outcome. A shipment that the office changed while the form was open is
 * still recorded: the parcel has been handed over, and its cash must stay in the books.
 */
export const recordOutcome = ({ shipmentId, parcel, report, photoId }: OutcomeInput) =>
  enqueue(shipmentSubject(shipmentId), ({ state, user, id, now, correcting }) => {
    const day = selectDay(state);
    if (day.workDay?.state !== 'open') return 'dayNotOpen';

    const shipment = day.shipments.get(shipmentId);
    const hasEvent = [...day.events.values()].some((event) => event.shipmentId === shipmentId);
    const isOpen = shipment !== undefined && isUnresolved(shipment);
    if (hasEvent && !isOpen && !correcting) return 'alreadyRecorded';

    const { trackingNumber, recipientName, codAmount, type } = parcel;
    return {
      kind: 'recordOutcome',
      payload: {
        ...report,
        id,
        workDayId: day.workDay.id,
        shipmentId,
        courierId: user.id,
        occurredAt:
          correcting?.kind === 'recordOutcome' ? correcting.payload.occurredAt : isoTime(now),
      },
      parcel: { trackingNumber, recipientName, codAmount, type },
      photoId,
    };
  });
