import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const FIRST_ROWS = 3;
const USUAL_ROW_HEIGHT = 64;

/** First drawn straight after the tap that brought it has been answered. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

/** A list's first rows are drawn with the tap that brought them, and the others straight after. */
export function DeferredRow({ index, children }: { index: number; children: ReactNode }) {
  const isDue = useDeferredValue(true, index < FIRST_ROWS);
  return isDue ? children : <View style={styles.room} />;
}

const styles = StyleSheet.create({ room: { height: USUAL_ROW_HEIGHT } });
