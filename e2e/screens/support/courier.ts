import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { hardware } from '../../support/native/camera';
import { launchApp, phone } from './world';

// What a courier does, by the English names of the controls.

export const control = (name: string | RegExp, role = 'button') =>
  screen.findByRole(role, { name });

export const tap = async (name: string | RegExp, role?: string) =>
  fireEvent.press(await control(name, role));

export const field = (label: string | RegExp) => screen.findByLabelText(label);

export const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await field(label), text);

export const sees = async (text: string | RegExp) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export const seesNo = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

/** A figure or a row, as a screen reader says it. */
export const hears = async (label: string | RegExp) =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

export const waitUntilSent = () => seesNo(/^\d+ pending$/);

export const refresh = () => tap(/^Refresh/);

export const back = () => tap('Back');

const backListeners = jest.spyOn(BackHandler, 'addEventListener');
const backHandlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];
backListeners.mockImplementation((_, handler) => {
  backHandlers.push(handler);
  return { remove: () => void backHandlers.splice(backHandlers.indexOf(handler), 1) };
});

/** Android asks the handler that was added last first. */
export const pressAndroidBack = () =>
  act(
    () =>
      void [...backHandlers]
        .reverse()
        .some((handle) => handle({ type: 'hardwareBackPress', timeStamp: 0 })),
  );

export async function signIn(email = 'courier@example.com', password = 'demo') {
  await type('Company code', 'demo');
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

export async function signOut() {
  await tap('Settings');
  await tap('Sign out');
  await control('Cancel');
  await tap('Sign out');
}

export async function startDay() {
  await launchApp();
  await signIn();
  await tap('Start shift');
  await field('Search');
  // The opening's key goes once the refresh that follows it has been stored.
  await waitFor(() => expect([...phone.storage.keys()].join()).not.toContain('/actions/'));
}

/** By search, since the list draws only its first rows without a real layout. */
export async function open(recipient: string) {
  await type('Search', recipient);
  await tap(new RegExp(`^${recipient}`));
}

export async function deliver(recipient: string) {
  await open(recipient);
  await tap('Delivered');
  await tap(/^Save/);
  await tap('Clear search');
}

const cameraRuns = () => waitFor(() => expect(hardware.running).toBe(true));

export async function showToCamera(...frames: string[][]) {
  await cameraRuns();
  await act(() => frames.forEach((codes) => hardware.show(codes)));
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

/** Gives the list a window tall enough for all its rows. */
export async function scrollThroughList() {
  const anchor = await control(/^All \d+$/, 'radio');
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
  await tap('Submit settlement');
  await tap('Submit');
}
