import { Fragment } from 'react';
import { Figure } from '../../../components/Figure';
import { Confirm } from '../../../components/layout/Confirm';
import { Text } from '../../../components/Text';
import { amountOn, cashOn, dueOn } from '../../../utils/domain/courier/outcomeDraft';
import { useMessages } from '../../../utils/i18n';
import type { OutcomeForm } from './useOutcomeForm';

interface Props {
  form: OutcomeForm;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The question about amounts that are far from what is due. */
export function ConfirmAmount({ form: { far, lines }, ...answers }: Props) {
  const t = useMessages();
  return (
    <Confirm
      {...answers}
      destructive
      title={t.outcome.farTitle}
      confirmLabel={t.outcome.farConfirm(t.money(cashOn(far)?.total ?? 0))}
      cancelLabel={t.outcome.farCancel}
    >
      {far.map((line) => {
        const isHeld = line.earlier.paid > line.earlier.onRecord;
        return (
          <Fragment key={line.shipmentId}>
            {lines.length > 1 && <Text variant="heading">{line.parcel.trackingNumber}</Text>}
            <Figure color="danger" label={t.outcome.entered} value={t.money(amountOn(line) ?? 0)} />
            <Figure
              label={isHeld ? t.outcome.expectedWithHeld : t.outcome.expected}
              value={t.money(dueOn(line))}
            />
          </Fragment>
        );
      })}
    </Confirm>
  );
}
