import type { Device } from '../../utils/device/types';
import { isQueued, type Action } from '../../utils/domain/action';
import type { Records } from '../../utils/domain/model';
import { loadActions } from './actions';
import { loadRecords } from './records';

/** All that the phone holds for one user. */
export interface Workspace {
  records: Records | null;
  actions: Action[];
  lastSeq: number;
  unreadable: number;
}

/** Rejects if storage does not answer: starting empty would let new work overwrite old. */
export async function loadWorkspace(device: Device, owner: string): Promise<Workspace> {
  const allKeys = await device.storage.getAllKeys();
  const [outbox, cache] = await Promise.all([
    loadActions(device, owner, allKeys),
    loadRecords(device, owner, allKeys),
  ]);
  // An unreadable action may be the only one that names a photo.
  if (outbox.unreadable === 0) await sweepPhotos(device, owner, outbox.actions);
  return { ...outbox, records: cache.records, unreadable: outbox.unreadable + cache.unreadable };
}

/** Deletes what a kill left behind. No form is open yet, so only the queue can need a photo. */
async function sweepPhotos({ photos }: Device, owner: string, actions: Action[]) {
  const needed = new Set(actions.filter(isQueued).map(({ photoId }) => photoId));
  const onDisk = await photos.list(owner).catch(() => []);
  const strays = onDisk.filter((id) => !needed.has(id));
  await Promise.allSettled(strays.map((id) => photos.remove(owner, id)));
}
