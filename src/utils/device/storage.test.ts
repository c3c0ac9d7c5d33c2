import { databaseOn, Disk } from '../../../e2e/support/native/asyncStorage';
import type * as Storage from './storage';

function launch(disk: Disk) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => databaseOn(disk),
  }));
  return jest.requireActual<typeof Storage>('./storage').storage;
}

const entriesOf = (count: number, text = 'value') =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [`action/${n}`, `${text} ${n}`]));

const readAll = async (storage: typeof Storage.storage) =>
  storage.getMany(await storage.getAllKeys());

test.each([0, 999, 1000, 2500])(
  '%i keys are written, read and removed on an old Android',
  async (count) => {
    const disk = new Disk();
    const storage = launch(disk);
    const entries = entriesOf(count);
    await storage.setMany(entries);
    expect(Object.fromEntries(disk.rows)).toEqual(entries);
    expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
    await storage.removeMany(Object.keys(entries));
    expect(await storage.getAllKeys()).toEqual([]);
  },
);

test('a long write that cannot begin changes nothing', async () => {
  const disk = new Disk();
  const storage = launch(disk);
  await storage.setMany(entriesOf(3, 'old'));
  disk.writesLeft = 0;
  await expect(storage.setMany(entriesOf(2500))).rejects.toThrow('full');
  expect(await readAll(storage)).toEqual(entriesOf(3, 'old'));
});

describe.each([1, 2, 3, 4])('a long write that is cut off after %i of its 5 steps', (steps) => {
  async function cutOff(entries = entriesOf(2500)) {
    const disk = new Disk();
    const storage = launch(disk);
    await storage.setMany(entriesOf(1200, 'old'));
    disk.writesLeft = steps;
    await storage.setMany(entries);
    return { disk, storage };
  }

  test('reads whole, also after a restart with the disk still full', async () => {
    const { disk, storage } = await cutOff();
    expect(await readAll(storage)).toEqual(entriesOf(2500));
    expect(await readAll(launch(disk))).toEqual(entriesOf(2500));
  });

  test('does not undo later changes', async () => {
    const { disk } = await cutOff();
    disk.writesLeft = Infinity;
    const storage = launch(disk);
    await Promise.all([
      storage.setMany({ 'action/2499': 'new' }),
      storage.removeMany(['action/0']),
    ]);
    const rows = await readAll(launch(disk));
    expect([rows['action/0'], rows['action/1'], rows['action/2499']]).toEqual([
      undefined,
      'value 1',
      'new',
    ]);
    expect(disk.rows.size).toBe(2499);
  });

  test('stays readable when large values follow each other', async () => {
    const entries = { ...entriesOf(2500), ...entriesOf(4, 'x'.repeat(700_000)) };
    const { disk } = await cutOff(entries);
    expect(await readAll(launch(disk))).toEqual(entries);
  });
});
