import { inboundNumber } from '../../server/demo/generate';
import { closeBatch } from '../../src/store/commands/intake';
import { receive } from '../../src/store/commands/parcels';
import { App } from './harness/app';
import { arrivals, office, useStandIn } from './harness/platform';
import { count, intakeKeys, rows, scanned, scannedOnPlatform } from './harness/warehouse';

useStandIn();

const NUMBERS = Array.from({ length: 4000 }, (_, index) => inboundNumber(index + 1));
const ONE_MORE = 'RB300004001ME';

let app: App;
beforeEach(async () => {
  await office('reset', { inboundSize: 4001 });
  app = await App.signedIn('operator');
  app.goOffline();
});

test('4,000 queued scans survive a restart and drain in order, and one more writes under 2 KB', async () => {
  for (const number of NUMBERS) await app.run(receive(number));
  await app.relaunch();
  expect(app.queue).toHaveLength(4000);

  await app.goOnline();
  const { shipments } = await arrivals();
  expect([shipments.map(({ trackingNumber }) => trackingNumber), app.queue]).toEqual([NUMBERS, []]);
  expect(app.phone.largestValue).toBeLessThan(500_000);

  app.phone.bytesWritten = 0;
  await app.run(receive(ONE_MORE));
  expect([rows(app).length, rows(app)[0]]).toEqual([4001, 'RB300004001ME received']);
  expect(app.phone.bytesWritten).toBeLessThan(2048);
}, 240_000);

test('a batch of 4,000 scans survives a restart and arrives whole, and one more writes under 2 KB', async () => {
  await count(app, 'BULK', NUMBERS);
  await app.relaunch();
  expect(scanned(app, 'BULK')).toHaveLength(4000);

  app.phone.bytesWritten = 0;
  await count(app, 'BULK', [ONE_MORE]);
  expect(app.phone.bytesWritten).toBeLessThan(2048);

  await app.run(closeBatch('BULK', ''));
  expect(app.phone.largestValue).toBeLessThan(500_000);
  await app.goOnline();
  expect([await scannedOnPlatform('BULK'), intakeKeys(app)]).toEqual([[...NUMBERS, ONE_MORE], []]);
}, 240_000);
