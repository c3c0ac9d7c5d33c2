import type { Page } from '@playwright/test';
import { listen, listenWith, type StandIn } from '../../server/listen';
import { createProxy } from '../../server/proxy';
import { Courier } from './support/courier';
import { expect, test } from './support/demoTest';
import { openHandset } from './support/person';
import { openVisitor } from './support/visitor';

const AFRESH = 'the phone has started afresh';
const site = () => process.env.PREVIEW_SITE ?? '';
const listenAgain = ({ url }: StandIn) => listen({ site: site(), port: Number(new URL(url).port) });

const storedKeys = (page: Page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open('uruceno');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const reading = opening.result.transaction('entries').objectStore('entries').getAllKeys();
    await new Promise((resolve) => (reading.onsuccess = resolve));
    return (reading.result as string[]).filter((key) => key !== 'log');
  });

async function deliverOne(courier: Courier) {
  await courier.signIn();
  await courier.startShift();
  await courier.deliver('Ana Đurović');
}

async function expectAfresh(courier: Courier) {
  await expect(courier.text(AFRESH)).toBeVisible();
  await expect(courier.field('Email')).toHaveValue('');
  expect(await storedKeys(courier.page)).toEqual([]);
}

test('Start again empties the office and the phone', async ({ visitor, office }) => {
  await visitor.signInAs('courier');
  await visitor.tap('Start shift');
  await expect(visitor.arrival('Shift started')).toBeVisible();
  await visitor.setSignal('No signal');
  await visitor.press('Doorstep');
  await visitor.openStop('Stefan Popović');
  await visitor.fail('Niko');
  await visitor.press('Start again');
  await visitor.press('Erase');

  await expect(visitor.page.getByText(AFRESH)).toBeVisible();
  await expect(visitor.page.getByRole('radio', { name: 'Good' })).toBeChecked();
  await expect(visitor.arrival(/./)).toHaveCount(0);
  expect(await storedKeys(visitor.page)).toEqual([]);
  const photos = () => caches.open('uruceno.photos.demo.courier').then((album) => album.keys());
  expect(await visitor.page.evaluate(photos)).toEqual([]);
  await visitor.signInAs('courier');
  await expect(visitor.onPhone('Start shift')).toBeVisible();
  expect((await office.arrivals()).events).toEqual([]);
});

test('the open demo waits while the stand-in is away, and follows its restart', async ({
  browser,
}) => {
  const first = await listen({ site: site() });
  const visitor = await openVisitor(browser, first.url);
  await visitor.signInAs('courier');
  await visitor.tap('Start shift');
  await first.close();
  await expect(visitor.page.getByText('The demo office is not answering')).toBeVisible();
  expect(await storedKeys(visitor.page)).toContain('account');

  const second = await listenAgain(first);
  await expect(visitor.page.getByText(AFRESH)).toBeVisible();
  await expect(visitor.onPhone('Company code')).toBeVisible();
  await visitor.page.context().close();
  await second.close();
});

test('a phone alone starts afresh at load, and at its next request', async ({
  courier,
  office,
}) => {
  await courier.signIn();
  await courier.startShift();
  await courier.page.goto('about:blank');
  await office.do('reset');
  await courier.launch();
  await expectAfresh(courier);
  await courier.tap('Got it');

  await courier.signIn();
  await courier.startShift();
  await courier.setOffline(true);
  await office.do('reset');
  await courier.setOffline(false);
  await expectAfresh(courier);
});

test('a restore, a reload and a page cached in an earlier run clear nothing', async ({
  courier,
  office,
}) => {
  await courier.page.evaluate(() => navigator.serviceWorker.ready);
  await office.do('reset');
  await office.do('backup');
  await deliverOne(courier);
  await courier.setOffline(true);
  await courier.page.reload();
  await expect(courier.text('35.50 € collected')).toBeVisible();

  await office.do('restore');
  await courier.setOffline(false);
  await courier.page.reload();
  await expect(courier.text('35.50 € collected')).toBeVisible();
  await expect(courier.text(AFRESH)).toBeHidden();
});

test("of data with no run, as 0.4.0 left it, only the demo accounts' goes", async ({
  courier,
  standIn,
}) => {
  const stranger = standIn.platform.accounts.find(({ user }) => user.id === 'courier2');
  Object.assign(stranger?.user ?? {}, { companyId: 'firm' });
  await deliverOne(courier);
  await courier.page.evaluate(() =>
    localStorage.setItem('uruceno.demo.signInAs', '"courier2@example.com"'),
  );
  await courier.page.reload();
  await courier.tap('Start shift');
  await courier.waitUntilSent();

  await courier.page.evaluate(() => localStorage.removeItem('uruceno.demo.dataRun'));
  await courier.page.reload();
  await expect(courier.text(AFRESH)).toBeVisible();
  await expect(courier.page.getByRole('heading', { name: 'Route' })).toBeVisible();
  const owners = (await storedKeys(courier.page)).map((key) => key.split('/')[0]);
  expect([...new Set(owners)]).toEqual(['account', 'firm.courier2']);
});

test('a preview in front of another platform has no panel, and keeps its data', async ({
  browser,
  standIn,
  office,
}) => {
  const preview = await listenWith(createProxy(`${standIn.url}/api`), { site: site() });
  const visitor = await openVisitor(browser, preview.url);
  await expect(visitor.page.getByLabel('Company code')).toBeVisible();
  await expect(visitor.page.locator('iframe, a')).toHaveCount(0);
  expect((await fetch(`${preview.url}/demo`)).status).toBe(404);

  const courier = await openHandset(Courier, browser, preview.url);
  await courier.launch();
  await deliverOne(courier);
  await office.do('reset');
  await courier.page.reload();
  await expect(courier.text('Your session has expired')).toBeVisible();
  await courier.signIn();
  await expect(courier.text('35.50 € collected')).toBeVisible();
  await Promise.all([visitor, courier].map(({ page }) => page.context().close()));
  await preview.close();
});

test("another site's page cannot work the office", async ({
  visitor: { page },
  standIn,
  office,
}) => {
  const other = await listen();
  await page.goto(`${other.url}/labels`);
  const answered = page.waitForEvent('requestfailed');
  await page.evaluate(async (url) => {
    const body = '{"id": "X", "expectedTrackingNumbers": []}';
    await Promise.allSettled([fetch(url, { method: 'POST', mode: 'no-cors', body })]);
  }, `${standIn.url}/api/office/batches`);
  expect((await answered).url()).toContain('/api/office/batches');
  expect((await office.arrivals()).batches.map(({ id }) => id)).not.toContain('X');
  await other.close();
});
