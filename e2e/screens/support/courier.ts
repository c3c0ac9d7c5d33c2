import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FakePhone } from '../../support/fakePhone';
import {
  back,
  cameraRuns,
  control,
  field,
  hears,
  openFlagged,
  sees,
  signIn,
  tap,
  type,
} from './user';
import { launchApp, office, phone, waitUntilInStep } from './world';

// What a courier does, by the English names of the controls.

export async function startDay() {
  await launchApp();
  await signIn();
  await startShift();
}

/** By search, since the list draws only its first rows without a real layout. */
export async function open(recipient: string) {
  await type('Search', recipient);
  await tap(new RegExp(`^${recipient}`));
}

/** Save closes the card and clears the search. */
export const backOnRoute = () =>
  waitFor(() => expect(screen.getByLabelText('Search')).toHaveDisplayValue(''));

/** After Save, finds a stop by search, since a finished one is further down than the list draws. */
export async function seesFinished(recipient: string, status: string) {
  await backOnRoute();
  await type('Search', recipient);
  await control(new RegExp(`^${recipient}.*${status}$`));
  await tap('Clear search');
}

export async function deliver(recipient: string) {
  await open(recipient);
  await tap('Delivered');
  await tap(/^Save/);
  await backOnRoute();
}

/** What has reached the office, once the route is back and nothing is queued. */
export async function sentEvents() {
  await field('Search');
  await waitUntilInStep();
  return (await office.arrivals()).events;
}

export async function takePhoto() {
  await tap(/^(Take photo|Retake)$/);
  await cameraRuns();
  await fireEvent.press(
    within(await screen.findByLabelText('Photo')).getByRole('button', { name: 'Take photo' }),
  );
  await hears('Photo attached');
}

export async function addExpense(category: string, amount: string) {
  await tap('Add expense');
  await tap(category, 'radio');
  await type('Amount', amount);
  await tap('Save');
  await control(new RegExp(`^${category}, `));
}

/** Gives the list that holds this label a window tall enough for all its rows. */
export async function scrollThroughList(label: string | RegExp = /^All \d+$/) {
  const anchor = await screen.findByLabelText(label);
  let list = anchor.parent;
  while (list && !list.props.getItemCount) list = list.parent;
  if (!list) throw new Error('No list is on screen');
  await fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 5000 } } });
  await fireEvent(list, 'contentSizeChange', 390, 5000);
}

/** The recipients of the rows that are drawn. */
export const rowNames = () =>
  screen
    .queryAllByRole('button', { name: /, (Out for delivery|Delivered|Failed|Returned)/ })
    .map(({ props }) => String(props.accessibilityLabel).split(',')[0]);

export async function settle() {
  await waitFor(async () => expect(await control('Submit settlement')).toBeEnabled());
  await tap('Submit settlement');
  await tap('Submit');
}

/** Delivers with another amount than the sheet offers. */
export async function deliverFor(recipient: string, amount: string, note: string) {
  await open(recipient);
  await tap('Delivered');
  await type('Amount collected', amount);
  await type(/^Note/, note);
  await tap(/^Save/);
  await backOnRoute();
}

export async function fail(recipient: string, reason: string, note = '') {
  await open(recipient);
  await tap('Failed');
  await tap(reason, 'radio');
  await type(/^Note/, note);
  await takePhoto();
  await tap('Save');
  await backOnRoute();
}

/** From the route to Open day. */
export async function closeDay() {
  await tap('Settlement');
  await settle();
  await sees('Day closed. Waiting for the office to confirm.');
  await back();
}

export async function startShift() {
  await tap('Start shift');
  await field('Search');
  await waitUntilInStep();
}

/** Discards the one flagged action, and returns to where the pending list was opened. */
export async function discardFlagged() {
  await openFlagged();
  await tap('Discard');
  await sees('Discard this action?');
  await tap('Discard');
  await sees('Nothing is waiting to be sent');
  await back();
}

/** Signs in on a phone that knows nothing, and leaves the first one switched off. */
export async function switchToNewPhone() {
  const other = new FakePhone(phone.apiUrl);
  await launchApp(other.device());
  await signIn();
  return other;
}
