import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, grounds, radius, space, type Color } from './theme';

const KINDS = {
  primary: { ink: 'onBrand', ground: 'brand' },
  secondary: { ink: 'brand', ground: 'brandSoft' },
  destructive: { ink: 'danger', ground: 'dangerSoft' },
  quiet: { ink: 'brand', ground: 'surface' },
  neutral: { ink: 'muted', ground: 'ground' },
  disabled: { ink: 'muted', ground: 'line' },
} as const satisfies Record<string, { ink: Color; ground: Color }>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy, style }: Props) {
  const { ink, ground } = KINDS[disabled ? 'disabled' : kind];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, kind === 'primary' && styles.tall, grounds[ground], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="button" color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  tall: { minHeight: 56 },
});
