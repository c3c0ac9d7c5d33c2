import { reachMidday } from '../support/midday';
import type { Courier } from './support/courier';
import { doubleTap } from './support/doubleTap';
import { expect, test } from './support/test';

test.use({ handset: { width: 320, height: 568 } });

// The list draws in batches, and nothing tells that the last one is over.
const letListDraw = ({ page }: Courier) => page.waitForTimeout(900);

test.describe('far down a long route', () => {
  const stop = /^Ivana Kovačević/;

  test.beforeEach(async ({ courier, office }) => {
    await office.do('reset', { routeSize: 90 });
    await courier.signIn();
    await courier.startShift();
    await courier.scrollTo(courier.control(stop));
  });

  test('a delivery takes three taps, and the next stop is then in view', async ({ courier }) => {
    await courier.tap(stop);
    await courier.tap('Delivered');
    await courier.tap('Save 48.90 €');
    await expect(courier.text('Delivered · Ivana Kovačević')).toBeVisible();
    await letListDraw(courier);
    await expect(courier.page.getByRole('group', { name: 'Next stop' })).toBeInViewport({
      ratio: 1,
    });
  });

  test('a stop tapped in mid-scroll is still there on coming back', async ({ courier }) => {
    const row = courier.control(stop);
    await row.evaluate((element: HTMLElement) => {
      element.scrollIntoView({ block: 'start' });
      element.click();
    });
    await letListDraw(courier);
    await courier.back();
    await letListDraw(courier);
    await expect(row).toBeInViewport();
  });
});

test.describe('on a tall phone', () => {
  test.use({ handset: {} });

  test('searching and filtering a long route draw only the rows near the screen', async ({
    courier,
    office,
    standIn,
  }) => {
    async function expectFewRows() {
      await letListDraw(courier);
      expect(await courier.drawnRows().count()).toBeLessThan(60);
    }

    await office.do('reset', { routeSize: 150, seed: 3 });
    await courier.signIn();
    await courier.startShift();
    reachMidday(standIn.platform);
    await courier.tap(/^Refresh/);
    for (const query of ['jovan', '0670']) {
      await courier.field('Search').fill(query);
      await expectFewRows();
      await courier.clearSearch();
      await expectFewRows();
      for (const filter of [/^Delivered/, /^To deliver/, /^All/]) {
        await courier.tap(filter, 'radio');
        await expectFewRows();
      }
    }
  });
});

test('when the keyboard takes half the screen, the field and Save stay in sight', async ({
  courier,
}) => {
  await courier.signIn();
  await courier.startShift();
  await courier.open('Ana Đurović');
  await courier.tap('Delivered');
  const note = courier.field('Note (optional)');
  await note.click();
  await courier.page.setViewportSize({ width: 320, height: 310 });
  await expect(note).toBeInViewport({ ratio: 1 });
  await expect(courier.control(/^Save/)).toBeInViewport({ ratio: 1 });
});

test('a refused Save scrolls to the field at fault', async ({ courier }) => {
  await courier.signIn();
  await courier.startShift();
  await courier.open('Ana Đurović');
  await courier.tap('Failed');
  await courier.tap('Other', 'radio');
  await courier.takePhoto();
  await courier.save();
  await expect(courier.text('Say what happened.')).toBeInViewport({ ratio: 1 });
});

test('a double tap never reaches the Save that its first half reveals', async ({
  courier,
  office,
}) => {
  await courier.signIn();
  await courier.startShift();
  await courier.open('Ana Đurović');
  await doubleTap(courier.control('Delivered'));
  await courier.tap('Close');
  await courier.back();

  await courier.tap('Expenses');
  await courier.tap('Add expense');
  await courier.tap('Fuel', 'radio');
  await courier.field('Amount').fill('3');
  await courier.back();
  await courier.control('Keep editing').click({ trial: true });
  await doubleTap(courier.control('Keep editing'));
  await courier.field('Amount').click();
  expect(await office.arrivals()).toMatchObject({ events: [], expenses: [] });
});

test("a recipient's text stays text, in the app and on the labels page", async ({
  courier,
  standIn,
}) => {
  const name = '<img src=x onerror=alert(1)> & Co';
  const shipment = standIn.platform.shipments.get('shipment-9');
  Object.assign(shipment ?? {}, { recipientName: name });
  await courier.signIn();
  await courier.startShift();
  await expect(courier.text(name)).toBeVisible();
  await courier.page.goto(`${courier.relay.url}/labels`);
  await expect(courier.text(name)).toBeVisible();
});

test('a second tab takes over, so that two never write one queue', async ({ courier }) => {
  await courier.signIn();
  await courier.startShift();
  const second = await courier.page.context().newPage();
  await second.goto(courier.relay.url);
  await expect(second.getByRole('heading', { name: 'Route' })).toBeVisible();
  await expect(courier.text('open in another tab')).toBeVisible();
});
