import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectFreshReopening, selectNotReopened } from '../../../store/selectors/mending';
import type { Reopening } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { useToday } from '../../shared/device';
import { standsText } from './outcomeText';

function nextStep({ reason, cashHeld }: Reopening) {
  if (reason === 'wrong_parcel') return 'otherParcel';
  return reason === 'wrong_amount' && !cashHeld ? 'amount' : 'outcome';
}

/** Says that a stop was reopened and what to do next, or that reopening it did not work. */
export function ReopenNotice({ id }: { id: string }) {
  const t = useMessages();
  const today = useToday();
  const reopening = useAppSelector((state) => selectFreshReopening(state, id))?.payload;
  const standing = useAppSelector((state) => selectNotReopened(state, id));

  if (standing) {
    return (
      <Notice tone="danger" title={t.mend.notReopened}>
        {standsText(t, standing)}
      </Notice>
    );
  }
  if (!reopening) return null;
  const step = nextStep(reopening);
  return (
    <Notice
      tone={step === 'amount' ? 'warning' : 'brand'}
      icon="restore"
      title={t.mend.reopenedAt(t.time(reopening.occurredAt, today))}
    >
      {t.mend.next[step]}
    </Notice>
  );
}
