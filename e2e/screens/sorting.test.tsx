import { act, screen, waitFor } from '@testing-library/react-native';
import {
  backToHome,
  bodiesSent,
  enterBatch,
  openBatch,
  openReceive,
  passTime,
  scan,
  seesCounts,
  shows,
  startWork,
  statusOf,
  typeRecipient,
} from './support/operator';
import { back, hears, sees, seesNo, tap, type } from './support/user';
import { answer, deviceWith } from './support/wire';
import { launchApp, office, phone, setAirplaneMode } from './support/world';

const PODGORICA = 'RB100000041ME';
const KOTOR = 'RB100000042ME';
const ROZAJE = 'RB100000043ME';
const EXCHANGE = 'RB100000004ME';
const TAKEN = 'RB100000048ME';
const ONE_BUZZ = [80];

const deliverExchange = () =>
  office.do('change', { trackingNumber: EXCHANGE, status: 'delivered' });

describe('the city on the bar', () => {
  test("comes with the scan's answer in Receive, with no lookup", async () => {
    await openReceive();
    await scan(KOTOR);
    await sees('Kotor');
    expect(bodiesSent(`GET /shipments/${KOTOR}`)).toEqual([]);
  });

  test('is looked up in Receive where the answer has no shipment', async () => {
    await startWork();
    await launchApp(deviceWith('/warehouse/receive', () => answer(200, { ok: true })));
    await tap(/^Receive, /);
    await scan(KOTOR);
    await sees('Kotor');
  });

  test('is looked up in a batch, also for an extra, and nothing of it is stored', async () => {
    await openBatch();
    await scan(KOTOR);
    await sees('Kotor');
    await scan('RB100000046ME');
    await sees('Pljevlja');
    expect([...phone.storage.values()].join()).not.toMatch(/Kotor|Filip|Pljevlja/);
  });

  test('shows offline for a parcel that this phone has seen, and once online for another', async () => {
    await openReceive();
    await scan(KOTOR);
    await sees('Kotor');
    await backToHome();
    await enterBatch();
    await setAirplaneMode(true);
    await scan(KOTOR);
    await sees('Kotor');
    await scan(ROZAJE);
    await seesNo('Kotor');
    await setAirplaneMode(false);
    await sees('Rožaje');
  });

  test("never stands under a later parcel's number, and slow lookups do not pile up", async () => {
    const asked: string[] = [];
    const held: (() => void)[] = [];
    await startWork();
    await launchApp(
      deviceWith('/shipments/', async (url, request, send) => {
        asked.push(url.slice(-PODGORICA.length));
        await new Promise<void>((release) => held.push(release));
        return send(url, request);
      }),
    );
    await enterBatch();
    for (const code of [PODGORICA, KOTOR, ROZAJE]) await scan(code);
    await seesCounts('Expected 5', 'Scanned 3', 'Missing 2', 'Extra 0');
    expect(asked).toEqual([PODGORICA]);

    await act(() => held[0]?.());
    await waitFor(() => expect(asked).toEqual([PODGORICA, ROZAJE]));
    expect(screen.queryByText('Podgorica')).toBeNull();
    await act(() => held[1]?.());
    await sees('Rožaje');
  });

  test('is not asked for at every scan on a dead link', async () => {
    const lookUp = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
    await startWork();
    await launchApp(deviceWith('/shipments/', lookUp));
    await enterBatch();
    for (const code of [PODGORICA, KOTOR, ROZAJE]) await scan(code);
    await hears(`Counted, ${ROZAJE}`);
    expect(lookUp).toHaveBeenCalledTimes(1);
  });
});

describe('a delivered exchange', () => {
  beforeEach(deliverExchange);

  test('is a take-back in Receive, with its item and no alarm', async () => {
    await openReceive();
    await scan(EXCHANGE);
    await hears(`Take-back, ${EXCHANGE}, Patike, broj 42, u kutiji`);
    await seesCounts('All 1', 'Received 0', 'Pending 0', 'Flagged 0');
    await shows('All 1', [`${EXCHANGE}, Nikola Radović: Patike, broj 42, u kutiji, Take-back`]);
    expect([phone.vibrations, statusOf(EXCHANGE)]).toEqual([[ONE_BUZZ, ONE_BUZZ], 'delivered']);
  });

  test('is a take-back in a batch, once the lookup has answered', async () => {
    await openBatch();
    await scan(EXCHANGE);
    await hears(`Take-back, ${EXCHANGE}, Patike, broj 42, u kutiji`);
  });
});

test('a scan from before the parcel went out says so, on the bar and on its row', async () => {
  await openReceive();
  await setAirplaneMode(true);
  await scan(KOTOR);
  await office.do('assign', { trackingNumber: KOTOR });
  await office.do('change', { trackingNumber: KOTOR, status: 'failed' });
  passTime(3_600_000);
  await setAirplaneMode(false);
  await hears(`Not received: it went out after this scan, ${KOTOR}`);
  await shows('Flagged 1', [
    `${KOTOR}, Filip Krivokapić, Kotor, Not received: it went out after this scan, Failed`,
  ]);
});

test('a scan of a parcel whose creation was refused as a duplicate is red and flagged', async () => {
  await startWork();
  await tap(/^Create shipment, /);
  await tap('Enter by hand');
  await typeRecipient();
  await type(/^Tracking/, TAKEN);
  await tap(/^Save/);
  await hears(/^1 pending, Needs attention/);
  await tap(/^Receive, /);
  await scan(TAKEN);
  await hears(`Not received: its new shipment needs attention, ${TAKEN}`);
  await seesCounts('All 1', 'Received 0', 'Pending 0', 'Flagged 1');

  await tap(/Bar, Needs attention$/);
  await tap(/^Correct/);
  await type(/^Tracking/, '');
  await tap(/^Save/);
  await sees('Nothing is waiting to be sent');
  await back();
  await sees('Point at the barcode or QR code');
});
