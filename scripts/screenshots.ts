/** Makes the README's pictures. Given a folder, it puts every screen there, on every handset. */
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/browser/support/chromium';
import { openHandset, type Handset } from '../e2e/browser/support/courier';
import { buildStage, cameraPictureIn } from '../e2e/browser/support/stage';
import { tour } from '../e2e/browser/support/tour';
import { officeAt } from '../e2e/support/office';
import { listen } from '../server/listen';

const IN_README = ['route-offline', 'card-exchange', 'outcome-photo', 'settlement'];
const FLASH_GONE_MS = 2500;
const SHEET_OPEN_MS = 400;

const SMALL = { language: 'cnr', width: 320, height: 568 } as const;
const EVERY_HANDSET: Record<string, Handset> = {
  large: {},
  'large-200': { textScale: 2 },
  small: SMALL,
  'small-200': { ...SMALL, textScale: 2 },
};

async function main(folder: string | undefined) {
  const site = await buildStage();
  const browser = await chromium.launch(launchOptions(cameraPictureIn(site)));
  const handsets = folder ? EVERY_HANDSET : { '': { options: { deviceScaleFactor: 2 } } };

  for (const [name, handset] of Object.entries(handsets)) {
    const standIn = await listen({ site });
    const courier = await openHandset(browser, standIn.url, handset);
    await courier.launch();
    await tour(courier, officeAt(standIn.url), async (screen) => {
      if (!folder && !IN_README.includes(screen)) return;
      await courier.page.waitForTimeout(folder ? SHEET_OPEN_MS : FLASH_GONE_MS);
      await courier.page.screenshot({
        path: join(folder ?? 'docs/screenshots', name, `${screen}.png`),
      });
    });
    await standIn.close();
  }
  await browser.close();
}

void main(process.argv[2]);
