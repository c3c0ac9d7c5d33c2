import { act } from '@testing-library/react-native';
import { hardware } from '../support/native/camera';
import {
  bodiesSent,
  created,
  enterByHand,
  formValues,
  ISSUED_ROW,
  openCreate,
  typeRecipient,
} from './support/operator';
import { control, field, hears, openFlagged, sees, seesNo, tap, type } from './support/user';
import { setAirplaneMode } from './support/world';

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
