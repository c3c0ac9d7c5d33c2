import {
  draftAndPhotosAreGone,
  draftHolds,
  leaveAndRestart,
  restart,
  RESTORED,
} from './support/kill';
import { formValues, LABEL, retake, shoot, typeRecipient } from './support/operator';
import { control, hears, pressAndroidBack, sees, signIn, tap, type } from './support/user';
import { office, phone } from './support/world';

// The operator's Create shipment through a kill.

beforeEach(async () => {
  await restart();
  await signIn('operator@example.com');
  await tap(/^Create shipment, /);
});

test('the form comes back with its label and what was typed over it, and is created once', async () => {
  phone.label = LABEL;
  await shoot();
  await sees('Check each field against the photo.');
  await type('Phone', '069 005 152');
  await leaveAndRestart();

  await sees(RESTORED);
  await hears('Photo of the label');
  await tap('Save with 42.90 € COD');
  await hears('RB100000051ME, 42.90 €, Milena Vujošević, Podgorica, Created');
  await draftAndPhotosAreGone();
  await restart();
  await control(/^Receive, /);
  expect((await office.arrivals()).shipments).toMatchObject([{ recipientPhone: '+38269005152' }]);
});

test('what the first photo filled comes back after an unreadable retake', async () => {
  phone.label = LABEL;
  await shoot();
  await sees('Check each field against the photo.');
  await retake({ lines: [], codes: [] });
  await sees(/^This photo could not be read/);
  await leaveAndRestart();
  await sees(/^This photo could not be read/);
  await tap('Save with 42.90 € COD');
  await hears('RB100000051ME, 42.90 €, Milena Vujošević, Podgorica, Created');
});

test("a number that differs from the label's is still unsettled after a kill, and stays settled after the next", async () => {
  phone.label = LABEL;
  await shoot();
  await sees('Check each field against the photo.');
  await type(/^Tracking/, 'RB100000052ME');
  await leaveAndRestart();
  await hears('The numbers differ, On the label, RB100000051ME, In the form, RB100000052ME');
  await tap('Save');
  await tap('Keep RB100000052ME');
  await tap('Yes, the same parcel');
  await leaveAndRestart();
  await sees('Check each field against the photo.');
  await tap('Save with 42.90 € COD');
  await hears('RB100000052ME, 42.90 €, Milena Vujošević, Podgorica, Created');
});

test('the form comes back on its fields if it was entered by hand', async () => {
  await tap('Enter by hand');
  await typeRecipient();
  await leaveAndRestart();
  await sees(RESTORED);
  expect(formValues()).toEqual(['Goran Đurišić', '067/005-252', 'Makedonska 7', 'bar', '', '', '']);
});

test('the form goes with its photo when it is left with nothing to ask about', async () => {
  await shoot();
  await draftHolds('photoId');
  await pressAndroidBack();
  await control(/^Receive, /);
  await draftAndPhotosAreGone();
});
