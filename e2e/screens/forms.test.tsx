import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addExpense,
  backOnRoute,
  open,
  seesFinished,
  startDay,
  takePhoto,
} from './support/courier';
import {
  back,
  control,
  field,
  hears,
  pressAndroidBack,
  sees,
  seesNo,
  tap,
  type,
  waitUntilSent,
} from './support/user';
import { office, phone, setAirplaneMode, waitUntilInStep } from './support/world';

beforeEach(startDay);

async function sentEvents() {
  await seesFinished('Ana Đurović', ', (Delivered|Failed|Returned to warehouse)');
  return (await office.arrivals()).events;
}

describe('the outcome sheet', () => {
  beforeEach(async () => {
    await open('Ana Đurović');
    await tap('Delivered');
  });

  test.each(['35,50', '35.50', '35,5 €'])(
    'a keypad that gives %s gives the same amount',
    async (typed) => {
      await type('Amount collected', typed);
      await tap('Save 35.50 €');
      expect(await sentEvents()).toMatchObject([{ codCollected: '35.50' }]);
    },
  );

  test.each([
    ['', 'Enter an amount.'],
    ['1.234', 'Thousands or decimals? Type it as 1234 or 1.23.'],
    ['-5', 'An amount cannot be negative.'],
    ['100000', 'The most is 99,999.99 €.'],
  ])('the amount "%s" is refused beside its field, and stays', async (typed, message) => {
    await type('Amount collected', typed);
    await tap('Save');
    await sees(message);
    expect(await field('Amount collected')).toHaveDisplayValue(typed);
  });

  test('an amount other than the one due needs a note', async () => {
    await type('Amount collected', '35');
    await tap('Save 35.00 €');
    await sees('The amount differs from what is due. Say why.');
    await type('Note', 'Nema sitno');
    await tap('Save 35.00 €');
    expect(await sentEvents()).toMatchObject([{ codCollected: '35.00', note: 'Nema sitno' }]);
  });

  test('a note of 501 characters is kept and refused, and one of 500 is saved', async () => {
    await type(/^Note/, 'č'.repeat(501));
    await tap(/^Save/);
    await sees('501/500');
    await sees('A note holds 500 characters at most. Shorten it.');
    await type(/^Note/, 'č'.repeat(500));
    await tap(/^Save/);
    expect(await sentEvents()).toMatchObject([{ note: 'č'.repeat(500) }]);
  });

  test('taking and retaking a photo keeps the draft, and keeps only the last file', async () => {
    await type('Amount collected', '30');
    await type(/^Note/, 'Ostatak sjutra');
    await takePhoto();
    await takePhoto();
    await waitFor(() => expect(phone.photos.size).toBe(1));
    await tap('Save 30.00 €');
    expect(await sentEvents()).toMatchObject([
      { note: 'Ostatak sjutra', photoUrl: expect.any(String) },
    ]);
    expect(phone.photos.size).toBe(1);
  });

  test("Android's back button closes an untouched sheet and leaves the card", async () => {
    await pressAndroidBack();
    await seesNo('Amount collected');
    await hears('To collect: 35.50 €');
  });

  test("Android's back button never loses text, however often it is pressed", async () => {
    await type(/^Note/, 'Kod komšije');
    await takePhoto();
    await pressAndroidBack();
    await sees('Leave without saving?');
    await pressAndroidBack();
    expect(await field(/^Note/)).toHaveDisplayValue('Kod komšije');

    await pressAndroidBack();
    await tap('Leave');
    await hears('To collect: 35.50 €');
    await waitFor(() => expect(phone.photos.size).toBe(0));
  });

  test('a double tap on Save makes one action', async () => {
    await setAirplaneMode(true);
    const save = await control(/^Save/);
    await act(
      () => void [save.props.onClick({ nativeEvent: {} }), save.props.onClick({ nativeEvent: {} })],
    );
    await sees('1 pending');
  });

  test('on a full disk the form stays open and says so, and saves once there is room', async () => {
    await type(/^Note/, 'Treći sprat');
    phone.diskFull = true;
    await tap(/^Save/);
    await sees(/^Not saved: the phone's storage is full/);
    expect(await field(/^Note/)).toHaveDisplayValue('Treći sprat');

    phone.diskFull = false;
    await tap(/^Save/);
    expect(await sentEvents()).toMatchObject([{ note: 'Treći sprat' }]);
  });

  test('cash that was taken is kept when the office cancels the amount due meanwhile', async () => {
    await office.do('change', { trackingNumber: 'RB100000002ME', codAmount: '0.00' });
    await act(() => phone.returnToForeground());
    await sees('Due: 0.00 €');
    await tap('35.50 €', 'radio');
    await type('Note', 'Naplaćeno prije izmjene');
    await tap('Save 35.50 €');
    await backOnRoute();
    await type('Search', 'Ana Đurović');
    await control(
      /^Ana Đurović, 35\.50 of 0\.00\s€, .*, Delivered, Amount changed, was 35\.50\s€$/,
    );
    expect((await office.arrivals()).events).toMatchObject([{ codCollected: '35.50' }]);
  });

  test('it stays open when the office takes the parcel away, and the cash is kept', async () => {
    await office.do('reassign', { trackingNumber: 'RB100000002ME' });
    await act(() => phone.returnToForeground());
    await screen.findByText(/^This shipment is no longer yours/, { includeHiddenElements: true });
    await tap('Save 35.50 €');
    await tap('Cash');
    await sees('Not accepted by the office: 35.50 €');
  });
});

test('Returned to warehouse needs nothing more, and carries no cash', async () => {
  await open('Ana Đurović');
  await tap('Returned to warehouse');
  await tap('Save');
  const [event] = await sentEvents();
  expect(event?.outcome).toBe('returned_to_warehouse');
  expect(event?.codCollected).toBeUndefined();
});

test("a return's sheet repeats what to take back", async () => {
  await open('Milica Šćepanović');
  await tap('Delivered');
  await control('Save');
  await sees('Mikser sa kablom');
  await sees('Potvrda o povratu');
});

test('the reason "Other" needs a note', async () => {
  await open('Ana Đurović');
  await tap('Failed');
  await tap('Other', 'radio');
  await takePhoto();
  await tap('Save');
  await sees('Say what happened.');
});

describe('expenses', () => {
  beforeEach(() => tap('Expenses'));

  async function sentExpenses() {
    await back();
    await field('Search');
    await waitUntilSent();
    return (await office.arrivals()).expenses;
  }

  test('one is added with a receipt and edited, another is added and deleted', async () => {
    await tap('Add expense');
    await tap('Save');
    await sees('Choose a category.');
    await tap('Fuel', 'radio');
    await type('Amount', '5');
    await takePhoto();
    await tap('Save');
    await addExpense('Parking', '1,20');
    await hears('Total: 6.20 €');

    await tap(/^Fuel, /);
    await type('Amount', '7,5');
    await tap('Save');
    await tap(/^Parking, /);
    await tap('Delete expense');
    await tap('Delete');
    await hears('Total: 7.50 €');
    expect(await sentExpenses()).toMatchObject([
      { amount: '7.50', receiptUrl: expect.any(String) },
    ]);
  });

  test('a receipt that uploads while its expense is being edited is kept', async () => {
    await setAirplaneMode(true);
    await tap('Add expense');
    await tap('Toll', 'radio');
    await type('Amount', '2');
    await takePhoto();
    await tap('Save');
    await tap(/^Toll, /);
    await setAirplaneMode(false);
    await waitUntilInStep();
    await type('Amount', '3');
    await tap('Save');
    await hears('Total: 3.00 €');
    expect(await sentExpenses()).toMatchObject([
      { amount: '3.00', receiptUrl: expect.any(String) },
    ]);
  });

  test('leaving a filled form asks first', async () => {
    await tap('Add expense');
    await type('Amount', '12');
    await pressAndroidBack();
    await tap('Keep editing');
    expect(await field('Amount')).toHaveDisplayValue('12');
  });
});
