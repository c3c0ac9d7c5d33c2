import { act, render, screen } from '@testing-library/react-native';
import { clearFlash, flash, FlashHost } from './Flash';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

test('a message that comes while another is sliding away is shown', async () => {
  await render(<FlashHost />);
  await act(() => flash('success', 'Saved'));
  await act(() => jest.advanceTimersByTime(1000));

  await act(clearFlash);
  await act(() => flash('danger', 'Unknown code'));
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('Unknown code')).toBeOnTheScreen();
});

test('a message that replaces another at once stays for its own time', async () => {
  await render(<FlashHost />);
  await act(() => flash('success', 'Saved'));
  await act(() => flash('danger', 'Changed by office'));
  await act(() => jest.advanceTimersByTime(4000));
  expect(screen.getByText('Changed by office')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(2000));
  expect(screen.queryByText('Changed by office')).toBeNull();
});
