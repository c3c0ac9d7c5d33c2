import { undoSave } from '../../src/store/commands/undo';
import { selectUnseenChanges } from '../../src/store/selectors/books';
import { selectGoodsBack } from '../../src/store/selectors/goodsBack';
import { selectLastSave } from '../../src/store/selectors/mending';
import { App } from './harness/app';
import {
  arrivals,
  office,
  parcel,
  refuse,
  SEND_EVENT,
  stopsReported,
  UPLOAD,
  useStandIn,
} from './harness/platform';

useStandIn();

let app: App;
beforeEach(async () => void (app = await App.onShift()));

const lastSaveId = () => selectLastSave(app.state)?.id ?? 'none';

test('an outcome is on disk at once, and is first sent after 8 s', async () => {
  await app.save([1]);
  await app.wait(7.9);
  await app.retry();
  expect(app.collected).toBe(2000);
  expect(app.attemptsAt(SEND_EVENT)).toEqual([]);

  await app.wait(0.1);
  expect(await stopsReported()).toEqual([1]);
});

test.each(['full', 'plain'])('Undo leaves no trace on a %s platform', async (mode) => {
  await office('reset', { mode });
  app = await App.onShift();
  await app.save([2], {}, await app.takePhoto('door'));
  expect(await app.run(undoSave(lastSaveId()))).toBe('saved');
  expect(app.phone.photos.size).toBe(0);

  await app.relaunch();
  await app.wait(60);
  expect(app.stop(2)).toMatchObject({ status: 'out_for_delivery', toCollect: 3550 });
  expect(app.collected).toBe(0);
  expect(await arrivals()).toMatchObject({ events: [], photos: [] });
});

test('a second tap on Undo is ignored, and takes back no earlier save', async () => {
  await app.save([1]);
  await app.save([2]);
  const id = lastSaveId();
  expect([await app.run(undoSave(id)), await app.run(undoSave(id))]).toEqual(['saved', 'ignored']);
  await app.wait(8);
  expect(await stopsReported()).toEqual([1]);
});

test('work that waited behind an undone outcome goes at once', async () => {
  await app.save([1]);
  await app.spend('fuel', 500);
  expect(app.queue).toHaveLength(2);
  await app.run(undoSave(lastSaveId()));
  expect(app.queue).toEqual([]);
});

test.each([
  ['8 s with no signal', () => (app.goOffline(), app.wait(8))],
  ['leaving the app', async () => app.phone.lockScreen()],
  ['Send now', () => app.sendAll()],
  ['a restart', () => app.relaunch()],
])('after %s an outcome may have been sent, and is not undone', async (_, endWait) => {
  await app.save([1]);
  const id = lastSaveId();
  await endWait();
  expect(await app.run(undoSave(id))).toBe('tooLate');
  expect(app.attemptsAt(SEND_EVENT)).toHaveLength(1);
  expect(app.collected).toBe(2000);
});

test('an Undo that the disk refuses says so, and the outcome is sent', async () => {
  await app.save([1]);
  app.phone.undeletable = /actions/;
  expect(await app.run(undoSave(lastSaveId()))).toBe('storage');
  await app.wait(8);
  expect(await stopsReported()).toEqual([1]);
});

test('Undo tells of a parcel that the office took away meanwhile, which is still in the van', async () => {
  await app.save([1, 2]);
  await office('reassign', parcel(1));
  await app.retry();
  await app.run(undoSave(lastSaveId()));
  await app.relaunch();
  expect(selectUnseenChanges(app.state)).toMatchObject([{ id: 'shipment-1', kind: 'removed' }]);
  expect(selectGoodsBack(app.state)).toMatchObject([
    { shipmentId: 'shipment-1', why: 'withdrawn' },
  ]);
});

test('a correction is sent at once', async () => {
  await refuse('/delivery-events', 422);
  await app.deliver(1);
  await app.save([1]);
  expect(await stopsReported()).toEqual([1]);
});

describe('several parcels in one save', () => {
  test('each has its own event, and their photo goes up once', async () => {
    await app.save([1, 2, 6], {}, await app.takePhoto('door'));
    await app.wait(8);
    const { events, photos } = await arrivals();
    expect(events).toMatchObject([
      { codCollected: '20.00', photoUrl: photos[0] },
      { codCollected: '35.50', photoUrl: photos[0] },
      { codCollected: '12.99', photoUrl: photos[0] },
    ]);
    expect(app.attemptsAt(UPLOAD)).toHaveLength(1);
  });

  test('none is saved if one cannot be', async () => {
    await app.deliver(2);
    expect(await app.save([1, 2, 6])).toBe('alreadyRecorded');
    app.phone.diskFull = true;
    expect(await app.save([1, 6])).toBe('storage');
    expect(app.collected).toBe(3550);
    expect(selectLastSave(app.state)).toBeUndefined();
  });

  test('one Undo takes back all of them', async () => {
    await app.save([1, 2, 6]);
    await app.run(undoSave(lastSaveId()));
    expect(app.collected).toBe(0);
    expect(app.outstanding).toBe(30889);
  });
});
