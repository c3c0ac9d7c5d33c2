import { credentials } from '../support/wire/client';
import { startShift } from '../../src/store/commands/day';
import { signIn, signOut } from '../../src/store/commands/session';
import { App } from './harness/app';
import {
  arrivals,
  office,
  refuse,
  SEND_EVENT,
  stopsReported,
  useStandIn,
} from './harness/platform';

useStandIn();

let app: App;

test('an account that turns out to be disabled at sign-in is still that after a restart', async () => {
  app = await App.onShift();
  await office('expire-tokens');
  await app.retry();
  await office('faults', { path: '/auth/sign-in', status: 403 });
  expect(await app.signIn('courier')).toBe('disabled');
  await app.relaunch();
  expect(app.state.session.ended).toBe('disabled');
  expect([await app.signIn('courier'), app.state.session.ended]).toEqual([null, null]);
});

describe('signing in', () => {
  beforeEach(async () => {
    app = new App();
    await app.relaunch();
  });

  test.each([
    [{ companyCode: ' De mo ', email: 'Courier@Example.com\u00a0' }, null],
    [{ password: 'wrong' }, 'wrongCredentials'],
    [{ email: 'disabled@example.com' }, 'disabled'],
  ])('with %j gives the problem %s', async (typed, problem) => {
    expect(await app.run(signIn({ ...credentials('courier'), ...typed }))).toBe(problem);
    expect(app.day.shipments.size).toBe(problem ? 0 : 12);
  });

  test('needs a connection the first time, and never at a later launch', async () => {
    app.goOffline();
    expect(await app.signIn('courier')).toBe('offline');
    await app.goOnline();
    await app.signIn('courier');
    app.goOffline();
    await app.relaunch();
    expect(app.state.session).toMatchObject({ account: { user: { id: 'courier' } }, ended: null });
    expect([app.day.shipments.size, app.state.sync.problem]).toEqual([12, { fault: 'offline' }]);
  });

  test.each([
    ['operator', ['GET /intake-batches'], { shipments: 0, batches: 2 }],
    [
      'courier',
      ['GET /workdays/current', 'GET /shipments', 'GET /settlements'],
      { shipments: 12, batches: 0 },
    ],
  ])("as the %s never asks for the other role's records", async (name, reads, held) => {
    expect(await app.signIn(name)).toBeNull();
    await app.retry();
    await app.wait(600);
    await app.relaunch();
    const routes = new Set(app.phone.attempts.map(({ route }) => route));
    expect([...routes]).toEqual(['POST /auth/sign-in', ...reads]);
    const { shipments, batches } = app.state.records ?? {};
    expect({ shipments: shipments?.length, batches: batches?.length }).toEqual(held);
  });
});

describe('with two actions queued', () => {
  beforeEach(async () => {
    app = await App.onShift();
    app.goOffline();
    await app.deliver(1);
    await app.fail(2);
  });

  /** Signal returns without the app hearing of it, so nothing is sent before the sign-in. */
  const handTo = (name: string) => {
    app.phone.hasSignal = true;
    return app.signIn(name);
  };

  test.each([
    ['expired', () => office('expire-tokens')],
    ['disabled', () => refuse('/', 403)],
  ])('a session that ends as %s keeps them for the same user', async (ended, end) => {
    await end();
    await app.goOnline();
    expect(app.state.session).toMatchObject({ account: { user: { id: 'courier' } }, ended });
    expect(app.phone.credentials).toBeNull();

    app.phone.attempts = [];
    await app.wait(600);
    await app.relaunch();
    expect(app.phone.attempts).toEqual([]);
    expect([app.queue.length, app.takings]).toEqual([2, 2000]);

    await app.signIn('courier');
    expect(await stopsReported()).toEqual([1, 2]);
  });

  test("the photo of a form left open outlasts the session's expiry", async () => {
    const photoId = await app.takePhoto('draft');
    await office('expire-tokens');
    await app.goOnline();
    await app.signIn('courier');
    await app.deliver(3, {}, photoId);
    expect(await stopsReported()).toEqual([1, 2, 3]);
  });

  test("signing out removes the token and the route, and keeps the day's work", async () => {
    expect(await app.run(signOut())).toBe(true);
    await app.relaunch();
    expect([app.state.session.account, app.phone.credentials]).toEqual([null, null]);
    expect([...app.phone.storage.keys()]).toEqual(
      Array(3).fill(expect.stringContaining('/actions/')),
    );
    expect(app.phone.photos.size).toBe(1);
  });

  test.each([
    ['signs out', () => app.run(signOut())],
    ['lets the session expire', () => office('expire-tokens').then(() => app.goOnline())],
  ])('A %s, B sees and sends none of them, A returns, and both sync', async (_, leave) => {
    await leave();
    await handTo('courier2');
    await app.relaunch();
    expect([app.queue, app.takings, app.day.workDay]).toEqual([[], 0, null]);
    expect([...app.day.shipments.keys()]).toEqual(['shipment-13', 'shipment-14']);
    expect(await arrivals()).toMatchObject({ events: [], photos: [] });

    app.goOffline();
    await app.run(startShift());
    await app.deliver(13);
    await app.run(signOut());
    await handTo('courier');
    expect([await stopsReported(), app.takings]).toEqual([[1, 2], 2000]);

    await app.run(signOut());
    await handTo('courier2');
    expect([await stopsReported(), app.takings]).toEqual([[1, 2, 13], 1500]);
  });

  test.each([SEND_EVENT, 'GET /shipments'])(
    'a reply to %s that comes after a change of user is not applied',
    async (route) => {
      const release = app.phone.stall(route, 'reply');
      await app.goOnline();
      await app.run(signOut());
      await app.signIn('courier2');
      // The new user's actions take the same places in the order as the first user's.
      app.goOffline();
      await app.run(startShift());
      await app.deliver(13);
      const disk = new Map(app.phone.storage);

      await release();
      expect(app.phone.storage).toEqual(disk);
      expect([app.day.shipments.size, app.takings]).toEqual([2, 1500]);
    },
  );
});
