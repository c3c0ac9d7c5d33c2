import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectSetbacks } from '../../store/selectors/mending';
import type { Action } from '../../utils/domain/queue/action';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from './navigation';

/** A refused settlement has a notice of its own. */
const isRefusal = ({ state, kind }: Action) => state === 'rejected' && kind !== 'settle';

/** The way to the refusals, since the banner goes once nothing is pending. */
export function RefusalsNotice() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const refusals = useAppSelector((state) => selectSetbacks(state).filter(isRefusal).length);
  if (refusals === 0) return null;
  return (
    <Notice
      tone="warning"
      action={{ label: t.changes.viewRefusals, onPress: () => navigation.navigate('Pending') }}
    >
      {t.changes.refusals(refusals)}
    </Notice>
  );
}
