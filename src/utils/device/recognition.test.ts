import { hardware, resetHardware } from '../../../e2e/support/native/camera';
import { printed } from '../../../e2e/support/native/textRecognition';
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

const PATH = '/Documents/photos/firma%20č/p1.jpg';
const URI = `file://${encodeURI(PATH)}`;

beforeEach(() => {
  resetHardware();
  printed.clear();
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
    await expect(recognition.readCodes(URI)).rejects.toThrow('Failed to load');
  });

  test('a failed scan rejects and frees its memory', async () => {
    hardware.pictures.set(PATH, []);
    hardware.broken = true;
    await expect(recognition.readCodes(URI)).rejects.toThrow('Failed to scan');
    expect(hardware.memory.undisposed.size).toBe(0);
  });
});
