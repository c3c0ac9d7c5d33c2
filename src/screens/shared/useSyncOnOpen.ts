import { useEffect } from 'react';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch } from '../../store/hooks';
import { afterPaint } from '../../utils/device/afterPaint';

/** The office may have confirmed a settlement or announced a batch a minute ago. */
export function useSyncOnOpen() {
  const dispatch = useAppDispatch();
  useEffect(() => afterPaint(() => dispatch(syncNow())), [dispatch]);
}
