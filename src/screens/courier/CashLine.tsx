import { Entry } from '../../components/Entry';
import { useAppSelector } from '../../store/hooks';
import { selectParcel } from '../../store/selectors/cash';
import { selectStop } from '../../store/selectors/route';
import type { ShipmentCash } from '../../utils/domain/model';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from '../shared/navigation';

/** One shipment's money. It opens the card, for as long as there is one. */
export function CashLine({ shipmentId, amount }: ShipmentCash) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const name = useAppSelector((state) => selectParcel(state, shipmentId)?.recipientName);
  const number = useAppSelector((state) => selectParcel(state, shipmentId)?.trackingNumber);
  const hasCard = useAppSelector((state) => selectStop(state, shipmentId) !== undefined);
  return (
    <Entry
      title={name ?? t.shipment.title}
      detail={number ?? shipmentId}
      amount={t.money(amount)}
      onPress={hasCard ? () => navigation.navigate('Shipment', { id: shipmentId }) : undefined}
    />
  );
}
