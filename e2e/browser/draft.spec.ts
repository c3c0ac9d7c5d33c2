import { expect, test } from './support/test';

test('a Failed sheet comes back after a reload with its photo, reason and note', async ({
  courier,
  office,
}) => {
  const { page } = courier;
  await courier.signIn();
  await courier.startShift();
  await courier.open('Ana Đurović');
  await courier.tap('Failed');
  await courier.tap('Not at home', 'radio');
  await courier.field('Note (optional)').fill('Zvono ne radi');
  await courier.takePhoto();

  await page.reload();
  await expect(courier.text(/^Restored from \d\d:\d\d\. Not saved yet\.$/)).toBeVisible();
  await expect(courier.control('Not at home', 'radio')).toBeChecked();
  await expect(courier.field('Note (optional)')).toHaveValue('Zvono ne radi');
  await expect(page.getByRole('img', { name: 'Photo attached' })).toBeVisible();

  await courier.save();
  await expect(courier.field('Search')).toBeVisible();
  await courier.waitUntilSent();
  const { events, photos } = await office.arrivals();
  expect(photos).toHaveLength(1);
  expect(events).toMatchObject([
    { reason: 'not_at_home', note: 'Zvono ne radi', photoUrl: photos[0] },
  ]);

  await page.reload();
  await expect(courier.field('Search')).toBeVisible();
});
