import { StyleSheet, View } from 'react-native';
import { Chips, type Mark } from '../../../components/Chips';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, space, TOUCH_TARGET } from '../../../components/theme';

interface Props {
  title: string;
  amount?: string;
  detail?: string;
  marks: Mark[];
  onPress?: () => void;
  /** Stands beside the row, which shows only the short `word` of its `label`. */
  action?: { word: string; label: string; onPress: () => void };
}

/** A scanned parcel, in one or two lines, so that several are in view under the camera. */
export function ScanRow({ title, amount, detail, marks, onPress, action }: Props) {
  const label = [title, amount, detail, ...marks.map((mark) => mark.label)]
    .filter(Boolean)
    .join(', ');
  const lines = (
    <>
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="button">{title}</Text>
        {marks.length > 0 && <Chips compact marks={marks} />}
      </View>
      {!!detail && (
        <View style={styles.line}>
          <Text variant="aside" color="muted" numberOfLines={2}>
            {detail}
          </Text>
          {amount && (
            <Text variant="asideStrong" style={styles.amount}>
              {amount}
            </Text>
          )}
        </View>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable label={label} onPress={onPress} style={styles.words}>
          {lines}
        </Tappable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.words}>
          {lines}
        </View>
      )}
      {action && (
        <Tappable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="bar" color="brand">
            {action.word}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.line },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  amount: { flexShrink: 0 },
  action: { alignItems: 'flex-end', paddingRight: space.lg },
});
