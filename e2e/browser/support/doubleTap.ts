import type { Locator } from '@playwright/test';

/**
 * Two real taps a few pixels apart. The second is sent without waiting for the first to be handled,
 * so that a slow machine cannot stretch the gap past the app's own timer.
 */
export async function doubleTap(control: Locator) {
  await control.click({ trial: true });
  const box = await control.boundingBox();
  if (!box) throw new Error('The control is not on screen');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const page = control.page();
  await Promise.all([
    page.mouse.click(x, y),
    page.waitForTimeout(200).then(() => page.mouse.click(x + 6, y - 4)),
  ]);
}
