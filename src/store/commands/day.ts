import { DAY } from '../../utils/domain/queue/action';
import { sameTotals } from '../../utils/domain/courier/cash';
import type { ShipmentCash, Totals } from '../../utils/domain/model';
import { sumOf } from '../../utils/domain/money';
import { isoTime, localDate } from '../../utils/domain/time';
import { selectTotals, selectUnaccepted } from '../selectors/cash';
import { selectDay } from '../selectors/day';
import { selectPendingCount } from '../selectors/outbox';
import { enqueue } from './enqueue';

/** Also sends a refused opening again, with the id that the work behind it names and its date. */
export const startShift = () =>
  enqueue(DAY, ({ state, id, now, correcting }) => {
    const day = selectDay(state);
    if (correcting?.kind === 'openDay') return { kind: 'openDay', payload: correcting.payload };
    if (day.workDay && day.workDay.state !== 'closed') return 'dayAlreadyOpen';
    return { kind: 'openDay', payload: { id, date: localDate(now), openedAt: isoTime(now) } };
  });

/** The figures that the courier saw and agreed to. */
export interface Review {
  totals: Totals;
  unaccepted: ShipmentCash[];
}

export const submitSettlement = (review: Review) =>
  enqueue('settlement', ({ state, id }) => {
    const day = selectDay(state);
    if (day.workDay?.state !== 'open') return 'dayNotOpen';
    if (selectPendingCount(state) > 0) return 'queueNotEmpty';

    const totals = selectTotals(state);
    const unacceptedCash = selectUnaccepted(state);
    const isAsReviewed =
      totals !== null &&
      sameTotals(totals, review.totals) &&
      sumOf(unacceptedCash) === sumOf(review.unaccepted);
    if (!isAsReviewed) return 'totalsChanged';

    return {
      kind: 'settle',
      payload: { id, workDayId: day.workDay.id, ...totals, unacceptedCash },
    };
  });
