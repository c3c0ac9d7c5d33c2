import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import type { Stop } from '../../../store/selectors/route';
import { isUnresolved, type Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { isDelivered } from '../stopMarks';

interface Props {
  shipment: Shipment & Partial<Stop>;
  /** The parcel's name, where it is one of several for its door. */
  name?: string;
}

/** A card's money. Only what is still to collect is large and bright, and a paid parcel never is. */
export function Amount({ shipment, name }: Props) {
  const t = useMessages();
  const { codAmount, paidAt, toCollect = 0, paid = shipment.codCollected ?? 0 } = shipment;
  const isDue = shipment.withdrawn === false && isUnresolved(shipment);
  const named = (label: string) => (name ? t.door.thisParcel(label, name) : label);

  const nothingDue = (
    <Figure color="onBrand" label={named(t.shipment.cod)} value={t.shipment.nothingToCollect} />
  );
  if (paid === 0 && codAmount === 0) return nothingDue;
  if (paid === 0 && !isDelivered(shipment)) {
    return (
      <Figure
        size={isDue ? 'display' : 'figure'}
        color={isDue ? 'onBrand' : 'onBrandMuted'}
        label={named(isDue ? t.shipment.toCollect : t.shipment.cod)}
        value={t.money(codAmount)}
      />
    );
  }

  const isCollected = isDelivered(shipment) && !shipment.settled;
  return (
    <>
      {isDue && toCollect === 0 && nothingDue}
      {isDue && toCollect > 0 && (
        <Figure
          size="display"
          color="onBrand"
          label={named(t.shipment.stillToTake)}
          value={t.money(toCollect)}
        />
      )}
      <Figure
        // On an open stop, the largest figure is the one that a hurried courier asks for.
        size={isDue ? 'heading' : 'figure'}
        color="onBrandMuted"
        label={named(isCollected ? t.cash.collected : t.shipment.alreadyPaid)}
        value={t.money(paid)}
      />
      {!isCollected && paidAt && (
        <Text color="onBrandMuted">{t.shipment.paidOn(t.date(paidAt), t.hour(paidAt))}</Text>
      )}
      {paid !== codAmount && (
        <Text color="onBrandMuted">{`${t.shipment.cod}: ${t.money(codAmount)}`}</Text>
      )}
    </>
  );
}
