import { Button } from '../../../components/Button';
import { flash } from '../../../components/Flash';
import { CheckField } from '../../../components/form/CheckField';
import { Choice } from '../../../components/form/Choice';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { MoneyField } from '../../../components/form/MoneyField';
import { NoteField } from '../../../components/form/NoteField';
import { PhotoField } from '../../../components/form/PhotoField';
import { SaveError } from '../../../components/form/SaveError';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { recordOutcome } from '../../../store/commands/outcomes';
import { FAILURE_REASONS, type Outcome, type Shipment } from '../../../utils/domain/model';
import { parseMoney } from '../../../utils/domain/money';
import { takesCash, takesItemBack } from '../../../utils/domain/courier/outcome';
import { type Parcel } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { Instructions } from '../shipment/Instructions';
import { useOutcomeForm } from './useOutcomeForm';

interface Props {
  shipmentId: string;
  parcel: Parcel & Pick<Shipment, 'handOverNote' | 'takeBackNote'>;
  outcome: Outcome;
  onClose: (saved: boolean) => void;
}

export function OutcomeSheet({ shipmentId, parcel, outcome, onClose }: Props) {
  const t = useMessages();
  const { draft, change, photo, problems, ...form } = useOutcomeForm(shipmentId, parcel, outcome);
  const { save, saveError } = useSave();
  const guard = useLeaveGuard(form.isTouched, onClose);

  async function submit() {
    const { report } = form;
    if (!report) return problems.show();
    const photoId = photo.id ?? undefined;
    if (!(await save(recordOutcome({ shipmentId, parcel, report, photoId })))) return;
    flash('success', t.outcome.saved(parcel.recipientName));
    guard.finish();
  }

  if (guard.isAsking) return <ConfirmLeave {...guard.question} />;
  if (photo.camera) return photo.camera;

  const hasCash = takesCash(draft, parcel);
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
      {hasCash && (
        <MoneyField
          {...problems.of('amount')}
          label={t.outcome.amount}
          hint={t.outcome.due(t.money(parcel.codAmount))}
          value={draft.amount ?? ''}
          onChangeText={(text) => change({ amount: text })}
        />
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
