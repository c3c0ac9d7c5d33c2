import type { lookup as english } from '../en/lookup';

export const lookup: typeof english = {
  title: 'Nađi pošiljku',
  loading: 'Traži se…',
  notLoaded: 'Pošiljka nije učitana',
  unknownTitle: 'Nepoznat broj',
  asOf: (time) => `Podaci sa ovog telefona, od ${time}.`,
  checking: 'Provjeravaju se izmjene…',
  notTakenIn: 'Samo je prikazana. Za prijem se vratite nazad.',
  scanAgain: 'Skenirajte je ponovo kada kurir pošalje svoje unose, ili pitajte kancelariju.',
};
