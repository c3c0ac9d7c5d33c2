import { screen } from '@testing-library/react-native';
import { reopen as reopenAtOffice } from '../../server/platform/reopenings';
import { courierAccount } from '../../server/platform/office';
import { parcel } from '../support/office';
import { closeDay, deliver, fail, open, startDay, startShift } from './support/courier';
import { ANA, MARKO, openReopenSheet, readAgain, reopen } from './support/mending';
import { back, control, hears, openFlagged, sees, seesNo, tap } from './support/user';
import { skipBackoffs } from './support/wire';
import { holdUndoWait, office, setAirplaneMode, standIn, waitUntilInStep } from './support/world';

// What the other screens say of a reopening. Marko has 20.00 to pay and Ana 35.50.

const STANDS =
  /Your outcome stays on record: Delivered, 35.50.€\. That cash counts as collected\.$/;

async function openPastDay() {
  await tap('History');
  await tap(/Submitted$/);
}

beforeEach(async () => {
  skipBackoffs();
  await startDay();
});

describe('cash that was kept', () => {
  beforeEach(async () => {
    await deliver(ANA);
    await reopen(ANA, 'Wrong outcome', /^Yes/);
  });

  test('is never blamed on the office, today or in History', async () => {
    await sees('You already hold 35.50 € for this shipment. Do not collect it again.');
    await back();
    await tap('Cash');
    await sees('Kept after reopening: 35.50 €');
    await control('Ana Đurović, 35.50 €, RB100000002ME, Kept after reopening');
    await back();
    await tap('Settlement');
    await hears('Kept after reopening: 35.50 €');
    await seesNo(/Not accepted/);
    await back();

    await closeDay();
    await openPastDay();
    await hears('Kept after reopening: 35.50 €');
    await hears(/^Ana Đurović, 35.50.€, .*, Reopened, Kept after reopening$/);
    await seesNo(/Not accepted/);
  });

  test('stays with a later failure, and no sign-out calls it known only here', async () => {
    await back();
    await fail(ANA, 'Postponed');
    await waitUntilInStep();
    await tap('Settings');
    await tap('Sign out');
    await control('Cancel');
    await seesNo(/^Only this phone knows/);
    await tap('Cancel');
    await back();

    await closeDay();
    await openPastDay();
    await hears(/^Ana Đurović, 35.50.€, .*Postponed, Failed, Kept after reopening$/);
  });

  test('shows as paid the next day, with its story told once', async () => {
    await back();
    await closeDay();
    await startShift();
    await open(ANA);
    await hears('Already paid: 35.50 €');
    expect(screen.getAllByText('Recorded, then reopened')).toHaveLength(1);
    await seesNo('Your last attempt');
  });
});

test('Pending says why a fresh outcome waits', async () => {
  holdUndoWait();
  await deliver(ANA);
  await tap('1 pending');
  await sees('Held for a few seconds, so that it can be undone.');
});

test('a withdrawn delivery claims no cash while queued, and is no problem once refused', async () => {
  await setAirplaneMode(true);
  await deliver(ANA);
  await reopen(ANA, 'Saved on the wrong parcel', /^No/);
  await back();
  await tap(/2 pending/);
  await hears(/^Delivered: Ana Đurović, No connection.* Reopened since\./);
  await hears(/^Reopen: Ana Đurović, .* Withdraws: Delivered, 35.50.€\.$/);

  await office.do('reassign', parcel(2));
  await setAirplaneMode(false);
  await sees('Nothing is waiting to be sent');
  await seesNo('Rejected or discarded');
  await back();
  await tap('Clear search');
  await seesNo(/refused/);
});

test('a refused reopening says that the outcome and its amount stand', async () => {
  await deliver(ANA);
  await waitUntilInStep();
  await setAirplaneMode(true);
  await reopen(ANA, 'Wrong outcome', /^No/);
  await office.do('change', { ...parcel(2), status: 'delivered' });
  await setAirplaneMode(false);
  await sees('Not reopened: Ana Đurović');
  await sees(STANDS);
  await hears('Collected: 35.50 €');
  await sees('To change this outcome, ask the office.');

  await back();
  await tap('Clear search');
  await tap('See why');
  await sees(/^The warehouse has received this parcel, or the office has changed its status\./);
  await sees(STANDS);
});

test('discarding a reopening says what follows, before and after', async () => {
  await deliver(ANA);
  await waitUntilInStep();
  await office.do('faults', { path: '/reopenings', status: 503, times: 100 });
  await reopen(ANA, 'Wrong outcome', /^No/);
  await back();
  await openFlagged();
  await tap('Discard');
  await sees('The parcel is not reopened. What you recorded stands: Delivered, 35.50 €.');
  await tap('Discard');
  await sees(STANDS);
});

test('a reopening on another phone is named as such, also over an open sheet', async () => {
  await deliver(MARKO);
  await waitUntilInStep();
  await openReopenSheet(MARKO);
  const { platform } = standIn;
  for (const { id: eventId, shipmentId, workDayId, occurredAt } of platform.events.values()) {
    reopenAtOffice(platform, courierAccount(platform, 'courier@example.com').user, {
      ...{ id: 'elsewhere', eventId, shipmentId, workDayId, occurredAt },
      ...{ reason: 'wrong_outcome', cashHeld: false },
    });
  }
  await readAgain();
  await sees('Reopened on another phone: Marko Petrović');
  await sees('This outcome was already reopened on another phone.');
  await tap('Close');
  await hears(/^Reopened: \d\d:\d\d On another phone$/);
  await back();
  await control(/^Marko Petrović.*Reopened$/);
});
