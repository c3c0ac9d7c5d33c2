import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { color, radius, space } from '../theme';
import { CheckRow } from './CheckRow';
import { FormItem, type FormItemProps } from './FormItem';

interface Props extends FormItemProps {
  label: string;
  detail?: string | null;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A confirmation that must not be missed. */
export function CheckField({ label, detail, checked, onChange, ...item }: Props) {
  return (
    <FormItem {...item}>
      <CheckRow
        label={detail ? `${label}: ${detail}` : label}
        checked={checked}
        onChange={onChange}
        style={styles.signal}
      >
        <Text variant="strong">{label}</Text>
        {!!detail && <Text>{detail}</Text>}
      </CheckRow>
    </FormItem>
  );
}

const styles = StyleSheet.create({
  signal: { padding: space.md, borderRadius: radius.md, backgroundColor: color.signal },
});
