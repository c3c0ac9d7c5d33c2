import type { Device } from '../../utils/device/types';
import type { VanScan } from '../../utils/domain/courier/vanCheck';
import type { BundledDevice } from './bundledStorage';
import { storedVanScan } from './format';
import { keys } from './keys';
import { loadEach } from './loadEach';
import { pack } from './values';

export async function loadVanScans(device: BundledDevice, owner: string, allKeys: string[]) {
  const prefix = keys.vanScans(owner);
  const { values, unreadable } = await loadEach(device, storedVanScan, prefix, allKeys);
  return { scans: values.sort((a, b) => a.order - b.order), unreadable };
}

export const vanScanKey = (owner: string, scan: VanScan) =>
  keys.vanScan(owner, scan.trackingNumber);

/** One key for each scan, so that the last parcel costs what the first did. */
export const storeVanScan = ({ storage }: Device, owner: string, scan: VanScan) =>
  storage.setMany({ [vanScanKey(owner, scan)]: pack(storedVanScan, scan) });
