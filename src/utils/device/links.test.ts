import { Linking, Platform, Share } from 'react-native';
import { onReport } from '../report';
import { navigateTo, share, writeSms } from './links';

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

describe.each([
  [
    'android',
    'sms:+38267123456?body=20,00%20%E2%82%AC%20%26%20more%3F',
    'geo:0,0?q=Trg%20%231%20%26%20%C5%A0,%20Bar',
  ],
  [
    'ios',
    'sms:+38267123456&body=20,00%20%E2%82%AC%20%26%20more%3F',
    'https://maps.apple.com/?daddr=Trg%20%231%20%26%20%C5%A0,%20Bar&dirflg=d',
  ],
  [
    'web',
    'sms:+38267123456?body=20,00%20%E2%82%AC%20%26%20more%3F',
    'https://www.google.com/maps/dir/?api=1&destination=Trg%20%231%20%26%20%C5%A0,%20Bar&travelmode=driving',
  ],
] as const)('on %s', (system, sms, maps) => {
  const openURL = jest.mocked(Linking.openURL);
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
    openURL.mockClear().mockResolvedValue();
  });

  test("a message's text is encoded", async () => {
    await writeSms('+38267123456', '20,00 € & more?');
    expect(openURL.mock.calls).toEqual([[sms]]);
  });

  test('an address stays text, also with half an emoji in it', async () => {
    await navigateTo('Trg #1 & Š\ud83d, Bar');
    expect(openURL.mock.calls).toEqual([[maps]]);
  });
});
