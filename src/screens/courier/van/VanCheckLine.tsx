import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, space, tones } from '../../../components/theme';
import { selectScannedInVan, selectVanTally } from '../../../store/selectors/van';
import type { Tally } from '../../../utils/domain/tally';
import { useMessages, type Messages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { useToday } from '../../shared/device';
import { useAppNavigation } from '../../shared/navigation';
import { useSelectorInFront } from '../../shared/useSelectorInFront';

function resultOf(t: Messages, tally: Tally | false) {
  if (!tally) return { tone: 'brand', icon: 'truck-check-outline', text: t.van.offer } as const;
  const { found, expected, missing, extra } = tally;
  const text = joined([
    t.van.loaded(found.length, expected.length),
    missing.length > 0 && t.van.missing(missing.length),
    extra.length > 0 && t.van.notMine(extra.length),
  ]);
  return missing.length + extra.length > 0
    ? ({ tone: 'warning', icon: 'alert-circle', text } as const)
    : ({ tone: 'success', icon: 'check-circle', text } as const);
}

/** Offers the van check, and gives its result once it has begun. */
export function VanCheckLine() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const today = useToday();
  const tally = useSelectorInFront(
    (state) => selectScannedInVan(state, today).size > 0 && selectVanTally(state, today),
  );
  const { tone, icon, text } = resultOf(t, tally);
  const { ink, ground } = tones[tone];

  return (
    <Tappable
      label={`${t.van.title}, ${text}`}
      onPress={() => navigation.navigate('VanCheck')}
      style={[styles.line, { backgroundColor: color[ground] }]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text variant="button" color={ink}>
          {t.van.title}
        </Text>
        <Text variant="small" color={ink}>
          {text}
        </Text>
      </View>
      <Icon name="chevron-right" color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
