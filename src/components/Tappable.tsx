import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useShielded } from './layout/TapShield';
import { TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'aria-label' | 'onPress'> {
  /** What a screen reader says. Required, so that no control goes without. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, named, and visibly pressed. */
export function Tappable({ label, role = 'button', style, onPress, ...props }: Props) {
  const press = useShielded(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={press}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
