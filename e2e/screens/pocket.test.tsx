import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { startStore } from '../../src/store/startStore';
import { onReport } from '../../src/utils/report';
import { VirtualClock } from '../offline/harness/virtualClock';
import { deliver, open, takePhoto } from './support/courier';
import { control, field, sees, signIn, tap, type, waitUntilSent } from './support/user';
import { office, phone, setAirplaneMode } from './support/world';

let clock: VirtualClock;
let app: ReturnType<typeof startStore>;

async function kill() {
  await cleanup();
  app.stop();
  clock.cancelAll();
}

/** As index.js does, for a screen and for the background task alike. */
function startProcess() {
  const device = phone.device();
  app = startStore(device, phone.lifecycle.background);
  return device;
}

/** Lets the app finish what it is doing with the stand-in. */
const rest = () => waitFor(() => expect(app.store.getState().sync.refreshing).toBe(false));

const passSeconds = (seconds: number) => clock.advance(seconds * 1000, async () => undefined);

const passUndoWait = () => act(() => passSeconds(8));

const expectScheduled = (isScheduled: boolean) =>
  waitFor(() => expect(phone.lifecycle.isScheduled).toBe(isScheduled));

async function failOfflineWithPhoto() {
  await setAirplaneMode(true);
  await open('Marko Petrović');
  await tap('Failed');
  await tap('Not at home', 'radio');
  await takePhoto();
  await tap('Save');
  await sees('1 pending');
}

const expectPhotoAndOutcome = () =>
  waitFor(async () => {
    const { events, photos } = await office.arrivals();
    expect(photos).toHaveLength(1);
    expect(events).toMatchObject([{ shipmentId: 'shipment-1', photoUrl: photos[0] }]);
  });

beforeEach(async () => {
  phone.clock = clock = new VirtualClock();
  const device = startProcess();
  await render(<App device={device} store={app.store} />);
  await signIn();
  await tap('Start shift');
  await field('Search');
  await waitUntilSent();
  await rest();
});

afterEach(kill);

test('with timers frozen and no screen, a photo and its outcome both arrive', async () => {
  await failOfflineWithPhoto();
  phone.lockScreen();
  await cleanup();
  phone.setAirplaneMode(false);
  await expectPhotoAndOutcome();
  await expectScheduled(false);
});

test('after a kill, the background task opens storage, sends, and ends the work', async () => {
  expect(phone.lifecycle.isScheduled).toBe(false);
  await failOfflineWithPhoto();
  await kill();
  phone.lockScreen();
  phone.setAirplaneMode(false);

  startProcess();
  await phone.lifecycle.run();
  expect((await office.arrivals()).events).toHaveLength(1);
  await expectPhotoAndOutcome();
  expect(phone.lifecycle.isScheduled).toBe(false);
});

test('a run sends beneath an open form, which keeps its text and saves afterwards', async () => {
  await failOfflineWithPhoto();
  await open('Ana Đurović');
  await tap('Delivered');
  await type(/^Note/, 'Kod komšije');
  phone.lockScreen();
  // Android knows of the connection before the app is told.
  phone.hasSignal = true;
  await phone.lifecycle.run();
  await expectPhotoAndOutcome();

  await act(() => phone.returnToForeground());
  expect(await field(/^Note/)).toHaveDisplayValue('Kod komšije');
  await tap(/^Save/);
  await sees('1 pending');
  await passUndoWait();
  await waitFor(async () =>
    expect((await office.arrivals()).events).toMatchObject([
      { shipmentId: 'shipment-1' },
      { shipmentId: 'shipment-2', codCollected: '35.50', note: 'Kod komšije' },
    ]),
  );
});

test('a retry that the locked screen froze goes out during a run', async () => {
  await office.do('faults', { path: '/delivery-events', status: 503, times: 2 });
  await deliver('Marko Petrović');
  await passUndoWait();
  await waitFor(() => expect([...phone.storage.values()].join()).toContain('serverError'));
  phone.lockScreen();
  await passSeconds(600);
  expect((await office.arrivals()).events).toEqual([]);

  const run = phone.lifecycle.run();
  await waitFor(async () => {
    await passSeconds(1);
    expect(phone.lifecycle.isScheduled).toBe(false);
  });
  await run;
  expect((await office.arrivals()).events).toMatchObject([{ codCollected: '20.00' }]);
});

test('a run ends after eight minutes, and the work stays scheduled for what is left', async () => {
  await failOfflineWithPhoto();
  phone.lockScreen();
  const ended = jest.fn();
  void phone.lifecycle.run().then(ended);
  await new Promise(setImmediate);
  await passSeconds(479);
  expect(ended).not.toHaveBeenCalled();
  await passSeconds(1);
  await waitFor(() => expect(ended).toHaveBeenCalled());
  expect(phone.lifecycle.isScheduled).toBe(true);
});

test('a run in front asks for no refresh', async () => {
  await failOfflineWithPhoto();
  await rest();
  const refreshing: boolean[] = [];
  app.store.subscribe(() => refreshing.push(app.store.getState().sync.refreshing));
  void phone.lifecycle.run();
  await new Promise(setImmediate);
  expect(refreshing).not.toContain(true);
});

test('storage that does not open leaves the work scheduled, and the next run sends', async () => {
  await failOfflineWithPhoto();
  await kill();
  phone.lockScreen();
  phone.setAirplaneMode(false);
  phone.diskUnreadable = true;
  startProcess();
  await phone.lifecycle.run();
  expect(phone.lifecycle.isScheduled).toBe(true);

  phone.diskUnreadable = false;
  await phone.lifecycle.run();
  await expectPhotoAndOutcome();
});

test('a refused action, and a change that waits behind it, keep no work scheduled', async () => {
  await setAirplaneMode(true);
  await tap('Expenses');
  await tap('Add expense');
  await tap('Fuel', 'radio');
  await type('Amount', '5');
  await tap('Save');
  await tap(/^Fuel, /);
  await type('Amount', '6');
  await tap('Save');
  await control(/^Fuel, .*6\.00/);
  await expectScheduled(true);

  await office.do('faults', { path: '/expenses', status: 422 });
  await setAirplaneMode(false);
  await expectScheduled(false);
  expect((await office.arrivals()).expenses).toEqual([]);
});

test('an ended session keeps no work scheduled', async () => {
  await failOfflineWithPhoto();
  await office.do('expire-tokens');
  await setAirplaneMode(false);
  await sees(/^Your session has expired/);
  expect(phone.lifecycle.isScheduled).toBe(false);
});

test('a failing native module is reported, costs nothing, and is asked again in front', async () => {
  const places: string[] = [];
  const unsubscribe = onReport(({ place }) => places.push(place));
  phone.lifecycle.moduleFails = true;
  await failOfflineWithPhoto();
  expect(places).toContain('background.begin');

  phone.lifecycle.moduleFails = false;
  await act(() => phone.returnToForeground());
  expect(phone.lifecycle.isScheduled).toBe(true);

  phone.lifecycle.moduleFails = true;
  await passUndoWait();
  await setAirplaneMode(false);
  await expectPhotoAndOutcome();
  await waitFor(() => expect(places).toContain('background.end'));

  phone.lifecycle.moduleFails = false;
  await phone.lifecycle.run();
  expect(phone.lifecycle.isScheduled).toBe(false);
  unsubscribe();
});
