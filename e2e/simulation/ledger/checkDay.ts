import type { Platform } from '../../../server/platform/state';
import type { Screen } from '../screen';
import { describe, euros, isGivenUp, total } from './entry';
import type { Ledger } from './ledger';
import { insist, insistEqual } from './violation';

/** The day on screen against the ledger: its state, its stops and every amount. */
export function checkDay(ledger: Ledger, screen: Screen, platform: Platform) {
  followSettlements(ledger, screen);
  checkDate(ledger, screen);
  checkStops(ledger, screen);
  checkCash(ledger, screen);
  checkExpenses(ledger, screen);
  checkTotals(ledger, screen, platform);
}

function followSettlements(ledger: Ledger, { day }: Screen) {
  for (const { dayId } of ledger.ofKind('opening')) {
    const closing = ledger.closing(dayId);
    if (day?.id === dayId && day.state !== 'closed') {
      insist(!closing?.settled, () => `day ${dayId} was shown as closed, and is open again`);
    } else {
      insist(closing, () => `day ${dayId} is shown as over, and the platform has no settlement`);
      if (!closing.settled) ledger.settle(closing);
    }
  }
}

/** A day keeps the date on which it was opened, however often midnight passes. */
function checkDate({ datesShown }: Ledger, { day }: Screen) {
  if (!day) return;
  const first = datesShown.get(day.id) ?? day.date;
  datesShown.set(day.id, first);
  insist(day.date === first, () => `day ${day.id} changed its date`);
}

/** A conflict or a discard hands the shipment back to the office's word. Nothing else does. */
function checkStops(ledger: Ledger, { stops }: Screen) {
  const deliveries = ledger
    .ofKind('outcome')
    .filter((entry) => entry.outcome === 'delivered' && !isGivenUp(entry));
  for (const { id, status, courierId } of stops) {
    insist(courierId === ledger.courier, () => `${ledger.courier} is shown ${courierId}'s ${id}`);
    if (status !== 'assigned' && status !== 'out_for_delivery') continue;
    const delivery = deliveries.find(({ shipmentId }) => shipmentId === id);
    insist(!delivery, () => `${delivery && describe(delivery)} shows as open again`);
  }
}

function checkCash(ledger: Ledger, { takings, unaccepted }: Screen) {
  const shown = takings + total(unaccepted.map(({ amount }) => amount));
  const held = total(ledger.cashHeld().values());
  insist(
    shown === held,
    () => `the screen shows ${euros(shown)} of cash, and the courier holds ${euros(held)}`,
  );

  const acknowledged = ledger.cashHeld(({ standing }) => standing === 'acknowledged');
  const disputed = ledger
    .ofKind('outcome')
    .filter((entry) => entry.standing === 'rejected' || entry.mayBeDiscarded);
  for (const { shipmentId } of unaccepted) {
    insist(
      disputed.some((entry) => entry.shipmentId === shipmentId),
      () => `the cash for ${shipmentId} shows as unaccepted, though nothing was refused`,
    );
  }
  insist(
    takings >= total(acknowledged.values()),
    () => `takings of ${euros(takings)} leave out cash that the platform accepted`,
  );
}

function checkExpenses(ledger: Ledger, { expenses }: Screen) {
  const shown = new Map(expenses.map(({ id, amount }) => [id, amount]));
  const known = ledger.expenseChanges().map(({ expenseId }) => expenseId);
  const word = (amount?: number) => (amount === undefined ? 'absent' : euros(amount));
  for (const id of new Set([...shown.keys(), ...known])) {
    const right = ledger.versionsOf(id).map((version) => version?.amount);
    insist(
      right.includes(shown.get(id)),
      () =>
        `expense ${id} shows as ${word(shown.get(id))}, and should be ${right.map(word).join(' or ')}`,
    );
  }
}

/** The phone may lag behind the office's payouts, but never invents one or forgets one. */
function checkTotals(ledger: Ledger, screen: Screen, platform: Platform) {
  const { day, totals, takings, expenses } = screen;
  if (!totals || !day) return;

  const { payoutsTotal } = totals;
  const payouts = platform.daysByName.get(day.id)?.payouts.map(({ amount }) => amount) ?? [];
  const runningTotals = [0, ...payouts.map((_, index) => total(payouts.slice(0, index + 1)))];
  insist(
    runningTotals.includes(payoutsTotal) && payoutsTotal >= (ledger.payoutsShown.get(day.id) ?? 0),
    () => `payouts show as ${euros(payoutsTotal)}, which is wrong or older than was shown before`,
  );
  ledger.payoutsShown.set(day.id, payoutsTotal);

  const expensesTotal = total(expenses.map(({ amount }) => amount));
  insistEqual(
    'takings, expenses and cash to hand over',
    [totals.takings, totals.expensesTotal, totals.cashToHandOver],
    [takings, expensesTotal, Math.max(0, takings - expensesTotal - payoutsTotal)],
  );
}
