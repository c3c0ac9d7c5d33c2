import { Notice } from '../../components/Notice';
import { markChangesSeen } from '../../store/commands/books';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnseenChanges } from '../../store/selectors/books';
import { useMessages } from '../../utils/i18n';
import { changeLine } from './describeChange';

/** What the office has changed, until the courier has seen it. */
export function ChangeList() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const changes = useAppSelector(selectUnseenChanges);
  if (changes.length === 0) return null;
  return (
    <Notice
      tone="brand"
      title={t.changes.count(changes.length)}
      action={{ label: t.common.ok, onPress: () => dispatch(markChangesSeen(changes)) }}
    >
      {changes.map((change) => changeLine(t, change)).join('\n')}
    </Notice>
  );
}
