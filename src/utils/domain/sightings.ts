import { NUMBER_LIMIT } from './tracking.ts';

/** A misread lasts a frame, and seldom two. */
const STEADY_FRAMES = 3;
/** Focusing can blind the camera for about a second. */
const OUT_OF_VIEW_MS = 1500;
/** Longer than a label's barcodes take turns being read, and shorter than a change of parcels. */
const TURN_MS = 600;

interface Sighting {
  frames: number;
  seenAt: number;
  isCounted: boolean;
  /** It shared the view with a code that was counted. */
  isBeside: boolean;
}

type IsKnown = (number: string) => boolean;

/** Labels also carry QR codes with a link or a whole address. */
export const looksLikeNumber = (code: string) =>
  code.length <= NUMBER_LIMIT && !/^(HTTPS?:|WWW\.)/.test(code);

/** Two parcels' numbers mostly share a shape, and two codes on one label mostly do not. */
const shapeOf = (number: string) => number.replace(/\p{L}/gu, 'A').replace(/\d/g, '0');

/**
 * Turns the camera's frames into parcels. The returned function takes one frame's numbers, the one
 * nearest the centre first, and returns a number only in the frame in which it counts.
 */
export function watchFrames() {
  const inView = new Map<string, Sighting>();
  let last = { number: '', seenAt: -Infinity };

  function note(numbers: string[], now: number) {
    for (const [number, { seenAt }] of inView) {
      if (Math.abs(now - seenAt) > OUT_OF_VIEW_MS) inView.delete(number);
    }
    for (const number of new Set(numbers)) {
      const before = inView.get(number) ?? { frames: 0, isCounted: false, isBeside: false };
      inView.set(number, { ...before, frames: before.frames + 1, seenAt: now });
    }
  }

  /** Whatever shares the view with the counted code starts again, so misreads never add up. */
  function holdOthersBack(lead: string, now: number) {
    last.seenAt = now;
    for (const [number, sighting] of inView) {
      if (number !== lead) Object.assign(sighting, { frames: 0, isBeside: true });
    }
  }

  /** For a number that the phone does not know, which may be a label's second code. */
  function isOwnParcel(number: string, { isBeside }: Sighting, now: number, isKnown: IsKnown) {
    const isRecent = (time: number) => Math.abs(now - time) < TURN_MS;
    const isAlike = shapeOf(number) === shapeOf(last.number);
    const awaitsKnown = [...inView].some(
      ([other, { isCounted, seenAt }]) => !isCounted && isRecent(seenAt) && isKnown(other),
    );
    if (awaitsKnown || (isBeside && !isAlike)) return false;
    return (isAlike && !isBeside) || !isRecent(last.seenAt);
  }

  return (numbers: string[], now: number, isKnown: IsKnown): string | null => {
    note(numbers, now);
    const held = inView.get(last.number)?.isCounted ? last.number : null;
    const lead =
      numbers.find((number) => number === held || isKnown(number)) ??
      numbers.find(looksLikeNumber) ??
      numbers[0];
    const sighting = lead === undefined ? undefined : inView.get(lead);
    if (lead === undefined || !sighting) return null;

    if (held && numbers.includes(held)) holdOthersBack(lead, now);
    if (sighting.isCounted || sighting.frames < STEADY_FRAMES) return null;
    if (!isKnown(lead) && !isOwnParcel(lead, sighting, now, isKnown)) return null;

    // The parcel before has made way, so showing it again is a new scan.
    if (held && !numbers.includes(held)) inView.delete(held);
    sighting.isCounted = true;
    last = { number: lead, seenAt: now };
    holdOthersBack(lead, now);
    return lead;
  };
}
