import type { Mark } from '../../../components/Chips';
import { Entry } from '../../../components/Entry';
import { unsentMark } from '../../../components/marks';
import { useAppSelector } from '../../../store/hooks';
import type { BatchProgress } from '../../../store/selectors/intake';
import { selectFlaggedOfBatch } from '../../../store/selectors/runningList';
import { isLocked, isUnited, type Intake } from '../../../utils/domain/warehouse/intake';
import { useMessages, type Messages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';

export function batchMarks(t: Messages, intake: Intake): Mark[] {
  const { closing, isClosedElsewhere } = intake;
  if (closing?.state === 'acknowledged') {
    return isUnited(intake)
      ? [{ icon: 'office-building', tone: 'brand', label: t.intake.officeCount }]
      : [{ icon: 'cellphone', tone: 'brand', label: t.intake.ownCount }];
  }
  if (closing?.state === 'flagged') return [unsentMark(t, 'flagged')];
  if (closing) {
    return [{ icon: 'lock', tone: 'neutral', label: t.intake.closed }, unsentMark(t, 'waiting')];
  }
  return isClosedElsewhere
    ? [{ icon: 'alert-circle', tone: 'warning', label: t.intake.closedElsewhere }]
    : [];
}

export function BatchRow({ intake, count }: BatchProgress) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { id, state } = intake.batch;
  const flagged = useAppSelector((all) => (intake.closing ? selectFlaggedOfBatch(all, id) : 0));
  const progress = t.intake.progress(count.scanned.length, count.expected.length);
  const gaps = t.intake.gaps(count.missing.length, count.extra.length);
  const notReceived: Mark = { icon: 'alert', tone: 'danger', label: t.intake.notReceived(flagged) };
  return (
    <Entry
      title={t.intake.batch(id)}
      // With an extra parcel, five scanned of five expected would read as complete.
      detail={state === 'closed' || count.extra.length > 0 ? `${progress}: ${gaps}` : progress}
      marks={[...batchMarks(t, intake), ...(flagged > 0 ? [notReceived] : [])]}
      receded={isLocked(intake)}
      onPress={() => navigation.navigate('Batch', { id })}
    />
  );
}
