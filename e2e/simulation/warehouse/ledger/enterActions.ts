import type { Action } from '../../../../src/utils/domain/queue/action';
import { insist, insistEqual } from '../../ledger/violation';
import type { Screen } from '../screen';
import type { Note } from './checkList';
import { describe, isPending, sorted, topicOf, type Order } from './entry';
import type { Ledger, Saving } from './ledger';

const nameOfOrder = (order: Order) => `${order.kind} ${topicOf(order)}`;

function nameOfAction({ kind, payload }: Action) {
  if (kind === 'receive') return `scan ${payload.trackingNumber}`;
  if (kind === 'createShipment') return `creation ${payload.id}`;
  return kind === 'closeBatch' ? `closing ${payload.id}` : kind;
}

/** A receipt for each of the batch's scans that has had none. */
function receiptsDue(ledger: Ledger, batchId: string): Order[] {
  const received = new Set(ledger.ofKind('scan').map(({ sighting }) => sighting));
  return [...ledger.counted(batchId)].flatMap(([number, sighting]) =>
    received.has(sighting) ? [] : { kind: 'scan', number, sighting },
  );
}

/** The receipts of a large batch do not all fit into the write of its closing. */
function enterLateReceipts(ledger: Ledger, added: Action[], note: Note) {
  const deed = ledger.saving?.isEntered ? undefined : ledger.saving?.deed;
  for (const action of added) {
    const isRetry = action.kind === 'receive' && deed?.kind === 'retry';
    if (isRetry && deed.number === action.payload.trackingNumber) continue;
    const batchId = action.kind === 'receive' && action.batchId;
    if (!batchId || !ledger.isLocked(batchId)) continue;
    const order = receiptsDue(ledger, batchId).find(
      (due) => nameOfOrder(due) === nameOfAction(action),
    );
    if (!order) continue;
    const refused = ledger.refusedOn(order);
    if (refused) refused.standing = 'discarded';
    note(`screen: ${describe(ledger.enter(order, action.id))} is saved`);
    ledger.count('Receipt stored after its closing');
  }
}

/** All that one tap has to save, in order. */
function ordersFor(ledger: Ledger, { deed, moments }: Saving, saved: string[]): Order[] {
  switch (deed.kind) {
    case 'scan':
      return [{ ...deed, sighting: { moments } }];
    case 'retry': {
      const refused = ledger.ofKind('scan').filter(({ id }) => id === deed.id);
      return refused.map(({ kind, number, sighting }) => ({ kind, number, sighting }));
    }
    case 'creation': {
      // The earlier scan finds no shipment, so another has to follow the creation.
      const row = ledger.rows().get(deed.number ?? '');
      if (row?.kind !== 'scan' || !(isPending(row) || (deed.isFromScan && row.word === 'unknown')))
        return [deed];
      return [deed, { kind: 'scan', number: row.number, sighting: row.sighting }];
    }
    case 'closing':
      return [
        ...receiptsDue(ledger, deed.batchId).filter((due) => saved.includes(nameOfOrder(due))),
        deed,
      ];
    default:
      return [];
  }
}

/** Enters the save under way once it shows. Any other new action is one that nobody asked for. */
export function enterNewActions(ledger: Ledger, { actions }: Screen, note: Note) {
  const isNew = ({ id }: Action) => !ledger.find(id);
  enterLateReceipts(ledger, actions.filter(isNew), note);
  const added = actions.filter(isNew);
  if (added.length === 0) return;
  const names = added.map(nameOfAction);
  const { saving, operator } = ledger;
  insist(saving && !saving.isEntered, () => `${operator} is shown ${names}, which no tap made`);

  const { deed, rightAnswers } = saving;
  insist(
    rightAnswers.has('saved'),
    () => `${describe(deed)} was saved, though the answer is ${[...rightAnswers].join(' or ')}`,
  );
  const orders = ordersFor(ledger, saving, names);
  insistEqual(`what ${describe(deed)} saved`, sorted(names), sorted(orders.map(nameOfOrder)));

  const retried = deed.kind === 'retry' && ledger.find(deed.id);
  if (retried) retried.standing = 'discarded';
  if (deed.kind === 'closing' && ledger.refusedOn(deed)) ledger.count('Closing corrected');
  for (const order of orders) {
    const id = added[names.indexOf(nameOfOrder(order))]?.id ?? '';
    const entry = ledger.enter(order, id, retried ? undefined : ledger.refusedOn(order));
    note(`screen: ${describe(entry)} is saved`);
  }
  saving.isEntered = true;
}
