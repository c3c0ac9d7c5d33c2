import { parcel } from '../../e2e/support/office';
import {
  delivery,
  failure,
  onShift,
  reopening,
  settlement,
  upload,
} from '../../e2e/support/wire/bodies';
import {
  arrivals,
  invalid,
  must,
  office,
  refusal,
  signedIn,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

useStandIn();

let courier: Client;
beforeEach(async () => void (courier = await onShift()));

const deliver = (fields?: object) => courier('POST /delivery-events', delivery(fields));
const fail = async () => must(courier('POST /delivery-events', failure(await upload(courier))));
const reopen = (fields?: object) => courier('POST /reopenings', reopening(fields));
const current = () => must(courier<Record<string, unknown>>('GET /workdays/current'));
const shipment = () => must(courier('GET /shipments/RB100000001ME'));

const OPEN = { id: 'shipment-1', status: 'out_for_delivery', codCollected: null, attemptCount: 0 };
const SYNCED = { syncedAt: expect.any(String) };

describe('a reopened delivery', () => {
  let answer: unknown;
  beforeEach(async () => {
    await must(deliver());
    answer = await must(reopen({ cashHeld: true }));
  });

  test('sends its shipment out again, and moves from the events to the reopened', async () => {
    expect(answer).toMatchObject({ reopening: { id: 'reopening', ...SYNCED }, shipment: OPEN });
    expect(await current()).toMatchObject({
      events: [],
      reopened: [
        {
          event: { id: 'event', outcome: 'delivered', codCollected: '20.00', ...SYNCED },
          reopening: { id: 'reopening', cashHeld: true },
        },
      ],
    });
    expect(await arrivals()).toMatchObject({ events: [{ id: 'event' }], reopenings: [{}] });
  });

  test('is in no takings, even if its cash is held', async () => {
    const counted = settlement({ takings: '20.00', cashToHandOver: '10.00' });
    expect(await courier('POST /settlements', counted)).toEqual(refusal(409, 'totals_changed'));
    expect((await courier('POST /settlements', settlement())).status).toBe(200);
  });

  test('stays withdrawn when its event comes again', async () => {
    expect(await must(deliver())).toMatchObject({ event: { id: 'event' }, shipment: OPEN });
    expect(await current()).toMatchObject({ events: [] });
  });

  test('answers a second reopening with the first, and spares the next outcome', async () => {
    await must(deliver({ id: 'next' }));
    expect(await must(reopen({ id: 'second' }))).toMatchObject({
      reopening: { id: 'reopening', cashHeld: true },
      shipment: { status: 'delivered', codCollected: '20.00' },
    });
    expect(await current()).toMatchObject({ events: [{ id: 'next' }], reopened: [{}] });
  });

  test('is listed for seven days, also with a later day', async () => {
    await must(courier('POST /settlements', settlement()));
    await onShift('courier', 'next');
    const now = jest.spyOn(standIn().platform, 'now');
    now.mockReturnValue(Date.now() + 6.9 * 24 * 3600_000);
    expect(await current()).toMatchObject({ reopened: [{ event: { workDayId: 'day' } }] });
    now.mockReturnValue(Date.now() + 7.1 * 24 * 3600_000);
    expect(await current()).not.toHaveProperty('reopened');
    now.mockRestore();
  });
});

describe('a reopening changes nothing', () => {
  const moved = (code: string) =>
    refusal(409, code, { shipment: expect.objectContaining({ id: 'shipment-1' }) });
  const receive = async () => (await signedIn('operator'))('POST /warehouse/receive', parcel(1));
  const deliverAgain = () => office('assign', parcel(1)).then(() => deliver({ id: 'next' }));

  async function expectRefusal(send: () => Promise<unknown>, expected: unknown) {
    const before = [await arrivals(), await shipment()];
    expect(await send()).toEqual(expected);
    expect([await arrivals(), await shipment()]).toEqual(before);
  }

  beforeEach(fail);

  test.each<[string, () => Promise<unknown>, unknown]>([
    ['the warehouse has received the parcel', receive, moved('finalised')],
    ['it was reassigned', () => office('reassign', parcel(1)), moved('reassigned')],
    ['it was called in', () => office('unassign', parcel(1)), moved('reassigned')],
    ['it was sent out again', () => office('assign', parcel(1)), moved('finalised')],
    ['it has a later outcome', deliverAgain, moved('finalised')],
    [
      'the office has finalised it, even with the same status',
      () => office('change', { ...parcel(1), status: 'failed' }),
      moved('finalised'),
    ],
    [
      'the day is closed',
      () => courier('POST /settlements', settlement()),
      refusal(409, 'day_closed'),
    ],
  ])('once %s', async (_, moveOn, expected) => {
    await moveOn();
    await expectRefusal(reopen, expected);
  });

  test.each([
    [{ eventId: 'unknown' }, refusal(404, 'not_found')],
    [{ shipmentId: 'shipment-2' }, invalid('shipmentId')],
    [{ reason: 'other', note: ' ' }, invalid('note')],
  ])('with %j', (fields, expected) => expectRefusal(() => reopen(fields), expected));

  test.each(['courier2', 'other'])("for another courier's event (%s)", async (name) => {
    const stranger = await onShift(name, 'theirs');
    const send = () => stranger('POST /reopenings', reopening({ workDayId: 'theirs' }));
    await expectRefusal(send, refusal(404, 'not_found'));
  });
});

test('a change of address does not stand in the way, and a failure costs no attempt', async () => {
  await fail();
  await office('change', { ...parcel(1), address: 'Slobode 1' });
  expect(await must(reopen({ reason: 'recipient_came' }))).toMatchObject({ shipment: OPEN });
});

describe('a refused delivery', () => {
  beforeEach(async () => {
    await office('reassign', parcel(1));
    await deliver();
    await deliver({ id: 'second', codCollected: '25.00' });
  });

  test('is listed as reopened, with no `syncedAt`, and leaves its shipment alone', async () => {
    const before = await shipment();
    await must(reopen({ cashHeld: true }));
    const { reopened, refused } = await current();
    expect(reopened).toEqual([
      { event: delivery(), reopening: reopening({ cashHeld: true, ...SYNCED }) },
    ]);
    expect(refused).toMatchObject([{ event: { id: 'second' } }]);
    expect(await shipment()).toEqual(before);
  });

  test("takes the parcel's refusals of no more cash with it if the courier holds its own", async () => {
    await must(reopen({ eventId: 'second', cashHeld: true }));
    expect(await current()).not.toHaveProperty('refused');
  });

  test("takes the parcel's other refusals with it if the courier holds no cash", async () => {
    await must(reopen());
    expect(await current()).not.toHaveProperty('refused');
  });
});

test('a restore brings back the event or the reopening, whichever the backup had', async () => {
  await must(deliver());
  await office('backup');
  await must(reopen());
  await office('restore');
  expect(await current()).toMatchObject({ events: [{ id: 'event' }] });
  expect(await arrivals()).toMatchObject({ reopenings: [] });

  await must(reopen());
  await office('backup');
  await must(deliver({ id: 'next' }));
  await office('restore');
  expect(await current()).toMatchObject({ events: [], reopened: [{ event: { id: 'event' } }] });
  expect(await shipment()).toMatchObject(OPEN);
});

test('plain mode announces no reopenings, and has no such route', async () => {
  await office('reset', { mode: 'plain' });
  courier = await onShift();
  await must(deliver());
  expect(await current()).not.toHaveProperty('offers');
  expect(await reopen()).toEqual({ status: 404, body: { code: 'not_found' } });
  expect(await shipment()).toMatchObject({ status: 'delivered' });
});
