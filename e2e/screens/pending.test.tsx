import { screen } from '@testing-library/react-native';
import { addExpense, deliver, open, settle, startDay, takePhoto } from './support/courier';
import {
  back,
  control,
  field,
  hears,
  openFlagged,
  refresh,
  sees,
  seesNo,
  signIn,
  tap,
  type,
} from './support/user';
import { answer, deviceWith, skipBackoffs } from './support/wire';
import { launchApp, office, phone, setAirplaneMode, waitUntilInStep } from './support/world';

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
    await control('1 pending, Needs attention');
    await office.do('change', { trackingNumber, codAmount });
    await refresh();
    await sees(`COD changed: ${recipient}`);
    await openFlagged();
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
  await control('Retry');
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  await tap('Retry');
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
  await hears('Cash to hand over: 10.00 €');
  expect(await control('Submit settlement')).toBeEnabled();
});

test.each(['Retry', 'Send now'])(
  "a 422 shows the platform's words, and %s sends it",
  async (button) => {
    await startDay();
    await office.do('faults', { path: '/delivery-events', status: 422 });
    await deliver('Marko Petrović');
    await openFlagged();
    await sees('The server refused what was entered. Forced 422.');
    await tap(button);
    await sees('Nothing is waiting to be sent');
    expect((await office.arrivals()).events).toMatchObject([{ codCollected: '20.00' }]);
  },
);

async function failWithPhoto() {
  await open('Marko Petrović');
  await tap('Failed');
  await tap('Refused', 'radio');
  await takePhoto();
  await tap('Save');
  await tap('1 pending');
}

test('an answer that cannot be read is called that, with its field', async () => {
  await startDay();
  await launchApp(deviceWith('/media', () => answer(201, { link: 'somewhere' })));
  await failWithPhoto();
  await sees(/^The app cannot understand the server's answer. Tell the office. Field: url/);
});

test("a photo's row shows how far its upload has come", async () => {
  await startDay();
  await office.do('faults', { path: '/media', delayMs: 60_000 });
  await failWithPhoto();
  await hears('Failed: Marko Petrović, Sending the photo: 50%');
});

test('a row says when the platform has asked for a pause', async () => {
  await startDay();
  await office.do('faults', { path: '/delivery-events', status: 429, retryAfter: 600 });
  await deliver('Marko Petrović');
  await tap('1 pending');
  await hears(
    /^Delivered: Marko Petrović, 20.00 €, The server asked for a pause until .*\d\d:\d\d\.$/,
  );
});

test('work that a restored platform lacks says why it is pending again', async () => {
  await startDay();
  await office.do('backup');
  await deliver('Marko Petrović');
  await waitUntilInStep();
  await office.do('restore');
  await office.do('faults', { path: '/delivery-events', delayMs: 60_000 });
  await refresh();
  await tap('1 pending');
  await sees(/^The office has had this once. It is being sent again to make sure./);
});

test.each([
  ['5', 'Settlement: Cash to hand over, 20.50 €'],
  ['40', 'Settlement: Owed to you, 14.50 €'],
])('with refused cash and an expense of %s, the row reads "%s"', async (expense, row) => {
  await startDay();
  await setAirplaneMode(true);
  await deliver('Ana Đurović');
  await tap('Expenses');
  await addExpense('Fuel', expense);
  await back();
  await office.do('reassign', { trackingNumber: 'RB100000002ME' });
  await setAirplaneMode(false);
  await waitUntilInStep();
  await setAirplaneMode(true);
  await tap('Settlement');
  await settle();
  await sees('Not yet received by the office');
  await back();
  await tap('1 pending');
  await hears(`${row}, No connection. It will be sent when you have one.`);
});

test('discarding an added expense says that its edits go too', async () => {
  await startDay();
  await tap('Expenses');
  await office.do('faults', { path: '/expenses', status: 422 });
  await addExpense('Toll', '2.50');
  await back();
  await openFlagged();
  await tap('Discard');
  await sees('The expense is removed, and any edits to it go too.');
});

test('a discarded action that had arrived is never said to be discarded', async () => {
  skipBackoffs();
  await startDay();
  await office.do('faults', { path: '/delivery-events', reply: 'drop', times: 5 });
  await deliver('Marko Petrović');
  await openFlagged();
  await setAirplaneMode(true);
  await tap('Discard');
  await sees('Discard this action?');
  await tap('Discard');
  await sees('You stopped sending this. It may have reached the office all the same.');
  await setAirplaneMode(false);
  await seesNo('Rejected or discarded');
  expect((await office.arrivals()).events).toHaveLength(1);
});

test('work for a closed day asks for a shift only until one has started', async () => {
  await startDay();
  await setAirplaneMode(true);
  await deliver('Marko Petrović');
  await office.do('midnight', { how: 'close' });
  await setAirplaneMode(false);
  await control('Start shift');
  await openFlagged();
  await sees('That day is already closed. Start a shift, then correct this.');
  await back();
  await tap('Start shift');
  await field('Search');
  await openFlagged();
  await sees('That day is already closed. Correct this to count it in the present shift.');
});
