import { expect, type Locator } from '@playwright/test';
import { UNDO_WAIT_MS } from '../../../src/utils/domain/queue/retry';
import { Person } from './person';

export class Courier extends Person {
  async startShift() {
    await this.tap(this.t.openDay.start);
    await expect(this.field(this.t.route.search)).toBeVisible();
    await this.waitUntilSent();
  }

  /** By search, since the list draws only the rows near the screen. */
  async open(recipient: string) {
    await this.field(this.t.route.search).fill(recipient);
    await this.control(new RegExp(`^${recipient}`))
      .first()
      .click();
  }

  nextStop() {
    return this.page.getByRole('group', { name: this.t.route.next });
  }

  openNext() {
    return this.nextStop().getByRole('button').first().click();
  }

  /** Later saves can be undone until the returned function is called, however slow the machine. */
  async holdUndoWait() {
    const letPass = await this.page.evaluateHandle((wait) => {
      const { setTimeout } = window;
      const held: (() => void)[] = [];
      const holding = (run: () => void, delay?: number, ...rest: unknown[]) =>
        delay === wait ? void held.push(run) : setTimeout(run, delay, ...rest);
      Object.assign(window, { setTimeout: holding });
      return () => {
        Object.assign(window, { setTimeout });
        held.forEach((run) => run());
      };
    }, UNDO_WAIT_MS);
    return () => letPass.evaluate((run) => run());
  }

  /** The stops that the list has drawn, which are those near the screen. */
  drawnRows() {
    return this.control(/, (Out for delivery|Delivered)/);
  }

  /** Scrolls down as the list draws, until the row is on the screen. */
  async scrollTo(row: Locator) {
    const lastDrawn = this.drawnRows().last();
    const next = row.or(lastDrawn).first();
    await expect(async () => {
      await next.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
      // Until more is drawn below, the scroll is at its end, and moves with any row's height.
      await expect(lastDrawn).not.toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  }

  /** Save clears the search too, so there may be nothing left to clear. */
  async clearSearch() {
    await this.field(this.t.route.search).fill('');
    await this.field(this.t.route.search).blur();
  }

  async deliver(recipient: string) {
    await this.open(recipient);
    await this.tap(this.t.status.delivered);
    await this.save();
    await expect(this.field(this.t.route.search)).toHaveValue('');
  }

  async takePhoto() {
    await this.tap(this.t.camera.take);
    await this.page
      .getByRole('dialog', { name: this.t.camera.photo })
      .getByRole('button', { name: this.t.camera.take })
      .click();
    await expect(this.page.getByRole('img', { name: this.t.camera.attached })).toBeVisible();
  }
}
