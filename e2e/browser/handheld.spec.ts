import { scanByHand, slowDown } from './support/handheld';
import { expect, test } from './support/test';

const CAUGHT_UP = { timeout: 90_000 };

const rb = (n: number) => `RB1000000${String(n).padStart(2, '0')}ME`;
const run = (from: number, count: number) =>
  Array.from({ length: count }, (_, at) => rb(from + at));

for (const rate of [1, 4]) {
  test(`a typing scanner is heard five times a second, at 1/${rate} of the CPU`, async ({
    operator,
    operator: { page },
  }) => {
    const sent: string[] = [];
    page.on('request', (request) => {
      if (request.url().endsWith('/receive')) sent.push(request.postDataJSON().trackingNumber);
    });
    await operator.signIn();
    await operator.start('Receive');
    await expect(operator.count('All', 0)).toBeVisible();
    await slowDown(page, rate);

    await test.step('with no tap, whatever ends a code', async () => {
      await scanByHand(page, run(41, 10));
      await scanByHand(page, run(60, 10), 'crlf');
      await scanByHand(page, run(70, 10), 'tab');
      await expect(operator.count('All', 30)).toBeVisible(CAUGHT_UP);
    });

    await test.step('after a tab, a sheet and the number field', async () => {
      await operator.tap(/^Flagged/, 'radio');
      await scanByHand(page, [rb(80)]);
      await operator.tap('Clear list');
      await scanByHand(page, [rb(99)]);
      await operator.tap('Close');
      await scanByHand(page, [rb(81)]);
      await operator.field('Enter number').pressSequentially(rb(82));
      await operator.tap('Add');
      await scanByHand(page, [`https://prati.example/p/${rb(83)}`]);
      await expect(operator.count('All', 34)).toBeVisible(CAUGHT_UP);
      await expect.poll(() => sent, CAUGHT_UP).toEqual([...run(41, 10), ...run(60, 24)]);
    });

    await test.step('in a batch, but not into its note', async () => {
      await operator.back();
      await operator.start('Intake control');
      await operator.tap(/^Batch PG-1001, /);
      await expect(operator.count('Scanned', 0)).toBeVisible();
      await scanByHand(page, run(41, 5), 'crlf');
      await expect(operator.count('Scanned', 5)).toBeVisible();
      await operator.tap('Close batch');
      const note = page.getByRole('textbox', { name: /^Note/ });
      await note.pressSequentially('One box is wet');
      await expect(note).toHaveValue('One box is wet');
      await operator.tap('Close');
      await scanByHand(page, [rb(60)]);
      await expect(operator.count('Scanned', 6)).toBeVisible();
    });
  });
}

test('a courier loads the van by hand, and the card is that of the last scan', async ({
  courier,
  courier: { page },
}) => {
  await courier.signIn();
  await courier.tap(/^Van check/);
  await expect(courier.control('Loaded 1', 'radio')).toBeVisible({ timeout: 60_000 });
  await scanByHand(page, run(2, 11));
  await expect(courier.control('Loaded 12', 'radio')).toBeVisible();
  await courier.back();
  await courier.startShift();

  // The camera would open the card of the label that it is looking at.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('No camera'));
  });
  await courier.tap('Scan');
  await expect(courier.text(/^The camera is/)).toBeVisible();
  await scanByHand(page, [rb(2), rb(3), rb(4)], 'crlf');
  await expect(courier.control('Delivered')).toBeVisible();
  await expect(courier.text(rb(4))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
