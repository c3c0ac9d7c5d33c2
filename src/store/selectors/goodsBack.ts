import { goodsBack } from '../../utils/domain/courier/goodsBack';
import type { State } from '../makeStore';
import { selectJournal } from './books';
import { createSelector } from './createSelector';
import { selectDay } from './day';

export const selectGoodsBack = createSelector(
  [selectDay, selectJournal, (state: State) => state.books.changes],
  goodsBack,
);
