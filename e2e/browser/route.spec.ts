import type { Locator } from '@playwright/test';
import { expect, test } from './support/test';

async function edges(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('It is not on screen');
  return { top: box.y, bottom: box.y + box.height };
}

const SIZES = [
  { width: 390, height: 844, stops: 6 },
  { width: 360, height: 640, stops: 4 },
];

for (const { stops, ...handset } of SIZES) {
  test.describe(`on ${handset.width}×${handset.height}`, () => {
    test.use({ handset });

    for (const email of ['courier@example.com', 'route@example.com']) {
      test(`${stops} stops of ${email} are wholly in view, and the banner moves none`, async ({
        courier,
      }) => {
        await courier.signIn(email);
        await courier.startShift();
        const last = courier.drawnRows().nth(stops - 1);
        await expect(last).toBeInViewport({ ratio: 1 });
        const before = await edges(last);

        await courier.deliver(email.startsWith('route') ? 'Nikša Velašević' : 'Stefan Popović');
        await expect(courier.banner()).toBeVisible();
        await expect(last).toBeInViewport({ ratio: 1 });
        expect(await edges(last)).toEqual(before);
      });
    }
  });
}

test('Undo stands clear of the place where Save was', async ({ courier }) => {
  await courier.signIn();
  await courier.startShift();
  await courier.open('Amra Hodžić');
  await courier.tap('Delivered');
  await courier.control(/^Save/).click({ trial: true });
  const save = await edges(courier.control(/^Save/));
  await courier.save();
  expect((await edges(courier.control('Undo'))).bottom).toBeLessThan(save.top);
});

test.describe('on 320×568 with 200% text', () => {
  test.use({ handset: { language: 'cnr', width: 320, height: 568, textScale: 2 } });

  test.beforeEach(async ({ courier, office }) => {
    await courier.signIn();
    await courier.startShift();
    await office.do('assign', { trackingNumber: 'RB100000031ME' });
    await courier.tap(new RegExp(`^${courier.t.common.refresh}`));
    await expect(courier.text(courier.t.changes.count(1))).toBeVisible();
  });

  test('the only search result is in view, also while there is a notice', async ({ courier }) => {
    await courier.field(courier.t.route.search).fill('djurovic');
    await expect(courier.control(/^Ana Đurović/)).toBeInViewport({ ratio: 1 });
  });

  test('after Save the next stop is in view, and the bar does not cover it', async ({
    courier,
  }) => {
    await courier.deliver('Ana Đurović');
    await expect(courier.nextStop()).toBeInViewport({ ratio: 1 });
    const bar = await edges(courier.control(courier.t.route.undo));
    expect((await edges(courier.nextStop())).bottom).toBeLessThanOrEqual(bar.top);
  });
});
