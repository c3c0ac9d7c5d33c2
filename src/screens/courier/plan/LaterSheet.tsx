import { Button } from '../../../components/Button';
import { flash } from '../../../components/Flash';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { Field } from '../../../components/form/Field';
import { NoteField } from '../../../components/form/NoteField';
import { SaveError } from '../../../components/form/SaveError';
import { useProblems } from '../../../components/form/useProblems';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { leaveForLater } from '../../../store/commands/plan';
import { useAppSelector } from '../../../store/hooks';
import { selectLater } from '../../../store/selectors/plan';
import { parseTimeOfDay } from '../../../utils/domain/courier/plan/timeOfDay';
import { isNoteTooLong } from '../../../utils/domain/note';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import { useMessages } from '../../../utils/i18n';
import { RestoredNotice } from '../../shared/form/RestoredNotice';
import { useDraft } from '../../shared/form/useDraft';
import { useLeaveGuard } from '../../shared/form/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { laterMark } from '../stopMarks';

interface Props {
  id: string;
  recipient: string;
  onClose: (saved: boolean) => void;
}

export function LaterSheet({ id, recipient, onClose }: Props) {
  const t = useMessages();
  const marked = useAppSelector((state) => selectLater(state, id));
  const { draft, isChanged, change } = useDraft(
    'later',
    () => ({ time: marked?.time ?? '', note: marked?.note ?? '' }),
    () => [shipmentSubject(id)],
  );
  const { time: typedTime, note } = draft;
  const { save, saveError } = useSave();
  const guard = useLeaveGuard(isChanged, onClose);

  const time = parseTimeOfDay(typedTime) ?? undefined;
  const errors = {
    time: typedTime.trim() && !time ? t.later.badTime : undefined,
    note: isNoteTooLong(note) ? t.form.noteTooLong : undefined,
  };
  const problems = useProblems(errors);

  async function submit() {
    if (errors.time || errors.note) return problems.show();
    await save(leaveForLater(id, { time, note: note.trim() || undefined }), () => {
      flash('success', `${laterMark(t, { time }).label} · ${recipient}`);
      guard.finish();
    });
  }

  if (guard.isAsking) return <ConfirmLeave {...guard.question} />;
  return (
    <Sheet
      title={t.later.title}
      onClose={guard.requestLeave}
      footer={
        <>
          <SaveError message={saveError} />
          <Button label={t.common.save} onPress={submit} />
        </>
      }
    >
      <RestoredNotice inset />
      <Text variant="heading">{recipient}</Text>
      <Field
        {...problems.of('time')}
        label={t.form.optional(t.later.time)}
        hint={time}
        placeholder={t.later.timeHint}
        inputMode="decimal"
        value={typedTime}
        onChangeText={(text) => change({ time: text })}
      />
      <NoteField
        {...problems.of('note')}
        value={note}
        onChangeText={(text) => change({ note: text })}
      />
      <Text variant="small" color="muted">
        {t.later.onlyHere}
      </Text>
    </Sheet>
  );
}
