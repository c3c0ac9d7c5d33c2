import { screen, waitFor } from '@testing-library/react-native';
import * as marks from '../../src/screens/courier/stopMarks';
import { readLog } from '../../src/utils/report';
import { deliver, open, settle, startDay } from './support/courier';
import { back, hears, refresh, sees, seesNo, signIn, tap, waitUntilSent } from './support/user';
import { launchApp, office, phone, setAirplaneMode } from './support/world';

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
  await hears('Collected: 55.50 €');
  await sees(/^Not accepted by the office/);
  await back();
  await tap('Settlement');
  await hears('Cash to hand over: 45.50 €');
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

test('a damaged action is reported until it is acknowledged, and is kept', async () => {
  const damaged = '{"format":1,"da';
  await startDay();
  phone.storage.set('demo.courier/actions/7', damaged);
  await launchApp();
  await deliver('Marko Petrović');
  expect(phone.storage.get('demo.courier/actions/7')).toBe(damaged);

  await launchApp();
  await sees(/^1 saved action is damaged. Cash may be missing from the figures./);
  await tap('OK');
  await seesNo(/damaged/);
  await launchApp();
  await hears('Collected: 20.00 €');
  expect(screen.queryByText(/damaged|could not be read/)).toBeNull();
  expect([...phone.storage.values()]).toContain(damaged);
});

test("an operator's damaged action says nothing of cash", async () => {
  phone.storage.set('demo.operator/actions/7', '{');
  await launchApp();
  await signIn('operator@example.com');
  await sees('1 saved action is damaged. The office may not have that work. Tell the office.');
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
  expect(readLog()).toContain('render: Error');
  broken.mockRestore();
  logged.mockRestore();

  await tap('Try again');
  await sees('1 pending');
  await setAirplaneMode(false);
  await waitFor(async () => expect((await office.arrivals()).events).toHaveLength(1));
});
