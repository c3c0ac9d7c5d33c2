import type { ExpenseReport } from '../../utils/domain/courier/expense';
import { isExpenseAction } from '../../utils/domain/queue/action';
import { expenseSubject } from '../../utils/domain/queue/kinds';
import type { State } from '../makeStore';
import { selectHistory } from '../selectors/books';
import { selectDay } from '../selectors/day';
import { openDayIn } from './day';
import { enqueue } from './enqueue';

/** `unchanged` is resolved when saving: the receipt may have been uploaded while the form was open. */
export type Receipt = 'unchanged' | 'none' | { photoId: string };

const isSettled = (state: State, id: string) =>
  !selectDay(state).expenses.has(id) && selectHistory(state).deductions.has(id);

/** Adds an expense, edits it, or corrects a refused one. */
export const saveExpense = (id: string, report: ExpenseReport, receipt: Receipt) =>
  enqueue(expenseSubject(id), ({ state, correcting }) => {
    if (isSettled(state, id)) return 'expenseSettled';
    const day = openDayIn(state);
    if (typeof day === 'string') return day;

    const existing = selectDay(state).expenses.get(id);
    const kept = receipt === 'unchanged' ? existing : undefined;
    const photoId = typeof receipt === 'object' ? receipt.photoId : kept?.photoId;
    const receiptUrl = kept?.receiptUrl ?? undefined;
    const isUnknownToOffice = correcting
      ? correcting.kind === 'addExpense' || correcting.lastError === 'notFound'
      : !existing;
    return {
      kind: isUnknownToOffice ? 'addExpense' : 'editExpense',
      // A photo that this phone has is uploaded again if the platform has refused its address.
      payload: { ...report, id, ...day, receiptUrl: photoId ? undefined : receiptUrl },
      photoId,
      photoUrl: photoId && correcting?.lastError !== 'invalid' ? receiptUrl : undefined,
    };
  });

export const deleteExpense = (id: string) =>
  enqueue(expenseSubject(id), ({ state, correcting }) => {
    if (isSettled(state, id)) return 'expenseSettled';
    const day = openDayIn(state);
    if (typeof day === 'string') return day;

    const refused = correcting && isExpenseAction(correcting) ? correcting.payload : undefined;
    const expense = selectDay(state).expenses.get(id) ?? refused;
    if (!expense) return 'ignored';
    const { category, amount } = expense;
    return { kind: 'deleteExpense', payload: { id, ...day, category, amount } };
  });
