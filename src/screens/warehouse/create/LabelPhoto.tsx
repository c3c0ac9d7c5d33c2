import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { color, radius, space } from '../../../components/theme';
import type { TextLine } from '../../../utils/domain/label';
import { useMessages } from '../../../utils/i18n';

interface Props {
  uri: string;
  /** The line to bring into view. */
  line: TextLine | undefined;
  onRetake: () => void;
}

/** Shrunk to fit, a label could not be read. So it keeps the screen's width, and scrolls. */
export function LabelPhoto({ uri, line, onRetake }: Props) {
  const t = useMessages();
  const screen = useWindowDimensions();
  const height = screen.height * (useKeyboardShown() ? 0.14 : 0.3);
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const [size, setSize] = useState({ width: 3, height: 4 });
  const scale = screen.width / size.width;

  useEffect(() => {
    Image.getSize(uri, (width, tall) => setSize({ width, height: tall }), ignore);
  }, [uri]);

  function reveal() {
    if (line) scroll.current?.scrollTo({ y: (line.y + line.height / 2) * scale - height / 3 });
  }
  useEffect(reveal, [line, scale, height]);

  return (
    <View style={[styles.strip, { height }]}>
      <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="always">
        <Image
          accessible
          aria-label={t.create.photo}
          source={{ uri }}
          style={{ width: screen.width, height: size.height * scale }}
        />
      </ScrollView>
      <View style={styles.retake}>
        <IconButton icon="camera-retake" label={t.camera.retake} onPress={onRetake} />
      </View>
    </View>
  );
}

const ignore = () => {};

const styles = StyleSheet.create({
  strip: { backgroundColor: color.night, borderBottomWidth: 2, borderColor: color.ink },
  retake: {
    position: 'absolute',
    top: space.sm,
    right: space.md,
    borderRadius: radius.round,
    backgroundColor: color.night,
  },
});
