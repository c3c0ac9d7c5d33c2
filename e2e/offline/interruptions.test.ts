import {
  standIn,
  arrivals,
  office,
  SEND_EVENT,
  stopsReported,
  UPLOAD,
  refuse,
  useStandIn,
} from './harness/platform';
import { selectStopByCode } from '../../src/store/selectors/scan';
import { jpeg } from '../support/fakePhone';
import { aShipment } from '../support/aShipment';
import { App } from './harness/app';

useStandIn();

let app: App;
beforeEach(async () => void (app = await App.onShift()));

describe('a photo', () => {
  test('queued before a kill is uploaded once, with one event, and deleted with its day', async () => {
    app.goOffline();
    expect(await app.fail(1)).toBe('saved');
    await app.relaunch();
    expect(app.stop(1)).toMatchObject({ status: 'failed', unsent: 'waiting' });

    await app.goOnline();
    const { photos, events } = await arrivals();
    expect(photos).toHaveLength(1);
    expect(events).toMatchObject([{ outcome: 'failed', photoUrl: photos[0] }]);
    await app.relaunch();
    expect(app.phone.photos.size).toBe(1);
    await app.settle();
    expect(app.phone.photos.size).toBe(0);
  });

  test('whose file is gone flags its action, which is sent only with a new one', async () => {
    app.goOffline();
    await app.deliver(1, {}, await app.takePhoto('first'));
    app.phone.photos.clear();
    await app.goOnline();
    await app.retry();
    expect(app.queue).toMatchObject([{ state: 'flagged', lastError: 'photoMissing' }]);
    expect(await stopsReported()).toEqual([]);

    await app.deliver(1, {}, await app.takePhoto('second'));
    expect((await arrivals()).events).toMatchObject([{ photoUrl: expect.any(String) }]);
  });

  test.each(['request', 'reply'] as const)(
    'still precedes its event after a restart while the upload awaits its %s',
    async (leg) => {
      app.phone.stall(UPLOAD, leg);
      await app.fail(2);
      await app.deliver(1);
      await app.wait(14);
      expect(await stopsReported()).toEqual([]);

      await app.relaunch();
      const { photos, events } = await arrivals();
      expect(await stopsReported()).toEqual([2, 1]);
      expect(photos).toEqual([events[0]?.photoUrl]);
    },
  );

  test('is not uploaded again when only its event has to be repeated', async () => {
    await refuse('/delivery-events', 503);
    await app.fail(1);
    await app.relaunch();
    expect(await stopsReported()).toEqual([1]);
    expect(app.attemptsAt(UPLOAD)).toHaveLength(1);
  });

  test('of a form that was never saved is swept up at the next launch', async () => {
    await app.takePhoto('draft');
    await app.relaunch();
    expect(app.phone.photos.size).toBe(0);
  });

  test("opens for the office as the JPEG taken, at the event's photoUrl", async () => {
    await app.fail(1, 'a closed door');
    const url = (await arrivals()).events[0]?.photoUrl ?? '';
    const token = { Authorization: `Bearer ${app.phone.credentials?.token}` };
    const responses = [
      await fetch(url, { headers: token }),
      await fetch(url.replace('/media/', '/office/media/')),
    ];
    for (const response of responses) {
      expect(response.headers.get('Content-Type')).toBe('image/jpeg');
      expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([...jpeg('a closed door')]);
    }
  });
});

test.each([
  ['while a request is on its way', () => app.phone.stall(SEND_EVENT, 'request')],
  ['while a reply is on its way', () => app.phone.stall(SEND_EVENT, 'reply')],
  ['while waiting to try again', () => refuse('/delivery-events', 500)],
])('killed %s, the app drains its queue at the next launch', async (_, hinder) => {
  await hinder();
  await app.deliver(1);
  await app.deliver(2);
  expect(app.queue).toHaveLength(2);

  await app.relaunch();
  expect(await stopsReported()).toEqual([1, 2]);
  expect([app.queue, app.takings]).toEqual([[], 5550]);
});

test.each([
  ['a lost reply', 'drop', 'noAnswer', [1]],
  ['a login page that says 200', 'html', 'garbled', []],
])(
  'after %s the action stays queued, and ends as one record',
  async (_, reply, lastError, first) => {
    await office('faults', { path: '/delivery-events', reply });
    await app.deliver(1);
    expect(app.queue).toMatchObject([{ state: 'waiting', attempts: 1, lastError }]);
    expect(await stopsReported()).toEqual(first);

    await app.wait(2);
    expect(await stopsReported()).toEqual([1]);
    expect([app.queue, app.takings]).toEqual([[], 2000]);
  },
);

describe('ten minutes without signal', () => {
  test.each([
    ['both the loss and the return', false, true, 0],
    ['only the loss', false, false, 32],
    ['neither', true, true, 32],
  ])('end without a tap when NetInfo notices %s', async (_, during, after, seconds) => {
    app.phone.hasSignal = false;
    app.phone.reportConnectivity(during);
    for (const number of [3, 1, 2]) await app.deliver(number);
    await app.wait(600);
    expect(app.queue).toHaveLength(3);

    app.phone.hasSignal = true;
    app.phone.reportConnectivity(after);
    await app.wait(seconds);
    expect(await stopsReported()).toEqual([3, 1, 2]);
    expect(app.queue).toEqual([]);
  });
});

test.each([
  ['returning to the foreground', () => app.phone.returnToForeground()],
  ['Retry', () => app.retry()],
])('%s sends and refreshes although NetInfo says offline', async (_, prompt) => {
  app.goOffline();
  await app.deliver(1);
  app.phone.hasSignal = true;
  await prompt();
  await app.phone.rest();
  expect(await stopsReported()).toEqual([1]);
  expect(app.state.sync).toMatchObject({ online: false, problem: null });
});

test('a GS1 code with `]C1` in front finds the stop with the bare number', async () => {
  const gs1 = aShipment({
    id: 'gs1',
    courierId: 'courier',
    trackingNumber: '00009999991306917902',
  });
  standIn().platform.shipments.set(gs1.id, gs1);
  await app.retry();
  expect(selectStopByCode(app.state, ']C100009999991306917902')?.id).toBe('gs1');
  expect(selectStopByCode(app.state, ']C19999991306917902')).toBeUndefined();
});
