import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { Band } from '../../../components/layout/Band';
import { SumLine } from '../../../components/SumLine';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { totalToCollect, type Stop } from '../../../store/selectors/route';
import { isUnresolved, type Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { parcelName } from '../parcelName';
import { Amount } from './Amount';

interface Props {
  shipment: Shipment & Partial<Stop>;
  door?: Stop[];
}

/** Who pays, and how much. It comes before any notice, so that it is in view on every phone. */
export function Headline({ shipment, door = [] }: Props) {
  const stop = door.length > 1 && door.find(({ id }) => id === shipment.id);
  return (
    <Band>
      <Text role="heading" variant="title" color="onBrand">
        {shipment.recipientName}
      </Text>
      {stop ? <DoorAmounts stop={stop} door={door} /> : <Amount shipment={shipment} />}
    </Band>
  );
}

/** An open parcel leads with its door's total, as its row and Save do: that is the sum to ask for. */
function DoorAmounts({ stop, door }: { stop: Stop; door: Stop[] }) {
  const t = useMessages();
  const name = parcelName(stop, door);
  const total = totalToCollect(door.filter(isUnresolved));
  const doorTotal = { label: t.door.total, value: t.money(total), color: 'onBrand' } as const;
  const totalLeads = total > 0 && isUnresolved(stop);

  return (
    <>
      {totalLeads ? (
        <Figure size="display" {...doorTotal} />
      ) : (
        <Amount shipment={stop} name={name} />
      )}
      <View style={styles.door}>
        <View style={styles.count}>
          <Icon name="package-variant-closed" size={20} color="signal" />
          <Text variant="asideStrong" color="signal">
            {t.door.count(door.length)}
          </Text>
        </View>
        {totalLeads && <OwnShare stop={stop} name={name} />}
        {!totalLeads && total > 0 && <SumLine size="aside" {...doorTotal} />}
      </View>
    </>
  );
}

function OwnShare({ stop: { toCollect, paid, paidAt }, name }: { stop: Stop; name: string }) {
  const t = useMessages();
  const line = { size: 'aside', color: 'onBrand' } as const;
  const due = toCollect > 0 ? t.money(toCollect) : t.shipment.nothingToCollect;
  return (
    <>
      <SumLine {...line} label={t.door.thisOne(name)} value={due} />
      {paid > 0 && <SumLine {...line} label={t.shipment.alreadyPaid} value={t.money(paid)} />}
      {paid > 0 && paidAt && (
        <Text variant="aside" color="onBrandMuted">
          {t.shipment.paidOn(t.date(paidAt), t.hour(paidAt))}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  door: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.brandDeep,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
