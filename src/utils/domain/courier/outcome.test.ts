import { checkOutcome, readOutcomeDraft, type OutcomeDraft, type Parcel } from './outcome.ts';

const cod: Parcel = { trackingNumber: '1', recipientName: 'A', codAmount: 3550, type: 'standard' };
const prepaid: Parcel = { ...cod, codAmount: 0 };
const exchange: Parcel = { ...prepaid, type: 'exchange' };
const failure = { outcome: 'failed', reason: 'not_at_home', photoId: 'photo' } as const;

const untouched = (parcel: Parcel): OutcomeDraft => ({
  outcome: 'delivered',
  reason: null,
  amount: parcel.codAmount > 0 ? '35,50' : null,
  takenBack: false,
  note: '',
  photoId: null,
});

type Case = [name: string, parcel: Parcel, typed: Partial<OutcomeDraft>, expected: object];

test.each<Case>([
  ['the amount due, with no photo', cod, {}, { codCollected: 3550 }],
  [
    'less, explained',
    cod,
    { amount: '30', note: ' kusur ' },
    { codCollected: 3000, note: 'kusur' },
  ],
  ['nothing, explained', cod, { amount: '0', note: 'uplata' }, { codCollected: 0, note: 'uplata' }],
  ['a prepaid parcel, which takes no cash', prepaid, {}, {}],
  ['an exchange, taken back', exchange, { takenBack: true }, { exchangeTakenBack: true }],
  ['a return, which needs no confirmation', { ...prepaid, type: 'return' }, {}, {}],
  ['a note of 500 emoji', prepaid, { note: '📦'.repeat(500) }, { note: '📦'.repeat(500) }],
  ['a failure, without the amount', cod, failure, { outcome: 'failed', reason: 'not_at_home' }],
  ['a failed exchange', exchange, failure, { outcome: 'failed', reason: 'not_at_home' }],
  [
    'a return to the warehouse, without what was typed for other outcomes',
    cod,
    { outcome: 'returned_to_warehouse', reason: 'other', amount: 'x' },
    { outcome: 'returned_to_warehouse' },
  ],
])('accepts %s', (_, parcel, typed, report) => {
  expect(readOutcomeDraft({ ...untouched(parcel), ...typed }, parcel)).toEqual({
    report: { outcome: 'delivered', ...report },
  });
});

test.each<Case>([
  ['a cent less, unexplained', cod, { amount: '35,49' }, { note: 'explainAmount' }],
  ['more, with a blank note', cod, { amount: '40', note: ' \n' }, { note: 'explainAmount' }],
  [
    'cash taken before the office cancelled it',
    prepaid,
    { amount: '5' },
    { note: 'explainAmount' },
  ],
  ['no amount, after the office added one', cod, { amount: null }, { codCollected: 'blank' }],
  ['a blank amount', cod, { amount: '' }, { codCollected: 'blank' }],
  ['an ambiguous amount', cod, { amount: '1.234' }, { codCollected: 'ambiguous' }],
  ['an exchange not taken back', exchange, {}, { exchangeTakenBack: 'required' }],
  ['a bare failure', cod, { outcome: 'failed' }, { reason: 'required', photoUrl: 'required' }],
  ['a failure with no photo', cod, { ...failure, photoId: null }, { photoUrl: 'required' }],
  ['"other" with no note', cod, { ...failure, reason: 'other' }, { note: 'explainReason' }],
  ['a note of 501 characters', cod, { note: 'š'.repeat(501) }, { note: 'tooLong' }],
  ['a huge note', cod, { note: 'a'.repeat(500_000) }, { note: 'tooLong' }],
])('refuses %s', (_, parcel, typed, problems) => {
  expect(readOutcomeDraft({ ...untouched(parcel), ...typed }, parcel)).toEqual({ problems });
});

test('only a delivery carries cash', () => {
  expect(checkOutcome({ outcome: 'returned_to_warehouse', codCollected: 1 }, cod, false)).toEqual({
    codCollected: 'onlyWhenDelivered',
  });
});
