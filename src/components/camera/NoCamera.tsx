import { openSystemSettings } from '../../utils/device/links';
import { useMessages } from '../../utils/i18n';
import { Button } from '../Button';
import { flash } from '../Flash';
import { ScrollArea } from '../layout/ScrollArea';
import { Placeholder } from '../Placeholder';

interface Props {
  reason: 'denied' | 'unavailable';
  advice?: string;
}

export function NoCamera({ reason, advice }: Props) {
  const t = useMessages();

  async function openSettings() {
    if (!(await openSystemSettings())) flash('danger', t.camera.allowByHand);
  }

  return (
    <ScrollArea>
      <Placeholder icon="camera-off" title={t.camera[reason]} body={advice}>
        {reason === 'denied' && (
          <Button kind="secondary" label={t.camera.openSettings} onPress={openSettings} />
        )}
      </Placeholder>
    </ScrollArea>
  );
}
