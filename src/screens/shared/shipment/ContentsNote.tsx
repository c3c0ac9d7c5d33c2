import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';

/** Senders also write in it how to find the door, so it stands under the address. */
export function ContentsNote({ note }: { note: string | null | undefined }) {
  const { contents } = useMessages().shipment;
  if (!note?.trim()) return null;
  return (
    <View accessible role="group" aria-label={`${contents}: ${note}`} style={styles.note}>
      <Icon name="note-text-outline" size={20} color="brand" />
      <View style={styles.words}>
        <Text variant="caption" color="muted">
          {contents}
        </Text>
        <Text selectable>{note}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.ground,
  },
  words: { flex: 1 },
});
