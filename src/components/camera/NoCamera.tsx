import { openSystemSettings } from '../../utils/device/links';
import { useMessages, type Messages } from '../../utils/i18n';
import { Button } from '../Button';
import { flash } from '../Flash';
import { ScrollArea } from '../layout/ScrollArea';
import { Notice } from '../Notice';
import { Placeholder } from '../Placeholder';
import type { CameraTrouble } from './types';

interface Props {
  reason: CameraTrouble;
}

function remedyFor(t: Messages, reason: CameraTrouble) {
  async function onPress() {
    if (!(await openSystemSettings())) flash('danger', t.camera.allowByHand);
  }
  return reason === 'denied' ? { label: t.camera.openSettings, onPress } : undefined;
}

export function NoCamera({ reason }: Props) {
  const t = useMessages();
  const remedy = remedyFor(t, reason);
  return (
    <ScrollArea>
      <Placeholder icon="camera-off" title={t.camera[reason]}>
        {remedy && <Button kind="secondary" {...remedy} />}
      </Placeholder>
    </ScrollArea>
  );
}

/** The same as a strip, for a screen that goes on working without the camera. */
export function NoCameraNotice({
  reason,
  advice,
  onRetry,
}: Props & { advice: string; onRetry: () => void }) {
  const t = useMessages();
  const action = remedyFor(t, reason) ?? { label: t.common.retry, onPress: onRetry };
  return (
    <Notice tone="warning" icon="camera-off" action={action}>
      {`${t.camera[reason]} ${advice}`}
    </Notice>
  );
}
