import { useState } from 'react';
import { Button } from '../../../components/Button';
import { flash } from '../../../components/Flash';
import { Choice } from '../../../components/form/Choice';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { NoteField } from '../../../components/form/NoteField';
import { PhotoField } from '../../../components/form/PhotoField';
import { SaveError } from '../../../components/form/SaveError';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { recordOutcomes } from '../../../store/commands/outcomes';
import { takesCash, type SheetParcel } from '../../../utils/domain/courier/outcomeDraft';
import { FAILURE_REASONS, type Outcome } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { RestoredNotice } from '../../shared/form/RestoredNotice';
import { useLeaveGuard } from '../../shared/form/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { Banknotes } from './Banknotes';
import { ConfirmAmount } from './ConfirmAmount';
import { OnlyParcel } from './OnlyParcel';
import { Parcels } from './Parcels';
import { TakenBy } from './TakenBy';
import { useOutcomeForm, type OutcomeForm } from './useOutcomeForm';

interface Props {
  shipmentId: string;
  parcel: SheetParcel;
  outcome: Outcome;
  /** No toast after Save, for a screen that names the outcome itself. */
  isSilent?: boolean;
  onClose: (saved: boolean) => void;
}

/** Records one parcel's outcome. A delivery also takes in the other open parcels of its door. */
export function OutcomeSheet({ shipmentId, parcel, outcome, isSilent, onClose }: Props) {
  const t = useMessages();
  const form = useOutcomeForm(shipmentId, parcel, outcome);
  const { draft, change, photo, problems, outcomes, cash } = form;
  const { save, saveError } = useSave();
  const guard = useLeaveGuard(form.isTouched, onClose);
  const [isAsking, setIsAsking] = useState(false);
  // The office may change the amount due while the question is open, which makes it another one.
  if (isAsking && !outcomes) setIsAsking(false);

  async function submit() {
    if (!outcomes) return problems.show();
    if (form.far.length > 0 && !isAsking) return setIsAsking(true);
    const isSaved = await save(recordOutcomes(outcomes), () => {
      if (!isSilent) flash('success', t.outcome.saved(parcel.recipientName, outcomes.length));
      guard.finish();
    });
    if (!isSaved) setIsAsking(false);
  }

  if (guard.isAsking) return <ConfirmLeave {...guard.question} />;
  if (photo.camera) return photo.camera;
  if (isAsking) {
    return <ConfirmAmount form={form} onConfirm={submit} onCancel={() => setIsAsking(false)} />;
  }

  const isDelivery = outcome === 'delivered';
  return (
    <Sheet
      title={t.status[outcome]}
      onClose={guard.requestLeave}
      footer={<SaveFooter form={form} error={saveError} onSave={submit} />}
    >
      <RestoredNotice inset />
      <Text variant="heading">{parcel.recipientName}</Text>
      {isDelivery ? <Parcels form={form} /> : <OnlyParcel id={shipmentId} parcel={parcel} />}
      {cash && cash.toTake > 0 && cash.overDue === 0 && (
        <Banknotes
          due={cash.toTake}
          paidWith={draft.paidWith}
          onChange={(paidWith) => change({ paidWith })}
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
      {isDelivery && <TakenBy value={draft.takenBy} onChange={(takenBy) => change({ takenBy })} />}
    </Sheet>
  );
}

interface FooterProps {
  form: OutcomeForm;
  error: string | undefined;
  onSave: () => void;
}

function SaveFooter({ form: { draft, ticked, cash }, error, onSave }: FooterProps) {
  const t = useMessages();
  const namesAmount = cash && draft.outcome === 'delivered' && ticked.some(takesCash);
  return (
    <>
      {/* Here it is in sight also when the keyboard hides the rest of the sheet. */}
      {cash && cash.overDue > 0 && (
        <Text role="alert" aria-live="polite" variant="button" color="danger" centered>
          {t.outcome.overDue(t.money(cash.overDue))}
        </Text>
      )}
      <SaveError message={error} />
      <Button
        label={namesAmount ? t.outcome.saveAmount(t.money(cash.total)) : t.common.save}
        onPress={onSave}
      />
    </>
  );
}
