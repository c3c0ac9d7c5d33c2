import {
  bytesWrittenBy,
  cashBehindPhotos,
  hasArrived,
  hourOfOutage,
  hungUpload,
  PHOTO,
  slowRoute,
  weaken,
  workingDay,
} from './harness/linkTrials';
import { linkedShift } from './harness/linkedApp';
import { SEND_EVENT, UPLOAD } from './harness/platform';

// All seconds here are the virtual clock's.

test.each([16_000, 256_000, 512_000])(
  'on a weak link with a socket buffer of %i bytes, cash goes ahead and each photo goes up once',
  async (socketBuffer) => {
    const { app, platform, cashSeconds } = await cashBehindPhotos(3, socketBuffer);
    expect(cashSeconds).toBeLessThanOrEqual(60);
    expect([...platform.events.values()][0]?.shipmentId).toBe('shipment-1');
    expect([app.queue, platform.events.size, app.attemptsAt(UPLOAD).length]).toEqual([[], 4, 3]);
  },
);

test('once the link has proved slow, photos go up one at a time', async () => {
  const { app } = await cashBehindPhotos(5, 512_000);
  const [, , third = 0, fourth = 0, fifth = 0] = app.attemptsAt(UPLOAD).map(({ second }) => second);
  expect(Math.min(fourth - third, fifth - fourth)).toBeGreaterThan(160);
});

test('a photo that two parcels share does not go up again beside its own silent upload', async () => {
  const linked = await linkedShift(12);
  const { app, phone } = linked;
  weaken(linked);
  phone.socketBuffer = 512_000;
  await app.save([1, 2], {}, await app.takePhoto(PHOTO));
  await app.wait(200);
  expect([app.queue, app.attemptsAt(UPLOAD).length]).toEqual([[], 1]);
});

test('an upload shows its progress, and Send now leaves it alone while it advances', async () => {
  const linked = await linkedShift(12);
  const { app, phone } = linked;
  weaken(linked);
  phone.socketBuffer = 16_000;
  await app.fail(2, PHOTO);
  await app.wait(85);
  await app.sendAll();
  expect(app.state.sync.upload).toEqual({ actionId: app.queue[0]?.id, fraction: 0.5 });
  await app.wait(100);
  expect([app.queue, app.state.sync.upload, app.attemptsAt(UPLOAD).length]).toEqual([[], null, 1]);
});

describe('a hung upload', () => {
  test('holds no delivery, other photo or refresh after 15 s', async () => {
    const linked = await hungUpload();
    const { app } = linked;
    const arrived = () => [1, 2, 3].filter((stop) => hasArrived(linked, stop));
    await app.fail(3);
    await app.deliver(1);
    await app.retry();
    await app.wait(14);
    expect([arrived(), app.state.sync.refreshing]).toEqual([[], true]);
    await app.wait(1);
    expect([arrived(), app.state.sync.refreshing]).toEqual([[1, 3], false]);
    expect(app.state.sync.upload).toEqual({ actionId: app.queue[0]?.id, fraction: 0.15 });
  });

  test('starts afresh on Send now', async () => {
    const { app, platform } = await hungUpload();
    await app.wait(15);
    await app.sendAll();
    expect([app.queue, platform.photos.size]).toEqual([[], 1]);
  });

  test.each([
    ['half way', 64_000, 122],
    ['after its last byte', 512_000, 422],
  ])('that stopped %s starts afresh by itself', async (_, socketBuffer, second) => {
    const { app } = await hungUpload(socketBuffer);
    await app.wait(600);
    expect(app.attemptsAt(UPLOAD).map((attempt) => attempt.second)).toEqual([0, second]);
    expect(app.queue).toEqual([]);
  });
});

test('a failing platform gets two probes a round however many actions are flagged', async () => {
  const { app, platform, requests } = await hourOfOutage(50, 503);
  const lastRound = requests.filter(({ second }) => second > 3600 - 32).map(({ route }) => route);
  expect(lastRound.sort()).toEqual([
    'GET /shipments',
    'GET /workdays/current',
    SEND_EVENT,
    SEND_EVENT,
  ]);
  await app.wait(32);
  expect([app.queue, platform.events.size]).toEqual([[], 50]);
});

test('a route that takes minutes to download loads on its first request', async () => {
  const { app, seconds } = await slowRoute(1000);
  expect(seconds).toBeGreaterThan(120);
  expect([app.day.shipments.size, app.attemptsAt('GET /shipments').length]).toEqual([1000, 1]);
});

test('through a working day the route is read for each card, and the whole day once an hour', async () => {
  const { app } = await workingDay(20);
  const duringTheDay = (route: string) =>
    app.attemptsAt(route).filter(({ second }) => second > 0 && second < 7200).length;
  expect(duringTheDay('GET /shipments')).toBe(59);
  expect(duringTheDay('GET /workdays/current')).toBe(1);
});

test('a refresh with no news writes only its time, also the first after a restart', async () => {
  const linked = await linkedShift(300);
  const { app } = linked;
  expect(await bytesWrittenBy(linked, () => app.deliver(1))).toBeLessThanOrEqual(2048);
  await app.retry();
  expect(await bytesWrittenBy(linked, app.retry)).toBe(74);
  expect(await bytesWrittenBy(linked, () => app.relaunch())).toBe(74);
});
