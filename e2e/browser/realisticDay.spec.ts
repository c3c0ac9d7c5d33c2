import type { Courier } from './support/courier';
import { expect, test } from './support/test';

/** The 64 parcels of `route@example.com` go to this many doors. */
const DOORS = 59;

async function save(courier: Courier) {
  // Off its middle, where the tap before has raised the shield against double taps.
  await courier.control(/^Save/).click({ position: { x: 30, y: 20 } });
  await courier.field('Search').waitFor();
}

async function deliver(courier: Courier, onTheSheet?: () => Promise<void>) {
  await courier.openNext();
  await courier.tap('Delivered');
  await onTheSheet?.();
  await save(courier);
}

const takeBack = (courier: Courier) =>
  deliver(courier, () => courier.tap(/I took the item back/, 'checkbox'));

async function fail(courier: Courier) {
  await courier.openNext();
  await courier.tap('Failed');
  await courier.tap('Not at home', 'radio');
  await courier.takePhoto();
  await save(courier);
}

/** By recipient, the doors that take more than the three taps. */
const EVENTFUL: Record<string, (courier: Courier) => Promise<void>> = {
  'Bojan Vešović': takeBack,
  'Nina Vlahović': takeBack,
  'Aleksa Vujović': fail,

  async 'Teodora Lakušić'(courier) {
    const opened = await courier.page.evaluateHandle(() => {
      const urls: string[] = [];
      Object.assign(window, { open: (url: string) => urls.push(url) });
      return urls;
    });
    await courier.tap('Navigate');
    expect(await opened.jsonValue()).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=42.4612,19.2661&travelmode=driving',
    ]);
    await deliver(courier);
  },

  'Milena Bošković': (courier) =>
    deliver(courier, async () => {
      await expect(courier.text('3 of 3 parcels ticked')).toBeVisible();
      await courier.tap(/^100\s€$/, 'radio');
      await expect(courier.figure('Change', '46.70 €')).toBeVisible();
      await expect(courier.control('Save 53.30 €')).toBeVisible();
    }),

  async 'Ognjen Marković'(courier) {
    const letPass = await courier.holdUndoWait();
    await deliver(courier);
    await expect(courier.text('Delivered · Ognjen Marković · 62.00 €')).toBeVisible();
    await courier.tap('Undo');
    await expect(courier.nextStop()).toContainText('Ognjen Marković');
    await letPass();
    await deliver(courier);
  },

  async 'Uroš Sekulić'(courier) {
    await fail(courier);
    await courier.open('Uroš Sekulić');
    await courier.tap('Reopen');
    await courier.tap('The recipient turned up', 'radio');
    await courier.tap('Reopen the parcel');
    await courier.tap('Delivered');
    await save(courier);
  },

  async 'Nevena Adžić'(courier) {
    await courier.openNext();
    await courier.tap('Later');
    await courier.field('Time (optional)').fill('posle 16h');
    await save(courier);
  },

  async 'Zorica Grgurović'(courier) {
    await courier.openNext();
    await courier.tap('Returned to warehouse');
    await save(courier);
  },
};

async function followNextStop(courier: Courier, doors: number) {
  for (let door = 0; door < doors; door++) {
    const label = await courier.nextStop().getByRole('button').first().getAttribute('aria-label');
    const [recipient = ''] = (label ?? '').split(', ');
    await (EVENTFUL[recipient] ?? deliver)(courier);
  }
}

test('a realistic day of 64 parcels, mostly offline, settles at 1442.89', async ({
  courier,
  office,
}) => {
  const { page } = courier;

  await test.step('Open day, and a short van check', async () => {
    await courier.signIn('route@example.com');
    await expect(courier.figure('Assigned shipments', '64')).toBeVisible();
    await expect(courier.figure('COD total', '1,617.29 €')).toBeVisible();
    await courier.tap(/^Van check/);
    // The camera sees another courier's parcel.
    await expect(courier.control('Not mine 1', 'radio')).toBeVisible({ timeout: 60_000 });
    for (const [index, number] of ['RB100000101ME', 'rb 1000 00164 me'].entries()) {
      await courier.field('Enter number').fill(number);
      await page.keyboard.press('Enter');
      await expect(courier.control(`Loaded ${index + 1}`, 'radio')).toBeVisible();
    }
    await courier.back();
    await expect(courier.text('2 of 64 loaded, 62 missing, 1 not mine')).toBeVisible();
    await courier.startShift();
  });

  await test.step('the first doors, and then no signal', async () => {
    const letPass = await courier.holdUndoWait();
    await followNextStop(courier, 5);
    await letPass();
    await courier.waitUntilSent();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await courier.setOffline(true);
    await followNextStop(courier, 35);
  });

  await test.step('a reload keeps the next stop and all that is unsent', async () => {
    await expect(courier.nextStop()).toContainText('Andrea Vukčević');
    await page.reload();
    await expect(courier.nextStop()).toContainText('Andrea Vukčević');
    await expect(courier.control('40 pending')).toBeVisible();
    await expect(courier.figure('Finished', '43 of 64')).toBeVisible();
    expect((await office.arrivals()).events).toHaveLength(5);
  });

  await test.step('the rest of the route, and the stop that was left for later', async () => {
    await followNextStop(courier, DOORS - 40);
    await expect(courier.nextStop()).toBeHidden();
    await courier.setOffline(false);
    await courier.tap(/^Nevena Adžić, .*Later, 16:00/);
    await courier.tap('Delivered');
    await save(courier);
    await expect(courier.figure('Finished', '64 of 64')).toBeVisible();
    await expect(courier.figure('Collected', '1,442.89 €')).toBeVisible();
  });

  await test.step('the settlement, with what goes back to the warehouse', async () => {
    await courier.tap('Settlement');
    await expect(courier.figure('Cash to hand over', '1,442.89 €').first()).toBeVisible();
    await expect(courier.text('Back to the warehouse (4)')).toBeVisible();
    for (const good of [
      /^Aleksa Vujović, .*, Failed$/,
      /^Zorica Grgurović, .*, Returned to warehouse$/,
      /^Nina Vlahović, .*, Taken back: Jakna, veličina S$/,
      /^Bojan Vešović, .*, Taken back: Usisivač u kutiji$/,
    ]) {
      await expect(page.getByRole('group', { name: good })).toBeVisible();
    }
    await courier.waitUntilSent();
    await courier.tap('Submit settlement');
    await courier.tap('Submit');
    await expect(courier.text('Day closed')).toBeVisible();
  });

  const { events, reopenings, settlements, photos } = await office.arrivals();
  expect(settlements).toMatchObject([{ takings: '1442.89', cashToHandOver: '1442.89' }]);
  expect(reopenings).toMatchObject([{ shipmentId: 'shipment-83', reason: 'recipient_came' }]);
  expect(photos).toHaveLength(2);

  const standing = events.filter(({ id }) => id !== reopenings[0]?.eventId);
  const parcels = new Set(standing.map(({ shipmentId }) => shipmentId));
  expect([standing.length, parcels.size]).toEqual([64, 64]);
  const cents = standing.map(({ codCollected }) => Math.round(Number(codCollected ?? 0) * 100));
  expect(cents.reduce((sum, amount) => sum + amount)).toBe(144_289);
  expect(standing.filter(({ outcome }) => outcome !== 'delivered')).toMatchObject([
    { shipmentId: 'shipment-82', outcome: 'failed', reason: 'not_at_home' },
    { shipmentId: 'shipment-81', outcome: 'returned_to_warehouse' },
  ]);
});
