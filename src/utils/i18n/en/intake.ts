import { count } from './count';

const parcels = (n: number) => count(n, 'parcel', 'parcels');

export const intake = {
  title: 'Intake control',
  openBatches: 'Open batches',
  progress: (scanned: number, expected: number) => `${expected} expected, ${scanned} scanned`,
  loading: 'Loading the batches…',
  notLoadedTitle: 'The batches did not load',
  emptyTitle: 'No open batches',
  emptyBody: 'They appear here when the office announces them.',
  batch: (id: string) => `Batch ${id}`,
  numbers: 'Numbers to show',
  counts: { expected: 'Expected', scanned: 'Scanned', missing: 'Missing', extra: 'Extra' },
  none: {
    expected: 'This batch expects no parcels',
    scanned: 'Nothing scanned yet',
    missing: 'Nothing is missing',
    extra: 'No extra parcels',
  },
  counted: 'Counted',
  notExpected: 'Extra: not in this batch',
  remove: (number: string) => `Remove ${number}`,
  removed: (number: string) => `Removed: ${number}`,
  close: 'Close batch',
  closeBody: 'Its scans cannot be changed afterwards.',
  closed: 'Closed',
  gaps: (missing: number, extra: number) => `${missing} missing, ${extra} extra`,
  unclosed: (n: number) =>
    `${count(n, 'batch is', 'batches are')} not closed. Your scans stay on this phone, and the office gets none of them before closing.`,
  closedHere: 'Closed on this phone. The office does not have it yet.',
  closedElsewhere: 'Closed without your scans',
  closedElsewhereBody:
    'This batch was closed without your scans. Close it too, and they are added.',
  ownCount: 'Counted on this phone',
  officeCount: "The office's count",
  sharedBody: 'If a colleague counts this batch too, the office adds their scans.',
  receives: (n: number) =>
    n > 0 ? `Closing receives ${parcels(n)}.` : 'Closing receives no parcels.',
  receivedBefore: (n: number) => `The earlier closing has already sent ${parcels(n)}.`,
  closedReceiving: (n: number) =>
    n > 0 ? `Batch closed. Receiving ${parcels(n)}` : 'Batch closed',
  receivesFirst: (n: number) => `It follows ${parcels(n)} still to be received.`,
  results: 'Closed in the last day',
  result: {
    whole: 'Closed, and nothing is missing.',
    soFar: 'Closed. A colleague who is still counting may yet add the missing parcels.',
    own: 'Closed. If a colleague counted too, ask the office what is missing.',
  },
  notReceived: (n: number) => `${n} not received`,
  flaggedInReceive: (n: number) => `${count(n, 'parcel was', 'parcels were')} not received.`,
  whichParcel:
    'A new shipment had this number before it was corrected. If the scan was of that parcel, discard it. If it was of another parcel, tap Retry.',
  someFlagged: (id: string) => `Batch ${id} has flagged parcels. See Receive.`,
};
