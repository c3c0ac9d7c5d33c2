import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import type { Stop } from '../../../store/selectors/route';
import { isUnresolved, type Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { stopMarks } from '../stopMarks';
import { Contact } from './Contact';
import { Instructions } from './Instructions';

/** A shipment that is not a stop on the route has no `withdrawn`. */
export function ShipmentDetails({ shipment }: { shipment: Shipment & Partial<Stop> }) {
  const t = useMessages();
  const { address, neighborhood, city } = shipment;
  const facts = [
    [t.shipment.trackingNumber, shipment.trackingNumber],
    [t.shipment.contents, shipment.contentsNote],
    [t.shipment.sender, shipment.senderName],
  ].filter(([, value]) => value);

  return (
    <>
      <View style={styles.recipient}>
        <Text role="heading" variant="title">
          {shipment.recipientName}
        </Text>
        <Text variant="heading" style={styles.address}>
          {address}
        </Text>
        <Text color="muted">{[neighborhood, city].filter(Boolean).join(', ')}</Text>
        <Chips marks={stopMarks(t, shipment)} />
      </View>
      <Amount shipment={shipment} isDue={shipment.withdrawn === false && isUnresolved(shipment)} />
      <Instructions shipment={shipment} />
      <Contact phone={shipment.recipientPhone} />
      <View style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} accessible>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

function Amount({ shipment, isDue }: { shipment: Shipment; isDue: boolean }) {
  const t = useMessages();
  const { codAmount, codCollected } = shipment;
  if (codCollected != null) {
    return (
      <View>
        <Figure
          size="display"
          color="success"
          label={t.cash.collected}
          value={t.money(codCollected)}
        />
        {codCollected !== codAmount && (
          <Text color="muted">{t.outcome.due(t.money(codAmount))}</Text>
        )}
      </View>
    );
  }
  if (codAmount === 0) return <Figure label={t.shipment.cod} value={t.shipment.nothingToCollect} />;
  return (
    <Figure
      size="display"
      color={isDue ? 'brand' : 'muted'}
      label={isDue ? t.shipment.toCollect : t.shipment.cod}
      value={t.money(codAmount)}
    />
  );
}

const styles = StyleSheet.create({
  recipient: { gap: space.xs },
  address: { fontWeight: '400' },
  facts: { gap: space.md, paddingTop: space.lg, borderTopWidth: 1, borderColor: color.line },
});
