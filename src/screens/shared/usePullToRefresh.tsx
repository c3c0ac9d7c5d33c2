import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { color } from '../../components/theme';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The spinner answers a pull only. A refresh that the app starts does not move the list. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const [isPulled, setIsPulled] = useState(false);
  const refreshing = useAppSelector((state) => isPulled && state.sync.refreshing);
  if (isPulled && !refreshing) setIsPulled(false);

  function pull() {
    dispatch(syncNow());
    setIsPulled(true);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      colors={[color.brand]}
      tintColor={color.brand}
    />
  );
}
