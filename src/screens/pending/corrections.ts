import { startShift } from '../../store/commands/day';
import type { Command } from '../../store/commands/enqueue';
import { deleteExpense } from '../../store/commands/expenses';
import { retry } from '../../store/commands/pending';
import type { Action, Intent, Kind, OutcomeAction } from '../../utils/domain/queue/action';
import type { ScreenProps } from '../shared/navigation';

interface Means {
  navigation: ScreenProps<'Pending'>['navigation'];
  save: (command: Command) => unknown;
  openSheet: (action: OutcomeAction) => void;
}

/** How a refused action is replaced: in its form, or else by Retry, with a copy under a new key. */
interface Correction<K extends Kind> {
  hasForm: boolean;
  start(action: Action<K>, means: Means): unknown;
}

const inExpenseForm: Correction<'addExpense' | 'editExpense'> = {
  hasForm: true,
  start: ({ payload: { id } }, { navigation }) => navigation.navigate('Expense', { id }),
};

const byRetry: Correction<Kind> = { hasForm: false, start: ({ id }, { save }) => save(retry(id)) };

const CORRECTIONS: { [K in Kind]: Correction<K> } = {
  openDay: { hasForm: false, start: (_, { save }) => save(startShift()) },
  recordOutcome: { hasForm: true, start: (action, { openSheet }) => openSheet(action) },
  reopen: byRetry,
  addExpense: inExpenseForm,
  editExpense: inExpenseForm,
  deleteExpense: {
    hasForm: false,
    start: ({ payload }, { save }) => save(deleteExpense(payload.id)),
  },
  settle: { hasForm: true, start: (_, { navigation }) => navigation.navigate('Settlement') },
  receive: byRetry,
  createShipment: {
    hasForm: true,
    start: ({ payload: { id } }, { navigation }) => navigation.navigate('CreateShipment', { id }),
  },
  closeBatch: {
    hasForm: true,
    start: ({ payload: { id } }, { navigation }) => navigation.navigate('Batch', { id }),
  },
};

export const correctionOf = <K extends Kind>({ kind }: Intent<K>): Correction<K> =>
  CORRECTIONS[kind];
