import { startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItem,
} from 'react-native';
import { DenseNotices } from '../../../components/Notice';
import { afterPaint } from '../../../utils/device/afterPaint';
import { DeferredRow } from '../Deferred';
import { LIST_PROPS } from '../lists';
import { CameraNotice, type CameraState } from './CameraNotice';

const ROWS_UNDER_CAMERA = 7;

interface Props<Row> extends FlatListProps<Row> {
  renderItem: ListRenderItem<Row>;
  tabs: ReactNode;
  /** The name of the chosen one. */
  tab: string;
  notices: ReactNode;
  camera: CameraState;
}

interface Drawn {
  tab: string;
  list: ReactNode;
}

/** The list under a scanner. Where room is short the camera gives way first, then the notices. */
export function ScanList<Row>({ tabs, tab, notices, camera, renderItem, ...props }: Props<Row>) {
  const renderRow = useCallback<ListRenderItem<Row>>(
    (row) => <DeferredRow index={row.index}>{renderItem(row)}</DeferredRow>,
    [renderItem],
  );
  const list = (
    <FlatList
      {...LIST_PROPS}
      {...props}
      initialNumToRender={ROWS_UNDER_CAMERA}
      renderItem={renderRow}
    />
  );

  return (
    <>
      {tabs}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.notices}>
        <DenseNotices value>
          {notices}
          <CameraNotice {...camera} />
        </DenseNotices>
      </ScrollView>
      <View style={styles.rows}>
        <Rows tab={tab} list={list} />
      </View>
    </>
  );
}

/** The camera, a verdict and the counts never wait for the rows. Only another tab does. */
function Rows({ tab, list }: Drawn) {
  const [earlier, setEarlier] = useState<Drawn>({ tab, list: null });
  useEffect(() => afterPaint(() => startTransition(() => setEarlier({ tab, list }))), [tab, list]);
  return earlier.tab === tab ? earlier.list : list;
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  rows: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', minHeight: '24%' },
});
