import { useEffect } from 'react';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch } from '../../store/hooks';

/** The office may have added a payout, or confirmed a settlement, since the last refresh. */
export function useSyncOnOpen() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(syncNow()), [dispatch]);
}
