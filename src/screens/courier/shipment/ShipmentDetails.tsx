import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { isOpenStop, type Stop } from '../../../store/selectors/route';
import type { ParcelChange } from '../../../utils/domain/courier/changes';
import type { Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { Deferred } from '../../shared/Deferred';
import { stopMarks } from '../stopMarks';
import { Contact } from './Contact';
import { ContentsNote } from '../../shared/shipment/ContentsNote';
import { Facts } from '../../shared/shipment/Facts';
import { Instructions } from '../../shared/shipment/Instructions';
import { Recorded } from './Recorded';

const SAID_IN_FULL: ParcelChange['kind'][] = ['amount', 'overruled', 'reopened', 'reopenRefused'];

interface Props {
  /** One that is not a stop on the route has no `withdrawn`. */
  shipment: Shipment & Partial<Stop>;
  changes?: ParcelChange[];
  /** What only a stop on the route has. It stands under the ways to reach the recipient. */
  children?: ReactNode;
}

export function ShipmentDetails({ shipment, changes = [], children }: Props) {
  const t = useMessages();
  const { id, recipientPhone, address, neighborhood, city, lat, lng } = shipment;
  const isOpen = isOpenStop(shipment);
  // The card says the amounts and the office's word in full, so they need no marks.
  const marks = stopMarks(
    t,
    { ...shipment, paid: 0, changedByOffice: false },
    changes.filter(({ kind }) => !SAID_IN_FULL.includes(kind)),
  );

  return (
    <>
      <View style={styles.place}>
        <Text variant="heading">{address}</Text>
        <Text color="muted">{joined([neighborhood, city])}</Text>
        <Chips marks={marks} />
      </View>
      {!isOpen && <Recorded id={id} isOpen={false} />}
      <Instructions shipment={shipment} />
      <ContentsNote note={shipment.contentsNote} />
      <Contact {...{ id, recipientPhone, address, city, lat, lng }} />
      {/* Reopening a stop replaces all of this, so it waits then too. */}
      <Deferred key={String(isOpen)}>
        {children}
        {isOpen && <Recorded id={id} isOpen />}
        <Facts
          facts={[
            [t.shipment.trackingNumber, shipment.trackingNumber],
            [t.shipment.sender, shipment.senderName],
          ]}
        />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  place: { gap: space.xs },
});
