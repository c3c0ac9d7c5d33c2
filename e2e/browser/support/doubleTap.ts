import type { Locator } from '@playwright/test';

/** Timed inside the page, so that a slow machine cannot stretch the gap past the app's own timer. */
export const doubleTap = (control: Locator) =>
  control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tap = () =>
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
    tap();
    await new Promise((resolve) => setTimeout(resolve, 300));
    tap();
  });
