import { receive } from '../../server/platform/warehouse';
import { deliver, open, startDay, takePhoto } from './support/courier';
import { LABEL, scan, seesCounts, startWork, statusOf } from './support/operator';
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
import { office, phone, standIn } from './support/world';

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
  await sees('Držite adresnicu uspravno, preko cijelog kadra');
  await cameraRuns();
  await tap('Fotografiši');
  await sees('Uporedite svako polje sa fotografijom.');
  expect(await field(/^Otkupnina/)).toHaveDisplayValue('42,90');
  await tap(/^Sačuvaj/);
  await control('Sporno 0', 'radio');
  await tap('Nazad');

  await control('Prijem, 1 primljena');
  await tap(/^Kontrola prijema, /);
  await tap('Tura NK-1002, Očekivano 2, skenirano 0');
  await scan('RB100000047ME');
  await seesCounts('Očekivano 2', 'Skenirano 1', 'Nedostaje 1', 'Višak 0');
  await tap('Zatvori turu');
  await type(/^Napomena/, 'Nedostaje jedna');
  await tap('Zatvori turu');
  await hears('Otvorene ture: 1');
  await seesNo('Tura NK-1002');
  const { shipments, batches } = await office.arrivals();
  expect(shipments).toMatchObject([{ status: 'in_warehouse' }, { codAmount: '42.90' }]);
  expect(batches[1]).toMatchObject({ state: 'closed', note: 'Nedostaje jedna' });
});

test("a failed parcel that the warehouse receives stays under the courier's Failed, and changes no cash", async () => {
  await startDay();
  await deliver('Marko Petrović');
  await open('Ana Đurović');
  await tap('Failed');
  await tap('Not at home', 'radio');
  await takePhoto();
  await tap('Save');
  await control(/^Ana Đurović.*Failed$/);
  await waitUntilSent();
  await tap('Clear search');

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
  await control(/^Ana Đurović.*In warehouse$/);
  await tap('Cash');
  await hears('Collected: 20.00 €');
  await hears('Outstanding: 253.39 €');
});
