import type { Ref } from 'react';

export type CameraTrouble = 'denied' | 'unavailable';

export type CameraAccess = 'asking' | 'granted' | CameraTrouble;

/** Asks on first use, and notices a permission granted in the system's settings. */
export type UseCameraAccess = () => CameraAccess;

export interface CameraHandle {
  /** Resolves to the address of a temporary upright JPEG sized by `fitPhoto`. */
  takePhoto(): Promise<string>;
}

/** The viewfinder fills its parent. Mount it only once access is granted. */
export interface CameraProps {
  /** The camera runs only while this is true and the app is in front. */
  active: boolean;
  torch: boolean;
  /** Called for every frame that holds barcodes or QR codes, with their raw text, the one nearest the centre first. */
  onCodes?: (codes: string[]) => void;
  onError: () => void;
  /** Another app has taken the camera, or has given it back. */
  onInterruption?: (isInterrupted: boolean) => void;
  ref?: Ref<CameraHandle>;
}
