export const draft = {
  restored: (time: string) => `Restored from ${time}.`,
  day: {
    same: 'Not saved yet.',
    ended: 'Its day has ended, so it cannot be saved. Tell the office.',
    another: 'Its day has ended. Saving adds it to the day that is open now.',
  },
};
