import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { space } from '../../../components/theme';
import type { Outcome } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';

export function OutcomeButtons({ onChoose }: { onChoose: (outcome: Outcome) => void }) {
  const { status } = useMessages();
  return (
    <>
      <View style={styles.lesser}>
        <Button
          kind="destructive"
          label={status.failed}
          onPress={() => onChoose('failed')}
          style={styles.button}
        />
        <Button
          kind="neutral"
          label={status.returned_to_warehouse}
          onPress={() => onChoose('returned_to_warehouse')}
          style={styles.button}
        />
      </View>
      <Button icon="check-bold" label={status.delivered} onPress={() => onChoose('delivered')} />
    </>
  );
}

const styles = StyleSheet.create({
  // Never stacked: three full rows would leave a small phone no room for the card.
  lesser: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, minWidth: '40%', paddingHorizontal: space.sm },
});
