import { shallowEqual } from 'react-redux';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/form/Choice';
import { MoneyField } from '../../../components/form/MoneyField';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectStopChanges } from '../../../store/selectors/stopStory';
import { expectedAmount, type EarlierPayment } from '../../../utils/domain/courier/amountDue';
import {
  dueOn,
  isOutdated,
  paymentTypedIn,
  takesCash,
  type SheetLine,
} from '../../../utils/domain/courier/outcomeDraft';
import type { Cents } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { formerAmount } from '../stopMarks';
import type { OutcomeForm } from './useOutcomeForm';

interface Props {
  line: SheetLine;
  form: OutcomeForm;
  label: string;
  /** Leaves out the field, for an amount that is shown elsewhere. */
  isFolded?: boolean;
}

/** A parcel's amount, under whatever makes it other than the label says. */
export function AmountFields({ line, form, label, isFolded }: Props) {
  const t = useMessages();
  const { shipmentId, opened, earlier } = line;
  const { codAmount } = line.parcel;
  const changes = useAppSelector((state) => selectStopChanges(state, shipmentId), shallowEqual);
  const was = opened.codAmount === codAmount ? formerAmount(changes) : opened.codAmount;
  const choices = new Set([was ?? codAmount, codAmount].map((cod) => expectedAmount(cod, earlier)));
  const question = form.problemOf('whichAmount', line);
  const payment = paymentTypedIn(line, form.ticked);
  const setAmount = (amount: string) => form.changeLine(line, { amount });

  function giveChange(paidWith: Cents) {
    setAmount(t.amount(dueOn(line)));
    form.change({ paidWith });
  }

  return (
    <>
      {was !== undefined && (
        <Notice inset tone="danger" icon="office-building">
          {t.shipment.amountChanged(t.money(was), t.money(codAmount))}
        </Notice>
      )}
      {earlier.paid > 0 && <AlreadyPaid {...earlier} codAmount={codAmount} />}
      {isOutdated(line) && (
        <Choice
          label={t.outcome.whichAmount}
          error={question.error}
          attention={question.attention || true}
          options={[...choices].map((cents) => ({ value: t.amount(cents), label: t.money(cents) }))}
          value={null}
          onChange={setAmount}
        />
      )}
      {takesCash(line) && !isFolded && (
        <MoneyField
          {...form.problemOf('amount', line)}
          label={label}
          hint={earlier.paid > 0 ? undefined : t.outcome.due(t.money(codAmount))}
          value={line.amount ?? ''}
          onChangeText={setAmount}
        />
      )}
      {payment !== undefined && (
        <Button
          kind="secondary"
          icon="cash-refund"
          label={t.outcome.giveChange(t.money(payment))}
          onPress={() => giveChange(payment)}
        />
      )}
    </>
  );
}

function AlreadyPaid({ paid, onRecord, codAmount }: EarlierPayment & { codAmount: Cents }) {
  const t = useMessages();
  const [rest, inHand] = [codAmount - paid, paid - onRecord];
  const take = rest > 0 ? t.outcome.takeOnly(t.money(rest)) : t.outcome.takeNothing;
  return (
    <Notice
      inset
      tone="warning"
      icon="hand-coin"
      title={`${t.shipment.alreadyPaid}: ${t.money(paid)}`}
    >
      {inHand > 0 ? `${take} ${t.outcome.includesHeld(t.money(inHand))}` : take}
    </Notice>
  );
}
