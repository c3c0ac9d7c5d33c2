import type { van as english } from '../en/van';
import { count } from './count';

export const van: typeof english = {
  van: {
    title: 'Provjera utovara',
    offer: 'Skenirajte dok tovarite',
    counts: { found: 'Utovareno', missing: 'Nedostaje', extra: 'Nije moje' },
    none: {
      found: 'Još ništa nije skenirano',
      missing: 'Ništa ne nedostaje',
      extra: 'Nema tuđih pošiljaka',
    },
    lastLoaded: 'Sve je utovareno',
    loaded: (loaded, all) => `Utovareno ${loaded} od ${all}`,
    missing: (n) => `nedostaje ${n}`,
    notMine: (n) => count(n, 'tuđa', 'tuđe', 'tuđih'),
    recordedAs: (status) => `Upisano: ${status}`,
    lookUp: 'Potraži',
    restart: 'Počni iznova',
    again: 'Iznova',
    restartTitle: 'Početi provjeru iznova?',
    restartBody: (n) =>
      `Brišete ${count(n, 'skeniranje', 'skeniranja', 'skeniranja')}. Vaše pošiljke ostaju kakve jesu.`,
  },
  goodsBack: {
    title: (n) => `Nazad u magacin (${n})`,
    reminder: (n) => `${count(n, 'stavka ide', 'stavke idu', 'stavki ide')} nazad u magacin.`,
    withdrawn: 'Povukla kancelarija',
    takenBack: 'Preuzeto',
  },
};
