import { NoCameraNotice } from '../../../components/camera/NoCamera';
import { useMessages } from '../../../utils/i18n';
import type { CameraFeed } from './useCamera';

export type CameraState = Pick<CameraFeed, 'trouble' | 'onTrouble'>;

export function CameraNotice({ trouble, onTrouble }: CameraState) {
  const t = useMessages();
  return (
    trouble && (
      <NoCameraNotice
        reason={trouble}
        advice={t.camera.typeInstead}
        onRetry={() => onTrouble(null)}
      />
    )
  );
}
