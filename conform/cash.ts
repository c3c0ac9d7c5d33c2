import { randomUUID } from 'node:crypto';
import { endpoints } from '../src/utils/api/endpoints';
import { sameTotals } from '../src/utils/domain/courier/cash';
import type { Expense, Totals } from '../src/utils/domain/model';
import { formatAmount } from '../src/utils/domain/money';
import { isRefused } from './explain';
import { uploadPhoto, type Shift } from './outcomes';
import { checkDay } from './reads';
import { NOTE, send, sendTwice } from './write';

const OWN_SUMS = "The platform's sums count each delivery and expense once";
const SETTLED = 'A settlement is accepted';

const newExpense = ({ workDayId }: Shift, amount: number): Expense => ({
  id: randomUUID(),
  workDayId,
  category: 'other',
  amount,
  note: NOTE,
});

/** Adds two expenses, edits one and deletes the other. Returns what the platform should have. */
export async function spend(shift: Shift): Promise<Expense[]> {
  const add = async (body: Expense) =>
    (await sendTwice(shift, 'An expense can be added', endpoints.addExpense, { body })).ok;
  const kept = { ...newExpense(shift, 100), receiptUrl: await uploadPhoto(shift) };
  if (!(await add(kept))) return [];

  const edited = { ...kept, amount: 150 };
  const edit = await sendTwice(shift, 'An expense can be edited', endpoints.editExpense, {
    params: { id: kept.id },
    body: edited,
  });
  const expenses = [edit.ok ? edited : kept];

  const dropped = newExpense(shift, 20);
  if (!(await add(dropped))) return expenses;
  // Sent once: a repeat may well find nothing to delete.
  const deletion = await send(shift, endpoints.deleteExpense, { params: { id: dropped.id } });
  return shift.findings.requireSuccess('An expense can be deleted', deletion)
    ? expenses
    : [...expenses, dropped];
}

const inWords = ({ takings, expensesTotal, payoutsTotal, cashToHandOver }: Totals) =>
  `takings ${formatAmount(takings)}, expenses ${formatAmount(expensesTotal)}, payouts ${formatAmount(payoutsTotal)} and ${formatAmount(cashToHandOver)} to hand over`;

/**
 * `areWhole` says that the totals cover all of the day's work, and not only this run's. Returns how
 * the platform's own sums compare with them, if it has shown that.
 */
export async function settle(
  shift: Shift,
  totals: Totals,
  areWhole: boolean,
): Promise<'agree' | 'differ' | undefined> {
  const { findings, workDayId } = shift;
  const request = (sums: Totals) => ({
    body: { ...sums, id: randomUUID(), workDayId, unacceptedCash: [] },
  });

  // Sums that are a cent off show whether the platform refuses, corrects or just stores them.
  const off = request({ ...totals, takings: totals.takings + 1 });
  const trial = await send(shift, endpoints.settle, off);
  findings.option('totalsChanged', isRefused(trial, 'totalsChanged'));
  const input = trial.ok ? off : request(totals);
  if (!trial.ok && !areWhole) {
    const attempt = await send(shift, endpoints.settle, input);
    if (!attempt.ok) {
      findings.skip(
        SETTLED,
        "The day's payouts or its earlier work could not be read. Close the day in the office and run this again.",
      );
      return undefined;
    }
  }
  const result = await sendTwice(shift, SETTLED, endpoints.settle, input);
  if (!result.ok) return isRefused(result, 'totalsChanged') ? 'differ' : undefined;

  const own = trial.ok ? trial.data : (result.data ?? totals);
  const isTold = own && !sameTotals(own, off.body);
  if (!areWhole) findings.skip(OWN_SUMS, 'Not all of the day could be read.');
  else if (!isTold) findings.skip(OWN_SUMS, 'The platform tells no sums of its own.');
  else
    findings.require(
      OWN_SUMS,
      !sameTotals(own, totals) && `It settled with ${inWords(own)}. Expected ${inWords(totals)}.`,
    );

  const day = (await checkDay(shift))?.workDay;
  findings.require(
    'A settlement closes the day',
    day?.id === workDayId && day.state !== 'closed' && `The current day is still \`${day.state}\`.`,
  );
  const late = await send(shift, endpoints.addExpense, { body: newExpense(shift, 0) });
  findings.option('dayClosed', isRefused(late, 'dayClosed'));
  if (!areWhole || !isTold) return undefined;
  return sameTotals(own, totals) ? 'agree' : 'differ';
}
