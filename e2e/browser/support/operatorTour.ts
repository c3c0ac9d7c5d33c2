import { expect } from '@playwright/test';
import type { Office } from '../../support/office';
import { lookingWith, type Look, type Visit } from './look';
import type { Operator } from './operator';

interface Tour {
  operator: Operator;
  office: Office;
  look: Look;
}

/** One eventful morning that passes every screen and state of an operator. */
export async function operatorTour(operator: Operator, office: Office, visit: Visit) {
  const look = lookingWith(operator, visit);
  for (const part of [arriving, lookingUp, receiving, creating, checking, withoutCamera]) {
    await part({ operator, office, look });
  }
}

async function arriving({ operator, operator: { t }, office, look }: Tour) {
  await office.do('faults', { path: '/intake-batches', status: 503, times: 1000 });
  await operator.signIn();
  await look('warehouse', t.warehouse.receivedToday);
  await operator.start(t.intake.title);
  await look('batches-not-loaded', t.intake.notLoadedTitle);
  await office.do('faults/clear');
  await operator.back();
  await operator.start(t.intake.title);
  await look('batches', t.intake.openBatches);
  await operator.back();
}

async function lookingUp({ operator, operator: { t }, look }: Tour) {
  async function find(number: string, name: string, landmark: string) {
    await operator.tap(t.lookup.title);
    await operator.field(t.form.enterNumber).fill(number);
    await operator.tap(t.scan.find);
    await look(name, landmark);
    await operator.back();
  }
  await find('RB100000004ME', 'warehouse-shipment', t.shipment.takeBack);
  await find('XX999', 'warehouse-shipment-unknown', t.lookup.unknownTitle);
}

async function receiving({ operator, operator: { t }, look }: Tour) {
  await operator.start(t.receive.title);
  await look('receive-empty', t.receive.emptyTitle);
  await operator.enter('RB100000047ME');
  await operator.enter('RB100000001ME');
  await look('receive-refused', t.receive.refusedAs(t.status.assigned));
  await operator.enter('RB100000042ME');
  await operator.hold('RB100000041ME');
  await expect(operator.count(t.receive.counts.received, 3)).toBeVisible({ timeout: 60_000 });
  await look('receive', t.receive.accepted);
  await operator.enter('rb 100 000 042 me');
  await look('receive-repeated', t.saveProblem.alreadyScanned);
  await operator.hold('RB100000051ME');
  await look('receive-unknown', t.receive.unknownCode);
  await operator.tap(t.receive.clear);
  await look('receive-clear', t.receive.clearTitle);
  await operator.tap(t.common.cancel);
}

async function creating({ operator, operator: { t }, look }: Tour) {
  const { fields } = t.create;
  await operator.tap(t.receive.create);
  await look('create-camera', t.create.aim);
  await operator.shoot();
  await look('create', t.create.read);
  await operator.putDown();
  await operator.field(t.form.optional(fields.trackingNumber)).fill('RB100000052ME');
  await operator.save();
  await look('create-numbers-differ', t.create.number.differs);
  await operator.tap(t.create.number.use('RB100000051ME'));
  await operator.field(fields.city).fill('Beograd');
  await operator.save();
  await look('create-bad-city', t.create.unknownCity);
  await operator.field(fields.city).fill('podgorica');
  await operator.save();
  await operator.waitUntilSent();
  await look('receive-created', 'Milena Vujošević, Podgorica');
  await operator.back();

  await operator.start(t.create.title);
  await operator.shoot();
  await look('create-unreadable', t.create.unreadable);
  await operator.setOffline(true);
  await operator.field(fields.recipientName).fill('Aleksandra Đurđevac-Šćepanović');
  await operator.field(fields.recipientPhone).fill('067/123-456');
  await operator.field(fields.address).fill('4. jula bb');
  await operator.field(fields.city).fill('herceg novi');
  await operator.field(t.form.optional(fields.codAmount)).fill('1.234,50');
  await operator.save();
  await expect(operator.control(t.pending.count(1))).toBeVisible();
  await look('warehouse-offline', t.warehouse.title);
}

async function checking({ operator, operator: { t }, office, look }: Tour) {
  const { counts } = t.intake;
  const closeInSheet = () =>
    operator.page.getByRole('dialog').getByRole('button', { name: t.intake.close }).click();
  await operator.start(t.intake.title);
  await look('batches-stale', t.common.retry);
  await operator.tap(/PG-1001/);
  await look('batch-empty', t.camera.aim);
  await operator.setOffline(false);
  for (const serial of [41, 42, 43, 44]) await operator.enter(`RB1000000${serial}ME`);
  await look('batch-counted', t.intake.counted);
  await operator.hold('RB100000046ME');
  await expect(operator.count(counts.extra, 1)).toBeVisible({ timeout: 60_000 });
  await operator.count(counts.scanned, 5).click();
  await look('batch', t.intake.notExpected);
  await operator.putDown();
  await operator.tap(t.intake.close);
  await look('batch-close', t.intake.closeBody);
  await operator.setOffline(true);
  await closeInSheet();
  await look('batches-closing', t.pending.waiting);
  await operator.tap(/PG-1001/);
  await look('batch-locked', t.intake.closedHere);
  await office.do('faults', { path: '/intake-batches/PG-1001', status: 422 });
  await operator.setOffline(false);
  await look('batch-refused', t.fault.invalid);
  await operator.back();
  await operator.back();
  await operator.banner().click();
  await look('pending-warehouse', t.pending.correct);
  await operator.tap(t.pending.sendNow);
  await expect(operator.text(t.pending.emptyTitle)).toBeVisible();
  await operator.back();
  await operator.start(t.intake.title);
  await look('batches-closed', t.intake.results);
  await operator.tap(/PG-1001/);
  await look('batch-result', t.intake.result.soFar);
  await operator.back();
  await operator.back();
}

async function withoutCamera({ operator, operator: { t }, look }: Tour) {
  await operator.page.context().clearPermissions();
  await operator.start(t.receive.title);
  await look('receive-denied', t.camera.typeInstead);
  await operator.back();
  await operator.start(t.create.title);
  await look('create-denied', t.create.typeInstead);
  await operator.back();
  await operator.tap(t.settings.title);
  await operator.tap(t.settings.signOut);
  await look('sign-out-warehouse', t.receive.clearCreated(1));
}
