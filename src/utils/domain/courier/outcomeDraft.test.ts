import type { Parcel } from '../model.ts';
import {
  cashOn,
  paymentTypedIn,
  readLine,
  type OutcomeDraft,
  type SheetLine,
} from './outcomeDraft.ts';

const cod: Parcel = { trackingNumber: '1', recipientName: 'A', codAmount: 3550, type: 'standard' };
const prepaid: Parcel = { ...cod, codAmount: 0 };
const exchange: Parcel = { ...prepaid, type: 'exchange' };
const failure = { outcome: 'failed', reason: 'not_at_home', photoId: 'photo' } as const;

const collected: Parcel = { ...prepaid, type: 'return' };
const settled = { earlier: { paid: 3550, onRecord: 3550 }, remark: 'Paid before.', amount: '0' };

type Typed = Partial<OutcomeDraft & SheetLine>;

const lineOf = (parcel: Parcel, typed: Typed = {}): SheetLine => ({
  shipmentId: 'shipment',
  parcel,
  opened: parcel,
  earlier: { paid: 0, onRecord: 0 },
  knownCod: parcel.codAmount,
  remark: '',
  isTicked: true,
  amount: parcel.codAmount > 0 ? '35,50' : null,
  takenBack: false,
  ...typed,
});

const UNTOUCHED: OutcomeDraft = {
  outcome: 'delivered',
  parcels: [],
  reason: null,
  paidWith: null,
  takenBy: null,
  note: '',
  photoId: null,
};

const read = (parcel: Parcel, typed: Typed) =>
  readLine({ ...UNTOUCHED, ...typed }, lineOf(parcel, typed), 'Taken by');

type Case = [name: string, parcel: Parcel, typed: Typed, expected: object];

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
  ['a return, collected', collected, { takenBack: true }, { exchangeTakenBack: true }],
  ['a banknote, which changes nothing', cod, { paidWith: 5000 }, { codCollected: 3550 }],
  [
    'who took it',
    prepaid,
    { takenBy: ' Ana,\nkomšinica ', note: 'Stan 4' },
    { note: 'Taken by: Ana, komšinica\nStan 4' },
  ],
  ['a blank name as nobody', prepaid, { takenBy: ' ' }, {}],
  [
    'a name and a note of 500 together',
    prepaid,
    { takenBy: 'Ana', note: 'a'.repeat(486) },
    { note: `Taken by: Ana\n${'a'.repeat(486)}` },
  ],
  [
    'a parcel that was paid for',
    cod,
    settled,
    { codCollected: 0, paidBefore: 3550, note: 'Paid before.' },
  ],
  ['a note of 500 emoji', prepaid, { note: '📦'.repeat(500) }, { note: '📦'.repeat(500) }],
  ['a failure, without the amount', cod, failure, { outcome: 'failed', reason: 'not_at_home' }],
  ['a failed exchange', exchange, failure, { outcome: 'failed', reason: 'not_at_home' }],
  [
    'a return to the warehouse, without what was typed for other outcomes',
    cod,
    { outcome: 'returned_to_warehouse', reason: 'other', amount: 'x', takenBy: 'Ana' },
    { outcome: 'returned_to_warehouse' },
  ],
])('accepts %s', (_, parcel, typed, report) => {
  expect(read(parcel, typed)).toEqual({
    problems: {},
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
  ['a return not collected', collected, {}, { exchangeTakenBack: 'required' }],
  [
    'an amount from before the office changed it',
    cod,
    { knownCod: 2000, amount: '20' },
    { codCollected: 'outdated' },
  ],
  ['less, with only a name', cod, { amount: '30', takenBy: 'Ana' }, { note: 'explainAmount' }],
  [
    'cash for a paid parcel, unexplained',
    cod,
    { ...settled, amount: '35,50' },
    { note: 'explainAmount' },
  ],
  [
    'a name and a note of 501 together',
    cod,
    { takenBy: 'Ana', note: 'a'.repeat(487) },
    { note: 'tooLongWithName' },
  ],
  [
    'a note that crowds out the remark',
    cod,
    { ...settled, note: 'a'.repeat(500) },
    { note: 'tooLongWithRemark' },
  ],
  ['a bare failure', cod, { outcome: 'failed' }, { reason: 'required', photoUrl: 'required' }],
  ['a failure with no photo', cod, { ...failure, photoId: null }, { photoUrl: 'required' }],
  ['"other" with no note', cod, { ...failure, reason: 'other' }, { note: 'explainReason' }],
  ['a note of 501 characters', cod, { note: 'š'.repeat(501) }, { note: 'tooLong' }],
  ['a huge note', cod, { note: 'a'.repeat(500_000) }, { note: 'tooLong' }],
])('refuses %s', (_, parcel, typed, problems) => {
  expect(read(parcel, typed).problems).toEqual(problems);
});

describe('the cash of several parcels', () => {
  test('adds up, with nothing for a prepaid one', () => {
    expect(cashOn([lineOf(cod), lineOf(prepaid), lineOf(cod, { amount: '40' })])).toEqual({
      total: 7550,
      toTake: 7550,
      overDue: 450,
    });
  });

  test('does not take again what the courier holds from an earlier try', () => {
    const held = lineOf(cod, { earlier: { paid: 3000, onRecord: 0 } });
    expect(cashOn([lineOf(cod), held])).toEqual({ total: 7100, toTake: 4100, overDue: 0 });
  });

  test('is unknown while an amount is unreadable', () => {
    expect(cashOn([lineOf(cod), lineOf(cod, { amount: '' })])).toBeUndefined();
  });
});

test.each([
  ['50', 0, 5000],
  ['35,50', 0, undefined],
  ['3550', 0, undefined],
  ['50', 1, undefined],
  ['100', 1, 10_000],
])('%s typed for 35.50, beside %i more of 35.50, is a payment of %s', (amount, more, payment) => {
  const line = lineOf(cod, { amount });
  expect(paymentTypedIn(line, more ? [line, lineOf(cod)] : [line])).toBe(payment);
});
