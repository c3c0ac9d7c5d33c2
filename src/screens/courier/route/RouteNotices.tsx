import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectDay, selectRefusedSettlement } from '../../../store/selectors/day';
import { selectStatusCounts } from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';
import { ChangeList } from '../../shared/ChangeList';
import { useToday } from '../../shared/device';

export function RouteNotices() {
  const t = useMessages();
  const today = useToday();
  const date = useAppSelector((state) => selectDay(state).workDay?.date);
  const wasRefused = useAppSelector((state) => selectRefusedSettlement(state) !== undefined);
  const isFinished = useAppSelector((state) => {
    const { all, unresolved } = selectStatusCounts(state);
    return Boolean(all) && !unresolved && state.records?.unreadable.length === 0;
  });

  return (
    <>
      {wasRefused && <Notice tone="danger">{t.settlement.refused}</Notice>}
      {date && date < today && <Notice tone="warning">{t.route.oldDay(t.date(date))}</Notice>}
      <ChangeList />
      {isFinished && !wasRefused && <Notice tone="success">{t.route.allDone}</Notice>}
    </>
  );
}
