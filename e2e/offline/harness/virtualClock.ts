import type { Clock } from '../../../src/utils/device/types';

/** Time that passes only when a test says so. */
export class VirtualClock implements Clock {
  /** Milliseconds since the test began. Timers follow this, and not the wall time. */
  elapsed = 0;
  // Local time, so that the phone's date is the same in every time zone.
  private wallStart = new Date('2027-01-06T08:00').getTime();
  private timers = new Set<{ due: number; run: () => void }>();

  now() {
    return this.wallStart + this.elapsed;
  }

  setWallTime(local: string) {
    this.wallStart = new Date(local).getTime() - this.elapsed;
  }

  after(milliseconds: number, run: () => void) {
    const timer = { due: this.elapsed + milliseconds, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  cancelAll() {
    this.timers.clear();
  }

  /** `rest` lets the app finish what one timer started, before the next one fires. */
  async advance(milliseconds: number, rest: () => Promise<void>) {
    const end = this.elapsed + milliseconds;
    for (;;) {
      await rest();
      const [next] = [...this.timers].sort((a, b) => a.due - b.due);
      if (!next || next.due > end) break;
      this.timers.delete(next);
      this.elapsed = next.due;
      next.run();
    }
    this.elapsed = end;
  }
}
