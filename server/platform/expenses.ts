import type { Expense, User } from '../../src/utils/domain/model';
import { ownDay, stillOpen } from './days';
import { requireOwnPhoto } from './photos';
import { notFound } from './refusal';
import type { Platform } from './state';

/** The open day of this courier's that holds the expense, or undefined if nobody's day does. */
export function dayHolding(platform: Platform, courier: User, expenseId: string) {
  const day = platform.days.find(({ expenses }) => expenses.has(expenseId));
  if (day && day.workDay.courierId !== courier.id) throw notFound('expense');
  return day && stillOpen(day);
}

/** Adding and editing both set the expense by its id, so neither depends on the other's arrival. */
export function saveExpense(platform: Platform, courier: User, given: Expense): Expense {
  const formerDay = dayHolding(platform, courier, given.id);
  const day = stillOpen(ownDay(platform, courier, given.workDayId));
  requireOwnPhoto(platform, courier, 'receiptUrl', given.receiptUrl);

  const expense = { ...given, workDayId: day.workDay.id };
  if (formerDay !== day) formerDay?.expenses.delete(expense.id);
  day.expenses.set(expense.id, expense);
  return expense;
}

export function deleteExpense(platform: Platform, courier: User, id: string) {
  const expenses = dayHolding(platform, courier, id)?.expenses;
  const expense = expenses?.get(id);
  expenses?.delete(id);
  return expense ?? { id };
}
