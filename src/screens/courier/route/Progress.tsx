import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Band, BandRow } from '../../../components/layout/Band';
import { color, radius } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectCollected } from '../../../store/selectors/cash';
import { selectStatusCounts } from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';
import { Freshness } from '../../shared/Freshness';

export function Progress() {
  const t = useMessages();
  const { all = 0, unresolved = 0 } = useAppSelector(selectStatusCounts);
  const collected = useAppSelector(selectCollected);
  const finished = all - unresolved;
  return (
    <Band>
      <BandRow>
        <Figure color="onBrand" label={t.route.finished} value={t.route.progress(finished, all)} />
        <Figure color="onBrand" label={t.cash.collected} value={t.money(collected)} />
      </BandRow>
      <BandRow>
        <View style={styles.track}>
          <View style={[styles.done, { flex: finished }]} />
          <View style={{ flex: unresolved }} />
        </View>
        <Freshness />
      </BandRow>
    </Band>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    flexGrow: 1,
    minWidth: '40%',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: color.brandDeep,
  },
  done: { backgroundColor: color.signal },
});
