import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import {
  Camera as NativeCamera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BARCODE_FORMATS, takeCodes } from '../../utils/device/barcodes';
import { aimedAt, type SeenCode } from '../../utils/domain/aim';
import type { Size } from '../../utils/domain/photo';
import { report, reportAs } from '../../utils/report';
import { takePhoto } from './takePhoto';
import type { CameraProps } from './types';

export function Camera({ active, ...props }: CameraProps) {
  const device = useCameraDevice('back');
  // Unmounted, not paused: on Android a second camera unbinds a paused one for good.
  return active && device ? <LiveCamera device={device} {...props} /> : null;
}

type LiveCameraProps = Omit<CameraProps, 'active'> & { device: CameraDevice };

function LiveCamera({ device, torch, onCodes, onError, onInterruption, ref }: LiveCameraProps) {
  const camera = useRef<CameraRef>(null);
  const inFront = useSyncExternalStore(subscribeToAppState, isInFront);
  const [running, setRunning] = useState(false);
  const view = useRef<Size>(undefined);
  const hasLostFrame = useRef(false);
  // Scanning takes no tap, so the phone would lock in the middle of a pile.
  useKeepAwake();

  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(photoOutput) }), [photoOutput]);

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // iOS does not tell the size of its "preview" frames. Android's "full" is the whole sensor.
    outputResolution: Platform.OS === 'ios' ? 'full' : 'preview',
    onBarcodeScanned(barcodes) {
      const codes = takeCodes(barcodes);
      if (codes.length === 0) return;
      onCodes?.(aimed(codes, scannerOutput.currentResolution, view.current));
    },
    // One frame could not be read, and the next is on its way. Only the first is reported.
    onError(error) {
      if (!hasLostFrame.current) report('camera.frame', error);
      hasLostFrame.current = true;
    },
  });

  // The `torchMode` prop would report a missing or busy torch as a failure of the whole camera,
  // and would leave the torch dark after the camera restarts.
  useEffect(() => {
    if (!running || !device.hasTorch) return;
    camera.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(reportAs('camera.torch'));
  }, [running, torch, device.hasTorch]);

  function resume() {
    setRunning(true);
    onInterruption?.(false);
  }

  return (
    <NativeCamera
      ref={camera}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (view.current = nativeEvent.layout)}
      device={device}
      outputs={onCodes ? [photoOutput, scannerOutput] : [photoOutput]}
      isActive={inFront}
      // The scanner does not say how a frame was turned, so it keeps to the app's portrait.
      orientationSource={onCodes ? 'interface' : 'device'}
      // Android's default surface ignores the clipping and movement of a sheet around it.
      implementationMode="compatible"
      onStarted={resume}
      onStopped={() => setRunning(false)}
      onInterruptionStarted={() => {
        setRunning(false);
        onInterruption?.(true);
      }}
      // On Android this only says that the error has cleared. The open camera follows as a start.
      onInterruptionEnded={Platform.OS === 'ios' ? resume : undefined}
      onError={(error) => {
        report('camera.session', error);
        onError();
      }}
    />
  );
}

const turned = ({ width, height }: Size): Size => ({ width: height, height: width });

function aimed(codes: SeenCode[], sensor: Size | undefined, view: Size | undefined): string[] {
  if (!sensor) return codes.map(({ text }) => text);
  // ML Kit measures in the sensor's landscape frame on iOS, and in the upright one on Android.
  return Platform.OS === 'ios'
    ? aimedAt(codes, sensor, view && turned(view))
    : aimedAt(codes, turned(sensor), view);
}

const isInFront = () => AppState.currentState === 'active';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
