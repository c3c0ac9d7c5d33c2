import { Notice } from '../../../components/Notice';
import { takeOffLater } from '../../../store/commands/plan';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLater } from '../../../store/selectors/plan';
import { useMessages } from '../../../utils/i18n';
import { laterMark } from '../stopMarks';

export function LaterNotice({ id }: { id: string }) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const later = useAppSelector((state) => selectLater(state, id));
  if (!later) return null;

  const { icon, label } = laterMark(t, later);
  return (
    <Notice
      tone="warning"
      icon={icon}
      title={label}
      action={{ label: t.later.takeOff, onPress: () => dispatch(takeOffLater(id)) }}
    >
      {later.note ?? []}
    </Notice>
  );
}
