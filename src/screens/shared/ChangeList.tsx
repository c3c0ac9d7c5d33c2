import { Notice } from '../../components/Notice';
import { markChangesSeen } from '../../store/commands/books';
import { useAppDispatch } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { changeLine } from './describeChange';
import { inNotice } from './lists';
import { useAppNavigation } from './navigation';
import { RefusalsNotice } from './RefusalsNotice';
import { useChanges } from './useChanges';

/** What the office has changed, until the courier has seen it, and what it has refused. */
export function ChangeList() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const changes = useChanges();
  const { shown, isWhole } = inNotice(changes);
  const action = isWhole
    ? { label: t.common.ok, onPress: () => dispatch(markChangesSeen(shown)) }
    : { label: t.common.showAll(changes.length), onPress: () => navigation.navigate('Changes') };

  return (
    <>
      {changes.length > 0 && (
        <Notice tone="brand" title={t.changes.count(changes.length)} action={action}>
          {shown.map((change) => changeLine(t, change))}
        </Notice>
      )}
      <RefusalsNotice />
    </>
  );
}
