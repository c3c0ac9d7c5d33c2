import type { Moment } from '../../world/phone';
import type { Sighting } from './entry';

function spanOf(then: Moment, now: Moment) {
  const trueAge = now.date - then.date;
  const byClock = now.time - then.time;
  // After its clock is set back, a phone knows only of the time for which the app has been awake.
  const awake = now.uptime - Math.max(then.uptime, now.launchedAt);
  return byClock >= trueAge ? [trueAge, byClock] : [Math.max(byClock, awake), trueAge];
}

/** The ages that a phone may give a scan. With a steady clock they are the true age. */
export function possibleAges({ moments }: Sighting, now: Moment) {
  const ages = moments.flatMap((then) => spanOf(then, now));
  return { least: Math.min(...ages), most: Math.max(...ages) };
}

/** Whether the parcel was really scanned before this time. */
export const isBefore = ({ moments }: Sighting, date: number) =>
  moments.every((moment) => moment.date < date);
