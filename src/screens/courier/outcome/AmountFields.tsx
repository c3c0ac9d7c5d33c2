import { shallowEqual } from 'react-redux';
import { Choice } from '../../../components/form/Choice';
import { MoneyField } from '../../../components/form/MoneyField';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectStopChanges } from '../../../store/selectors/stopStory';
import { expectedAmount, type EarlierPayment } from '../../../utils/domain/courier/amountDue';
import { takesCash } from '../../../utils/domain/courier/outcome';
import type { Cents, Parcel } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { formerAmount } from '../stopMarks';
import type { OutcomeForm } from './useOutcomeForm';

interface Props {
  shipmentId: string;
  parcel: Parcel;
  form: OutcomeForm;
}

/** A delivery's amount, under whatever makes it other than the label says. */
export function AmountFields({ shipmentId, parcel, form }: Props) {
  const t = useMessages();
  const { opened, draft, problems, change, isAmountOutdated } = form;
  const { codAmount } = parcel;
  const changes = useAppSelector((state) => selectStopChanges(state, shipmentId), shallowEqual);
  const was = opened.codAmount === codAmount ? formerAmount(changes) : opened.codAmount;
  const choices = new Set(
    [was ?? codAmount, codAmount].map((cod) => expectedAmount(cod, opened.earlier)),
  );

  return (
    <>
      {was !== undefined && (
        <Notice inset tone="danger" icon="office-building">
          {t.shipment.amountChanged(t.money(was), t.money(codAmount))}
        </Notice>
      )}
      {opened.earlier.paid > 0 && <AlreadyPaid {...opened.earlier} codAmount={codAmount} />}
      {isAmountOutdated && (
        <Choice
          label={t.outcome.whichAmount}
          error={problems.of('whichAmount').error}
          attention={problems.of('whichAmount').attention || true}
          options={[...choices].map((cents) => ({ value: t.amount(cents), label: t.money(cents) }))}
          value={null}
          onChange={(amount) => change({ amount })}
        />
      )}
      {takesCash(draft, parcel) && (
        <MoneyField
          {...problems.of('amount')}
          label={t.outcome.amount}
          hint={opened.earlier.paid > 0 ? undefined : t.outcome.due(t.money(codAmount))}
          value={draft.amount ?? ''}
          onChangeText={(amount) => change({ amount })}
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
