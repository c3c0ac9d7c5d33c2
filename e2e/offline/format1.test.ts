import { must, signedIn } from '../support/wire/client';
import { selectActions } from '../../src/store/selectors/outbox';
// Phones hold data like this, written by 0.1.0. Every later release must pass these tests with the
// fixture unchanged: a new format gets a migration and a fixture of its own.
import { alreadySent, phone } from './fixtures/format1.json';
import type { App } from './harness/app';
import { honourToken, phoneWith } from './harness/fixture';
import { arrivals, office, parcel, stopsReported, useStandIn } from './harness/platform';

useStandIn();

let app: App;

beforeEach(async () => {
  app = phoneWith(phone);
  await app.relaunch();
});

/** Brings the stand-in to where the platform was when the phone lost its signal. */
async function restorePlatform() {
  const courier = await signedIn('courier');
  for (const day of alreadySent.workDays) await must(courier('POST /workdays/open', day));
  for (const event of alreadySent.events) await must(courier('POST /delivery-events', event));
  for (const expense of alreadySent.expenses) await must(courier('POST /expenses', expense));
  await office('reassign', parcel(9));
  await office('payouts', { amount: '2.00' });
  honourToken(phone);
}

test('format 1 opens offline with its session, language, route and cash', () => {
  expect(app.state).toMatchObject({
    disk: { phase: 'open', unreadable: 0 },
    session: { account: { user: { id: 'courier' } }, ended: null },
    settings: { language: 'cnr' },
  });
  expect(app.day.workDay).toMatchObject({ date: '2027-01-06', state: 'open' });
  expect(app.day.shipments.size).toBe(11);
  expect(app.stop(9)).toMatchObject({ recipientName: 'Amra Hodžić', changedByOffice: true });
  expect(app.review()).toEqual({
    takings: 6750,
    expensesTotal: 500,
    payoutsTotal: 1200,
    settledEarlier: 0,
    unaccepted: [
      { shipmentId: 'shipment-9', amount: 12400 },
      { shipmentId: 'shipment-10', amount: 750 },
    ],
  });
});

test('format 1 keeps its actions in their order and states, and their photos', () => {
  const own = selectActions(app.state).filter(({ adopted }) => !adopted);
  expect(own.map(({ kind, state }) => `${kind} ${state}`)).toEqual([
    'recordOutcome rejected',
    'settle rejected',
    'recordOutcome discarded',
    'recordOutcome acknowledged',
    'recordOutcome flagged',
    'recordOutcome waiting',
    'addExpense waiting',
    'editExpense waiting',
    'deleteExpense waiting',
  ]);
  expect([...app.phone.photos.values()]).toEqual(['closed door', 'fuel receipt']);
});

test('format 1 drains, and settles once its flagged action is corrected', async () => {
  await restorePlatform();
  await app.goOnline();
  expect(app.queue).toMatchObject([{ state: 'flagged', payload: { shipmentId: 'shipment-6' } }]);

  await app.deliver(6, { codCollected: 1200, note: 'Bez sitnog' });
  await app.settle();
  const { events, expenses, photos, settlements } = await arrivals();
  expect(await stopsReported()).toEqual([1, 2, 7, 6]);
  expect(expenses).toMatchObject([{ id: 'fuel', amount: '5.00' }]);
  expect(photos).toEqual([events[2]?.photoUrl, expenses[0]?.receiptUrl]);
  expect(settlements).toMatchObject([
    { cashToHandOver: '50.50', unacceptedCash: [{ amount: '124.00' }, { amount: '7.50' }] },
  ]);
  expect(app.phone.photos.size).toBe(0);
});

test("format 1 holds a signed-out courier's opening and delivery for their return", async () => {
  app.phone.hasSignal = true;
  await app.signIn('courier2');
  expect(await arrivals()).toMatchObject({
    workDays: [{ courierId: 'courier2', date: '2027-01-06' }],
    events: [{ shipmentId: 'shipment-13', codCollected: '15.00' }],
  });
});
