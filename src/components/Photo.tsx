import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMessages } from '../utils/i18n';
import { Chips } from './Chips';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { color, radius, space } from './theme';

/** A strip of the photo, which a tap opens to the whole. `uri` is null if only the platform has it. */
export function Photo({ uri }: { uri: string | null }) {
  const t = useMessages();
  const [isWhole, setIsWhole] = useState(false);
  if (!uri) {
    return <Chips marks={[{ icon: 'image-check', tone: 'success', label: t.camera.attached }]} />;
  }
  return (
    <Tappable
      label={t.shipment.wholePhoto}
      aria-expanded={isWhole}
      onPress={() => setIsWhole(!isWhole)}
    >
      <Image
        accessible
        aria-label={t.camera.attached}
        source={{ uri }}
        resizeMode={isWhole ? 'contain' : 'cover'}
        style={[styles.photo, isWhole ? styles.whole : styles.strip]}
      />
      <View style={styles.corner}>
        <Icon name={isWhole ? 'arrow-collapse' : 'arrow-expand'} size={20} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.md, backgroundColor: color.ground },
  strip: { height: 120 },
  whole: { aspectRatio: 3 / 4 },
  corner: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: color.surface,
  },
});
