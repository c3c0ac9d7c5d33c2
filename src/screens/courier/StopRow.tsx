import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { color, space } from '../../components/theme';
import { useAppNavigation } from '../shared/navigation';
import { StopFacts } from './StopFacts';
import { useStopSummary } from './useStopSummary';

export interface StopProps {
  id: string;
  /** The other open parcels for its door, for a row that stands for all of them. */
  sameDoor?: readonly string[];
}

const LOOKS = { open: { variant: 'strong' }, finished: { color: 'muted' } } as const;

export const isSameStop = (a: StopProps, b: StopProps) =>
  a.id === b.id && shallowEqual(a.sameDoor, b.sameDoor);

/** Reads its own stop, so that an outcome renders this row and no other. */
export const StopRow = memo(function StopRow({ id, sameDoor = [] }: StopProps) {
  const navigation = useAppNavigation();
  const summary = useStopSummary([id, ...sameDoor]);
  if (!summary) return null;

  const { stop, label, amount, isFinished } = summary;
  const look = LOOKS[isFinished ? 'finished' : 'open'];
  return (
    <Tappable
      label={label}
      onPress={() => navigation.navigate('Shipment', { id })}
      style={styles.row}
    >
      <View style={styles.headline}>
        <Text {...look} style={styles.address}>
          {stop.address}
        </Text>
        {amount && (
          <Text {...look} style={styles.amount}>
            {amount}
          </Text>
        )}
      </View>
      <StopFacts summary={summary} />
    </Tappable>
  );
}, isSameStop);

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: color.surface,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  address: { flexGrow: 1, flexBasis: '60%' },
  amount: { marginLeft: 'auto' },
});
