import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { cnr } from '../../../src/utils/i18n/cnr';
import { en, type Messages } from '../../../src/utils/i18n/en';
import { openRelay, type Relay } from './relay';

export interface Handset {
  language?: 'en' | 'cnr';
  width?: number;
  height?: number;
  /** The browser's font size against its default. */
  textScale?: number;
  options?: BrowserContextOptions;
}

export async function openHandset(browser: Browser, standInUrl: string, handset: Handset = {}) {
  const { language = 'en', width = 390, height = 844, textScale = 1, options } = handset;
  const context = await browser.newContext({
    viewport: { width, height },
    locale: language === 'en' ? 'en-GB' : 'sr-Latn-ME',
    timezoneId: 'Europe/Podgorica',
    permissions: ['camera'],
    ...options,
  });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  const relay = await openRelay(standInUrl);
  context.on('close', relay.close);
  return new Courier(page, { en, cnr }[language], relay);
}

/** Works the app as a courier does: by what the controls are called. */
export class Courier {
  constructor(
    readonly page: Page,
    readonly t: Messages,
    readonly relay: Relay,
  ) {}

  launch() {
    return this.page.goto(this.relay.url);
  }

  control(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'textbox' = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  tap(name: string | RegExp, role?: 'radio' | 'checkbox') {
    return this.control(name, role).click();
  }

  field(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  figure(label: string, value: string) {
    return this.page.getByRole('group', { name: `${label}: ${value}`, exact: true });
  }

  async signIn(email = 'courier@example.com', password = 'demo') {
    const words = this.t.signIn;
    await this.field(words.companyCode).fill('demo');
    await this.field(words.email).fill(email);
    await this.field(words.password).fill(password);
    await this.tap(words.title);
  }

  async startShift() {
    await this.tap(this.t.openDay.start);
    await expect(this.field(this.t.route.search)).toBeVisible();
    await this.waitUntilSent();
  }

  waitUntilSent() {
    return expect(this.banner()).toBeHidden({ timeout: 20_000 });
  }

  banner() {
    return this.control(new RegExp(`^${this.t.pending.count(0).replace('0', '\\d+')}`));
  }

  /** By search, since the list draws only the rows near the screen. */
  async open(recipient: string) {
    await this.field(this.t.route.search).fill(recipient);
    await this.control(new RegExp(`^${recipient}`))
      .first()
      .click();
  }

  save() {
    return this.tap(new RegExp(`^${this.t.common.save}`));
  }

  back() {
    return this.tap(this.t.common.back);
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

  async setOffline(offline: boolean) {
    this.relay.setCut(offline);
    await this.page.context().setOffline(offline);
  }
}
