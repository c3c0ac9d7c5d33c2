/**
 * The native objects beneath vision-camera and its scanner, after their Android sources, served
 * in place of react-native-nitro-modules. The libraries' own hooks and views run for real.
 */
import { fileURLToPath } from 'node:url';
import { Platform, View } from 'react-native';
import type {
  CameraOrientation,
  OrientationSource,
  PermissionStatus,
  Size,
  TorchMode,
} from 'react-native-vision-camera';
import type {
  Barcode,
  BarcodeScannerOutputOptions,
} from 'react-native-vision-camera-barcode-scanner';
import { ImageMemory } from './image';

interface Output {
  scanner?: BarcodeScannerOutputOptions;
  currentResolution?: Size;
  outputOrientation?: CameraOrientation;
}

/** A code that is not text has none. Its place is in fractions of the upright picture. */
interface PlacedCode {
  text: string | undefined;
  x: number;
  y: number;
}

const STREAM = { width: 1280, height: 720 };
const STORED_PHOTO = { width: 1200, height: 1600 };

function barcodeAt(rawValue: string | undefined, x: number, y: number) {
  const boundingBox = { left: x - 20, right: x + 20, top: y - 20, bottom: y + 20 };
  return hardware.memory.hold({ rawValue, boundingBox }) as Barcode;
}

/** iOS measures in the sensor's frame, which it shrinks for a preview. Android turns it first. */
function barcodeInStream({ text, x, y }: PlacedCode, { scanner, outputOrientation }: Output) {
  const isIos = Platform.OS === 'ios';
  const scale = isIos && scanner?.outputResolution !== 'full' ? 0.5 : 1;
  return isIos || outputOrientation === 'left'
    ? barcodeAt(text, y * STREAM.width * scale, (1 - x) * STREAM.height * scale)
    : barcodeAt(text, x * STREAM.height, y * STREAM.width);
}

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
  held: 'up' | 'left' = 'up';
  scannersMade = 0;
  keepsScreenOn = false;
  /** The codes on each stored photo, by its path. */
  pictures = new Map<string, PlacedCode[]>();
  memory = new ImageMemory();
  /** CameraX binds the camera to one session at a time. */
  bound: Session | null = null;

  get running() {
    return this.bound?.started ?? false;
  }

  /** As in a video call or split screen. The app's session stays bound, and waits. */
  setTakenByAnotherApp(isTaken: boolean) {
    return isTaken ? this.bound?.interrupt() : this.bound?.recover();
  }

  /** Shows the camera one frame. Codes without a place lie in a row from the centre outwards. */
  show(codes: (PlacedCode | string | undefined)[]) {
    if (!this.running) return;
    const placed = codes.map((code, index) =>
      typeof code === 'object' ? code : { text: code, x: 0.5, y: 0.5 + index / codes.length / 2 },
    );
    for (const output of this.bound?.outputs ?? []) {
      output.scanner?.onBarcodeScanned(placed.map((code) => barcodeInStream(code, output)));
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
  private onInterruptionStarted?: (reason: string) => void;
  private onInterruptionEnded?: () => void;

  async configure([connection]: { outputs: { output: Output }[] }[]) {
    hardware.bound = null;
    if (!connection) return [];
    if (hardware.broken) throw new Error('Camera is disabled');
    hardware.bound = this;
    this.outputs = connection.outputs.map(({ output }) => output);
    this.outputs.forEach((output) => (output.currentResolution = STREAM));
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

  /** Android also reports a stop, and may clear its error while the camera is still away. */
  async interrupt() {
    if (Platform.OS === 'android') await this.stop();
    this.started = false;
    hardware.torch = 'off';
    this.onInterruptionStarted?.('unknown');
    if (Platform.OS === 'android') this.onInterruptionEnded?.();
  }

  async recover() {
    if (Platform.OS === 'android') return this.start();
    this.started = true;
    this.onInterruptionEnded?.();
  }

  addOnInterruptionStartedListener(listener: (reason: string) => void) {
    this.onInterruptionStarted = listener;
    return subscription;
  }

  addOnInterruptionEndedListener(listener: () => void) {
    this.onInterruptionEnded = listener;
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
    createOrientationManager: (source: OrientationSource) => ({
      currentOrientation: source === 'device' ? hardware.held : 'up',
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
    createPreviewOutput: () => ({}),
    createPhotoOutput,
  },
  ImageUtils: { thumbHashToBase64String() {}, thumbhashFromBase64String() {} },
  ImageFactory: {
    async loadFromFileAsync(uri: string) {
      const codes = hardware.pictures.get(fileURLToPath(uri));
      if (!codes) throw new Error('Failed to load Image from file!');
      return { ...hardware.memory.image(STORED_PHOTO), codes };
    },
  },
  BarcodeScannerFactory: {
    createBarcodeScanner: () =>
      hardware.memory.hold({
        async scanCodesInImageAsync({ codes, width, height }: Size & { codes: PlacedCode[] }) {
          if (hardware.broken) throw new Error('Failed to scan');
          return codes.map(({ text, x, y }) => barcodeAt(text, x * width, y * height));
        },
      }),
    createBarcodeScannerOutput(scanner: BarcodeScannerOutputOptions): Output {
      hardware.scannersMade += 1;
      return { scanner };
    },
  },
};

export const keepAwake = {
  activate: () => (hardware.keepsScreenOn = true),
  deactivate: () => (hardware.keepsScreenOn = false),
};

export const nitroModules = {
  NitroModules: { createHybridObject: (name: string) => hybridObjects[name] },
  getHostComponent: () => View,
  callback: (f: unknown) => ({ f }),
};
