import { useEffect, useState } from 'react';
import { report } from '../../utils/report';
import type { CameraAccess, UseCameraAccess } from './types';

async function ask(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    report('camera.access', error);
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'denied'
      : 'unavailable';
  }
}

export const useCameraAccess: UseCameraAccess = () => {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    if (access === 'granted') return;
    const check = () => void ask().then(setAccess);
    if (access === 'asking') check();
    window.addEventListener('focus', check);
    return () => window.removeEventListener('focus', check);
  }, [access]);

  return access;
};
