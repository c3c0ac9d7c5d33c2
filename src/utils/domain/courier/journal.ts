import { groupBy } from '../lists.ts';
import { isDropped, stands, type Action, type OutcomeAction } from '../queue/action.ts';
import { dayNameOf } from '../queue/kinds.ts';
import type { History } from './history.ts';

export type Opening = Action<'openDay'>;

/** A courier's stored actions, each placed in its work day. */
export interface Journal {
  /** In replay order. */
  actions: readonly Action[];
  /** The start of the day that is open on this phone, whatever the platform calls current. */
  opening: Opening | undefined;
  /** The platform's id of that day. */
  openDayId: string | undefined;
  /** Changes whenever any action's day, or the open day, does. */
  dayNames: string;
  /** The platform's id of the day that this phone calls by this name. */
  officeIdOf(name: string): string;
  dayIdOf(action: Action): string | undefined;
  /** Whether the action belongs to the open day. */
  isCurrent(action: Action): boolean;
}

const idOf = ({ officeDayId, payload }: Opening) => officeDayId ?? payload.id;

export function readJournal(actions: readonly Action[], history: History): Journal {
  const openings = actions.filter((action) => action.kind === 'openDay');
  const ids = new Map(openings.map((opening) => [opening.payload.id, idOf(opening)]));
  // A platform that has lost a settlement answers the next opening with that day, and reopens it.
  const hasEnded = (opening: Opening) =>
    history.days.some((day) => day.workDayId === idOf(opening) && day.lastSeq >= opening.seq);
  const opening = openings.filter((one) => !hasEnded(one)).pop();
  const openDayId = opening && idOf(opening);

  const officeIdOf = (name: string) => ids.get(name) ?? name;
  function dayIdOf(action: Action) {
    const name = dayNameOf(action);
    return action.officeDayId ?? (name && officeIdOf(name));
  }
  return {
    actions,
    opening,
    openDayId,
    dayNames: JSON.stringify([openDayId, ...ids]),
    officeIdOf,
    dayIdOf,
    isCurrent: (action) => openDayId !== undefined && dayIdOf(action) === openDayId,
  };
}

/** An outcome, and the reopening that took it back. */
export interface Reopened {
  outcome: OutcomeAction;
  reopening: Action<'reopen'>;
}

/** Every outcome, reopened or not. */
export const recordedIn = ({ actions }: Journal) =>
  actions.filter((action) => action.kind === 'recordOutcome');

export const reopeningsIn = ({ actions }: Journal) =>
  actions.filter((action) => action.kind === 'reopen');

/** An outcome counts again if its reopening fails, unless it was itself refused or given up. */
export function reopenedIn(journal: Journal): Reopened[] {
  const byEvent = groupBy(reopeningsIn(journal), ({ payload }) => payload.eventId);
  return recordedIn(journal).flatMap((outcome) => {
    const tries = (byEvent.get(outcome.id) ?? []).filter(
      (one) => stands(one) || isDropped(outcome),
    );
    // The courier's latest answer on this phone counts before one that was learned from another.
    const reopening = tries.filter(({ adopted }) => !adopted).pop() ?? tries[0];
    return reopening ? { outcome, reopening } : [];
  });
}

/** Without the reopened ones, which count for nothing but the cash that the courier kept. */
export function outcomesIn(journal: Journal) {
  const reopened = new Set(reopenedIn(journal).map(({ outcome }) => outcome));
  return recordedIn(journal).filter((outcome) => !reopened.has(outcome));
}

export const settlementsIn = ({ actions }: Journal) =>
  actions.filter((action) => action.kind === 'settle');

export const outcomesByShipment = (journal: Journal) =>
  groupBy(outcomesIn(journal), ({ payload }) => payload.shipmentId);

export const reopenedByShipment = (journal: Journal) =>
  groupBy(reopenedIn(journal), ({ outcome }) => outcome.payload.shipmentId);
