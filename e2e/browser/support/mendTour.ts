import { parcel, type Office } from '../../support/office';
import type { Courier } from './courier';
import { lookingWith, type Visit } from './look';

const answer = ({ label, detail }: { label: string; detail: string }) => `${label}. ${detail}`;

/** Two deliveries are reopened: one with its cash kept, and one that the office refuses to. */
export async function mendTour(courier: Courier, office: Office, visit: Visit) {
  const { t } = courier;
  const look = lookingWith(courier, visit);
  await courier.signIn();
  await courier.startShift();
  await courier.deliver('Marko Petrović');
  await courier.deliver('Ana Đurović');
  await courier.waitUntilSent();

  await courier.open('Ana Đurović');
  await look('card-finished', t.mend.reopen);
  await courier.tap(t.mend.reopen);
  await courier.tap(t.mend.reason.wrong_parcel, 'radio');
  await courier.tap(t.mend.confirm);
  await look('reopen-unanswered', t.mend.cashMissing);
  await courier.tap(t.mend.reason.wrong_outcome, 'radio');
  await courier.tap(answer(t.mend.held(t.money(3550), 'Ana Đurović')), 'radio');
  await look('reopen', t.mend.why);
  await courier.tap(t.mend.confirm);
  await look('card-reopened', t.mend.next.outcome);
  await courier.back();
  await courier.waitUntilSent();

  await courier.open('Marko Petrović');
  await courier.setOffline(true);
  await courier.tap(t.mend.reopen);
  await courier.tap(t.mend.reason.wrong_amount, 'radio');
  await courier.tap(answer(t.mend.anotherAmount(t.money(2000))), 'radio');
  await courier.tap(t.mend.confirm);
  await look('card-wrong-amount', t.mend.next.amount);
  await office.do('change', { ...parcel(1), status: 'delivered' });
  await courier.setOffline(false);
  await look('card-not-reopened', t.mend.askOffice);
  await courier.back();
  await courier.clearSearch();
  await courier.tap(t.changes.viewRefusals);
  await look('pending-not-reopened', t.mend.movedOn);
  await courier.back();

  await courier.tap(t.settlement.title);
  await look('settlement-kept', t.mend.kept);
  await courier.tap(t.settlement.submit);
  await courier.tap(t.settlement.confirm);
  await look('closed-day-kept', t.settlement.submitted);
}
