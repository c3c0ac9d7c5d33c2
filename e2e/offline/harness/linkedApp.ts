/// <reference types="jest" />
import { randomUUID } from 'node:crypto';
import { createApp } from '../../../server/app';
import { demoPlatform, type DemoOptions } from '../../../server/demo/companies';
import { startShift } from '../../../src/store/commands/day';
import { App } from './app';
import { LinkedPhone } from './linkedPhone';

/** A signed-in app and a stand-in of its own, on one virtual clock. The link starts out perfect. */
export async function linkedApp(options: DemoOptions, name = 'courier') {
  const phone = new LinkedPhone((request) => standIn.fetch(request));
  const platform = demoPlatform({ now: () => phone.clock.now(), newId: randomUUID }, options);
  const standIn = createApp(platform);
  const app = new App(phone);
  await app.relaunch();
  await app.signIn(name);

  /** Resolves to the seconds that it took, or to Infinity if it did not happen in time. */
  async function secondsUntil(isSo: () => unknown, limit: number) {
    for (let seconds = 0; seconds <= limit; seconds++) {
      if (isSo()) return seconds;
      await app.wait(1);
    }
    return Infinity;
  }
  return { app, phone, platform, secondsUntil };
}

export type Linked = Awaited<ReturnType<typeof linkedApp>>;

export async function linkedShift(routeSize: number) {
  const linked = await linkedApp({ routeSize });
  await linked.app.run(startShift());
  return linked;
}
