import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, type FlatListProps } from 'react-native';
import { DenseNotices } from '../../../components/Notice';
import { LIST_PROPS } from '../lists';
import { CameraNotice, type CameraState } from './CameraNotice';

interface Props<Row> extends FlatListProps<Row> {
  tabs: ReactNode;
  notices: ReactNode;
  camera: CameraState;
}

/** The list under a scanner. Where room is short the camera gives way first, then the notices. */
export function ScanList<Row>({ tabs, notices, camera, ...list }: Props<Row>) {
  return (
    <>
      {tabs}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.notices}>
        <DenseNotices value>
          {notices}
          <CameraNotice {...camera} />
        </DenseNotices>
      </ScrollView>
      <FlatList {...LIST_PROPS} {...list} style={styles.rows} />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 1 },
  rows: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', minHeight: '24%' },
});
