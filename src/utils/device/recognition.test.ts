import { hardware, resetHardware } from '../../../e2e/support/native/camera';
import { printed } from '../../../e2e/support/native/textRecognition';
import { parseLabel } from '../domain/label';
import { lineShowing } from '../domain/label/lineShowing';
import { recognition } from './recognition';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../../e2e/support/native/camera').nitroModules,
);
// Metro bundles the sources too. The build that Jest would take has a broken import.
jest.mock('react-native-nitro-image', () => jest.requireActual('react-native-nitro-image/src'));
jest.mock('@react-native-ml-kit/text-recognition', () => {
  const { NativeModules } = jest.requireActual('react-native');
  const { nativeModule } = jest.requireActual('../../../e2e/support/native/textRecognition');
  NativeModules.TextRecognition = nativeModule;
  return jest.requireActual('@react-native-ml-kit/text-recognition');
});

const mockDeleted: string[] = [];
jest.mock('@dr.pogodin/react-native-fs', () => ({
  unlink: async (path: string) => void mockDeleted.push(path),
}));

const PATH = '/Documents/photos/firma%20č/p1.jpg';
const URI = `file://${encodeURI(PATH)}`;
/** The photo turned by 90°, 270° and 180°. */
const COPIES = [0, 1, 2].map((index) => `/cache/nitro_image_${index}.jpg`);
const LABEL = ['Primalac: Đorđe Šćekić', 'Njegoševa 28', '81400 Nikšić'].map((text, row) => ({
  text,
  frame: { left: 100, top: 200 + 50 * row, width: 300, height: 40 },
}));

beforeEach(() => {
  resetHardware();
  printed.clear();
  mockDeleted.length = 0;
  hardware.pictures.set(PATH, []);
  COPIES.forEach((copy) => printed.set(copy, []));
});

describe('text', () => {
  test('the lines of every block come with their places', async () => {
    const frame = { left: 10, top: 20, width: 300, height: 40 };
    printed.set(PATH, [
      [{ text: 'Primalac', frame }],
      [{ text: 'Đorđe Šćekić', frame: { ...frame, top: 90 } }],
    ]);
    expect(await recognition.readText(URI)).toEqual([
      { text: 'Primalac', x: 10, y: 20, width: 300, height: 40 },
      { text: 'Đorđe Šćekić', x: 10, y: 90, width: 300, height: 40 },
    ]);
  });

  test('a line without a frame keeps its text', async () => {
    printed.set(PATH, [[{ text: 'Podgorica' }]]);
    expect(await recognition.readText(URI)).toEqual([
      { text: 'Podgorica', x: 0, y: 0, width: 0, height: 0 },
    ]);
  });

  test('a label that reads as it lies keeps its corners, and is not turned', async () => {
    const cornerPoints = [
      { x: 400, y: 240 },
      { x: 100, y: 240 },
      { x: 100, y: 200 },
      { x: 400, y: 200 },
    ] as const;
    const upsideDown = LABEL.map(({ text, frame }, row) => ({
      text,
      frame: { ...frame, top: 200 - 50 * row },
      cornerPoints: cornerPoints.map(({ x, y }) => ({ x, y: y - 50 * row })) as never,
    }));
    printed.set(PATH, [upsideDown]);
    expect((await recognition.readText(URI))[0]?.corners).toEqual(cornerPoints);
    expect(hardware.memory.files.size).toBe(0);
  });

  test('a label that reads only when turned is found at its place on the photo', async () => {
    printed.set(PATH, []);
    printed.set('/cache/nitro_image_1.jpg', [LABEL]);
    const lines = await recognition.readText(URI);
    expect(parseLabel(lines)).toEqual({
      recipientName: 'Đorđe Šćekić',
      address: 'Njegoševa 28',
      city: 'Nikšić',
    });
    expect(lineShowing(lines, 'Njegoševa 28')).toMatchObject({
      x: expect.closeTo(910),
      y: expect.closeTo(100),
      width: expect.closeTo(40),
      height: expect.closeTo(300),
    });
    expect(mockDeleted).toEqual(COPIES.slice(0, 2));
    expect(hardware.memory.undisposed.size).toBe(0);
  });

  test('what was read is kept when there is no room for a turned copy', async () => {
    hardware.memory.diskFull = true;
    printed.set(PATH, [[{ text: 'Otkupnina: 35,50' }]]);
    expect(parseLabel(await recognition.readText(URI))).toEqual({ codAmount: 3550 });
  });

  test('a photo that is gone rejects', async () => {
    await expect(recognition.readText(URI)).rejects.toThrow('could not be read');
  });
});

describe('codes', () => {
  test('the one nearest the centre comes first, and nothing stays in memory', async () => {
    hardware.pictures.set(PATH, [
      { text: 'CORNER', x: 0.1, y: 0.1 },
      { text: undefined, x: 0.5, y: 0.5 },
      { text: 'BELOW', x: 0.5, y: 0.7 },
      { text: 'AIMED', x: 0.45, y: 0.55 },
    ]);
    expect(await recognition.readCodes(URI)).toEqual(['AIMED', 'BELOW', 'CORNER']);
    expect(hardware.memory.undisposed.size).toBe(0);
  });

  test('a photo that is gone rejects', async () => {
    hardware.pictures.clear();
    await expect(recognition.readCodes(URI)).rejects.toThrow('Failed to load');
  });

  test('a failed scan rejects and frees its memory', async () => {
    hardware.pictures.set(PATH, []);
    hardware.broken = true;
    await expect(recognition.readCodes(URI)).rejects.toThrow('Failed to scan');
    expect(hardware.memory.undisposed.size).toBe(0);
  });
});
