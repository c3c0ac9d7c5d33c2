import type { Messages } from '../en';

export const draft: Messages['draft'] = {
  restored: (time) => `Vraćen unos od ${time}.`,
  day: {
    same: 'Nije sačuvan.',
    ended: 'Taj dan je završen, pa se ne može sačuvati. Javite kancelariji.',
    another: 'Taj dan je završen. Ako ga sačuvate, ulazi u dan koji je sada otvoren.',
  },
};
