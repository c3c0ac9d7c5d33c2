import { createContext, useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from '../theme';

export type ViewHandle = ComponentRef<typeof View>;

/**
 * Scrolls parts of the content into view, and keeps them there when the keyboard takes room.
 * If they do not all fit, the last one wins.
 */
type Reveal = (...parts: (ViewHandle | null)[]) => void;

export const RevealContext = createContext<Reveal>(() => undefined);

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  children?: ReactNode;
  /** Strips that run from edge to edge above the padded content. */
  top?: ReactNode;
}

export function ScrollArea({ children, top, refreshControl }: Props) {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewHandle>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const kept = useRef<Parameters<Reveal>>([]);

  const reveal = useCallback<Reveal>((...parts) => {
    kept.current = parts;
    if (!content.current || viewport.current.height === 0) return;
    for (const part of parts) {
      part?.measureLayout(content.current, (_x, y, _width, height) => {
        const showingBottom = y + height + space.sm - viewport.current.height;
        const showingTop = Math.max(0, y - space.sm);
        const offset = Math.min(Math.max(viewport.current.offset, showingBottom), showingTop);
        if (offset === viewport.current.offset) return;
        viewport.current.offset = offset;
        scroll.current?.scrollTo({ y: offset, animated: false });
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scroll}
      // Lets a browser's keyboard scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal(...kept.current);
      }}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={styles.grow}>
        {top}
        <View style={styles.padded}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  padded: { flexGrow: 1, gap: space.lg, padding: space.lg },
});
