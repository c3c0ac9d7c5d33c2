import { openStorage } from '../../../src/store/commands/launch';
import { signIn } from '../../../src/store/commands/session';
import type { Thunk } from '../../../src/store/makeStore';
import { DEMO_COMPANY, DEMO_PASSWORD } from '../../../server/demo/companies';
import { readSession } from '../screen';
import type { Faults } from '../world/faults';
import type { App, Phone } from '../world/phone';
import { Killed } from '../world/process';
import { SECOND, type World } from '../world/world';

export const emailOf = (user: string) => `${user}@example.com`;

/** A phone, and the people who take turns with it. */
export interface Post {
  world: World;
  faults: Faults;
  phone: Phone;
  users: readonly [string, ...string[]];
}

/** Sign-in covered the form, and its owner did not come back to it. */
class FormAbandoned extends Error {}

/** Does one thing in the app, which a kill or a change of user may cut short. */
export async function attempt<H extends Gestures<Post>>(
  hands: H,
  use: (hands: H) => Promise<unknown>,
) {
  try {
    await use(hands);
  } catch (error) {
    if (!(error instanceof Killed || error instanceof FormAbandoned)) throw error;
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
    this.stage.world.note(`${this.session.user ?? 'someone'}: ${text}`);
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
    this.stage.world.note(`${user}: signs in${problem ? `, and meets ${problem}` : ''}`);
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
