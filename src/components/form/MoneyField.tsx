import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { space } from '../theme';
import { Field, type FieldProps } from './Field';

export function MoneyField(props: FieldProps) {
  return (
    <Field
      inputMode="decimal"
      variant="figure"
      selectTextOnFocus
      autoComplete="off"
      after={
        <Text aria-hidden variant="figure" color="muted" style={styles.currency}>
          €
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ currency: { flexShrink: 0, paddingRight: space.md } });
