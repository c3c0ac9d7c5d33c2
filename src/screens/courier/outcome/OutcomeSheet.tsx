import { useState } from 'react';
import { Button } from '../../../components/Button';
import { flash } from '../../../components/Flash';
import { CheckField } from '../../../components/form/CheckField';
import { Choice } from '../../../components/form/Choice';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { NoteField } from '../../../components/form/NoteField';
import { PhotoField } from '../../../components/form/PhotoField';
import { SaveError } from '../../../components/form/SaveError';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { recordOutcomes } from '../../../store/commands/outcomes';
import {
  FAILURE_REASONS,
  type Outcome,
  type Parcel,
  type Shipment,
} from '../../../utils/domain/model';
import { parseMoney } from '../../../utils/domain/money';
import { takesCash, takesItemBack } from '../../../utils/domain/courier/outcome';
import { useMessages } from '../../../utils/i18n';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { Instructions } from '../shipment/Instructions';
import { AmountFields } from './AmountFields';
import { ConfirmAmount } from './ConfirmAmount';
import { useOutcomeForm } from './useOutcomeForm';

interface Props {
  shipmentId: string;
  parcel: Parcel & Pick<Shipment, 'handOverNote' | 'takeBackNote'>;
  outcome: Outcome;
  onClose: (saved: boolean) => void;
}

export function OutcomeSheet({ shipmentId, parcel, outcome, onClose }: Props) {
  const t = useMessages();
  const form = useOutcomeForm(shipmentId, parcel, outcome);
  const { draft, change, photo, problems, report } = form;
  const { save, saveError } = useSave();
  const guard = useLeaveGuard(form.isTouched, onClose);
  const [isAsking, setIsAsking] = useState(false);
  // The office may change the amount due while the question is open, which makes it another one.
  if (isAsking && !report) setIsAsking(false);

  async function submit() {
    if (!report) return problems.show();
    if (form.isAmountFar && !isAsking) return setIsAsking(true);
    const photoId = draft.photoId ?? undefined;
    const isSaved = await save(recordOutcomes([{ shipmentId, parcel, report, photoId }]));
    if (!isSaved) return setIsAsking(false);
    flash('success', t.outcome.saved(parcel.recipientName));
    guard.finish();
  }

  if (guard.isAsking) return <ConfirmLeave {...guard.question} />;
  if (photo.camera) return photo.camera;
  if (isAsking) {
    return (
      <ConfirmAmount
        amount={report?.codCollected ?? 0}
        codAmount={parcel.codAmount}
        earlier={form.opened.earlier}
        onConfirm={submit}
        onCancel={() => setIsAsking(false)}
      />
    );
  }

  const hasCash = takesCash(draft, parcel) && !form.isAmountOutdated;
  const amount = parseMoney(draft.amount ?? '');
  const saveLabel =
    hasCash && 'cents' in amount ? t.outcome.saveAmount(t.money(amount.cents)) : t.common.save;
  return (
    <Sheet
      title={t.status[outcome]}
      onClose={guard.requestLeave}
      footer={
        <>
          <SaveError message={saveError} />
          <Button label={saveLabel} onPress={submit} />
        </>
      }
    >
      <Text variant="heading">{parcel.recipientName}</Text>
      {/* On a small phone the card's own blocks may have been below the fold. */}
      {outcome === 'delivered' && parcel.type === 'return' && <Instructions shipment={parcel} />}
      {outcome === 'delivered' && (
        <AmountFields shipmentId={shipmentId} parcel={parcel} form={form} />
      )}
      {takesItemBack(outcome, parcel) && (
        <CheckField
          {...problems.of('takenBack')}
          label={t.outcome.takenBack}
          detail={parcel.takeBackNote}
          checked={draft.takenBack}
          onChange={(takenBack) => change({ takenBack })}
        />
      )}
      {outcome === 'failed' && (
        <Choice
          {...problems.of('reason')}
          label={t.outcome.reason}
          options={FAILURE_REASONS.map((value) => ({ value, label: t.reason[value] }))}
          value={draft.reason}
          onChange={(reason) => change({ reason })}
        />
      )}
      <PhotoField
        {...problems.of('photo')}
        {...photo.field}
        label={t.camera.photo}
        required={outcome === 'failed'}
      />
      <NoteField
        {...problems.of('note')}
        required={form.needsNote}
        value={draft.note}
        onChangeText={(note) => change({ note })}
      />
    </Sheet>
  );
}
