import { expect } from '@playwright/test';
import type { Office } from '../../support/office';
import type { Courier } from './courier';
import { lookingWith, type Look, type Visit } from './look';

export interface Tour {
  courier: Courier;
  office: Office;
  look: Look;
}

/** One eventful day that passes every screen and state of a courier. */
export async function courierTour(courier: Courier, office: Office, visit: Visit) {
  const look = lookingWith(courier, visit);
  for (const part of [morning, doorsteps, scanning, trouble, evening, leaving]) {
    await part({ courier, office, look });
  }
}

async function morning({ courier, courier: { t }, office, look }: Tour) {
  await look('sign-in', t.signIn.lead);
  await office.do('faults', { path: '/shipments', status: 503 });
  await courier.signIn('courier@example.com', 'wrong');
  await look('sign-in-refused', t.signIn.wrongCredentials);
  await courier.signIn();
  await look('not-loaded', t.trouble.notLoadedTitle);
  await courier.tap(t.common.tryAgain);
  await look('open-day', t.openDay.assigned);
  await courier.tap(new RegExp(`^${t.van.title}`));
  await look('van-check', 'Centar, Njegoševa 28/12');
  await courier.field(t.form.enterNumber).fill('001');
  await look('van-check-typed', t.scan.matches(4));
  await courier.field(t.form.enterNumber).fill('RB100000021ME');
  await courier.tap(t.warehouse.add);
  await courier.tap(`${t.van.counts.extra} 1`, 'radio');
  await look('van-check-not-mine', 'RB100000021ME');
  await courier.back();
  await look('open-day-checked', t.van.loaded(1, 12));
  await courier.startShift();
  await look('route', t.route.next);
  await courier.field(t.route.search).fill('xyz');
  await look('route-no-match', t.route.noMatch);
  await courier.tap(t.route.showAll);
  await courier.tap(t.order.open);
  await look('driving-order', t.order.title);
  await courier.tap(t.common.ok);
  await courier.open('Petar Čelebić');
  await courier.tap(t.later.title);
  await courier.field(t.form.optional(t.later.time)).fill('16h');
  await look('later', t.later.onlyHere);
  await courier.save();
  await courier.open('Petar Čelebić');
  await look('card-later', t.later.takeOff);
  await courier.tap(t.later.takeOff);
  await courier.back();
  await courier.clearSearch();
}

async function doorsteps({ courier, courier: { t }, look }: Tour) {
  await courier.open('Ana Đurović');
  await look('card', t.shipment.toCollect);
  await courier.tap(t.status.delivered);
  await look('outcome-delivered', t.outcome.amount);
  await courier.field(t.outcome.amount).fill('1.234');
  await courier.save();
  await look('outcome-bad-amount', t.moneyProblem.ambiguous);
  await courier.tap(t.common.close);
  await look('outcome-leave', t.form.leaveTitle);
  await courier.tap(t.form.keepEditing);
  await courier.field(t.outcome.amount).fill('35,50');
  await courier.save();

  await courier.open('Nikola Radović');
  await look('card-exchange', t.shipment.takeBack);
  await courier.tap(t.status.delivered);
  await courier.save();
  await look('outcome-exchange', t.outcome.takenBackMissing);
  await courier.tap(new RegExp(t.outcome.takenBack), 'checkbox');
  await courier.save();

  await courier.open('Stefan Popović');
  await courier.tap(t.status.failed);
  await look('outcome-failed', t.reason.not_at_home);
  await courier.tap(t.reason.not_at_home, 'radio');
  await courier.tap(t.camera.take);
  await expect(courier.page.locator('video')).toBeVisible();
  await look('photo', t.camera.photo);
  await courier.back();
  await courier.takePhoto();
  await look('outcome-photo', t.camera.retake);
  await courier.save();
  await courier.clearSearch();
}

async function scanning({ courier, courier: { t }, office, look }: Tour) {
  const refresh = () => courier.tap(new RegExp(`^${t.common.refresh}`));
  const inView = { trackingNumber: 'RB100000001ME' };
  await courier.waitUntilSent();
  await office.do('reassign', inView);
  await office.do('assign', { trackingNumber: 'RB100000031ME' });
  await refresh();
  await look('route-changed', t.changes.kind.removed);
  await courier.tap(t.scan.title);
  await look('scan-unknown', t.scan.notOnRoute);
  await courier.tap(t.scan.lookUp);
  await look('card-found', t.shipment.readOnly);
  await courier.back();
  await courier.back();
  await office.do('assign', inView);
  await refresh();
  await expect(courier.text(`${t.changes.kind.added}: Marko Petrović`)).toBeVisible();
  await courier.tap(t.common.ok);
  await courier.deliver('Marko Petrović');
  await courier.waitUntilSent();
}

async function trouble({ courier, courier: { t }, office, look }: Tour) {
  await courier.setOffline(true);
  await courier.deliver('Amra Hodžić');
  await courier.deliver('Petar Čelebić');
  await expect(courier.control(t.pending.count(2))).toBeVisible();
  await look('route-offline', t.route.title);
  await courier.tap(t.settlement.title);
  await look('settlement-blocked', t.settlement.blocked(2));
  await courier.tap(t.common.view);
  await look('pending', t.fault.offline);
  await office.do('faults', { path: '/delivery-events', status: 422 });
  await office.do('reassign', { trackingNumber: 'RB100000012ME' });
  await courier.setOffline(false);
  await look('pending-flagged', t.fault.reassigned);
  await courier.tap(t.pending.discard);
  await look('pending-discard', t.pending.discardTitle);
  await courier.tap(t.common.cancel);
  await courier.tap(t.pending.correct);
  await office.do('faults', { path: '/delivery-events', status: 401 });
  await courier.save();
  await look('session-expired', t.signIn.expired);
  await courier.signIn();
  await look('pending-empty', t.pending.emptyTitle);
  await courier.back();
  await courier.back();
  await courier.tap(t.cash.title);
  await look('cash', t.cash.unacceptedBody);
  await courier.tap(/^Petar Čelebić/);
  await look('card-changed', t.shipment.withdrawn);
  await courier.back();
  await courier.back();
}

async function evening({ courier, courier: { t }, office, look }: Tour) {
  await courier.tap(t.expenses.title);
  await look('expenses-empty', t.expenses.emptyTitle);
  await courier.tap(t.expenses.add);
  await courier.save();
  await look('expense-form', t.expenses.categoryMissing);
  await courier.tap(t.category.fuel, 'radio');
  await courier.field(t.expenses.amount).fill('5');
  await courier.takePhoto();
  await courier.save();
  await look('expenses', t.common.total);
  await courier.tap(new RegExp(`^${t.category.fuel}`));
  await courier.tap(t.expenses.delete);
  await look('expense-delete', t.expenses.deleteTitle);
  await courier.tap(t.common.cancel);
  await courier.back();
  await courier.back();
  await courier.waitUntilSent();

  await courier.tap(t.settlement.title);
  await look('settlement', t.settlement.cashToHandOver);
  await courier.setOffline(true);
  await courier.tap(t.settlement.submit);
  await look('settlement-confirm', t.settlement.confirmTitle);
  await courier.tap(t.settlement.confirm);
  await look('settlement-queued', t.settlement.draft);
  await courier.back();
  await look('open-day-settling', t.openDay.connectFirst);
  await courier.setOffline(false);
  await look('open-day-closed', t.settlement.submitted);
  await office.do('confirm');
  await courier.tap(t.common.view);
  await look('settlement-confirmed', t.settlement.confirmed);
  await courier.back();
}

async function leaving({ courier, courier: { t }, look }: Tour) {
  await courier.setOffline(true);
  await courier.tap(t.openDay.start);
  await courier.tap(t.settlement.title);
  await look('settlement-unknown', t.settlement.payoutsUnknown);
  await courier.back();
  await courier.page.context().clearPermissions();
  await courier.tap(t.scan.title);
  await look('scan-denied', t.camera.typeInstead);
  await courier.back();
  await courier.tap(t.settings.title);
  await look('settings', t.settings.language);
  await courier.tap(t.settings.signOut);
  await look('sign-out', t.settings.signOutWarning(1));
}
