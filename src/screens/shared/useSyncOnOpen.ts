import { useEffect } from 'react';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch } from '../../store/hooks';

/** The office may have added a payout, confirmed a settlement or announced a batch a minute ago. */
export function useSyncOnOpen() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(syncNow()), [dispatch]);
}
