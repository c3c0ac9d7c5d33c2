import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { version } from '../../package.json';
import { clearLog, report } from '../../src/utils/report';
import { deliver, startDay } from './support/courier';
import { control, tap } from './support/user';
import { launchApp, office, phone } from './support/world';

describe('the error log', () => {
  beforeEach(clearLog);

  test('is stored once for a fault that repeats, also when the disk refuses it', async () => {
    const device = phone.device();
    const setMany = jest.spyOn(device.storage, 'setMany');
    const settled = () => new Promise((resolve) => setTimeout(resolve));
    await launchApp(device);
    await control('Sign in');
    for (let time = 0; time < 20; time++) report('first', new TypeError());
    await settled();
    expect(setMany).toHaveBeenCalledTimes(1);

    phone.diskFull = true;
    for (let time = 0; time < 20; time++) report('second', new TypeError());
    await settled();
    // For the new fault, and for the failed write itself.
    expect(setMany).toHaveBeenCalledTimes(3);
  });

  test('outlasts a restart, and Settings shares it with the version and no personal data', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await startDay();
    await office.do('faults', { path: '/delivery-events', status: 422 });
    await deliver('Marko Petrović');
    await waitFor(() => expect(phone.storage.get('log')).toContain('422'));

    clearLog();
    await launchApp();
    await tap('Settings');
    await tap('Share error log');
    const message = share.mock.lastCall?.[0].message;
    expect(message).toMatch(new RegExp(`^Uručeno ${version}\\n.*422`));
    expect(message).not.toMatch(/Marko|RB1000/);
  });
});
