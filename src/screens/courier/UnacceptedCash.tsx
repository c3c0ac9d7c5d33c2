import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectUnaccepted } from '../../store/selectors/cash';
import { selectKeptIds } from '../../store/selectors/keptCash';
import { sumOf } from '../../utils/domain/money';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from '../shared/navigation';
import { unacceptedParts } from './unacceptedParts';

/** `linked` leads to Cash, which lists the parcels. */
export function UnacceptedCash({ linked }: { linked?: boolean }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const parts = unacceptedParts(t, useAppSelector(selectUnaccepted), useAppSelector(selectKeptIds));
  return parts
    .filter(({ data }) => data.length > 0)
    .map(({ title, data }) => (
      <Notice
        key={title}
        tone="warning"
        icon="hand-coin"
        title={`${title}: ${t.money(sumOf(data))}`}
        action={
          linked ? { label: t.cash.parcels, onPress: () => navigation.navigate('Cash') } : undefined
        }
      >
        {t.cash.unacceptedBody}
      </Notice>
    ));
}
