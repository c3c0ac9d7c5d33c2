import { expect } from '@playwright/test';
import type { StandIn } from '../../../server/listen';
import { parcel, type Office } from '../../support/office';
import type { Courier } from './courier';
import { lookingWith, type Visit } from './look';

/** Runs in the page, whose storage is IndexedDB. */
const damageAnAction = () =>
  new Promise((resolve) => {
    const opening = indexedDB.open('uruceno');
    opening.onsuccess = () => {
      const write = opening.result.transaction('entries', 'readwrite');
      write.objectStore('entries').put('{', 'demo.courier/actions/90');
      write.oncomplete = () => resolve(null);
    };
  });

/** Takes a courier through the states in which the office, the platform or the phone is at fault. */
export async function mishapTour(courier: Courier, office: Office, standIn: StandIn, visit: Visit) {
  const { t, page } = courier;
  const look = lookingWith(courier, visit);
  const refresh = () => courier.tap(new RegExp(`^${t.common.refresh}`));
  const openPending = () => courier.banner().click();

  let unreadable = 0;
  await page.route('**/api/shipments?*', async (route) => {
    const headers = { ...route.request().headers(), 'if-none-match': '' };
    const response = await route.fetch({ headers });
    if (unreadable === 0) return route.fulfill({ response });
    const spoiled = Array.from({ length: unreadable }, (_, index) => parcel(900 + index));
    await route.fulfill({ json: [...(await response.json()), ...spoiled] });
  });

  await office.do('reset', { inboundSize: 300 });
  await office.do('faults', { path: '/auth', reply: 'html' });
  await courier.signIn();
  await look('sign-in-page', t.fault.garbled);
  await office.do('faults', { path: '/shipments', status: 503 });
  await courier.signIn();
  await look('not-loaded', t.fault.serverError);

  unreadable = 2;
  await courier.tap(t.common.tryAgain);
  await look('unreadable', t.trouble.unreadableShipments(2));
  await courier.startShift();
  unreadable = 8;
  await refresh();
  await look('many-unreadable', t.trouble.unreadableShipments(8));
  await courier.tap(t.common.showAll(8));
  await look('all-unreadable', t.trouble.unreadableTitle);
  await courier.back();

  unreadable = 0;
  await office.do('reassign', parcel(1));
  await courier.deliver('Marko Petrović');
  await look('refused', t.changes.refusals(1));
  await office.do('change', { ...parcel(9), codAmount: '142.00' });
  await office.do('reassign', parcel(5));
  await office.do('assign', parcel(31));
  await refresh();
  await look('changes', t.changes.kind.added);
  await courier.tap(t.common.ok);

  await office.do('faults', { path: '/delivery-events', status: 422 });
  await courier.deliver('Ana Đurović');
  await look('flagged-toast', t.pending.needsYou);
  await office.do('faults', { path: '/media', delayMs: 20_000 });
  await courier.open('Luka Nikolić');
  await courier.tap(t.status.failed);
  await courier.tap(t.reason.refused, 'radio');
  await courier.takePhoto();
  await courier.save();
  await courier.clearSearch();
  await openPending();
  await look('pending', t.pending.uploading(0).replace('0%', ''));
  await courier.tap(t.pending.discard);
  await look('discard', t.pending.discardTitle);
  await page.getByRole('dialog').getByRole('button', { name: t.pending.discard }).click();
  await courier.back();
  await courier.tap(t.settings.title);
  await look('settings', t.settings.shareLog);
  await courier.tap(t.settings.signOut);
  await look('sign-out', t.settings.cashOnlyHere(t.money(3550)));
  await courier.tap(t.common.cancel);
  await courier.back();
  await expect(courier.banner()).toBeHidden({ timeout: 40_000 });

  const inbound = [...standIn.platform.shipments.values()].filter(
    ({ status, companyId }) => status === 'created' && companyId === 'demo',
  );
  for (const { trackingNumber } of inbound.slice(0, 300))
    await office.do('assign', { trackingNumber });
  await refresh();
  await look('many-changes', t.changes.count(300));
  await courier.tap(t.common.showAll(300));
  await look('all-changes', t.changes.title);
  await courier.tap(t.common.ok);

  await office.do('faults', { status: 401, reply: 'html', times: 1000 });
  await expect(async () => {
    await refresh();
    await expect(courier.control(t.trouble.signInAgain)).toBeVisible({ timeout: 500 });
  }).toPass();
  await look('sign-in-offer', t.trouble.nothingGetsThrough);
  await courier.tap(t.trouble.signInAgain);
  await look('renewing', t.signIn.renewing);
  await courier.tap(t.common.cancel);

  await office.do('faults/clear');
  await office.do('faults', { path: '/delivery-events', status: 429, retryAfter: 600 });
  await courier.deliver('Ivana Kovačević');
  await openPending();
  await look('paused', t.trouble.held('').slice(0, -1));

  await page.evaluate(damageAnAction);
  await page.reload();
  await look('damaged', t.trouble.damaged(1));
}
