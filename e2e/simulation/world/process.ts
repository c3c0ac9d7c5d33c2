import type { Fault, Faults } from './faults';
import type { World } from './world';

/** Unwinds whatever the user was doing in the app when it died. */
export class Killed extends Error {}

/** One life of the app. Once it is killed, nothing that it was waiting for ever resumes it. */
export class Process {
  alive = true;

  private readonly watchers = new Set<(killed: Killed) => void>();

  constructor(
    /** Of its phone. */
    readonly name: string,
    private readonly world: World,
    private readonly faults: Faults,
    private readonly onKill: () => void,
  ) {}

  kill(when: string) {
    if (!this.alive) return;
    this.alive = false;
    this.world.note(`${this.name} KILLED ${when}`);
    this.onKill();
    this.watchers.forEach((interrupt) => interrupt(new Killed()));
  }

  /** Runs the app's next step after a delay, unless a kill comes first or lands on that moment. */
  resume(delay: number, when: string, run: () => void, danger: Fault = 'kill') {
    return this.world.after(delay, () => {
      if (this.alive && this.faults.strikes(danger)) this.kill(when);
      if (this.alive) run();
    });
  }

  /** Waits as someone looking at the screen does: for the result, or until the app dies. */
  watch<T>(result: Promise<T>): Promise<T> {
    if (!this.alive) return Promise.reject(new Killed());
    return new Promise<T>((resolve, reject) => {
      this.watchers.add(reject);
      result.then(resolve, reject).finally(() => this.watchers.delete(reject));
    });
  }
}
