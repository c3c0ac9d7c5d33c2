import { act, screen } from '@testing-library/react-native';
import { parcel } from '../support/office';
import { sentEvents, startShift, takePhoto } from './support/courier';
import {
  back,
  control,
  field,
  hears,
  openFlagged,
  sees,
  seesNo,
  signIn,
  tap,
  type,
} from './support/user';
import { launchApp, office, phone, setAirplaneMode, standIn } from './support/world';

// Milena Bošković has three parcels: …0101 for 24.90, …0111 for 9.90 and …0138 for 18.50.

const ON_ROUTE = { courier: 'route@example.com' };

async function openByNumber(number: number) {
  await tap('Scan');
  await type('Enter number', parcel(number).trackingNumber);
  await tap('Find');
}

async function openSheet(number = 101) {
  await openByNumber(number);
  await tap('Delivered');
}

async function officeDoes(command: string, body: object) {
  await office.do(command, body);
  await act(() => phone.returnToForeground());
}

async function sentCash() {
  const events = await sentEvents();
  return events.map(({ shipmentId, codCollected }) => {
    const number = standIn.platform.shipments.get(shipmentId)?.trackingNumber;
    return `${number?.slice(-6, -2)} ${codCollected ?? 'no cash'}`;
  });
}

async function startRoute() {
  await launchApp();
  await signIn(ON_ROUTE.courier);
  await startShift();
}

test.each(['full', 'plain'])(
  'one Save delivers the door on the %s platform, an event each',
  async (mode) => {
    await office.do('reset', { mode });
    await startRoute();
    await openSheet();
    await takePhoto();
    await tap('Save 53.30 €');
    expect((await sentEvents()).map(({ codCollected }) => codCollected)).toEqual([
      '24.90',
      '9.90',
      '18.50',
    ]);
    expect((await office.arrivals()).photos).toHaveLength(1);
  },
);

describe('at a door with several parcels', () => {
  beforeEach(startRoute);

  test("each card tells its own amount from the door's, and leads to the others", async () => {
    await openByNumber(101);
    await sees('3 parcels for this door');
    await hears('This one, …0101: 24.90 €');
    await hears('To collect at this door: 53.30 €');
    await tap('…0138, 18.50 €');
    await sees('3 parcels for this door');
    await hears('This one, …0138: 18.50 €');
    // The row's mark for a note may be for another of its parcels.
    await control('…0101, 24.90 €, Kozmetika');
    await tap('Delivered');
    await tap('Save 53.30 €');
    expect(await sentEvents()).toHaveLength(3);
  });

  test('a parcel that is not ticked stays open, and is delivered alone later', async () => {
    await openSheet();
    await tap('…0111, 9.90 €', 'checkbox');
    await tap('Save 43.40 €');
    expect(await sentCash()).toEqual(['0101 24.90', '0138 18.50']);

    await openByNumber(111);
    await hears('To collect at this door: 9.90 €');
    await control('…0101, Delivered, Kozmetika');
    await tap('Delivered');
    await field('Amount collected');
    await control('Save 9.90 €');
  });

  test("a prepaid parcel leads with its door's total, and says that it costs nothing", async () => {
    await openByNumber(117);
    await tap('…0154, Nothing to collect');
    await hears('This one, …0154: Nothing to collect');
    await hears('To collect at this door: 39.90 €');
  });

  test('Pending tells the outcomes for one door apart', async () => {
    await setAirplaneMode(true);
    await openSheet();
    await tap('Save 53.30 €');
    await tap('3 pending');
    await sees('Delivered: Milena Bošković …0101');
    await sees('Delivered: Milena Bošković …0138');
  });

  test('nothing ticked cannot be saved', async () => {
    await openSheet();
    for (const digits of [/^…0101/, /^…0111/, /^…0138/]) await tap(digits, 'checkbox');
    await tap('Save');
    await sees('Tick at least one parcel.');
  });

  test('a failed write saves none of them and keeps the sheet', async () => {
    await openSheet();
    phone.diskFull = true;
    await tap('Save 53.30 €');
    await sees(/^Not saved: the phone's storage/);
    phone.diskFull = false;
    await tap('Save 53.30 €');
    expect(await sentEvents()).toHaveLength(3);
  });

  test("one parcel's amount needs a note if it differs, and is questioned if far off", async () => {
    await openSheet();
    await tap('Change the amount for …0138');
    await type('Amount collected for …0138', '5');
    await tap('Save 39.80 €');
    await sees('The amount differs from what is due. Say why.');
    await type('Note', 'Ostatak uplaćen');
    await tap('Save 39.80 €');
    await hears('Due: 18.50 €');
    await tap('Yes, I took 5.00 €');
    expect(await sentCash()).toEqual(['0101 24.90', '0111 9.90', '0138 5.00']);
  });

  test('an exchange among them must be taken back', async () => {
    await openByNumber(120);
    await control('…0147, Nothing to collect, Exchange');
    await tap('Delivered');
    await sees('Jakna, veličina M');
    await tap('Save 29.90 €');
    await sees('Take the item back and confirm it here.');
    await tap('I took the item back: Jakna, veličina S', 'checkbox');
    await tap('Save 29.90 €');
    const events = await sentEvents();
    expect(events.map(({ exchangeTakenBack }) => exchangeTakenBack)).toEqual([undefined, true]);
  });

  test('Returned to warehouse is for one parcel only', async () => {
    await openByNumber(111);
    await tap('Returned to warehouse');
    await sees('Only parcel …0111');
    await tap('Save');
    expect(await sentCash()).toEqual(['0111 no cash']);
  });

  test("Save waits for an answer when the office changes another parcel's amount", async () => {
    await openSheet();
    await officeDoes('change', { ...parcel(138), codAmount: '20.00' });
    await sees('The office changed the amount from 18.50 € to 20.00 €.');
    await tap('Save');
    await sees('Choose the amount that you took, or type it below.');
    await tap('20.00 €', 'radio');
    await tap('Save 54.80 €');
    expect(await sentCash()).toContain('0138 20.00');
  });

  test('a ticked parcel that the office takes away is still recorded, with its cash', async () => {
    await openSheet();
    await officeDoes('reassign', parcel(138));
    expect(await control('…0138, 18.50 €, No longer yours', 'checkbox')).toBeChecked();
    await tap('Save 53.30 €');
    expect(await sentEvents()).toHaveLength(2);
    await tap('Cash');
    await hears('Collected: 53.30 €');
  });

  test('a parcel that arrives while the sheet is open is not ticked', async () => {
    await officeDoes('reassign', parcel(149));
    await sees(/^Removed by the office/);
    await openSheet(112);
    await field('Amount collected');
    const label = String((await control(/^Save/)).props.accessibilityLabel);
    await officeDoes('assign', { ...parcel(149), ...ON_ROUTE });
    expect(await control(/^…0149.*New for this door$/, 'checkbox')).not.toBeChecked();
    await control(label);
    await tap(/^…0149/, 'checkbox');
    await tap('Save 41.40 €');
    expect(await sentEvents()).toHaveLength(2);
  });

  describe('a refused delivery', () => {
    beforeEach(async () => {
      await openSheet();
      await tap(/^…0138/, 'checkbox');
      await office.do('faults', { path: '/delivery-events', status: 422 });
      await tap('Save 34.80 €');
      await openFlagged();
    });

    test('is corrected alone, and left out of its neighbours', async () => {
      await back();
      await openSheet(138);
      await control('Save 18.50 €');
      await tap('Close');
      await tap(/^…0101/);
      await tap('Delivered');
      expect(screen.queryByRole('checkbox')).toBeNull();
      await tap('Save 24.90 €');
      await sees('Saved: Milena Bošković');
      expect(await sentCash()).toEqual(['0111 9.90', '0101 24.90']);
    });

    test('that was discarded is not asked for again with the others', async () => {
      await tap('Discard');
      await sees('Discard this action?');
      await tap('Discard');
      await sees('Nothing is waiting to be sent');
      await back();
      await openByNumber(138);
      await hears('To collect at this door: 18.50 €');
      await tap('Delivered');
      await hears('Already in your hands: −24.90 €');
      await hears('Total: 18.50 €');
      await tap('20 €', 'radio');
      await hears('Change: 1.50 €');
      await control('Save 43.40 €');
    });
  });

  test('Save goes back to Settlement from a card that was opened there', async () => {
    await setAirplaneMode(true);
    await tap('Settlement');
    await tap(/^Milena Bošković, 24\.90/);
    await tap('…0138, 18.50 €');
    await tap('Delivered');
    await tap('Save 53.30 €');
    await sees('Saved: Milena Bošković, 3 parcels');
    await control('Submit settlement');
    await seesNo('Also for this door');
  });
});
