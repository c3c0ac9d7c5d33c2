import {
  backToHome,
  expectScansSent,
  formValues,
  LABEL,
  openReceive,
  passTime,
  scan,
  seesCounts,
  shoot,
  shows,
  statusOf,
  typeRecipient,
} from './support/operator';
import {
  back,
  control,
  field,
  hears,
  openFlagged,
  sees,
  seesNo,
  signIn,
  signOut,
  tap,
} from './support/user';
import { launchApp, office, phone, setAirplaneMode } from './support/world';

const A = 'RB100000041ME';
const B = 'RB100000042ME';
const ROW_A = `${A}, 24.90 €, Nađa Mugoša, Podgorica, Received`;

beforeEach(openReceive);

test('offline rows read Pending, then Received or Unknown', async () => {
  await setAirplaneMode(true);
  await scan(A);
  await scan('XX999');
  await shows('Pending 2', ['XX999, Pending', `${A}, Pending`]);
  expect(statusOf(A)).toBe('created');

  await setAirplaneMode(false);
  await hears('Unknown code, XX999');
  await shows('All 2', ['XX999, Unknown', ROW_A]);
  await backToHome();
  await control('Receive, 1 received, 1 flagged');
  await seesNo(/pending/);
});

test('a parcel that cannot be received says why on its row, and is asked again when rescanned', async () => {
  await scan('RB100000001ME');
  await hears('Not received: Assigned, RB100000001ME');
  await shows('Flagged 1', [
    'RB100000001ME, 20.00 €, Marko Petrović, Podgorica, Not received, Assigned',
  ]);
  expect(statusOf('RB100000001ME')).toBe('assigned');

  await office.do('change', { trackingNumber: 'RB100000001ME', status: 'returned_to_warehouse' });
  await scan('RB100000001ME');
  await seesCounts('All 1', 'Received 1', 'Pending 0', 'Flagged 0');
  expect(statusOf('RB100000001ME')).toBe('in_warehouse');
});

test('an unknown code leads to Create shipment with its number, and is then received with no second scan', async () => {
  phone.label = { ...LABEL, codes: ['XX999'] };
  await scan('XX999');
  await tap('Create');
  await shoot();
  await sees('Check each field against the photo.');
  expect(formValues().at(-1)).toBe('XX999');
  await tap(/^Save/);

  await shows('All 1', ['XX999, 42.90 €, Milena Vujošević, Podgorica, Received']);
  await hears('Accepted, XX999');
  await sees('Podgorica');
  await seesCounts('All 1', 'Received 1', 'Pending 0', 'Flagged 0');
  expect(statusOf('XX999')).toBe('in_warehouse');
});

test('a refusal that comes while a row is open is on the bar afterwards', async () => {
  await setAirplaneMode(true);
  await scan('XX999');
  await tap('XX999, Pending');
  await setAirplaneMode(false);
  await sees('Unknown number');
  await back();
  await hears('Unknown code, XX999');
});

test('the list, its counts and what is a repeat outlast a restart', async () => {
  await scan(A);
  await scan('XX999');
  await hears('XX999, Unknown');
  await setAirplaneMode(true);
  await scan(B);

  await launchApp();
  await control('1 pending');
  await tap('Receive, 1 received, 1 flagged');
  await seesCounts('All 3', 'Received 1', 'Pending 1', 'Flagged 1');
  await shows('All 3', [`${B}, Pending`, 'XX999, Unknown', ROW_A]);
  await scan(B);
  await hears(`Already scanned, ${B}`);
  await setAirplaneMode(false);
  await control('Received 2', 'radio');
  expectScansSent(A, 'XX999', B);
});

test('a parcel that comes back more than ten minutes later is received again', async () => {
  await scan(A);
  await hears(ROW_A);
  passTime(9 * 60_000);
  await scan(A);
  await hears(`Already scanned, ${A}`);

  await office.do('assign', { trackingNumber: A });
  await office.do('change', { trackingNumber: A, status: 'returned_to_warehouse' });
  passTime(60_000);
  await scan(A);
  await hears(`Accepted, ${A}`);
  await shows('All 1', [ROW_A]);
  expectScansSent(A, A);
  expect(statusOf(A)).toBe('in_warehouse');
});

test('Clear list warns of flagged rows, and keeps the pending ones', async () => {
  await scan(A);
  await scan('XX999');
  await hears('XX999, Unknown');
  await setAirplaneMode(true);
  await scan(B);
  await tap('Clear list');
  await sees('1 flagged parcel was not received, and will leave the list too.');
  await tap('Clear list');
  await shows('All 1', [`${B}, Pending`]);

  await setAirplaneMode(false);
  await seesCounts('All 1', 'Received 1', 'Pending 0', 'Flagged 0');
  expect([A, B].map(statusOf)).toEqual(['in_warehouse', 'in_warehouse']);
});

test('a refused scan holds no other back, and the banner leads to Retry', async () => {
  await office.do('faults', { path: '/warehouse/receive', status: 422 });
  await scan(A);
  await scan(B);
  await seesCounts('All 2', 'Received 1', 'Pending 0', 'Flagged 1');
  await backToHome();
  await openFlagged();
  await hears(`Receive: ${A}, The server refused what was entered. Forced 422., Needs attention`);
  await tap('Retry');
  await sees('Nothing is waiting to be sent');
  expect(statusOf(A)).toBe('in_warehouse');
});

test("a refused scan's row leads to Discard, which takes it off the list", async () => {
  await office.do('faults', { path: '/warehouse/receive', status: 422 });
  await scan(A);
  await tap(`${A}, Needs attention`);
  await tap('Discard');
  await sees('Discard this action?');
  await tap('Discard');
  await sees('You discarded or replaced this.');
  await back();
  await sees('Nothing scanned yet');
  expect(statusOf(A)).toBe('created');
});

test("another operator sees and sends none of the first one's scans, which go on their return", async () => {
  await setAirplaneMode(true);
  await scan(A);
  await backToHome();
  await signOut();
  await field('Company code');
  await setAirplaneMode(false);

  await signIn('operator2@example.com');
  await tap('Receive, Scan incoming parcels');
  await scan(B);
  await shows('Received 1', [`${B}, Filip Krivokapić, Kotor, Received`]);
  expectScansSent(B);
  await backToHome();
  await signOut();

  await signIn('operator@example.com');
  await tap('Receive, 1 received');
  await shows('All 1', [ROW_A]);
  expectScansSent(B, A);
});

test('a scan that the server refuses does not stay green', async () => {
  await office.do('faults', { path: '/warehouse/receive', status: 422 });
  await scan(A);
  await hears(`Not received, ${A}`);
  expect(phone.vibrations).toEqual([[80], [300, 120, 300, 120, 300]]);
});

test('Clear list warns of a created shipment whose number is only on the list', async () => {
  await backToHome();
  await tap(/^Create shipment, /);
  await tap('Enter by hand');
  await typeRecipient();
  await tap(/^Save/);
  await hears(/^UR000000001ME/);
  await tap(/^Receive, /);
  await tap('Clear list');
  await sees(/^1 shipment that you created is not received yet/);
});
