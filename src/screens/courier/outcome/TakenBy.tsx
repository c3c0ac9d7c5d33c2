import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { useMessages } from '../../../utils/i18n';

interface Props {
  /** Null until the courier asks for the field. */
  value: string | null;
  onChange: (name: string) => void;
}

export function TakenBy({ value, onChange }: Props) {
  const { outcome: words } = useMessages();
  if (value === null) {
    return (
      <Button
        kind="quiet"
        icon="account-switch-outline"
        label={words.someoneElse}
        onPress={() => onChange('')}
      />
    );
  }
  return (
    <Field
      label={words.takenBy}
      placeholder={words.takenByHint}
      autoFocus={value === ''}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}
