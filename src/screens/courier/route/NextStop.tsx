import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space, TOUCH_TARGET } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { NavigateButton } from '../shipment/NavigateButton';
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
        <View style={styles.besideNavigate}>
          <View style={styles.top}>
            <Text variant="caption" color="brand" style={styles.eyebrow}>
              {t.route.next}
            </Text>
            <Text variant={amount ? 'heading' : 'caption'} color={amount ? 'ink' : 'muted'}>
              {amount ?? t.shipment.nothingToCollect}
            </Text>
          </View>
          <Text variant="title">{stop.address}</Text>
        </View>
        <StopFacts summary={summary} />
      </Tappable>
      <View style={styles.navigate}>
        <NavigateButton iconOnly shipment={stop} />
      </View>
    </View>
  );
}, isSameStop);

const BORDER = 2;

const styles = StyleSheet.create({
  card: {
    margin: space.xs,
    borderWidth: BORDER,
    borderColor: color.brand,
    borderRadius: radius.md,
  },
  stop: { gap: space.xs, paddingHorizontal: space.md - BORDER, paddingVertical: space.sm - BORDER },
  besideNavigate: { minHeight: TOUCH_TARGET, marginRight: TOUCH_TARGET + space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.5 },
  navigate: {
    position: 'absolute',
    top: space.sm - BORDER,
    right: space.md - BORDER,
    borderRadius: radius.round,
    backgroundColor: color.brand,
  },
});
