import { act, screen } from '@testing-library/react-native';
import { MODES } from '../../server/platform/state';
import {
  addExpense,
  closeDay,
  deliver,
  deliverFor,
  fail,
  settle,
  startDay,
  startShift,
  switchToNewPhone,
  takePhoto,
} from './support/courier';
import { back, control, hears, refresh, sees, seesNo, signIn, tap, type } from './support/user';
import { launchApp, office, phone, setAirplaneMode, waitUntilInStep } from './support/world';

// What Cash, Expenses and Settlement say about money.

const refreshUnasked = () => act(() => phone.returnToForeground());

async function deliverWhileReassigned(recipient: string, trackingNumber: string) {
  await setAirplaneMode(true);
  await deliver(recipient);
  await office.do('reassign', { trackingNumber });
  await setAirplaneMode(false);
  await waitUntilInStep();
}

describe.each(MODES)('against the %s platform', (mode) => {
  beforeEach(async () => {
    await office.do('reset', { mode });
    await startDay();
  });

  test.each([
    ['is restored to an earlier state', () => office.do('backup'), () => office.do('restore')],
    ['lags', () => office.do('lag', { on: true }), async () => undefined],
    ['ends the day at midnight', async () => undefined, () => office.do('midnight')],
  ])('55.50 stays and is settled when the platform %s', async (_, before, after) => {
    await before();
    await deliver('Marko Petrović');
    await deliver('Ana Đurović');
    await waitUntilInStep();
    await after();
    await refresh();
    await waitUntilInStep();
    await hears('Collected: 55.50 €');
    await hears('Finished: 2 of 12');
    await closeDay();
    expect((await office.arrivals()).settlements).toMatchObject([{ takings: '55.50' }]);
  });

  test('a reassigned 35.50 less the payout is 25.50 in the review, the question and the closed day', async () => {
    await deliverWhileReassigned('Ana Đurović', 'RB100000002ME');
    await hears('Collected: 35.50 €');
    await tap('Settlement');
    await hears('Takings: 0.00 €');
    await hears('Not accepted by the office: 35.50 €');
    await hears('Cash to hand over: 25.50 €');
    await tap('Submit settlement');
    await sees('Submit and close the day?');
    await hears('Cash to hand over: 25.50 €');
    await tap('Submit');
    await sees('Day closed. Waiting for the office to confirm.');
    await hears('Cash to hand over: 25.50 €');
  });

  test('what another phone has recorded and settled is not owed, but for the 5.00 that it left out', async () => {
    await setAirplaneMode(true);
    await deliver('Marko Petrović');
    await deliver('Ivana Kovačević');
    await switchToNewPhone();
    await deliverFor('Marko Petrović', '15', 'Nema sitno');
    await deliver('Ivana Kovačević');
    await closeDay();
    await startShift();

    await setAirplaneMode(false);
    await launchApp();
    await hears('Collected: 5.00 €');
  });
});

describe('in an open day', () => {
  beforeEach(startDay);

  test('with a 40.00 expense, the reassigned 35.50 leaves 14.50 owed to the courier', async () => {
    await deliverWhileReassigned('Ana Đurović', 'RB100000002ME');
    await tap('Expenses');
    await addExpense('Fuel', '40');
    await back();
    await tap('Settlement');
    await hears('Owed to you: 14.50 €');
    await hears('Cash to hand over: 0.00 €');
    // The band and the sum's last line give the figure the same name.
    expect(screen.getAllByText('Owed to you', { includeHiddenElements: true })).toHaveLength(2);
    await tap('See why');
    await sees('The office gave this shipment to someone else.');
  });

  test('a second phone hands over the 124.00 that was refused on the first', async () => {
    await deliver('Marko Petrović');
    await deliverWhileReassigned('Amra Hodžić', 'RB100000009ME');
    await switchToNewPhone();
    await tap('Settlement');
    await hears('Cash to hand over: 134.00 €');
  });

  test("Cash accounts for the morning's 308.89", async () => {
    await deliverFor('Marko Petrović', '15', 'Nema sitno');
    await deliverFor('Ivana Kovačević', '50', 'Bez kusura');
    await fail('Petar Čelebić', 'Refused');
    await deliverWhileReassigned('Ana Đurović', 'RB100000002ME');
    await tap('Cash');
    await hears('Collected: 100.50 €');
    await hears('Outstanding: 144.49 €');
    await hears('Short: 5.00 €');
    await hears('Failed or returned: 60.00 €');
    await hears('Collected above what was due: −1.10 €');
    await hears('Total: 308.89 €');
  });

  test('a payout that arrives under the question stops it, and the next review names it', async () => {
    await deliver('Ana Đurović');
    await tap('Settlement');
    await waitUntilInStep();
    await tap('Submit settlement');
    await office.do('payouts', { amount: '5.00' });
    await refreshUnasked();
    await screen.findByText('Isplata: 5.00 €', { includeHiddenElements: true });
    await tap('Submit');
    await sees('Payouts: was −10.00 €, now −15.00 €');
    await hears('Cash to hand over: 20.50 €');
    expect((await office.arrivals()).settlements).toEqual([]);
  });

  test('a settlement that the office refuses comes back with what changed', async () => {
    await deliver('Ana Đurović');
    await tap('Settlement');
    await waitUntilInStep();
    await office.do('payouts', { amount: '5.00' });
    await settle();
    await sees(/Review it and submit again\.$/);
    await sees('Payouts: was −10.00 €, now −15.00 €');
    await settle();
    await sees('Day closed. Waiting for the office to confirm.');
    await hears('Cash to hand over: 20.50 €');
    await seesNo(/submit again/);
  });

  test('a day that the office closed meanwhile asks for no second review, and keeps its cash', async () => {
    await deliver('Ana Đurović');
    await tap('Settlement');
    await waitUntilInStep();
    await office.do('midnight', { how: 'close' });
    await settle();
    await sees(/^The office closed this day without a settlement/);
    await sees('Not accepted by the office: 35.50 €');
    await seesNo(/submit again/);
  });

  test('a settlement that the server fails to take is not blamed on the connection', async () => {
    await tap('Settlement');
    await waitUntilInStep();
    await office.do('faults', { path: '/settlements', status: 500, times: 100 });
    await settle();
    await sees('Not yet received by the office');
    await back();
    await sees(
      'A new shift can start once the office has your settlement. The server has a problem.',
    );
    await seesNo(/^Connect/);
  });

  test('a damaged action blocks Submit, with the reason, until it is acknowledged', async () => {
    await setAirplaneMode(true);
    await deliver('Ana Đurović');
    const [key = ''] = [...phone.storage].find(([, text]) => text.includes('recordOutcome')) ?? [];
    phone.storage.set(key, '{"format":');
    await launchApp();
    await tap('Settlement');
    await sees('A saved action is damaged. Read the warning at the top and tap OK.');
    expect(await control('Submit settlement')).toBeDisabled();
    await tap('OK');
    await seesNo(/damaged/);
    expect(await control('Submit settlement')).toBeEnabled();
  });

  test('an expense whose retaken receipt is refused keeps the earlier one', async () => {
    await tap('Expenses');
    await tap('Add expense');
    await tap('Fuel', 'radio');
    await type('Amount', '5');
    await takePhoto();
    await tap('Save');
    await control('Fuel, 5.00 €, Receipt');
    const { photos } = await office.arrivals();

    await office.do('faults', { path: '/media', status: 413 });
    await tap(/^Fuel, /);
    await control('Show the whole photo');
    await type('Amount', '6');
    await takePhoto();
    await tap('Save');
    await tap('Fuel, 6.00 €, Receipt, Needs attention');
    await control('Show the whole photo');
    await tap('Save');
    await control('Fuel, 6.00 €, Receipt');
    expect((await office.arrivals()).expenses).toMatchObject([
      { amount: '6.00', receiptUrl: photos[0] },
    ]);
  });

  test('an expense that was deleted here and edited on another phone comes back announced', async () => {
    await tap('Expenses');
    await addExpense('Fuel', '5');
    await waitUntilInStep();
    const other = await switchToNewPhone();
    await waitUntilInStep();

    await launchApp();
    await tap('Expenses');
    await tap(/^Fuel, /);
    await tap('Delete expense');
    await tap('Delete');
    await sees('No expenses today');
    await waitUntilInStep();

    other.setAirplaneMode(true);
    await launchApp(other.device());
    await tap('Expenses');
    await tap(/^Fuel, /);
    await type('Amount', '6');
    await tap('Save');
    await hears('Total: 6.00 €');
    await act(() => other.setAirplaneMode(false));
    await waitUntilInStep();

    await launchApp();
    await sees('Expense added elsewhere: Fuel, 6.00 €');
    await tap('Expenses');
    await hears('Total: 6.00 €');
  });
});

test('Cash does not say that there is none over cash that is held', async () => {
  await office.do('reset', { routeSize: 0 });
  await office.do('assign', { trackingNumber: 'RB100000031ME' });
  await startDay();
  await deliverWhileReassigned('Maša Ivanović', 'RB100000031ME');
  await tap('Cash');
  await control('Maša Ivanović, 18.00 €, RB100000031ME, Not accepted');
  await seesNo('No cash on delivery today');
});

test('payouts that a failing server withholds block Submit with that cause, until they load', async () => {
  await launchApp();
  await signIn();
  await office.do('faults', { path: '/payouts', status: 500, times: 100 });
  await tap('Start shift');
  await tap('Settlement');
  await sees('Your payouts did not load. The server has a problem.');
  await seesNo(/^Connect/);
  expect(await control('Submit settlement')).toBeDisabled();

  await office.do('faults/clear');
  await tap('Try again');
  await hears('Payouts: −10.00 €');
  expect(await control('Submit settlement')).toBeEnabled();
});
