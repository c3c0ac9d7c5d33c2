import { cashIn, sumsIn } from '../../utils/domain/courier/cash';
import type { Expense } from '../../utils/domain/model';
import type { Intent, Kind } from '../../utils/domain/queue/action';
import type { Messages } from '../../utils/i18n';
import { resultOf } from '../courier/settlement/sumLines';

export interface Description {
  title: string;
  amount?: string;
  /** What it means beside the other actions on its parcel. */
  remark?: string;
  /** What else follows from discarding it. */
  onDiscard?: string;
}

/** Another phone's outcome may be of a parcel whose name this phone never had. */
const titled = (verb: string, subject: string) => (subject ? `${verb}: ${subject}` : verb);

const ofExpense = (t: Messages, verb: string, { category, amount }: Expense) => ({
  title: titled(verb, t.category[category]),
  amount: t.money(amount),
});

const DESCRIPTIONS: { [K in Kind]: (t: Messages, intent: Intent<K>) => Description } = {
  openDay: (t) => ({ title: t.openDay.start }),
  recordOutcome: (t, { payload, parcel }) => ({
    title: titled(t.status[payload.outcome], parcel.recipientName),
    amount: payload.codCollected == null ? undefined : t.money(payload.codCollected),
    onDiscard: cashIn(payload) > 0 ? t.pending.discardCash(t.money(cashIn(payload))) : undefined,
  }),
  reopen: (t, { parcel }) => ({ title: titled(t.pending.reopen, parcel.recipientName) }),
  addExpense: (t, { payload }) => ({
    ...ofExpense(t, t.expenses.add, payload),
    onDiscard: t.pending.discardEdits,
  }),
  editExpense: (t, { payload }) => ofExpense(t, t.expenses.edit, payload),
  deleteExpense: (t, { payload }) => ofExpense(t, t.expenses.delete, payload),
  settle(t, { payload, settledEarlier }) {
    const { label, value } = resultOf(t, sumsIn(payload, settledEarlier));
    return { title: titled(t.settlement.title, label), amount: value };
  },
  receive: (t, { payload }) => ({ title: titled(t.receive.title, payload.trackingNumber) }),
  createShipment: (t, { payload }) => ({ title: titled(t.create.title, payload.recipientName) }),
  closeBatch: (t, { payload }) => ({ title: titled(t.intake.close, payload.id) }),
};

/** What the user did, in their words. */
export const describeAction = <K extends Kind>(t: Messages, intent: Intent<K>): Description =>
  DESCRIPTIONS[intent.kind](t, intent);
