import { launchOptions } from './chromium';
import { expect, test as base } from './test';
import { openVisitor, type Visitor } from './visitor';

/** A browser with no camera, not even a fake one, on the demo's page. */
export const test = base.extend<{ visitor: Visitor }>({
  launchOptions: { ...launchOptions(), args: [] },

  async visitor({ browser, standIn }, use) {
    const visitor = await openVisitor(browser, standIn.url);
    const errors: string[] = [];
    visitor.page.on('pageerror', (error) => errors.push(error.message));
    await use(visitor);
    expect(errors).toEqual([]);
    await visitor.page.context().close();
  },
});

export { expect };
