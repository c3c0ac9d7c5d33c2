import type { Action } from '../../utils/domain/queue/action';
import type { Cents } from '../../utils/domain/model';
import type { Messages } from '../../utils/i18n';

/** What the user did, in their words. */
export function describeAction(
  t: Messages,
  action: Action,
): { title: string; cents?: Cents | null } {
  switch (action.kind) {
    case 'openDay':
      return { title: t.openDay.start };
    case 'recordOutcome':
      return {
        title: `${t.status[action.payload.outcome]}: ${action.parcel.recipientName}`,
        cents: action.payload.codCollected,
      };
    case 'settle':
      return { title: t.settlement.title, cents: action.payload.cashToHandOver };
    case 'receive':
      return { title: `${t.receive.title}: ${action.payload.trackingNumber}` };
    case 'createShipment':
      return { title: `${t.create.title}: ${action.payload.recipientName}` };
    case 'closeBatch':
      return { title: `${t.intake.close}: ${action.payload.id}` };
    default: {
      const { add, edit } = t.expenses;
      const verb = { addExpense: add, editExpense: edit, deleteExpense: t.expenses.delete }[
        action.kind
      ];
      return {
        title: `${verb}: ${t.category[action.payload.category]}`,
        cents: action.payload.amount,
      };
    }
  }
}
