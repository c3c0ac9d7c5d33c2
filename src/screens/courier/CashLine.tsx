import type { Mark } from '../../components/Chips';
import { Entry } from '../../components/Entry';
import { useAppSelector } from '../../store/hooks';
import { selectParcel, selectUnacceptedFor } from '../../store/selectors/cash';
import { selectKeptIds } from '../../store/selectors/keptCash';
import { selectStop } from '../../store/selectors/route';
import type { Cents, ShipmentCash } from '../../utils/domain/model';
import { useMessages, type Messages } from '../../utils/i18n';
import { useAppNavigation } from '../shared/navigation';

/** Names the amount if it is only a part of its line. */
export function unacceptedMarks(
  t: Messages,
  unaccepted: Cents | undefined,
  of: Cents,
  isKept: boolean,
): Mark[] {
  if (!unaccepted) return [];
  const cause = isKept ? t.mend.kept : t.cash.unacceptedMark;
  const label = unaccepted === of ? cause : `${cause}: ${t.money(unaccepted)}`;
  return [{ icon: 'hand-coin', tone: 'warning', label }];
}

type Props = ShipmentCash & { marksUnaccepted?: boolean };

/** One shipment's money. It opens the card, for as long as there is one. */
export function CashLine({ shipmentId, amount, marksUnaccepted }: Props) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const name = useAppSelector((state) => selectParcel(state, shipmentId)?.recipientName);
  const number = useAppSelector((state) => selectParcel(state, shipmentId)?.trackingNumber);
  const hasCard = useAppSelector((state) => selectStop(state, shipmentId) !== undefined);
  const unaccepted = useAppSelector((state) => selectUnacceptedFor(state, shipmentId));
  const isKept = useAppSelector((state) => selectKeptIds(state).includes(shipmentId));
  return (
    <Entry
      title={name || t.shipment.title}
      detail={number || shipmentId}
      amount={t.money(amount)}
      marks={marksUnaccepted ? unacceptedMarks(t, unaccepted, amount, isKept) : []}
      onPress={hasCard ? () => navigation.navigate('Shipment', { id: shipmentId }) : undefined}
    />
  );
}
