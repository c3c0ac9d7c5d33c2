import { NoCameraNotice } from '../../../components/camera/NoCamera';
import { useMessages } from '../../../utils/i18n';
import type { Scanning } from './useScanner';

export function CameraNotice({ trouble }: Pick<Scanning, 'trouble'>) {
  const t = useMessages();
  return trouble && <NoCameraNotice reason={trouble} advice={t.camera.typeInstead} />;
}
