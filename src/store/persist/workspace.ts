import type { Device } from '../../utils/device/types';
import { isQueued, type Action } from '../../utils/domain/queue/action';
import type { IntakeWork } from '../../utils/domain/warehouse/intake';
import type { Records } from '../../utils/domain/model';
import { loadActions } from './actions';
import { loadIntake } from './intake';
import { loadRecords } from './records';

/** All that the phone holds for one user. */
export interface Workspace {
  records: Records | null;
  actions: Action[];
  lastSeq: number;
  intake: IntakeWork;
  unreadable: number;
}

/** Rejects if storage does not answer: starting empty would let new work overwrite old. */
export async function loadWorkspace(device: Device, owner: string): Promise<Workspace> {
  const allKeys = await device.storage.getAllKeys();
  const [outbox, cache, intake] = await Promise.all([
    loadActions(device, owner, allKeys),
    loadRecords(device, owner, allKeys),
    loadIntake(device, owner, allKeys),
  ]);
  await sweepPhotos(device, owner, outbox);
  return {
    ...outbox,
    records: cache.records,
    intake: intake.work,
    unreadable: outbox.unreadable + cache.unreadable + intake.unreadable,
  };
}

/** For a user who leaves the phone, and whose open form can no longer release its photo. */
export async function closeWorkspace(device: Device, owner: string): Promise<void> {
  const outbox = await loadActions(device, owner, await device.storage.getAllKeys());
  await sweepPhotos(device, owner, outbox);
}

/** Deletes what a kill left behind. No form is open, so only the queue can need a photo. */
async function sweepPhotos(
  { photos }: Device,
  owner: string,
  { actions, unreadable }: Pick<Workspace, 'actions' | 'unreadable'>,
) {
  // An unreadable action may be the only one that names a photo.
  if (unreadable > 0) return;
  const needed = new Set(actions.filter(isQueued).map(({ photoId }) => photoId));
  const onDisk = await photos.list(owner).catch(() => []);
  const strays = onDisk.filter((id) => !needed.has(id));
  await Promise.allSettled(strays.map((id) => photos.remove(owner, id)));
}
