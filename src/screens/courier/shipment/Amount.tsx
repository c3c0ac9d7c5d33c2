import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import type { Stop } from '../../../store/selectors/route';
import { isUnresolved, type Cents, type Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { isDelivered } from '../stopMarks';

interface Props {
  shipment: Shipment & Partial<Stop>;
  /** The amount before the office changed it. */
  was: Cents | undefined;
}

/** A card's money. A parcel that was paid for is never "To collect". */
export function Amount({ shipment, was }: Props) {
  const t = useMessages();
  return (
    <View style={styles.amount}>
      <Figures shipment={shipment} />
      {was !== undefined && (
        <Text variant="strong" color="danger">
          {t.shipment.amountChanged(t.money(was), t.money(shipment.codAmount))}
        </Text>
      )}
    </View>
  );
}

function Figures({ shipment }: Pick<Props, 'shipment'>) {
  const t = useMessages();
  const { codAmount, paidAt, toCollect = 0, paid = shipment.codCollected ?? 0 } = shipment;
  const isDue = shipment.withdrawn === false && isUnresolved(shipment);

  const nothingDue = <Figure label={t.shipment.cod} value={t.shipment.nothingToCollect} />;
  if (paid === 0 && codAmount === 0) return nothingDue;
  if (paid === 0 && !isDelivered(shipment)) {
    return (
      <Figure
        size="display"
        color={isDue ? 'brand' : 'muted'}
        label={isDue ? t.shipment.toCollect : t.shipment.cod}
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
          color="brand"
          label={t.shipment.stillToTake}
          value={t.money(toCollect)}
        />
      )}
      <Figure
        // On an open stop, the largest figure is the one that a hurried courier asks for.
        size={isDue ? 'heading' : 'display'}
        color={paid > 0 ? 'success' : 'muted'}
        label={isCollected ? t.cash.collected : t.shipment.alreadyPaid}
        value={t.money(paid)}
      />
      {!isCollected && paidAt && <Text>{t.shipment.paidOn(t.date(paidAt), t.hour(paidAt))}</Text>}
      {paid !== codAmount && (
        <Text color="muted">{`${t.shipment.cod}: ${t.money(codAmount)}`}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ amount: { gap: space.xs } });
