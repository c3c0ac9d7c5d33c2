import type { Messages } from '../en';

export const contact: Messages['contact'] = {
  navigate: 'Navigacija',
  callNumber: (number) => `Pozovi ${number}`,
  sendTo: 'Pošalji na broj',
  arriving: 'Stižem uskoro',
  notFound: 'Nema Vas na adresi',
  emptyMessage: 'Prazna poruka',
  // Worded without č, ć, š, ž and đ, any of which would cut an SMS from 160 characters to 70.
  texts: {
    arriving: 'Dobar dan, ovdje kurir. Uskoro sam kod Vas.',
    haveReady: (money) => `Molim Vas, pripremite ${money}.`,
    notFound:
      'Dobar dan, ovdje kurir. Nijesmo Vas zatekli na adresi. Molim Vas, pozovite me na ovaj broj.',
  },
};
