import type { Platform } from '../../../server/platform/state';
import type { SaveResult } from '../../../src/store/commands/enqueue';
import { sendAll, syncNow } from '../../../src/store/commands/pending';
import { keepPhoto, releasePhoto } from '../../../src/store/commands/photos';
import type { Thunk } from '../../../src/store/makeStore';
import { endUndoWait } from '../../../src/store/sync/undoWait';
import { needsCorrection } from '../../../src/utils/domain/queue/action';
import { describe, total, type Deed } from '../ledger/entry';
import type { Ledger } from '../ledger/ledger';
import type { ScreenAudit } from '../ledger/screenAudit';
import type { View } from '../ledger/view';
import { insist } from '../ledger/violation';
import type { Plot } from '../plot';
import { readScreen } from '../screen';
import { MINUTE, SECOND } from '../world/world';
import { attempt, Gestures, type Post } from './gestures';

/** The app gives an expense that it has sent again this long to show in a read. */
const RESEND_TIME = 12 * SECOND;

export const UNDO_WAIT = 8 * SECOND;

/** One phone on the road. */
export interface Stage extends Post {
  plot: Plot;
  platform: Platform;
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

  get view(): View {
    const { user } = this.session;
    const view = this.stage.audit.views.find(({ ledger }) => ledger.courier === user);
    if (!view) throw new Error('Nobody is signed in');
    return view;
  }

  get ledger() {
    return this.view.ledger;
  }

  protected override get isLoaded() {
    return this.session.loaded;
  }

  get isAlive() {
    return this.app.process.alive;
  }

  isRefused(id: string) {
    return this.screen.queue.some((action) => action.id === id && needsCorrection(action));
  }

  /** Refreshes twice, since the first to end may have begun earlier. Says whether all went well. */
  async catchUp(): Promise<boolean> {
    const { world, audit, plot } = this.stage;
    const [since, { view }] = [world.now, this];
    this.note('pulls to refresh');
    const sendings = () => total(view.ownEntries.map(({ tries }) => tries));
    for (let pulls = 0; pulls < 2; pulls++) {
      if (pulls > 0 && (plot.secondPhone || plot.restore || plot.lag)) await this.wait(RESEND_TIME);
      const sentBefore = sendings();
      this.tap(syncNow());
      while (this.session.isRefreshing && world.now < since + 2 * MINUTE)
        await this.wait(2 * SECOND);
      const { isRefreshing, isStale, needsSignIn, queue } = this.screen;
      if (isRefreshing || isStale || needsSignIn || queue.length > 0) return false;
      if (pulls > 0 && sendings() > sentBefore) return false;
    }
    view.catchUp(since, this.screen);
    this.note('has caught up');
    audit.check(true);
    return true;
  }

  sendNow() {
    this.stage.phone.endWaits();
    return this.tapAndWait(sendAll());
  }

  openSettlement() {
    this.note('opens the settlement');
    this.stage.phone.endWaits();
    void this.tap(endUndoWait());
    this.tap(syncNow());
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
    if (this.isAlive) this.photos.forEach(({ id }) => void this.tap(releasePhoto(id)));
    this.photos = [];
  }

  /** Taps Save, and once more after being told that the disk refused it. */
  async save(deed: Deed | Deed[], command: Thunk<Promise<SaveResult>>) {
    const result = await this.saveOnce([deed].flat(), command);
    if (result !== 'storage') return result;
    await this.linger();
    return this.saveOnce([deed].flat(), command);
  }

  private async saveOnce(deeds: Deed[], command: Thunk<Promise<SaveResult>>) {
    const { ledger, view } = this;
    const { world, phone, faults, audit } = this.stage;
    const [entriesBefore, tappedAt] = [ledger.entries.length, world.now];
    const awaitsUndo = () =>
      deeds.every(({ kind }) => kind === 'outcome') &&
      world.now < tappedAt + UNDO_WAIT &&
      phone.waitsEndedAt < tappedAt;
    const saving = { deeds, awaitsUndo, inDoubt: false };
    const isDouble = faults.strikes('doubleTap');
    const name = deeds.map(describe).join(' ');
    view.saving = saving;
    this.note(`${isDouble ? 'double-taps' : 'taps'} Save on ${name}`);

    const taps = isDouble ? [command, command] : [command];
    const [result, second] = await Promise.all(taps.map((tap) => this.tapAndWait(tap))).finally(
      () => (saving.inDoubt = !this.isAlive),
    );
    audit.check();
    view.saving = null;
    if (result !== 'saved') this.note(`is told ${result}`);

    const made = ledger.entries.length - entriesBefore;
    insist(
      made === (result === 'saved' ? deeds.length : 0),
      () => `saving ${name} answered "${result}" and made ${made} actions`,
    );
    insist(!second || second === 'ignored', () => `a second tap answered "${second}"`);
    return result;
  }
}
