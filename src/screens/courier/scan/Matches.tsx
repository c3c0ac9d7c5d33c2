import { FlatList } from 'react-native';
import { Entry } from '../../../components/Entry';
import { statusMark } from '../../../components/marks';
import { SectionHeading } from '../../../components/SectionHeading';
import { isUnresolved, type Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { LIST_PROPS } from '../../shared/lists';

interface Props {
  stops: Shipment[];
  onPick: (stop: Shipment) => void;
}

/** The stops that a typed part may mean. Even a single one waits for a tap: the label decides. */
export function Matches({ stops, onPick }: Props) {
  const t = useMessages();
  return (
    <FlatList
      {...LIST_PROPS}
      data={stops}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<SectionHeading>{t.scan.matches(stops.length)}</SectionHeading>}
      renderItem={({ item }) => (
        <Entry
          title={item.recipientName}
          detail={`${item.trackingNumber} · ${item.address}`}
          marks={isUnresolved(item) ? [] : [statusMark(t, item.status)]}
          onPress={() => onPick(item)}
        />
      )}
    />
  );
}
