import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const FIRST_ROWS = 4;
const USUAL_ROW_HEIGHT = 64;

/** A list's first rows are drawn with the tap that brought them, and the others straight after. */
export function DeferredRow({ index, children }: { index: number; children: ReactNode }) {
  const isDue = useDeferredValue(true, index < FIRST_ROWS);
  return isDue ? children : <View style={styles.room} />;
}

const styles = StyleSheet.create({ room: { height: USUAL_ROW_HEIGHT } });
