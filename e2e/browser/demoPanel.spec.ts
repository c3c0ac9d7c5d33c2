import { AxeBuilder } from '@axe-core/playwright';
import { chromium, type Page } from '@playwright/test';
import { labelPicture, launchOptions } from './support/chromium';
import { expect, test } from './support/demoTest';
import { cameraPictureIn } from './support/stage';
import { openVisitor, Visitor } from './support/visitor';

const NARROW = { viewport: { width: 390, height: 844 } };
const toCollect = (amount: string) => ({ name: `To collect: ${amount} €` });

async function startShift(visitor: Visitor) {
  await visitor.signInAs('courier');
  await visitor.tap('Start shift');
  await expect(visitor.arrival('Shift started')).toBeVisible();
}

async function violations(page: Page) {
  const found = await new AxeBuilder({ page }).exclude('iframe').analyze();
  return found.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the panel passes axe and fits, wide and narrow', async ({ visitor }) => {
  const { page } = visitor;
  await startShift(visitor);
  expect(await visitor.phone.locator('html').evaluate(() => innerWidth)).toBe(390);
  await page.goto(`${page.url()}demo`);
  await page.getByText('More accounts').click();
  await visitor.signInAs('disabled');
  await expect(page.getByText('This account is disabled')).toBeVisible();
  await visitor.press('Doorstep');
  await visitor.press('Start again');
  for (const width of [1280, 1000, 320]) {
    await page.setViewportSize({ width, height: 720 });
    for (const task of ['Payout', 'New batch']) {
      await visitor.playOffice(task, {});
      expect(await violations(page)).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    }
  }
});

test("the panel works by keyboard, and keeps its keys from the app's scanner", async ({
  visitor,
  office,
}) => {
  const { page, phone } = visitor;
  await expect(visitor.onPhone('Company code')).toBeVisible();
  for (const key of ['Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await visitor.tap(/^Receive/);
  await expect(phone.getByRole('heading', { name: 'Receive' })).toBeVisible();

  await page.getByRole('button', { name: 'New batch' }).press('Enter');
  await page.keyboard.press('Tab');
  await phone
    .locator('input')
    .first()
    .evaluate((input) => input.focus());
  await page.keyboard.type('RB100000041ME', { delay: 60 });
  for (const key of ['Escape', 'Tab', 'Space', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByText(/^Opened/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New batch' })).toBeFocused();
  const { batches, shipments } = await office.arrivals();
  expect([batches.at(-1)?.id, shipments]).toEqual(['RB100000041ME', []]);

  await phone.getByRole('heading', { name: 'Receive' }).click();
  await page.keyboard.type('RB100000042ME\n');
  await expect(visitor.arrival('Received')).toHaveText([/Filip Krivokapić/]);
});

test("Escape is the phone's back button, and only on the phone", async ({ visitor }) => {
  const sheet = visitor.phone.getByRole('dialog');
  await startShift(visitor);
  await visitor.openStop('Ana Đurović');
  await visitor.tap('Delivered');
  await visitor.page.getByRole('button', { name: 'Payout' }).press('Escape');
  await visitor.playOffice('Payout', { Courier: 'Demo Kurir', Amount: '1' });
  await sheet.getByRole('heading').click();
  await visitor.page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
});

test('a slow upload shows its progress, and a cut ends it', async ({ visitor, office }) => {
  await startShift(visitor);
  await visitor.setSignal('Slow');
  await visitor.press('Doorstep');
  await visitor.openStop('Stefan Popović');
  await visitor.fail('Sporo');
  await visitor.tap(/^1 pending/);
  await visitor.tap('Send now');
  await expect(visitor.onPhone(/Sending the photo: [1-9]/)).toBeVisible();
  await visitor.setSignal('No signal');
  await expect(visitor.onPhone('No connection')).toBeVisible();
  expect((await office.arrivals()).photos).toEqual([]);
  await visitor.setSignal('Good');
  await expect(visitor.arrival('Failed').getByRole('img')).toBeVisible();
});

test('a cut ends a request that is on its way', async ({ visitor, office }) => {
  await startShift(visitor);
  await office.do('faults', { path: '/shipments', delayMs: 200_000 });
  const asked = visitor.page.waitForRequest(/\/api\/shipments/);
  await visitor.tap(/^Refresh/);
  await asked;
  const ended = visitor.page.waitForEvent('requestfailed', { timeout: 10_000 });
  await visitor.setSignal('No signal');
  expect((await ended).url()).toContain('/api/shipments');
});

test('a picture from disk is scanned, and another file is named', async ({
  visitor,
  browser,
  standIn,
}) => {
  const picker = visitor.page.locator('[type=file]');
  await startShift(visitor);
  await picker.setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('a') });
  await expect(visitor.page.getByText('a.jpg is not a picture')).toBeVisible();
  const buffer = await labelPicture(browser, standIn.url, 'RB100000002ME');
  await picker.setInputFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
  await visitor.tap('Scan');
  await expect(visitor.phone.getByRole('group', toCollect('35.50'))).toBeVisible();
});

test('a webcam takes over while the scanner is open, and its absence is told', async ({
  visitor,
  standIn,
}) => {
  await startShift(visitor);
  await visitor.tap('Scan');
  await visitor.press('Webcam');
  await expect(visitor.page.getByText('The webcam could not be opened')).toBeVisible();
  await visitor.holdUpLabel('RB100000002ME');
  await expect(visitor.phone.getByRole('group', toCollect('35.50'))).toBeVisible();

  const picture = cameraPictureIn(process.env.PREVIEW_SITE ?? '');
  const browser = await chromium.launch(launchOptions(picture));
  const withWebcam = await openVisitor(browser, standIn.url, { permissions: ['camera'] });
  await withWebcam.signInAs('courier');
  await withWebcam.tap('Scan');
  await expect(withWebcam.phone.locator('video')).toHaveJSProperty('videoHeight', 1600);
  await withWebcam.press('Webcam');
  await expect(withWebcam.phone.getByRole('group', toCollect('20.00'))).toBeVisible();
  await browser.close();
});

test("users' text stays text", async ({ visitor, standIn }) => {
  const markup = '<img src=x onerror=alert(1)></article>]]> &amp; *Co*';
  const { page } = visitor;
  Object.assign(standIn.platform.shipments.get('shipment-6') ?? {}, { recipientName: markup });
  await startShift(visitor);
  await visitor.holdUpLabel('RB100000006ME');
  await visitor.tap('Scan');
  await visitor.fail(markup);
  await visitor.tap('Settlement');
  await expect(visitor.arrival(`Failed · ${markup}`)).toContainText(`Not at home · ${markup}`);
  await visitor.press('Assign');
  await expect(page.getByLabel('Parcel')).toContainText(markup);
  await expect(page.locator('img[src=x]')).toHaveCount(0);
});

test('a narrow screen goes to the panel and back, or keeps it in a second tab', async ({
  browser,
  standIn,
}) => {
  const visitor = await openVisitor(browser, standIn.url, NARROW);
  const { page } = visitor;
  const toPanel = page.getByRole('link', { name: /^Demo panel/ });
  await toPanel.click();
  await visitor.signInAs('courier');
  await visitor.press('Next label');
  await expect(page.getByAltText(/RB100000001ME/)).toBeVisible();
  await page.goBack();
  await visitor.press('Start shift');
  const [app, strip] = [await page.getByRole('main').boundingBox(), await toPanel.boundingBox()];
  expect([app?.y, app?.height, strip?.y]).toEqual([0, 796, 796]);
  await visitor.press('Scan');
  await expect(page.getByRole('group', toCollect('20.00'))).toBeVisible();

  const second = new Visitor(await page.context().newPage());
  await second.page.goto(`${standIn.url}/demo`);
  await expect(second.arrival('Shift started')).toBeVisible();
  await second.signInAs('operator');
  await expect(page.getByRole('heading', { name: 'Warehouse' })).toBeVisible();
  await second.setSignal('No signal');
  await expect(toPanel).toContainText('No signal');
  await second.signInAs('route');
  await expect(second.page.getByText('Connect to sign in')).toBeVisible();
  await page.context().close();
});
