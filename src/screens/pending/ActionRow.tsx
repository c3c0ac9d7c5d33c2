import { Button } from '../../components/Button';
import { Entry } from '../../components/Entry';
import { Row } from '../../components/layout/Row';
import { unsentMark } from '../../components/marks';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  isDropped,
  isTransient,
  needsCorrection,
  type Action,
} from '../../utils/domain/queue/action';
import { canDiscard } from '../../utils/domain/queue/kinds';
import { useMessages, type Messages } from '../../utils/i18n';
import { describeAction } from './describeAction';

interface Props {
  action: Action;
  onCorrect: (action: Action) => void;
  onDiscard: (action: Action) => void;
}

const WITHOUT_FORM: Action['kind'][] = ['openDay', 'deleteExpense', 'receive'];

function reasonFor(t: Messages, { state, lastError }: Action, online: boolean): string {
  if (state === 'discarded') return t.pending.discarded;
  if (!lastError) return online ? t.pending.inLine : t.fault.offline;
  const goesOn = isTransient(lastError) && lastError !== 'offline';
  return goesOn ? `${t.fault[lastError]} ${t.pending.keepsTrying}` : t.fault[lastError];
}

export function ActionRow({ action, onCorrect, onDiscard }: Props) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const online = useAppSelector((state) => state.sync.online);
  const { title, cents } = describeAction(t, action);
  const hasForm = !WITHOUT_FORM.includes(action.kind);

  return (
    <Entry
      title={title}
      amount={cents == null ? undefined : t.money(cents)}
      detail={reasonFor(t, action, online)}
      marks={action.state === 'flagged' ? [unsentMark(t, 'flagged')] : []}
      receded={isDropped(action)}
    >
      {action.state === 'flagged' && (
        <Row>
          {needsCorrection(action) ? (
            <Button
              kind="secondary"
              label={hasForm ? t.pending.correct : t.pending.sendAgain}
              onPress={() => onCorrect(action)}
            />
          ) : (
            <Button kind="secondary" label={t.common.retry} onPress={() => dispatch(syncNow())} />
          )}
          {canDiscard(action) && (
            <Button
              kind="destructive"
              label={t.pending.discard}
              onPress={() => onDiscard(action)}
            />
          )}
        </Row>
      )}
    </Entry>
  );
}
