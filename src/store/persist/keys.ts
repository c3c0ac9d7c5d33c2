import type { BatchScan } from '../../utils/domain/warehouse/intake';
import type { User } from '../../utils/domain/model';

const safe = (id: string) => id.replace(/[^a-z\d-]/gi, (unit) => `_${unit.charCodeAt(0)}_`);

/** Names one user of one company, in a form that is safe in a key and as a folder's name. */
export const ownerOf = ({ companyId, id }: User) => `${safe(companyId)}.${safe(id)}`;

/** Everyone who has actions on this phone. */
export const ownersIn = (allKeys: string[]) =>
  new Set(allKeys.flatMap((key) => /^([^/]+)\/actions\//.exec(key)?.[1] ?? []));

export const isBundleKey = (key: string) => key.includes('/~') && !key.startsWith('unreadable/');

export const keys = {
  account: 'account',
  settings: 'settings',
  log: 'log',
  actions: (owner: string) => `${owner}/actions/`,
  action: (owner: string, seq: number) => keys.actions(owner) + seq,
  /** No other key has a tilde, which `safe` replaces. */
  bundle: (prefix: string, id: string) => `${prefix}~${id}`,
  cache: (owner: string) => `${owner}/cache/`,
  format1Records: (owner: string) => `${owner}/records`,
  history: (owner: string) => `${owner}/history/`,
  pastDay: (owner: string, id: string) => keys.history(owner) + safe(id),
  changes: (owner: string) => `${owner}/changes`,
  draft: (owner: string) => `${owner}/draft`,
  vanScans: (owner: string) => `${owner}/van/`,
  vanScan: (owner: string, number: string) => keys.vanScans(owner) + safe(number),
  plan: (owner: string) => `${owner}/plan/`,
  areaOrder: (owner: string) => `${owner}/areaOrder`,
  begunBatches: (owner: string) => `${owner}/intake/batches/`,
  begunBatch: (owner: string, id: string) => keys.begunBatches(owner) + safe(id),
  batchScans: (owner: string) => `${owner}/intake/scans/`,
  batchScan: (owner: string, { batchId, trackingNumber }: BatchScan) =>
    `${keys.batchScans(owner)}${safe(batchId)}/${safe(trackingNumber)}`,
};

/** What all the keys in this bundle begin with. */
export const prefixOfBundle = (key: string) => key.slice(0, key.lastIndexOf('~'));
