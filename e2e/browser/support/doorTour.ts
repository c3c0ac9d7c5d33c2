import type { Courier } from './courier';
import { lookingWith, type Visit } from './look';

/** Three parcels for one recipient, from the card to the change. */
export async function doorTour(courier: Courier, visit: Visit) {
  const { t } = courier;
  const look = lookingWith(courier, visit);
  await courier.signIn('route@example.com');
  await courier.startShift();
  await courier.open('Milena Bošković');
  await look('door-card', t.door.others);

  await courier.tap(t.status.delivered);
  await courier.tap(/^100\s€$/, 'radio');
  await look('door-change', t.money(4670));
  await courier.tap(t.outcome.editAmount('…0111'));
  await courier.field(t.outcome.amountOf('…0111')).fill('100');
  await courier.tap(t.outcome.someoneElse);
  await look('door-over-due', t.outcome.overDue(t.money(9010)));
}
