import { Platform } from 'react-native';
import { getVersion, isEmulatorSync } from 'react-native-device-info';

// Babel writes the value in when it bundles this file, and no other: see babel.config.js.
const configured = process.env.API_URL?.replace(/\/+$/, '');

function debugUrl() {
  // The Android emulator has its own name for the computer. A USB phone uses `adb reverse`.
  const host = Platform.OS === 'android' && isEmulatorSync() ? '10.0.2.2' : 'localhost';
  return configured || `http://${host}:4000/api`;
}

function releaseUrl() {
  return configured?.startsWith('https://') ? configured : null;
}

export const apiUrl: string | null = __DEV__ ? debugUrl() : releaseUrl();

export const appVersion: string = getVersion();
