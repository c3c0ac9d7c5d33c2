import { act, screen, waitFor } from '@testing-library/react-native';
import {
  closeDay,
  deliver,
  discardFlagged,
  fail,
  open,
  sentEvents,
  startDay,
  startShift,
  switchToNewPhone,
} from './support/courier';
import {
  back,
  control,
  hears,
  openFlagged,
  refresh,
  sees,
  seesNo,
  tap,
  type,
} from './support/user';
import {
  office,
  phone,
  requests,
  setAirplaneMode,
  standIn,
  waitUntilInStep,
} from './support/world';

// What a row, a card and the outcome sheet say about money.

const ANA = { trackingNumber: 'RB100000002ME' };
const IVANA = { trackingNumber: 'RB100000007ME' };
const AMRA = { trackingNumber: 'RB100000009ME' };

const refuseNextOutcome = () => office.do('faults', { path: '/delivery-events', status: 422 });

beforeEach(startDay);

describe('a parcel whose delivery was refused and discarded', () => {
  beforeEach(async () => {
    await refuseNextOutcome();
    await deliver('Ivana Kovačević');
    await discardFlagged();
  });

  test('is paid and not Outstanding, and delivering it again states the cash in hand', async () => {
    await tap('Cash');
    await hears('Collected: 48.90 €');
    await hears('Outstanding: 259.99 €');
    await tap('Ivana Kovačević, 48.90 €, RB100000007ME, Not accepted');
    await hears('Already paid: 48.90 €');
    await sees(/^Paid on \d\d\.\d\d\.\d{4} at \d\d:\d\d$/);
    await sees('Recorded, then discarded');
    await seesNo('To collect');

    await tap('Delivered');
    await sees('Take no more money. The amount below includes the 48.90 € that you hold.');
    await tap('Save 48.90 €');
    await back();
    const [event] = await sentEvents();
    expect([event?.codCollected, event?.paidBefore]).toEqual(['48.90', undefined]);
    await hears('Collected: 48.90 €');
  });

  test('asks before an amount that would lose the cash in hand', async () => {
    await open('Ivana Kovačević');
    await tap('Delivered');
    await type('Amount collected', '0');
    await type('Note', 'Već plaćeno');
    await tap('Save 0.00 €');
    await hears('Due, with the cash that you already hold: 48.90 €');
  });

  test('is not asked for on the next day, and the note says why', async () => {
    await closeDay();
    await hears('COD total: 259.99 €');
    await startShift();
    await type('Search', 'Ivana K');
    await tap('Ivana Kovačević, Vuka Karadžića 9, Out for delivery, Paid 48.90 €');
    await hears('Already paid: 48.90 €');
    await hears('Cash on delivery: Nothing to collect');
    await seesNo('To collect');

    await tap('Delivered');
    await tap('Save 0.00 €');
    expect(await sentEvents()).toMatchObject([
      {
        codCollected: '0.00',
        paidBefore: '48.90',
        note: '48.90\u00a0€ was paid on an earlier attempt.',
      },
    ]);
    await tap('Cash');
    await hears('Collected: 0.00 €');
    await hears('Paid earlier: 48.90 €');
  });

  test('costs only the rest once its price has risen, also when that is corrected', async () => {
    await closeDay();
    await office.do('change', { ...IVANA, codAmount: '60.00' });
    await startShift();
    await open('Ivana Kovačević');
    await hears('Still to take: 11.10 €');
    await tap('Delivered');
    await sees('Take only 11.10 € more.');
    await refuseNextOutcome();
    await tap('Save 11.10 €');
    await openFlagged();
    await tap('Correct');
    await tap('Save 11.10 €');
    await sees('Nothing is waiting to be sent');
    await back();
    expect(await sentEvents()).toMatchObject([{ codCollected: '11.10', paidBefore: '48.90' }]);
  });
});

describe('4890 typed for 48.90', () => {
  beforeEach(async () => {
    await open('Ivana Kovačević');
    await tap('Delivered');
    await type('Amount collected', '4890');
    await type('Note', 'Uručeno komšiji');
    await tap('Save 4,890.00 €');
    await sees('Is this amount right?');
  });

  test('is questioned, and can be put right with the note kept', async () => {
    await hears('You entered: 4,890.00 €');
    await hears('Due: 48.90 €');
    await tap('Change the amount');
    await type('Amount collected', '48,90');
    await tap('Save 48.90 €');
    expect(await sentEvents()).toMatchObject([{ codCollected: '48.90', note: 'Uručeno komšiji' }]);
  });

  test('is saved if the courier insists', async () => {
    await tap('Yes, I took 4,890.00 €');
    expect(await sentEvents()).toMatchObject([{ codCollected: '4890.00' }]);
  });
});

describe('the office changes 124.00 to 142.00', () => {
  const CHANGED = 'The office changed the amount from 124.00 € to 142.00 €.';
  const change = () => office.do('change', { ...AMRA, codAmount: '142.00' });

  test('the row, the card and the sheet are marked, also after the notice was seen', async () => {
    await change();
    await refresh();
    await tap('OK');
    await tap(/^Amra Hodžić, 142\.00\s€, .*Amount changed, was 124\.00\s€$/);
    await hears('To collect: 142.00 €');
    await sees(CHANGED);
    await tap('Delivered');
    await control('Save 142.00 €');
    await sees(CHANGED);
  });

  test.each(['124.00', '142.00'])(
    'with the sheet open, Save waits until the courier says that it was %s',
    async (amount) => {
      await open('Amra Hodžić');
      await tap('Delivered');
      await type(/^Note/, 'Drugi sprat');
      await change();
      await act(() => phone.returnToForeground());
      await sees(CHANGED);
      await tap('Save');
      await sees('Choose the amount that you took, or type it below.');
      expect((await office.arrivals()).events).toEqual([]);

      await tap(`${amount} €`, 'radio');
      await tap(`Save ${amount} €`);
      expect(await sentEvents()).toMatchObject([{ codCollected: amount }]);
    },
  );
});

test('a new address, phone and instruction are marked on the row and the card', async () => {
  const details = { address: 'Obala 1', recipientPhone: '+38267555111', contentsNote: 'Staklo' };
  await office.do('change', { ...AMRA, ...details });
  await refresh();
  await tap(/^Amra Hodžić.*Address changed, Phone changed, Instruction changed$/);
  await sees('067 555 111');
  await sees('Phone changed');
});

test('a parcel that became 75.00 before its delivery arrived reads 0.00 of 75.00', async () => {
  await setAirplaneMode(true);
  await deliver('Luka Nikolić');
  await office.do('change', { trackingNumber: 'RB100000008ME', codAmount: '75.00' });
  await setAirplaneMode(false);
  await type('Search', 'Luka');
  await tap(/^Luka Nikolić, 0\.00 of 75\.00\s€, Trg slobode 3, Delivered/);
  await hears('Collected: 0.00 €');
  await sees('Cash on delivery: 75.00 €');
});

test('opening a card refreshes a route that is older than a minute, and no newer one', async () => {
  await office.do('change', { ...ANA, codAmount: '40.00' });
  requests.length = 0;
  await open('Ana Đurović');
  await hears('To collect: 35.50 €');
  await back();
  await waitUntilInStep();
  expect(requests).toEqual([]);

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  await open('Ana Đurović');
  later.mockRestore();
  await hears('To collect: 40.00 €');
});

describe('a finished card', () => {
  test('shows the time, reason, note and photo, also after they were sent', async () => {
    await fail('Ana Đurović', 'Not at home', 'Niko ne otvara');
    await waitUntilInStep();
    await open('Ana Đurović');
    await hears(/^Outcome: Failed, \d\d:\d\d$/);
    await hears('Reason given: Not at home');
    await hears('Your note: Niko ne otvara');
    await tap('Show the whole photo');
    expect(await control('Show the whole photo')).toBeExpanded();
  });

  test('shows a refused delivery with its amount', async () => {
    await setAirplaneMode(true);
    await deliver('Ana Đurović');
    await office.do('reassign', ANA);
    await setAirplaneMode(false);
    await waitUntilInStep();
    await open('Ana Đurović');
    await sees('Recorded, but not accepted');
    await hears('Amount taken: 35.50 €');
    await hears('Already paid: 35.50 €');
  });

  test("shows another phone's outcome, with a reason in the office's words", async () => {
    await fail('Ana Đurović', 'Refused');
    await waitUntilInStep();
    for (const event of standIn.platform.events.values()) event.reason = 'Primalac na putu';
    await switchToNewPhone();
    await open('Ana Đurović');
    await hears('Reason given: Primalac na putu');
    await sees('Photo attached');
  });

  test('says so when the office has overruled it', async () => {
    await fail('Ana Đurović', 'Refused');
    await waitUntilInStep();
    await office.do('change', { ...ANA, status: 'returned_to_warehouse' });
    await refresh();
    await sees(/^Your outcome was overruled/);
    await open('Ana Đurović');
    await sees("The office changed your outcome. The status shown is the office's.");
    await hears(/^Outcome: Failed/);
  });
});

test('a parcel that is sent out again today is marked, and shows the last attempt', async () => {
  await fail('Ana Đurović', 'Postponed', 'Poslije 17h');
  await waitUntilInStep();
  await office.do('assign', ANA);
  await refresh();
  await type('Search', 'Ana Đurović');
  await tap(/^Ana Đurović, 35\.50\s€.*Redelivery, attempt 2, Sent out again$/);
  await sees('Your last attempt');
  await hears('Your note: Poslije 17h');
  await waitFor(() => expect(screen.queryByText('Changed by office')).toBeNull());
});
