import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectUnaccepted } from '../../store/selectors/cash';
import { sumOf } from '../../utils/domain/money';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from '../shared/navigation';

/** `linked` leads to Cash, which lists the parcels. */
export function UnacceptedCash({ linked }: { linked?: boolean }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const total = useAppSelector((state) => sumOf(selectUnaccepted(state)));
  if (total === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="hand-coin"
      title={`${t.cash.unaccepted}: ${t.money(total)}`}
      action={
        linked ? { label: t.cash.parcels, onPress: () => navigation.navigate('Cash') } : undefined
      }
    >
      {t.cash.unacceptedBody}
    </Notice>
  );
}
