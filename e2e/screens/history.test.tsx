import { Share } from 'react-native';
import {
  addExpense,
  closeDay,
  deliver,
  fail,
  settle,
  scrollThroughList,
  startDay,
  startShift,
  switchToNewPhone,
} from './support/courier';
import { back, control, hears, refresh, sees, seesNo, signIn, tap } from './support/user';
import { launchApp, office, phone, standIn, waitUntilInStep } from './support/world';

const AFTERNOON = new Date(2027, 0, 6, 14, 5).getTime();
const HOUR_MS = 3600_000;
let now: number;

beforeEach(() => {
  now = AFTERNOON;
  phone.clock = { ...phone.clock, now: () => now };
  standIn.platform.now = () => now;
});

test('with no closed day, History says what it will hold', async () => {
  await launchApp();
  await signIn();
  await tap('History');
  await sees('Each day stays here for 35 days after it is closed.');
});

describe('a settled day', () => {
  beforeEach(async () => {
    await startDay();
    await deliver('Ana Đurović');
    await fail('Marko Petrović', 'Not at home', 'Niko ne otvara');
    await tap('Expenses');
    await addExpense('Fuel', '5');
    await back();
    await closeDay();
  });

  test('is listed with its sums, parcels and expenses after a restart, and is shared as text', async () => {
    await launchApp();
    await tap('History');
    await tap('06.01.2027, 20.50 €, Cash to hand over · 2 parcels, Submitted');
    await hears('Cash to hand over: 20.50 €');
    await hears('Ana Đurović, 35.50 €, 14:05 · RB100000002ME, Delivered');
    await hears('Marko Petrović, 14:05 · RB100000001ME Not at home Niko ne otvara, Failed');
    await scrollThroughList('Cash to hand over: 20.50 €');
    await hears('Fuel, 5.00 €');

    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await tap('Share');
    expect(share.mock.lastCall?.[0].message?.replaceAll('\u00a0', ' ').split('\n')).toEqual([
      '06.01.2027, Demo Kurir, Submitted',
      '',
      'Takings: 35.50 €',
      'Expenses: −5.00 €',
      'Payouts: −10.00 €',
      'Cash to hand over: 20.50 €',
      '',
      'Parcels',
      '14:05 RB100000002ME, Ana Đurović, Delivered, 35.50 €',
      '14:05 RB100000001ME, Marko Petrović, Failed, Not at home, Niko ne otvara',
      '',
      'Expenses',
      'Fuel, 5.00 €',
      '',
      'Payouts',
      'Dnevnica, 10.00 €',
    ]);
  });

  test('follows a confirmation that comes after the next shift has begun', async () => {
    await startShift();
    await office.do('confirm');
    await tap('Cash');
    await tap('History');
    await control(/^06\.01\.2027, 20\.50\s€, .*Confirmed$/);
  });

  test('shows both figures if the office confirms others', async () => {
    for (const { settlement } of standIn.platform.days) {
      Object.assign(settlement ?? {}, { expensesTotal: 0, cashToHandOver: 2550 });
    }
    await office.do('confirm');
    await refresh();
    await sees(/The office settled with other figures\.$/);
    await tap('View');
    await sees(/The office's result: 25\.50\s€/);
    await hears('Cash to hand over: 20.50 €');
  });

  test('is known to a new phone by its sums', async () => {
    await switchToNewPhone();
    await tap('History');
    await tap(/, 20\.50\s€, Cash to hand over.*Submitted$/);
    await hears('Takings: 35.50 €');
  });
});

describe('a day that the office closed overnight', () => {
  async function workAndSleep(mode: string) {
    await office.do('reset', { mode });
    await startDay();
    await deliver('Ana Đurović');
    await waitUntilInStep();
    now += 12 * HOUR_MS;
    await tap('Settlement');
    await waitUntilInStep();
    await office.do('midnight', { how: 'close' });
    await settle();
    await sees(/^The office closed this day/);
    await back();
    await sees('Not accepted by the office: 35.50 €');
  }

  test('is listed as closed without settlement', async () => {
    await workAndSleep('full');
    await seesNo('I already handed it over');
    await tap('History');
    await control('06.01.2027, 35.50 €, Collected · 1 parcel, Closed without settlement');
  });

  test('is in doubt on a plain platform, until the courier says that it was settled', async () => {
    await workAndSleep('plain');
    await sees(/^The office closed this day, and does not say whether it was settled/);
    await tap('I already handed it over');
    await tap('Cancel');
    await sees('Not accepted by the office: 35.50 €');

    await tap('I already handed it over');
    await tap('Yes, it was settled');
    await seesNo(/^Not accepted by the office/);
    await tap('History');
    await control('06.01.2027, 35.50 €, Collected · 1 parcel, Settled elsewhere');
  });

  test('is asked about in the next review, and no longer once that has carried its cash', async () => {
    await workAndSleep('plain');
    await startShift();
    await tap('Settlement');
    await hears('Not accepted by the office: 35.50 €');
    await control('I already handed it over');
    await back();
    await closeDay();
    await seesNo('I already handed it over');
  });
});
