import { Notice } from '../../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDay, selectSettlementRefusal } from '../../../store/selectors/day';
import { selectStatusCounts } from '../../../store/selectors/routeList';
import { routeChangeSeen } from '../../../store/slices/sync';
import type { Shipment } from '../../../utils/domain/model';
import { useMessages, type Messages } from '../../../utils/i18n';
import { useToday } from '../../shared/device';

const NAMES_SHOWN = 3;

function namesOf(t: Messages, shipments: Shipment[]): string {
  const names = shipments
    .slice(0, NAMES_SHOWN)
    .map(({ recipientName }) => recipientName)
    .join(', ');
  const more = shipments.length - NAMES_SHOWN;
  return more > 0 ? `${names} ${t.common.andMore(more)}` : names;
}

export function RouteNotices() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const today = useToday();
  const date = useAppSelector((state) => selectDay(state).workDay?.date);
  const { added, removed } = useAppSelector((state) => state.sync.routeChange);
  const wasRefused = useAppSelector((state) => selectSettlementRefusal(state) !== undefined);
  const isFinished = useAppSelector((state) => {
    const { all, unresolved } = selectStatusCounts(state);
    return Boolean(all) && !unresolved;
  });

  const changes = [
    added.length > 0 && t.route.added(namesOf(t, added)),
    removed.length > 0 && t.route.removed(namesOf(t, removed)),
  ].filter(Boolean);

  return (
    <>
      {wasRefused && <Notice tone="danger">{t.settlement.refused}</Notice>}
      {date && date < today && <Notice tone="warning">{t.route.oldDay(t.date(date))}</Notice>}
      {changes.length > 0 && (
        <Notice
          tone="brand"
          action={{ label: t.common.ok, onPress: () => dispatch(routeChangeSeen()) }}
        >
          {changes.join('\n')}
        </Notice>
      )}
      {isFinished && !wasRefused && <Notice tone="success">{t.route.allDone}</Notice>}
    </>
  );
}
