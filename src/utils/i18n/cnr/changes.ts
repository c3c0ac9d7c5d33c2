import type { changes as english } from '../en/changes';
import { count } from './count';

export const changes: typeof english = {
  title: 'Izmjene',
  count: (n) => `${count(n, 'izmjena', 'izmjene', 'izmjena')} u vašem danu`,
  none: 'Vidjeli ste sve izmjene',
  routeChanged: 'Kancelarija je izmijenila vašu rutu.',
  expensesChanged: 'Vaši troškovi su se promijenili.',
  amounts: (was, now) => `sa ${was} na ${now}`,
  refusals: (n) =>
    `Kancelarija je odbila ${count(n, 'vašu radnju', 'vaše radnje', 'vaših radnji')}.`,
  viewRefusals: 'Vidi zašto',
  kind: {
    added: 'Dodala kancelarija',
    removed: 'Uklonila kancelarija',
    sentOutAgain: 'Ponovo na dostavi',
    refused: 'Vaš ishod je odbijen',
    overruled: 'Vaš ishod je poništen',
    reopened: 'Ponovo otvoreno na drugom telefonu',
    reopenRefused: 'Nije ponovo otvoreno: ishod i otkupnina ostaju. Javite se kancelariji',
    amount: 'Otkupnina je promijenjena',
    address: 'Adresa je promijenjena',
    phone: 'Telefon je promijenjen',
    instruction: 'Uputstvo je promijenjeno',
    expenseAdded: 'Trošak je dodat na drugom mjestu',
    expenseChanged: 'Trošak je izmijenjen na drugom mjestu',
    expenseRemoved: 'Kancelarija više nema ovaj trošak',
    expenseSettled: 'Nije izmijenjeno: trošak je već razdužen',
    expenseLapsed: 'Dan je zatvoren bez razduženja. Dodajte ovaj trošak ponovo',
  },
};
