import { StyleSheet, View } from 'react-native';
import CheckBox from 'react-native-check-box';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { color, radius, space } from '../theme';
import { FormItem, type FormItemProps } from './FormItem';

interface Props extends FormItemProps {
  label: string;
  detail?: string | null;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckField({ label, detail, checked, onChange, ...item }: Props) {
  const toggle = () => onChange(!checked);
  return (
    <FormItem {...item}>
      {/* The library's box has no role or state for a screen reader, so the row is the control. */}
      <Tappable
        role="checkbox"
        aria-checked={checked}
        label={detail ? `${label}: ${detail}` : label}
        onPress={toggle}
        style={styles.row}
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
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          {!!detail && <Text>{detail}</Text>}
        </View>
      </Tappable>
    </FormItem>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: color.signal,
  },
  box: { pointerEvents: 'none' },
  words: { flex: 1 },
});
