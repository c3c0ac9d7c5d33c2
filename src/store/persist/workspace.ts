import type { Device } from '../../utils/device/types';
import type { Change } from '../../utils/domain/courier/changes';
import { indexHistory, type PastDay } from '../../utils/domain/courier/history';
import { readJournal } from '../../utils/domain/courier/journal';
import type { Plan } from '../../utils/domain/courier/plan/plan';
import { neededPhotos } from '../../utils/domain/courier/retention';
import type { VanScan } from '../../utils/domain/courier/vanCheck';
import type { Records } from '../../utils/domain/model';
import type { Action } from '../../utils/domain/queue/action';
import type { IntakeWork } from '../../utils/domain/warehouse/intake';
import { reportAs } from '../../utils/report';
import type { BundledDevice } from './bundledStorage';
import { loadActions } from './actions';
import { loadDraft, photoOf, type Drafts } from './draft';
import { migrateFromFormat1 } from './format/fromFormat1';
import { loadChanges, loadHistory } from './history';
import { loadIntake } from './intake';
import { keys } from './keys';
import { loadPlan } from './plan';
import { loadRecords } from './records';
import { keysUnder } from './values';
import { loadVanScans } from './van';

/** All that the phone holds for one user. */
export interface Workspace {
  records: Records | null;
  /** In replay order. */
  actions: Action[];
  lastSeq: number;
  days: PastDay[];
  changes: Change[];
  plan: Plan;
  intake: IntakeWork;
  drafts: Drafts;
  vanScans: VanScan[];
  /** The keys of actions that could not be read. */
  damagedKeys: string[];
  /** How many other values could not be read. */
  unreadable: number;
}

/** Rejects if storage does not answer: starting empty would let new work overwrite old. */
export async function loadWorkspace(device: BundledDevice, owner: string): Promise<Workspace> {
  let allKeys = await device.storage.getAllKeys();
  let unmigrated = 0;
  if (keysUnder(keys.format1Records(owner), allKeys).length > 0) {
    unmigrated = await migrateFromFormat1(device, owner, allKeys);
    allKeys = await device.storage.getAllKeys();
  }
  const [outbox, cache, history, news, planning, intake, van] = await Promise.all([
    loadActions(device, owner, allKeys),
    loadRecords(device, owner, allKeys),
    loadHistory(device, owner, allKeys),
    loadChanges(device, owner, allKeys),
    loadPlan(device, owner, allKeys),
    loadIntake(device, owner, allKeys),
    loadVanScans(device, owner, allKeys),
  ]);
  const { days } = history;
  const draft = await loadDraft(device, owner, allKeys, outbox.actions);
  // A damaged action may be the only one that names a photo.
  if (outbox.damagedKeys.length === 0) {
    const journal = readJournal(outbox.actions, indexHistory(days));
    await sweepPhotos(device, owner, neededPhotos(journal, photoOf(draft.drafts.current)));
  }
  return {
    ...outbox,
    // A past day's `lastSeq` tells which shifts it ended, so no sequence number up to it is used
    // again.
    lastSeq: Math.max(outbox.lastSeq, ...days.map(({ lastSeq }) => lastSeq)),
    records: cache.records,
    days,
    changes: news.changes,
    plan: planning.plan,
    intake: intake.work,
    drafts: draft.drafts,
    vanScans: van.scans,
    unreadable: [cache, history, news, planning, intake, draft, van].reduce(
      (sum, one) => sum + one.unreadable,
      unmigrated,
    ),
  };
}

/** Deletes what a kill or a form left behind. Call it only while no form of this user's is open. */
export async function sweepPhotos({ photos }: Device, owner: string, needed: Set<string>) {
  const onDisk = await photos.list(owner).catch(reportAs('photos.list', []));
  const strays = onDisk.filter((id) => !needed.has(id));
  await Promise.all(strays.map((id) => photos.remove(owner, id).catch(reportAs('photos.remove'))));
}
