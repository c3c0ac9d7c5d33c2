import { Notice } from '../../../components/Notice';
import type { PastDay } from '../../../utils/domain/courier/history';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { hasSettlement, STATE_LOOKS } from './describeDay';

/** How a day ended, and how far the office has come with its settlement. */
export function DayState({ day, onView }: { day: PastDay; onView?: () => void }) {
  const t = useMessages();
  const titleOf = hasSettlement(day) ? t.settlement.ofDay : t.history.ofDay;
  const isDisputed = onView && day.officeTotals;
  return (
    <Notice
      {...STATE_LOOKS[day.state]}
      title={titleOf(t.date(day.date))}
      action={onView && { label: t.common.view, onPress: onView }}
    >
      {joined([t.settlement[day.state], isDisputed && `${t.history.otherFigures}.`], ' ')}
    </Notice>
  );
}
