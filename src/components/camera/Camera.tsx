import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera as NativeCamera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { takePhoto } from './takePhoto';
import type { CameraProps } from './types';

// A new array would rebuild the scanner on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['all-formats'];

const ignore = () => {};

export function Camera({ active, ...props }: CameraProps) {
  const device = useCameraDevice('back');
  // Unmounted, not paused: on Android a second camera unbinds a paused one for good.
  return active && device ? <LiveCamera device={device} {...props} /> : null;
}

type LiveCameraProps = Omit<CameraProps, 'active'> & { device: CameraDevice };

function LiveCamera({ device, torch, onCodes, onError, ref }: LiveCameraProps) {
  const camera = useRef<CameraRef>(null);
  const inFront = useSyncExternalStore(subscribeToAppState, isInFront);
  const [running, setRunning] = useState(false);

  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(photoOutput) }), [photoOutput]);

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const codes = barcodes.flatMap(({ rawValue }) => rawValue || []);
      barcodes.forEach((barcode) => barcode.dispose());
      if (codes.length > 0) onCodes?.(codes);
    },
    // It reports a single frame that could not be read, and the next is on its way.
    onError: ignore,
  });

  // The `torchMode` prop would report a missing or busy torch as a failure of the whole camera,
  // and would leave the torch dark after the camera restarts.
  useEffect(() => {
    if (running) camera.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(ignore);
  }, [running, torch]);

  return (
    <NativeCamera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={onCodes ? [photoOutput, scannerOutput] : [photoOutput]}
      isActive={inFront}
      // Android's default surface ignores the clipping and movement of a sheet around it.
      implementationMode="compatible"
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={() => onError()}
    />
  );
}

const isInFront = () => AppState.currentState === 'active';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
