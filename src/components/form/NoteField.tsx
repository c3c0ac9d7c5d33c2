import { isNoteTooLong, NOTE_LIMIT, noteLength } from '../../utils/domain/note';
import { useMessages } from '../../utils/i18n';
import { Field, type FieldProps } from './Field';

type Props = Omit<FieldProps, 'label'> & { value: string; required?: boolean };

/** It has no `maxLength`, which would cut a pasted or dictated note without a word. */
export function NoteField({ required, error, ...props }: Props) {
  const t = useMessages();
  return (
    <Field
      multiline
      label={required ? t.form.note : t.form.optional(t.form.note)}
      hint={props.value ? `${noteLength(props.value)}/${NOTE_LIMIT}` : undefined}
      error={isNoteTooLong(props.value) ? t.form.noteTooLong : error}
      {...props}
    />
  );
}
