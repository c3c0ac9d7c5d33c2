import { groupBy } from '../lists.ts';
import { isDropped, stands, type Action, type OutcomeAction } from '../queue/action.ts';
import { dayNameOf } from '../queue/kinds.ts';
import type { History } from './history.ts';

export type Opening = Action<'openDay'>;

/** An outcome, and the reopening that took it back. */
export interface Reopened {
  outcome: OutcomeAction;
  reopening: Action<'reopen'>;
}

/** A courier's stored actions, and those of each kind. Every list is in replay order. */
interface Entries {
  actions: readonly Action[];
  /** Every outcome, reopened or not. */
  recorded: readonly OutcomeAction[];
  /** The outcomes that were not reopened. */
  outcomes: readonly OutcomeAction[];
  /** The outcomes that were reopened. They matter only for the cash that the courier kept. */
  reopened: readonly Reopened[];
  reopenings: readonly Action<'reopen'>[];
  settlements: readonly Action<'settle'>[];
}

/** A courier's stored actions, each placed in its work day. */
export interface Journal extends Entries {
  /** The start of the day that is open on this phone, whatever the platform calls current. */
  opening: Opening | undefined;
  /** The platform's id of that day. */
  openDayId: string | undefined;
  /** Changes whenever any action's day, or the open day, does. */
  dayNames: string;
  /** The platform's id of a day, from the id that this phone gave it when the shift started. */
  officeIdOf(name: string): string;
  dayIdOf(action: Action): string | undefined;
  /** Whether the action belongs to the open day. */
  isCurrent(action: Action): boolean;
  /** Whether the day with this platform's id had already ended here when the action was saved. */
  endedBefore(dayId: string, action: Action): boolean;
}

function entriesOf(actions: readonly Action[]): Entries {
  const recorded = actions.filter((action) => action.kind === 'recordOutcome');
  const reopenings = actions.filter((action) => action.kind === 'reopen');
  const settlements = actions.filter((action) => action.kind === 'settle');

  const byEvent = groupBy(reopenings, ({ payload }) => payload.eventId);
  const outcomes: OutcomeAction[] = [];
  const reopened: Reopened[] = [];
  for (const outcome of recorded) {
    // A failed reopening leaves its outcome standing, unless the outcome was refused or discarded too.
    const tries = byEvent.get(outcome.id)?.filter((one) => stands(one) || isDropped(outcome));
    // This phone's latest reopening wins over one that was made on another phone.
    const reopening = tries?.filter(({ adopted }) => !adopted).pop() ?? tries?.[0];
    if (reopening) reopened.push({ outcome, reopening });
    else outcomes.push(outcome);
  }
  return { actions, recorded, outcomes, reopened, reopenings, settlements };
}

const idOf = ({ officeDayId, payload }: Opening) => officeDayId ?? payload.id;

export function readJournal(actions: readonly Action[], history: History): Journal {
  const openings = actions.filter((action) => action.kind === 'openDay');
  const ids = new Map(openings.map((opening) => [opening.payload.id, idOf(opening)]));
  const endedBefore = (dayId: string, { seq }: Action) =>
    history.days.some((day) => day.workDayId === dayId && day.lastSeq < seq);
  // The id alone is not enough: a platform that lost a settlement reopens that day for the next shift.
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
    ...entriesOf(actions),
    opening,
    openDayId,
    dayNames: JSON.stringify([openDayId, ...ids]),
    officeIdOf,
    dayIdOf,
    endedBefore,
    isCurrent: (action) => openDayId !== undefined && dayIdOf(action) === openDayId,
  };
}

/** The journal without what was recorded after this sequence number. The open day stays the same. */
export const journalUpTo = (journal: Journal, lastSeq: number): Journal => ({
  ...journal,
  ...entriesOf(journal.actions.filter(({ seq }) => seq <= lastSeq)),
});

export const outcomesByShipment = ({ outcomes }: Journal) =>
  groupBy(outcomes, ({ payload }) => payload.shipmentId);

export const reopenedByShipment = ({ reopened }: Journal) =>
  groupBy(reopened, ({ outcome }) => outcome.payload.shipmentId);
