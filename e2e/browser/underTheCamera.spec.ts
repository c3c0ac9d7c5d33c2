import type { Page } from '@playwright/test';
import { scanByHand } from './support/handheld';
import type { Handset, Person } from './support/person';
import { expect, test } from './support/test';

const HANDSETS: [name: string, handset: Handset, rows: number][] = [
  ['at 360×640', { width: 360, height: 640 }, 3],
  ['at 360×640 in Montenegrin', { width: 360, height: 640, language: 'cnr' }, 3],
  ['at 320×568 with 200% text', { width: 320, height: 568, textScale: 2 }, 1],
  [
    'at 320×568 with 200% text in Montenegrin',
    { width: 320, height: 568, textScale: 2, language: 'cnr' },
    1,
  ],
];

const PARCELS = ['RB100000041ME', 'RB100000042ME', 'RB100000043ME'];

/** The words of titles and tabs that run over two lines. */
const brokenWords = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[role=heading], [role=radio] [dir=auto]')].flatMap((element) =>
      [...(element.textContent ?? '').matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(element.firstChild as Node, index);
        range.setEnd(element.firstChild as Node, index + word.length);
        return range.getClientRects().length > 1 ? word : [];
      }),
    ),
  );

/** A launch that cannot read the platform puts a notice above the list. */
async function relaunchUnheard({ page }: Person) {
  await page.route('**/api/**', (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
}

for (const [name, handset, rows] of HANDSETS) {
  test.describe(name, () => {
    test.use({ handset: { ...handset, options: { serviceWorkers: 'block' } } });

    async function seesRows({ page }: Person) {
      const all = page
        .getByLabel(/^(.+, )?RB\d+ME[, ]/)
        .and(page.locator(':visible:not([role=status])'));
      await expect(all.nth(rows - 1)).toBeInViewport({ ratio: 0.98 });
      expect(await brokenWords(page)).toEqual([]);
    }

    test('the camera gives way in Receive', async ({ operator, operator: { page, t } }) => {
      await operator.signIn();
      await operator.start(t.receive.title);
      const tabs = page.getByRole('radiogroup');
      const before = await tabs.boundingBox();
      await scanByHand(page, PARCELS);
      await expect(operator.count(t.receive.counts.received, 3)).toBeVisible();
      await expect(page.locator('[aria-live]', { hasText: /^\p{L}+$/u })).toBeVisible();
      expect(await tabs.boundingBox(), 'the city moves nothing').toEqual(before);
      await seesRows(operator);
    });

    test('a denied camera and unknown codes leave room too', async ({
      operator,
      operator: { page, t },
    }) => {
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
          Promise.reject(new DOMException('', 'NotAllowedError'));
      });
      await operator.signIn();
      await operator.start(t.receive.title);
      await expect(page.getByRole('alert')).toBeInViewport();
      await scanByHand(page, ['RB100000041ME', 'RB100000098ME', 'RB100000099ME']);
      await expect(operator.count(t.receive.counts.flagged, 2)).toBeVisible();
      await seesRows(operator);
    });

    test('the camera gives way in a batch', async ({ operator, operator: { page, t } }) => {
      await operator.signIn();
      const open = async (scanned: number) => {
        await operator.tap(new RegExp(`^${t.intake.batch('PG-1001')}, `));
        await operator.tap(`${t.intake.counts.scanned} ${scanned}`, 'radio');
      };
      await open(0);
      await scanByHand(page, PARCELS);
      await expect(operator.count(t.intake.counts.scanned, 3)).toBeVisible();
      await seesRows(operator);
      await relaunchUnheard(operator);
      await open(3);
      await expect(page.getByRole('alert')).toBeInViewport();
      await seesRows(operator);
    });

    test('the camera gives way in the van check', async ({ courier, courier: { t } }) => {
      await courier.signIn();
      const open = () => courier.tap(new RegExp(`^${t.van.title}`));
      await open();
      await expect(courier.control(`${t.van.counts.found} 1`, 'radio')).toBeVisible({
        timeout: 60_000,
      });
      await seesRows(courier);
      await relaunchUnheard(courier);
      await open();
      await expect(courier.page.getByRole('alert')).toBeInViewport();
      await seesRows(courier);
    });
  });
}
