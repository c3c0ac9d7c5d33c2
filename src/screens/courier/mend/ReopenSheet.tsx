import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/form/Choice';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { NoteField } from '../../../components/form/NoteField';
import { SaveError } from '../../../components/form/SaveError';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { reopenOutcome } from '../../../store/commands/reopen';
import { useAppSelector } from '../../../store/hooks';
import { selectReopenObstacle } from '../../../store/selectors/mending';
import { cashIn } from '../../../utils/domain/courier/cash';
import { reasonsToReopen } from '../../../utils/domain/courier/reopeningDraft';
import type { ReopenReason } from '../../../utils/domain/model';
import type { OutcomeAction } from '../../../utils/domain/queue/action';
import { useMessages, type Messages } from '../../../utils/i18n';
import { useToday } from '../../shared/device';
import { RestoredNotice } from '../../shared/form/RestoredNotice';
import { useLeaveGuard } from '../../shared/form/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { outcomeText } from './outcomeText';
import { useReopenForm } from './useReopenForm';

/**
 * A courier who holds another parcel's money, or another amount than was typed, would answer yes
 * to "Do you have the cash?". So the no is worded as the very mistake that they have named.
 */
function cashAnswers(t: Messages, { payload, parcel }: OutcomeAction, reason: ReopenReason | null) {
  const [{ mend }, money] = [t, t.money(cashIn(payload))];
  const byReason: Partial<Record<ReopenReason, typeof mend.notHeld>> = {
    wrong_parcel: mend.ofAnotherParcel,
    wrong_amount: mend.anotherAmount,
  };
  const no = (reason && byReason[reason]) ?? mend.notHeld;
  return [
    { value: 'notHeld', ...no(money) },
    { value: 'held', ...mend.held(money, parcel.recipientName) },
  ] as const;
}

interface Props {
  /** As the courier saw it. The sheet never moves on to a newer one. */
  outcome: OutcomeAction;
  onClose: () => void;
}

export function ReopenSheet({ outcome, onClose }: Props) {
  const t = useMessages();
  const today = useToday();
  const { draft, change, problems, report, isTouched } = useReopenForm(outcome);
  const obstacle = useAppSelector((state) => selectReopenObstacle(state, outcome));
  const { save, saveError } = useSave();
  const guard = useLeaveGuard(isTouched && !obstacle, onClose);
  if (guard.isAsking) return <ConfirmLeave {...guard.question} />;

  async function submit() {
    if (!report) return problems.show();
    await save(reopenOutcome(outcome, report), guard.finish);
  }

  const { parcel, payload } = outcome;
  const cash = cashIn(payload);
  return (
    <Sheet
      title={t.mend.reopen}
      onClose={guard.requestLeave}
      footer={
        <>
          <SaveError message={obstacle ? t.mend.obstacle[obstacle] : saveError} />
          <Button label={t.mend.confirm} disabled={Boolean(obstacle)} onPress={submit} />
        </>
      }
    >
      <RestoredNotice inset />
      <View style={styles.subject}>
        <Text variant="heading">{parcel.recipientName}</Text>
        <Text variant="small" color="muted">
          {parcel.trackingNumber}
        </Text>
        <Text>
          {t.mend.withdraws(`${outcomeText(t, outcome)}, ${t.time(payload.occurredAt, today)}`)}
        </Text>
      </View>
      <Choice
        {...problems.of('reason')}
        label={t.mend.why}
        options={reasonsToReopen(outcome).map((value) => ({ value, label: t.mend.reason[value] }))}
        value={draft.reason}
        // The answers about the cash are worded for the reason, so another reason asks anew.
        onChange={(reason) => reason !== draft.reason && change({ reason, cash: null })}
      />
      {cash > 0 && (
        <Choice
          {...problems.of('cash')}
          label={t.mend.cashQuestion(t.money(cash))}
          options={cashAnswers(t, outcome, draft.reason)}
          value={draft.cash}
          onChange={(answer) => change({ cash: answer })}
        />
      )}
      <NoteField
        {...problems.of('note')}
        required={draft.reason === 'other'}
        value={draft.note}
        onChangeText={(note) => change({ note })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ subject: { gap: space.xs } });
