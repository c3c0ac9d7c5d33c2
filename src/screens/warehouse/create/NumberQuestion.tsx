import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormItem } from '../../../components/form/FormItem';
import { Confirm } from '../../../components/layout/Confirm';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import type { ShipmentForm } from './useShipmentForm';

export interface Answers {
  onWrongLabel: () => void;
  /** Asks to keep the form's number with the label's fields, which `ConfirmSameParcel` then does. */
  onKeep: () => void;
}

/** No answer that takes one tap leaves the label's recipient under another number than the label's. */
export function NumberQuestion({ form, onWrongLabel, onKeep }: Answers & { form: ShipmentForm }) {
  const words = useMessages().create.number;
  const { question, number, labelNumbers, settleAs, attention } = form;
  if (!question) return null;

  const offers = labelNumbers.map((one) => (
    <Button key={one} kind="secondary" label={words.use(one)} onPress={() => settleAs(one)} />
  ));
  return question === 'differs' ? (
    <FormItem attention={attention}>
      <Difference onLabel={labelNumbers.join(', ')} given={number} />
      {offers}
      <Button kind="secondary" label={words.wrongLabel} onPress={onWrongLabel} />
      <Button kind="quiet" label={words.keep(number)} onPress={onKeep} />
    </FormItem>
  ) : (
    <FormItem attention={attention}>
      <Notice inset tone="warning" title={words.which}>
        {words.whichBody}
      </Notice>
      {offers}
      <Button kind="quiet" label={words.none} onPress={() => settleAs('')} />
    </FormItem>
  );
}

/** One above the other, since two parcels' numbers often differ in a single digit. */
function Difference({ onLabel, given }: { onLabel: string; given: string }) {
  const words = useMessages().create.number;
  const spoken = joined([words.differs, words.onLabel, onLabel, words.given, given]);
  return (
    <View accessible role="alert" aria-live="polite" aria-label={spoken} style={styles.difference}>
      <View style={styles.heading}>
        <Icon name="alert" size={20} color="danger" />
        <Text variant="asideStrong" color="danger">
          {words.differs}
        </Text>
      </View>
      {[
        [words.onLabel, onLabel],
        [words.given, given],
      ].map(([name, number]) => (
        <View key={name} style={styles.compared}>
          <Text variant="aside">{name}</Text>
          <Text variant="title">{number}</Text>
        </View>
      ))}
    </View>
  );
}

export function ConfirmSameParcel({ form, onClose }: { form: ShipmentForm; onClose: () => void }) {
  const t = useMessages();
  const words = t.create.number;
  const { recipientName, city, codAmount, trackingNumber } = form.draft;

  function keep() {
    form.settleAs(trackingNumber);
    onClose();
  }

  return (
    <Confirm
      destructive
      title={words.keepTitle}
      confirmLabel={words.same}
      onConfirm={keep}
      onCancel={onClose}
    >
      <Text variant="strong">
        {joined([recipientName, city, codAmount && `${codAmount}\u00a0€`])}
      </Text>
      <Text>{words.keepBody(form.number, form.labelNumbers.join(', '))}</Text>
    </Confirm>
  );
}

const styles = StyleSheet.create({
  difference: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: color.dangerSoft,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  compared: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
