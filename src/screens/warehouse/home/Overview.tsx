import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Band } from '../../../components/layout/Band';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space, tones, type Tone } from '../../../components/theme';
import { selectPendingCount } from '../../../store/selectors/outbox';
import { selectReceivedCount, selectRowGroups } from '../../../store/selectors/runningList';
import { useMessages } from '../../../utils/i18n';
import { useToday } from '../../shared/device';
import { useAppNavigation } from '../../shared/navigation';
import { useSelectorInFront } from '../../shared/useSelectorInFront';

/** The day's three counts, each of which opens what it counts, and the lookup. */
export function Overview() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const today = useToday();
  const received = useSelectorInFront((state) => selectReceivedCount(state, today));
  const unsent = useSelectorInFront(selectPendingCount);
  const flagged = useSelectorInFront((state) => selectRowGroups(state).flagged.length);

  return (
    <Band>
      <View style={styles.counts}>
        <Count
          wraps
          label={t.warehouse.receivedToday}
          count={received}
          onPress={() => navigation.navigate('Receive', { show: 'received' })}
        />
        <Count
          label={t.warehouse.unsent}
          count={unsent}
          alert="signal"
          onPress={() => navigation.navigate('Pending')}
        />
        <Count
          label={t.receive.counts.flagged}
          count={flagged}
          alert="danger"
          onPress={() => navigation.navigate('Receive', { show: 'flagged' })}
        />
      </View>
      <Tappable
        label={t.lookup.title}
        onPress={() => navigation.navigate('Lookup')}
        style={styles.lookup}
      >
        <Icon name="magnify" color="muted" />
        <Text variant="aside" color="muted">
          {t.lookup.title}
        </Text>
      </Tappable>
    </Band>
  );
}

interface Props {
  label: string;
  count: number;
  /** How it stands out when it is not zero. */
  alert?: Tone;
  /** Gives way on a narrow phone. The other labels are single words, which must not break. */
  wraps?: boolean;
  onPress: () => void;
}

const CALM = { ink: 'onBrand', ground: 'brandDeep' } as const;

function Count({ label, count, alert, wraps, onPress }: Props) {
  const { ink, ground } = alert && count > 0 ? tones[alert] : CALM;
  return (
    <Tappable
      label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.count, wraps && styles.wraps, { backgroundColor: color[ground] }]}
    >
      <Text variant="figure" color={ink}>
        {count}
      </Text>
      <Text variant="bar" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: space.sm },
  count: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: space.sm,
    borderRadius: radius.md,
  },
  wraps: { flexShrink: 1 },
  lookup: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: color.surface,
  },
});
