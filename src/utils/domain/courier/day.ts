import { isDropped, isQueued, type Action, type OutcomeAction } from '../queue/action.ts';
import { collectedIn } from './cash.ts';
import {
  isUnresolved,
  type Cents,
  type DeliveryEvent,
  type Expense,
  type Payout,
  type Records,
  type Settlement,
  type Shipment,
  type WorkDay,
} from '../model.ts';
import { withOutcome } from './outcome.ts';

/** A receipt that is still on the phone has an id and no address yet. */
export type ExpenseEntry = Expense & { photoId?: string };

/** What the screens show: the platform's records with the outbox applied on top. */
export interface Day {
  workDay: WorkDay | null;
  shipments: Map<string, Shipment>;
  /** Shipments that the office took away after the courier had acted on them. */
  withdrawn: Map<string, Shipment>;
  /** Events, expenses and refused cash hold only what no settlement has covered yet. */
  events: Map<string, DeliveryEvent>;
  expenses: Map<string, ExpenseEntry>;
  /** By shipment, the latest amount that the courier took and the office did not accept. */
  refusedCash: Map<string, Cents>;
  payouts: Payout[] | null;
  settlement: Settlement | null;
}

const byId = <T extends { id: string }>(items: readonly T[] = []) =>
  new Map(items.map((item) => [item.id, item]));

export function deriveDay(
  records: Records | null,
  actions: readonly Action[],
  courierId: string,
): Day {
  const unsettled = records?.workDay?.state === 'closed' ? null : records;
  const day: Day = {
    workDay: records?.workDay ?? null,
    shipments: byId(records?.shipments),
    withdrawn: new Map(),
    events: byId(unsettled?.events),
    expenses: byId(unsettled?.expenses),
    refusedCash: new Map(),
    payouts: records?.payouts ?? null,
    settlement: records?.settlement ?? null,
  };
  const absorbed = new Set(records?.absorbed);
  const onPlatform = new Set(records?.events.map(({ id }) => id));
  const delivered = new Set(collectedIn(day.events.values()).map((cash) => cash.shipmentId));

  for (const action of actions) {
    if (action.kind !== 'recordOutcome') {
      if (!isDropped(action)) applyAction(day, action, courierId);
    } else if (!onPlatform.has(action.payload.id)) {
      const { shipmentId, outcome } = action.payload;
      // The platform will refuse a second delivery, so that one's cash must not count on top.
      if (isDropped(action) || (isQueued(action) && delivered.has(shipmentId))) {
        noteRefused(day, action, absorbed.has(action.id));
      } else {
        applyAction(day, action, courierId);
        if (outcome === 'delivered') delivered.add(shipmentId);
      }
    }
  }
  return day;
}

/** Sets values by id and never adds to a total, so applying an action twice changes nothing. */
function applyAction(day: Day, action: Action, courierId: string): void {
  switch (action.kind) {
    case 'openDay': {
      if (day.workDay?.id === action.payload.id) return;
      // If the platform already has an open day, it takes this opening as that one.
      if (!day.workDay || day.workDay.state === 'closed') {
        day.workDay = { ...action.payload, courierId, state: 'open' };
        day.payouts = null;
        day.settlement = null;
      }
      for (const shipment of day.shipments.values()) {
        if (shipment.status !== 'assigned') continue;
        day.shipments.set(shipment.id, { ...shipment, status: 'out_for_delivery' });
      }
      return;
    }
    case 'recordOutcome': {
      const event = action.payload;
      const shipment = day.shipments.get(event.shipmentId);
      day.events.set(event.id, event);
      if (shipment) day.shipments.set(shipment.id, withOutcome(shipment, event));
      return;
    }
    case 'addExpense':
    case 'editExpense': {
      const { payload, photoId, photoUrl } = action;
      const receipt = photoUrl ? { receiptUrl: photoUrl } : { photoId };
      day.expenses.set(payload.id, { ...payload, ...receipt });
      return;
    }
    case 'deleteExpense':
      day.expenses.delete(action.payload.id);
      return;
    case 'settle': {
      if (day.workDay?.id !== action.payload.workDayId || day.workDay.state === 'closed') return;
      const queued = isQueued(action);
      day.workDay = { ...day.workDay, state: queued ? 'settling' : 'closed' };
      day.settlement = {
        ...action.payload,
        submittedAt: action.createdAt,
        state: queued ? 'draft' : 'submitted',
      };
      if (!queued) clearSettled(day);
      return;
    }
    // An operator's work belongs to no day.
    case 'receive':
    case 'createShipment':
    case 'closeBatch':
      return;
  }
}

function clearSettled(day: Day): void {
  day.events.clear();
  day.expenses.clear();
  day.refusedCash.clear();
  day.withdrawn.clear();
  day.shipments = byId([...day.shipments.values()].filter(isUnresolved));
}

/** The platform's shipment wins, but the courier still holds whatever cash was taken. */
function noteRefused(day: Day, action: OutcomeAction, absorbed: boolean): void {
  const { payload, officeCopy } = action;
  if (payload.codCollected != null) day.refusedCash.set(payload.shipmentId, payload.codCollected);
  if (!officeCopy) return;

  // Records asked for after the conflict are newer than the copy that came with it.
  if (!absorbed) {
    if (officeCopy.courierId === payload.courierId) day.shipments.set(officeCopy.id, officeCopy);
    else day.shipments.delete(officeCopy.id);
  }
  if (!day.shipments.has(officeCopy.id)) day.withdrawn.set(officeCopy.id, officeCopy);
}
