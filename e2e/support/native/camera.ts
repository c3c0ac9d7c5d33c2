/**
 * The native objects beneath vision-camera and its scanner, after their Android sources, served
 * in place of react-native-nitro-modules. The libraries' own hooks and views run for real.
 */
import { View } from 'react-native';
import type { PermissionStatus, Size, TorchMode } from 'react-native-vision-camera';
import type {
  Barcode,
  BarcodeScannerOutputOptions,
} from 'react-native-vision-camera-barcode-scanner';
import { ImageMemory } from './image';

type Output = { scanner?: BarcodeScannerOutputOptions };

class Hardware {
  present = true;
  hasTorch = true;
  broken = false;
  sensor: Size = { width: 1920, height: 1440 };
  permission: PermissionStatus = 'authorized';
  /** The status after the user answers the prompt. */
  answer: PermissionStatus = 'authorized';
  prompts = 0;
  torch: TorchMode = 'off';
  scannersMade = 0;
  memory = new ImageMemory();
  /** CameraX binds the camera to one session at a time. */
  bound: Session | null = null;

  get running() {
    return this.bound?.started ?? false;
  }

  /** Shows the camera one frame. A code that is not text has no raw value. */
  show(codes: (string | undefined)[]) {
    if (!this.running) return;
    for (const { scanner } of this.bound?.outputs ?? []) {
      scanner?.onBarcodeScanned(codes.map((rawValue) => this.memory.hold({ rawValue }) as Barcode));
    }
  }
}

export let hardware = new Hardware();

export function resetHardware() {
  hardware = new Hardware();
}

const subscription = { remove() {} };

class Session {
  started = false;
  outputs: Output[] = [];
  private onStarted?: () => void;
  private onStopped?: () => void;

  async configure([connection]: { outputs: { output: Output }[] }[]) {
    hardware.bound = null;
    if (!connection) return [];
    if (hardware.broken) throw new Error('Camera is disabled');
    hardware.bound = this;
    this.outputs = connection.outputs.map(({ output }) => output);
    return [{ setTorchMode }];
  }

  async start() {
    this.started = true;
    this.onStarted?.();
  }

  async stop() {
    if (!this.started) return;
    this.started = false;
    hardware.torch = 'off';
    this.onStopped?.();
  }

  addOnStartedListener(listener: () => void) {
    this.onStarted = listener;
    return subscription;
  }

  addOnStoppedListener(listener: () => void) {
    this.onStopped = listener;
    return subscription;
  }

  addOnErrorListener() {
    return subscription;
  }
}

async function setTorchMode(mode: TorchMode) {
  if (!hardware.hasTorch) throw new Error('No flash unit');
  if (!hardware.running) throw new Error('Camera is not active');
  hardware.torch = mode;
}

function createPhotoOutput() {
  const output: object = {
    async capturePhoto() {
      if (!hardware.bound?.outputs.includes(output)) throw new Error('Not attached to a session');
      return hardware.memory.photo(hardware.sensor);
    },
  };
  return output;
}

const hybridObjects: Record<string, object> = {
  CameraFactory: {
    get cameraPermissionStatus() {
      return hardware.permission;
    },
    async requestCameraPermission() {
      hardware.prompts += 1;
      hardware.permission = hardware.answer;
      return hardware.permission === 'authorized';
    },
    createDeviceFactory: async () => ({
      cameraDevices: [],
      getDefaultCamera: (position: string) =>
        hardware.present ? { id: '0', position, hasTorch: hardware.hasTorch } : undefined,
      addOnCameraDevicesChangedListener: () => subscription,
    }),
    createCameraSession: async () => new Session(),
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
    createPreviewOutput: () => ({}),
    createPhotoOutput,
  },
  BarcodeScannerFactory: {
    createBarcodeScannerOutput(scanner: BarcodeScannerOutputOptions): Output {
      hardware.scannersMade += 1;
      return { scanner };
    },
  },
};

export const nitroModules = {
  NitroModules: { createHybridObject: (name: string) => hybridObjects[name] },
  getHostComponent: () => View,
  callback: (f: unknown) => ({ f }),
};
