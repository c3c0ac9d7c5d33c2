import { StyleSheet, View } from 'react-native';
import { useMessages } from '../utils/i18n';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { grounds, radius, space, tones } from './theme';

interface Props {
  pending: number;
  flagged: boolean;
  /** For a bar with no room for the count. */
  iconOnly?: boolean;
  /** For a bar with room for the number, but not for its word. */
  isBrief?: boolean;
  onPress: () => void;
}

/** It sits inside the top bar, so the list never moves under the thumb when it comes and goes. */
export function SyncBanner({ pending, flagged, iconOnly, isBrief, onPress }: Props) {
  const t = useMessages();
  if (pending === 0) return null;

  const { ink, ground } = tones[flagged ? 'danger' : 'signal'];
  const count = t.pending.count(pending);
  return (
    <Tappable label={flagged ? `${count}, ${t.pending.flagged}` : count} onPress={onPress}>
      <View style={[styles.pill, grounds[ground]]}>
        <Icon name={flagged ? 'alert' : 'cloud-upload-outline'} size={18} color={ink} />
        {!iconOnly && (
          <Text variant="bar" color={ink}>
            {isBrief ? pending : count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
});
