import { expect } from '@playwright/test';
import { labelPicture } from './chromium';
import { installLens } from './lens';
import { Person } from './person';

export class Operator extends Person {
  override async launch() {
    await this.page.addInitScript(installLens);
    await super.launch();
  }

  override signIn(email = 'operator@example.com') {
    return super.signIn(email);
  }

  /** One of the jobs on Warehouse Home. */
  start(job: string) {
    return this.tap(new RegExp(`^${job}, `));
  }

  /** Holds a real picture of this parcel's label in front of the camera. */
  async hold(trackingNumber: string) {
    const browser = this.page.context().browser();
    if (!browser) throw new Error('The browser is closed');
    const picture = await labelPicture(browser, this.standInUrl, trackingNumber);
    await this.page.evaluate((base64) => holdUp(base64), picture.toString('base64'));
  }

  putDown() {
    return this.page.evaluate(() => holdUp(null));
  }

  verdict(title: string, trackingNumber: string) {
    return this.page.getByRole('status', { name: `${title}, ${trackingNumber}`, exact: true });
  }

  async scan(trackingNumber: string, verdict: string) {
    await this.hold(trackingNumber);
    await expect(this.verdict(verdict, trackingNumber)).toBeVisible({ timeout: 60_000 });
    await this.putDown();
  }

  async enter(trackingNumber: string) {
    await this.field(this.t.form.enterNumber).fill(trackingNumber);
    await this.tap(this.t.warehouse.add);
  }

  count(name: string, count: number) {
    return this.control(`${name} ${count}`, 'radio');
  }

  row(label: string | RegExp) {
    return this.page.getByRole('group', { name: label, exact: true }).or(this.control(label));
  }

  shoot() {
    return this.tap(this.t.camera.take);
  }
}
