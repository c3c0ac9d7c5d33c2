import { screen, waitFor } from '@testing-library/react-native';
import * as marks from '../../src/screens/courier/stopMarks';
import {
  addExpense,
  back,
  control,
  deliver,
  field,
  hears,
  open,
  refresh,
  sees,
  seesNo,
  settle,
  signIn,
  startDay,
  takePhoto,
  tap,
  type,
  waitUntilSent,
} from './support/courier';
import { launchApp, office, phone, setAirplaneMode } from './support/world';

const openPending = () => tap(/^\d+ pending, Needs attention$/);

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
  await openPending();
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
  await openPending();
  await tap('Correct');
  expect(await field(/^Note/)).toHaveDisplayValue('Primila supruga');
  await type('Amount collected', '19');
  await tap('Save 19.00 €');
  await sees('Nothing is waiting to be sent');
  expect((await office.arrivals()).events).toMatchObject([{ codCollected: '19.00' }]);
});

test('a refused expense is corrected in its form', async () => {
  await startDay();
  await office.do('faults', { path: '/expenses', status: 422 });
  await tap('Expenses');
  await addExpense('Fuel', '500');
  await back();
  await openPending();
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
  await openPending();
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
  await openPending();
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
  await openPending();
  await tap('Discard');
  await sees('The 20.00 € that you collected stays in your settlement.');
  await tap('Discard');
  await sees('You discarded or replaced this.');
  await back();
  await tap('Settlement');
  await hears('Cash to hand over: 0.00 €');
  await hears('Total in hand: 10.00 €');
  expect(await control('Submit settlement')).toBeEnabled();
});

test('cash for a parcel reassigned meanwhile stays visible and travels with the settlement', async () => {
  await startDay();
  await setAirplaneMode(true);
  await deliver('Marko Petrović');
  await deliver('Ana Đurović');
  await office.do('reassign', { trackingNumber: 'RB100000001ME' });
  await setAirplaneMode(false);
  await waitUntilSent();

  await open('Marko Petrović');
  await sees('Changed by office');
  await back();
  await tap('Cash');
  await hears('Collected: 35.50 €');
  await sees('Not accepted by the office: 20.00 €');
  await back();
  await tap('Settlement');
  await hears('Total in hand: 45.50 €');
  await settle();
  await sees(/^Day closed/);
  expect((await office.arrivals()).settlements).toMatchObject([
    { cashToHandOver: '25.50', unacceptedCash: [{ shipmentId: 'shipment-1', amount: '20.00' }] },
  ]);
});

test('a payout that arrives after the review brings a second review', async () => {
  await startDay();
  await deliver('Ana Đurović');
  await waitUntilSent();
  await setAirplaneMode(true);
  await tap('Settlement');
  await hears('Cash to hand over: 25.50 €');
  await office.do('payouts', { amount: '3.00' });
  await settle();
  await sees('Not yet received by the office');
  await setAirplaneMode(false);

  await sees(/^The office's figures were different/);
  await hears('Cash to hand over: 22.50 €');
  expect((await office.arrivals()).settlements).toEqual([]);
  await settle();
  await sees(/^Day closed/);
  expect((await office.arrivals()).settlements).toMatchObject([{ cashToHandOver: '22.50' }]);
});

test('storage that does not answer is reported, and all is there once it does', async () => {
  await startDay();
  await setAirplaneMode(true);
  await deliver('Marko Petrović');
  const stored = new Map(phone.storage);
  phone.diskUnreadable = true;
  await launchApp();
  await sees("Can't read this phone's storage");
  expect([...phone.storage.keys()]).toEqual([...stored.keys()]);

  phone.diskUnreadable = false;
  await tap('Try again');
  await sees('1 pending');
});

test('a damaged action is reported and kept', async () => {
  await startDay();
  phone.storage.set('demo.courier/actions/7', '{"format":1,"da');
  await launchApp();
  await sees('1 saved item could not be read. Nothing was deleted. Tell the office.');
  await deliver('Marko Petrović');
  expect(phone.storage.get('demo.courier/actions/7')).toBe('{"format":1,"da');
});

test('a refresh that cannot be stored is reported', async () => {
  await startDay();
  phone.diskFull = true;
  await refresh();
  await sees("The phone's storage is full or failing. Free some space.");
  phone.diskFull = false;
  await refresh();
  await seesNo(/storage is full/);
});

test('an error in rendering offers a way back and leaves the queue whole', async () => {
  await startDay();
  await setAirplaneMode(true);
  await deliver('Marko Petrović');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(marks, 'stopMarks').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await tap(/^Amra Hodžić/);
  await sees('Something went wrong');
  broken.mockRestore();
  logged.mockRestore();

  await tap('Try again');
  await sees('1 pending');
  await setAirplaneMode(false);
  await waitFor(async () => expect((await office.arrivals()).events).toHaveLength(1));
});
