import { Share } from 'react-native';
import { onReport } from '../report';
import { share } from './links';

test('text goes to the share sheet, and closing the sheet is no failure', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  expect(await share('Day closed')).toBe(true);
  expect(sheet).toHaveBeenCalledWith({ message: 'Day closed' });
});

test('a share sheet that does not open is reported', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
  const reported = jest.fn();
  onReport(reported);
  expect(await share('Day closed')).toBe(false);
  expect(reported.mock.calls).toMatchObject([[{ place: 'links.share' }]]);
});
