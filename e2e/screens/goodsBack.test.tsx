import { parcel } from '../support/office';
import { fail, open, settle, startDay } from './support/courier';
import { hears, sees, tap, waitUntilSent } from './support/user';
import { office, setAirplaneMode, waitUntilInStep } from './support/world';

async function seesGoods() {
  await sees('Back to the warehouse (3)');
  await hears('Marko Petrović, RB100000001ME, Failed');
  await hears('Ana Đurović, RB100000002ME, Withdrawn by the office');
  await hears('Milica Šćepanović, RB100000005ME, Taken back: Mikser sa kablom');
}

test('the goods to hand in are listed in the review, while it is on its way, and once it is in', async () => {
  await startDay();
  await fail('Marko Petrović', 'Postponed');
  await open('Milica Šćepanović');
  await tap('Delivered');
  await tap(/^I took the item back/, 'checkbox');
  await tap(/^Save/);
  await waitUntilSent();
  await office.do('unassign', parcel(2));
  await tap('Settlement');
  await seesGoods();
  await sees('Unresolved shipments (9)');

  await waitUntilInStep();
  await setAirplaneMode(true);
  await settle();
  await sees('Not yet received by the office');
  await seesGoods();

  await setAirplaneMode(false);
  await sees('Day closed. Waiting for the office to confirm.');
  await seesGoods();
});
