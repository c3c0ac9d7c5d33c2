import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { hardware } from '../../support/native/camera';

// What any user does, by the English names of the controls.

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

export const setKeyboardShown = (isShown: boolean) =>
  DeviceEventEmitter.emit(isShown ? 'keyboardDidShow' : 'keyboardDidHide', {
    endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 },
  });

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

export const openFlagged = () => tap(/^\d+ pending, Needs attention$/);

export const cameraRuns = () => waitFor(() => expect(hardware.running).toBe(true));

export async function showToCamera(...frames: string[][]) {
  await cameraRuns();
  await act(() => frames.forEach((codes) => hardware.show(codes)));
}

/** Shows a label for long enough that it cannot be a misread. */
export const holdUp = (code: string) => showToCamera([code], [code], [code]);
