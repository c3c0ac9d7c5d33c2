import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { grounds, radius, space, tones, type Tone } from './theme';

export interface Mark {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** An icon and a word, so that no mark depends on colour. */
export const Chip = memo(function Chip({
  icon,
  label,
  tone,
  compact,
}: Mark & { compact?: boolean }) {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.chip, compact && styles.compact, grounds[ground]]}>
      <Icon name={icon} size={compact ? 14 : 16} color={ink} />
      <Text variant={compact ? 'caption' : 'label'} color={ink}>
        {label}
      </Text>
    </View>
  );
});

export function Chips({ marks, compact }: { marks: Mark[]; compact?: boolean }) {
  return (
    <View style={styles.chips}>
      {marks.map((mark) => (
        <Chip key={mark.label} {...mark} compact={compact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  compact: { paddingHorizontal: space.xs + 2 },
});
