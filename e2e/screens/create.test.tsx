import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Recognition } from '../../src/utils/device/types';
import { hardware } from '../support/native/camera';
import {
  bodiesSent,
  formValues,
  LABEL,
  openCreate,
  printed,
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

async function photograph(label: typeof LABEL) {
  phone.label = label;
  await openCreate();
  await shoot();
}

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

test('a retake replaces the photo and all that was read from it, and keeps what was typed', async () => {
  await photograph(LABEL);
  await sees(CHECK);
  await type('Address', 'Makedonska 9');
  const lines = printed('Primalac:', 'Goran Đurišić', 'Makedonska 7', '85000 Bar', '067 005 252');
  phone.label = { lines, codes: [] };
  await tap('Retake');
  await shoot();
  await screen.findByDisplayValue('Goran Đurišić');
  expect(formValues()).toEqual(['Goran Đurišić', '067 005 252', 'Makedonska 9', 'Bar', '', '', '']);
  await waitFor(() => expect(phone.photos.size).toBe(1));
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
