import { View } from 'react-native';
import { Chips, type Mark } from '../../../components/Chips';
import { Band } from '../../../components/layout/Band';
import { Text } from '../../../components/Text';
import type { ShipmentView } from '../../../utils/domain/warehouse/knownShipment';

interface Props {
  number: string;
  shipment: ShipmentView | undefined;
  marks: Mark[];
}

/** An operator sorts by city, so the city is the largest thing. */
export function ShipmentBand({ number, shipment, marks }: Props) {
  return (
    <Band>
      <View>
        <Text selectable variant="title" color={shipment ? 'onBrandMuted' : 'onBrand'}>
          {number}
        </Text>
        {shipment && (
          <Text role="heading" variant="display" color="onBrand">
            {shipment.city}
          </Text>
        )}
      </View>
      {marks.length > 0 && <Chips marks={marks} />}
    </Band>
  );
}
