import type { Records, RouteReading, RouteShipment } from '../../model.ts';
import { isQueued } from '../../queue/action.ts';
import type { Draft } from '../books.ts';
import { expenseChanges, stopChanges } from '../changes.ts';
import type { Journal } from '../journal.ts';
import { followEnding } from './ending.ts';
import { mergeExpenses, unlistedExpenses } from './expenses.ts';
import { followOpening } from './opening.ts';
import * as outcomes from './outcomes.ts';
import { followSettlement, repairLastDay } from './pastDays.ts';
import { showsDay, submittedSettlements, withOwnDays, workOf, type Reading } from './reading.ts';
import { chaseReopenings, mergeReopened } from './reopenings.ts';
import { confirm, resend } from './resend.ts';

export type { Reading };

/** The route as read, and the stops finished in the open day that the platform no longer lists. */
export function mergeRoute(before: RouteShipment[], read: RouteReading, journal: Journal) {
  const listed = new Set(read.shipments.map(({ id }) => id));
  const visited = new Set(
    journal.recorded.flatMap((one) => (journal.isCurrent(one) ? one.payload.shipmentId : [])),
  );
  const kept = before.filter(({ id }) => visited.has(id) && !listed.has(id));
  if (kept.length === 0) return read.shipments;
  return [...read.shipments, ...kept.map((shipment) => ({ ...shipment, offRoute: true }))];
}

function mergeOpenDay(draft: Draft, reading: Reading): boolean {
  const { opening, openDayId } = draft.journal;
  const { day, route } = reading;
  if (!opening || !openDayId || !day) return false;

  const work = workOf(reading, openDayId);
  if (work) {
    const isClosed = day.workDay?.state === 'closed';
    outcomes.mergeEvents(draft, work.events, route);
    const awaited = [
      outcomes.chaseUnlisted(draft, work, isClosed),
      chaseReopenings(draft, openDayId, reading),
      mergeExpenses(draft, work.expenses, isClosed),
    ];
    return awaited.includes(true);
  }
  if (!route) return false;

  const isShown = showsDay(reading, openDayId);
  const isAwaiting = outcomes.followShipments(draft, route, isShown);
  if (day.workDay && isShown) outcomes.inferDeliveries(draft, day.workDay, route.values());
  // This platform lists no expenses, so they are resent whenever other work seems to be lost.
  for (const expense of unlistedExpenses(draft.journal, openDayId, undefined)) {
    if (expense.adopted || isQueued(expense)) continue;
    if (isAwaiting || !isShown) resend(draft, expense);
    else confirm(draft, expense);
  }
  return isAwaiting;
}

/**
 * Merges a refresh into the books. Nothing leaves them just because a read lacks it. Says whether
 * work was sent again that another read should soon confirm.
 */
export function reconcile(draft: Draft, read: Reading, records: Records | null): boolean {
  const reading = withOwnDays(read, draft.history);
  const [before, hadRoute] = [draft.deriveDay(), draft.records !== null];
  draft.records = records;

  // Settlements come first, so that a lagging read cannot reopen a day that is settled.
  const settlements = submittedSettlements(reading);
  for (const one of settlements) if (!workOf(reading, one.workDayId)) followSettlement(draft, one);

  followOpening(draft, reading);
  mergeReopened(draft, reading);
  if (reading.day) outcomes.followDropped(draft, reading);
  const isAwaiting = mergeOpenDay(draft, reading);
  if (reading.day?.work) outcomes.mergeRefused(draft, reading.day.work);
  outcomes.describeUnknown(draft);

  followEnding(draft, reading);
  // If the open day has just ended, the platform may already have the next one.
  if (!draft.journal.opening) followOpening(draft, reading);
  for (const one of settlements) followSettlement(draft, one);
  repairLastDay(draft, reading);

  const after = draft.deriveDay();
  if (before.workDay && before.workDay.id === after.workDay?.id) {
    const unreadable = new Set(records?.unreadable.flatMap((one) => [one.id, one.trackingNumber]));
    if (hadRoute) draft.announce(stopChanges(before, after, unreadable));
    draft.announce(expenseChanges(before, after));
  }
  return isAwaiting;
}
