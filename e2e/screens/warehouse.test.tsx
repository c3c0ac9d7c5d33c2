import { receive } from '../../server/platform/warehouse';
import type { Fetch } from '../../src/utils/device/types';
import { deliver, open, seesFinished, startDay, takePhoto } from './support/courier';
import {
  bodiesSent,
  expectScansSent,
  LABEL,
  openReceive,
  scan,
  seesCounts,
  shows,
  startWork,
  statusOf,
  typeNumber,
  typeRecipient,
} from './support/operator';
import {
  cameraRuns,
  control,
  field,
  hears,
  refresh,
  sees,
  seesNo,
  tap,
  type,
  waitUntilSent,
} from './support/user';
import { launchApp, office, phone, standIn } from './support/world';

test("an operator's morning in Montenegrin", async () => {
  phone.label = LABEL;
  await startWork();
  await tap('Settings');
  await tap('Crnogorski', 'radio');
  await tap('Nazad');
  await tap('Prijem, Skenirajte pristigle pošiljke');
  await scan('RB100000041ME');
  await hears('RB100000041ME, 24,90 €, Nađa Mugoša, Podgorica, Primljeno');
  await scan('RB100000051ME');
  await hears('Nepoznat kod, RB100000051ME');
  await seesCounts('Sve 2', 'Primljeno 1', 'Čeka 0', 'Sporno 1');

  await tap('Nova pošiljka');
  await sees('Neka adresnica ispuni kadar');
  await cameraRuns();
  await tap('Fotografiši');
  await sees('Uporedite svako polje sa fotografijom.');
  expect(await field(/^Otkupnina/)).toHaveDisplayValue('42,90');
  await tap(/^Sačuvaj/);
  await control('Sporno 0', 'radio');
  await tap('Nazad');

  await control('Prijem, 2 primljene');
  await tap(/^Kontrola prijema, /);
  await tap('Tura NK-1002, Očekivano 2, skenirano 0');
  await scan('RB100000047ME');
  await seesCounts('Očekivano 2', 'Skenirano 1', 'Nedostaje 1', 'Višak 0');
  await tap('Zatvori turu');
  await type(/^Napomena/, 'Nedostaje jedna');
  await tap('Zatvori turu');
  await hears('Otvorene ture: 1');
  await control(
    'Tura NK-1002, Očekivano 2, skenirano 1: nedostaje 1, višak 0, Stanje u kancelariji',
  );
  const { shipments, batches } = await office.arrivals();
  expect(shipments).toMatchObject([
    { status: 'in_warehouse' },
    { codAmount: '42.90' },
    { trackingNumber: 'RB100000047ME', status: 'in_warehouse' },
  ]);
  expect(batches[1]).toMatchObject({ state: 'closed', note: 'Nedostaje jedna' });
});

test('a number is sent as announced, or else as scanned or typed, also when it is then created', async () => {
  await openReceive();
  await typeNumber('rb 100 000 041 me');
  await typeNumber(' ab-12 ');
  await hears('Unknown code, AB12');
  await scan(']C1xy-99/b\r');
  await hears('Unknown code, XY99/B');
  expectScansSent('RB100000041ME', 'ab-12', 'xy-99/b');

  await tap('Create');
  await tap('Enter by hand');
  await typeRecipient();
  await tap(/^Save/);
  await hears('XY99/B, Goran Đurišić, Bar, Received');
  expect(bodiesSent('POST /shipments')).toMatchObject([{ trackingNumber: 'xy-99/b' }]);
});

test('where writes are answered with a 204, no row waits for what will never come', async () => {
  await startWork();
  const device = phone.device();
  const fetch: Fetch = async (url, request) => {
    const answer = await device.fetch(url, request);
    const isWritten = request.method === 'POST' && answer.status === 200;
    return isWritten ? { ...answer, status: 204, text: async () => '' } : answer;
  };
  await launchApp({ ...device, fetch });
  await tap(/^Create shipment, /);
  await tap('Enter by hand');
  await typeRecipient();
  await tap(/^Save/);
  await tap(/^Receive, /);
  await scan('RB100000041ME');
  await shows('All 2', [
    'RB100000041ME, Received',
    'Ask the office for its number, Goran Đurišić, Bar, Created',
  ]);
});

test("a failed parcel that the warehouse receives stays under the courier's Failed, and changes no cash", async () => {
  await startDay();
  await deliver('Marko Petrović');
  await open('Ana Đurović');
  await tap('Failed');
  await tap('Not at home', 'radio');
  await takePhoto();
  await tap('Save');
  await seesFinished('Ana Đurović', 'Failed');
  await waitUntilSent();

  const { platform } = standIn;
  const operator = platform.accounts.find(({ user }) => user.id === 'operator');
  if (operator) receive(platform, operator.user, 'RB100000002ME');
  expect(statusOf('RB100000002ME')).toBe('in_warehouse');
  // Its arrival shows that the refresh has ended.
  await office.do('assign', { trackingNumber: 'RB100000032ME' });
  await refresh();
  await hears('Finished: 2 of 13');

  await tap('Failed 1', 'radio');
  await seesNo('Amra Hodžić');
  await seesFinished('Ana Đurović', 'In warehouse');
  await tap('Cash');
  await hears('Collected: 20.00 €');
  await hears('Outstanding: 253.39 €');
});
