import type { OutcomeReport } from '../../utils/domain/courier/outcome';
import { loweredBy } from '../../utils/domain/courier/statedCash';
import { isUnresolved, parcelOf, type Parcel } from '../../utils/domain/model';
import { shipmentSubject } from '../../utils/domain/queue/kinds';
import { isoTime } from '../../utils/domain/time';
import { selectJournal } from '../selectors/books';
import { selectDay } from '../selectors/day';
import { openDayIn } from './day';
import { enqueueAll, type Work } from './enqueue';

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
const outcomeWork = ({ shipmentId, parcel, report, photoId }: OutcomeInput): Work => ({
  subject: shipmentSubject(shipmentId),
  decide({ state, user, id, now, correcting }) {
    const day = openDayIn(state);
    if (typeof day === 'string') return day;

    const { shipments, outcomes } = selectDay(state);
    const shipment = shipments.get(shipmentId);
    const isOpen = shipment !== undefined && isUnresolved(shipment);
    // Another phone's outcome, learned while the form was open, may state less cash than this one.
    const isRecorded = outcomes.has(shipmentId) && !outcomes.get(shipmentId)?.adopted;
    if (isRecorded && !isOpen && !correcting) return 'alreadyRecorded';

    const occurredAt =
      correcting?.kind === 'recordOutcome' ? correcting.payload.occurredAt : isoTime(now);
    const event = { ...report, id, ...day, shipmentId, courierId: user.id, occurredAt };
    const lowered = report.outcome === 'delivered' ? loweredBy(event, selectJournal(state)) : [];
    return {
      kind: 'recordOutcome',
      payload: lowered.length > 0 ? { ...event, replacesEventIds: lowered } : event,
      // The shipment is copied as it is now, so that only changes which the office makes later can
      // overrule this outcome.
      parcel: parcelOf(shipment ? { ...shipment, codAmount: parcel.codAmount } : parcel),
      photoId,
      correctedAfter: correcting && state.outbox.lastSeq,
    };
  },
});

/** One event for each parcel, saved all or none. */
export const recordOutcomes = (inputs: readonly OutcomeInput[]) =>
  enqueueAll(inputs.map(outcomeWork));
