import { setImmediate as promisesSettled } from 'node:timers/promises';
import { createRandom, type Random } from './random';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** In the phone's own time zone, so that a seed plays alike in all of them. */
const MIDNIGHT = new Date(2026, 1, 3).getTime();

interface Event {
  at: number;
  run(): unknown;
}

/** Virtual time. Events run one at a time, and nothing happens between them. */
export class World {
  readonly random: Random;
  readonly trace: string[] = [];
  /** How often each of the rarer moves was made. */
  readonly moves: Record<string, number> = {};
  now: number;
  /** The nights that the calendar has skipped, with no time passing for anyone. */
  nights = 0;
  wasCutShort = false;

  private readonly start: number;
  /** The next one is last. */
  private events: Event[] = [];
  private lastId = 0;

  constructor(seed: number) {
    this.random = createRandom(seed);
    const isLate = this.random.chance(0.3);
    const untilMidnight = isLate ? this.random.between(0, 5 * MINUTE) : 16 * HOUR;
    this.now = this.start = MIDNIGHT - untilMidnight;
    this.after(untilMidnight, () => this.note('midnight passes'));
  }

  readonly newId = () => `id${++this.lastId}`;

  /** What a true clock shows. */
  get date() {
    return this.now + this.nights * DAY;
  }

  skipNights(nights: number) {
    this.nights += nights;
    this.note(`${nights} night(s) pass`);
  }

  note(text: string) {
    this.trace.push(`${((this.now - this.start) / SECOND).toFixed(3).padStart(10)}  ${text}`);
  }

  count(move: string) {
    this.moves[move] = (this.moves[move] ?? 0) + 1;
  }

  cutShort(reason: string) {
    this.wasCutShort = true;
    this.note(`the story ends here: ${reason}`);
  }

  /** Returns a function that cancels the event. */
  after(delay: number, run: Event['run']) {
    const event = { at: this.now + delay, run };
    const place = this.events.findIndex(({ at }) => at <= event.at);
    this.events.splice(place < 0 ? this.events.length : place, 0, event);
    return () => {
      this.events = this.events.filter((other) => other !== event);
    };
  }

  /** Calls `run` again and again, at random intervals. */
  every(shortest: number, longest: number, run: () => void) {
    this.after(this.random.between(shortest, longest), () => {
      run();
      this.every(shortest, longest, run);
    });
  }

  sleep(delay: number) {
    return new Promise<void>((wake) => this.after(delay, wake));
  }

  /** Runs the next event, and then all code that was waiting for it, up to its next wait. */
  async step() {
    const event = this.events.pop();
    if (!event) throw new Error('Nothing is left to happen');
    this.now = event.at;
    await event.run();
    await promisesSettled();
  }
}
