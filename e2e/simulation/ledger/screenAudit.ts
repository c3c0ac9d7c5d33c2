import type { State } from '../../../src/store/makeStore';
import { readScreen, SHOWN, type Screen } from '../screen';
import type { PhotoFile } from '../world/disk';
import type { Faults } from '../world/faults';
import type { Phone } from '../world/phone';
import { MINUTE, type World } from '../world/world';
import { checkReopened, followUndo } from './checkMending';
import {
  checkDay,
  checkExpenses,
  checkFigure,
  checkPayouts,
  checkRoute,
  checkStops,
} from './checkMoney';
import { checkPendingList, enterNewActions } from './checkPendingList';
import { describe, isApplied } from './entry';
import type { View } from './view';
import { insist } from './violation';

/** Far longer than the slowest disk needs to delete a file. */
const STRAY_PHOTO_GRACE = MINUTE;

/** Holds one phone's screen and photo folders against the ledgers, after every step. */
export class ScreenAudit {
  /** Captures that an open form holds. */
  readonly photosInForm = new Set<string>();

  private checked: State | undefined;
  private readonly lastNeeded = new WeakMap<PhotoFile, number>();

  constructor(
    private readonly world: World,
    private readonly faults: Faults,
    private readonly phone: Phone,
    readonly views: readonly View[],
  ) {}

  check(isForced = false) {
    const state = this.phone.app?.store.getState();
    if (state?.session.account?.user.id !== this.checked?.session.account?.user.id) {
      this.phone.endWaits();
    }
    if (state && (isForced || SHOWN.some((part) => state[part] !== this.checked?.[part]))) {
      this.checkScreen(readScreen(state));
    }
    this.checked = state;
    this.checkStrayPhotos();
  }

  private checkScreen(screen: Screen) {
    const view = this.views.find(({ ledger }) => ledger.courier === screen.user);
    if (!view) return;
    followUndo(view, screen, this.world);
    checkPendingList(view, screen, enterNewActions(view, screen, this.world), this.faults);
    this.checkMissingPhotos(view, screen);
    if (screen.loaded) {
      for (const check of [
        checkDay,
        checkRoute,
        checkStops,
        checkReopened,
        checkExpenses,
        checkPayouts,
        checkFigure,
      ]) {
        check(view, screen, this.faults);
      }
    }
    view.screen = screen;
  }

  /** A photo goes with its day or a discard, so work may lack it when it is sent again. */
  private checkMissingPhotos({ ledger }: View, { queue, day }: Screen) {
    for (const { id, lastError } of queue) {
      const entry = lastError === 'photoMissing' && ledger.find(id);
      if (!entry || entry.givenUp === 'discarded') continue;
      if (ledger.onTopicOf(entry).some((one) => isApplied(one) && one.day !== day?.id)) continue;
      insist(
        entry.photos.some((capture) => capture && this.faults.lostPhotos.has(capture)),
        () => `the app deleted the photo that ${describe(entry)} needs`,
      );
    }
  }

  private checkStrayPhotos() {
    const { now } = this.world;
    for (const photo of this.phone.disk.photos.values()) {
      const since = this.lastNeeded.get(photo);
      if (since === undefined || photo.excused || this.isNeeded(photo)) {
        this.lastNeeded.set(photo, now);
      } else {
        insist(now - since < STRAY_PHOTO_GRACE, () => `${photo.capture} was left behind`);
      }
    }
  }

  private isNeeded({ capture }: PhotoFile) {
    const isNeededIn = (view: View) =>
      view.ledger.entries.some(
        (entry) =>
          entry.photos.includes(capture) &&
          (view.isOfShownDay(entry) || view.screen?.queue.some(({ id }) => id === entry.id)),
      );
    return this.photosInForm.has(capture) || this.views.some(isNeededIn);
  }
}
