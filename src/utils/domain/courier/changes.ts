import { isUnresolved, type Cents, type Expense, type Parcel, type Shipment } from '../model.ts';
import { isExpenseAction, type Action, type OutcomeAction } from '../queue/action.ts';
import type { Day } from './day.ts';

/** The changes to a stop's details. Their marks stay on the stop after they were seen. */
const DETAIL_CHANGES = ['amount', 'address', 'phone', 'instruction'] as const;
export const PARCEL_CHANGES = [
  'added',
  'removed',
  'sentOutAgain',
  'refused',
  'overruled',
  /** The outcome was reopened on another phone. */
  'reopened',
  'reopenRefused',
  ...DETAIL_CHANGES,
] as const;
export const EXPENSE_CHANGES = [
  'expenseAdded',
  'expenseChanged',
  'expenseRemoved',
  /** An edit or a deletion came after the expense was settled. */
  'expenseSettled',
  /** Its day was closed with no settlement, so it has to be entered again. */
  'expenseLapsed',
] as const;

export interface ParcelChange extends Pick<Parcel, 'trackingNumber' | 'recipientName'> {
  kind: (typeof PARCEL_CHANGES)[number];
  /** The shipment's id. */
  id: string;
  /** For a change of amount. */
  amounts?: { was: Cents; now: Cents };
  /** A removed parcel that the courier still carries. Its change is kept until the day ends. */
  isInVan?: boolean;
  seen: boolean;
}

export interface ExpenseChange extends Pick<Expense, 'id' | 'category' | 'amount'> {
  kind: (typeof EXPENSE_CHANGES)[number];
  seen: boolean;
}

/** Something that the office, or another phone, changed in the courier's day. */
export type Change = ParcelChange | ExpenseChange;

export const isParcelChange = (change: Change): change is ParcelChange =>
  PARCEL_CHANGES.some((kind) => kind === change.kind);

export const isDetailChange = ({ kind }: Change) => DETAIL_CHANGES.some((one) => one === kind);

export const isInVan = (change: Change): change is ParcelChange =>
  isParcelChange(change) && change.isInVan === true;

const parcelChange = (
  kind: ParcelChange['kind'],
  id: string,
  { trackingNumber, recipientName }: Parcel,
): ParcelChange => ({ kind, id, trackingNumber, recipientName, seen: false });

export const expenseChange = (
  kind: ExpenseChange['kind'],
  { id, category, amount }: Expense,
): ExpenseChange => ({ kind, id, category, amount, seen: false });

const DETAILS = {
  address: ['address', 'neighborhood', 'city'],
  phone: ['recipientPhone'],
  instruction: ['type', 'handOverNote', 'takeBackNote', 'contentsNote'],
} as const;

function statusChange(was: Shipment | undefined, now: Shipment | undefined, after: Day) {
  if (!now) return was && isUnresolved(was) ? 'removed' : undefined;
  if (!was) return isUnresolved(now) ? 'added' : undefined;
  if (isUnresolved(now)) {
    if (was.status === 'delivered') return 'overruled';
    return !isUnresolved(was) || now.attemptCount > was.attemptCount ? 'sentOutAgain' : undefined;
  }
  const own = after.outcomes.get(now.id)?.payload.outcome;
  if (now.status === was.status || now.status === own) return undefined;
  if (!own) return isUnresolved(was) ? 'removed' : undefined;
  // The warehouse receiving a failed or returned parcel is no news.
  return now.status === 'in_warehouse' ? undefined : 'overruled';
}

function detailChanges(was: Shipment, now: Shipment): ParcelChange[] {
  const kinds = (['address', 'phone', 'instruction'] as const).filter(
    (kind) =>
      isUnresolved(now) && DETAILS[kind].some((key) => (was[key] ?? '') !== (now[key] ?? '')),
  );
  const changes = kinds.map((kind) => parcelChange(kind, now.id, now));
  if (was.codAmount === now.codAmount) return changes;
  const amounts = { was: was.codAmount, now: now.codAmount };
  return [{ ...parcelChange('amount', now.id, now), amounts }, ...changes];
}

/** What a refresh changed in the stops. An unreadable shipment has not been removed. */
export function stopChanges(before: Day, after: Day, unreadable: ReadonlySet<string | undefined>) {
  const changes: Change[] = [];
  for (const [id, shipment] of new Map([...before.shipments, ...after.shipments])) {
    const [was, now] = [before.shipments.get(id), after.shipments.get(id)];
    if (was === now || unreadable.has(id) || unreadable.has(shipment.trackingNumber)) continue;
    const recorded = before.outcomes.get(id);
    const isReopened = after.reopened.get(id)?.some(({ outcome }) => outcome.id === recorded?.id);
    const kind = isReopened ? 'reopened' : statusChange(was, now, after);
    const isCarried = (kind === 'removed' && now?.status !== 'delivered') || undefined;
    if (kind) changes.push({ ...parcelChange(kind, id, shipment), isInVan: isCarried });
    if (was && now) changes.push(...detailChanges(was, now));
  }
  return changes;
}

export function expenseChanges(before: Day, after: Day): Change[] {
  return [...new Map([...before.expenses, ...after.expenses])].flatMap(([id, expense]) => {
    const [was, now] = [before.expenses.get(id), after.expenses.get(id)];
    if (!was || !now) return expenseChange(now ? 'expenseAdded' : 'expenseRemoved', expense);
    const isSame = was.amount === now.amount && was.category === now.category;
    return isSame ? [] : expenseChange('expenseChanged', now);
  });
}

/**
 * News of the parcels that the office took away before the courier undid these outcomes. Until the
 * Undo they looked finished, so nothing was announced.
 */
export const removalsAmong = (undone: readonly OutcomeAction[], day: Day): Change[] =>
  undone
    .filter(({ payload }) => !day.shipments.has(payload.shipmentId))
    .map(({ payload, parcel }) => ({
      ...parcelChange('removed', payload.shipmentId, parcel),
      isInVan: true,
    }));

export const reopeningRefusal = ({ payload, parcel }: Action<'reopen'>) =>
  parcelChange('reopenRefused', payload.shipmentId, parcel);

/** What the courier is told of an action that the platform has rejected. */
export function rejectionOf(action: Action): Change[] {
  if (action.kind === 'recordOutcome') {
    return [parcelChange('refused', action.payload.shipmentId, action.parcel)];
  }
  if (action.kind === 'reopen') return [reopeningRefusal(action)];
  return isExpenseAction(action) ? [expenseChange('expenseSettled', action.payload)] : [];
}

export const isRefusal = ({ kind }: Change) =>
  kind === 'refused' || kind === 'reopenRefused' || kind === 'expenseSettled';

/**
 * The list has one line for each refusal and each changed detail, and one for all other news of a
 * parcel or an expense.
 */
const lineOf = (change: Change) =>
  `${change.id} ${isDetailChange(change) || isRefusal(change) ? change.kind : ''}`;

/** Adds news to the list. A newer change replaces the older one on its line. */
export function withChanges(listed: Change[], news: readonly Change[]): Change[] {
  if (news.length === 0) return listed;
  const lines = new Map(listed.map((change) => [lineOf(change), change]));
  for (const change of news) {
    const older = lines.get(lineOf(change));
    lines.delete(lineOf(change));
    // The old amount is the last one that the courier saw.
    const unseen = older && !older.seen && isParcelChange(older) ? older.amounts : undefined;
    if (unseen && isParcelChange(change) && change.amounts) {
      const amounts = { ...change.amounts, was: unseen.was };
      if (amounts.was !== amounts.now) lines.set(lineOf(change), { ...change, amounts });
    } else lines.set(lineOf(change), change);
  }
  return [...lines.values()];
}

/** Only the changes that were on screen count as seen. */
export const withSeen = (listed: readonly Change[], shown: ReadonlySet<Change>): Change[] =>
  listed.flatMap((change) => {
    if (!shown.has(change)) return change;
    return isDetailChange(change) || isInVan(change) ? { ...change, seen: true } : [];
  });

/** When a day ends, only unseen news stays, and no parcel is in the van any more. */
export const afterDayEnd = (listed: readonly Change[]): Change[] =>
  listed
    .filter((change) => !isDetailChange(change) && !change.seen)
    .map((change) => (isInVan(change) ? { ...change, isInVan: undefined } : change));
