export const lookup = {
  title: 'Find a shipment',
  loading: 'Looking it up…',
  notLoaded: 'The shipment did not load',
  unknownTitle: 'Unknown number',
  asOf: (time: string) => `As this phone knew it at ${time}.`,
  checking: 'Checking for changes…',
  notTakenIn: 'Only looked up. Go back to scan it in.',
  scanAgain: 'Scan it again once its courier has synced, or ask the office.',
};
