import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { useProblems } from '../../../components/form/useProblems';
import { radius } from '../../../components/theme';
import { normaliseTrackingNumber } from '../../../utils/domain/tracking';
import { useMessages } from '../../../utils/i18n';

export function NumberEntry({ onFind }: { onFind: (number: string) => void }) {
  const t = useMessages();
  const [text, setText] = useState('');
  const number = normaliseTrackingNumber(text);
  const problems = useProblems({ number: number ? undefined : t.form.numberMissing });
  const submit = () => (number ? onFind(number) : problems.show());

  return (
    <Field
      {...problems.of('number')}
      label={t.form.enterNumber}
      variant="button"
      value={text}
      onChangeText={setText}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      onSubmitEditing={submit}
      after={<Button label={t.scan.find} onPress={submit} style={styles.find} />}
    />
  );
}

const styles = StyleSheet.create({ find: { minWidth: 80, borderRadius: radius.sm } });
