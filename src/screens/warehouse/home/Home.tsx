import { FlatList, StyleSheet } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeading } from '../../../components/SectionHeading';
import { color, space } from '../../../components/theme';
import { selectCreatedRows } from '../../../store/selectors/runningList';
import { isUntraceable } from '../../../utils/domain/warehouse/awaited';
import { useMessages } from '../../../utils/i18n';
import { HomeTools } from '../../shared/HomeTools';
import { LIST_PROPS } from '../../shared/lists';
import { StorageNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { useSelectorInFront } from '../../shared/useSelectorInFront';
import { IssuedNumber } from '../create/IssuedNumber';
import { renderParcel } from '../ParcelRow';
import { Jobs } from './Jobs';
import { OpenBatches } from './OpenBatches';
import { Overview } from './Overview';

/** The state of the work above, and the ways to do more of it under the thumb. */
export function WarehouseHome() {
  const t = useMessages();
  const refreshControl = usePullToRefresh();
  const created = useSelectorInFront(selectCreatedRows);
  // Of a shipment with no known number, the phone cannot tell whether it has been received.
  const heading = created.some(isUntraceable) ? t.warehouse.createdHere : t.warehouse.created;
  return (
    <Screen title={t.warehouse.title} tools={<HomeTools isCrowded />} footer={<Jobs />}>
      <IssuedNumber style={styles.aboveBand} />
      <FlatList
        {...LIST_PROPS}
        data={created}
        renderItem={renderParcel}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            <Overview />
            <StorageNotices />
            <OpenBatches />
            {created.length > 0 && <SectionHeading>{heading}</SectionHeading>}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The band has no padding of its own at the top, where it usually meets the bar.
  aboveBand: { borderBottomWidth: space.md, borderColor: color.brand },
});
