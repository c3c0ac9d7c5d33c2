export const contact = {
  navigate: 'Navigate',
  callNumber: (number: string) => `Call ${number}`,
  sendTo: 'Send to',
  arriving: 'Arriving soon',
  notFound: 'Could not find you',
  emptyMessage: 'Empty message',
  /** For the recipient. Each must fit one SMS. */
  texts: {
    arriving: 'Hello, this is your courier. I will be with you soon.',
    haveReady: (money: string) => `Please have ${money} ready.`,
    notFound:
      'Hello, this is your courier. I could not find you at your address. Please call me on this number.',
  },
};
