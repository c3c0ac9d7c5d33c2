import type { intake as english } from '../en/intake';
import { count } from './count';

const parcels = (n: number) => count(n, 'pošiljka', 'pošiljke', 'pošiljaka');

export const intake: typeof english = {
  title: 'Kontrola prijema',
  openBatches: 'Otvorene ture',
  progress: (scanned, expected) => `Očekivano ${expected}, skenirano ${scanned}`,
  loading: 'Učitavanje tura…',
  notLoadedTitle: 'Ture nijesu učitane',
  emptyTitle: 'Nema otvorenih tura',
  emptyBody: 'Pojaviće se ovdje kada ih kancelarija najavi.',
  batch: (id) => `Tura ${id}`,
  numbers: 'Prikazani brojevi',
  counts: { expected: 'Očekivano', scanned: 'Skenirano', missing: 'Nedostaje', extra: 'Višak' },
  none: {
    expected: 'U ovoj turi se ne očekuju pošiljke',
    scanned: 'Još ništa nije skenirano',
    missing: 'Ništa ne nedostaje',
    extra: 'Nema viška',
  },
  counted: 'Izbrojano',
  notExpected: 'Višak: nije u ovoj turi',
  remove: (number) => `Ukloni ${number}`,
  removed: (number) => `Uklonjeno: ${number}`,
  close: 'Zatvori turu',
  closeBody: 'Poslije toga se skeniranja ne mogu mijenjati.',
  closed: 'Zatvorena',
  gaps: (missing, extra) => `nedostaje ${missing}, višak ${extra}`,
  unclosed: (n) =>
    `${count(n, 'tura nije zatvorena', 'ture nijesu zatvorene', 'tura nije zatvoreno')}. Vaša skeniranja ostaju na ovom telefonu i kancelarija ih neće dobiti prije zatvaranja.`,
  closedHere: 'Zatvorena je na ovom telefonu. Još nije poslata kancelariji.',
  closedElsewhere: 'Zatvorena bez vaših skeniranja',
  closedElsewhereBody:
    'Ova tura je zatvorena bez vaših skeniranja. Zatvorite je i vi da se i ona dodaju.',
  ownCount: 'Izbrojano na ovom telefonu',
  officeCount: 'Stanje u kancelariji',
  sharedBody: 'Ako i kolega broji ovu turu, kancelarija dodaje i ta skeniranja.',
  receives: (n) =>
    n > 0
      ? `Zatvaranjem ide na prijem: ${parcels(n)}.`
      : 'Zatvaranjem se ne prima nijedna pošiljka.',
  receivedBefore: (n) => `Već poslato ranijim zatvaranjem: ${parcels(n)}.`,
  closedReceiving: (n) =>
    n > 0 ? `Tura je zatvorena. Na prijem: ${parcels(n)}` : 'Tura je zatvorena',
  receivesFirst: (n) => `Prije toga na prijem: ${parcels(n)}.`,
  results: 'Zatvorene u posljednja 24 sata',
  result: {
    whole: 'Zatvorena je i ništa ne nedostaje.',
    soFar: 'Zatvorena je. Kolega koji još broji može dodati pošiljke koje nedostaju.',
    own: 'Zatvorena je. Ako je brojao i kolega, pitajte kancelariju šta nedostaje.',
  },
  notReceived: (n) => `Nije primljeno: ${n}`,
  flaggedInReceive: (n) => `Nije primljeno: ${parcels(n)}.`,
  whichParcel:
    'Nova pošiljka je prije ispravke imala ovaj broj. Ako je skenirana ta pošiljka, odbacite skeniranje. Ako je skenirana druga, dodirnite Ponovi.',
  someFlagged: (id) => `Tura ${id} ima spornih pošiljaka. Pogledajte Prijem.`,
};
