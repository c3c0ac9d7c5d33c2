import type { Courier } from './courier';
import { lookingWith, type Visit } from './look';

/** The realistic day up to its door with three parcels, and the settlement as it stands then. */
export async function doorTour(courier: Courier, visit: Visit) {
  const { t } = courier;
  const look = lookingWith(courier, visit);
  await courier.signIn('route@example.com');
  await look('door-open-day', t.openDay.assigned);
  await courier.startShift();
  await firstDoors(courier);
  await look('door-route', t.route.next);

  await courier.open('Milena Bošković');
  await look('door-card', t.door.others);
  await courier.tap(t.status.delivered);
  await courier.tap(/^100\s€$/, 'radio');
  await look('door-change', t.money(4670));
  await courier.tap(t.outcome.editAmount('…0111'));
  const amount = courier.field(t.outcome.amountOf('…0111'));
  await amount.fill('100');
  await courier.tap(t.outcome.someoneElse);
  await look('door-over-due', t.outcome.overDue(t.money(9010)));
  await amount.fill('9,90');
  await courier.save();

  await courier.tap(t.settlement.title);
  await courier.waitUntilSent();
  await look('door-settlement', t.settlement.cashToHandOver);
}

/** They leave two items for the warehouse: a return, and a parcel whose recipient was out. */
async function firstDoors(courier: Courier) {
  const { t } = courier;
  const letPass = await courier.holdUndoWait();
  for (const recipient of ['Sara Milačić', 'Teodora Lakušić', 'Radovan Đukanović']) {
    await courier.deliver(recipient);
  }
  await courier.open('Nemanja Bulatović');
  await courier.tap(t.status.failed);
  await courier.tap(t.reason.not_at_home, 'radio');
  await courier.takePhoto();
  await courier.save();
  await courier.open('Bojan Vešović');
  await courier.tap(t.status.delivered);
  await courier.tap(new RegExp(t.outcome.takenBack), 'checkbox');
  await courier.save();
  await courier.control(t.route.undo).waitFor();
  await letPass();
  await courier.waitUntilSent();
}
