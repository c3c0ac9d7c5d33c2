import { FlatList } from 'react-native';
import { Band } from '../../components/layout/Band';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { selectCreatedRows, selectRowGroups } from '../../store/selectors/runningList';
import { useMessages } from '../../utils/i18n';
import { HomeTools } from '../shared/HomeTools';
import { LIST_PROPS } from '../shared/lists';
import type { ScreenProps } from '../shared/navigation';
import { StorageNotices } from '../shared/notices';
import { useSelectorInFront } from '../shared/useSelectorInFront';
import { IssuedNumber } from './create/IssuedNumber';
import { Job } from './Job';
import { renderParcel } from './ParcelRow';

export function WarehouseHome({ navigation }: ScreenProps<'Home'>) {
  const t = useMessages();
  const created = useSelectorInFront(selectCreatedRows);
  return (
    <Screen title={t.warehouse.title} tools={<HomeTools />}>
      <IssuedNumber />
      <FlatList
        {...LIST_PROPS}
        data={created}
        renderItem={renderParcel}
        ListHeaderComponentStyle={LIST_PROPS.contentContainerStyle}
        ListHeaderComponent={
          <>
            <Band fills>
              <ReceiveJob onPress={() => navigation.navigate('Receive')} />
              <Job
                icon="text-recognition"
                title={t.create.title}
                detail={t.warehouse.createHint}
                onPress={() => navigation.navigate('CreateShipment', {})}
              />
              <Job
                icon="clipboard-check-outline"
                title={t.intake.title}
                detail={t.warehouse.intakeHint}
                onPress={() => navigation.navigate('Batches')}
              />
            </Band>
            <StorageNotices />
            {created.length > 0 && <SectionHeading>{t.warehouse.created}</SectionHeading>}
          </>
        }
      />
    </Screen>
  );
}

function ReceiveJob({ onPress }: { onPress: () => void }) {
  const t = useMessages();
  const { received, flagged } = useSelectorInFront(selectRowGroups);
  return (
    <Job
      isMain
      icon="barcode-scan"
      title={t.receive.title}
      detail={received.length > 0 ? t.receive.received(received.length) : t.warehouse.receiveHint}
      mark={
        flagged.length > 0
          ? { icon: 'alert', tone: 'danger', label: t.receive.flagged(flagged.length) }
          : undefined
      }
      onPress={onPress}
    />
  );
}
