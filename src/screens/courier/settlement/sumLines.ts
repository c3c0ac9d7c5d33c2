import { cashToHandOver, type Sums } from '../../../utils/domain/courier/cash';
import { sumOf } from '../../../utils/domain/money';
import type { Messages } from '../../../utils/i18n';
import { unacceptedParts } from '../unacceptedParts';

interface Line {
  label: string;
  cents: number;
  isRare?: boolean;
}

/** A settlement's lines, signed so that they add up. */
export function allLines(t: Messages, sums: Sums, keptIds: readonly string[]): Line[] {
  return [
    { label: t.settlement.takings, cents: sums.takings },
    ...unacceptedParts(t, sums.unaccepted, keptIds).map(({ title, data }) => ({
      label: title,
      cents: sumOf(data),
      isRare: true,
    })),
    { label: t.settlement.settledEarlier, cents: -sums.settledEarlier, isRare: true },
    { label: t.expenses.title, cents: -sums.expensesTotal },
    { label: t.settlement.payouts, cents: -sums.payoutsTotal },
  ];
}

/** Without the rare lines while they are 0. */
export const sumLines = (t: Messages, sums: Sums, keptIds: readonly string[]) =>
  allLines(t, sums, keptIds).filter(({ cents, isRare }) => cents !== 0 || !isRare);

/** The one figure that changes hands, named for the way that it goes. */
export function resultOf(t: Messages, sums: Sums) {
  const cents = cashToHandOver(sums);
  const isOwed = cents < 0;
  const label = isOwed ? t.settlement.owed : t.settlement.cashToHandOver;
  return { label, value: t.money(Math.abs(cents)), isOwed };
}
