import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { hardware } from '../support/native/camera';
import { fields } from '../support/native/textFields';
import { startDay } from './support/courier';
import {
  expectScansSent,
  film,
  frames,
  openBatch,
  openReceive,
  scan,
  startWork,
  typeNumber,
} from './support/operator';
import {
  back,
  cameraRuns,
  control,
  hears,
  sees,
  seesNo,
  setKeyboardShown,
  tap,
} from './support/user';
import { phone, requests } from './support/world';

const rb = (n: number) => `RB1000000${String(n).padStart(2, '0')}ME`;
const link = (number: string) => `https://prati.example/p/${number}`;

const listens = () => waitFor(() => expect(fields.focusedLabel()).toBe('Handheld scanner'));

async function pull(keys: string, lag?: number) {
  await listens();
  await fields.type(keys, lag);
}

const sends = (...numbers: string[]) => waitFor(() => expectScansSent(...numbers));

beforeEach(fields.reset);
afterEach(() => expect(fields.strayKeys).toBe(''));

describe('in Receive', () => {
  test.each([0, 1, 20])('no scan is lost, doubled or glued at a lag of %i keys', async (lag) => {
    await openReceive();
    const numbers = Array.from({ length: 20 }, (_, at) => rb(60 + at));
    await pull(numbers.map((number) => `${number}\r\n`).join(''), lag);
    await sends(...numbers);
    await pull(`${rb(41)}\n`);
    expect(fields.focusedText()?.length).toBeLessThan(200);
  });

  test('a stray key from a while ago is no part of the next code', async () => {
    await openReceive();
    await pull('x');
    await new Promise((resolve) => setTimeout(resolve, 1600));
    await pull(`${rb(41)}\n`);
    await sends(rb(41));
  });

  test('a Tab ends a code too', async () => {
    await openReceive();
    await pull(`${rb(41)}\t`);
    await pull(`${rb(42)}\t`);
    await sends(rb(41), rb(42));
  });

  test('it listens with the camera denied, and after the phone refused the focus', async () => {
    hardware.permission = 'denied';
    fields.refuseFocus(3);
    await openReceive();
    await pull(`${rb(41)}\n`);
    await hears(/^Accepted, RB100000041ME/);
  });

  test('it leaves the number field alone, and listens again once the keyboard is gone', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockImplementation(fields.loseFocus);
    await openReceive();
    await listens();
    fields.focusOther('Enter number');
    await act(() => setKeyboardShown(true));
    await new Promise((resolve) => setTimeout(resolve, 200));
    expect(fields.focusedLabel()).toBe('Enter number');
    await act(() => setKeyboardShown(false));
    await pull(`${rb(41)}\n`);
    await sends(rb(41));
    dismiss.mockRestore();
  });

  test("an iPhone's keyboard of no height leaves the camera running", async () => {
    await openReceive();
    const endCoordinates = { screenX: 0, screenY: 844, width: 390, height: 0 };
    await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    await cameraRuns();
    await act(() => setKeyboardShown(false));
  });

  test('nothing counts behind a sheet or another screen, and it listens after both', async () => {
    await openReceive();
    await pull(`${rb(99)}\n`);
    await tap('Clear list');
    await pull(`${rb(41)}\n`);
    await tap('Close');
    await tap('Create');
    await waitFor(() => expect(fields.focusedLabel()).toBeUndefined());
    await back();
    await pull(`${rb(42)}\n`);
    await sends(rb(99), rb(42));
  });

  test('a link or a GS1 code is received by its number, from any source', async () => {
    await openReceive();
    await pull(`${link(rb(41))}\n`);
    await typeNumber(`(401)${rb(42)}`);
    await scan(`${rb(43)};Marko;Bar`);
    await scan(link(rb(47)));
    await sends(rb(41), rb(42), rb(43), rb(47));
  });

  test.each(['https://shop.example/', 'Marko;067123456;Bar', link(`${rb(41)},${rb(42)}`)])(
    '%s names no one parcel, so it is an alarm and is not sent',
    async (code) => {
      await openReceive();
      await scan(code);
      await sees('Not a number. Scan the barcode.');
      await scan(rb(43));
      await sends(rb(43));
    },
  );

  test('the lookup opens the shipment of a link, and receives nothing', async () => {
    await startWork();
    await tap(/^(Look up|Find)/);
    await pull(`${link(rb(41))}\n`);
    await waitFor(() => expect(screen.getByText(rb(41))).toBeVisible());
    await pull(`${rb(42)}\n`);
    await sees('Filip Krivokapić');
    await seesNo(/^Only looked up/);
    expectScansSent();
  });

  test("a row's shipment follows the scanner, and says that the scan received nothing", async () => {
    await openReceive();
    await pull(`${rb(41)}\n`);
    await tap(new RegExp(`^${rb(41)}, .*Received$`));
    await sees('Primjer Shop');
    await pull(`${link(rb(42))}\n`);
    await sees('Filip Krivokapić');
    await sees('Only looked up. Go back to scan it in.');
    await back();
    await seesNo(/^Only looked up/);
    expectScansSent(rb(41));
  });

  test("an unknown parcel's link is flagged by its number", async () => {
    await openReceive();
    await scan(link(rb(99)));
    await hears('Unknown code, RB100000099ME');
  });
});

test("a batch counts a label's barcode and its link as one parcel", async () => {
  await openBatch();
  await film(frames(4, link(rb(41))), frames(4, rb(41)), frames(4, rb(41), link(rb(41))));
  await pull(`%0081000${rb(42)}101499\n${rb(42)}9\n`);
  await control('Scanned 3', 'radio');
  await control('Extra 1', 'radio');
  expect(phone.vibrations.map(({ length }) => length)).toEqual([1, 1, 5]);
});

describe('for a courier', () => {
  const showsCardOf = async (number: string) => {
    await control('Delivered');
    await waitFor(() => expect(screen.getByText(number)).toBeVisible());
  };

  test('the van check counts what is scanned by hand', async () => {
    await startDay();
    await tap(/^Van check/);
    await pull(`${rb(1)}\n${link(rb(2))}\n`);
    await control('Loaded 2', 'radio');
  });

  test('the card follows the scanner, unless a sheet is open or the parcel is a stranger', async () => {
    await startDay();
    await tap('Scan');
    await pull(`${link(rb(1))}\n`);
    await showsCardOf(rb(1));
    await pull(`${rb(2)}\n`);
    await showsCardOf(rb(2));
    await pull(`${rb(99)}\n`);
    await sees('That scan is not this parcel');
    await tap('Delivered');
    await pull(`${rb(1)}\n`);
    await tap('Close');
    await showsCardOf(rb(2));
    expect(requests.filter(({ route }) => route === 'POST /delivery-events')).toEqual([]);
  });

  test("a stranger's link is shown by its number", async () => {
    await startDay();
    await tap('Scan');
    await pull(`${link(rb(99))}\n`);
    await sees('Not on your route');
    await sees(rb(99));
  });
});
