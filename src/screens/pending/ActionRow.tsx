import { Button } from '../../components/Button';
import { Entry } from '../../components/Entry';
import { Row } from '../../components/layout/Row';
import { unsentMark } from '../../components/marks';
import { isDropped, needsCorrection, type Action } from '../../utils/domain/queue/action';
import { canDiscard } from '../../utils/domain/queue/kinds';
import { useMessages } from '../../utils/i18n';
import { correctionOf } from './corrections';
import { useDescription } from './useDescription';
import { useStanding } from './useStanding';

interface Props {
  action: Action;
  onRetry: (action: Action) => void;
  onCorrect: (action: Action) => void;
  onDiscard: (action: Action) => void;
}

export function ActionRow({ action, onRetry, onCorrect, onDiscard }: Props) {
  const t = useMessages();
  const standing = useStanding(action);
  const { title, amount, remark } = useDescription(action);
  const [isRefused, { hasForm }] = [needsCorrection(action), correctionOf(action)];
  const retry = isRefused && !hasForm ? onCorrect : onRetry;

  return (
    <Entry
      title={title}
      amount={amount}
      detail={remark ? `${standing} ${remark}` : standing}
      marks={action.state === 'flagged' ? [unsentMark(t, 'flagged')] : []}
      receded={isDropped(action)}
    >
      {action.state === 'flagged' && (
        <Row>
          {isRefused && hasForm && (
            <Button kind="secondary" label={t.pending.correct} onPress={() => onCorrect(action)} />
          )}
          <Button kind="secondary" label={t.common.retry} onPress={() => retry(action)} />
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
