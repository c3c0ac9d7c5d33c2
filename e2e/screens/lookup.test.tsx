import { waitFor } from '@testing-library/react-native';
import { receive } from '../../server/platform/warehouse';
import {
  expectScansSent,
  openReceive,
  scan,
  seesCounts,
  startWork,
  statusOf,
  typeNumber,
  typeRecipient,
} from './support/operator';
import { back, control, hears, holdUp, sees, seesNo, tap, type } from './support/user';
import { launchApp, office, phone, setAirplaneMode, standIn } from './support/world';

async function lookUp(text: string) {
  await tap('Find a shipment');
  await type('Enter number', text);
  await tap('Find');
}

test('a typed number opens its shipment, and nothing is received or stored', async () => {
  await startWork();
  await lookUp(' rb 100-000-041 me');
  for (const text of ['RB100000041ME', 'Podgorica', 'Created', 'Nađa Mugoša']) await sees(text);
  await sees('Bratstva i jedinstva 15, Centar, Podgorica');
  await hears('Cash on delivery: 24.90 €');
  expectScansSent();
  expect(statusOf('RB100000041ME')).toBe('created');
  expect([...phone.storage.values()].join()).not.toContain('Mugoša');
  await back();
  await control('Received today: 0');
});

test('a scanned exchange says what to take back', async () => {
  await startWork();
  await tap('Find a shipment');
  await holdUp('RB100000004ME');
  for (const text of ['Exchange', 'Take back', 'Patike, broj 42, u kutiji']) await sees(text);
  expectScansSent();
});

test('an unknown number offers Create, and then shows the new shipment', async () => {
  await startWork();
  await lookUp('ab-12');
  await sees('Your company has no shipment with this number.');
  await tap('Create shipment');
  await tap('Enter by hand');
  await typeRecipient();
  await tap(/^Save/);
  await sees('Goran Đurišić');
  await seesNo('Not sent yet');
  expect(statusOf('ab-12') ?? statusOf('AB12')).toBe('created');
});

test('a link that was looked up does not become the number of a new shipment', async () => {
  await startWork();
  await tap('Find a shipment');
  await holdUp('https://shop.example/akcija');
  await tap('Create shipment');
  await tap('Enter by hand');
  await typeRecipient();
  await tap(/^Save/);
  await waitFor(() => expect(statusOf('UR000000001ME')).toBe('created'));
});

test("offline, a row opens with what the phone knew, and the platform's news follows", async () => {
  await openReceive();
  await scan('RB100000041ME');
  await hears(/^RB100000041ME, .*Received$/);
  await setAirplaneMode(true);
  await office.do('assign', { trackingNumber: 'RB100000041ME' });
  await tap(/^RB100000041ME, /);
  await sees(/^As this phone knew it at \d\d:\d\d\. No connection\.$/);
  await sees('In warehouse');
  await setAirplaneMode(false);
  await sees('Assigned');
  await seesNo(/^As this phone knew it/);
});

test('a lookup that fails names the cause, and can be tried again', async () => {
  await startWork();
  phone.hasSignal = false;
  await lookUp('RB100000041ME');
  await sees('The shipment did not load');
  await seesNo('Create shipment');
  phone.hasSignal = true;
  await tap('Try again');
  await sees('Nađa Mugoša');
});

test("Home's counts open what they count, and a refused row gives its reason and remedy", async () => {
  await openReceive();
  for (const number of ['RB100000041ME', 'RB100000001ME']) await typeNumber(number);
  await seesCounts('All 2', 'Received 1', 'Pending 0', 'Flagged 1');
  await setAirplaneMode(true);
  await typeNumber('RB100000042ME');
  await back();
  await control('Received today: 1');
  await control('Unsent: 1');
  await tap('Flagged: 1');
  await seesNo('RB100000041ME');
  await tap(/^RB100000001ME, /);
  await sees('Not received: Assigned');
  await sees('Scan it again once its courier has synced, or ask the office.');
});

test("yesterday's receipts are not today's", async () => {
  await openReceive();
  phone.clock.now = () => new Date('2027-01-06T23:50').getTime();
  await launchApp();
  await tap(/^Receive, /);
  await typeNumber('RB100000041ME');
  await hears(/^RB100000041ME, .*Received$/);
  phone.clock.now = () => new Date('2027-01-07T00:10').getTime();
  await launchApp();
  await control('Receive, 1 received');
  await control('Received today: 0');
});

test('Home opens a batch, and shows its progress as counted on this phone', async () => {
  await startWork();
  await control('Intake control, 2 open batches');
  await tap('Batch NK-1002, 0 of 2');
  for (const number of ['RB100000047ME', 'RB100000046ME']) await typeNumber(number);
  await back();
  await control('Batch NK-1002, 1 of 2, 1 extra');
  await control('Intake control, 2 open batches. Counted on this phone');
});

test('what a colleague received stops reading "Created, not yet received"', async () => {
  await startWork();
  await tap(/^Create shipment, /);
  await tap('Enter by hand');
  await typeRecipient();
  await tap(/^Save/);
  await hears('UR000000001ME, Goran Đurišić, Bar, Created');
  await sees('Created, not yet received');

  const { platform } = standIn;
  const colleague = platform.accounts.find(({ user }) => user.role === 'operator');
  if (colleague) receive(platform, colleague.user, 'UR000000001ME');
  await launchApp();
  await seesNo('Created, not yet received');
  await tap(/^Receive, /);
  await hears('UR000000001ME, Goran Đurišić, Bar, In warehouse');
});
