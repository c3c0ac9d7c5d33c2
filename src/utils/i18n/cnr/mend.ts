import type { mend as english } from '../en/mend';
import { count } from './count';

export const mend: typeof english = {
  undoAll: (n) => `Poništi za ${count(n, 'pošiljku', 'pošiljke', 'pošiljaka')}`,
  savedTogether: (parcels) => `Sačuvano zajedno: ${parcels}`,
  undoIsOver: 'Kasno je za poništavanje.',
  awaitsUndo: 'Čeka nekoliko sekundi, da bi se moglo poništiti.',
  askOffice: 'Za izmjenu ovog ishoda javite se kancelariji.',
  reopen: 'Otvori ponovo',
  withdraws: (outcome) => `Povlači se: ${outcome}`,
  why: 'Zašto?',
  reason: {
    wrong_parcel: 'Upisano na pogrešnu pošiljku',
    wrong_outcome: 'Pogrešan ishod',
    wrong_amount: 'Pogrešan iznos',
    recipient_came: 'Primalac se pojavio',
    other: 'Drugo',
  },
  cashQuestion: (money) => `Imate li ${money} plaćenih baš za ovu pošiljku?`,
  cashMissing: 'Izaberite Ne ili Da.',
  held: (money, name) => ({
    label: `Da, tačno ${money} od primaoca ${name}`,
    detail: 'Ostaje u vašem novcu i ne naplaćuje se ponovo.',
  }),
  notHeld: (money) => ({
    label: 'Ne, nije uzeto ili je vraćeno',
    detail: `${money} se skida s vašeg novca. Pošiljka se ponovo naplaćuje.`,
  }),
  ofAnotherParcel: (money) => ({
    label: 'Ne, ova nije plaćena',
    detail: `${money} se skida s vašeg novca, a ovu tek treba naplatiti. Novac za drugu pošiljku upišite na nju.`,
  }),
  anotherAmount: (money) => ({
    label: 'Ne, naplaćen je drugi iznos',
    detail: `${money} se skida s vašeg novca. Zatim ponovo sačuvajte „Uručeno“ s pravim iznosom.`,
  }),
  confirm: 'Povuci ishod',
  obstacle: {
    reopenedElsewhere: 'Ovaj ishod je već povučen na drugom telefonu.',
    dayNotOpen: 'Dan više nije otvoren, pa ovaj ishod ostaje.',
    changed: 'Pošiljka je u međuvremenu izmijenjena, pa se ovaj ishod ne može povući.',
  },
  reopened: 'Ponovo otvoreno',
  reopenedAt: (time) => `Ponovo otvoreno, ${time}`,
  next: {
    outcome: 'Sačuvajte pravi ishod kad ga budete imali.',
    otherParcel: 'Ako već nijeste, upišite ishod na pravu pošiljku.',
    amount: 'Ne naplaćujte dvaput. Sačuvajte „Uručeno“ s iznosom koji ste stvarno uzeli.',
  },
  notReopened: 'Nije ponovo otvoreno',
  stands: (outcome) => `Vaš ishod ostaje upisan: ${outcome}.`,
  cashCounts: 'Taj novac se računa kao naplaćen.',
  movedOn: 'Magacin je primio ovu pošiljku ili joj je kancelarija promijenila status.',
  discard: (outcome) => `Pošiljka se ne otvara ponovo. Ostaje ono što ste upisali: ${outcome}.`,
  discardBeforeNext: 'Kancelarija će odbiti ishod koji ste sačuvali poslije ovoga.',
  reopenedSince: 'U međuvremenu povučeno. Kancelarija dobija oba zapisa.',
  story: {
    title: 'Upisano, pa povučeno',
    withdrawn: 'Povučeni ishod',
    why: 'Zašto je povučen',
    cash: 'Novac',
    held: 'Zadržan, ne naplaćuje se ponovo',
    notHeld: 'Skinut s vašeg novca',
    sent: 'Poslato kancelariji',
    elsewhere: 'Na drugom telefonu',
  },
  kept: 'Zadržano uz povučen ishod',
};
