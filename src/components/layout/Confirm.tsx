import type { ReactNode } from 'react';
import { useMessages } from '../../utils/i18n';
import { Button } from '../Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  children: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Confirm(props: Props) {
  const t = useMessages();
  const { title, children, confirmLabel, cancelLabel = t.common.cancel, destructive } = props;
  return (
    <Sheet
      title={title}
      onClose={props.onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            kind={destructive ? 'destructive' : 'primary'}
            onPress={props.onConfirm}
          />
          <Button label={cancelLabel} kind="secondary" onPress={props.onCancel} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
