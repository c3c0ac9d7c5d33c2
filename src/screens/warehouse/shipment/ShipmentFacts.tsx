import { View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import type { ShipmentView } from '../../../utils/domain/warehouse/knownShipment';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { ContentsNote } from '../../shared/shipment/ContentsNote';
import { Facts } from '../../shared/shipment/Facts';
import { Instructions } from '../../shared/shipment/Instructions';

export function ShipmentFacts({ shipment }: { shipment: ShipmentView }) {
  const t = useMessages();
  const { recipientName, address, neighborhood, city, codAmount, senderName } = shipment;
  return (
    <>
      <View>
        <Text variant="heading">{recipientName}</Text>
        <Text color="muted">{joined([address, neighborhood, city])}</Text>
      </View>
      <Figure
        label={t.shipment.cod}
        size={codAmount > 0 ? 'figure' : 'heading'}
        value={codAmount > 0 ? t.money(codAmount) : t.shipment.nothingToCollect}
      />
      <Instructions shipment={shipment} />
      <ContentsNote note={shipment.contentsNote} />
      {!!senderName && <Facts facts={[[t.shipment.sender, senderName]]} />}
    </>
  );
}
