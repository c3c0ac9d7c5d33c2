/** A moment by both of the phone's clocks, since neither measures time alone. */
export interface Stamp {
  /** Wall time, which jumps when the clock is set. */
  at: number;
  /** Names the run of the app, within which `uptime` counts. */
  launch: string;
  /** Milliseconds since that launch. It never jumps, but may stand still while the phone sleeps. */
  uptime: number;
}

/**
 * The milliseconds between two moments. Where the clocks disagree the longer span wins: a scan that
 * seems too old is refused in plain sight, while one that seems too fresh rewinds a parcel unseen.
 */
export function ageOf(then: Stamp, now: Stamp): number {
  const watched = then.launch === now.launch ? now.uptime - then.uptime : now.uptime;
  return Math.floor(Math.max(now.at - then.at, watched));
}
