import type { Platform } from '../../../server/platform/state';
import type { State } from '../../../src/store/makeStore';
import { readScreen, type Screen } from '../screen';
import type { Disk, PhotoFile } from '../world/disk';
import type { Phone } from '../world/phone';
import { MINUTE, type World } from '../world/world';
import { checkDay } from './checkDay';
import { checkPendingList, enterNewActions } from './checkPendingList';
import { describe, isPending } from './entry';
import type { Ledger } from './ledger';
import { insist } from './violation';

/** Far longer than the slowest disk needs to delete a file. */
const STRAY_PHOTO_GRACE = MINUTE;

/** Holds the screen and the photo folders against the ledgers, after every step. */
export class ScreenAudit {
  /** Captures that an open form holds. */
  readonly photosInForm = new Set<string>();

  private checked: State | undefined;
  private readonly lastNeeded = new WeakMap<PhotoFile, number>();

  constructor(
    private readonly world: World,
    private readonly phone: Phone,
    private readonly disk: Disk,
    private readonly ledgers: readonly Ledger[],
    private readonly platform: Platform,
  ) {}

  check() {
    const state = this.phone.app?.store.getState();
    if (state && state !== this.checked) this.checkScreen(readScreen(state));
    this.checked = state;
    this.checkStrayPhotos();
  }

  private checkScreen(screen: Screen) {
    const ledger = this.ledgers.find(({ courier }) => courier === screen.user);
    if (!ledger) return;
    const note = (text: string) => this.world.note(text);
    enterNewActions(ledger, screen, note);
    checkPendingList(ledger, screen, note);
    this.checkMissingPhotos(ledger, screen);
    if (screen.loaded) checkDay(ledger, screen, this.platform);
  }

  private checkMissingPhotos(ledger: Ledger, { queue }: Screen) {
    for (const { id, lastError } of queue) {
      const entry = lastError === 'photoMissing' && ledger.find(id);
      if (!entry) continue;
      insist(
        entry.photos.some((capture) => capture && this.disk.lostPhotos.has(capture)),
        () => `the app deleted the photo that ${describe(entry)} needs`,
      );
    }
  }

  private checkStrayPhotos() {
    const { now } = this.world;
    for (const photo of this.disk.photos.values()) {
      const since = this.lastNeeded.get(photo);
      if (since === undefined || photo.excused || this.isNeeded(photo)) {
        this.lastNeeded.set(photo, now);
      } else {
        insist(now - since < STRAY_PHOTO_GRACE, () => `${photo.capture} was left behind`);
      }
    }
  }

  private isNeeded({ capture }: PhotoFile) {
    return (
      this.photosInForm.has(capture) ||
      this.ledgers.some(({ entries }) =>
        entries.some((entry) => isPending(entry) && entry.photos.includes(capture)),
      )
    );
  }
}
