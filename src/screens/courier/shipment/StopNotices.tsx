import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectUnacceptedFor } from '../../../store/selectors/cash';
import { selectDay } from '../../../store/selectors/day';
import type { Stop } from '../../../store/selectors/route';
import type { ParcelChange } from '../../../utils/domain/courier/changes';
import { isUnresolved } from '../../../utils/domain/model';
import type { Action } from '../../../utils/domain/queue/action';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { useFaultText } from '../../shared/useFaultText';
import { ReopenNotice } from '../mend/ReopenNotice';
import { formerAmount } from '../stopMarks';

interface Props {
  stop: Stop;
  changes: ParcelChange[];
  refused: Action | undefined;
}

/** The strips under a card's band. */
export function StopNotices({ stop, changes, refused }: Props) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const refusal = useFaultText()(refused);
  const held = useAppSelector((state) => selectUnacceptedFor(state, stop.id));
  const was = formerAmount(changes);

  return (
    <>
      <OfficeNotice stop={stop} />
      <ReopenNotice id={stop.id} />
      {was !== undefined && (
        <Notice tone="danger" icon="office-building">
          {t.shipment.amountChanged(t.money(was), t.money(stop.codAmount))}
        </Notice>
      )}
      {refusal && (
        <Notice
          tone="danger"
          action={{ label: t.common.view, onPress: () => navigation.navigate('Pending') }}
        >
          {refusal}
        </Notice>
      )}
      {held !== undefined && (
        <Notice tone="warning" icon="hand-coin">
          {t.shipment.cashHeld(t.money(held))}
        </Notice>
      )}
      <RecordNotices />
    </>
  );
}

/** Why the card shows something other than what the courier recorded, if it does. */
function OfficeNotice({ stop }: { stop: Stop }) {
  const { shipment: words } = useMessages();
  const recorded = useAppSelector((state) => selectDay(state).outcomes.get(stop.id));
  const own = recorded?.payload.outcome;
  // The warehouse takes in a parcel that was not delivered, and the office may send it out again.
  const isNextStep = own !== 'delivered' && (stop.status === 'in_warehouse' || isUnresolved(stop));
  const text =
    (stop.withdrawn && words.withdrawn) ||
    (stop.changedByOffice && words.overruled) ||
    (own && own !== stop.status && !isNextStep && words.statusChanged);
  if (!text) return null;
  return (
    <Notice tone="danger" icon="office-building" title={words.changedByOffice}>
      {text}
    </Notice>
  );
}
