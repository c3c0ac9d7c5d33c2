import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deliver, open, startDay, startShift } from './support/courier';
import { control, refresh, sees, signIn, tap, type } from './support/user';
import { launchApp, office, waitUntilInStep } from './support/world';

const openURL = jest.mocked(Linking.openURL);
const opened = () => openURL.mock.calls.map(([url]) => decodeURIComponent(url));
beforeEach(() => void openURL.mockClear().mockResolvedValue());

async function startRealisticDay() {
  await launchApp();
  await signIn('route@example.com');
  await startShift();
}

async function openMarkoWithPhone(recipientPhone: string) {
  await startDay();
  await office.do('change', { trackingNumber: 'RB100000001ME', recipientPhone });
  await refresh();
  await waitUntilInStep();
  await open('Marko Petrović');
}

test('with one number, Call dials it in one tap and SMS can open an empty message', async () => {
  await startDay();
  await open('Marko Petrović');
  await sees('067 123 456');
  await tap('Call');
  await tap('SMS');
  await tap('Empty message');
  expect(opened()).toEqual(['tel:+38267123456', 'sms:+38267123456']);
});

test('Navigate goes to the coordinates', async () => {
  await startRealisticDay();
  await open('Vuk Rakočević');
  await tap('Navigate');
  expect(opened()).toEqual(['https://maps.apple.com/?daddr=42.4419,19.2668&dirflg=d']);
});

test('without coordinates Navigate goes to the address, even if the phone is no number', async () => {
  await openMarkoWithPhone('nema');
  await sees('This is not a valid phone number.');
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  await tap('Navigate');
  expect(opened()).toEqual([
    'https://maps.apple.com/?daddr=Njegoševa 28/12, Podgorica, Montenegro&dirflg=d',
  ]);
});

test('each number in the field can be called and texted, and the remark stays readable', async () => {
  const field = 'posle 16h 067 555 010 / +49 1511 2345678 (sin)';
  await openMarkoWithPhone(field);
  await sees(field);
  for (const number of ['067 555 010', '+49 1511 2345678']) {
    await tap('Call');
    await tap(`Call ${number}`);
  }
  await tap('SMS');
  await tap(/^Could not find you/);
  await tap('SMS');
  await tap('+49 1511 2345678', 'radio');
  await tap(/^Arriving soon/);
  expect(opened()).toEqual([
    'tel:+38267555010',
    'tel:+4915112345678',
    'sms:+38267555010&body=Dobar dan, ovdje kurir. Nijesmo Vas zatekli na adresi. Molim Vas, pozovite me na ovaj broj.',
    'sms:+4915112345678&body=Hello, this is your courier. I will be with you soon. Please have 20.00 € ready.',
  ]);
});

test('the text asks for what is still to collect at the whole door', async () => {
  await startRealisticDay();
  await office.do('change', { trackingNumber: 'RB100000138ME', status: 'delivered' });
  await refresh();
  await waitUntilInStep();
  await tap('Scan');
  await type('Enter number', 'RB100000101ME');
  await tap('Find');
  await tap('SMS');
  await control(/^Arriving soon, .* pripremite 34,80 €\.$/);
});

test('a door that is done is not told that the courier is coming', async () => {
  await startDay();
  await deliver('Marko Petrović');
  await open('Marko Petrović');
  await tap('SMS');
  await control('Empty message');
  expect(screen.queryByRole('button', { name: /^Arriving soon/ })).toBeNull();
});

test('a phone with no maps app says so', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await startDay();
  await open('Marko Petrović');
  await tap('Navigate');
  await sees('This phone has no app for that.');
});
