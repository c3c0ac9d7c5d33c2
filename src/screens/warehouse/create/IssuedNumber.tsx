import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { markNumberWritten } from '../../../store/commands/issuedNumbers';
import { useAppDispatch } from '../../../store/hooks';
import { selectNumbersToWrite } from '../../../store/selectors/issuedNumbers';
import { spellingOf } from '../../../utils/domain/warehouse/runningList';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { useSelectorInFront } from '../../shared/useSelectorInFront';

/** A number that the platform issued is on no label, so it stays in view until it is on its parcel. */
export function IssuedNumber() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const [creation, ...others] = useSelectorInFront(selectNumbersToWrite);
  if (!creation) return null;
  const { recipientName, address, city } = creation.payload;
  const number = spellingOf(creation);
  const parcel = joined([recipientName, address, city]);

  return (
    <View style={styles.strip}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        aria-label={joined([t.create.issued.title, number, parcel])}
      >
        <Text variant="asideStrong">{t.create.issued.title}</Text>
        <Text variant="figure" maxFontSizeMultiplier={1}>
          {number}
        </Text>
        <Text variant="aside">{parcel}</Text>
      </View>
      <View style={styles.actions}>
        <Text variant="asideStrong">
          {others.length > 0 && t.create.issued.more(others.length)}
        </Text>
        <Button
          kind="quiet"
          icon="check"
          label={t.create.issued.done}
          onPress={() => dispatch(markNumberWritten(creation.id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: color.signal,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
