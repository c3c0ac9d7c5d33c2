import type { Expense } from '../model.ts';
import { isAccepted, isDropped, isExpenseAction, needsNewPhoto } from '../queue/action.ts';
import type { History } from './history.ts';
import type { Journal } from './journal.ts';

/**
 * A receipt photographed on this phone has a `photoId`, and also a `receiptUrl` once it is
 * uploaded.
 */
export type ExpenseEntry = Expense & { photoId?: string };

/** The expenses that come off the next settlement, each as it was last entered. */
export function deriveExpenses({ actions, isCurrent }: Journal, history: History) {
  const expenses = new Map<string, ExpenseEntry>();
  for (const action of actions.filter(isExpenseAction)) {
    const { kind, payload, photoId, photoUrl } = action;
    // An expense that reached no settlement of its own day comes off the next one, since the
    // courier has paid it.
    const isLate = !isAccepted(action) && !history.deductions.has(payload.id);
    if (isDropped(action) || !(isCurrent(action) || isLate)) continue;

    const before = expenses.get(payload.id);
    // A retake that cannot be sent leaves the earlier receipt in place.
    const receipt = needsNewPhoto(action)
      ? { photoId: before?.photoId, receiptUrl: before?.receiptUrl }
      : { photoId, receiptUrl: photoUrl ?? payload.receiptUrl };
    if (kind === 'deleteExpense') expenses.delete(payload.id);
    else expenses.set(payload.id, { ...payload, ...receipt });
  }
  return expenses;
}
