import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { StopFacts } from '../StopFacts';
import { isSameStop, type StopProps } from '../StopRow';
import { useStopSummary } from '../useStopSummary';

export const NextStop = memo(function NextStop({ id, sameDoor = [] }: StopProps) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const summary = useStopSummary([id, ...sameDoor]);
  if (!summary) return null;

  const { stop, label, amount } = summary;
  return (
    <View role="group" aria-label={t.route.next} style={styles.card}>
      <Tappable
        label={label}
        accessibilityHint={t.route.next}
        onPress={() => navigation.navigate('Shipment', { id })}
        style={styles.stop}
      >
        <View style={styles.top}>
          <Text variant="caption" color="brand" style={styles.eyebrow}>
            {t.route.next}
          </Text>
          <Text variant={amount ? 'title' : 'caption'} color={amount ? 'ink' : 'muted'}>
            {amount ?? t.shipment.nothingToCollect}
          </Text>
        </View>
        <Text variant="title">{stop.address}</Text>
        <StopFacts summary={summary} />
      </Tappable>
    </View>
  );
}, isSameStop);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    margin: space.xs,
    overflow: 'hidden',
    backgroundColor: color.surface,
    borderWidth: 2,
    borderColor: color.brand,
    borderRadius: radius.md,
  },
  stop: { flex: 1, gap: 2, paddingHorizontal: space.md - 2, paddingVertical: space.sm - 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
