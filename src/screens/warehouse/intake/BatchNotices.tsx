import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectIntakeCount } from '../../../store/selectors/intake';
import { selectFlaggedOfBatch } from '../../../store/selectors/runningList';
import { isLocked, isUnited, type Intake } from '../../../utils/domain/warehouse/intake';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { useFaultText } from '../../shared/useFaultText';

interface Props {
  intake: Intake;
}

/** What became of the batch's closing, and of the parcels that it sent. */
export function BatchNotices({ intake }: Props) {
  const t = useMessages();
  if (!intake.closing) {
    return (
      intake.isClosedElsewhere && <Notice tone="warning">{t.intake.closedElsewhereBody}</Notice>
    );
  }
  return (
    <>
      <ClosingNotice intake={intake} />
      <FlaggedNotice intake={intake} />
    </>
  );
}

function ClosingNotice({ intake }: Props) {
  const t = useMessages();
  const { batch, closing } = intake;
  const refusal = useFaultText()(closing);
  const isWhole = useAppSelector(
    (state) => selectIntakeCount(state, batch.id).missing.length === 0,
  );

  if (closing?.state === 'acknowledged') {
    const { whole, soFar, own } = t.intake.result;
    if (isWhole) return <Notice tone="success">{whole}</Notice>;
    return <Notice tone="warning">{isUnited(intake) ? soFar : own}</Notice>;
  }
  if (isLocked(intake)) return <Notice tone="warning">{t.intake.closedHere}</Notice>;
  return refusal && <Notice tone="danger">{refusal}</Notice>;
}

function FlaggedNotice({ intake }: Props) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const flagged = useAppSelector((state) => selectFlaggedOfBatch(state, intake.batch.id));
  const action = {
    label: t.common.view,
    onPress: () => navigation.navigate('Receive', { show: 'flagged' }),
  };
  return (
    flagged > 0 && (
      <Notice tone="danger" action={action}>
        {t.intake.flaggedInReceive(flagged)}
      </Notice>
    )
  );
}
