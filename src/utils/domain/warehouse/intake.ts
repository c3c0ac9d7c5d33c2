import { isQueued, needsCorrection, type ClosingAction } from '../queue/action.ts';
import type { IntakeBatch } from '../model.ts';
import { normaliseTrackingNumber } from '../tracking.ts';
import type { Stamp } from './scanAge.ts';

export interface BatchScan {
  batchId: string;
  trackingNumber: string;
  /** As it was scanned, where that is not the normalised number. */
  spelling?: string;
  /** Rises with every scan. */
  order: number;
  /** Absent for a scan that a release before 0.5.0 made. */
  scanned?: Stamp;
}

/** An operator's counting so far. It reaches the platform only when a batch is closed. */
export interface IntakeWork {
  /**
   * Copies of the batches that have scans here, since one that a colleague closes leaves the
   * platform's list.
   */
  begun: IntakeBatch[];
  scans: BatchScan[];
}

/** A batch that the operator can see. */
export interface Intake {
  batch: IntakeBatch;
  /** This phone's closing: queued, or else accepted and kept for its result. */
  closing?: ClosingAction;
  /** The platform has closed it without this phone's scans. */
  isClosedElsewhere: boolean;
}

export const INTAKE_COUNTS = ['expected', 'scanned', 'missing', 'extra'] as const;

const numberSets = new WeakMap<readonly string[], ReadonlySet<string>>();

/** Made once for each list, since every scan and every screen asks for a batch's thousands. */
export function numberSet(numbers: readonly string[]): ReadonlySet<string> {
  const set = numberSets.get(numbers) ?? new Set(numbers.map(normaliseTrackingNumber));
  numberSets.set(numbers, set);
  return set;
}

export const hasScans = (id: string, scans: readonly BatchScan[]) =>
  scans.some(({ batchId }) => batchId === id);

/** This phone's scans, newest first, and then those that the platform already holds. */
export const scannedNumbers = (own: readonly BatchScan[], elsewhere: ReadonlySet<string>) =>
  new Set([...own.map(({ trackingNumber }) => trackingNumber).reverse(), ...elsewhere]);

/** A refused closing gives the batch back, so that it can be corrected. */
export const isLocked = ({ closing }: Intake) => closing !== undefined && !needsCorrection(closing);

/** The batches that the platform has closed with every scan that this phone holds for them. */
export function sentBatchIds(closings: readonly ClosingAction[], scans: readonly BatchScan[]) {
  const carriesAll = ({ state, payload }: ClosingAction) => {
    if (state !== 'acknowledged') return false;
    const sent = numberSet(payload.scannedTrackingNumbers);
    return scans.every((scan) => scan.batchId !== payload.id || sent.has(scan.trackingNumber));
  };
  return closings.filter(carriesAll).map(({ payload }) => payload.id);
}

/** The scans that no earlier closing of their batch, refused or discarded since, has received. */
export function unreceivedScans(scans: readonly BatchScan[], closings: readonly ClosingAction[]) {
  const carried = numberSet(
    closings
      .filter(({ payload, expected }) => expected && payload.id === scans[0]?.batchId)
      .flatMap(({ payload }) => payload.scannedTrackingNumbers),
  );
  return carried.size > 0 ? scans.filter((scan) => !carried.has(scan.trackingNumber)) : scans;
}

/** Of all that the platform holds for a batch, what this closing did not bring. */
export function scannedByOthers({ payload }: ClosingAction, united: readonly string[]) {
  const own = numberSet(payload.scannedTrackingNumbers);
  return [...numberSet(united)].filter((number) => !own.has(number));
}

/** The batch as its closing remembers it, for when the platform lists it no more. */
const batchOf = ({ payload: { id }, expected = [] }: ClosingAction): IntakeBatch => ({
  id,
  expectedTrackingNumbers: expected,
  scannedTrackingNumbers: [],
  state: 'open',
});

/**
 * `open` is null while the platform's list has never loaded. `held` are the batches that this phone
 * has begun or is showing, which stay although a colleague closes them.
 */
export function listIntakes(
  open: readonly IntakeBatch[] | null,
  held: readonly IntakeBatch[],
  closings: readonly ClosingAction[],
): Intake[] {
  const openIds = new Set(open?.map(({ id }) => id));
  const queued = closings.filter(isQueued);
  const unlisted = [...held, ...queued.filter(({ expected }) => expected).map(batchOf)].filter(
    ({ id }, index, all) => !openIds.has(id) && all.findIndex((one) => one.id === id) === index,
  );
  return [...unlisted, ...(open ?? [])].map((batch) => ({
    batch,
    closing: queued.find(({ payload }) => payload.id === batch.id),
    isClosedElsewhere: open !== null && !openIds.has(batch.id),
  }));
}

/** The batches that this phone has closed, the latest first, each with all its known scans. */
export function listResults(closings: readonly ClosingAction[]): Intake[] {
  const accepted = closings.filter(({ state, expected }) => state === 'acknowledged' && expected);
  const latest = new Map(accepted.map((closing) => [closing.payload.id, closing]));
  return [...latest.values()].reverse().map((closing) => ({
    batch: {
      ...batchOf(closing),
      state: 'closed',
      scannedTrackingNumbers: [
        ...closing.payload.scannedTrackingNumbers,
        ...(closing.scannedByOthers ?? []),
      ],
    },
    closing,
    isClosedElsewhere: false,
  }));
}

/** Whether the counts are the office's, with every colleague's scans so far, or only this phone's. */
export const isUnited = ({ closing }: Intake) => closing?.scannedByOthers !== undefined;

/**
 * An accepted closing is kept to show its batch's result. It shows none if it is from before 0.5.0,
 * or if the office has opened the batch again.
 */
export const isResultVoid = (closing: ClosingAction, open: readonly IntakeBatch[]) =>
  !closing.expected || open.some(({ id }) => id === closing.payload.id);
