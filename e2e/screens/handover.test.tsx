import { screen } from '@testing-library/react-native';
import { open, sentEvents, startDay } from './support/courier';
import { back, control, field, hears, openFlagged, sees, seesNo, tap, type } from './support/user';
import { office } from './support/world';

// The change, who took the parcel, and a return that is collected.

describe('delivering for 35.50', () => {
  beforeEach(async () => {
    await startDay();
    await open('Ana Đurović');
    await tap('Delivered');
  });

  test('a banknote shows the change and leaves the amount alone', async () => {
    await tap('50 €', 'radio');
    await hears('Change: 14.50 €');
    await tap('100 €', 'radio');
    await hears('Change: 64.50 €');
    await tap('Save 35.50 €');
    expect(await sentEvents()).toMatchObject([{ codCollected: '35.50' }]);
  });

  test('the change follows the amount, and a banknote alone is nothing to lose', async () => {
    await tap('50 €', 'radio');
    await type('Amount collected', '30');
    await hears('Change: 20.00 €');
    await type('Amount collected', '35.50');
    await tap('Close');
    await control('Failed');
  });

  test.each([
    ['50', '50.00', '14.50'],
    ['40,5', '40.50', '5.00'],
  ])('%s typed as the amount is offered as the cash handed over', async (typed, paid, change) => {
    await type('Amount collected', typed);
    await sees(`That is ${change} € more than is due.`);
    await tap(`Give change from ${paid} €`);
    await hears(`Change: ${change} €`);
    await seesNo(/more than is due/);
    await tap('Save 35.50 €');
    expect(await sentEvents()).toMatchObject([{ codCollected: '35.50' }]);
  });

  test('a real overpayment is saved with its note, which a name is not', async () => {
    await type('Amount collected', '36');
    await tap('Someone else took it');
    await type('Taken by', 'Komšija');
    await tap('Save 36.00 €');
    await sees('The amount differs from what is due. Say why.');
    await type('Note', 'Bez kusura');
    await tap('Save 36.00 €');
    expect(await sentEvents()).toMatchObject([
      { codCollected: '36.00', note: 'Taken by: Komšija\nBez kusura' },
    ]);
  });

  test('a name that makes the note too long is named as the cause', async () => {
    await type(/^Note/, 'a'.repeat(495));
    await tap('Someone else took it');
    await type('Taken by', 'Komšija');
    await tap('Save 35.50 €');
    await sees('The note and "Taken by" hold 500 characters together. Shorten one.');
  });

  test('a correction names who took it once', async () => {
    await tap('Someone else took it');
    await type('Taken by', 'Komšija');
    await type(/^Note/, 'Stan 4');
    await office.do('faults', { path: '/delivery-events', status: 422 });
    await tap('Save 35.50 €');
    await openFlagged();
    await tap('Correct');
    expect(await field('Taken by')).toHaveDisplayValue('Komšija');
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Stan 4');
    await tap('Save 35.50 €');
    await sees('Nothing is waiting to be sent');
    await back();
    expect(await sentEvents()).toMatchObject([{ note: 'Taken by: Komšija\nStan 4' }]);
  });
});

test.each(['full', 'plain'])(
  'a collected return is confirmed, on the %s platform',
  async (mode) => {
    await office.do('reset', { mode });
    await startDay();
    await open('Milica Šćepanović');
    await tap('Delivered');
    await tap('Save');
    await sees('Take the item back and confirm it here.');
    await tap('I took the item back: Mikser sa kablom', 'checkbox');
    await tap('Save');
    expect(await sentEvents()).toMatchObject([{ exchangeTakenBack: true }]);
  },
);
