import { selectIntakeCount } from '../../src/store/selectors/intake';
import { selectDropped } from '../../src/store/selectors/outbox';
import { selectRow } from '../../src/store/selectors/runningList';
import { signedIn } from '../support/wire/client';
// Operators' phones hold data like this, written by 0.4.0 and by 0.5.0. Every later release must
// pass these tests with the fixtures unchanged.
import bundled from './fixtures/format2-bundles.json';
import stored from './fixtures/format2-warehouse.json';
import { honourToken, phoneWith } from './harness/fixture';
import { useStandIn } from './harness/platform';
import { rows, scanned, scannedOnPlatform } from './harness/warehouse';

useStandIn();

test('what 0.4.0 stored for an operator opens whole, and its unsent work arrives', async () => {
  const app = phoneWith(stored);
  await app.relaunch();
  expect(app.state.disk).toMatchObject({ phase: 'open', unreadable: 0, damagedKeys: [] });
  expect(rows(app)).toEqual([
    'RB100000042ME pending',
    'RB100000032ME stuck',
    'UR000000001ME created',
    'RB100000001ME refused',
    'XX999 unknown',
    'RB100000041ME received',
  ]);
  expect(selectDropped(app.state)).toMatchObject([{ payload: { recipientName: 'Jovan Šoć' } }]);
  expect(selectIntakeCount(app.state, 'PG-1001')).toMatchObject({
    scanned: ['RB100000042ME', 'RB100000046ME', 'RB100000041ME'],
    extra: ['RB100000046ME'],
  });

  await signedIn('operator');
  honourToken(stored);
  await app.goOnline();
  expect(app.queue).toMatchObject([{ lastError: 'duplicate' }]);
  expect(await scannedOnPlatform('NK-1002')).toEqual(['RB100000047ME']);
});

test('what 0.5.0 stored for an operator opens whole, bundles and days kept included', async () => {
  const app = phoneWith(bundled);
  await app.relaunch();
  expect(app.state.disk).toMatchObject({ phase: 'open', unreadable: 0, damagedKeys: [] });
  expect(rows(app)).toHaveLength(105);
  expect([...rows(app).slice(0, 5), ...rows(app).slice(-3)]).toEqual([
    'RB100000042ME pending',
    'RB100000047ME received',
    'RB300000100ME received',
    'RB300000099ME received',
    'RB300000098ME received',
    'UR000000001ME created',
    'RB100000001ME outdated',
    'XX999 unknown',
  ]);
  expect(selectRow(app.state, 'XX999')).toMatchObject({ daysKept: 1, spelling: 'xx-999' });
  expect(scanned(app, 'BULK')).toHaveLength(101);
  expect(selectIntakeCount(app.state, 'NK-1002').missing).toEqual(['RB100000048ME']);
});
