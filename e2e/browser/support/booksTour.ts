import { expect } from '@playwright/test';
import type { Office } from '../../support/office';
import type { Courier } from './courier';
import type { Tour } from './courierTour';
import { lookingWith, type Visit } from './look';

const AMRA = { trackingNumber: 'RB100000009ME' };

/** Two days on a plain platform, in which cash is questioned, carried over and looked up. */
export async function booksTour(courier: Courier, office: Office, visit: Visit) {
  const look = lookingWith(courier, visit);
  await office.do('reset', { mode: 'plain' });
  await courier.signIn();
  for (const part of [doubtfulAmounts, secondReview, nextDay, closedOvernight]) {
    await part({ courier, office, look });
  }
}

async function doubtfulAmounts({ courier, courier: { t, page }, office, look }: Tour) {
  await courier.tap(t.history.title);
  await look('history-empty', t.history.emptyTitle);
  await courier.back();
  await courier.startShift();

  await courier.open('Marko Petrović');
  await courier.tap(t.status.delivered);
  await courier.field(t.outcome.amount).fill('1500');
  await courier.field(t.form.note).fill('Ostatak plaća karticom');
  await courier.save();
  await look('outcome-far', t.outcome.farTitle);
  await courier.tap(t.outcome.farCancel);
  await courier.field(t.outcome.amount).fill('15');
  await courier.save();
  await courier.field(t.route.search).fill('Marko Petrović');
  await look('route-short', t.shipment.partOf(t.amount(1500), t.money(2000)));

  await courier.open('Amra Hodžić');
  await courier.tap(t.status.delivered);
  await courier.setOffline(true);
  await office.do('change', { ...AMRA, codAmount: '142.00', address: 'Obala kralja Nikole 4' });
  await courier.setOffline(false);
  await look('outcome-amount-changed', t.outcome.whichAmount);
  await courier.tap(t.common.close);
  await look('card-amount-changed', t.shipment.changed.address);
  await courier.back();
  await courier.tap(t.common.ok);
  await look('route-amount-changed', t.shipment.amountWas(t.money(12400)));

  await courier.open('Stefan Popović');
  await courier.tap(t.status.failed);
  await courier.tap(t.reason.not_at_home, 'radio');
  await courier.field(t.form.optional(t.form.note)).fill('Niko ne otvara, doći poslije 17h');
  await courier.takePhoto();
  await courier.save();
  await courier.open('Stefan Popović');
  await look('card-recorded', t.recorded.title);
  await courier.tap(t.shipment.wholePhoto);
  await expect(page.getByRole('button', { expanded: true })).toBeVisible();
  await look('card-photo', t.recorded.title);
  await courier.back();
  await courier.waitUntilSent();

  await office.do('faults', { path: '/delivery-events', status: 422 });
  await courier.deliver('Ivana Kovačević');
  await courier.tap(new RegExp(`^${t.pending.count(1)}`));
  await courier.tap(t.pending.discard);
  await page.getByRole('dialog').getByRole('button', { name: t.pending.discard }).click();
  await courier.back();
  await courier.open('Ivana Kovačević');
  await courier.tap(t.status.delivered);
  await look('outcome-held', t.outcome.includesHeld(t.money(4890)));
  await courier.tap(t.common.close);
  await courier.back();
  await courier.clearSearch();
  await courier.tap(t.cash.title);
  await look('cash-account', t.cash.short);
  await courier.back();
}

async function secondReview({ courier, courier: { t }, office, look }: Tour) {
  await courier.tap(t.settlement.title);
  await courier.tap(t.settlement.submit);
  await courier.setOffline(true);
  await courier.tap(t.settlement.confirm);
  await office.do('payouts', { amount: '5.00' });
  await office.do('faults', { path: '/settlements', status: 409 });
  await courier.setOffline(false);
  await look('settlement-changed', t.settlement.changedTitle);
  await courier.tap(t.settlement.submit);
  await look('settlement-changed-confirm', t.settlement.confirmTitle);
  await courier.tap(t.settlement.confirm);
  await look('settlement-closed', t.settlement.submitted);
  await courier.back();
}

async function nextDay({ courier, courier: { t }, office, look }: Tour) {
  await office.do('assign', { trackingNumber: 'RB100000006ME' });
  await courier.startShift();
  await courier.open('Ivana Kovačević');
  await look('card-paid', t.shipment.alreadyPaid);
  await courier.tap(t.status.delivered);
  await look('outcome-paid', t.outcome.amount);
  await courier.save();
  await courier.open('Stefan Popović');
  await look('card-last-attempt', t.recorded.lastAttempt);
  await courier.back();
  await courier.deliver('Ana Đurović');
  await courier.waitUntilSent();
}

async function closedOvernight({ courier, courier: { t, page }, office, look }: Tour) {
  await courier.tap(t.settlement.title);
  await courier.tap(t.settlement.submit);
  await courier.setOffline(true);
  await courier.tap(t.settlement.confirm);
  await office.do('midnight', { how: 'close' });
  await courier.setOffline(false);
  await look('day-in-doubt', t.settlement.inDoubt);
  await courier.back();
  await look('open-day-in-doubt', t.history.handedOver);
  await courier.tap(t.history.handedOver);
  await look('handed-over', t.history.handedOverTitle);
  await courier.tap(t.history.handedOverConfirm);
  await look('open-day-settled-elsewhere', t.settlement.settledElsewhere);

  await courier.tap(t.history.title);
  await look('history', t.history.state.submitted);
  await page.getByRole('button', { name: t.history.state.submitted }).click();
  await look('history-day', t.settlement.takings);
}
