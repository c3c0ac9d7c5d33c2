import { Notice } from '../../components/Notice';
import { acknowledgeDamage } from '../../store/commands/books';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/selectors/session';
import { useMessages } from '../../utils/i18n';

/** A settlement waits for this OK. */
export function DamageNotice() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const damaged = useAppSelector((state) => state.disk.damagedKeys.length);
  const holdsCash = useAppSelector((state) => selectUser(state)?.role === 'courier');
  if (damaged === 0) return null;
  return (
    <Notice
      tone="danger"
      action={{ label: t.common.ok, onPress: () => dispatch(acknowledgeDamage()) }}
    >
      {`${t.trouble.damaged(damaged)} ${holdsCash ? t.trouble.damagedCash : t.trouble.damagedScans}`}
    </Notice>
  );
}
