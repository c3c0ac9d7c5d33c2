import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Band } from '../../../components/layout/Band';
import { color, radius, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectTakings } from '../../../store/selectors/cash';
import { selectStatusCounts } from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';
import { Freshness } from '../Freshness';

export function Progress() {
  const t = useMessages();
  const { all = 0, unresolved = 0 } = useAppSelector(selectStatusCounts);
  const takings = useAppSelector(selectTakings);
  const finished = all - unresolved;
  return (
    <Band>
      <View style={styles.figures}>
        <Figure color="onBrand" label={t.route.finished} value={t.route.progress(finished, all)} />
        <Figure color="onBrand" label={t.cash.collected} value={t.money(takings)} />
      </View>
      <View style={styles.track}>
        <View style={[styles.done, { flex: finished }]} />
        <View style={{ flex: unresolved }} />
      </View>
      <Freshness />
    </Band>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  track: {
    flexDirection: 'row',
    height: 8,
    marginBottom: space.xs,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: color.brandDeep,
  },
  done: { backgroundColor: color.signal },
});
