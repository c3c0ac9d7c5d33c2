import {
  delivery,
  expense,
  mediaRoute,
  onShift,
  opening,
  settlement,
  upload,
} from '../../e2e/support/wire/bodies';
import {
  anyone,
  arrivals,
  must,
  office,
  refusal,
  signedIn,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

useStandIn();

const KEY = { 'Idempotency-Key': 'key' };
const SUMS = { takings: '20.00', cashToHandOver: '10.00' };

let courier: Client;
beforeEach(async () => void (courier = await onShift()));

const current = () => must(courier('GET /workdays/current'));
const route = () => must(courier<{ status: string }[]>('GET /shipments?scope=today'));
const deliver = () => courier('POST /delivery-events', delivery(), KEY);

describe('a restore', () => {
  test('takes back all records, photos and answers, as often as asked, and keeps sessions', async () => {
    const operator = await signedIn('operator');
    await office('backup');
    const before = await arrivals();
    for (const note of ['First', 'Second']) {
      const photoUrl = await upload(courier);
      await must(deliver());
      await must(courier('POST /expenses', expense()));
      await must(
        courier(
          'POST /settlements',
          settlement({ ...SUMS, expensesTotal: '5.00', cashToHandOver: '5.00' }),
        ),
      );
      await office('payouts', { amount: '1.00' });
      expect(
        await must(
          operator('POST /intake-batches/PG-1001/close', { scannedTrackingNumbers: [], note }),
        ),
      ).toMatchObject({ note });
      expect((await arrivals()).events).toHaveLength(1);

      await office('restore');
      expect(await arrivals()).toEqual(before);
      expect((await route())[0]?.status).toBe('out_for_delivery');
      expect((await courier(mediaRoute(photoUrl))).status).toBe(404);
    }
    expect(standIn().platform.accounts[0]?.upcomingPayouts).toEqual([]);
  });

  test("keeps a day's names on one book, and a session on its account", async () => {
    await must(courier('POST /workdays/open', opening('alias')));
    await office('backup');
    await office('restore');
    await must(courier('POST /expenses', expense({ workDayId: 'alias' })));
    expect(await current()).toMatchObject({ expenses: [{ workDayId: 'day' }] });

    standIn().platform.accounts.forEach((account) => (account.disabled = true));
    expect(await courier('GET /workdays/current')).toEqual(refusal(403, 'account_disabled'));
  });

  test('needs a backup since the last reset', async () => {
    await office('backup');
    await office('reset');
    expect(await anyone('POST /office/restore')).toEqual(refusal(404, 'not_found'));
  });
});

test('lagging reads miss what is written meanwhile, also in a new session', async () => {
  await office('lag', { on: true });
  courier = await signedIn('courier');
  await must(deliver());
  await must(courier('POST /settlements', settlement(SUMS)));
  expect(await current()).toMatchObject({ workDay: { state: 'open' }, events: [] });
  expect(await route()).toHaveLength(12);

  await office('lag', { on: false });
  expect(await current()).toMatchObject({
    workDay: { state: 'closed' },
    events: [{ id: 'event' }],
  });
});

describe('at midnight', () => {
  beforeEach(() => must(deliver()));

  test('a hidden day is not current, but takes work and its settlement', async () => {
    await office('midnight');
    expect(await current()).toMatchObject({ workDay: null, events: [] });
    expect(await route()).toHaveLength(11);

    expect(await must(courier('POST /workdays/open', opening('next')))).toMatchObject({
      id: 'next',
    });
    await must(courier('POST /expenses', expense({ amount: '0.00' })));
    await must(courier('POST /settlements', settlement(SUMS)));
    expect(await current()).toMatchObject({ workDay: { id: 'next', state: 'open' }, expenses: [] });
  });

  test("a hidden day's expense that is saved for the next day moves there", async () => {
    await must(courier('POST /expenses', expense()));
    await office('midnight');
    await must(courier('POST /workdays/open', opening('next')));
    await must(courier('PUT /expenses/fuel', expense({ workDayId: 'next' })));
    expect((await arrivals()).expenses).toMatchObject([{ id: 'fuel', workDayId: 'next' }]);
  });

  test('a closed day has no settlement, and refuses one', async () => {
    await office('midnight', { how: 'close' });
    expect(await current()).toMatchObject({ workDay: { state: 'closed' }, settlement: null });
    expect(await courier('POST /expenses', expense())).toEqual(refusal(409, 'day_closed'));
    expect(await courier('POST /settlements', settlement(SUMS))).toEqual(
      refusal(409, 'day_closed'),
    );
  });
});
