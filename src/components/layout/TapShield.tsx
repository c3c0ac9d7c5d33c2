import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android counts two taps up to 300 ms apart as one double tap. */
const DOUBLE_TAP_MS = 400;

/** Swallows the second half of a double tap, which would land on whatever the first one revealed. */
export function TapShield() {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} style={styles.shield} />;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', inset: 0, zIndex: 3 } });
