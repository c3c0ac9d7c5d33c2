import type { Device } from '../../utils/device/types';
import type { IntakeWork } from '../../utils/domain/warehouse/intake';
import type { BundledDevice } from './bundledStorage';
import { storedBatch, storedBatchScan } from './format';
import { keys } from './keys';
import { loadEach } from './loadEach';
import { pack } from './values';

export async function loadIntake(device: BundledDevice, owner: string, allKeys: string[]) {
  const [begun, scans] = await Promise.all([
    loadEach(device, storedBatch, keys.begunBatches(owner), allKeys),
    loadEach(device, storedBatchScan, keys.batchScans(owner), allKeys),
  ]);
  const work: IntakeWork = {
    begun: begun.values,
    scans: scans.values.sort((a, b) => a.order - b.order),
  };
  return { work, unreadable: begun.unreadable + scans.unreadable };
}

/** One key for each scan, so that the last of a batch costs what the first did. */
export const storeIntake = ({ storage }: Device, owner: string, { begun, scans }: IntakeWork) =>
  storage.setMany(
    Object.fromEntries([
      ...begun.map((batch) => [keys.begunBatch(owner, batch.id), pack(storedBatch, batch)]),
      ...scans.map((scan) => [keys.batchScan(owner, scan), pack(storedBatchScan, scan)]),
    ]),
  );

/** In the order for deleting, which may stop half way: no scan outlasts its batch. */
export const intakeKeys = (owner: string, { begun, scans }: IntakeWork) => [
  ...scans.map((scan) => keys.batchScan(owner, scan)),
  ...begun.map(({ id }) => keys.begunBatch(owner, id)),
];
