import { test as base, expect } from '@playwright/test';
import { listen, type StandIn } from '../../../server/listen';
import { officeAt, type Office } from '../../support/office';
import { launchOptions } from './chromium';
import { Courier } from './courier';
import { Operator } from './operator';
import { openHandset, type Handset, type Person } from './person';
import { cameraPictureIn } from './stage';

interface Fixtures {
  standIn: StandIn;
  office: Office;
  handset: Handset;
  courier: Courier;
  operator: Operator;
}

const site = () => process.env.PREVIEW_SITE ?? '';

async function watch<Role extends Person>(person: Role, use: (person: Role) => Promise<void>) {
  const complaints: string[] = [];
  person.page.on('pageerror', (error) => complaints.push(error.message));
  person.page.context().on('request', (request) => {
    if (new URL(request.url()).origin !== person.relay.url) complaints.push(request.url());
  });
  await person.launch();
  await use(person);
  expect(complaints).toEqual([]);
  await person.page.context().close();
}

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
    await watch(await openHandset(Courier, browser, standIn.url, handset), use);
  },

  async operator({ browser, standIn, handset }, use) {
    await watch(await openHandset(Operator, browser, standIn.url, handset), use);
  },
});

export { expect };
