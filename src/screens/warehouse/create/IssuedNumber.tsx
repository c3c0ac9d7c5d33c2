import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { color, space, type } from '../../../components/theme';
import { markNumberWritten } from '../../../store/commands/issuedNumbers';
import { useAppDispatch } from '../../../store/hooks';
import { selectNumbersToWrite } from '../../../store/selectors/issuedNumbers';
import { spellingOf } from '../../../utils/domain/warehouse/runningList';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { useSelectorInFront } from '../../shared/useSelectorInFront';

/** Of a bold capital or digit, as a share of the font's size. */
const LETTER_WIDTH = 0.64;

/** A number that the platform issued is on no label, so it stays in view until it is on its parcel. */
export function IssuedNumber({ style }: { style?: ViewStyle }) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const [creation, ...others] = useSelectorInFront(selectNumbersToWrite);
  if (!creation) return null;
  const { recipientName, address, city } = creation.payload;
  const number = spellingOf(creation) ?? '';
  // As large as fits on one line: a number that wraps gets copied without its end.
  const fitting = (width - 2 * space.lg) / (number.length * LETTER_WIDTH);
  const fontSize = Math.min(fitting, type.display.style.fontSize);
  const parcel = joined([recipientName, address, city]);

  return (
    <View style={[styles.strip, style]}>
      {/* The button comes first, since a short screen cuts the strip at its foot. */}
      <View style={styles.heading}>
        <Text variant="bar">{t.create.issued.title}</Text>
        <View>
          <Button
            kind="quiet"
            icon="check"
            label={t.create.issued.done}
            onPress={() => dispatch(markNumberWritten(creation.id))}
          />
        </View>
      </View>
      <View
        accessible
        role="alert"
        aria-live="polite"
        aria-label={joined([t.create.issued.title, number, parcel])}
      >
        <Text variant="display" style={{ fontSize }}>
          {number}
        </Text>
        <Text variant="aside">{parcel}</Text>
      </View>
      {others.length > 0 && (
        <Text variant="asideStrong">{t.create.issued.more(others.length)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: color.warningSoft,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
