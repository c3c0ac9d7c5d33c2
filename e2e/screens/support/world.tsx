import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { listen, type StandIn } from '../../../server/listen';
import { App } from '../../../src/App';
import { selectDay } from '../../../src/store/selectors/day';
import { selectPendingCount } from '../../../src/store/selectors/outbox';
import { startStore } from '../../../src/store/startStore';
import type { Device, Fetch } from '../../../src/utils/device/types';
import { UNDO_WAIT_MS } from '../../../src/utils/domain/queue/retry';
import { FakePhone } from '../../support/fakePhone';
import { fakeAppState } from '../../support/native/appState';
import { resetHardware } from '../../support/native/camera';
import { officeAt, type Office } from '../../support/office';

export let standIn: StandIn;
export let office: Office;
export let phone: FakePhone;
/** What reached the stand-in and was answered, by routes such as `POST /shipments`. */
export let requests: { route: string; body: unknown }[];

const setAppState = fakeAppState();
let undoTimers: (() => void)[] | undefined;
let running: ReturnType<typeof startStore> | undefined;

async function closeApp() {
  await cleanup();
  running?.stop();
}

beforeEach(async () => {
  resetHardware();
  setAppState('active');
  standIn = await listen();
  office = officeAt(standIn.url);
  phone = new FakePhone(`${standIn.url}/api`);
  requests = [];
  undoTimers = undefined;
});

afterEach(async () => {
  await closeApp();
  await standIn.close();
});

function logged(send: Fetch): Fetch {
  const log = requests;
  return async (url, request) => {
    const response = await send(url, request);
    log.push({
      route: `${request.method} ${new URL(url).pathname.replace('/api', '')}`,
      body: typeof request.body === 'string' ? JSON.parse(request.body) : request.body,
    });
    return response;
  };
}

/** The wait for Undo passes at once unless a test holds it. Returns the way to let it pass. */
export function holdUndoWait() {
  const timers: (() => void)[] = (undoTimers = []);
  return () => act(() => timers.splice(0).forEach((run) => run()));
}

const hurried = (clock: Device['clock']): Device['clock'] => ({
  now: () => clock.now(),
  after(ms, run) {
    if (ms !== UNDO_WAIT_MS) return clock.after(ms, run);
    if (undoTimers) undoTimers.push(run);
    else setTimeout(run);
    return () => undefined;
  },
});

/** Starts the real app on the phone, closing it first if it was running. */
export async function launchApp(device = phone.device()) {
  await closeApp();
  const watched = { ...device, fetch: logged(device.fetch), clock: hurried(device.clock) };
  running = startStore(watched);
  await render(<App device={watched} store={running.store} />);
}

/** Waits until the open day's payouts have loaded and nothing is queued or being read. */
export const waitUntilInStep = () =>
  waitFor(() => {
    const state = running?.store.getState();
    const isBusy = !state || selectPendingCount(state) > 0 || state.sync.refreshing;
    if (isBusy || !selectDay(state).payouts) throw new Error('The app is still syncing');
  });

export const setAirplaneMode = (on: boolean) => act(() => phone.setAirplaneMode(on));
