import { expect, test } from './support/test';

test('a tap on Undo that comes too late opens nothing', async ({ courier }) => {
  const { page } = courier;
  await courier.signIn();
  await courier.startShift();
  await page.clock.install();
  await courier.deliver('Ana Đurović');
  await courier.open('Ana Đurović');
  const undo = await courier.control('Undo').boundingBox();
  if (!undo) throw new Error('Undo is not on screen');

  await page.clock.fastForward(8000);
  await expect(courier.control('Reopen')).toBeVisible();
  for (const y of [undo.y + 1, undo.y + undo.height - 1]) {
    await page.mouse.click(undo.x + undo.width / 2, y);
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await courier.tap('Reopen');
  await expect(page.getByRole('dialog', { name: 'Reopen' })).toBeVisible();
});
