import type { SaveResult } from '../../../src/store/commands/enqueue';
import { keepPhoto, releasePhoto } from '../../../src/store/commands/photos';
import type { Thunk } from '../../../src/store/makeStore';
import { describe, type Deed } from '../ledger/entry';
import type { Ledger } from '../ledger/ledger';
import type { ScreenAudit } from '../ledger/screenAudit';
import { insist } from '../ledger/violation';
import { readScreen } from '../screen';
import type { Disk } from '../world/disk';
import { attempt, Gestures, type Post } from './gestures';

export interface Stage extends Post {
  disk: Disk;
  audit: ScreenAudit;
  ledgers: readonly Ledger[];
}

export interface Photo {
  id: string;
  capture: string;
}

export const withApp = <Result>(stage: Stage, use: (hands: Hands) => Promise<Result>) =>
  attempt(new Hands(stage), use);

/** The gestures that a courier's screens allow, each entered in the ledger as it is made. */
export class Hands extends Gestures<Stage> {
  private photos: Photo[] = [];

  get screen() {
    return readScreen(this.app.store.getState());
  }

  get ledger(): Ledger {
    const { user } = this.screen;
    const ledger = this.stage.ledgers.find(({ courier }) => courier === user);
    if (!ledger) throw new Error('Nobody is signed in');
    return ledger;
  }

  protected override get isLoaded() {
    return this.screen.loaded;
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

  override closeForm() {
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
