import { Figure } from '../../../components/Figure';
import { Confirm } from '../../../components/layout/Confirm';
import { expectedAmount, type EarlierPayment } from '../../../utils/domain/courier/amountDue';
import type { Cents } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';

interface Props {
  amount: Cents;
  codAmount: Cents;
  earlier: EarlierPayment;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The question about an amount that is far from what is due. */
export function ConfirmAmount({ amount, codAmount, earlier, ...answers }: Props) {
  const t = useMessages();
  const isHeld = earlier.paid > earlier.onRecord;
  return (
    <Confirm
      {...answers}
      destructive
      title={t.outcome.farTitle}
      confirmLabel={t.outcome.farConfirm(t.money(amount))}
      cancelLabel={t.outcome.farCancel}
    >
      <Figure color="danger" label={t.outcome.entered} value={t.money(amount)} />
      <Figure
        label={isHeld ? t.outcome.expectedWithHeld : t.outcome.expected}
        value={t.money(expectedAmount(codAmount, earlier))}
      />
    </Confirm>
  );
}
