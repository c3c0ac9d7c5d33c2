import { expenseIn, expenseSubject } from '../../utils/domain/queue/action';
import type { ExpenseReport } from '../../utils/domain/courier/expense';
import { selectDay } from '../selectors/day';
import { enqueue } from './enqueue';

/** `unchanged` is resolved when saving: the receipt may have been uploaded while the form was open. */
export type Receipt = 'unchanged' | 'none' | { photoId: string };

/** Adds an expense, edits it, or corrects a refused one. */
export const saveExpense = (id: string, report: ExpenseReport, receipt: Receipt) =>
  enqueue(expenseSubject(id), ({ state, correcting }) => {
    const day = selectDay(state);
    if (day.workDay?.state !== 'open') return 'dayNotOpen';

    const existing = day.expenses.get(id);
    const kept = receipt === 'unchanged' ? existing : undefined;
    return {
      kind: existing && correcting?.kind !== 'addExpense' ? 'editExpense' : 'addExpense',
      payload: { ...report, id, workDayId: day.workDay.id, receiptUrl: kept?.receiptUrl },
      photoId: typeof receipt === 'object' ? receipt.photoId : kept?.photoId,
    };
  });

export const deleteExpense = (id: string) =>
  enqueue(expenseSubject(id), ({ state, correcting }) => {
    const day = selectDay(state);
    if (day.workDay?.state !== 'open') return 'dayNotOpen';

    const expense = day.expenses.get(id) ?? expenseIn(correcting);
    if (!expense) return 'ignored';
    const { workDayId, category, amount } = expense;
    return { kind: 'deleteExpense', payload: { id, workDayId, category, amount } };
  });
