import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { closeBatch as closeOnPlatform } from '../../server/platform/batches';
import {
  bodiesSent,
  closeBatch,
  enterBatch,
  openBatch,
  scan,
  seesCounts,
  shows,
  startWork,
  statusOf,
  typeNumber,
} from './support/operator';
import {
  back,
  control,
  field,
  hears,
  openFlagged,
  refresh,
  sees,
  seesNo,
  signIn,
  tap,
  type,
} from './support/user';
import { launchApp, office, phone, setAirplaneMode, standIn } from './support/world';

const A = 'RB100000041ME';
const B = 'RB100000042ME';
const EXTRA = 'RB100000046ME';
const OFFICE = "The office's count";

const batchOnPlatform = async () => (await office.arrivals()).batches[0];

function colleagueCloses(id: string, scannedTrackingNumbers: string[] = [], note?: string) {
  const { platform } = standIn;
  const colleague = platform.accounts.find(({ user }) => user.id === 'operator2');
  if (!colleague) throw new Error('There is no second operator');
  closeOnPlatform(platform, colleague.user, id, { scannedTrackingNumbers, note });
}

test('offline, the cached batches open and say that they may be old', async () => {
  await startWork();
  await setAirplaneMode(true);
  await launchApp();
  await tap(/^Intake control, /);
  await sees(/^May be out of date\. Last updated /);
  await control('Batch NK-1002, 2 expected, 0 scanned');
  await tap('Batch PG-1001, 5 expected, 0 scanned');
  await scan(A);
  await seesCounts('Expected 5', 'Scanned 1', 'Missing 4', 'Extra 0');
  await sees(/^May be out of date/);
});

test('batches that never loaded are not shown as none, and load on Try again', async () => {
  await office.do('faults', { path: '/intake-batches', status: 503, times: 2 });
  await launchApp();
  await signIn('operator@example.com');
  await tap(/^Intake control, /);
  // One for signing in, and one for opening the list.
  await waitFor(() => expect(bodiesSent('GET /intake-batches')).toHaveLength(2));
  await sees('The batches did not load');
  expect(screen.queryByText(/open batches/i)).toBeNull();

  await tap('Try again');
  await hears('Open batches: 2');
});

test('with no open batch the list says so, until the office announces one', async () => {
  colleagueCloses('PG-1001');
  colleagueCloses('NK-1002');
  await startWork();
  await tap(/^Intake control, /);
  await sees('No open batches');
  await office.do('batches', { id: 'BR-7', expectedTrackingNumbers: [A] });
  await refresh();
  await control('Batch BR-7, 1 expected, 0 scanned');
});

test('counted, repeated and extra parcels differ, and each count shows its numbers', async () => {
  await openBatch();
  await scan(A);
  await hears(`Counted, ${A}`);
  await typeNumber('rb 100 000 041 me');
  await hears(`Already scanned, ${A}`);
  await scan(EXTRA);
  await hears(`Extra: not in this batch, ${EXTRA}`);
  expect(phone.vibrations).toEqual([[80], [80, 120, 80], [300, 120, 300, 120, 300]]);

  const missing = [42, 43, 44, 45].map((serial) => `RB1000000${serial}ME, Missing`);
  await shows('Expected 5', [`${A}, Scanned`, ...missing]);
  await shows('Scanned 2', [`${EXTRA}, Extra`, `${A}, Scanned`]);
  await shows('Missing 4', missing);
  await shows('Extra 1', [`${EXTRA}, Extra`]);
});

test('a restart in mid-batch keeps every scan, and a removed one stays removed', async () => {
  await openBatch();
  for (const code of [A, EXTRA, B]) await scan(code);
  await tap('Extra 1', 'radio');
  await tap(`Remove ${EXTRA}`);
  await sees('No extra parcels');

  await launchApp();
  await enterBatch();
  await seesCounts('Expected 5', 'Scanned 2', 'Missing 3', 'Extra 0');
  await closeBatch();
  await control(`Batch PG-1001, 5 expected, 2 scanned: 3 missing, 0 extra, ${OFFICE}`);
  expect(await batchOnPlatform()).toMatchObject({ scannedTrackingNumbers: [A, B], note: null });
});

test('a note that is too long stops the closing, and is not lost without a question', async () => {
  await openBatch();
  await tap('Close batch');
  await type(/^Note/, 'ž'.repeat(501));
  await tap('Close batch');
  await sees('A note holds 500 characters at most. Shorten it.');
  await tap('Close');
  await back();
  await tap('Keep editing');

  await closeBatch('ž'.repeat(500));
  await sees('Closed in the last day');
  expect(bodiesSent('POST /intake-batches/PG-1001/close')).toEqual([
    { scannedTrackingNumbers: [], note: 'ž'.repeat(500) },
  ]);
});

test('a batch closed offline is locked on the phone, and arrives later', async () => {
  await openBatch();
  await setAirplaneMode(true);
  await scan(A);
  await closeBatch('Bez mreže');
  await tap('Batch PG-1001, 5 expected, 1 scanned, Closed, Not sent yet');
  await sees('Closed on this phone. The office does not have it yet.');
  await shows('Scanned 1', [`${A}, Scanned`]);
  expect(screen.queryAllByRole('button', { name: /^(Remove|Add|Close batch)/ })).toEqual([]);
  expect(await batchOnPlatform()).toMatchObject({ state: 'open' });

  await setAirplaneMode(false);
  await sees('Closed. A colleague who is still counting may yet add the missing parcels.');
  expect(await batchOnPlatform()).toMatchObject({
    state: 'closed',
    scannedTrackingNumbers: [A],
    note: 'Bez mreže',
  });
});

test('a refused closing gives the batch back with its scans and its note', async () => {
  await openBatch();
  await scan(A);
  await office.do('faults', { path: '/intake-batches/PG-1001/close', status: 422 });
  await closeBatch('Oštećena kutija');
  await control('Batch PG-1001, 5 expected, 1 scanned, Needs attention');
  await back();
  await openFlagged();
  await tap('Correct');
  await scan(B);
  await sees('The server refused what was entered. Forced 422.');
  await tap('Close batch');
  expect(await field(/^Note/)).toHaveDisplayValue('Oštećena kutija');
  await tap('Close batch');
  await sees('Nothing is waiting to be sent');
  expect(await batchOnPlatform()).toMatchObject({
    scannedTrackingNumbers: [A, B],
    note: 'Oštećena kutija',
  });
});

test('a batch that a colleague closes first stays on the phone, and the lists are united', async () => {
  await openBatch();
  await scan(A);
  await scan(B);
  colleagueCloses('PG-1001', [B, 'RB100000043ME'], 'Prva paleta');
  await back();
  await refresh();
  await tap('Batch PG-1001, 5 expected, 2 scanned, Closed without your scans');
  await sees('This batch was closed without your scans. Close it too, and they are added.');
  await closeBatch('Druga paleta');
  await control(`Batch PG-1001, 5 expected, 3 scanned: 2 missing, 0 extra, ${OFFICE}`);
  expect(await batchOnPlatform()).toMatchObject({
    scannedTrackingNumbers: [B, 'RB100000043ME', A],
    note: 'Prva paleta\nDruga paleta',
  });
});

test('an operator with no scan yet keeps the batch that a colleague closes, and can finish it', async () => {
  await openBatch();
  await sees('Counted on this phone');
  colleagueCloses('PG-1001', [B, 'RB100000043ME', 'RB100000044ME', 'RB100000045ME']);
  await act(() => phone.returnToForeground());
  await sees(/^This batch was closed without your scans/);
  await scan(A);
  await closeBatch();
  await tap(`Batch PG-1001, 5 expected, 5 scanned: 0 missing, 0 extra, ${OFFICE}`);
  await sees('Closed, and nothing is missing.');
  await seesCounts('Expected 5', 'Scanned 5', 'Missing 0', 'Extra 0');
  expect(statusOf(A)).toBe('in_warehouse');
});

test("where the platform tells no result, a closed batch's count is marked as this phone's", async () => {
  await office.do('reset', { mode: 'plain' });
  await openBatch();
  await scan(A);
  await closeBatch();
  await tap('Batch PG-1001, 5 expected, 1 scanned: 4 missing, 0 extra, Counted on this phone');
  await sees('Closed. If a colleague counted too, ask the office what is missing.');
});

test('the closing says what it receives, is one pending row, and leads to the flagged parcels', async () => {
  await openBatch();
  await setAirplaneMode(true);
  for (const code of [A, 'XX1', 'XX2']) await scan(code);
  await tap('Close batch');
  await sees('Closing receives 3 parcels.');
  await tap('Close batch');
  await hears(/^Open batches: /);
  await back();
  await tap('4 pending');
  await hears(/^Close batch: PG-1001, .* It follows 3 parcels still to be received\.$/);
  await seesNo(/^Receive: /);

  const alerts = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await setAirplaneMode(false);
  await sees('Nothing is waiting to be sent');
  expect(alerts.mock.calls).toEqual([['Batch PG-1001 has flagged parcels. See Receive.']]);
  await back();
  await tap(/^Intake control, /);
  await tap(/^Batch PG-1001, .*, 2 not received$/);
  await tap('View');
  await hears('XX2, Unknown');
  await seesCounts('All 3', 'Received 1', 'Pending 0', 'Flagged 2');
  await seesNo(A);
});

test("a batch's row opens its shipment", async () => {
  await openBatch();
  await tap(`${B}, Missing`);
  await sees('Filip Krivokapić');
});

test('batches are not headed as counted before any of them is', async () => {
  await startWork();
  await tap(/^Intake control, /);
  await sees('Batch PG-1001');
  await seesNo('Counted on this phone');
});
