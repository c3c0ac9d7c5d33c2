import { expect } from '@playwright/test';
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

  clearSearch() {
    return this.tap(this.t.route.clearSearch);
  }

  async deliver(recipient: string) {
    await this.open(recipient);
    await this.tap(this.t.status.delivered);
    await this.save();
    await this.clearSearch();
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
