import { paymentOf, type Payment } from './payment.ts';
import { placeStop, type ParcelFacts, type Placing } from './stops.ts';

export type ParcelView = Placing & { payment: Payment | undefined };

function derive(facts: ParcelFacts): ParcelView {
  const { read, outcomes, reopened, past } = facts;
  // The copy of a shipment that has left the route may show cash that the platform has since lost.
  const shipment = read?.offRoute ? undefined : read;
  const mayBePaid = outcomes.length + reopened.length > 0 || past || shipment?.codCollected;
  return {
    ...placeStop(facts),
    payment: mayBePaid ? paymentOf({ ...facts, shipment }) : undefined,
  };
}

/** Keeps the journal's `dayNames` and not the journal, so that an old journal can be freed. */
type Remembered = Omit<ParcelFacts, 'journal'> & { dayNames: string; view: ParcelView };

const areSame = (a: Remembered, b: ParcelFacts) =>
  a.read === b.read &&
  a.reopened === b.reopened &&
  a.past === b.past &&
  a.courierId === b.courierId &&
  a.dayNames === b.journal.dayNames &&
  a.outcomes.length === b.outcomes.length &&
  a.outcomes.every((outcome, index) => outcome === b.outcomes[index]);

const remembered = new WeakMap<object, Remembered>();

/** Derived again only when the parcel's own facts change, so one outcome does not redo the route. */
export function viewOf(facts: ParcelFacts): ParcelView {
  const key = facts.read ?? facts.outcomes[0] ?? facts;
  const last = remembered.get(key);
  if (last && areSame(last, facts)) return last.view;
  const { journal, ...own } = facts;
  const view = derive(facts);
  remembered.set(key, { ...own, dayNames: journal.dayNames, view });
  return view;
}
