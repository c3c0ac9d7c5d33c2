import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { TIME_ZONE } from './person';

/** Someone who opens the demo in a browser, with no permission granted. */
export async function openVisitor(browser: Browser, url: string, options?: BrowserContextOptions) {
  const context = await browser.newContext({
    viewport: { width: 1280, height: 720 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    ...options,
  });
  const page = await context.newPage();
  await page.goto(url);
  return new Visitor(page);
}

/** Works the demo's panel, and the phone in its frame. */
export class Visitor {
  readonly phone;

  constructor(readonly page: Page) {
    this.phone = page.frameLocator('iframe');
  }

  card(name: string) {
    return this.page.getByRole('region', { name, exact: true });
  }

  press(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  signInAs(name: string) {
    return this.press(new RegExp(` ${name}@example.com$`));
  }

  setSignal(name: 'Good' | 'Slow' | 'No signal') {
    return this.page.getByRole('radio', { name }).check();
  }

  async holdUpLabel(number: string) {
    await this.page.getByLabel('Label to hold up').selectOption(number);
    await expect(this.page.getByAltText(`In front of the camera: ${number}`)).toBeVisible();
  }

  /** Fills one of the office's forms by its labels and sends it. An option is found by a part of its text. */
  async playOffice(task: string, entries: Record<string, string | true>) {
    const opener = this.card('Play the office').getByRole('button', { name: task, exact: true });
    if ((await opener.getAttribute('aria-expanded')) === 'false') await opener.click();
    const form = this.page.getByRole('form', { name: task });
    for (const [label, entry] of Object.entries(entries)) {
      const field = form.getByLabel(label);
      if (entry === true) await field.check();
      else if (await field.evaluate(({ tagName }) => tagName === 'INPUT')) await field.fill(entry);
      else {
        const option = field.locator('option', { hasText: entry });
        await field.selectOption(await option.getAttribute('value'));
      }
    }
    await form.getByRole('button').click();
  }

  arrival(text: string | RegExp) {
    return this.page.getByRole('log').getByRole('article').filter({ hasText: text });
  }

  tap(name: string | RegExp, role: 'button' | 'radio' = 'button') {
    return this.phone.getByRole(role, { name, exact: true }).last().click();
  }

  onPhone(text: string | RegExp) {
    return this.phone.getByText(text).filter({ visible: true }).first();
  }

  async openStop(recipient: string) {
    await this.phone.getByLabel('Search', { exact: true }).fill(recipient);
    await this.tap(new RegExp(`^${recipient}`));
  }

  /** From a stop's card, with whatever is in front of the camera. */
  async fail(note: string) {
    await this.tap('Failed');
    await this.tap('Not at home', 'radio');
    await this.phone.getByLabel('Note (optional)').fill(note);
    await this.tap('Take photo');
    await this.phone.getByRole('dialog', { name: 'Photo' }).getByLabel('Take photo').click();
    await expect(this.phone.getByRole('img', { name: 'Photo attached' })).toBeVisible();
    await this.tap(/^Save/);
  }

  async deliver() {
    await this.tap('Delivered');
    await this.tap(/^Save/);
  }
}
