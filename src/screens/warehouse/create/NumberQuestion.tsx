import { Button } from '../../../components/Button';
import { FormItem } from '../../../components/form/FormItem';
import { Confirm } from '../../../components/layout/Confirm';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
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
      <Notice inset tone="danger" title={words.differs(labelNumbers.join(', '))}>
        {words.differsBody(number)}
      </Notice>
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
      <Text>{words.keepBody(form.number, form.labelNumbers.join(', '))}</Text>
      <Text variant="strong">
        {joined([recipientName, city, codAmount && `${codAmount}\u00a0€`])}
      </Text>
    </Confirm>
  );
}
