import { startShift } from '../../../src/store/commands/day';
import { App } from './app';
import { refuse } from './platform';

export const PART = { codCollected: 1500, note: 'Ostatak sjutra' };

/** The stand-in goes by the real clock, and a real phone's is close to that. */
export async function onShift() {
  const app = await App.signedIn();
  app.phone.clock.now = () => Date.now() + app.phone.clock.elapsed;
  await app.run(startShift());
  return app;
}

/** The request arrives, and neither its answer nor any repeat gets through until it is flagged. */
export async function loseAnswer(app: App, route: string, act: () => Promise<unknown>) {
  app.phone.stall(route, 'reply');
  await act();
  await refuse(route.replace('POST ', ''), 503, 4);
  await app.wait(46);
  expect(app.queue.map(({ state }) => state)).toEqual(['flagged']);
}
