import type { DayBook, Platform } from '../../../server/platform/state';
import type { ShipmentCash } from '../../../src/utils/domain/model';
import { describe, total, type Entry, type EntryOf } from './entry';
import type { Ledger } from './ledger';
import { insist, insistEqual } from './violation';

const JPEG_SIGNATURE_LENGTH = 3;

/** What the platform now holds for an entry is what the courier did. */
export function checkArrival(ledger: Ledger, entry: Entry, platform: Platform) {
  const name = describe(entry);
  const day = platform.daysByName.get(entry.dayId);
  insist(day, () => `${name} arrived, and its day is not on the platform`);
  insist(entry.standing !== 'replaced', () => `${name} arrived as well as its correction`);

  function checkPhoto(url?: string | null) {
    const bytes = [...platform.photos.values()].find((photo) => photo.url === url)?.bytes;
    const capture = bytes ? new TextDecoder().decode(bytes.slice(JPEG_SIGNATURE_LENGTH)) : null;
    insist(entry.photos.includes(capture), () => `${name} arrived with ${capture ?? 'no photo'}`);
  }

  switch (entry.kind) {
    case 'opening':
      return insistEqual(`the day of ${name}`, day.workDay.id, entry.dayId);
    case 'outcome': {
      const events = day.events.filter(({ id }) => id === entry.id);
      insistEqual(
        `the events of ${name}`,
        events.map((event) => [event.shipmentId, event.outcome, event.codCollected ?? 0]),
        [[entry.shipmentId, entry.outcome, entry.cash]],
      );
      return checkPhoto(events[0]?.photoUrl);
    }
    case 'expense': {
      const expense = day.expenses.get(entry.expenseId);
      insistEqual(`the amount of ${name}`, expense?.amount, entry.amount);
      return checkPhoto(expense?.receiptUrl);
    }
    case 'deletion':
      return insist(!day.expenses.has(entry.expenseId), () => `${name} deleted nothing`);
    case 'settlement':
      return checkSettlement(ledger, entry, day);
  }
}

const lines = (cash: ShipmentCash[]) =>
  cash.map(({ shipmentId, amount }) => `${shipmentId} ${amount}`).sort();

function checkSettlement(ledger: Ledger, entry: EntryOf<'settlement'>, day: DayBook) {
  const isBooked = ({ applied, dayId }: Entry) => applied !== undefined && dayId === entry.dayId;
  const accepted = ledger.cashHeld(isBooked);
  const takings = total(accepted.values());

  const amounts = new Map<string, number>();
  const changes = ledger.expenseChanges().filter(isBooked);
  for (const change of changes.sort((a, b) => (a.applied ?? 0) - (b.applied ?? 0))) {
    amounts.set(change.expenseId, change.kind === 'expense' ? change.amount : 0);
  }
  const expensesTotal = total(amounts.values());
  const payoutsTotal = total(day.payouts.map(({ amount }) => amount));

  const unaccepted = [...ledger.cashHeld(({ number }) => number < entry.number)]
    .map(([shipmentId, held]) => ({ shipmentId, amount: held - (accepted.get(shipmentId) ?? 0) }))
    .filter(({ amount }) => amount > 0);

  const cashToHandOver = Math.max(0, takings - expensesTotal - payoutsTotal);
  const expected = [takings, expensesTotal, payoutsTotal, cashToHandOver, lines(unaccepted)];
  const reviewed = { ...entry.review.totals, unacceptedCash: entry.review.unaccepted };
  for (const [what, found] of Object.entries({ accepted: day.settlement, reviewed })) {
    insistEqual(
      `the ${what} figures of ${describe(entry)}`,
      found && [
        found.takings,
        found.expensesTotal,
        found.payoutsTotal,
        found.cashToHandOver,
        lines(found.unacceptedCash),
      ],
      expected,
    );
  }
}
