import { act, screen, waitFor } from '@testing-library/react-native';
import * as marks from '../../src/screens/courier/stopMarks';
import { hardware } from '../support/native/camera';
import {
  addExpense,
  deliver,
  fail,
  open,
  rowNames,
  scrollThroughList,
  settle,
  startDay,
  switchToNewPhone,
} from './support/courier';
import {
  back,
  control,
  hears,
  holdUp,
  refresh,
  sees,
  seesNo,
  showToCamera,
  signIn,
  tap,
  type,
  waitUntilSent,
} from './support/user';
import { launchApp, office, phone, setAirplaneMode } from './support/world';

test('with nothing assigned the route says so, and a pull brings a late parcel and announces it', async () => {
  await office.do('reset', { routeSize: 0 });
  await startDay();
  await sees('No shipments assigned today');

  await office.do('assign', { trackingNumber: 'RB100000031ME' });
  const [list] = screen.container.queryAll(({ props }) => props.getItemCount);
  await act(() => list?.props.refreshControl.props.onRefresh());
  await sees(/^Added by the office.*Maša Ivanović/);
  await control('Maša Ivanović, 18.00 €, Moskovska 63, Out for delivery, Added by the office');
});

test('the status filter and the search narrow the route together', async () => {
  await startDay();
  await deliver('Marko Petrović');
  await deliver('Ana Đurović');
  await tap('Delivered 2', 'radio');
  await waitFor(() => expect(rowNames()).toEqual(['Marko Petrović', 'Ana Đurović']));
  await type('Search', 'djurovic');
  await waitFor(() => expect(rowNames()).toEqual(['Ana Đurović']));
  await tap('Failed 0', 'radio');
  await sees('No shipment matches');
  await tap('Show all');
  await hears('Finished: 2 of 12');
});

test('saving an outcome renders its own row again and no other, also after a refresh', async () => {
  await startDay();
  await deliver('Tijana Lakić');
  await scrollThroughList();
  await waitFor(() => expect(rowNames()).toHaveLength(12));
  await waitUntilSent();
  await tap(/^Petar Čelebić/);
  await tap('Delivered');

  const drawn = jest.spyOn(marks, 'stopMarks');
  await tap('Save 60.00 €');
  await control(/^Petar Čelebić.*Delivered$/);
  expect(new Set(drawn.mock.calls.map(([, stop]) => stop.recipientName))).toEqual(
    new Set(['Petar Čelebić']),
  );
  drawn.mockRestore();
});

describe('scanning', () => {
  beforeEach(async () => {
    await startDay();
    await tap('Scan');
  });

  test('a code held for 30 frames, then others, opens one card, and the camera stops', async () => {
    const [a, b] = [['RB100000001ME'], ['RB100000002ME']];
    await showToCamera(...Array.from({ length: 30 }, () => a), b, a);
    await hears('To collect: 20.00 €');
    await waitFor(() => expect(hardware.running).toBe(false));
    await back();
    await hears('Finished: 0 of 12');
  });

  test('of several codes the one on the route wins, whatever prefix the scanner gives it', async () => {
    await showToCamera(['https://example.com/track', ']C1RB100000001ME']);
    await hears('To collect: 20.00 €');
  });

  test('the torch lights', async () => {
    await showToCamera();
    await tap('Torch', 'switch');
    await waitFor(() => expect(hardware.torch).toBe('on'));
  });

  test("another courier's shipment can be looked up and read, and enters no total", async () => {
    await holdUp('RB100000021ME');
    await tap('Look it up');
    await sees('Sanja Perović');
    expect(screen.queryByRole('button', { name: 'Delivered' })).toBeNull();
    await back();
    await back();
    await tap('Cash');
    await hears('Outstanding: 308.89 €');
  });

  test('looking up a parcel that was assigned a moment ago opens its own card', async () => {
    await office.do('assign', { trackingNumber: 'RB100000031ME' });
    await holdUp('RB100000031ME');
    await tap('Look it up');
    await hears('To collect: 18.00 €');
    await control('Delivered');
  });

  test("another company's number is unknown, and offline there is no lookup", async () => {
    await holdUp('RB100000091ME');
    await tap('Look it up');
    await sees('Your company has no shipment with this number.');
    await setAirplaneMode(true);
    await sees('Connect to look it up.');
  });
});

test('a day is closed, confirmed, and followed by one with a redelivery', async () => {
  await startDay();
  await deliver('Ana Đurović');
  await fail('Marko Petrović', 'Postponed');
  await tap('Settlement');
  await sees('Unresolved shipments (10)');
  await settle();
  await sees('Day closed. Waiting for the office to confirm.');
  await back();

  await office.do('confirm');
  await office.do('assign', { trackingNumber: 'RB100000001ME' });
  await refresh();
  await sees('Day closed. Confirmed by the office.');
  await tap('Start shift');
  await hears('Finished: 0 of 11');
  await hears('Collected: 0.00 €');
  await open('Marko Petrović');
  await sees('Redelivery, attempt 2');
  await sees('Your last attempt');
  await hears('Reason given: Postponed');
});

test('a settlement made offline locks the day until the office has it', async () => {
  await startDay();
  await setAirplaneMode(true);
  await tap('Settlement');
  await hears('Owed to you: 10.00 €');
  await settle();
  await sees('Not yet received by the office');
  await back();
  expect(await control('Start shift')).toBeDisabled();

  await setAirplaneMode(false);
  await waitFor(async () => expect(await control('Start shift')).toBeEnabled());
});

test('a shift started offline has unknown payouts, not 0.00', async () => {
  await launchApp();
  await signIn();
  await control('Start shift');
  await setAirplaneMode(true);
  await tap('Start shift');
  await tap('Settlement');
  await hears('Payouts: Unknown');
  await hears('Cash to hand over: Unknown');
});

test('a day left open past midnight is pointed out, and still takes outcomes', async () => {
  let now = new Date(2027, 0, 6, 23, 50).getTime();
  phone.clock = { ...phone.clock, now: () => now };
  await startDay();
  await seesNo(/open since/);
  now += 20 * 60_000;
  await act(() => phone.returnToForeground());
  await sees(/^This day has been open since 06\.01\.2027/);
  await deliver('Marko Petrović');
  await hears('Collected: 20.00 €');
});

test("a replacement phone rebuilds the day's takings and expenses", async () => {
  await startDay();
  await deliver('Ana Đurović');
  await tap('Expenses');
  await addExpense('Toll', '2,5');
  await back();
  await waitUntilSent();

  await switchToNewPhone();
  await tap('Settlement');
  await hears('Cash to hand over: 23.00 €');
});
