import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../../package.json';
import { color } from '../../src/components/theme';
import { cnr } from '../../src/utils/i18n/cnr';
import { deliver, open, seesFinished, startDay, takePhoto } from './support/courier';
import {
  back,
  control,
  field,
  hears,
  pressAndroidBack,
  refresh,
  sees,
  seesNo,
  signIn,
  signOut,
  tap,
  type,
  waitUntilSent,
} from './support/user';
import { answer, deviceWith } from './support/wire';
import { launchApp, office, phone, requests, setAirplaneMode } from './support/world';

test.each([
  ['courier@example.com', 'wrong', 'Wrong company code, email or password.'],
  ['disabled@example.com', 'demo', 'This account is disabled. Ask your office.'],
  ['', 'demo', 'Enter your email.'],
])('signing in as "%s" with "%s" says: %s', async (email, password, message) => {
  await launchApp();
  await signIn(email, password);
  await sees(message);
  expect(await field('Password')).toHaveDisplayValue(password);
});

const passwordBorder = async () => (await field('Password')).parent;

test('only a refusal of what was typed turns the password red, until it is typed again', async () => {
  const red = { borderColor: color.danger };
  await launchApp();
  await signIn('courier@example.com', 'wrong');
  await sees('Wrong company code, email or password.');
  expect(await passwordBorder()).toHaveStyle(red);
  await type('Password', 'demo');
  expect(await passwordBorder()).not.toHaveStyle(red);

  await signIn('disabled@example.com');
  await sees('This account is disabled. Ask your office.');
  expect(await passwordBorder()).not.toHaveStyle(red);

  await setAirplaneMode(true);
  await signIn();
  await sees('Connect to sign in');
  expect(await passwordBorder()).not.toHaveStyle(red);
});

test('the language is chosen before signing in, keeps what was typed, and outlasts a restart', async () => {
  await launchApp();
  await type('Company code', 'demo');
  await tap('Crnogorski', 'radio');
  expect(await field(cnr.signIn.companyCode)).toHaveDisplayValue('demo');
  await launchApp();
  expect(await control('Crnogorski', 'radio')).toBeChecked();
  await sees(cnr.signIn.lead);
});

test('the first sign-in needs a connection', async () => {
  await setAirplaneMode(true);
  await launchApp();
  await signIn();
  await sees('Connect to sign in');
});

test.each([
  [503, {}, "Your company's server has a problem. Try again in a moment."],
  [
    200,
    { user: {} },
    "The app cannot understand the server's answer. Tell the office. Field: token",
  ],
  [422, { message: 'Unknown tenant' }, 'The server refused the request. Unknown tenant'],
])('a connected phone whose sign-in meets %i %j says: %s', async (status, body, message) => {
  await launchApp(deviceWith('/auth', () => answer(status, body)));
  await signIn();
  await sees(message);
});

test('a disabled account is still called that after a restart', async () => {
  await startDay();
  await office.do('faults', { status: 403 });
  await refresh();
  await sees('This account is disabled. Ask your office.');
  await waitFor(() => expect(phone.credentials).toBeNull());
  await launchApp();
  await sees('This account is disabled. Ask your office.');
  expect(screen.queryByText(/expired/)).toBeNull();
});

test('pages that persist bring an offer to sign in again, which can be left', async () => {
  await startDay();
  await office.do('faults', { status: 401, reply: 'html', times: 1000 });
  await waitFor(async () => {
    await refresh();
    screen.getByRole('button', { name: 'Sign in again' });
  });
  for (const leave of [() => tap('Cancel'), pressAndroidBack]) {
    await tap('Sign in again');
    await sees('Sign in again. Your work is safe on this phone.');
    await leave();
    await hears('Finished: 0 of 12');
  }
  await tap('Sign in again');
  await office.do('faults/clear');
  await signIn();
  await hears('Finished: 0 of 12');
  await seesNo(/^Nothing is getting through|^May be out of date/);
});

test('signing out warns of cash that only this phone knows of', async () => {
  await office.do('reset', { mode: 'plain' });
  await startDay();
  await office.do('reassign', { trackingNumber: 'RB100000009ME' });
  await deliver('Amra Hodžić');
  await sees('The office refused 1 of your actions.');
  await tap('Settings');
  await tap('Sign out');
  await sees(/^Only this phone knows of 124.00 € that you hold/);
});

test('spaces and capitals in the company code and the email do not matter', async () => {
  await launchApp();
  await type('Company code', ' DEMO ');
  await type('Email', 'Courier@Example.com ');
  await type('Password', 'demo');
  await tap('Sign in');
  await hears('Assigned shipments: 12');
});

describe('each role', () => {
  const routesAsked = () => [...new Set(requests.map(({ route }) => route))].sort();
  const drawn = (text: RegExp) => screen.queryAllByText(text, { includeHiddenElements: true });

  test("an operator never sees or requests the route, also on a courier's phone", async () => {
    await startDay();
    await signOut();
    await field('Company code');
    requests.length = 0;
    await signIn('operator@example.com');
    await control(/^Receive, /);
    await control(/^Create shipment, /);
    await tap(/^Intake control, /);
    await hears('Open batches: 2');
    expect(drawn(/Route|Start shift|Cash|Expenses|Settlement|Amra Hodžić/)).toEqual([]);
    expect(routesAsked()).toEqual(['GET /intake-batches', 'POST /auth/sign-in']);
  });

  test('a courier never sees or requests the warehouse', async () => {
    await startDay();
    await sees('Route');
    expect(drawn(/Warehouse|Receive|Create shipment|Intake control/)).toEqual([]);
    expect(routesAsked()).toEqual([
      'GET /payouts',
      'GET /settlements',
      'GET /shipments',
      'GET /workdays/current',
      'POST /auth/sign-in',
      'POST /workdays/open',
    ]);
  });
});

test('a stored session opens offline on the cached route, and says that it may be old', async () => {
  await startDay();
  await setAirplaneMode(true);
  await launchApp();
  await hears('Finished: 0 of 12');
  for (const place of ['Cash', 'Expenses', 'Settlement', /^Amra Hodžić/]) {
    await tap(place);
    await sees(/^May be out of date\. Last updated /);
    await back();
  }
});

describe('when the session expires under an open form', () => {
  beforeEach(async () => {
    await startDay();
    await setAirplaneMode(true);
    await deliver('Marko Petrović');
    await open('Ana Đurović');
    await tap('Failed');
    await takePhoto();
    await type(/^Note/, 'Zvono ne radi');
    await office.do('expire-tokens');
    await setAirplaneMode(false);
    await sees(/^Your session has expired/);
  });

  test('sign-in covers it, and the same user finds it intact and the queue sent', async () => {
    expect(screen.queryByLabelText(/^Note/)).toBeNull();
    await pressAndroidBack();
    await signIn();

    expect(await field(/^Note/)).toHaveDisplayValue('Zvono ne radi');
    await tap('Unreachable', 'radio');
    await tap('Save');
    await seesFinished('Ana Đurović', 'Failed');
    expect((await office.arrivals()).events).toMatchObject([
      { codCollected: '20.00' },
      { note: 'Zvono ne radi', photoUrl: expect.any(String) },
    ]);
  });

  test('another user starts clean, and sends none of it', async () => {
    await signIn('courier2@example.com');
    await hears('Assigned shipments: 2');
    expect(screen.queryByText(/pending|Ana Đurović/, { includeHiddenElements: true })).toBeNull();
    expect((await office.arrivals()).events).toEqual([]);
  });
});

test('signing out warns of unsent work, and that work is sent on return', async () => {
  await startDay();
  await setAirplaneMode(true);
  await deliver('Marko Petrović');
  await tap('Settings');
  await tap('Sign out');
  await sees(/^1 action not sent yet/);
  await tap('Cancel');
  await back();
  await signOut();
  await field('Company code');
  expect(phone.credentials).toBeNull();

  await setAirplaneMode(false);
  await signIn();
  await hears('Collected: 20.00 €');
  await waitUntilSent();
  expect((await office.arrivals()).events).toHaveLength(1);
});

test('a Serbian phone starts in Montenegrin, and a chosen language outlasts a restart', async () => {
  phone.locale = 'sr-Cyrl-RS';
  await launchApp();
  await type('Šifra firme', 'demo');
  await type('E-pošta', 'courier@example.com');
  await type('Lozinka', 'demo');
  await tap('Prijavi se');
  await hears('Ukupna otkupnina: 308,89 €');
  await tap('Podešavanja');
  await tap('English', 'radio');
  await sees(`Version ${version}`);

  await launchApp();
  await hears('COD total: 308.89 €');
});

test('a release built without an HTTPS address says so instead of signing in', async () => {
  await launchApp({ ...phone.device(), apiUrl: null });
  await sees('This app has no server address');
});
