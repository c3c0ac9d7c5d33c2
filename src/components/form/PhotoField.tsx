import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../utils/i18n';
import { Button } from '../Button';
import { Row } from '../layout/Row';
import { Photo } from '../Photo';
import { space } from '../theme';
import { FormItem, type FormItemProps } from './FormItem';

interface Props extends Pick<FormItemProps, 'error' | 'attention'> {
  label: string;
  required?: boolean;
  attached: boolean;
  /** Just taken, so it is scrolled into view. */
  isFresh: boolean;
  /** Null for a photo that only the platform has by now. */
  uri: string | null;
  onTake: () => void;
  onRemove: () => void;
}

export function PhotoField(props: Props) {
  const { label, required, attached, isFresh, uri, onTake, onRemove, error, attention } = props;
  const t = useMessages();
  return (
    <FormItem
      label={required ? label : t.form.optional(label)}
      error={error}
      attention={attention || isFresh}
    >
      {attached ? (
        <View style={styles.attached}>
          <Photo uri={uri} />
          <Row>
            <Button kind="secondary" icon="camera" label={t.camera.retake} onPress={onTake} />
            <Button kind="secondary" label={t.camera.remove} onPress={onRemove} />
          </Row>
        </View>
      ) : (
        <Button kind="secondary" icon="camera" label={t.camera.take} onPress={onTake} />
      )}
    </FormItem>
  );
}

const styles = StyleSheet.create({
  attached: { gap: space.sm },
});
