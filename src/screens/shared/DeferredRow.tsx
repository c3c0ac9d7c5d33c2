import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const USUAL_ROW_HEIGHT = 64;

/** A new row that is out of sight is drawn after the tap that brought it has been answered. */
export function DeferredRow({ canWait, children }: { canWait: boolean; children: ReactNode }) {
  const isDue = useDeferredValue(true, !canWait);
  return isDue ? children : <View style={styles.room} />;
}

const styles = StyleSheet.create({ room: { height: USUAL_ROW_HEIGHT } });
