import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color as colors, radius, space, type Color } from './theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Color;
  /** A word under an icon that does not explain itself. */
  caption?: string;
  /** Makes it a switch. */
  on?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'onBrand', caption, on }: Props) {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      style={[styles.button, !!caption && styles.captioned, on && styles.on]}
    >
      <Icon name={icon} color={on ? 'ink' : color} />
      {caption && (
        <Text variant="bar" color={color}>
          {caption}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  captioned: { paddingHorizontal: space.xs },
  on: { backgroundColor: colors.signal },
});
