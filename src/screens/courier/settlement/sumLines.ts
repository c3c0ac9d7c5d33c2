import { cashToHandOver, type Sums } from '../../../utils/domain/courier/cash';
import { sumOf } from '../../../utils/domain/money';
import type { Messages } from '../../../utils/i18n';

/** A settlement's lines, signed so that they add up. */
export function allLines(t: Messages, sums: Sums) {
  return [
    { label: t.settlement.takings, cents: sums.takings },
    { label: t.cash.unaccepted, cents: sumOf(sums.unaccepted), isRare: true },
    { label: t.settlement.settledEarlier, cents: -sums.settledEarlier, isRare: true },
    { label: t.expenses.title, cents: -sums.expensesTotal },
    { label: t.settlement.payouts, cents: -sums.payoutsTotal },
  ];
}

/** Without the rare lines while they are 0. */
export const sumLines = (t: Messages, sums: Sums) =>
  allLines(t, sums).filter(({ cents, isRare }) => cents !== 0 || !isRare);

/** The one figure that changes hands, named for the way that it goes. */
export function resultOf(t: Messages, sums: Sums) {
  const cents = cashToHandOver(sums);
  const isOwed = cents < 0;
  const label = isOwed ? t.settlement.owed : t.settlement.cashToHandOver;
  return { label, value: t.money(Math.abs(cents)), isOwed };
}
