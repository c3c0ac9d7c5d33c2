import type { ReopeningReport } from '../../utils/domain/courier/reopening';
import type { OutcomeAction } from '../../utils/domain/queue/action';
import { shipmentSubject } from '../../utils/domain/queue/kinds';
import { isoTime } from '../../utils/domain/time';
import { selectMending } from '../selectors/mending';
import { openDayIn } from './day';
import { enqueue } from './enqueue';

/** Takes the outcome that the courier saw, since the answer about its cash is true of no other. */
export const reopenOutcome = (
  { id: eventId, payload: { shipmentId }, parcel }: OutcomeAction,
  report: ReopeningReport,
) =>
  enqueue(shipmentSubject(shipmentId), ({ state, id, now }) => {
    const day = openDayIn(state);
    if (typeof day === 'string') return day;
    const mending = selectMending(state, shipmentId);
    if (mending?.way !== 'reopen' || mending.outcome.id !== eventId) return 'notReopenable';

    const payload = { ...report, id, ...day, eventId, shipmentId, occurredAt: isoTime(now) };
    return { kind: 'reopen', payload, parcel };
  });
