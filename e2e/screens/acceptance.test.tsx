import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MODES } from '../../server/platform/state';
import { hardware } from '../support/native/camera';
import {
  addExpense,
  deliver,
  open,
  rowNames,
  scrollThroughList,
  seesFinished,
  settle,
  startDay,
  takePhoto,
} from './support/courier';
import {
  closeBatch,
  formValues,
  LABEL,
  openBatch,
  openCreate,
  openReceive,
  scan,
  seesCounts,
  shoot,
  shows,
  statusOf,
} from './support/operator';
import {
  back,
  control,
  hears,
  holdUp,
  sees,
  seesNo,
  showToCamera,
  signIn,
  tap,
  type,
  waitUntilSent,
} from './support/user';
import { launchApp, office, phone, setAirplaneMode, standIn } from './support/world';

describe.each(MODES)('against the %s platform', (mode) => {
  beforeEach(() => office.do('reset', { mode }));

  test('acceptance check 1: Start shift puts 12 shipments out for delivery, by city and neighbourhood', async () => {
    await launchApp();
    await signIn();
    await hears('Assigned shipments: 12');
    await hears('COD total: 308.89 €');
    await tap('Start shift');
    await scrollThroughList();

    await waitFor(() => expect(rowNames()).toHaveLength(12));
    expect(screen.getAllByRole('heading').map((heading) => heading.children.join(''))).toEqual([
      'Route',
      ...['Bar', 'Topolica'],
      ...['Budva', 'Podkošljun', 'Rozino'],
      'Cetinje',
      ...['Nikšić', 'Kličevo', 'Other addresses'],
      ...['Podgorica', 'Blok V', 'Centar', 'City Kvart', 'Zabjelo'],
    ]);
    await waitUntilSent();
    const onPlatform = [...standIn.platform.shipments.values()].filter(
      (one) => one.courierId === 'courier',
    );
    expect(onPlatform.map(({ status }) => status)).toEqual(Array(12).fill('out_for_delivery'));
  });

  test('acceptance check 2: part of a phone number leaves only the shipments that match', async () => {
    await startDay();
    await type('Search', '067 123');
    await waitFor(() => expect(rowNames()).toEqual(['Marko Petrović']));
  });

  test('acceptance check 3: a scanned label opens its card, and an unknown code is not on the route', async () => {
    await startDay();
    await tap('Scan');
    await holdUp('XX999');
    await sees('Not on your route');

    await showToCamera(['RB100000002ME']);
    await sees('Ana Đurović');
    await hears('To collect: 35.50 €');
  });

  test('acceptance check 4: with the camera denied, a typed number finds the shipment', async () => {
    hardware.permission = 'denied';
    await startDay();
    await tap('Scan');
    await sees('The camera is turned off for this app. Type the number from the label instead.');
    jest.mocked(Linking.openSettings).mockClear().mockResolvedValue();
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await type('Enter number', ' rb 100-000-002 me ');
    await tap('Find');
    await hears('To collect: 35.50 €');
  });

  test('acceptance check 5: Failed is not saved until it has a reason and a photo', async () => {
    await startDay();
    await open('Marko Petrović');
    await tap('Failed');
    await tap('Save');
    await sees('Choose a reason.');
    await sees('Take a photo to show that you were there.');

    await tap('Not at home', 'radio');
    await tap('Save');
    await seesNo('Choose a reason.');
    await sees('Take a photo to show that you were there.');
    expect((await office.arrivals()).events).toEqual([]);

    await takePhoto();
    await tap('Save');
    await seesFinished('Marko Petrović', 'Failed');
    const { events, photos } = await office.arrivals();
    expect(photos).toHaveLength(1);
    expect(events).toMatchObject([
      { outcome: 'failed', reason: 'not_at_home', photoUrl: photos[0] },
    ]);
  });

  test('acceptance check 6: three deliveries in airplane mode are pending, then arrive once each', async () => {
    await startDay();
    await setAirplaneMode(true);
    for (const recipient of ['Marko Petrović', 'Ana Đurović', 'Jelena Vuković'])
      await deliver(recipient);
    await sees('3 pending');
    expect((await office.arrivals()).events).toEqual([]);

    await setAirplaneMode(false);
    await waitUntilSent();
    const { events } = await office.arrivals();
    expect(events.map(({ shipmentId }) => shipmentId)).toEqual([
      'shipment-1',
      'shipment-2',
      'shipment-3',
    ]);
  });

  test('acceptance check 7: 20.00 and 35.50, less 5.00 and 10.00, leave 40.50 to hand over', async () => {
    await startDay();
    await deliver('Marko Petrović');
    await deliver('Ana Đurović');
    await tap('Expenses');
    await addExpense('Fuel', '5');
    await back();
    await waitUntilSent();

    await tap('Settlement');
    await hears('Takings: 55.50 €');
    await hears('Expenses: −5.00 €');
    await hears('Payouts: −10.00 €');
    await hears('Cash to hand over: 40.50 €');
    await settle();
    await sees('Day closed. Waiting for the office to confirm.');
    expect((await office.arrivals()).settlements).toMatchObject([{ cashToHandOver: '40.50' }]);
  });

  test('acceptance check 8: one queued action blocks the settlement, with a message', async () => {
    await startDay();
    await setAirplaneMode(true);
    await deliver('Marko Petrović');
    await tap('Settlement');
    await tap('Submit settlement');

    await sees('Send 1 action first. The settlement is blocked until then.');
    expect(await control('Submit settlement')).toBeDisabled();
    expect(screen.queryByText('Submit and close the day?')).toBeNull();
  });

  test('acceptance check 9: an exchange is not delivered until the take-back is confirmed', async () => {
    await startDay();
    await open('Nikola Radović');
    await sees('Patike, broj 43');
    await sees('Patike, broj 42, u kutiji');
    await tap('Delivered');
    await tap('Save');
    await sees('Take the item back and confirm it here.');
    expect((await office.arrivals()).events).toEqual([]);

    await tap(/^I took the item back/, 'checkbox');
    await tap('Save');
    await seesFinished('Nikola Radović', 'Delivered, Exchange');
    expect((await office.arrivals()).events).toMatchObject([{ exchangeTakenBack: true }]);
  });
});

test('acceptance check 10: of 2 known codes and 1 unknown, 2 are in the warehouse and 1 is flagged', async () => {
  await openReceive();
  for (const code of ['RB100000041ME', 'RB100000046ME', 'RB100000051ME']) await scan(code);

  await seesCounts('All 3', 'Received 2', 'Pending 0', 'Flagged 1');
  await shows('Flagged 1', ['RB100000051ME, Unknown']);
  await shows('Received 2', [
    'RB100000046ME, 33.00 €, Ognjen Raičević, Pljevlja, Received',
    'RB100000041ME, 24.90 €, Nađa Mugoša, Podgorica, Received',
  ]);
  expect(['RB100000041ME', 'RB100000046ME', 'RB100000051ME'].map(statusOf)).toEqual([
    'in_warehouse',
    'in_warehouse',
    undefined,
  ]);
});

test('acceptance check 11: a photographed label fills the form, and with its city edited is created', async () => {
  phone.label = LABEL;
  await openCreate();
  await shoot();
  await sees('Check each field against the photo.');
  expect(formValues()).toEqual([
    'Milena Vujošević',
    '069 005 151',
    'Vasa Raičkovića 18',
    'Podgorica',
    '42.90',
    'Primjer Shop',
    'RB100000051ME',
  ]);

  await type('City', 'Tuzi');
  await tap('Save with 42.90 € COD');
  await hears('RB100000051ME, 42.90 €, Milena Vujošević, Tuzi, Created');
  expect((await office.arrivals()).shipments).toMatchObject([
    {
      trackingNumber: 'RB100000051ME',
      status: 'created',
      recipientName: 'Milena Vujošević',
      recipientPhone: '+38269005151',
      address: 'Vasa Raičkovića 18',
      city: 'Tuzi',
      codAmount: '42.90',
      senderName: 'Primjer Shop',
    },
  ]);
});

test('acceptance check 12: 4 of the 5 expected and 1 other show 1 missing and 1 extra', async () => {
  const scanned = [41, 42, 43, 44, 46].map((serial) => `RB1000000${serial}ME`);
  await openBatch();
  for (const code of scanned) await scan(code);

  await seesCounts('Expected 5', 'Scanned 5', 'Missing 1', 'Extra 1');
  await shows('Missing 1', ['RB100000045ME, Missing']);
  await shows('Extra 1', ['RB100000046ME, Extra']);
  await closeBatch('Jedna nije stigla');
  await hears("Batch PG-1001, 5 expected, 5 scanned: 1 missing, 1 extra, The office's count");
  await hears('Open batches: 1');
  expect((await office.arrivals()).batches[0]).toMatchObject({
    id: 'PG-1001',
    state: 'closed',
    scannedTrackingNumbers: scanned,
    note: 'Jedna nije stigla',
  });
});
