import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectCollected } from '../../../store/selectors/cash';
import { selectStatusCounts } from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';

function useProgress() {
  const { all = 0, unresolved = 0 } = useAppSelector(selectStatusCounts);
  return { all, unresolved, finished: all - unresolved };
}

function SmallFigure({ name, value, text }: { name: string; value: string; text: string }) {
  return (
    <View accessible role="group" aria-label={`${name}: ${value}`}>
      <Text variant="bar" color="onBrandMuted" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

/** Always one line, so that the top bar keeps its height when the pending banner narrows it. */
export const ProgressFigures = memo(function ProgressFigures() {
  const t = useMessages();
  const { all, finished } = useProgress();
  const progress = t.route.progress(finished, all);
  const collected = t.money(useAppSelector(selectCollected));
  return (
    <View style={styles.figures}>
      <SmallFigure name={t.route.finished} value={progress} text={progress} />
      <View style={styles.money}>
        <SmallFigure
          name={t.cash.collected}
          value={collected}
          text={`· ${t.route.collected(collected)}`}
        />
      </View>
    </View>
  );
});

export const ProgressLine = memo(function ProgressLine() {
  const { finished, unresolved } = useProgress();
  return (
    <View style={styles.track}>
      <View style={[styles.done, { flex: finished }]} />
      <View style={{ flex: unresolved }} />
    </View>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.xs },
  money: { flex: 1 },
  track: { flexDirection: 'row', height: space.xs, backgroundColor: color.brandDeep },
  done: { backgroundColor: color.signal },
});
