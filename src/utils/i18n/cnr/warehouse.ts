import type { warehouse as english } from '../en/warehouse';
import { count } from './count';

export const warehouse: typeof english = {
  warehouse: {
    title: 'Magacin',
    receiveHint: 'Skenirajte pristigle pošiljke',
    createHint: 'Fotografišite adresnicu',
    intakeHint: 'Uporedite turu sa spiskom',
    created: 'Kreirane, još nijesu primljene',
    createdHere: 'Kreirane na ovom telefonu',
    receivedToday: 'Primljeno danas',
    unsent: 'Neposlato',
    openBatches: (n) =>
      n > 0 ? count(n, 'otvorena tura', 'otvorene ture', 'otvorenih tura') : 'Nema otvorenih tura',
    found: (found, expected) => `${found} od ${expected}`,
    extra: (n) => `višak ${n}`,
    add: 'Dodaj',
    notSaved: 'Nije sačuvano. Skenirajte ponovo.',
  },
  receive: {
    title: 'Prijem',
    list: 'Spisak prijema',
    counts: { all: 'Sve', received: 'Primljeno', pending: 'Čeka', flagged: 'Sporno' },
    received: (n) => count(n, 'primljena', 'primljene', 'primljenih'),
    flagged: (n) => count(n, 'sporna', 'sporne', 'spornih'),
    accepted: 'Prihvaćeno',
    unknown: 'Nepoznata',
    unknownCode: 'Nepoznat kod',
    refused: 'Nije primljena',
    outdated: 'Nije primljena: izašla je poslije ovog skeniranja',
    scanIfBack: 'Ako je pošiljka sada ovdje, skenirajte je ponovo.',
    takeBack: 'Preuzeto od primaoca',
    held: 'Nije primljena: provjerite njeno kreiranje',
    refusedAs: (status) => `Nije primljena (${status})`,
    numberPending: 'Čeka se broj',
    numberUntold: 'Broj zatražite od kancelarije',
    create: 'Kreiraj',
    emptyTitle: 'Još ništa nije skenirano',
    emptyBody: 'Pokazujte kameri jednu po jednu pošiljku. Radi i bez interneta.',
    noneOfThese: 'Na spisku nema takvih pošiljaka',
    clear: 'Isprazni spisak',
    clearTitle: 'Započeti novi spisak?',
    clearBody: 'Pošiljke ostaju kakve jesu. Ono što još nije poslato ostaje na spisku.',
    clearFlagged: (n) =>
      `Sa spiska se uklanja i ono što nije primljeno: ${count(n, 'sporna pošiljka', 'sporne pošiljke', 'spornih pošiljaka')}.`,
    clearCreated: (n) =>
      `${count(n, 'kreirana pošiljka još nije primljena', 'kreirane pošiljke još nijesu primljene', 'kreiranih pošiljaka još nije primljeno')}. Zapišite svaki broj kojeg nema na paketu.`,
  },
};
