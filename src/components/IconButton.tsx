import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { color as colors, radius, type Color } from './theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Color;
  /** Makes it a switch. */
  on?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'onBrand', on }: Props) {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      style={[styles.button, on && styles.on]}
    >
      <Icon name={icon} color={on ? 'ink' : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  on: { backgroundColor: colors.signal },
});
