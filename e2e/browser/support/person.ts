import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { afterPaint } from '../../../src/utils/device/afterPaint';
import { cnr } from '../../../src/utils/i18n/cnr';
import { en, type Messages } from '../../../src/utils/i18n/en';
import { openRelay, type Relay } from './relay';

export const TIME_ZONE = 'Europe/Podgorica';

export interface Handset {
  language?: 'en' | 'cnr';
  width?: number;
  height?: number;
  /** The browser's font size against its default. */
  textScale?: number;
  options?: BrowserContextOptions;
}

export type Holder<Role> = new (...args: ConstructorParameters<typeof Person>) => Role;

export async function openHandset<Role extends Person>(
  Holder: Holder<Role>,
  browser: Browser,
  standInUrl: string,
  handset: Handset = {},
) {
  const { language = 'en', width = 390, height = 844, textScale = 1, options } = handset;
  const context = await browser.newContext({
    viewport: { width, height },
    locale: language === 'en' ? 'en-GB' : 'sr-Latn-ME',
    timezoneId: TIME_ZONE,
    permissions: ['camera'],
    ...options,
  });
  const page = await context.newPage();
  // tsx wraps named functions in this helper, which the page would not have.
  await page.addInitScript('globalThis.__name = (value) => value');
  // In a wide window `/` would be the demo's page, with the app in a frame.
  await page.addInitScript(
    "if (location.pathname === '/' && !location.search) history.replaceState(null, '', '?phone')",
  );
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  const relay = await openRelay(standInUrl);
  context.on('close', relay.close);
  return new Holder(page, { en, cnr }[language], relay, standInUrl);
}

/** Works the app as people do: by what the controls are called. */
export class Person {
  constructor(
    readonly page: Page,
    readonly t: Messages,
    readonly relay: Relay,
    readonly standInUrl: string,
  ) {}

  async launch() {
    await this.page.goto(this.relay.url);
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

  async fillSignIn(email = 'courier@example.com', password = 'demo') {
    const words = this.t.signIn;
    await this.field(words.companyCode).fill('demo');
    await this.field(words.email).fill(email);
    await this.field(words.password).fill(password);
  }

  async signIn(email?: string, password?: string) {
    await this.fillSignIn(email, password);
    await this.tap(this.t.signIn.title);
  }

  /** The banner is also absent behind a sheet, and for a frame after its screen is uncovered. */
  async waitUntilSent() {
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
    await this.page.evaluate(`new Promise(${afterPaint})`);
    await expect(this.banner()).toBeHidden({ timeout: 20_000 });
  }

  banner() {
    return this.control(new RegExp(`^${this.t.pending.count(0).replace('0', '\\d+')}`));
  }

  save() {
    return this.tap(new RegExp(`^${this.t.common.save}`));
  }

  back() {
    return this.tap(this.t.common.back);
  }

  async setOffline(offline: boolean) {
    this.relay.setCut(offline);
    await this.page.context().setOffline(offline);
  }
}
