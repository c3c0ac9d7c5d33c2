import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { color } from '../theme';
import { Footer } from './Footer';
import { Layer } from './Layer';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  children: ReactNode;
  footer?: ReactNode;
  /** A sheet or the camera, above everything else on the screen. */
  overlay?: ReactNode;
}

/** Owns the insets and the keyboard, so that no screen has to. */
export function Screen({ children, footer, overlay, ...bar }: Props) {
  return (
    // Edge to edge, Android no longer resizes the window either, so both phones need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.fill}>
        <Layer covered={Boolean(overlay)}>
          <TopBar {...bar} />
          <View style={styles.fill}>{children}</View>
          <Footer>{footer}</Footer>
        </Layer>
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.surface },
  fill: { flex: 1 },
});
