import { count } from './count';

export const changes = {
  title: 'Changes',
  count: (n: number) => `${count(n, 'change', 'changes')} in your day`,
  none: 'You have seen every change',
  routeChanged: 'The office changed your route.',
  expensesChanged: 'Your expenses have changed.',
  amounts: (was: string, now: string) => `from ${was} to ${now}`,
  refusals: (n: number) => `The office refused ${n} of your actions.`,
  viewRefusals: 'See why',
  kind: {
    added: 'Added by the office',
    removed: 'Removed by the office',
    sentOutAgain: 'Sent out again',
    refused: 'Your outcome was refused',
    overruled: 'Your outcome was overruled',
    amount: 'COD changed',
    address: 'Address changed',
    phone: 'Phone changed',
    instruction: 'Instruction changed',
    expenseAdded: 'Expense added elsewhere',
    expenseChanged: 'Expense changed elsewhere',
    expenseRemoved: 'The office no longer has this expense',
    expenseSettled: 'Not changed: this expense was already settled',
    expenseLapsed: 'Its day was closed unsettled. Add this expense again',
  },
};
