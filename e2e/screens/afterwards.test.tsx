import { hardware } from '../support/native/camera';
import {
  backToHome,
  enterBatch,
  formValues,
  LABEL,
  openCreate,
  openReceive,
  passTime,
  scan,
  seesCounts,
  shoot,
  shows,
  startWork,
  statusOf,
  typeRecipient,
} from './support/operator';
import { back, control, hears, openFlagged, sees, tap, type } from './support/user';
import { phone, setAirplaneMode } from './support/world';

// What catches up with an operator who has moved on.

const A = 'RB100000041ME';

async function createByHand(trackingNumber = '') {
  await tap('Enter by hand');
  await typeRecipient();
  await type(/^Tracking/, trackingNumber);
  await tap(/^Save/);
}

test('an unknown code is named on whichever screen the answer finds the operator', async () => {
  await openReceive();
  await setAirplaneMode(true);
  await scan('XX1');
  await backToHome();
  await enterBatch();
  await setAirplaneMode(false);
  await sees('Unknown code, XX1');
});

test('a parcel whose scan is still pending is a repeat at any age', async () => {
  await openReceive();
  await setAirplaneMode(true);
  await scan(A);
  passTime(11 * 60_000);
  await scan(A);
  await hears(`Already scanned, ${A}`);
  await seesCounts('All 1', 'Received 0', 'Pending 1', 'Flagged 0');
});

test('Receive leads to the refused creation that holds a scan back', async () => {
  await openCreate();
  await setAirplaneMode(true);
  await createByHand(A);
  await tap(/^Receive, /);
  await scan(A);
  await setAirplaneMode(false);
  await openFlagged();
  await tap('Discard');
  await sees('Discard this action?');
  await tap('Discard');
  await sees('Nothing is waiting to be sent');
  expect(statusOf(A)).toBe('in_warehouse');
});

test('a new photo for a refused shipment gives its number, and keeps the amount that was typed', async () => {
  phone.label = LABEL;
  await openCreate();
  await shoot();
  await sees('Check each field against the photo.');
  await type(/^Cash on/, '142,90');
  await type(/^Tracking/, A);
  await tap(`Keep ${A}`);
  await tap('Yes, the same parcel');
  await tap('Save with 142.90 € COD');
  await openFlagged();
  await tap('Correct');
  await tap('Photograph the label');
  await shoot();
  await sees('Check each field against the photo.');
  expect(formValues().slice(4)).toEqual(['142.90', 'Primjer Shop', 'RB100000051ME']);
});

test('signing out warns of an unclosed batch, and of a number that is only on the list', async () => {
  await openCreate();
  await createByHand();
  await hears(/^UR000000001ME/);
  await enterBatch();
  await scan(A);
  await back();
  await hears(/^Open batches/);
  await backToHome();
  await tap('Settings');
  await tap('Sign out');
  await sees(/^1 batch is not closed/);
  await sees(/^1 shipment that you created is not received yet/);
});

test('a camera that failed to start scans after Retry', async () => {
  await startWork();
  hardware.broken = true;
  await tap(/^Receive, /);
  await control('Retry');
  hardware.broken = false;
  await tap('Retry');
  await scan(A);
  await shows('Received 1', [`${A}, 24.90 €, Nađa Mugoša, Podgorica, Received`]);
});
