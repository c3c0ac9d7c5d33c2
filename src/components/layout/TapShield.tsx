import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { ViewHandle } from './ScrollArea';

/** Android counts two taps up to 300 ms apart as one double tap. */
const DOUBLE_TAP_MS = 400;
/** How far a thumb drifts between the two. The middle of the next control is further away. */
const DRIFT = 32;

const ShieldContext = createContext<(tap: GestureResponderEvent) => void>(() => undefined);

/** Makes a control's `onPress`, which raises the shield and then acts. */
export function useShielded(act: () => void) {
  const cover = use(ShieldContext);
  return (tap: GestureResponderEvent) => {
    cover(tap);
    act();
  };
}

/**
 * Briefly covers the spot of each tap, since the second half of a double tap would land on whatever
 * the first one revealed. The rest of the screen answers at once.
 */
export function TapShield({ children }: { children: ReactNode }) {
  const area = useRef<ViewHandle>(null);
  const [spot, setSpot] = useState<{ left: number; top: number } | null>(null);

  const cover = useCallback(({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    // A keyboard or a screen reader presses a control at no spot.
    if (!pageX || !area.current) return;
    const { x, y } = area.current.getBoundingClientRect();
    setSpot({ left: pageX - x - DRIFT, top: pageY - y - DRIFT });
  }, []);

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <View ref={area} collapsable={false} style={styles.area}>
      <ShieldContext value={cover}>{children}</ShieldContext>
      {spot && <View collapsable={false} style={[styles.shield, spot]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  shield: { position: 'absolute', width: 2 * DRIFT, height: 2 * DRIFT },
});
