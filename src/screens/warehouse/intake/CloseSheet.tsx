import { Button } from '../../../components/Button';
import { Figure } from '../../../components/Figure';
import { flash } from '../../../components/Flash';
import { NoteField } from '../../../components/form/NoteField';
import { SaveError } from '../../../components/form/SaveError';
import { useProblems } from '../../../components/form/useProblems';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { closeBatch } from '../../../store/commands/intake';
import { useAppSelector } from '../../../store/hooks';
import { selectIntakeCount, selectScans, selectUnreceived } from '../../../store/selectors/intake';
import { INTAKE_COUNTS } from '../../../utils/domain/warehouse/intake';
import { isNoteTooLong } from '../../../utils/domain/note';
import { useMessages } from '../../../utils/i18n';
import { Deferred } from '../../shared/Deferred';
import { useSave } from '../../shared/useSave';

interface Props {
  batchId: string;
  note: string;
  onChangeNote: (note: string) => void;
  onClosed: () => void;
  onCancel: () => void;
}

export function CloseSheet({ batchId, note, onChangeNote, onClosed, onCancel }: Props) {
  const t = useMessages();
  const { save, saveError } = useSave();
  const count = useAppSelector((state) => selectIntakeCount(state, batchId));
  const toReceive = useAppSelector((state) => selectUnreceived(state, batchId).length);
  const sentBefore = useAppSelector((state) => selectScans(state, batchId).length) - toReceive;
  const problems = useProblems({ note: isNoteTooLong(note) ? t.form.noteTooLong : undefined });

  async function close() {
    if (isNoteTooLong(note)) return problems.show();
    await save(closeBatch(batchId, note), () => {
      flash('success', t.intake.closedReceiving(toReceive));
      onClosed();
    });
  }

  return (
    <Sheet
      title={t.intake.batch(batchId)}
      onClose={onCancel}
      footer={
        <>
          <SaveError message={saveError} />
          <Button label={t.intake.close} onPress={close} />
        </>
      }
    >
      <Text variant="heading">{t.intake.receives(toReceive)}</Text>
      <Deferred>
        {sentBefore > 0 && <Text color="muted">{t.intake.receivedBefore(sentBefore)}</Text>}
        <Text variant="label" color="muted">
          {t.intake.ownCount}
        </Text>
        <Row>
          {INTAKE_COUNTS.map((name) => {
            const isAmiss = (name === 'missing' || name === 'extra') && count[name].length > 0;
            return (
              <Figure
                key={name}
                label={t.intake.counts[name]}
                value={String(count[name].length)}
                color={isAmiss ? 'danger' : 'ink'}
              />
            );
          })}
        </Row>
        {count.missing.length > 0 && <Text color="muted">{t.intake.sharedBody}</Text>}
        <NoteField {...problems.of('note')} value={note} onChangeText={onChangeNote} />
        <Text color="muted">{t.intake.closeBody}</Text>
      </Deferred>
    </Sheet>
  );
}
