import { readExpenseDraft, type ExpenseDraft } from './expense.ts';

const fuel: ExpenseDraft = { category: 'fuel', amount: '5', note: '' };

test.each<[Partial<ExpenseDraft>, object]>([
  [{}, { amount: 500 }],
  [{ amount: '0' }, { amount: 0 }],
  [{ note: ' \n' }, { amount: 500 }],
  [
    { amount: '2,5 €', note: ' Sozina ' },
    { amount: 250, note: 'Sozina' },
  ],
])('%j is read as %j', (typed, report) => {
  expect(readExpenseDraft({ ...fuel, ...typed })).toEqual({
    report: { category: 'fuel', ...report },
  });
});

test.each<[string, Partial<ExpenseDraft>, object]>([
  ['no category', { category: null }, { category: 'required' }],
  ['a negative amount', { amount: '-5' }, { amount: 'negative' }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, { note: 'tooLong' }],
  [
    'an empty form, naming every problem at once',
    { category: null, amount: '' },
    { category: 'required', amount: 'blank' },
  ],
])('refuses %s', (_, typed, problems) => {
  expect(readExpenseDraft({ ...fuel, ...typed })).toEqual({ problems });
});
