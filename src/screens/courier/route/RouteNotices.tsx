import { memo } from 'react';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectStatusCounts } from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';
import { ChangeList } from '../../shared/ChangeList';
import { useToday } from '../../shared/device';
import { RecordNotices } from '../../shared/notices';
import { settlementRefusal } from '../../shared/settlementRefusal';

export const RouteNotices = memo(function RouteNotices() {
  const t = useMessages();
  const today = useToday();
  const date = useAppSelector((state) => selectDay(state).workDay?.date);
  const refusal = useAppSelector((state) => settlementRefusal(t, state));
  const isFinished = useAppSelector((state) => {
    const { all, unresolved } = selectStatusCounts(state);
    return Boolean(all) && !unresolved && state.records?.unreadable.length === 0;
  });

  return (
    <>
      <RecordNotices />
      {refusal && <Notice tone="danger">{refusal}</Notice>}
      {date && date < today && <Notice tone="warning">{t.route.oldDay(t.date(date))}</Notice>}
      <ChangeList />
      {isFinished && !refusal && <Notice tone="success">{t.route.allDone}</Notice>}
    </>
  );
});
