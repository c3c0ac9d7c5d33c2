import type { SaveResult } from '../../../src/store/commands/enqueue';
import { openStorage } from '../../../src/store/commands/launch';
import { keepPhoto, releasePhoto } from '../../../src/store/commands/photos';
import { signIn } from '../../../src/store/commands/session';
import type { Thunk } from '../../../src/store/makeStore';
import { DEMO_COMPANY, DEMO_PASSWORD } from '../../../server/demo/companies';
import { describe, type Deed } from '../ledger/entry';
import type { Ledger } from '../ledger/ledger';
import type { ScreenAudit } from '../ledger/screenAudit';
import { insist } from '../ledger/violation';
import { readScreen } from '../screen';
import type { Disk } from '../world/disk';
import type { Faults } from '../world/faults';
import type { App, Phone } from '../world/phone';
import { Killed } from '../world/process';
import { SECOND, type World } from '../world/world';
import { COURIERS, emailOf } from './office';

export interface Stage {
  world: World;
  faults: Faults;
  phone: Phone;
  disk: Disk;
  audit: ScreenAudit;
  ledgers: readonly Ledger[];
}

export interface Photo {
  id: string;
  capture: string;
}

/** Sign-in covered the form, and its owner did not come back to it. */
class FormAbandoned extends Error {}

/** Does one thing in the app, which a kill or a change of user may cut short. */
export async function withApp(stage: Stage, use: (hands: Hands) => Promise<unknown>) {
  const hands = new Hands(stage, stage.phone.open());
  try {
    await use(hands);
  } catch (error) {
    if (!(error instanceof Killed || error instanceof FormAbandoned)) throw error;
  } finally {
    hands.closeForm();
  }
}

/** The gestures that the screens allow, each entered in the ledger as it is made. */
export class Hands {
  readonly random;

  private photos: Photo[] = [];

  constructor(
    readonly stage: Stage,
    private readonly app: App,
  ) {
    this.random = stage.world.random;
  }

  get screen() {
    return readScreen(this.app.store.getState());
  }

  get ledger(): Ledger {
    const { user } = this.screen;
    const ledger = this.stage.ledgers.find(({ courier }) => courier === user);
    if (!ledger) throw new Error('Nobody is signed in');
    return ledger;
  }

  note(text: string) {
    this.stage.world.note(`${this.screen.user ?? 'someone'}: ${text}`);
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

  /** Takes one step towards the route, and says whether it was already on screen. */
  async reachRoute(courier?: string): Promise<boolean> {
    const { storage, needsSignIn, loaded } = this.screen;
    if (storage === 'open' && !needsSignIn && loaded) return true;
    if (storage === 'failed') await this.tapAndWait(openStorage());
    else if (storage === 'open' && needsSignIn) await this.signIn(courier);
    await this.wait(100, storage === 'opening' ? SECOND : 15 * SECOND);
    return false;
  }

  private async signIn(courier = this.whoeverComes()) {
    const form = { companyCode: DEMO_COMPANY, email: emailOf(courier), password: DEMO_PASSWORD };
    const problem = await this.tapAndWait(signIn(form));
    this.stage.world.note(`${courier}: signs in${problem ? `, and meets ${problem}` : ''}`);
  }

  private whoeverComes() {
    const { user } = this.screen;
    return user && this.random.chance(0.7) ? user : this.random.oneOf(COURIERS);
  }

  /** Leaves a form open while the world moves on, and signs in again if asked to. */
  async linger() {
    const { user } = this.screen;
    await this.wait(200, this.random.chance(0.2) ? 40 * SECOND : 4 * SECOND);
    if (this.screen.needsSignIn) await this.signIn();
    if (this.screen.needsSignIn || this.screen.user !== user) throw new FormAbandoned();
  }

  /** Null if the app could not keep it. */
  async takePhoto(): Promise<Photo | null> {
    const capture = `photo-${this.stage.world.newId()}`;
    this.stage.audit.photosInForm.add(capture);
    const id = await this.tapAndWait(keepPhoto(capture));
    return id === null ? null : this.hold({ id, capture });
  }

  hold(photo: Photo) {
    this.photos.push(photo);
    return photo;
  }

  closeForm() {
    this.stage.audit.photosInForm.clear();
    if (this.app.process.alive) this.photos.forEach(({ id }) => void this.tap(releasePhoto(id)));
    this.photos = [];
  }

  /** Taps Save, and once more after being told that the disk refused it. */
  async save(deed: Deed, command: Thunk<Promise<SaveResult>>) {
    if ((await this.saveOnce(deed, command)) !== 'storage') return;
    await this.linger();
    await this.saveOnce(deed, command);
  }

  private async saveOnce(deed: Deed, command: Thunk<Promise<SaveResult>>) {
    const { ledger } = this;
    const entriesBefore = ledger.entries.length;
    const saving = { deed, dayId: this.screen.day?.id ?? '', inDoubt: false };
    const isDouble = this.stage.faults.strikes('doubleTap');
    ledger.saving = saving;
    this.note(`${isDouble ? 'double-taps' : 'taps'} Save on ${describe(deed)}`);

    const taps = isDouble ? [command, command] : [command];
    const [result, second] = await Promise.all(taps.map((tap) => this.tapAndWait(tap))).finally(
      () => (saving.inDoubt = !this.app.process.alive),
    );
    this.stage.audit.check();
    ledger.saving = null;
    if (result !== 'saved') this.note(`is told ${result}`);

    const made = ledger.entries.length - entriesBefore;
    insist(
      made === Number(result === 'saved'),
      () => `saving ${describe(deed)} answered "${result}" and made ${made} actions`,
    );
    insist(!second || second === 'ignored', () => `a second tap answered "${second}"`);
    return result;
  }
}
