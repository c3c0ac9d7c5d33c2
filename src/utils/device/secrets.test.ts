import { items, nativeModule } from '../../../e2e/support/native/keychain';
import { secrets } from './secrets';

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  TurboModuleRegistry: {
    getEnforcing: () => jest.requireActual('../../../e2e/support/native/keychain').nativeModule,
  },
}));

beforeEach(() => items.clear());

test('the token comes back with its latest owner until it is cleared', async () => {
  await secrets.write({ owner: 'ana', token: 'first' });
  await secrets.write({ owner: 'marko', token: 'second' });
  expect(await secrets.read()).toEqual({ owner: 'marko', token: 'second' });
  await secrets.clear();
  expect(await secrets.read()).toBeNull();
});

test('the token stays on this phone and is readable after the first unlock', async () => {
  await secrets.write({ owner: 'ana', token: 'secret' });
  expect([...items.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});

test('a keychain that cannot be read is not mistaken for an empty one', async () => {
  jest.spyOn(nativeModule, 'getGenericPasswordForOptions').mockRejectedValueOnce(Error('Locked'));
  await expect(secrets.read()).rejects.toThrow('Locked');
});
