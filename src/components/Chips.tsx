import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { color, radius, space, tones, type Tone } from './theme';

export interface Mark {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** Each mark is an icon and a word, so that none depends on colour. */
export function Chips({ marks, compact }: { marks: Mark[]; compact?: boolean }) {
  return (
    <View style={styles.chips}>
      {marks.map(({ icon, label, tone }) => (
        <View
          key={label}
          style={[
            styles.chip,
            compact && styles.compact,
            { backgroundColor: color[tones[tone].ground] },
          ]}
        >
          <Icon name={icon} size={compact ? 14 : 16} color={tones[tone].ink} />
          <Text variant={compact ? 'caption' : 'label'} color={tones[tone].ink}>
            {label}
          </Text>
        </View>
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
