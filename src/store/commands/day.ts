import { sameSums, wireTotals, type Sums } from '../../utils/domain/courier/cash';
import { DAY } from '../../utils/domain/queue/kinds';
import { isoTime, localDate } from '../../utils/domain/time';
import type { State } from '../makeStore';
import { selectSums } from '../selectors/cash';
import { selectDay } from '../selectors/day';
import { selectPendingCount } from '../selectors/outbox';
import { enqueue } from './enqueue';

/** The id by which new work names the open day, or why there is none. */
export function openDayIn(state: State) {
  const { workDay } = selectDay(state);
  if (workDay?.state === 'open') return { workDayId: workDay.id };
  return workDay || state.records ? 'dayNotOpen' : 'dayNotLoaded';
}

/** Also sends a refused opening again, with the id that the work behind it names and its date. */
export const startShift = () =>
  enqueue(DAY, ({ state, id, now, correcting }) => {
    if (correcting?.kind === 'openDay') {
      return { kind: 'openDay', payload: correcting.payload, officeDayId: correcting.officeDayId };
    }
    if (selectDay(state).workDay) return 'dayAlreadyOpen';
    return { kind: 'openDay', payload: { id, date: localDate(now), openedAt: isoTime(now) } };
  });

/** Takes the sums that the courier saw and agreed to. */
export const submitSettlement = (reviewed: Sums) =>
  enqueue('settlement', ({ state, id }) => {
    const day = openDayIn(state);
    if (typeof day === 'string') return day;
    if (selectPendingCount(state) > 0) return 'queueNotEmpty';
    if (state.disk.damagedKeys.length > 0) return 'actionDamaged';

    const sums = selectSums(state);
    if (!sums || !sameSums(sums, reviewed)) return 'totalsChanged';
    return {
      kind: 'settle',
      payload: { id, ...day, ...wireTotals(sums), unacceptedCash: sums.unaccepted },
      settledEarlier: sums.settledEarlier || undefined,
      payouts: selectDay(state).payouts ?? undefined,
    };
  });
