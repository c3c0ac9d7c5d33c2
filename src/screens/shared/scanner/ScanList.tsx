import { useCallback, type ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ListRenderItem,
} from 'react-native';
import { DenseNotices } from '../../../components/Notice';
import { DeferredRow } from '../DeferredRow';
import { LIST_PROPS } from '../lists';
import { useScreenEnd } from '../useScreenEnd';
import { CameraNotice, type CameraState } from './CameraNotice';

const ROWS_UNDER_CAMERA = 7;

interface Props<Row> extends FlatListProps<Row> {
  renderItem: ListRenderItem<Row>;
  tabs: ReactNode;
  notices: ReactNode;
  camera: CameraState;
}

/** The list under a scanner. Where room is short the camera gives way first, then the notices. */
export function ScanList<Row>({ tabs, notices, camera, renderItem, ...list }: Props<Row>) {
  const { isBelow, onViewableItemsChanged } = useScreenEnd(ROWS_UNDER_CAMERA);
  // Another tab replaces every row that is drawn.
  const renderRow = useCallback<ListRenderItem<Row>>(
    (row) => <DeferredRow canWait={isBelow(row.index)}>{renderItem(row)}</DeferredRow>,
    [isBelow, renderItem],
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
      <FlatList
        {...LIST_PROPS}
        {...list}
        initialNumToRender={ROWS_UNDER_CAMERA}
        renderItem={renderRow}
        onViewableItemsChanged={onViewableItemsChanged}
        style={styles.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  rows: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', minHeight: '24%' },
});
