import type { Mark } from '../../../components/Chips';
import { Entry } from '../../../components/Entry';
import { statusMark } from '../../../components/marks';
import type { GoodBack } from '../../../utils/domain/courier/history';
import { useMessages, type Messages } from '../../../utils/i18n';
import { nameOf, numberOf } from '../history/describeDay';

function markOf(t: Messages, { why, item }: GoodBack): Mark {
  switch (why) {
    case 'withdrawn':
      return { icon: 'office-building', tone: 'warning', label: t.goodsBack.withdrawn };
    case 'takenBack': {
      const label = item ? `${t.goodsBack.takenBack}: ${item}` : t.goodsBack.takenBack;
      return { icon: 'swap-horizontal-bold', tone: 'signal', label };
    }
    default:
      return statusMark(t, why);
  }
}

/** One thing to hand in at the warehouse, and why. */
export function GoodRow({ good }: { good: GoodBack }) {
  const t = useMessages();
  return <Entry title={nameOf(t, good)} detail={numberOf(good)} marks={[markOf(t, good)]} />;
}
