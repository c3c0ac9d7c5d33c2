import { screen, waitFor } from '@testing-library/react-native';
import { deliver, settle, startDay } from './support/courier';
import { hears, sees, signIn, tap, type } from './support/user';
import { answer, deviceWith, deviceWithRoute } from './support/wire';
import { launchApp, office, setAirplaneMode, waitUntilInStep } from './support/world';

const NOT_UNDERSTOOD = "The app cannot understand the server's answer. Tell the office.";

describe.each([
  ['fails', () => answer(500, {}), 'The server has a problem.'],
  ['answers something else', () => answer(200, 'hello'), `${NOT_UNDERSTOOD} Field: $`],
  [
    'sends part of the list',
    () => answer(200, [], { 'X-Total-Count': '80' }),
    'The server sent only part of the list. Tell the office.',
  ],
  [
    'sends too much',
    () => answer(200, Array(20_001).fill({})),
    "The server's answer is too large for the app. Tell the office.",
  ],
])('on a connected phone whose server %s', (_, respond, cause) => {
  test('a route that never loaded says so', async () => {
    await launchApp(deviceWith('/shipments', respond));
    await signIn();
    await sees('Your shipments did not load');
    await sees(cause);
  });

  test('an old route says so', async () => {
    await startDay();
    await launchApp(deviceWith('/shipments', respond));
    const notice = await screen.findByText(/^May be out of date/);
    expect(notice).toHaveTextContent(cause, { exact: false });
  });
});

test.each([
  [400, 'The server refused the request. Forced 400.'],
  [422, 'The server refused the request. Forced 422.'],
  [503, 'The server has a problem.'],
  [404, 'Your company has no shipment with this number.'],
])('a lookup that meets %i says: %s', async (status, message) => {
  await startDay();
  await office.do('faults', { path: '/shipments/', status });
  await tap('Scan');
  await type('Enter number', 'RB100000021ME');
  await tap('Find');
  await tap('Look it up');
  await sees(message);
});

describe('unreadable shipments', () => {
  const spoiling = (count: number) =>
    deviceWithRoute((route) =>
      route.map((shipment, index) => (index < count ? { ...shipment, status: 'lost' } : shipment)),
    );

  test('one is listed with its number and field, before and after the shift starts', async () => {
    await launchApp(spoiling(1));
    await signIn();
    await hears('Assigned shipments: 11');
    await sees('RB100000001ME. Field: status');
    await tap('Start shift');
    await hears('Finished: 0 of 11');
    await sees('1 shipment could not be read');
    await sees('RB100000001ME. Field: status');
  });

  test('many have a screen of their own', async () => {
    await launchApp(spoiling(8));
    await signIn();
    await tap('Show all 8');
    await hears('RB100000008ME, Field: status');
  });
});

describe('a red toast', () => {
  /** Left alone, a toast stays for five seconds. */
  const goesAtOnce = (text: string) =>
    waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0), { timeout: 3000 });

  test('goes when the flagged action has been sent', async () => {
    const toast = 'An action could not be sent. Open the pending list.';
    await startDay();
    await setAirplaneMode(true);
    await deliver('Marko Petrović');
    await office.do('faults', { path: '/delivery-events', status: 422 });
    await tap('1 pending');
    await setAirplaneMode(false);
    await sees(toast);
    await tap('Retry');
    await goesAtOnce(toast);
  });

  test('does not ask for another review over a closed day', async () => {
    const toast = 'The office did not accept the settlement. Review it and submit again.';
    await startDay();
    await deliver('Ana Đurović');
    await waitUntilInStep();
    await setAirplaneMode(true);
    await tap('Settlement');
    await office.do('payouts', { amount: '3.00' });
    await settle();
    await sees('Not yet received by the office');
    await setAirplaneMode(false);
    await sees(toast);
    await hears('Cash to hand over: 22.50 €');
    await settle();
    await sees(/^Day closed/);
    await goesAtOnce(toast);
  });
});
