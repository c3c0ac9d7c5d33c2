import { useEffect, useState } from 'react';
import { useCameraPermission, VisionCamera } from 'react-native-vision-camera';
import { reportAs } from '../../utils/report';
import type { UseCameraAccess } from './types';

type Stage = 'asking' | 'asked' | 'unavailable';

async function ask(requestPermission: () => Promise<boolean>): Promise<Stage> {
  // `useCameraDevice` cannot tell a phone without a camera from a list that is still loading.
  const cameras = await VisionCamera.createDeviceFactory();
  if (!cameras.getDefaultCamera('back')) return 'unavailable';
  if (VisionCamera.cameraPermissionStatus === 'not-determined') await requestPermission();
  return 'asked';
}

export const useCameraAccess: UseCameraAccess = () => {
  const { hasPermission, requestPermission } = useCameraPermission();
  // Android still reports "not determined" after a first refusal, so the status cannot say this.
  const [stage, setStage] = useState<Stage>('asking');

  useEffect(() => {
    void ask(requestPermission)
      .catch(reportAs<Stage>('camera.access', 'unavailable'))
      .then(setStage);
  }, [requestPermission]);

  if (stage !== 'asked') return stage;
  return hasPermission ? 'granted' : 'denied';
};
