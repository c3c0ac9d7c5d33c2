import { screen } from '@testing-library/react-native';
import { addExpense, deliver, open, startDay, takePhoto } from './support/courier';
import { back, control, field, hears, openFlagged, sees, signIn, tap, type } from './support/user';
import { launchApp, office, phone, setAirplaneMode } from './support/world';

/** Backoffs pass at once. Timeouts and the slow retry are left alone. */
function skipBackoffs() {
  const { now, after } = phone.clock;
  const backoffs = [2000, 4000, 8000, 16_000];
  phone.clock = { now, after: (ms, run) => after(backoffs.includes(ms) ? 0 : ms, run) };
}

test('the banner opens the pending list, which gives each reason', async () => {
  await startDay();
  await setAirplaneMode(true);
  await deliver('Marko Petrović');
  await tap('1 pending');
  await hears(
    'Delivered: Marko Petrović, 20.00 €, No connection. It will be sent when you have one.',
  );
});

test('an action flagged for a passing fault offers Retry', async () => {
  skipBackoffs();
  await startDay();
  await office.do('faults', { path: '/delivery-events', status: 503, times: 5 });
  await deliver('Marko Petrović');
  await openFlagged();
  await sees('The server has a problem. The app keeps trying.');
  await tap('Retry');
  await sees('Nothing is waiting to be sent');
  expect((await office.arrivals()).events).toHaveLength(1);
});

test('a refused outcome is corrected in its form, filled in', async () => {
  await startDay();
  await office.do('faults', { path: '/delivery-events', status: 422 });
  await open('Marko Petrović');
  await tap('Delivered');
  await type(/^Note/, 'Primila supruga');
  await tap(/^Save/);
  await openFlagged();
  await tap('Correct');
  expect(await field(/^Note/)).toHaveDisplayValue('Primila supruga');
  await type('Amount collected', '19');
  await tap('Save 19.00 €');
  await sees('Nothing is waiting to be sent');
  expect((await office.arrivals()).events).toMatchObject([{ codCollected: '19.00' }]);
});

test.each([
  ['Ana Đurović', 'RB100000002ME', '0.00', '35.50'],
  ['Jelena Vuković', 'RB100000003ME', '20.00', ''],
])(
  "a correction for %s starts from what was collected, not from the office's new amount",
  async (recipient, trackingNumber, codAmount, shown) => {
    await startDay();
    await office.do('faults', { path: '/delivery-events', status: 422 });
    await deliver(recipient);
    await openFlagged();
    await office.do('change', { trackingNumber, codAmount });
    await tap('Send now');
    await tap('Correct');
    await sees(`Due: ${codAmount} €`);
    expect(await field('Amount collected')).toHaveDisplayValue(shown);
  },
);

test('an expense that was deleted before its refusal came can be deleted from its correction', async () => {
  await startDay();
  await setAirplaneMode(true);
  await tap('Expenses');
  await addExpense('Fuel', '5');
  await tap(/^Fuel, /);
  await tap('Delete expense');
  await tap('Delete');
  await hears('Total: 0.00 €');
  await back();
  await office.do('faults', { path: '/expenses', status: 422 });
  await setAirplaneMode(false);
  await openFlagged();
  await tap('Correct');
  expect(await field('Amount')).toHaveDisplayValue('5.00');
  await tap('Delete expense');
  await tap('Delete');
  await sees('Nothing is waiting to be sent');
  expect((await office.arrivals()).expenses).toEqual([]);
});

test('a refused expense is corrected in its form', async () => {
  await startDay();
  await office.do('faults', { path: '/expenses', status: 422 });
  await tap('Expenses');
  await addExpense('Fuel', '500');
  await back();
  await openFlagged();
  await tap('Correct');
  expect(await field('Amount')).toHaveDisplayValue('500.00');
  await type('Amount', '50');
  await tap('Save');
  await sees('Nothing is waiting to be sent');
  expect((await office.arrivals()).expenses).toMatchObject([{ amount: '50.00' }]);
});

test('a refused opening cannot be discarded, and is sent again', async () => {
  await office.do('faults', { path: '/workdays/open', status: 422 });
  await launchApp();
  await signIn();
  await tap('Start shift');
  await openFlagged();
  await control('Send again');
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  await tap('Send again');
  await sees('Nothing is waiting to be sent');
});

test('a photo that has gone missing must be taken again', async () => {
  await startDay();
  await setAirplaneMode(true);
  await open('Marko Petrović');
  await tap('Failed');
  await tap('Refused', 'radio');
  await takePhoto();
  await tap('Save');
  await sees('1 pending');
  phone.photos.clear();
  await setAirplaneMode(false);
  await openFlagged();
  await sees('The photo is no longer on this phone. Take it again.');
  await tap('Correct');
  await tap('Save');
  await sees('Take a photo to show that you were there.');
  await takePhoto();
  await tap('Save');
  await sees('Nothing is waiting to be sent');
  expect((await office.arrivals()).events).toMatchObject([{ reason: 'refused' }]);
});

test('a discarded delivery unblocks the settlement and keeps its cash in it', async () => {
  await startDay();
  await office.do('faults', { path: '/delivery-events', status: 404 });
  await deliver('Marko Petrović');
  await openFlagged();
  await tap('Discard');
  await sees('The 20.00 € that you collected stays in your settlement.');
  await tap('Discard');
  await sees('You discarded or replaced this.');
  await back();
  await open('Marko Petrović');
  await sees(/^You already hold 20.00 € for this shipment/);
  await back();
  await tap('Settlement');
  await hears('Cash to hand over: 0.00 €');
  await hears('Total in hand: 10.00 €');
  expect(await control('Submit settlement')).toBeEnabled();
});
