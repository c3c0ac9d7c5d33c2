import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { space } from '../theme';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A checkbox whose whole row is the target. */
export function CheckRow({ label, checked, onChange, children, style }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={32} />
      <View style={styles.words}>{children}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
