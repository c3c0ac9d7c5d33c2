import { Band } from '../../../components/layout/Band';
import { Text } from '../../../components/Text';
import type { Stop } from '../../../store/selectors/route';
import type { Shipment } from '../../../utils/domain/model';
import { parcelName } from '../parcelName';
import { Amount } from './Amount';
import { DoorTotal } from './Door';

interface Props {
  shipment: Shipment & Partial<Stop>;
  door?: Stop[];
}

/** Who pays, and how much. It comes before any notice, so that it is in view on every phone. */
export function Headline({ shipment, door = [] }: Props) {
  const isOneOfSeveral = door.length > 1 && !shipment.withdrawn;
  return (
    <Band>
      <Text role="heading" variant="title" color="onBrand">
        {shipment.recipientName}
      </Text>
      <Amount shipment={shipment} name={isOneOfSeveral ? parcelName(shipment, door) : undefined} />
      {isOneOfSeveral && <DoorTotal id={shipment.id} door={door} />}
    </Band>
  );
}
