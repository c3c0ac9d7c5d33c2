import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Recognition } from '../../src/utils/device/types';
import {
  created,
  enterByHand,
  formValues,
  ISSUED_ROW,
  GORAN,
  LABEL,
  labelOf,
  photograph,
  printed,
  retake,
  shoot,
  startWork,
  typeRecipient,
} from './support/operator';
import { back, control, field, hears, pressAndroidBack, sees, tap, type } from './support/user';
import { launchApp, office, phone } from './support/world';

const EMPTY = ['', '', '', '', '', '', ''];
const CHECK = 'Check each field against the photo.';
const UNREADABLE = /^The label could not be read\..* in Cyrillic\./;

const photosAreGone = () => waitFor(() => expect(phone.photos.size).toBe(0));

async function photographWith(recognition: Recognition) {
  await startWork();
  await launchApp({ ...phone.device(), recognition });
  await tap(/^Create shipment, /);
  await shoot();
}

test('the photo stays in view beside the form, is never uploaded, and is deleted after Save', async () => {
  await photograph(LABEL);
  await sees(CHECK);
  await fireEvent(await field('Phone'), 'focus');
  await type('Phone', '069 005 152');
  expect(await field('Photo of the label')).toBeVisible();
  expect(phone.photos.size).toBe(1);

  await tap(/^Save/);
  await hears('RB100000051ME, 42.90 €, Milena Vujošević, Podgorica, Created');
  await photosAreGone();
  expect(await office.arrivals()).toMatchObject({
    shipments: [{ recipientPhone: '+38269005152' }],
    photos: [],
  });
});

test.each([
  [['https://example.com/t/51', ']C1rb100000051me'], 'rb100000051me'],
  [['https://example.com/t/51'], ''],
])('a label with the codes %j gives the number "%s"', async (codes, number) => {
  await photograph({ ...LABEL, codes });
  await sees(CHECK);
  expect(await field(/^Tracking/)).toHaveDisplayValue(number);
});

test('a Cyrillic label that comes back garbled gives an editable form, nothing invented, and a reason', async () => {
  const lines = printed(
    'nowunbanau:',
    'npumjep Won',
    'Npumanay:',
    'fopaH Typuwuh',
    'MaKeAOHCKa 7',
    '6ap',
    'OTKynHuHa: 15,0O',
    'Maca: 1,50 Kr',
  );
  await photograph({ lines, codes: [] });
  await sees(UNREADABLE);
  expect(formValues()).toEqual(EMPTY);

  await typeRecipient();
  await tap(/^Save/);
  await hears(ISSUED_ROW);
});

test('recognition that fails says so, and the barcode still gives the number', async () => {
  await photographWith({
    readText: () => Promise.reject(new Error('The model did not load')),
    readCodes: async () => ['RB100000052ME'],
  });
  await sees(UNREADABLE);
  expect(formValues()).toEqual(['', '', '', '', '', '', 'RB100000052ME']);
});

test('what the operator types outranks a reading that ends later', async () => {
  let finish: (lines: typeof LABEL.lines) => void;
  const reading = new Promise<typeof LABEL.lines>((resolve) => (finish = resolve));
  await photographWith({ readText: () => reading, readCodes: async () => [] });
  await sees('Reading the label…');
  await type('Recipient', 'Mila Vujošević');
  await act(async () => finish(LABEL.lines));
  await sees(CHECK);
  expect(formValues().slice(0, 2)).toEqual(['Mila Vujošević', '069 005 151']);
});

test('a retake of the same label replaces the photo, and keeps what was typed and what it misses', async () => {
  await photograph(LABEL);
  await sees(CHECK);
  await type('Address', 'Makedonska 9');
  await retake(
    labelOf(['Milena Vujošević', 'Vasa Raičkovića 18', '81000 Podgorica', '069 005 157']),
  );
  await screen.findByDisplayValue('069 005 157');
  expect(formValues()).toEqual([
    'Milena Vujošević',
    '069 005 157',
    'Makedonska 9',
    'Podgorica',
    '42.90',
    'Primjer Shop',
    'RB100000051ME',
  ]);
  await waitFor(() => expect(phone.photos.size).toBe(1));
});

test.each([[[]], [['RB100000052ME']]])(
  "a retake of another parcel's label with the codes %j leaves nothing of the first, and can be undone",
  async (codes) => {
    await photograph(LABEL);
    await sees(CHECK);
    await type('Address', 'Vasa Raičkovića 19');
    await retake(labelOf(GORAN, codes));
    await sees("This is another parcel's label, so the form was filled afresh.");
    expect(formValues()).toEqual([
      'Goran Đurišić',
      '067 005 252',
      'Makedonska 7',
      'Bar',
      '',
      '',
      codes.join(),
    ]);

    await tap('Undo');
    expect(formValues()).toEqual([
      'Milena Vujošević',
      '069 005 151',
      'Vasa Raičkovića 19',
      'Podgorica',
      '42.90',
      'Primjer Shop',
      'RB100000051ME',
    ]);
    await photosAreGone();
  },
);

test("a recipient typed by hand does not take the amount and number of somebody else's label", async () => {
  await enterByHand();
  phone.label = LABEL;
  await tap('Photograph the label');
  await shoot();
  await screen.findByDisplayValue('Milena Vujošević');
  await tap('Undo');
  expect(formValues()).toEqual(['Goran Đurišić', '067/005-252', 'Makedonska 7', 'bar', '', '', '']);
});

test('an unreadable retake keeps what the first photo filled', async () => {
  await photograph(LABEL);
  await sees(CHECK);
  await retake({ lines: [], codes: [] });
  await sees('This photo could not be read. The fields keep what they had.');
  await tap('Save with 42.90 € COD');
  await hears('RB100000051ME, 42.90 €, Milena Vujošević, Podgorica, Created');
});

test("a label's village and second phone are in the form", async () => {
  await photograph(
    labelOf(['Goran Đurišić', 'Bajova 3', '81250 Cetinje, Njeguši', '067 005 252 / 069 654 321']),
  );
  await sees(CHECK);
  expect(formValues().slice(1, 4)).toEqual([
    '067 005 252, 069 654 321',
    'Bajova 3, Njeguši',
    'Cetinje',
  ]);
  await tap(/^Save/);
  await hears(/^UR000000001ME/);
  expect(await created()).toMatchObject([{ recipientPhone: '+38267005252, +38269654321' }]);
});

test('leaving a filled form asks first, and then deletes its photo', async () => {
  await photograph(LABEL);
  await sees(CHECK);
  await pressAndroidBack();
  await tap('Keep editing');
  expect(await field('Recipient')).toHaveDisplayValue('Milena Vujošević');

  await back();
  await tap('Leave');
  await control(/^Receive, /);
  await photosAreGone();
  expect(await created()).toEqual([]);
});
