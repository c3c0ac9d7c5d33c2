import { FlatList } from 'react-native';
import { Entry } from '../../components/Entry';
import { Screen } from '../../components/layout/Screen';
import { Placeholder } from '../../components/Placeholder';
import { useAppSelector } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { LIST_PROPS } from '../shared/lists';
import type { ScreenProps } from '../shared/navigation';

/** All the unreadable shipments, when they are too many for their notice. */
export function Unreadable({ navigation }: ScreenProps<'Unreadable'>) {
  const { trouble } = useMessages();
  const unreadable = useAppSelector((state) => state.records?.unreadable);
  return (
    <Screen title={trouble.unreadableTitle} onBack={navigation.goBack}>
      <FlatList
        {...LIST_PROPS}
        data={unreadable}
        // An unreadable shipment may have no id, or another's.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <Entry
            title={item.trackingNumber || trouble.noNumber}
            detail={trouble.field(item.field)}
          />
        )}
        ListEmptyComponent={<Placeholder icon="check" title={trouble.noneUnreadable} />}
      />
    </Screen>
  );
}
