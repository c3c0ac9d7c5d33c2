import { memo, useDeferredValue, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { color } from '../theme';
import { Footer } from './Footer';
import { Layer } from './Layer';
import { TopBar, type TopBarProps } from './TopBar';

interface PageProps extends TopBarProps {
  children: ReactNode;
  footer?: ReactNode;
}

interface Props extends PageProps {
  /** A sheet or the camera, above everything else on the screen. */
  overlay?: ReactNode;
}

const Page = memo(function Page({ page }: { page: PageProps }) {
  const { children, footer, ...bar } = page;
  return (
    <>
      <TopBar {...bar} />
      <View style={styles.fill}>{children}</View>
      <Footer>{footer}</Footer>
    </>
  );
});

/** Owns the insets and the keyboard, so that no screen has to. */
export function Screen(props: Props) {
  const { overlay } = props;
  // A tap on an overlay is answered first, and the page beneath it is brought up to date afterwards.
  const earlier = useDeferredValue<Props | null>(props, null);
  const page = overlay ? earlier : props;
  return (
    // Edge to edge, Android no longer resizes the window either, so both phones need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.fill}>
        <Layer covered={Boolean(overlay)}>{page && <Page page={page} />}</Layer>
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.surface },
  fill: { flex: 1 },
});
