import { isQueued, needsCorrection, type ClosingAction } from '../queue/action.ts';
import type { IntakeBatch } from '../model.ts';
import { normaliseTrackingNumber } from '../tracking.ts';

export interface BatchScan {
  batchId: string;
  trackingNumber: string;
  /** As it was scanned, where that is not the normalised number. */
  spelling?: string;
  /** Rises with every scan. */
  order: number;
}

/** An operator's counting so far. It reaches the platform only when a batch is closed. */
export interface IntakeWork {
  /** As they were at their first scan: one that a colleague closes leaves the platform's list. */
  begun: IntakeBatch[];
  scans: BatchScan[];
}

/** A batch that the operator can see. */
export interface Intake {
  batch: IntakeBatch;
  /** This phone's closing, while it is in the queue. */
  closing?: ClosingAction;
  /** The platform has closed it without this phone's scans. */
  isClosedElsewhere: boolean;
}

export const INTAKE_COUNTS = ['expected', 'scanned', 'missing', 'extra'] as const;

export const numberSet = (numbers: readonly string[]) =>
  new Set(numbers.map(normaliseTrackingNumber));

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

/** `open` is null while the platform's list has never loaded. */
export function listIntakes(
  open: readonly IntakeBatch[] | null,
  begun: readonly IntakeBatch[],
  closings: readonly ClosingAction[],
): Intake[] {
  const openIds = new Set(open?.map(({ id }) => id));
  return [...begun.filter(({ id }) => !openIds.has(id)), ...(open ?? [])].map((batch) => ({
    batch,
    closing: closings.find((action) => isQueued(action) && action.payload.id === batch.id),
    isClosedElsewhere: open !== null && !openIds.has(batch.id),
  }));
}
