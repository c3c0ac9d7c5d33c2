export interface Addition {
  what: string;
  buys: string;
}

/** The contract's optional parts. The OpenAPI file and `conform` both list these. */
export const ADDITIONS = {
  dayWork: {
    what: 'The current day comes with its `events`, `expenses` and `settlement`',
    buys: "A second phone shows the day's expenses and notes, and the app sends again what the platform has lost.",
  },
  refusedCash: {
    what: 'The current day lists `refused` deliveries',
    buys: 'A second phone knows of cash that was taken for a refused delivery.',
  },
  settlements: {
    what: '`GET /settlements`, announced in `offers`',
    buys: 'History shows a confirmation that comes after the next shift has begun.',
  },
  reopenings: {
    what: '`POST /reopenings`, announced in `offers`',
    buys: 'A courier withdraws a wrong outcome, or serves a recipient who turns up after a failure, without calling the office.',
  },
  finishedStops: {
    what: "Finished shipments stay on the day's route, with `codCollected`",
    buys: 'A second phone shows the finished stops and their cash.',
  },
  totalsChanged: {
    what: 'A settlement with other sums is refused with 409 `totals_changed`',
    buys: 'The courier sees a late change before the day closes.',
  },
  dayClosed: {
    what: 'Work for a closed day is refused with 409 `day_closed`',
    buys: 'The courier is told why late work does not count.',
  },
  messages: {
    what: 'A refusal has a `message`',
    buys: 'The user sees why something was refused.',
  },
  conditional: {
    what: 'Reads have an `ETag`, and answer `If-None-Match` with 304',
    buys: 'A refresh that changes nothing downloads only headers.',
  },
  gzip: {
    what: 'Reads are compressed with gzip',
    buys: 'A long route uses much less mobile data.',
  },
  noStore: {
    what: 'Answers say `Cache-Control: no-store`',
    buys: "No proxy keeps recipients' data.",
  },
  roles: {
    what: "The other role's routes are refused with 403",
    buys: 'Access does not rest on the app alone.',
  },
  photoKey: {
    what: 'An upload that repeats its `Idempotency-Key` gets the same `url`',
    buys: 'A lost answer leaves no second copy of the photo.',
  },
  shipmentInAnswer: {
    what: 'Receiving and creating answer with the shipment',
    buys: "The operator sees a scanned parcel's recipient and a new parcel's number.",
  },
  labelNumber: {
    what: 'A new shipment keeps the `trackingNumber` that it is sent',
    buys: 'A parcel keeps the label that it came with.',
  },
  duplicate: {
    what: 'A new shipment with a known number is refused with 409 `duplicate`',
    buys: 'The operator is told that the parcel already exists.',
  },
  notReceivable: {
    what: 'Receiving a parcel that is out or delivered is refused with 409 `not_receivable`',
    buys: 'A late scan never moves such a parcel back to the warehouse, and the operator is told.',
  },
  scanAge: {
    what: 'A scan whose `Scan-Age-Ms` dates it before the parcel last went out is refused with 409 `stale_scan`',
    buys: "A morning's scan that arrives in the evening does not receive a parcel that is still in the van.",
  },
  batchInAnswer: {
    what: 'Closing a batch answers with the batch',
    buys: 'Operators who share a batch see the combined count.',
  },
  findBatch: {
    what: '`GET /intake-batches/{id}`',
    buys: 'The operator who closed a shared batch first also sees the combined count.',
  },
} satisfies Record<string, Addition>;

export type AdditionName = keyof typeof ADDITIONS;

const UNACCEPTED_CASH =
  'The office and a second phone learn of cash that is handed over on top of the takings.';

/** By schema, the fields that a platform need not know, and what each buys. */
export const ADDED_FIELDS: Record<string, Record<string, string>> = {
  Shipment: {
    contentsNote: "The shipment's card says what is inside.",
    senderName: 'The sender is kept with the shipment.',
    sequence: "The route follows the office's order instead of the one that the phone suggests.",
  },
  NewShipment: { trackingNumber: ADDITIONS.labelNumber.buys },
  DeliveryEvent: {
    workDayId:
      "A late event is booked to its own day. A platform that ignores it books the event to the courier's unclosed day.",
    paidBefore:
      'The office and a second phone see why less than the amount due was collected. It is not added to the takings.',
    replacesEventIds:
      'A platform that lists `refused` deliveries stops listing an amount that the courier has since lowered.',
  },
  SettlementRequest: { unacceptedCash: UNACCEPTED_CASH },
  Settlement: { unacceptedCash: UNACCEPTED_CASH },
  CurrentDay: {
    events: ADDITIONS.dayWork.buys,
    expenses: 'The app reads `events` and `expenses` only if both are there.',
    settlement: "A second phone shows the day's settlement and its confirmation.",
    refused: ADDITIONS.refusedCash.buys,
    reopened: 'A second phone learns of a reopening, and whether its cash is still held.',
    offers: 'The app uses an optional route only if it is named here.',
  },
  Error: { message: ADDITIONS.messages.buys },
};
