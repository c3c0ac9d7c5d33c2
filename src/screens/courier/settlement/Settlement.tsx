import { useEffect } from 'react';
import { syncNow } from '../../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsDayOpen } from '../../../store/selectors/day';
import { Review } from './Review';
import { Submitted } from './Submitted';

export function Settlement() {
  const dispatch = useAppDispatch();
  const isDayOpen = useAppSelector(selectIsDayOpen);
  // The office may have added a payout, or confirmed the settlement, since the last refresh.
  useEffect(() => dispatch(syncNow()), [dispatch]);
  return isDayOpen ? <Review /> : <Submitted />;
}
