import { createContext, use, useSyncExternalStore } from 'react';
import type { Device } from '../../utils/device/types';
import { localDate } from '../../utils/domain/time';
import { useAppStore } from '../../store/hooks';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('Screens must be rendered inside App');
  return device;
}

/** The phone's date. Sync stirs the store every few minutes, which is often enough to see midnight. */
export function useToday(): string {
  const { clock } = useDevice();
  return useSyncExternalStore(useAppStore().subscribe, () => localDate(clock.now()));
}
