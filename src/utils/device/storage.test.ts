import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../../../e2e/support/native/asyncStorage'),
);

test.each([0, 999, 1000, 2500])('%i keys are read and removed on an old Android', async (count) => {
  const keys = Array.from({ length: count }, (_, index) => `action/${index}`);
  const entries = Object.fromEntries(keys.map((key) => [key, `value of ${key}`]));
  await storage.setMany(entries);
  expect(await storage.getMany(keys)).toEqual(entries);
  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual([]);
});
