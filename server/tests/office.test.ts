import { delivery, onShift, upload } from '../../e2e/support/wire/bodies';
import {
  anyone,
  arrivals,
  invalid,
  must,
  office,
  refusal,
  signedIn,
  standIn,
  useStandIn,
} from '../../e2e/support/wire/client';
import { fold } from '../../src/utils/domain/script';

useStandIn();

async function routeOf(name: string) {
  const courier = await signedIn(name);
  return must(courier<Record<string, unknown>[]>('GET /shipments?scope=today'));
}

test('the stand-in listens on loopback', () => {
  expect(standIn().url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
});

test('the demo route has twelve stops in several cities, and one of each special kind', async () => {
  const route = await routeOf('courier');
  const values = (field: string) => route.map((shipment) => shipment[field]);
  expect(route).toHaveLength(12);
  expect([...new Set(values('city'))]).toEqual(['Podgorica', 'Nikšić', 'Bar', 'Budva', 'Cetinje']);
  expect(values('type').filter((type) => type !== 'standard')).toEqual(['exchange', 'return']);
  expect(values('attemptCount').filter(Boolean)).toEqual([1]);
  expect(values('codAmount').slice(0, 2)).toEqual(['20.00', '35.50']);
});

test('the realistic day has 64 parcels at 59 doors, most with coordinates', async () => {
  const route = await routeOf('route');
  const distinct = (field: string) => new Set(route.map((shipment) => shipment[field]));
  expect(distinct('trackingNumber').size).toBe(64);
  expect(new Set(route.map(({ recipientName }) => fold(String(recipientName)))).size).toBe(59);
  expect(route.filter(({ lat }) => lat)).toHaveLength(60);
  expect(distinct('city')).toEqual(
    new Set(['Podgorica', '81000 Podgorica', 'Spuž', 'Danilovgrad']),
  );
  expect(distinct('type')).toEqual(new Set(['standard', 'exchange', 'return']));
});

describe('reset', () => {
  test('forgets what arrived, and every token', async () => {
    const courier = await onShift();
    await must(courier('POST /delivery-events', delivery({ photoUrl: await upload(courier) })));
    await office('reset');
    expect(await arrivals()).toEqual({
      workDays: [],
      events: [],
      reopenings: [],
      expenses: [],
      settlements: [],
      photos: [],
      shipments: [],
      batches: ['PG-1001', 'NK-1002', 'BA-2001'].map((id) =>
        expect.objectContaining({ id, state: 'open' }),
      ),
    });
    expect(await courier('GET /workdays/current')).toEqual(refusal(401, 'unauthorised'));
  });

  test.each([0, 3, 1500])('makes a route of %i distinct numbers', async (routeSize) => {
    await office('reset', { routeSize });
    const numbers = (await routeOf('courier')).map(({ trackingNumber }) => trackingNumber);
    expect(new Set(numbers).size).toBe(routeSize);
  });

  test('makes the same route from the same seed', async () => {
    const phones = [];
    for (const seed of [7, 7, 8]) {
      await office('reset', { routeSize: 20, seed });
      phones.push((await routeOf('courier')).map(({ recipientPhone }) => recipientPhone));
    }
    expect(phones[1]).toEqual(phones[0]);
    expect(phones[2]).not.toEqual(phones[0]);
  });
});

test('a reassigned shipment joins the route of the courier named', async () => {
  await office('reassign', { trackingNumber: 'RB100000021ME', courier: 'courier@example.com' });
  expect(await routeOf('courier')).toHaveLength(13);
  expect(await routeOf('courier2')).toMatchObject([{ trackingNumber: 'RB100000022ME' }]);
});

test.each(['assign', 'unassign'])('%s refuses a delivered shipment', async (command) => {
  const marko = { trackingNumber: 'RB100000001ME' };
  await office('change', { ...marko, status: 'delivered' });
  expect(await anyone(`POST /office/${command}`, marko)).toEqual(
    refusal(409, 'finalised', { shipment: expect.objectContaining(marko) }),
  );
});

test('a change leaves alone what it does not name, and null clears a note', async () => {
  const changes = {
    address: 'Nova 1',
    recipientPhone: '+38269111222',
    takeBackNote: null,
    contentsNote: 'Obuća',
    sequence: 3,
  };
  await office('change', { trackingNumber: 'RB100000004ME', ...changes });
  expect((await routeOf('courier'))[3]).toMatchObject({
    ...changes,
    handOverNote: 'Patike, broj 43',
    codAmount: '0.00',
    status: 'assigned',
  });
});

test('an unassigned shipment is in the warehouse, and its late delivery is refused', async () => {
  const courier = await onShift();
  await office('unassign', { trackingNumber: 'RB100000001ME' });
  expect(await routeOf('courier')).toHaveLength(11);
  expect(await courier('POST /delivery-events', delivery())).toEqual(
    refusal(409, 'reassigned', {
      shipment: expect.objectContaining({ courierId: null, status: 'in_warehouse' }),
    }),
  );
});

const NOT_FOUND = refusal(404, 'not_found');

test.each([
  ['POST /office/assign', { trackingNumber: 'NONE' }, NOT_FOUND],
  ['POST /office/assign', { trackingNumber: 'RB100000091ME' }, NOT_FOUND],
  ['POST /office/payouts', { amount: '1.00', courier: 'operator@example.com' }, NOT_FOUND],
  ['POST /office/confirm', {}, NOT_FOUND],
  ['GET /office/media/none', undefined, NOT_FOUND],
  ['POST /office/assign', {}, invalid('trackingNumber')],
  ['POST /office/payouts', { amount: 10 }, invalid('amount')],
  ['POST /office/reset', { routeSize: 5001 }, invalid('routeSize')],
  ['POST /office/reset', { mode: 'rich' }, invalid('mode')],
  ['POST /office/midnight', { how: 'drop' }, invalid('how')],
  ['POST /office/lag', {}, invalid('on')],
  ['POST /office/faults', { reply: 'smoke' }, invalid('reply')],
])('%s refuses %j', async (route, body, answer) => {
  expect(await anyone(route, body)).toEqual(answer);
});
