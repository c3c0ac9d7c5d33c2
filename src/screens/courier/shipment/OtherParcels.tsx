import { StyleSheet, View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { Icon } from '../../../components/Icon';
import { statusMark, typeMarks } from '../../../components/marks';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import type { Stop } from '../../../store/selectors/route';
import { isUnresolved } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { parcelName } from '../parcelName';

interface Props {
  /** The shipment whose card this is. */
  id: string;
  door: Stop[];
  onOpen: (id: string) => void;
}

/** Leads to the cards of the door's other parcels. */
export function OtherParcels({ id, door, onOpen }: Props) {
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
  const isDue = stop.toCollect > 0;
  const money = isOpen && (isDue ? t.money(stop.toCollect) : t.shipment.nothingToCollect);
  const note = stop.contentsNote?.trim();
  const label = joined([name, money, ...marks.map((mark) => mark.label), note]);
  return (
    <Tappable label={label} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Chips marks={marks} />
        {money && <Text color={isDue ? 'ink' : 'muted'}>{money}</Text>}
        {!!note && (
          <Text variant="small" color="muted" style={styles.note}>
            {note}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexGrow: 1 },
  note: { flexBasis: '100%' },
});
