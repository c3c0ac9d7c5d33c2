import { count } from './count';

export const warehouse = {
  warehouse: {
    title: 'Warehouse',
    receiveHint: 'Scan incoming parcels',
    createHint: 'Photograph a label',
    intakeHint: 'Check a batch against its list',
    created: 'Created, not yet received',
    createdHere: 'Created on this phone',
    receivedToday: 'Received today',
    unsent: 'Unsent',
    openBatches: (n: number) =>
      n > 0 ? count(n, 'open batch', 'open batches') : 'No open batches',
    found: (found: number, expected: number) => `${found} of ${expected}`,
    extra: (n: number) => `${n} extra`,
    add: 'Add',
    notSaved: 'Not saved. Scan it again.',
  },
  receive: {
    title: 'Receive',
    list: 'Running list',
    counts: { all: 'All', received: 'Received', pending: 'Pending', flagged: 'Flagged' },
    received: (n: number) => `${n} received`,
    flagged: (n: number) => `${n} flagged`,
    accepted: 'Accepted',
    unknown: 'Unknown',
    unknownCode: 'Unknown code',
    refused: 'Not received',
    outdated: 'Not received: it went out after this scan',
    scanIfBack: 'If the parcel is here now, scan it again.',
    takeBack: 'Take-back',
    held: 'Not received: its new shipment needs attention',
    refusedAs: (status: string) => `Not received: ${status}`,
    numberPending: 'Number pending',
    numberUntold: 'Ask the office for its number',
    create: 'Create',
    emptyTitle: 'Nothing scanned yet',
    emptyBody: 'Show the camera one parcel after another. It also works without a connection.',
    noneOfThese: 'No such parcels on the list',
    clear: 'Clear list',
    clearTitle: 'Start a new list?',
    clearBody: 'The shipments stay as they are. Whatever is not sent yet stays on the list.',
    clearFlagged: (n: number) =>
      `${count(n, 'flagged parcel was', 'flagged parcels were')} not received, and will leave the list too.`,
    clearCreated: (n: number) =>
      `${count(n, 'shipment that you created is', 'shipments that you created are')} not received yet. Note any number that is not on its parcel.`,
  },
};
