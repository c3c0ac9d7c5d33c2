import { isAccepted, isDropped, isQueued, type Action } from '../queue/action.ts';
import { dayNameOf, subjectOf } from '../queue/kinds.ts';
import type { Day } from './day.ts';
import { isExpired, type History, type PastDay } from './history.ts';
import type { Journal } from './journal.ts';
import { heldOf, NO_PAYMENT } from './payment.ts';

/** The last ended day whose work is still in the journal, in case the platform loses it. */
export function lastPastDay({ actions, dayIdOf }: Journal, { days }: History) {
  const ids = new Set(actions.filter(({ kind }) => kind === 'openDay').map(dayIdOf));
  return days.filter(({ workDayId }) => ids.has(workDayId)).pop();
}

/** What the phone can delete. Openings come last, so an interrupted deletion orphans no action. */
export function obsoleteIn(journal: Journal, history: History, day: Day, now: number) {
  const last = lastPastDay(journal, history);
  const keptDayId = last && !isExpired(last, now) ? last.workDayId : undefined;
  const holdsCash = (action: Action) =>
    (action.kind === 'recordOutcome' || action.kind === 'reopen') &&
    heldOf(day.payments.get(action.payload.shipmentId) ?? NO_PAYMENT) > 0;
  const isRecent = ({ createdAt }: Action) => !isExpired({ endedAt: createdAt }, now);
  // An action of an unknown day is kept: a read may restore that day's damaged opening.
  const isOrphan = (action: Action) =>
    !history.days.some(({ workDayId }) => workDayId === journal.dayIdOf(action)) &&
    isRecent(action);
  const isInUse = (action: Action) =>
    dayNameOf(action) === undefined ||
    isQueued(action) ||
    journal.isCurrent(action) ||
    holdsCash(action) ||
    (isAccepted(action) &&
      !action.officeCopy &&
      (journal.dayIdOf(action) === keptDayId || isOrphan(action)));
  // The platform goes on listing refused cash if it never heard that it was refunded or lowered.
  const isUntold = (action: Action) =>
    isRecent(action) &&
    !action.officeCopy &&
    (action.kind === 'reopen'
      ? !action.syncedAt
      : action.kind === 'recordOutcome' && action.payload.replacesEventIds && isDropped(action));
  const withHeldCash = journal.reopened.flatMap(({ outcome, reopening }) =>
    reopening.payload.cashHeld && isInUse(outcome) ? outcome : [],
  );
  // A parcel with either of these keeps all its actions. Without the later ones, which refund or
  // restate its cash, an older amount would count again.
  const keptWhole = new Set([...withHeldCash, ...journal.actions.filter(isUntold)].map(subjectOf));
  const isNeeded = (action: Action) => isInUse(action) || keptWhole.has(subjectOf(action));

  const neededDays = new Set(journal.actions.filter(isNeeded).map(journal.dayIdOf));
  const unneeded = journal.actions.filter((action) => !isNeeded(action));
  // A past day stays while the courier holds cash for one of its parcels: it says how much of that
  // cash was already handed over.
  const unsettled = new Set(
    journal.recorded.flatMap((action) => (holdsCash(action) ? action.payload.shipmentId : [])),
  );
  const isConsulted = ({ workDayId, parcels, sums }: PastDay) =>
    neededDays.has(workDayId) ||
    [...parcels, ...sums.unaccepted].some(({ shipmentId }) => unsettled.has(shipmentId));

  return {
    actions: [
      ...unneeded.filter(({ kind }) => kind !== 'openDay'),
      ...unneeded.filter((one) => one.kind === 'openDay' && !neededDays.has(journal.dayIdOf(one))),
    ],
    days: history.days.filter((past) => isExpired(past, now) && !isConsulted(past)),
  };
}

/** A photo stays while it may be sent or looked at, which is until its day ends, or a form holds it. */
export function neededPhotos({ actions, isCurrent }: Journal, ...inForms: (string | null)[]) {
  const shown = actions.filter(
    (action) => isQueued(action) || (isCurrent(action) && action.state !== 'discarded'),
  );
  return new Set([...shown.map(({ photoId }) => photoId), ...inForms].flatMap((id) => id ?? []));
}
