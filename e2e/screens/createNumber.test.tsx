import { screen } from '@testing-library/react-native';
import {
  bodiesSent,
  formValues,
  GORAN,
  LABEL,
  labelOf,
  openCreate,
  openReceive,
  photograph,
  retake,
  scan,
  shoot,
  startWork,
  typeRecipient,
} from './support/operator';
import { control, field, hears, openFlagged, sees, seesNo, tap, type } from './support/user';
import { launchApp, phone, setAirplaneMode } from './support/world';

// Which number a new shipment is saved under.

const [MILENAS, GORANS] = ['RB100000051ME', 'RB100000052ME'];
const CHECK = 'Check each field against the photo.';
const DIFFERENCE = `The numbers differ, On the label, ${MILENAS}, In the form, ${GORANS}`;
const WHICH = "Which is the parcel's number?";
const TAKEN = 'A shipment with this number already exists.';
const WRITE = 'Write this number on the parcel';

const sent = () => bodiesSent('POST /shipments');

async function saveByHand(number = '') {
  await tap('Enter by hand');
  await typeRecipient();
  await type(/^Tracking/, number);
  await tap(/^Save/);
}

describe("Create for one unknown parcel, with a photo of another's label", () => {
  beforeEach(async () => {
    phone.label = LABEL;
    await openReceive();
    await scan(GORANS);
    await tap('Create');
    await shoot();
    await hears(DIFFERENCE);
  });

  test("shows both numbers, and saves only once the label's is chosen", async () => {
    await sees('Choose the number before saving.');
    await tap('Save');
    await tap(`Use ${MILENAS}`);
    await sees(`Number ${MILENAS}`);
    expect(sent()).toEqual([]);

    await tap('Save with 42.90 € COD');
    await hears(`${MILENAS}, 42.90 €, Milena Vujošević, Podgorica, Created`);
    await hears(`${GORANS}, Unknown`);
  });

  test('leaves nothing of the wrong label once the right one is photographed', async () => {
    await type('Phone', '069 005 159');
    phone.label = labelOf(GORAN);
    await tap('Wrong label: retake');
    await shoot();
    await screen.findByDisplayValue('Goran Đurišić');
    expect(formValues()).toEqual([
      'Goran Đurišić',
      '067 005 252',
      'Makedonska 7',
      'Bar',
      '',
      '',
      GORANS,
    ]);
    await tap('Save without COD');
    await hears(`${GORANS}, Goran Đurišić, Bar, Received`);
  });

  test('keeps the scanned number only after a second question, and only that number', async () => {
    await tap(`Keep ${GORANS}`);
    await sees('Milena Vujošević, Podgorica, 42.90 €');
    await tap('Cancel');
    await sees('Choose the number before saving.');

    await tap(`Keep ${GORANS}`);
    await tap('Yes, the same parcel');
    await sees(`Number ${GORANS}`);
    await type(/^Tracking/, 'RB100000053ME');
    await sees('Choose the number before saving.');
  });

  test('still asks after an unreadable retake', async () => {
    await retake({ lines: [], codes: [] });
    await sees(/^This photo could not be read/);
    await hears(DIFFERENCE);
  });
});

test("what was typed for one number is not saved under a label's other number", async () => {
  await openCreate();
  await tap('Enter by hand');
  await type(/^Tracking/, GORANS);
  await type(/^Cash on/, '12');
  phone.label = LABEL;
  await tap('Photograph the label');
  await shoot();
  await tap(`Use ${MILENAS}`);
  await control('Save with 42.90 € COD');
  await tap('Undo');
  expect(formValues()).toEqual(['', '', '', '', '12', '', GORANS]);
});

test('the printed number stands in for a blurred barcode, and is in view at Save', async () => {
  await photograph(labelOf([...GORAN, `Broj pošiljke: ${GORANS}`]));
  await sees('From the printed text. Check it.');
  await sees(`Number ${GORANS}`);
  await tap(/^Save/);
  await hears(`${GORANS}, Goran Đurišić, Bar, Created`);
  await seesNo(WRITE);
});

test("a postcode's barcode nearer the centre is not taken for the number", async () => {
  await photograph({ ...LABEL, codes: ['81000', '4006381333931', MILENAS] });
  await sees(`Number ${MILENAS}`);
  await tap(/^Save/);
  await hears(`${MILENAS}, 42.90 €, Milena Vujošević, Podgorica, Created`);
});

test('two codes that may both be the number are a choice', async () => {
  await photograph({ ...LABEL, codes: ['ORDER77120', MILENAS] });
  await sees(WHICH);
  expect(await field(/^Tracking/)).toHaveDisplayValue('');
  await tap('Save');
  await control('Use ORDER77120');
  await tap(`Use ${MILENAS}`);
  await tap(/^Save/);
  await hears(`${MILENAS}, 42.90 €, Milena Vujošević, Podgorica, Created`);
  expect(sent()).toHaveLength(1);
});

test('a retake of a barcode alone keeps the fields, and only offers its number', async () => {
  await photograph({ ...LABEL, codes: [] });
  await sees(CHECK);
  await retake({ lines: [], codes: [MILENAS] });
  await sees(WHICH);
  await tap('None of these');
  await sees('No number. One will be issued.');
  await control('Save with 42.90 € COD');
});

test('numbers issued after working offline are shown one by one, until each is written down', async () => {
  await openCreate();
  await setAirplaneMode(true);
  await saveByHand();
  await tap(/^Create shipment, /);
  await tap('Enter by hand');
  await typeRecipient();
  await type('Recipient', 'Ana Ilić');
  await sees('No number. One will be issued.');
  await tap(/^Save/);
  await control('2 pending');
  await seesNo(WRITE);

  await setAirplaneMode(false);
  await sees('1 more to write');
  await hears(`${WRITE}, UR000000001ME, Goran Đurišić, Makedonska 7, Bar`);
  await tap('Written');
  await hears(`${WRITE}, UR000000002ME, Ana Ilić, Makedonska 7, Bar`);
  await launchApp();
  await hears(`${WRITE}, UR000000002ME, Ana Ilić, Makedonska 7, Bar`);
  await tap('Written');
  await seesNo(WRITE);
});

test('an issued number is shown when the form returns to Receive', async () => {
  await openReceive();
  await scan('81000');
  await tap('Create');
  await saveByHand();
  await hears(`${WRITE}, UR000000001ME, Goran Đurišić, Makedonska 7, Bar`);
  await control('Clear list');
});

test('an issued number is shown when the form returns to the lookup', async () => {
  await startWork();
  await tap('Find a shipment');
  await type('Enter number', '81000');
  await tap('Find');
  await tap('Create shipment');
  await saveByHand();
  await hears(`${WRITE}, UR000000001ME, Goran Đurišić, Makedonska 7, Bar`);
  await sees('Unknown number');
});

test('a duplicate is marked at its number, is not sent again, and clears when the number changes', async () => {
  await openCreate();
  await saveByHand('RB100000031ME');
  await openFlagged();
  await tap('Correct');
  expect(await field(/^Tracking/)).toHaveDisplayValue('RB100000031ME');
  await tap('Save');
  await type(/^Tracking/, 'rb 100000031 me');
  await sees(TAKEN);
  expect(sent()).toHaveLength(1);

  await type(/^Tracking/, '');
  await seesNo(TAKEN);
  await tap('Save without COD');
  await hears(`${WRITE}, UR000000001ME, Goran Đurišić, Makedonska 7, Bar`);
});

test('a number that this phone has already created is marked the same way', async () => {
  await openCreate();
  await saveByHand(GORANS);
  await tap(/^Create shipment, /);
  await saveByHand(GORANS);
  await sees(TAKEN);
  await type(/^Tracking/, MILENAS);
  await seesNo(TAKEN);
});

test("another parcel's label does not inherit the amount of a shipment under correction", async () => {
  await photograph({ ...LABEL, codes: ['RB100000031ME'] });
  await tap('Save with 42.90 € COD');
  await openFlagged();
  await tap('Correct');
  phone.label = labelOf(GORAN, [GORANS]);
  await tap('Photograph the label');
  await shoot();
  await control('Undo');
  expect(formValues()).toEqual([
    'Goran Đurišić',
    '067 005 252',
    'Makedonska 7',
    'Bar',
    '',
    '',
    GORANS,
  ]);
});
