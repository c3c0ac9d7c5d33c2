import { doubleTap } from './support/doubleTap';
import { expect, test } from './support/test';

for (const [name, handset] of Object.entries({ phone: {}, 'wide window': { width: 1200 } })) {
  test.describe(`in a ${name}`, () => {
    test.use({ handset });

    test('a double tap never falls through to the next screen', async ({ courier, office }) => {
      const heading = (name: string) => courier.page.getByRole('heading', { name, exact: true });
      await courier.signIn();
      await doubleTap(courier.control('Start shift'));
      await courier.waitUntilSent();
      await expect(heading('Route')).toBeVisible();

      await courier.tap('Expenses');
      await courier.tap('Add expense');
      await courier.tap('Fuel', 'radio');
      await courier.field('Amount').fill('3');
      await doubleTap(courier.control('Save'));
      await expect(courier.figure('Total', '3.00\u00a0€')).toBeVisible();
      await expect(heading('Add expense')).toBeHidden();
      await courier.back();

      await courier.open('Ana Đurović');
      await doubleTap(courier.control('Delivered'));
      await doubleTap(courier.control(/^Save/));
      await courier.clearSearch();
      await expect(heading('Route')).toBeVisible();

      await courier.waitUntilSent();
      await courier.tap('Settlement');
      await doubleTap(courier.control('Submit settlement'));
      await doubleTap(courier.control('Submit'));
      await expect(courier.text('Day closed')).toBeVisible();
      await expect(heading('Settlement')).toBeVisible();
      const { workDays, expenses, events } = await office.arrivals();
      expect([workDays.length, expenses.length, events.length]).toEqual([1, 1, 1]);
    });
  });
}

test('a tap elsewhere, or a key, is not held up by the tap before it', async ({ courier }) => {
  const { page } = courier;
  await courier.signIn();
  await courier.startShift();
  // With time stopped, a tap that had to wait for the shield would never land.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await courier.tap('Expenses');
  await courier.back();
  await courier.control('Expenses').press('Enter');
  await expect(courier.control('Add expense')).toBeVisible();
});
