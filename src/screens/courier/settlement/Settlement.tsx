import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { syncNow } from '../../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectPastDays } from '../../../store/selectors/pastDays';
import { endUndoWait } from '../../../store/sync/undoWait';
import { useMessages } from '../../../utils/i18n';
import { ClosedDay } from '../history/ClosedDay';
import { HistoryTool } from '../history/HistoryTool';
import { UnacceptedCash } from '../UnacceptedCash';
import { Review } from './Review';
import { Submitted } from './Submitted';

/** Follows the day from its review, through sending, to how it ended. */
export function Settlement() {
  const t = useMessages();
  const { workDay, settling } = useAppSelector(selectDay);
  const [latest] = useAppSelector(selectPastDays);
  const dispatch = useAppDispatch();
  // The office may have added a payout a minute ago, so this does not wait for the first frame.
  useEffect(() => dispatch(syncNow()), [dispatch]);
  // An outcome that waits for Undo would block the settlement.
  useFocusEffect(useCallback(() => void dispatch(endUndoWait()), [dispatch]));

  if (settling) return <Submitted settling={settling} />;
  if (workDay) return <Review />;
  return (
    <ClosedDay
      day={latest}
      title={t.settlement.title}
      tools={<HistoryTool />}
      notices={<UnacceptedCash linked />}
    />
  );
}
