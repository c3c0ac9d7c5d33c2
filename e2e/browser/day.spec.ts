import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { launchOptions, photographLabel } from './support/chromium';
import { Courier } from './support/courier';
import { openHandset } from './support/person';
import { expect, test } from './support/test';

test('a whole day, from sign-in to a settlement of 40.50', async ({ courier, office, standIn }) => {
  const { page, t } = courier;
  await courier.signIn();
  await courier.startShift();

  await test.step('a failure with a photo', async () => {
    await courier.open('Stefan Popović');
    await courier.tap('Failed');
    await courier.tap('Not at home', 'radio');
    await courier.field('Note (optional)').fill('Niko ne otvara');
    await courier.takePhoto();
    await courier.save();
    await courier.clearSearch();
    await courier.waitUntilSent();
  });

  await test.step('three deliveries offline, the first from its barcode', async () => {
    await page.evaluate(() => navigator.serviceWorker.ready);
    await courier.setOffline(true);
    await courier.tap('Scan');
    await expect(courier.figure('To collect', t.money(2000))).toBeVisible();
    await courier.tap('Delivered');
    await courier.save();
    await courier.deliver('Ana Đurović');
    await courier.deliver('Jelena Vuković');
    await expect(courier.banner()).toHaveText(/3 pending/);
  });

  await test.step('a reload while still offline, then reconnection', async () => {
    await page.reload();
    await expect(courier.banner()).toHaveText(/3 pending/);
    await expect(courier.text('May be out of date')).toBeVisible();
    expect((await office.arrivals()).events).toHaveLength(1);
    await courier.setOffline(false);
    await courier.waitUntilSent();
  });

  await test.step('an expense and the settlement', async () => {
    await courier.tap('Expenses');
    await courier.tap('Add expense');
    await courier.tap('Fuel', 'radio');
    await courier.field('Amount').fill('5,00');
    await courier.save();
    await expect(courier.figure('Total', t.money(500))).toBeVisible();
    await courier.back();
    await courier.tap('Settlement');
    await expect(courier.figure('Cash to hand over', '40.50 €')).toBeVisible();
    await courier.tap('Submit settlement');
    await courier.tap('Submit');
    await expect(courier.text('Day closed')).toBeVisible();
  });

  const { events, settlements, photos } = await office.arrivals();
  expect(events).toMatchObject([
    { outcome: 'failed', note: 'Niko ne otvara', photoUrl: photos[0] },
    { outcome: 'delivered', codCollected: '20.00' },
    { outcome: 'delivered', codCollected: '35.50' },
    { outcome: 'delivered', shipmentId: 'shipment-3' },
  ]);
  expect(settlements).toMatchObject([{ takings: '55.50', cashToHandOver: '40.50' }]);

  await test.step('the next morning, History has the confirmed day and shares it', async () => {
    await courier.back();
    await courier.startShift();
    await office.do('confirm');
    await courier.tap('Cash');
    await courier.tap('History');
    await courier.tap(/40\.50\s€, Cash to hand over · 4 parcels, Confirmed$/);
    const download = page.waitForEvent('download');
    await courier.tap('Share');
    const text = await readFile(await (await download).path(), 'utf8');
    expect(text).toContain('Cash to hand over: 40.50\u00a0€');
    expect(text).toContain('RB100000006ME, Stefan Popović, Failed, Not at home, Niko ne otvara');
  });

  await test.step('the office sees the picture, 1600 px on its long edge', async () => {
    const [id] = standIn.platform.photos.keys();
    const photo = await page.evaluate(async (url) => {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const canvas = new OffscreenCanvas(1, 1).getContext('2d');
      canvas?.drawImage(image, 0, 0);
      return {
        longEdge: Math.max(image.width, image.height),
        red: canvas?.getImageData(0, 0, 1, 1).data[0],
      };
    }, `/api/office/media/${id}`);
    expect(photo.longEdge).toBe(1600);
    // Its corner shows the brown parcel, and not the black of a camera that is still starting.
    expect(photo.red).toBeGreaterThan(150);
  });
});

test('a QR code opens its card too', async ({ standIn }, testInfo) => {
  const picture = testInfo.outputPath('qr.mjpeg');
  await photographLabel('RB100000002ME', picture, 'bars');
  const browser = await chromium.launch(launchOptions(picture));
  const courier = await openHandset(Courier, browser, standIn.url);
  await courier.launch();
  await courier.signIn();
  await courier.startShift();
  await courier.tap('Scan');
  await expect(courier.figure('To collect', '35.50 €')).toBeVisible();
  await browser.close();
});
