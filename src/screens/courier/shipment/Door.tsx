import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { Icon } from '../../../components/Icon';
import { statusMark } from '../../../components/marks';
import { SumLine } from '../../../components/SumLine';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { totalToCollect, type Stop } from '../../../store/selectors/route';
import { isUnresolved } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { parcelName } from '../parcelName';
import { typeMarks } from '../stopMarks';

interface Props {
  /** The shipment whose card this is. */
  id: string;
  door: Stop[];
}

/** Says on the band that the door has more parcels, and what is still to collect for them all. */
export function DoorTotal({ id, door }: Props) {
  const t = useMessages();
  const total = totalToCollect(door.filter(isUnresolved));
  // The total leads when this parcel costs nothing, or a hurried courier would ask for no money.
  const isFree = door.some((stop) => stop.id === id && stop.toCollect === 0);
  return (
    <View style={styles.total}>
      <View style={styles.place}>
        <Icon name="package-variant-closed" size={20} color="signal" />
        <Text variant="label" color="signal">
          {t.door.place(door.findIndex((stop) => stop.id === id) + 1, door.length)}
        </Text>
      </View>
      {total > 0 && (
        <SumLine
          size={isFree ? 'figure' : 'heading'}
          color="onBrand"
          label={t.door.total}
          value={t.money(total)}
        />
      )}
    </View>
  );
}

/** Leads to the cards of the door's other parcels. */
export function OtherParcels({ id, door, onOpen }: Props & { onOpen: (id: string) => void }) {
  const t = useMessages();
  const others = door.filter((stop) => stop.id !== id);
  if (others.length === 0) return null;
  return (
    <View>
      <Text role="heading" variant="label" color="muted">
        {t.door.others}
      </Text>
      {others.map((stop) => (
        <OtherParcel
          key={stop.id}
          name={parcelName(stop, door)}
          stop={stop}
          onPress={() => onOpen(stop.id)}
        />
      ))}
    </View>
  );
}

function OtherParcel({ name, stop, onPress }: { name: string; stop: Stop; onPress: () => void }) {
  const t = useMessages();
  const isOpen = isUnresolved(stop);
  const marks = isOpen ? typeMarks(t, stop) : [statusMark(t, stop.status)];
  const money = isOpen && stop.toCollect > 0 && t.money(stop.toCollect);
  const label = joined([name, money, ...marks.map((mark) => mark.label)]);
  return (
    <Tappable label={label} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Chips marks={marks} />
        {money && <Text>{money}</Text>}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  total: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.brandDeep,
  },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexGrow: 1 },
});
