import { doubleTap } from './support/doubleTap';
import { expect, test } from './support/test';

const OCR_MS = { timeout: 90_000 };

test('a morning in the warehouse, from real barcodes and a real picture of a label', async ({
  operator,
  office,
}) => {
  const statuses = async () =>
    Object.fromEntries(
      (await office.arrivals()).shipments.map((one) => [one.trackingNumber, one.status]),
    );
  await operator.signIn();

  await test.step('receive two known parcels and an unknown one, with no tap between', async () => {
    await operator.start('Receive');
    await operator.scan('RB100000041ME', 'Accepted');
    await operator.scan('RB100000047ME', 'Accepted');
    await operator.scan('RB100000041ME', 'Already scanned');
    await operator.scan('RB100000051ME', 'Unknown code');
    await expect(operator.count('Received', 2)).toBeVisible();
    await expect(operator.count('Flagged', 1)).toBeVisible();
    expect(await statuses()).toEqual({
      RB100000041ME: 'in_warehouse',
      RB100000047ME: 'in_warehouse',
    });
    await operator.back();
  });

  await test.step('create the unknown one from its label, offline', async () => {
    await operator.page.evaluate(() => navigator.serviceWorker.ready);
    await operator.setOffline(true);
    await operator.page.reload();
    await operator.hold('RB100000051ME');
    await operator.start('Create shipment');
    await operator.shoot();
    await expect(operator.field('Recipient')).toHaveValue('Milena Vujošević', OCR_MS);
    await expect(operator.field('Phone')).toHaveValue('069 005 151');
    await expect(operator.field('Address')).toHaveValue('Vasa Raičkovića 18');
    await expect(operator.field('City')).toHaveValue('Podgorica');
    await expect(operator.field('Cash on delivery (optional)')).toHaveValue('42.90');
    await expect(operator.field('Sender (optional)')).toHaveValue('Primjer Shop');
    await expect(operator.field('Tracking number (optional)')).toHaveValue('RB100000051ME');
    await operator.putDown();

    await operator.field('City').fill('tuzi');
    await expect(operator.page.getByRole('img', { name: 'Photo of the label' })).toBeInViewport();
    await operator.save();
    await expect(operator.row(/^RB100000051ME, .*Tuzi, Created, Not sent yet$/)).toBeVisible();
    await operator.setOffline(false);
    await operator.waitUntilSent();
    expect((await office.arrivals()).shipments).toContainEqual(
      expect.objectContaining({
        trackingNumber: 'RB100000051ME',
        recipientPhone: '+38269005151',
        city: 'Tuzi',
        codAmount: '42.90',
        status: 'created',
      }),
    );
  });

  await test.step('check a batch of five across a reload, and close it', async () => {
    const openBatch = async () => {
      await operator.start('Intake control');
      await operator.tap(/^Batch PG-1001/);
    };
    await openBatch();
    await operator.scan('RB100000041ME', 'Counted');
    await operator.scan('RB100000042ME', 'Counted');
    await operator.scan('RB100000046ME', 'Extra: not in this batch');
    await operator.page.reload();
    await openBatch();
    await operator.scan('RB100000043ME', 'Counted');
    await operator.scan('RB100000044ME', 'Counted');
    await expect(operator.count('Missing', 1)).toBeVisible();
    await expect(operator.count('Extra', 1)).toBeVisible();
    await expect(operator.row('RB100000045ME, Missing')).toBeVisible();

    await operator.enter('XX1');
    await operator.count('Extra', 2).click();
    await doubleTap(operator.control('Remove XX1'));
    await expect(operator.row('XX1, Extra')).toBeHidden();
    await expect(operator.row('RB100000046ME, Extra')).toBeVisible();

    await operator.tap('Close batch');
    await operator.field('Note (optional)').fill('Jedna kutija nije stigla');
    await operator.page.getByRole('dialog').getByRole('button', { name: 'Close batch' }).click();
    await expect(operator.figure('Open batches', '1')).toBeVisible();
    await expect
      .poll(async () => (await office.arrivals()).batches.find(({ id }) => id === 'PG-1001'))
      .toMatchObject({
        state: 'closed',
        note: 'Jedna kutija nije stigla',
        scannedTrackingNumbers: [41, 42, 46, 43, 44].map((serial) => `RB1000000${serial}ME`),
      });
  });
});
