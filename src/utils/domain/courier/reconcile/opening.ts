import { isUnresolved, type WorkDay } from '../../model.ts';
import { isExpenseAction, isQueued, needsCorrection } from '../../queue/action.ts';
import { ACKNOWLEDGED, REQUEUED } from '../../queue/retry.ts';
import { isLater } from '../../time.ts';
import type { Draft } from '../books.ts';
import { isExpired } from '../history.ts';
import type { Opening } from '../journal.ts';
import { settlementOf, showsDay, type Reading } from './reading.ts';
import { confirm, resend } from './resend.ts';

/** Matches the platform's current day with the phone's open day. */
export function followOpening(draft: Draft, reading: Reading) {
  if (!reading.day) return;
  const { workDay } = reading.day;
  const { opening, openDayId, actions } = draft.journal;
  const isNew = workDay && !draft.history.days.some(({ workDayId }) => workDayId === workDay.id);

  // The platform turns out to use the phone's own id for the day.
  const namesake = actions.find((one) => one.kind === 'openDay' && one.payload.id === workDay?.id);
  if (isNew && namesake?.officeDayId && (!opening || opening === namesake)) {
    return draft.update(namesake, { officeDayId: undefined });
  }

  if (!opening) {
    if (isNew) adoptDay(draft, workDay, reading.day.work === null);
  } else if (showsDay(reading, openDayId)) {
    confirm(draft, opening);
  } else if (!isQueued(opening)) {
    if (!settlementOf(reading, openDayId)) resendOpening(draft, opening);
  } else if (isNew && !opening.resent && wasWorkedElsewhere(draft, opening, workDay, reading)) {
    draft.update(opening, { ...ACKNOWLEDGED, officeDayId: workDay.id });
  } else if (!opening.resent && !reading.day.work && workDay?.state !== 'open') {
    noteEarlierDeliveries(draft, opening, reading);
  }
}

/**
 * A shift that was started offline may overlap one that another phone has since closed. This notes
 * that shift's last delivery, so that its cash is not counted in the new day.
 */
function noteEarlierDeliveries(draft: Draft, opening: Opening, { route }: Reading) {
  const beginsAfter = [...(route?.values() ?? [])]
    .filter((one) => one.codCollected && isLater(one.updatedAt, opening.payload.openedAt))
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .pop();
  if (beginsAfter) draft.update(opening, { beginsAfter });
}

function adoptDay(draft: Draft, { id, date, openedAt, closedAt, state }: WorkDay, isBare: boolean) {
  const isOver = state === 'closed';
  if (isOver && (isBare || isExpired({ endedAt: closedAt ?? openedAt }, draft.now))) return;
  // It is never resent to a platform that issues its own ids, which would open a new day.
  const isInferred = isBare || undefined;
  draft.adopt(id, { kind: 'openDay', payload: { id, date, openedAt } }, { isInferred });
}

/** Resends a day that the platform seems to have lost, and the work that it therefore refused. */
function resendOpening(draft: Draft, opening: Opening) {
  if (opening.resent) return;
  const { actions, isCurrent } = draft.journal;
  resend(draft, opening);
  for (const action of actions.filter((one) => isCurrent(one) && needsCorrection(one))) {
    if (action.lastError === 'notFound' || action.lastError === 'dayClosed') {
      draft.update(action, REQUEUED);
    }
  }
}

/** Another phone worked and closed this very shift while its start waited here for a signal. */
function wasWorkedElsewhere(draft: Draft, opening: Opening, closed: WorkDay, { route }: Reading) {
  const { date, openedAt } = opening.payload;
  if (!route || closed.date !== date) return false;
  if (!isLater(closed.closedAt, openedAt)) return false;

  // Work that the other phone did not do still needs an open day.
  const { actions, isCurrent } = draft.journal;
  return !actions.some((action) => {
    if (!isCurrent(action) || !isQueued(action)) return false;
    if (action.kind !== 'recordOutcome') return isExpenseAction(action) || action.kind === 'settle';
    const shipment = route.get(action.payload.shipmentId);
    return shipment !== undefined && isUnresolved(shipment);
  });
}
