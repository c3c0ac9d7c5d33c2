import { acknowledgeDamage } from '../../src/store/commands/books';
import { openStorage } from '../../src/store/commands/launch';
import { keepPhoto } from '../../src/store/commands/photos';
import { App } from './harness/app';
import { office, parcel, SEND_EVENT, stopsReported, useStandIn } from './harness/platform';

useStandIn();

let app: App;

describe('on a route of 1,500', () => {
  beforeEach(async () => {
    await office('reset', { routeSize: 1500 });
    app = await App.onShift();
  });

  test("a delivery's save and acknowledgement write at most 2 KB together", async () => {
    app.phone.bytesWritten = 0;
    await app.deliver(1);
    expect([await stopsReported(), app.queue]).toEqual([[1], []]);
    expect(app.phone.bytesWritten).toBeLessThanOrEqual(2048);
  });

  test('1,000 queued actions survive a restart and drain in order, with no value near 2 MB', async () => {
    const largest = () =>
      Math.max(...[...app.phone.storage.values()].map((text) => Buffer.byteLength(text)));
    const stops = Array.from({ length: 1000 }, (_, index) => index + 1);
    app.goOffline();
    for (const number of stops) await app.deliver(number, { note: 'ž'.repeat(500) });
    await app.relaunch();
    expect(app.queue).toHaveLength(1000);
    expect(largest()).toBeLessThan(500_000);

    await app.goOnline();
    expect([await stopsReported(), app.queue]).toEqual([stops, []]);
    expect(largest()).toBeLessThan(500_000);
  }, 240_000);
});

describe('a full disk', () => {
  beforeEach(async () => void (app = await App.onShift()));

  test('is reported, and nothing unsaved is shown or sent', async () => {
    app.phone.diskFull = true;
    expect(await app.deliver(1)).toBe('storage');
    expect(await app.run(keepPhoto('door'))).toBeNull();
    expect(app.state.disk.writeFailed).toBe(true);
    expect([app.stop(1)?.status, await stopsReported()]).toEqual(['out_for_delivery', []]);

    app.phone.diskFull = false;
    expect(await app.deliver(1)).toBe('saved');
    expect([app.state.disk.writeFailed, await stopsReported()]).toEqual([false, [1]]);
  });

  test('leaves an answered action queued until its acknowledgement can be stored', async () => {
    const release = app.phone.stall(SEND_EVENT, 'reply');
    await app.deliver(1);
    app.phone.diskFull = true;
    await release();
    expect([app.state.disk.writeFailed, app.queue.length]).toEqual([true, 1]);

    app.phone.diskFull = false;
    await app.wait(32);
    expect([app.queue, app.takings, await stopsReported()]).toEqual([[], 2000, [1]]);
  });

  test('keeps the cached route, marked as stale', async () => {
    await office('reassign', parcel(1));
    app.phone.diskFull = true;
    await app.retry();
    expect([app.day.shipments.size, app.state.sync.problem]).toEqual([12, { fault: 'storage' }]);
  });
});

describe('with a delivery and a photo queued', () => {
  beforeEach(async () => {
    app = await App.onShift();
    app.goOffline();
    await app.deliver(1);
    await app.fail(2);
  });

  test('a failing read is reported, overwrites nothing, and can be tried again', async () => {
    const disk = new Map(app.phone.storage);
    app.phone.diskUnreadable = true;
    await app.relaunch();
    await app.goOnline();
    expect(app.state.disk.phase).toBe('failed');
    expect(await app.signIn('courier')).toBe('storage');
    expect([app.phone.storage, app.phone.photos.size]).toEqual([disk, 1]);

    app.phone.diskUnreadable = false;
    await app.run(openStorage());
    expect(await stopsReported()).toEqual([1, 2]);
  });

  describe.each([
    ['cut short', (text: string) => text.slice(0, -10)],
    ['of another shape', () => '{"format":1,"data":{"id":7}}'],
    ['of a future format', (text: string) => text.replace('"format":2', '"format":99')],
  ])('a value that is %s', (_, spoil) => {
    async function relaunchWithSpoiled(name: RegExp) {
      const [key = '', text = ''] =
        [...app.phone.storage].filter(([one]) => name.test(one)).pop() ?? [];
      app.phone.storage.set(key, spoil(text));
      await app.relaunch();
      return spoil(text);
    }

    test.each([
      ['the last action', /\/actions\//, [1, 3]],
      ["the day's opening", /\/actions\/1$/, [1, 2, 3]],
      ['the payouts', /\/cache\/payouts$/, [1, 2, 3]],
      ['a page of the route', /\/cache\/shipments\/0$/, [1, 2, 3]],
      ['the account', /^account$/, [1, 2, 3]],
    ])('in %s is reported and kept, and the rest is sent', async (_, name, sent) => {
      const spoiled = await relaunchWithSpoiled(name);
      const { phase, unreadable, damagedKeys } = app.state.disk;
      expect([phase, unreadable + damagedKeys.length]).toEqual(['open', 1]);

      await app.goOnline();
      await app.signIn('courier');
      await app.deliver(3);
      if (damagedKeys.length > 0) {
        expect(await app.settle()).toBe('actionDamaged');
        await app.run(acknowledgeDamage());
      }
      await app.settle();
      await app.relaunch();
      expect([await stopsReported(), app.day.workDay]).toEqual([sent, null]);
      expect(app.state.disk).toMatchObject({ unreadable: 0, damagedKeys: [] });
      expect([...app.phone.storage.values()]).toContain(spoiled);
      expect(app.phone.photos.size).toBe(0);
    });
  });
});
