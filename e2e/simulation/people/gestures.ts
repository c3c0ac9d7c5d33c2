import { openStorage } from '../../../src/store/commands/launch';
import { syncNow } from '../../../src/store/commands/pending';
import { signIn } from '../../../src/store/commands/session';
import type { Thunk } from '../../../src/store/makeStore';
import { DEMO_COMPANY, DEMO_PASSWORD } from '../../../server/demo/accounts';
import { readSession } from '../screen';
import type { Faults } from '../world/faults';
import type { App, Phone } from '../world/phone';
import { Killed } from '../world/process';
import { MINUTE, SECOND, type World } from '../world/world';

export const emailOf = (user: string) => `${user}@example.com`;

/** A phone, and the people who take turns with it. */
export interface Post {
  world: World;
  faults: Faults;
  phone: Phone;
  users: readonly [string, ...string[]];
}

/** A move's weight, or none while the screen does not offer it. */
export const when = (possible: unknown, weight: number) => (possible ? weight : 0);

/** Sign-in covered the form, and its owner did not come back to it. */
class FormAbandoned extends Error {}

/** Does one thing in the app, which a kill or a change of user may cut short. */
export async function attempt<H extends Gestures<Post>, Result>(
  hands: H,
  use: (hands: H) => Promise<Result>,
) {
  try {
    return await use(hands);
  } catch (error) {
    if (!(error instanceof Killed || error instanceof FormAbandoned)) throw error;
    return undefined;
  } finally {
    hands.closeForm?.();
  }
}

/** What people of any role do with the app, during one of its lives. */
export class Gestures<Stage extends Post> {
  readonly random;

  protected readonly app: App;

  constructor(readonly stage: Stage) {
    this.random = stage.world.random;
    this.app = stage.phone.open();
  }

  closeForm?(): void;

  /** Whether the home screen has what it needs from the platform. */
  protected get isLoaded(): boolean {
    return true;
  }

  get session() {
    return readSession(this.app.store.getState());
  }

  note(text: string) {
    this.stage.world.note(`${this.stage.phone.name}: ${this.session.user ?? 'someone'} ${text}`);
  }

  tap<T>(command: Thunk<T>): T {
    return this.app.store.dispatch(command);
  }

  tapAndWait<T>(command: Thunk<Promise<T>>): Promise<T> {
    return this.app.process.watch(this.tap(command));
  }

  wait(shortest: number, longest = shortest) {
    return this.app.process.watch(this.stage.world.sleep(this.random.between(shortest, longest)));
  }

  /** The moves that touch none of the app's work. */
  stepAway(move: 'wait' | 'foreground' | 'swipeAway') {
    const { phone } = this.stage;
    switch (move) {
      case 'wait':
        return this.wait(20 * SECOND, MINUTE);
      case 'foreground':
        this.note('returns to the app');
        return phone.returnToForeground();
      case 'swipeAway':
        return phone.app?.process.kill('by a swipe');
    }
  }

  /**
   * In a hurry, so that the next user is often in before the last one's replies are.
   * Says whether there is still a session to end.
   */
  async hurryToSignOut(): Promise<boolean> {
    this.tap(syncNow());
    await this.wait(100, 2 * SECOND);
    if (this.session.needsSignIn) return false;
    this.note('signs out');
    return true;
  }

  /** Takes one step towards the home screen, and says whether it was already there. */
  async reachHome(user?: string): Promise<boolean> {
    const { storage, needsSignIn } = this.session;
    if (storage === 'open' && !needsSignIn && this.isLoaded) return true;
    if (storage === 'failed') await this.tapAndWait(openStorage());
    else if (storage === 'open' && needsSignIn) await this.signIn(user);
    await this.wait(100, storage === 'opening' ? SECOND : 15 * SECOND);
    return false;
  }

  private async signIn(user = this.whoeverComes()) {
    const form = { companyCode: DEMO_COMPANY, email: emailOf(user), password: DEMO_PASSWORD };
    const problem = await this.tapAndWait(signIn(form));
    this.stage.world.note(
      `${this.stage.phone.name}: ${user} signs in${problem ? `, and meets ${problem}` : ''}`,
    );
  }

  private whoeverComes() {
    const { user } = this.session;
    return user && this.random.chance(0.7) ? user : this.random.oneOf(this.stage.users);
  }

  /** Leaves a form open while the world moves on, and signs in again if asked to. */
  async linger() {
    const { user } = this.session;
    await this.wait(200, this.random.chance(0.2) ? 40 * SECOND : 4 * SECOND);
    if (this.session.needsSignIn) await this.signIn();
    if (this.session.needsSignIn || this.session.user !== user) throw new FormAbandoned();
  }
}
