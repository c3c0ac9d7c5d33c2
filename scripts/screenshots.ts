/** Makes the README's pictures. Given a folder, it puts every screen there, on every handset. */
import { join } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { launchOptions } from '../e2e/browser/support/chromium';
import { booksTour } from '../e2e/browser/support/booksTour';
import { Courier } from '../e2e/browser/support/courier';
import { courierTour } from '../e2e/browser/support/courierTour';
import { doorTour } from '../e2e/browser/support/doorTour';
import { mendTour } from '../e2e/browser/support/mendTour';
import { mishapTour } from '../e2e/browser/support/mishapTour';
import { Operator } from '../e2e/browser/support/operator';
import { operatorTour } from '../e2e/browser/support/operatorTour';
import { openHandset, type Handset, type Person } from '../e2e/browser/support/person';
import { buildStage, cameraPictureIn } from '../e2e/browser/support/stage';
import { openVisitor } from '../e2e/browser/support/visitor';
import { officeAt } from '../e2e/support/office';
import { listen } from '../server/listen';

const IN_README = [
  ...['door-route', 'door-card', 'door-change', 'door-settlement'],
  ...['warehouse-offline', 'receive-unknown', 'create', 'batch'],
];
const FLASH_GONE_MS = 2500;
const SHEET_OPEN_MS = 400;

const SMALL = { language: 'cnr', width: 320, height: 568 } as const;
const EVERY_HANDSET: Record<string, Handset> = {
  large: {},
  'large-200': { textScale: 2 },
  small: SMALL,
  'small-200': { ...SMALL, textScale: 2 },
};

/** The demo's page a few stops into a courier's day. */
async function shootDemo(browser: Browser, site: string, folder = 'docs/screenshots') {
  const standIn = await listen({ site });
  const options = { viewport: { width: 1360, height: 820 }, deviceScaleFactor: 2 };
  const visitor = await openVisitor(browser, standIn.url, options);
  await visitor.signInAs('courier');
  await visitor.tap('Start shift');
  await visitor.openStop('Amra Hodžić');
  await visitor.deliver();
  await visitor.press('Doorstep');
  await visitor.openStop('Stefan Popović');
  await visitor.fail('Nobody answers the bell');
  await visitor.holdUpLabel('RB100000001ME');
  await visitor.tap('Scan');
  await visitor.deliver();
  await visitor.arrival('Marko Petrović').waitFor();
  await visitor.page.waitForTimeout(FLASH_GONE_MS);
  await visitor.page.screenshot({ path: join(folder, 'demo.png') });
  await visitor.page.context().close();
  await standIn.close();
}

async function main(folder: string | undefined) {
  const site = await buildStage();
  const browser = await chromium.launch(launchOptions(cameraPictureIn(site)));
  const handsets = folder ? EVERY_HANDSET : { '': { options: { deviceScaleFactor: 2 } } };

  for (const [name, handset] of Object.entries(handsets)) {
    const shoot =
      ({ page }: Person) =>
      async (screen: string) => {
        if (!folder && !IN_README.includes(screen)) return;
        await page.waitForTimeout(folder ? SHEET_OPEN_MS : FLASH_GONE_MS);
        await page.screenshot({ path: join(folder ?? 'docs/screenshots', name, `${screen}.png`) });
      };
    const standIn = await listen({ site });
    const office = officeAt(standIn.url);

    const mishaps: typeof courierTour = (courier, _, visit) =>
      mishapTour(courier, office, standIn, visit);
    const doors: typeof courierTour = (courier, _, visit) => doorTour(courier, visit);
    for (const tour of folder ? [courierTour, doors, booksTour, mendTour, mishaps] : [doors]) {
      const courier = await openHandset(Courier, browser, standIn.url, handset);
      await courier.launch();
      await tour(courier, office, shoot(courier));
      await courier.page.context().close();
      await office.do('reset');
    }

    const operator = await openHandset(Operator, browser, standIn.url, handset);
    await operator.launch();
    await operatorTour(operator, office, shoot(operator));
    await operator.page.context().close();
    await standIn.close();
  }
  await shootDemo(browser, site, folder);
  await browser.close();
}

void main(process.argv[2]);
