import { parcel } from '../support/office';
import type { Person } from './support/person';
import { expect, test } from './support/test';

test.use({ handset: { language: 'cnr', width: 320, height: 568, textScale: 2 } });

// Line boxes end on fractions of a pixel.
const WHOLE = { ratio: 0.98 };

async function saveIsRefusedInView(person: Person, error: string) {
  await person.save();
  await expect(person.text(error)).toBeInViewport(WHOLE);
}

test.describe("a courier's", () => {
  test.beforeEach(async ({ courier }) => {
    await courier.signIn();
    await courier.startShift();
  });

  test("card shows its amount, whatever the notices and the address's length", async ({
    courier,
    courier: { t },
    office,
  }) => {
    const address = 'Bulevar Svetog Petra Cetinjskog 130, ulaz 4, sprat 7, stan 52';
    await office.do('change', { ...parcel(6), codAmount: '142.00', address });
    await courier.tap(new RegExp(`^${t.common.refresh}`));
    await courier.tap(t.common.ok);
    await courier.open('Stefan Popović');
    await expect(courier.figure(t.shipment.toCollect, t.money(14_200))).toBeInViewport(WHOLE);
  });

  test('outcome sheet shows each error that stops it', async ({ courier, courier: { t } }) => {
    await courier.open('Ana Đurović');
    await courier.tap(t.status.failed);
    await saveIsRefusedInView(courier, t.outcome.reasonMissing);
    await courier.tap(t.reason.other, 'radio');
    await saveIsRefusedInView(courier, t.outcome.photoMissing);
    await courier.takePhoto();
    await saveIsRefusedInView(courier, t.outcome.explainReason);
  });

  test('expense form shows each error that stops it', async ({ courier, courier: { t } }) => {
    await courier.tap(t.expenses.title);
    await courier.tap(t.expenses.add);
    await saveIsRefusedInView(courier, t.expenses.categoryMissing);
    await courier.tap(t.category.fuel, 'radio');
    await courier.field(t.expenses.amount).fill('1.234');
    await saveIsRefusedInView(courier, t.moneyProblem.ambiguous);
  });

  test('Scan says that the number is missing', async ({ courier, courier: { t } }) => {
    await courier.page.context().clearPermissions();
    await courier.tap(t.scan.title);
    await courier.tap(t.scan.find);
    await expect(courier.text(t.form.numberMissing)).toBeInViewport(WHOLE);
  });
});

test('sign-in shows why it was refused', async ({ courier, courier: { t } }) => {
  await courier.signIn('courier@example.com', 'wrong');
  await expect(courier.text(t.signIn.wrongCredentials)).toBeInViewport(WHOLE);
});

test('a new shipment shows the error that stops it', async ({ operator, operator: { t } }) => {
  await operator.page.context().clearPermissions();
  await operator.signIn('operator@example.com');
  await operator.tap(new RegExp(`^${t.create.title}`));
  await saveIsRefusedInView(operator, t.create.missing.recipientName);
});

test("a shared door's card shows its total and its address", async ({
  courier,
  courier: { t },
}) => {
  await courier.signIn('route@example.com');
  await courier.startShift();
  await courier.open('Milena Bošković');
  await expect(courier.figure(t.door.total, t.money(5330))).toBeInViewport(WHOLE);
  await expect(courier.text('Centar, Podgorica')).toBeInViewport(WHOLE);
});

test.describe('at the usual text size', () => {
  test.use({ handset: { width: 320, height: 568 } });

  test('a card opens with its contents note in view', async ({ courier }) => {
    await courier.signIn('route@example.com');
    await courier.startShift();
    await courier.open('Milena Bošković');
    await expect(courier.figure('Contents', 'Kozmetika')).toBeInViewport(WHOLE);
  });
});

test.describe("an operator's", () => {
  test.beforeEach(({ operator }) => operator.signIn());

  test('unreadable retake says so, wherever the form was scrolled to', async ({
    operator,
    operator: { t },
  }) => {
    await operator.start(t.create.title);
    await operator.shoot();
    await operator.field(t.create.fields.city).scrollIntoViewIfNeeded();
    await operator.tap(t.camera.retake);
    await operator.shoot();
    await expect(operator.text(t.create.unreadable)).toBeInViewport({ timeout: 90_000 });
  });

  test('issued number and its button are in view in Receive', async ({
    operator,
    operator: { t },
  }) => {
    const { fields, issued } = t.create;
    await operator.start(t.receive.title);
    await operator.enter('81000');
    await operator.tap(t.receive.create);
    await operator.tap(t.create.byHand);
    await operator.field(t.form.optional(fields.trackingNumber)).fill('');
    await operator.field(fields.recipientName).fill('Goran Đurišić');
    await operator.field(fields.recipientPhone).fill('067 005 252');
    await operator.field(fields.address).fill('Makedonska 7');
    await operator.field(fields.city).fill('Bar');
    await operator.save();
    await expect(operator.control(issued.done)).toBeInViewport(WHOLE);
    await expect(operator.text('UR000000001ME')).toBeInViewport({ ratio: 0.8 });
  });

  test('bar shows the whole number beside a long verdict', async ({
    operator,
    operator: { t },
  }) => {
    await operator.tap(new RegExp(`^${t.intake.batch('PG-1001')}`));
    await operator.enter('RB100000046ME');
    await expect(operator.text('Pljevlja')).toBeVisible();
    const number = operator.page.getByRole('status').getByText('RB100000046ME');
    expect(await number.evaluate((line) => line.scrollWidth - line.clientWidth)).toBe(0);
  });
});
