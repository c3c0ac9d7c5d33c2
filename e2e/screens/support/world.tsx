import { act, cleanup, render } from '@testing-library/react-native';
import { listen, type StandIn } from '../../../server/listen';
import { App } from '../../../src/App';
import { FakePhone } from '../../support/fakePhone';
import { fakeAppState } from '../../support/native/appState';
import { resetHardware } from '../../support/native/camera';
import { officeAt, type Office } from '../../support/office';

export let standIn: StandIn;
export let office: Office;
export let phone: FakePhone;

const setAppState = fakeAppState();

beforeEach(async () => {
  resetHardware();
  setAppState('active');
  standIn = await listen();
  office = officeAt(standIn.url);
  phone = new FakePhone(`${standIn.url}/api`);
});

afterEach(async () => {
  await cleanup();
  await standIn.close();
});

/** Starts the real app on the phone, closing it first if it was running. */
export async function launchApp(device = phone.device()) {
  await cleanup();
  await render(<App device={device} />);
}

export const setAirplaneMode = (on: boolean) => act(() => phone.setAirplaneMode(on));
