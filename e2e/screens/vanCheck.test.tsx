import { screen, waitFor } from '@testing-library/react-native';
import { hardware } from '../support/native/camera';
import { parcel } from '../support/office';
import { closeDay, deliver, startShift } from './support/courier';
import {
  film,
  frames,
  passTime,
  scan,
  seesCounts,
  shows,
  stopClock,
  typeNumber,
} from './support/operator';
import { back, control, field, hears, sees, signIn, tap, type } from './support/user';
import { launchApp, office, phone, requests, setAirplaneMode } from './support/world';

const MARKO = 'RB100000001ME';
const ANA = 'RB100000002ME';
const STRANGER = 'RB100000021ME';
const IN_WAREHOUSE = 'RB100000031ME';
const AT_MARKOS = 'Marko Petrović, Centar, Njegoševa 28/12';

const openCheck = () => tap(/^Van check/);
const storedScans = () => [...phone.storage.keys()].filter((key) => key.includes('/van/'));

beforeEach(async () => {
  stopClock();
  await launchApp();
  await signIn();
  await control('Van check, Scan the parcels as you load them');
});

test('Open day lists the shipments under their count and total', async () => {
  await hears('Assigned shipments: 12');
  await hears('COD total: 308.89 €');
  const headings = screen.getAllByRole('heading').map(({ children }) => children.join(''));
  expect(headings.slice(0, 6)).toEqual([
    'Open day',
    'Bar',
    'Topolica',
    'Budva',
    'Podkošljun',
    'Rozino',
  ]);
  await tap(/Amra Hodžić/);
  await hears('To collect: 124.00 €');
  expect(screen.queryByRole('button', { name: 'Delivered' })).toBeNull();
});

test('parcels are counted offline with no tap between, a repeat once, and nothing is sent', async () => {
  await openCheck();
  await setAirplaneMode(true);
  await scan(MARKO);
  await hears(`Loaded, ${AT_MARKOS}`);
  await scan(ANA);
  await scan(MARKO);
  await hears(`Already scanned, ${AT_MARKOS}`);
  await scan(STRANGER);
  await hears(`Not mine, ${STRANGER}`);
  expect(phone.vibrations).toEqual([[80], [80], [80, 120, 80], [300, 120, 300, 120, 300]]);

  await seesCounts('Loaded 2', 'Missing 10', 'Not mine 1');
  await shows('Not mine 1', [`${STRANGER}, Not mine`]);
  await shows('Loaded 2', [
    `Ana Đurović, ${ANA} · Slobode 74, Loaded`,
    `Marko Petrović, ${MARKO} · Njegoševa 28/12, Loaded`,
  ]);
  await setAirplaneMode(false);
  await back();
  await control('Van check, 2 of 12 loaded, 10 missing, 1 not mine');
  const writes = requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));
  expect(writes).toEqual(['POST /auth/sign-in']);
});

test("a stranger's parcel is not mine however often it is scanned", async () => {
  await openCheck();
  await scan(STRANGER);
  await scan(MARKO);
  await scan(STRANGER);
  await hears(`Not mine, ${STRANGER}`);
  await seesCounts('Loaded 1', 'Missing 11', 'Not mine 1');
});

test('what is missing is listed in driving order', async () => {
  await openCheck();
  const names = screen
    .getAllByLabelText(/, RB\d+ME · /)
    .map(({ props }) => String(props['aria-label']).split(',')[0]);
  expect(names.slice(0, 3)).toEqual(['Amra Hodžić', 'Tijana Lakić', 'Vasilije Marković']);
});

test('the last parcel says that all are loaded', async () => {
  await openCheck();
  for (let serial = 12; serial > 0; serial--) await scan(parcel(serial).trackingNumber);
  await hears(`All loaded, ${AT_MARKOS}`);
  await sees('Nothing is missing');
  await back();
  await control('Van check, 12 of 12 loaded');
});

test('the check survives a restart and the start of the shift, at one key a scan', async () => {
  await openCheck();
  await scan(MARKO);
  await scan(STRANGER);
  expect(storedScans()).toEqual([`demo.courier/van/${MARKO}`, `demo.courier/van/${STRANGER}`]);
  await launchApp();
  await startShift();
  await openCheck();
  await seesCounts('Loaded 1', 'Missing 11', 'Not mine 1');
});

test('a parcel assigned after its scan becomes loaded, and one taken away not mine', async () => {
  await openCheck();
  await scan(MARKO);
  await scan(IN_WAREHOUSE);
  await office.do('assign', { trackingNumber: IN_WAREHOUSE });
  await office.do('reassign', { trackingNumber: MARKO });
  await tap('Look it up');
  await sees('Point at the barcode or QR code');
  await shows('Loaded 1', [`Maša Ivanović, ${IN_WAREHOUSE} · Moskovska 63, Loaded`]);
  await shows('Not mine 1', [`${MARKO}, Not mine`]);
});

test('a finished stop is neither missing nor a stranger, and a delivered one in hand is an alarm', async () => {
  await startShift();
  await deliver('Marko Petrović');
  await openCheck();
  await seesCounts('Loaded 0', 'Missing 11', 'Not mine 0');
  await scan(MARKO);
  await hears(`Recorded as: Delivered, ${AT_MARKOS}`);
  await seesCounts('Loaded 1', 'Missing 11', 'Not mine 0');
});

test('the check goes when its day ends, even if the next shift is on the same date', async () => {
  await startShift();
  await openCheck();
  await scan(MARKO);
  await back();
  await closeDay();
  await control('Van check, Scan the parcels as you load them');
  await waitFor(() => expect(storedScans()).toEqual([]));
});

test("yesterday's check shows nothing as loaded, even with no connection since", async () => {
  await openCheck();
  await scan(MARKO);
  await scan(ANA);
  await setAirplaneMode(true);
  passTime(24 * 3600_000);
  await launchApp();
  await tap('Van check, Scan the parcels as you load them');
  await scan(MARKO);
  await seesCounts('Loaded 1', 'Missing 11', 'Not mine 0');
  expect(storedScans()).toEqual([`demo.courier/van/${MARKO}`]);
});

test('a stray scan is taken off, and the check is started again after a question', async () => {
  await openCheck();
  await scan(MARKO);
  await scan(STRANGER);
  await tap('Not mine 1', 'radio');
  await tap(new RegExp(`^Remove.*${STRANGER}`));
  await seesCounts('Loaded 1', 'Missing 11', 'Not mine 0');

  await tap('Start again');
  await sees('This clears 1 scan. Your shipments stay as they are.');
  await tap('Start again');
  await seesCounts('Loaded 0', 'Missing 12', 'Not mine 0');
  expect(storedScans()).toEqual([]);
});

test('with the camera denied, a typed part counts only once its stop is picked', async () => {
  hardware.permission = 'denied';
  await openCheck();
  await control('Open settings');
  await type('Enter number', '0009');
  await tap('Add');
  expect(storedScans()).toEqual([]);
  await tap(/^Amra Hodžić, RB100000009ME/);
  await seesCounts('Loaded 1', 'Missing 11', 'Not mine 0');
  expect(await field('Enter number')).toHaveDisplayValue('');

  await typeNumber(' rb 100-000-001 me');
  await typeNumber(STRANGER);
  await seesCounts('Loaded 2', 'Missing 10', 'Not mine 1');
  await tap('Look it up');
  await sees('Sanja Perović');
});

test("a label's link is not stored or called a stranger's parcel", async () => {
  await openCheck();
  await scan('https://example.com/track?to=067123456');
  await sees('Not a number. Scan the barcode.');
  await film(frames(4, MARKO));
  await seesCounts('Loaded 1', 'Missing 11', 'Not mine 0');
});

test('a scan that the disk refuses is an alarm, and is not counted', async () => {
  await openCheck();
  phone.diskFull = true;
  await scan(MARKO);
  await hears(`Not saved. Scan it again., ${AT_MARKOS}`);
  await seesCounts('Loaded 0', 'Missing 12', 'Not mine 0');
});
