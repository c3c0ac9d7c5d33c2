import type { Background, Clock } from '../../../src/utils/device/types';

/** Android in a pocket: with the screen locked, timers run only during background work. */
export class Lifecycle {
  /** WorkManager has the work. This outlasts the app. */
  isScheduled = false;
  /** Every call of the native module rejects. */
  moduleFails = false;

  private isLocked = false;
  private runs = 0;
  private overdue = new Set<() => void>();
  private task?: Parameters<Background['onRun']>[0];

  setLocked(isLocked: boolean) {
    this.isLocked = isLocked;
    this.fireOverdue();
  }

  /** One run of the scheduled work. Resolves when the app's task ends. */
  async run() {
    if (!this.isScheduled || !this.task) throw new Error('No work is scheduled');
    this.runs += 1;
    this.fireOverdue();
    await this.task({ isInFront: !this.isLocked });
    this.runs -= 1;
  }

  readonly background: Background = {
    begin: () => this.schedule(true),
    end: () => this.schedule(false),
    onRun: (task) => void (this.task = task),
  };

  /** The clock as the app gets it. */
  freezable(clock: Clock): Clock {
    return {
      now: () => clock.now(),
      after: (milliseconds, run) => {
        const timer = () => run();
        const cancel = clock.after(milliseconds, () => {
          this.overdue.add(timer);
          this.fireOverdue();
        });
        return () => {
          cancel();
          this.overdue.delete(timer);
        };
      },
    };
  }

  private async schedule(isScheduled: boolean) {
    if (this.moduleFails) throw new Error('WorkManager is not initialized properly');
    this.isScheduled = isScheduled;
  }

  private fireOverdue() {
    if (this.isLocked && this.runs === 0) return;
    for (const timer of this.overdue) {
      this.overdue.delete(timer);
      timer();
    }
  }
}
