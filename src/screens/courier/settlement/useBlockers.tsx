import { Blocker } from '../../../components/Blocker';
import { syncNow } from '../../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectPendingCount } from '../../../store/selectors/outbox';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { useProblemText } from '../../shared/useProblemText';

/** One line for each thing that a settlement waits for. Empty when it can be submitted. */
export function useBlockers() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const pending = useAppSelector(selectPendingCount);
  const hasPayouts = useAppSelector((state) => selectDay(state).payouts !== null);
  const isDamaged = useAppSelector((state) => state.disk.damagedKeys.length > 0);
  const view = { label: t.common.view, onPress: () => navigation.navigate('Pending') };

  return [
    pending > 0 && (
      <Blocker key="pending" action={view}>
        {t.settlement.blocked(pending)}
      </Blocker>
    ),
    !hasPayouts && <PayoutsUnknown key="payouts" />,
    isDamaged && <Blocker key="damage">{t.settlement.damaged}</Blocker>,
  ].filter(Boolean);
}

function PayoutsUnknown() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector((state) => state.sync.problem?.fault === 'offline');
  const problem = useProblemText();
  if (isOffline) return <Blocker>{t.settlement.payoutsUnknown}</Blocker>;
  if (!problem) return <Blocker>{t.settlement.payoutsAwaited}</Blocker>;
  return (
    <Blocker action={{ label: t.common.tryAgain, onPress: () => dispatch(syncNow()) }}>
      {`${t.settlement.payoutsFailed} ${problem}`}
    </Blocker>
  );
}
