import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { useToday } from './device';

/** How old the list is. Tapping it refreshes, for those who cannot pull. */
export const Freshness = memo(function Freshness({ compact }: { compact?: boolean }) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const today = useToday();
  const fetchedAt = useAppSelector((state) => state.records?.fetchedAt);
  const refreshing = useAppSelector((state) => state.sync.refreshing);
  if (!fetchedAt) return null;

  const updated = t.common.updated(t.time(fetchedAt, today));
  return (
    <Tappable
      label={`${t.common.refresh}. ${updated}`}
      aria-busy={refreshing}
      onPress={() => dispatch(syncNow())}
      style={compact ? styles.compact : styles.freshness}
    >
      <Icon name={refreshing ? 'timer-sand' : 'refresh'} size={18} color="onBrandMuted" />
      <Text variant={compact ? 'bar' : 'small'} color="onBrandMuted">
        {compact ? t.shortTime(fetchedAt, today) : updated}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  compact: { alignItems: 'center' },
  freshness: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    // Keeps its full height for the thumb without spreading the band.
    marginVertical: -space.md,
  },
});
