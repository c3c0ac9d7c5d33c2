import type { Action, Intent, Kind, Progress } from './action.ts';
import type { Fault } from './fault.ts';

export const DAY = 'day';
export const shipmentSubject = (id: string) => `shipment:${id}`;
export const expenseSubject = (id: string) => `expense:${id}`;
export const scanSubject = (trackingNumber: string) => `scan:${trackingNumber}`;
export const batchSubject = (id: string) => `batch:${id}`;

/** How the queue treats one kind of action. */
interface Policy<K extends Kind> {
  /**
   * What the action is about: a shipment, an expense, a number. It waits for earlier actions on its
   * first subject, and while it is held up, later actions on any of its subjects wait too.
   */
  subjects(intent: Intent<K>): [string, ...string[]];
  /** The work day that it belongs to. An operator's work has none. */
  dayName(intent: Intent<K>): string | undefined;
  /** The refusals that are the platform's last word. Any other is flagged for correction. */
  rejectedBy: readonly Fault[] | 'anyRefusal';
  /** The refusals that mean that there is nothing left to do. */
  fulfilledBy: readonly Fault[];
  /** What Discard gives up: nothing, this action, or also the later ones on its subject. */
  discards: 'nothing' | 'itself' | 'itsSubject';
  /** Whether a correction takes the refused action's place in the order, or goes to the end. */
  keepsPlace: boolean;
  /**
   * The states after which the records are read again, since more than this action may have
   * changed.
   */
  refreshWhen: readonly Progress['state'][];
}

const ofItsDay = ({ payload }: { payload: { workDayId: string } }) => payload.workDayId;
const ofNoDay = () => undefined;
const ofItsExpense = ({ payload }: { payload: { id: string } }): [string] => [
  expenseSubject(payload.id),
];

const POLICIES: { [K in Kind]: Policy<K> } = {
  openDay: {
    subjects: () => [DAY],
    dayName: ({ payload }) => payload.id,
    rejectedBy: [],
    fulfilledBy: [],
    // Everything else in the day depends on it.
    discards: 'nothing',
    keepsPlace: true,
    refreshWhen: ['acknowledged'],
  },
  recordOutcome: {
    subjects: ({ payload }) => [shipmentSubject(payload.shipmentId)],
    dayName: ofItsDay,
    rejectedBy: ['reassigned', 'finalised'],
    fulfilledBy: [],
    discards: 'itself',
    keepsPlace: true,
    refreshWhen: ['rejected', 'flagged'],
  },
  reopen: {
    subjects: ({ payload }) => [shipmentSubject(payload.shipmentId)],
    dayName: ofItsDay,
    // A refused reopening cannot be corrected: the outcome stands, and only the office can change
    // it.
    rejectedBy: 'anyRefusal',
    // A 404 means that the platform never accepted the outcome, so there is nothing to reopen.
    fulfilledBy: ['notFound'],
    discards: 'itself',
    keepsPlace: true,
    refreshWhen: ['acknowledged', 'rejected'],
  },
  addExpense: {
    subjects: ofItsExpense,
    dayName: ofItsDay,
    rejectedBy: [],
    fulfilledBy: [],
    // Its edits go too, since an edit of an unknown expense would create it after all.
    discards: 'itsSubject',
    keepsPlace: true,
    refreshWhen: ['flagged'],
  },
  editExpense: {
    subjects: ofItsExpense,
    dayName: ofItsDay,
    rejectedBy: ['dayClosed'],
    fulfilledBy: [],
    discards: 'itself',
    keepsPlace: true,
    refreshWhen: ['rejected', 'flagged'],
  },
  deleteExpense: {
    subjects: ofItsExpense,
    dayName: ofItsDay,
    rejectedBy: ['dayClosed'],
    fulfilledBy: ['notFound'],
    discards: 'itself',
    keepsPlace: true,
    refreshWhen: ['rejected', 'flagged'],
  },
  settle: {
    subjects: ({ payload }) => [`settlement:${payload.workDayId}`],
    dayName: ofItsDay,
    // A refused settlement reopens the day for another review.
    rejectedBy: 'anyRefusal',
    fulfilledBy: [],
    discards: 'itself',
    keepsPlace: true,
    refreshWhen: ['acknowledged', 'rejected'],
  },
  receive: {
    subjects: ({ payload }) => [scanSubject(payload.trackingNumber)],
    dayName: ofNoDay,
    rejectedBy: ['reassigned', 'finalised', 'notFound', 'notReceivable', 'staleScan'],
    fulfilledBy: [],
    discards: 'itself',
    // In its old place, a scan could overtake a creation of its number that was made since.
    keepsPlace: false,
    refreshWhen: [],
  },
  createShipment: {
    // A scan that overtook its creation would be refused as unknown.
    subjects: ({ payload: { id, trackingNumber } }) =>
      trackingNumber ? [shipmentSubject(id), scanSubject(trackingNumber)] : [shipmentSubject(id)],
    dayName: ofNoDay,
    rejectedBy: [],
    fulfilledBy: [],
    discards: 'itself',
    keepsPlace: true,
    refreshWhen: [],
  },
  closeBatch: {
    subjects: ({ payload }) => [batchSubject(payload.id)],
    dayName: ofNoDay,
    rejectedBy: [],
    fulfilledBy: [],
    discards: 'itself',
    keepsPlace: true,
    refreshWhen: ['acknowledged'],
  },
};

export const policyOf = <K extends Kind>({ kind }: Intent<K>): Policy<K> => POLICIES[kind];

export const subjectsOf = <K extends Kind>(intent: Intent<K>) => policyOf(intent).subjects(intent);

export const subjectOf = (intent: Intent) => subjectsOf(intent)[0];

export const dayNameOf = <K extends Kind>(intent: Intent<K>) => policyOf(intent).dayName(intent);

export const canDiscard = (action: Action) =>
  action.state === 'flagged' && policyOf(action).discards !== 'nothing';
