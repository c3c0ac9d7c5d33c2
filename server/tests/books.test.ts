import {
  delivery,
  failure,
  onShift,
  opening,
  settlement,
  upload,
} from '../../e2e/support/wire/bodies';
import {
  anyone,
  must,
  office,
  refusal,
  signedIn,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

useStandIn();

const MARKO = { trackingNumber: 'RB100000001ME' };
const DAY_MS = 24 * 60 * 60 * 1000;

let courier: Client;
beforeEach(async () => void (courier = await onShift()));

const report = (fields?: object) => courier('POST /delivery-events', delivery(fields));
const refused = async (user = courier) =>
  (await must(user<{ refused?: object[] }>('GET /workdays/current'))).refused ?? [];
const settle = (fields?: object) => must(courier('POST /settlements', settlement(fields)));
const carrying = (amount: string) => ({ unacceptedCash: [{ shipmentId: 'shipment-1', amount }] });
const NEXT = { id: 'next-settlement', workDayId: 'next', payoutsTotal: '0.00' };
const openNext = () => must(courier('POST /workdays/open', opening('next')));

describe('a refused delivery', () => {
  test('is listed once, to its courier, with the shipment as it is now', async () => {
    await office('reassign', MARKO);
    await report();
    await report();
    await office('change', { ...MARKO, status: 'delivered' });
    expect(await refused()).toEqual([
      {
        event: delivery(),
        shipment: expect.objectContaining({ courierId: 'courier2', status: 'delivered' }),
      },
    ]);
    expect(await refused(await signedIn('courier2'))).toEqual([]);
  });

  test('is not listed without cash, or when the refusal was a 422', async () => {
    await report({ codCollected: '1.00' });
    await office('reassign', MARKO);
    await report({ codCollected: '0.00' });
    await courier('POST /delivery-events', failure(await upload(courier)));
    expect(await refused()).toEqual([]);
  });

  test('leaves the list once the platform accepts it after all', async () => {
    await office('reassign', MARKO);
    await report();
    await office('assign', MARKO);
    await must(report());
    expect(await refused()).toEqual([]);
  });

  test('follows the current day until settlements cover it and what was paid before', async () => {
    await office('reassign', MARKO);
    await report({ paidBefore: '15.00', codCollected: '5.00' });
    await settle(carrying('15.00'));
    expect(await refused()).toHaveLength(1);
    await openNext();
    expect(await refused()).toHaveLength(1);
    await settle({ ...NEXT, ...carrying('5.00') });
    expect(await refused()).toEqual([]);
  });

  test("is covered by another phone's delivery once that is settled, up to its amount", async () => {
    await must(report({ id: 'other-phone' }));
    await report();
    expect(await refused()).toHaveLength(1);
    await settle({ takings: '20.00', cashToHandOver: '10.00' });
    await report({ id: 'late' });
    await report({ id: 'more', codCollected: '20.01' });
    expect(await refused()).toMatchObject([{ event: { id: 'more' } }]);
  });
});

test('what was paid before is stored, and enters no takings', async () => {
  const rest = { paidBefore: '5.00', codCollected: '15.00', note: 'Ostatak' };
  await must(report(rest));
  await settle({ takings: '15.00', cashToHandOver: '5.00' });
  expect(await must(courier('GET /workdays/current'))).toMatchObject({ events: [rest] });
});

describe('two settlements', () => {
  const listed = (user = courier) => must(user('GET /settlements'));

  beforeEach(async () => {
    await settle(carrying('20.00'));
    await openNext();
    await settle(NEXT);
  });

  test('are listed oldest first, to their courier only', async () => {
    expect(await listed()).toMatchObject([{ id: 'settlement', ...carrying('20.00') }, NEXT]);
    expect(await listed(await signedIn('courier2'))).toEqual([]);
  });

  test.each([
    [34, 2],
    [36, 0],
  ])('after %i days, %i are listed', async (days, count) => {
    const later = jest.spyOn(standIn().platform, 'now').mockReturnValue(Date.now() + days * DAY_MS);
    expect(await listed().finally(() => later.mockRestore())).toHaveLength(count);
  });

  test.each([
    [{}, 'confirmed'],
    [{ workDayId: 'day' }, 'submitted'],
  ])('confirming %j during a later shift leaves the second %s', async (which, state) => {
    await must(courier('POST /workdays/open', opening('third')));
    await office('confirm', which);
    expect(await listed()).toMatchObject([{ state: 'confirmed' }, { state }]);
    expect(await anyone('POST /office/confirm', { workDayId: 'third' })).toEqual(
      refusal(404, 'not_found'),
    );
  });
});
