import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** Fills its parent. While covered it keeps its state, but is out of reach of every kind of input. */
export function Layer({ covered, children }: { covered: boolean; children: ReactNode }) {
  // Taking the focus from a field is slow, so it waits until the cover is drawn.
  const isCoverDrawn = useDeferredValue(covered);
  useEffect(() => {
    if (isCoverDrawn) Keyboard.dismiss();
  }, [isCoverDrawn]);

  // `inert` does for a browser's keyboard what `aria-hidden` does for a screen reader.
  const hidden = covered && { 'aria-hidden': true, inert: true };
  return (
    <View collapsable={false} style={styles.layer} {...hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
