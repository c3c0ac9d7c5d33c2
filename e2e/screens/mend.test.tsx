import { screen } from '@testing-library/react-native';
import { parcel } from '../support/office';
import {
  backOnRoute,
  closeDay,
  deliver,
  deliverFor,
  fail,
  open,
  sentEvents,
  startDay,
  startShift,
} from './support/courier';
import { leaveAndRestart, restart, RESTORED } from './support/kill';
import { ANA, MARKO, openReopenSheet, readAgain, reopen } from './support/mending';
import { back, control, hears, sees, seesNo, signIn, tap, type } from './support/user';
import { holdUndoWait, launchApp, office, setAirplaneMode, waitUntilInStep } from './support/world';

// Marko has 20.00 to pay and Ana 35.50. The day's payout is 10.00.

const options = () => screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
const hasNo = (name: string) => expect(screen.queryByRole('button', { name })).toBeNull();

async function deliverOnCard(save: string) {
  await tap('Delivered');
  await tap(save);
  await backOnRoute();
}

describe('Undo on the card', () => {
  test('opens the stop again, and the office never hears of it', async () => {
    await startDay();
    const letPass = holdUndoWait();
    await deliver(ANA);
    await open(ANA);
    await tap('Undo');
    await hears('To collect: 35.50 €');
    await seesNo('Recorded, then reopened');
    await letPass();
    await back();
    expect(await sentEvents()).toEqual([]);
  });

  test('says so if it takes back several parcels', async () => {
    await launchApp();
    await signIn('route@example.com');
    await startShift();
    holdUndoWait();
    await deliver('Milena Bošković');
    await tap('Scan');
    await type('Enter number', parcel(111).trackingNumber);
    await tap('Find');
    await sees('Saved together: …0101, …0111, …0138');
    await tap('Undo all 3 parcels');
    await hears('To collect at this door: 53.30 €');
  });

  test('leaves its place to a remark, not to Reopen, when its time is over', async () => {
    await startDay();
    const letPass = holdUndoWait();
    await deliver(ANA);
    await open(ANA);
    await control('Undo');
    hasNo('Reopen');
    await letPass();
    await control('Reopen');
    await sees('It is too late to undo.');
    hasNo('Undo');
  });

  test('gives way to the office on a platform that does not offer Reopen', async () => {
    await office.do('reset', { mode: 'plain' });
    await startDay();
    await deliver(ANA);
    await open(ANA);
    await sees('To change this outcome, ask the office.');
    hasNo('Reopen');
  });
});

describe('Reopen', () => {
  beforeEach(startDay);

  test('takes back a delivery saved on the wrong parcel, and the cash is right', async () => {
    await deliver(ANA);
    await reopen(ANA, 'Saved on the wrong parcel', /^No, this one was not paid for/);
    await hears('To collect: 35.50 €');
    await sees('If you have not yet, save the outcome on the right parcel.');
    await back();
    await deliver(MARKO);
    await closeDay();
    expect(await office.arrivals()).toMatchObject({
      reopenings: [{ shipmentId: 'shipment-2', reason: 'wrong_parcel', cashHeld: false }],
      settlements: [{ takings: '20.00', cashToHandOver: '10.00', unacceptedCash: [] }],
    });
  });

  test('serves a recipient who turns up after Failed, with no signal', async () => {
    await setAirplaneMode(true);
    await fail(ANA, 'Not at home', 'Rang twice');
    await reopen(ANA, 'The recipient turned up');
    await hears(/^Withdrawn: Failed, \d\d:\d\d Not at home Rang twice$/);
    await hears(/^Reopened: \d\d:\d\d Not sent yet$/);
    await deliverOnCard('Save 35.50 €');

    await setAirplaneMode(false);
    expect(await sentEvents()).toMatchObject([
      { outcome: 'failed' },
      { outcome: 'delivered', codCollected: '35.50' },
    ]);
    await open(ANA);
    await hears(/^Outcome: Delivered/);
    await hears(/^Reopened: \d\d:\d\d Sent to the office$/);
    await hears('Why it was reopened: The recipient turned up');
    await seesNo(/^Reopened, /);
  });

  test('lets an amount that was mistyped be stated anew', async () => {
    await deliverFor(ANA, '53.50', 'Typo');
    await reopen(ANA, 'Wrong amount', /^No, I took another amount/);
    await sees(/^Do not collect twice\. Save Delivered with what you really took/);
    await deliverOnCard('Save 35.50 €');
    await tap('Cash');
    await hears('Collected: 35.50 €');
  });

  test('offers only the reasons that fit, and asks about cash only where there was some', async () => {
    await deliver('Jelena Vuković');
    await openReopenSheet('Jelena Vuković');
    await sees(/^Withdraws: Delivered, \d\d:\d\d$/);
    expect(options()).toEqual(['Saved on the wrong parcel', 'Wrong outcome', 'Other']);
  });

  test('needs a reason, a note for Other, and an answer about the cash for that reason', async () => {
    await deliver(ANA);
    await openReopenSheet(ANA);
    await tap('Reopen the parcel');
    await sees('Choose a reason.');
    await tap('Wrong outcome', 'radio');
    await tap(/^Yes, exactly 35.50/, 'radio');
    await tap('Other', 'radio');
    await sees('Answer No or Yes.');
    await sees('Say what happened.');

    await tap(/^No, I took none or I gave it back/, 'radio');
    await type('Note', ' Refused after opening ');
    await tap('Reopen the parcel');
    await hears('Why it was reopened: Other Refused after opening');
    await waitUntilInStep();
    expect((await office.arrivals()).reopenings).toMatchObject([
      { reason: 'other', note: 'Refused after opening', cashHeld: false },
    ]);
  });

  test('says so if the office acts while the sheet is open', async () => {
    await fail(ANA, 'Refused');
    await waitUntilInStep();
    await openReopenSheet(ANA);
    await tap('Wrong outcome', 'radio');
    await office.do('reassign', parcel(2));
    await readAgain();
    await sees('This shipment has changed meanwhile, so this outcome cannot be reopened.');
    expect(await control('Reopen the parcel')).toBeDisabled();
    await tap('Close');
    await sees('To change this outcome, ask the office.');
  });
});

test('the Reopen sheet comes back after a kill, and not once it is saved', async () => {
  await restart();
  await signIn();
  await startShift();
  await deliver(ANA);
  await openReopenSheet(ANA);
  await tap('Wrong outcome', 'radio');
  await tap(/^Yes/, 'radio');
  await leaveAndRestart();
  await sees(RESTORED);
  await tap('Reopen the parcel');
  await hears('Already paid: 35.50 €');
  await leaveAndRestart();
  await control('Delivered');
  await seesNo(RESTORED);
});
