import { reopenedWithCash } from '../../utils/domain/courier/statedCash';
import { outcomesIn } from '../../utils/domain/courier/journal';
import { selectJournal } from './books';
import { createSelector } from './createSelector';
import { selectDay } from './day';

/**
 * The parcels whose cash is outside the takings because the courier reopened their delivery and
 * kept it, and not because the office refused anything.
 */
export const selectKeptIds = createSelector([selectDay, selectJournal], (day, journal) => {
  const deliveries = outcomesIn(journal).filter(({ payload }) => payload.outcome === 'delivered');
  return [...day.reopened].flatMap(([id, reopened]) => {
    const last = reopenedWithCash(reopened).pop()?.reopening;
    if (!last?.payload.cashHeld) return [];
    const isRestated = deliveries.some(
      (one) => one.payload.shipmentId === id && one.seq > last.seq,
    );
    return isRestated ? [] : id;
  });
});
