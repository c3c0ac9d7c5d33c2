import { readFileSync } from 'node:fs';

const PODSPECS = [
  'node_modules/@react-native-ml-kit/text-recognition/RNMLKitTextRecognition.podspec',
  'node_modules/react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
];

function pinsIn(podspec: string) {
  const pins = readFileSync(podspec, 'utf8').matchAll(/'GoogleMLKit\/\w+', '(.+)'/g);
  const versions = Array.from(pins, ([, version]) => version);
  return versions.length > 0 ? versions : `none in ${podspec}`;
}

/** CocoaPods installs one version of ML Kit, and stops if two libraries pin different ones. */
export function mlKitProblems(): string[] {
  const versions = [...new Set(PODSPECS.flatMap(pinsIn))];
  return versions.length === 1 ? [] : [`ios: the ML Kit pods disagree: ${versions.join(' and ')}`];
}
