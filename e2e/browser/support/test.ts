import { test as base, expect } from '@playwright/test';
import { listen, type StandIn } from '../../../server/listen';
import { officeAt, type Office } from '../../support/office';
import { launchOptions } from './chromium';
import { openHandset, type Courier, type Handset } from './courier';
import { cameraPictureIn } from './stage';

interface Fixtures {
  standIn: StandIn;
  office: Office;
  handset: Handset;
  courier: Courier;
}

const site = () => process.env.PREVIEW_SITE ?? '';

/** Each test has a stand-in and a phone of its own, and fails on any error or any other host. */
export const test = base.extend<Fixtures>({
  launchOptions: launchOptions(cameraPictureIn(site())),
  handset: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async standIn({}, use) {
    const standIn = await listen({ site: site() });
    await use(standIn);
    await standIn.close();
  },

  office: ({ standIn }, use) => use(officeAt(standIn.url)),

  async courier({ browser, standIn, handset }, use) {
    const courier = await openHandset(browser, standIn.url, handset);
    const complaints: string[] = [];
    courier.page.on('pageerror', (error) => complaints.push(error.message));
    courier.page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== courier.relay.url) complaints.push(request.url());
    });
    await courier.launch();
    await use(courier);
    expect(complaints).toEqual([]);
    await courier.page.context().close();
  },
});

export { expect };
