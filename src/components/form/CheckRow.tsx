import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import CheckBox from 'react-native-check-box';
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

/** The library's box has no role or state for a screen reader, so the row is the control. */
export function CheckRow({ label, checked, onChange, children, style }: Props) {
  const toggle = () => onChange(!checked);
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={toggle}
      style={[styles.row, style]}
    >
      <View aria-hidden style={styles.box}>
        <CheckBox
          disabled
          isChecked={checked}
          onClick={toggle}
          checkedImage={<Icon name="checkbox-marked" size={32} />}
          unCheckedImage={<Icon name="checkbox-blank-outline" size={32} />}
        />
      </View>
      <View style={styles.words}>{children}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: { pointerEvents: 'none' },
  words: { flex: 1 },
});
