import { Notice } from '../../../components/Notice';
import type { ParcelAction } from '../../../utils/domain/queue/action';
import { stateOf } from '../../../utils/domain/warehouse/runningList';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { useFaultText } from '../../shared/useFaultText';

/** Why the parcel's row is flagged, and what to do about it. */
export function RowNotice({ row }: { row: ParcelAction }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const faultText = useFaultText();
  const state = stateOf(row);

  if (state === 'stuck') {
    const action = { label: t.common.view, onPress: () => navigation.navigate('Pending') };
    return (
      <Notice tone="danger" title={t.pending.flagged} action={action}>
        {faultText(row) ?? t.pending.waiting}
      </Notice>
    );
  }
  if (state === 'outdated') {
    return (
      <Notice tone="danger" title={t.receive.outdated}>
        {t.receive.scanIfBack}
      </Notice>
    );
  }
  if (state !== 'refused') return null;
  const status = row.officeCopy?.status;
  return (
    <Notice
      tone="danger"
      title={status ? t.receive.refusedAs(t.status[status]) : t.receive.refused}
    >
      {t.lookup.scanAgain}
    </Notice>
  );
}
