import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Handset } from './support/person';
import { expect, test } from './support/test';
import { booksTour } from './support/booksTour';
import { courierTour } from './support/courierTour';
import { doorTour } from './support/doorTour';
import { mendTour } from './support/mendTour';
import { mishapTour } from './support/mishapTour';
import { operatorTour } from './support/operatorTour';

const HANDSETS: Record<string, Handset> = {
  'in English at 390×844': {},
  'in Montenegrin at 320×568 with 200% text': {
    language: 'cnr',
    width: 320,
    height: 568,
    textScale: 2,
  },
};

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Controls too small for a thumb, and text that runs off the side of the screen. */
const misfits = (page: Page) =>
  page.evaluate(() => {
    const reachable = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
      );
    const small = reachable(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch]',
    ).filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48);
    const cut = reachable('[dir=auto]:not([role=radio] *)').filter(
      (text) => text.getBoundingClientRect().right > innerWidth + 1,
    );
    return [...small, ...cut].map((element) => element.ariaLabel ?? element.textContent);
  });

const inspect = (page: Page) => async (screen: string) => {
  expect.soft(await seriousViolations(page), screen).toEqual([]);
  expect.soft(await misfits(page), screen).toEqual([]);
};

for (const [name, handset] of Object.entries(HANDSETS)) {
  test.describe(name, () => {
    test.use({ handset });

    test("a courier's every screen is accessible and fits", ({ courier, office }) =>
      courierTour(courier, office, inspect(courier.page)));

    test('a door with several parcels is accessible and fits', ({ courier }) =>
      doorTour(courier, inspect(courier.page)));

    test("a courier's books are accessible and fit", ({ courier, office }) =>
      booksTour(courier, office, inspect(courier.page)));

    test('reopening an outcome is accessible and fits', ({ courier, office }) =>
      mendTour(courier, office, inspect(courier.page)));

    test('every notice and pending row is accessible and fits', ({ courier, office, standIn }) =>
      mishapTour(courier, office, standIn, inspect(courier.page)));

    test("an operator's every screen is accessible and fits", ({ operator, office }) =>
      operatorTour(operator, office, inspect(operator.page)));
  });
}
