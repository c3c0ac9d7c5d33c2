import { StyleSheet, View } from 'react-native';
import { Chip, Chips, type Mark } from '../../components/Chips';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import type { StopSummary } from './useStopSummary';

/** A finished stop has nothing left to take back, so it loses its signal yellow. */
const receded = (mark: Mark): Mark =>
  mark.tone === 'signal' ? { ...mark, tone: 'neutral' } : mark;

/** The lines of a row under its address. */
export function StopFacts({ summary }: { summary: StopSummary }) {
  const { stop, digits, hasNote, status, marks, laterNote, isFinished } = summary;
  return (
    <>
      <View style={styles.line}>
        <View style={styles.who}>
          <Text variant="small" color={isFinished ? 'muted' : 'ink'}>
            {stop.recipientName}
          </Text>
          <Text variant="small" color="muted">
            …{digits}
          </Text>
          {hasNote && <Icon name="note-text-outline" size={16} color="brand" />}
        </View>
        {status && <Chip compact {...status} tone={isFinished ? status.tone : 'neutral'} />}
      </View>
      {marks.length > 0 && <Chips compact marks={isFinished ? marks.map(receded) : marks} />}
      {!!laterNote && (
        <Text variant="small" color="warning" numberOfLines={2}>
          {laterNote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  who: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: space.xs,
  },
});
