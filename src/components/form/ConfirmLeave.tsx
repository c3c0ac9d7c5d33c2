import { useMessages } from '../../utils/i18n';
import { Confirm } from '../layout/Confirm';
import { Text } from '../Text';

/** Asked before a form with something in it is closed. Every stray tap keeps the form. */
export function ConfirmLeave({ onLeave, onStay }: { onLeave: () => void; onStay: () => void }) {
  const t = useMessages();
  return (
    <Confirm
      destructive
      title={t.form.leaveTitle}
      confirmLabel={t.form.leave}
      cancelLabel={t.form.keepEditing}
      onConfirm={onLeave}
      onCancel={onStay}
    >
      <Text>{t.form.leaveBody}</Text>
    </Confirm>
  );
}
