import type { Expense, ExpenseCategory } from '../model.ts';
import { parseMoney, type MoneyProblem } from '../money.ts';
import { isNoteTooLong } from '../note.ts';

export type ExpenseReport = Pick<Expense, 'category' | 'amount' | 'note'>;

/** The expense form as typed. */
export interface ExpenseDraft {
  category: ExpenseCategory | null;
  amount: string;
  note: string;
}

export interface ExpenseProblems {
  category?: 'required';
  amount?: MoneyProblem;
  note?: 'tooLong';
}

export function readExpenseDraft(
  draft: ExpenseDraft,
): { report: ExpenseReport } | { problems: ExpenseProblems } {
  const { category } = draft;
  const amount = parseMoney(draft.amount);
  const tooLong = isNoteTooLong(draft.note);

  if (category && 'cents' in amount && !tooLong) {
    return { report: { category, amount: amount.cents, note: draft.note.trim() || undefined } };
  }
  return {
    problems: {
      category: category ? undefined : 'required',
      amount: 'problem' in amount ? amount.problem : undefined,
      note: tooLong ? 'tooLong' : undefined,
    },
  };
}
