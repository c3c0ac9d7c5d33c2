import type { Settlement } from '../../model.ts';
import { isAccepted, isQueued } from '../../queue/action.ts';
import { isoTime, localDate } from '../../time.ts';
import type { Draft } from '../books.ts';
import { sumsIn } from '../cash.ts';
import { ifDifferent, settleAfterAll, stateOf } from '../endDay.ts';
import { isExpired, wasSettled } from '../history.ts';
import { outcomesByShipment } from '../journal.ts';
import { lastPastDay } from '../retention.ts';
import { hasChangedSince, latestOf } from '../stops.ts';
import { unlistedExpenses } from './expenses.ts';
import { readsAsUnvisited } from './outcomes.ts';
import { settlementOf, showsDay, workOf, type Reading } from './reading.ts';
import { lostReopenings } from './reopenings.ts';
import { confirm, resend } from './resend.ts';

/** Records the office's confirmation of a settlement, or files one that another phone made. */
export function followSettlement(draft: Draft, settlement: Settlement) {
  const { id, workDayId, submittedAt } = settlement;
  if (workDayId === draft.journal.openDayId) return;
  const known = draft.history.days.filter((day) => day.workDayId === workDayId).pop();
  const [state, sums] = [stateOf(settlement), sumsIn(settlement)];

  if (!known) {
    const endedAt = submittedAt ?? isoTime(draft.now);
    if (isExpired({ endedAt }, draft.now)) return;
    const date = localDate(Date.parse(endedAt));
    const nothing = { parcels: [], expenses: [], payouts: [] };
    draft.file({ id, workDayId, date, endedAt, lastSeq: draft.lastSeq, state, sums, ...nothing });
  } else if (!wasSettled(known) || known.state === 'settledElsewhere') {
    settleAfterAll(draft, known, { state, sums });
  } else if (known.state === 'submitted' && state === 'confirmed') {
    draft.file({ ...known, state, officeTotals: ifDifferent(settlement, known.sums) });
  }
}

/** Sends the last settled day again, as far as the platform shows that it has lost it. */
export function repairLastDay(draft: Draft, reading: Reading) {
  const { journal } = draft;
  const last = lastPastDay(journal, draft.history);
  if (!last || !wasSettled(last) || last.workDayId === journal.openDayId) return;
  const { workDayId } = last;
  const ofDay = journal.actions.filter((one) => journal.dayIdOf(one) === workDayId);

  const work = workOf(reading, workDayId);
  const events = work ? [...work.events, ...work.reopened.map(({ event }) => event)] : [];
  const listed = new Set(events.map(({ id }) => id));
  if (settlementOf(reading, workDayId)) {
    for (const action of ofDay.filter(isAccepted)) {
      // An outcome with no cash changes no total, so a day can be settled without it.
      const isUnlisted = action.kind === 'recordOutcome' && !listed.has(action.id);
      if (isUnlisted && work?.settlement) resend(draft, action);
      else if (action.resent && !(isUnlisted && isQueued(action))) confirm(draft, action);
    }
    return;
  }
  const isShown = showsDay(reading, workDayId);
  const isUnsettled = isShown ? reading.day?.workDay?.state !== 'closed' : reading.settlements;
  if (isUnsettled) {
    // If a later day is open, the platform books resent work to it. The old settlement would then
    // close that day, so it is not resent.
    const isJoined = !isShown && reading.day?.workDay?.state === 'open';
    const lost = [
      ...ofDay.filter(({ kind }) =>
        kind === 'settle' ? !isJoined : kind === 'openDay' && !isShown,
      ),
      ...journal.outcomes.filter((one) => ofDay.includes(one) && !listed.has(one.id)),
      ...lostReopenings(journal, workDayId, reading),
      ...unlistedExpenses(journal, workDayId, work?.expenses),
    ];
    return lost.forEach((action) => resend(draft, action));
  }

  // A platform that checks no totals may have settled the day without some of its outcomes.
  for (const [id, recorded] of outcomesByShipment(journal)) {
    const [shipment, outcome] = [reading.route?.get(id), latestOf(recorded)];
    if (!shipment || !outcome || journal.dayIdOf(outcome) !== workDayId) continue;
    const isOutAgain =
      outcome.payload.outcome !== 'delivered' && hasChangedSince(shipment, outcome.parcel);
    if (readsAsUnvisited(shipment, outcome) && !isOutAgain) resend(draft, outcome);
  }
}
