import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectBatchesAtHand, type BatchProgress } from '../../../store/selectors/intake';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { useAppNavigation } from '../../shared/navigation';
import { useSelectorInFront } from '../../shared/useSelectorInFront';
import { batchMarks } from '../intake/BatchRow';

/** More would push the created shipments out of sight. Intake control lists them all. */
const SHOWN = 3;

export function OpenBatches() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const batches = useSelectorInFront(selectBatchesAtHand);
  const isLoaded = useAppSelector((state) => state.records !== null);
  const isBegun = batches.some(({ count }) => count.scanned.length > 0);
  const summary = isLoaded
    ? joined([t.warehouse.openBatches(batches.length), isBegun && t.intake.ownCount], '. ')
    : t.warehouse.intakeHint;

  return (
    <>
      <Tappable
        label={joined([t.intake.title, summary])}
        onPress={() => navigation.navigate('Batches')}
        style={[styles.row, styles.entry]}
      >
        <View style={styles.words}>
          <Text variant="title">{t.intake.title}</Text>
          <Text variant="small" color="muted">
            {summary}
          </Text>
        </View>
        <Icon name="chevron-right" size={28} color="brand" />
      </Tappable>
      {batches.slice(0, SHOWN).map((progress) => (
        <BatchLine key={progress.intake.batch.id} {...progress} />
      ))}
    </>
  );
}

function BatchLine({ intake, count: { found, expected, extra } }: BatchProgress) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { id } = intake.batch;
  const progress = joined([
    t.warehouse.found(found.length, expected.length),
    extra.length > 0 ? t.warehouse.extra(extra.length) : undefined,
  ]);
  const marks = batchMarks(t, intake);
  const share = found.length / Math.max(expected.length, 1);

  return (
    <Tappable
      label={joined([t.intake.batch(id), progress, ...marks.map(({ label }) => label)])}
      onPress={() => navigation.navigate('Batch', { id })}
      style={styles.row}
    >
      <View style={styles.headline}>
        <Text variant="strong">{t.intake.batch(id)}</Text>
        <Text color="muted">{progress}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, share === 1 && styles.full, { width: `${share * 100}%` }]} />
      </View>
      {marks.length > 0 && <Chips marks={marks} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  entry: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  track: { borderRadius: radius.round, backgroundColor: color.line },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: color.brand },
  full: { backgroundColor: color.success },
});
