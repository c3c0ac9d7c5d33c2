import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const USUAL_ROW_HEIGHT = 64;

/**
 * A fold, a filter or a search can replace every row that the list has drawn, which is several
 * screens of them. A new row that is out of sight is drawn after the tap has been answered.
 */
export function DeferredRow({ canWait, children }: { canWait: boolean; children: ReactNode }) {
  const isDue = useDeferredValue(true, !canWait);
  return isDue ? children : <View style={styles.room} />;
}

const styles = StyleSheet.create({ room: { height: USUAL_ROW_HEIGHT } });
