import { looksLikeNumber, shapeOf } from './tracking.ts';

/** A misread lasts a frame, and seldom two. */
const STEADY_FRAMES = 3;
/** Focusing can blind the camera for about a second. */
const OUT_OF_VIEW_MS = 1500;
/** Longer than a label's barcodes take turns being read, and shorter than a change of parcels. */
const TURN_MS = 600;
/** A code that is held up alone for this long is meant, whatever it was seen beside. */
const INSISTING_MS = 2500;

interface Sighting {
  frames: number;
  seenAt: number;
  isCounted: boolean;
}

/** The code that was counted last. */
interface Parcel {
  number: string;
  seenAt: number;
  /** The codes that have shared the view with it. */
  beside: Set<string>;
}

/** How long the last parcel must be gone before an unknown code is more than its second barcode. */
function waitAfter(last: Parcel, number: string): number {
  if (looksLikeNumber(number) && !looksLikeNumber(last.number)) return 0;
  const isAlike = shapeOf(number) === shapeOf(last.number);
  if (last.beside.has(number)) return isAlike ? TURN_MS : INSISTING_MS;
  return isAlike ? 0 : TURN_MS;
}

/**
 * Turns the camera's frames into parcels. The returned function takes one frame's numbers, the one
 * nearest the centre first, and returns a number only in the frame in which it counts.
 */
export function watchFrames() {
  const inView = new Map<string, Sighting>();
  let last: Parcel = { number: '', seenAt: -Infinity, beside: new Set() };

  return (numbers: string[], now: number, isKnown: (number: string) => boolean): string | null => {
    // The clock may be set back.
    const age = ({ seenAt }: { seenAt: number }) => Math.abs(now - seenAt);
    const rank = (number: string) => (isKnown(number) ? 2 : Number(looksLikeNumber(number)));

    for (const [number, sighting] of inView) {
      if (age(sighting) > OUT_OF_VIEW_MS) inView.delete(number);
    }
    for (const number of new Set(numbers)) {
      const { frames = 0, isCounted = false } = inView.get(number) ?? {};
      inView.set(number, { frames: frames + 1, seenAt: now, isCounted });
    }

    const best = Math.max(...numbers.map(rank));
    const lead = numbers.find((number) => rank(number) === best);
    const sighting = lead === undefined ? undefined : inView.get(lead);
    if (lead === undefined || !sighting) return null;

    const stayWith = (parcel: Parcel) => {
      parcel.seenAt = now;
      for (const number of inView.keys()) parcel.beside.add(number);
    };
    if (numbers.includes(last.number) && inView.get(last.number)?.isCounted) stayWith(last);

    const awaitsBetter = [...inView].some(
      ([number, other]) => !other.isCounted && age(other) < TURN_MS && rank(number) > best,
    );
    const counts =
      !sighting.isCounted &&
      sighting.frames >= STEADY_FRAMES &&
      (isKnown(lead) || (!awaitsBetter && age(last) >= waitAfter(last, lead)));

    if (counts) {
      // Another parcel has been in view, so showing the last one again is a new scan.
      if (lead !== last.number && !last.beside.has(lead)) inView.delete(last.number);
      sighting.isCounted = true;
      last = { number: lead, seenAt: now, beside: new Set() };
      stayWith(last);
    }
    if (sighting.isCounted) {
      // The other codes' frames are counted afresh, so that misreads never add up to a scan.
      for (const [number, other] of inView) if (rank(number) <= best) other.frames = 0;
    }
    return counts ? lead : null;
  };
}
