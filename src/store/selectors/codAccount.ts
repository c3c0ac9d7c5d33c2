import { accountForCod } from '../../utils/domain/courier/codAccount';
import { selectActedOn } from './cash';
import { createSelector } from './createSelector';
import { selectDay } from './day';

export const selectCodAccount = createSelector([selectDay, selectActedOn], (day, actedOn) =>
  accountForCod(day, (id) => actedOn.get(id)?.codAmount),
);
