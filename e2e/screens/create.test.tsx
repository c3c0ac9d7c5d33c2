import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Recognition } from '../../src/utils/device/types';
import { hardware } from '../support/native/camera';
import {
  bodiesSent,
  formValues,
  GORAN,
  LABEL,
  labelOf,
  openCreate,
  photograph,
  printed,
  retake,
  shoot,
  startWork,
  typeRecipient,
} from './support/operator';
import {
  back,
  control,
  field,
  hears,
  openFlagged,
  pressAndroidBack,
  sees,
  seesNo,
  tap,
  type,
} from './support/user';
import { launchApp, office, phone, setAirplaneMode } from './support/world';

const EMPTY = ['', '', '', '', '', '', ''];
const CHECK = 'Check each field against the photo.';
const UNREADABLE = /^The label could not be read\..* in Cyrillic\./;
const ISSUED_ROW = 'UR000000001ME, Goran Đurišić, Bar, Created';

const created = async () => (await office.arrivals()).shipments;
const photosAreGone = () => waitFor(() => expect(phone.photos.size).toBe(0));

async function photographWith(recognition: Recognition) {
  await startWork();
  await launchApp({ ...phone.device(), recognition });
  await tap(/^Create shipment, /);
  await shoot();
}

async function enterByHand() {
  await openCreate();
  await tap('Enter by hand');
  await typeRecipient();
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

test.each([
  ['Cetinje, Njeguši', 'Cetinje', 'Njeguši'],
  ['Podgorica, Zabjelo', 'Podgorica', 'Zabjelo'],
])(
  'what follows the town in "%s" goes to the address in plain sight',
  async (typed, city, rest) => {
    await enterByHand();
    await type('City', typed);
    await sees(`“${rest}” is added to the address`);
    await sees(`Saved as: Makedonska 7, ${rest}`);
    await tap(/^Save/);
    await hears(/^UR000000001ME/);
    expect(await created()).toMatchObject([{ address: `Makedonska 7, ${rest}`, city }]);
  },
);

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

test('a town abroad and two towns are refused beside the field, and Tuzi, Podgorica is Tuzi', async () => {
  await enterByHand();
  await type('City', 'Bar, Italija');
  await tap(/^Save/);
  await sees(/^Not a town in Montenegro/);
  await type('City', 'Podgorica, Budva');
  await sees(/^This names more than one town/);
  await type('City', 'Tuzi, Podgorica');
  await tap(/^Save/);
  await hears('UR000000001ME, Goran Đurišić, Tuzi, Created');
  expect(await created()).toMatchObject([{ address: 'Makedonska 7', city: 'Tuzi' }]);
});

test.each([
  ['067 005 252 / 069 654 321', '+38267005252, +38269654321'],
  ['067 005 252 posle 16h', '+38267005252 posle 16h'],
])('the phone "%s" reaches the office whole', async (typed, recipientPhone) => {
  await enterByHand();
  await type('Phone', '067 005 252 / 069 654 32');
  await tap(/^Save/);
  await sees(/^Not a valid number/);
  await type('Phone', typed);
  await tap(/^Save/);
  await hears(ISSUED_ROW);
  expect(await created()).toMatchObject([{ recipientPhone }]);
});

test('Save names each missing or wrong field, and takes them as people type them', async () => {
  await openCreate();
  await tap('Enter by hand');
  await tap(/^Save/);
  await sees("Enter the recipient's name.");
  await sees("Enter the recipient's phone.");
  await sees('Enter the address.');
  await sees('Enter the city.');

  await typeRecipient();
  await type('Phone', '067 123 45');
  await type('City', 'Beograd');
  await type(/^Cash on/, '1.234');
  await tap(/^Save/);
  await sees(/^Not a valid number/);
  await sees(/^Not a town in Montenegro/);
  await sees(/^Thousands or decimals/);

  await type('Phone', '00382 067 123 456');
  await type('City', 'NIKSIC ');
  await type(/^Cash on/, '35,5');
  await tap(/^Save/);
  await hears('UR000000001ME, 35.50 €, Goran Đurišić, Nikšić, Created');
  expect(bodiesSent('POST /shipments')).toMatchObject([
    { recipientPhone: '+38267123456', city: 'Nikšić', codAmount: '35.50' },
  ]);
});

test.each([
  ['denied', { permission: 'denied' }, 'The camera is turned off for this app.'],
  ['missing', { present: false }, 'The camera is not available.'],
])('with the camera %s the form says why, and a blank COD is none', async (_, state, reason) => {
  Object.assign(hardware, state);
  await openCreate();
  await sees(`${reason} Type the label in instead.`);
  await typeRecipient();
  await tap('Save without COD');
  await hears(ISSUED_ROW);
  expect(await created()).toMatchObject([{ codAmount: '0.00', status: 'created' }]);
});

test('a shipment without a number reads Number pending offline, until one is issued', async () => {
  await enterByHand();
  await setAirplaneMode(true);
  await tap(/^Save/);
  await hears('Number pending, Goran Đurišić, Bar, Created, Not sent yet');
  await control('1 pending');
  await setAirplaneMode(false);
  await hears(ISSUED_ROW);
  expect(await created()).toMatchObject([{ trackingNumber: 'UR000000001ME' }]);
});

test('a duplicate number is corrected in its form, filled in', async () => {
  await enterByHand();
  await type(/^Cash on/, '12');
  await type(/^Tracking/, 'RB100000031ME');
  await tap(/^Save/);
  await openFlagged();
  await tap('Correct');
  await field('Recipient');
  await sees('A shipment with this number already exists.');
  expect(formValues()).toEqual([
    'Goran Đurišić',
    '067 005 252',
    'Makedonska 7',
    'Bar',
    '12.00',
    '',
    'RB100000031ME',
  ]);

  await type(/^Tracking/, 'RB100000052ME');
  await tap(/^Save/);
  await sees('Nothing is waiting to be sent');
  expect(await created()).toMatchObject([{ trackingNumber: 'RB100000052ME', codAmount: '12.00' }]);
});

test('a double tap on Save creates one shipment', async () => {
  await enterByHand();
  const save = await control(/^Save/);
  await act(async () => {
    const tapped = { nativeEvent: {}, persist() {}, currentTarget: save, target: save };
    save.props.onClick(tapped);
    save.props.onClick(tapped);
  });
  await hears(ISSUED_ROW);
  await seesNo(/pending/);
  expect(bodiesSent('POST /shipments')).toHaveLength(1);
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
