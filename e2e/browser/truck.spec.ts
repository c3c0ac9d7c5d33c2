import { expect, test } from './support/test';

const TRUCK = {
  RB100000041ME: 'Podgorica',
  RB100000042ME: 'Kotor',
  RB100000043ME: 'Rožaje',
  RB100000044ME: 'Žabljak',
  RB100000045ME: 'Budva',
};
const EXTRA = 'RB100000046ME';

test('a truck is taken in and sorted with one scan per parcel', async ({ operator, office }) => {
  await operator.signIn();
  await operator.start('Intake control');
  await operator.tap(/^Batch PG-1001/);
  for (const [number, city] of Object.entries(TRUCK)) {
    await operator.scan(number, 'Counted');
    await expect(operator.text(city)).toBeInViewport();
  }
  await operator.scan(EXTRA, 'Extra: not in this batch');
  expect((await office.arrivals()).shipments).toEqual([]);

  await operator.tap('Close batch');
  await expect(operator.text('Closing receives 6 parcels.')).toBeVisible();
  await operator.page.getByRole('dialog').getByRole('button', { name: 'Close batch' }).click();
  await expect(
    operator.row("Batch PG-1001, 5 expected, 6 scanned: 0 missing, 1 extra, The office's count"),
  ).toBeVisible();

  const { shipments, batches } = await office.arrivals();
  expect(shipments.map(({ trackingNumber, status }) => [trackingNumber, status])).toEqual(
    [...Object.keys(TRUCK), EXTRA].map((number) => [number, 'in_warehouse']),
  );
  expect(batches.find(({ id }) => id === 'PG-1001')?.state).toBe('closed');

  await operator.back();
  await operator.start('Receive');
  await expect(operator.count('Received', 6)).toBeVisible();
});
