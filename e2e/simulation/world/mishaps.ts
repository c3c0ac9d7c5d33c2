import { restore, snapshot } from '../../../server/platform/backup';
import { endDayAtMidnight } from '../../../server/platform/office';
import type { Platform, Snapshot } from '../../../server/platform/state';
import type { Plot } from '../plot';
import type { Faults } from './faults';
import { MINUTE, SECOND, type World } from './world';

/** What befalls the platform itself: reads that lag, a restore, and days that end at midnight. */
export class Mishaps {
  /** What the platform held just before it was restored. */
  lost: Snapshot | null = null;

  private shakenAt = -Infinity;

  constructor(
    private readonly world: World,
    private readonly faults: Faults,
    private readonly platform: Platform,
    private readonly plot: Plot,
  ) {
    if (plot.lag) this.soon(() => this.lag());
    if (plot.restore) this.soon(() => this.backUp());
    if (plot.midnight) this.soon(() => this.midnight());
  }

  /** Whether every read since then has shown all that the platform ever accepted. */
  isSteadySince(time: number) {
    return !this.platform.replica && this.shakenAt < time;
  }

  /** The platform as it is, and as it was before a restore. */
  everHeld(): Snapshot[] {
    return this.lost ? [this.platform, this.lost] : [this.platform];
  }

  /** A restore may take a shipment away, and the finished ones leave the route with their day. */
  mayHaveLeftRoute(shipmentId: string, dayName = '') {
    return this.everHeld().some(({ daysByName }) => {
      const day = daysByName.get(dayName);
      const isOver = day ? day.hidden || day.workDay.state === 'closed' : this.world.nights > 0;
      return isOver || !this.platform.shipments.has(shipmentId);
    });
  }

  /** The end of the faults is also the end of any lag. */
  catchUp() {
    if (!this.platform.replica) return;
    this.platform.replica = null;
    this.shakenAt = this.world.now;
    this.world.note('platform: reads catch up');
  }

  private soon(run: () => void, longest = 5 * MINUTE) {
    const delay = this.world.random.between(2 * SECOND, longest);
    this.world.after(delay, () => !this.faults.stopped && run());
  }

  private lag() {
    this.platform.replica = snapshot(this.platform);
    this.world.note('platform: reads begin to lag');
    const longest = this.world.random.oneOf([20 * SECOND, 2 * MINUTE, 10 * MINUTE]);
    this.soon(() => {
      this.catchUp();
      this.soon(() => this.lag());
    }, longest);
  }

  private backUp() {
    const backup = snapshot(this.platform);
    this.world.note('platform: is backed up');
    this.soon(() => (this.mayRestore(backup) ? this.restore(backup) : this.backUp()));
  }

  /** A phone keeps the work of only its last settled day, so no more than that can be sent again. */
  private mayRestore(backup: Snapshot) {
    const settled = ({ days }: Snapshot) => days.filter(({ settlement }) => settlement).length;
    return settled(this.platform) - settled(backup) <= (this.plot.secondPhone ? 0 : 1);
  }

  private restore(backup: Snapshot) {
    this.lost = snapshot(this.platform);
    restore(this.platform, backup);
    this.shakenAt = this.world.now;
    this.world.note('platform: IS RESTORED');
  }

  private midnight() {
    const how = this.plot.midnight ?? undefined;
    endDayAtMidnight(this.platform, how);
    this.world.nights += 1;
    this.world.note(`platform: midnight (${how})`);
    this.soon(() => this.midnight(), 15 * MINUTE);
  }
}
