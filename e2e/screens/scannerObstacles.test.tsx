import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { hardware } from '../support/native/camera';
import { startDay } from './support/courier';
import { openReceive } from './support/operator';
import {
  cameraRuns,
  field,
  sees,
  seesNo,
  setKeyboardShown,
  showToCamera,
  tap,
  type,
} from './support/user';

async function openScan() {
  await startDay();
  await tap('Scan');
}

describe.each([
  ["the courier's scanner", openScan, 'RB100000001ME', 'Marko Petrović'],
  ["the warehouse's scanner", openReceive, 'RB100000041ME', /RB100000041ME/],
])('%s', (_name, openScanner, code, found) => {
  beforeEach(async () => {
    await openScanner();
    await cameraRuns();
  });

  test('lets the keyboard be closed, keeps the text, and scans again', async () => {
    jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => setKeyboardShown(false));
    await act(() => setKeyboardShown(true));
    await type('Enter number', 'RB1');
    await tap('Close');
    expect(Keyboard.isVisible()).toBe(false);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(await field('Enter number')).toHaveDisplayValue('RB1');
    await showToCamera([code], [code], [code]);
    await sees(found);
  });

  test('says so while another app has the camera, and then scans again', async () => {
    await act(() => hardware.setTakenByAnotherApp(true));
    await sees('The camera is not available.');
    await act(() => hardware.setTakenByAnotherApp(false));
    await seesNo('The camera is not available.');
    await showToCamera([code], [code], [code]);
    await sees(found);
  });
});
