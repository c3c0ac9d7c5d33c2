import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { phone } from '../../../e2e/support/native/fileSystem';
import { photos } from './photos';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../../../e2e/support/native/fileSystem').library,
);

const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
Object.assign(globalThis, { FormData: NativeFormData });

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

/** What React Native's networking sends: each part's headers, then the file at its address. */
async function upload(owner: string, id: string) {
  const form = await photos.asForm(owner, id);
  const parts: { headers: object; uri: string }[] = NativeFormData.prototype.getParts.call(form);
  return parts.map(({ headers, uri }) => ({ headers, body: readFileSync(fileURLToPath(uri)) }));
}

beforeEach(async () => {
  phone.install();
  await photos.keep('ana', 'p1', phone.capture(JPEG));
});

afterEach(phone.uninstall);

test('the upload is one JPEG part named "file" in React Native\'s FormData', async () => {
  expect(await upload('ana', 'p1')).toEqual([
    {
      headers: {
        'content-disposition': 'form-data; name="file"; filename="p1.jpg"',
        'content-type': 'image/jpeg',
      },
      body: JPEG,
    },
  ]);
});

test('the photo still uploads after the cache folder is purged', async () => {
  phone.purgeCache();
  expect(await upload('ana', 'p1')).toMatchObject([{ body: JPEG }]);
});

test('the photo still uploads after the documents folder has a new path', async () => {
  const before = await photos.locate('ana', 'p1');
  phone.update();
  expect(await photos.locate('ana', 'p1')).not.toBe(before);
  expect(await upload('ana', 'p1')).toMatchObject([{ body: JPEG }]);
});

test("the photo uploads when its owner's name holds an escape", async () => {
  await photos.keep('firma%20a', 'p2', phone.capture(JPEG));
  expect(await upload('firma%20a', 'p2')).toMatchObject([{ body: JPEG }]);
});

test('a missing file gives null', async () => {
  rmSync(fileURLToPath(String(await photos.locate('ana', 'p1'))));
  expect(await photos.locate('ana', 'p1')).toBeNull();
  expect(await photos.asForm('ana', 'p1')).toBeNull();
});

test('a capture that is gone cannot be kept', async () => {
  const captured = phone.capture(JPEG);
  phone.purgeCache();
  await expect(photos.keep('ana', 'p2', captured)).rejects.toThrow();
  expect(await photos.list('ana')).toEqual(['p1']);
});

test("one courier does not see another's photos", async () => {
  expect(await photos.list('marko')).toEqual([]);
  expect(await photos.locate('marko', 'p1')).toBeNull();
});

test('removing a photo twice succeeds', async () => {
  await photos.remove('ana', 'p1');
  await photos.remove('ana', 'p1');
  expect(await photos.list('ana')).toEqual([]);
});
