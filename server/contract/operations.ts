import type { Operation } from '../../src/utils/api/endpoints';
import { UNDO_WAIT_MS } from '../../src/utils/domain/queue/retry';
import { NUMBER_LIMIT } from '../../src/utils/domain/tracking';
import { LINE_LIMIT } from '../../src/utils/domain/warehouse/shipmentForm';
import { ADDITIONS } from './additions';

// The rules that a schema cannot state. With the schemas they make docs/openapi.json.

/** By status. Each text starts with the code that its example shows. */
export type Errors = Record<number, string>;

export interface OperationText {
  summary: string;
  /** Absent from a route that is itself optional. */
  required?: string;
  optional?: string;
  errors?: Errors;
  optionalErrors?: Errors;
}

export const SHARED_ERRORS: Errors = {
  401: '`unauthorised`: the token is missing or has expired. The app asks for a new sign-in and keeps its queue.',
  403: '`account_disabled`, which ends the session as a 401 does. Optional: `forbidden` for the wrong role.',
};

export const OPTIONAL_SHARED_ERRORS: Errors = {
  429: '`unavailable`, also as a 503. The app tries again later.',
};

export const WRITE_ERRORS: Errors = {
  422: '`invalid`: the app flags the write and does not repeat it by itself. A `message` should start with the field at fault.',
};

export const OPTIONAL_WRITE_ERRORS: Errors = { 413: '`too_large`: the body is over 1 MB.' };

const NO_DAY = "`not_found`: the day is unknown, or another courier's.";
const EXPENSE_ERRORS = {
  errors: {
    404: "`not_found`: the day is unknown, or the day or the expense is another courier's.",
  },
  optionalErrors: {
    409: `\`day_closed\`: the day is already settled. ${ADDITIONS.dayClosed.buys}`,
  },
};

export const OPERATIONS: Record<Operation, OperationText> = {
  signIn: {
    summary: 'Sign in',
    required: "The user's `id` and `companyId` never change: the phone keeps its queue under them.",
    optional:
      'Ignore case and surrounding spaces in the company code and the email, since phone keyboards add them.',
    errors: {
      401: '`wrong_credentials`',
      403: '`account_disabled`, only after the right password.',
      ...WRITE_ERRORS,
    },
    optionalErrors: OPTIONAL_WRITE_ERRORS,
  },
  listShipments: {
    summary: "The courier's route",
    required: "All of the courier's shipments that are `assigned` or `out_for_delivery`.",
    optional: `Also list those that are still the courier's and got an outcome during the unclosed day, even past midnight or once the warehouse has received them. ${ADDITIONS.finishedStops.buys}`,
    optionalErrors: { 422: '`invalid`: `scope` is not `today`.' },
  },
  findShipment: {
    summary: 'Look up a shipment',
    required: "Any shipment of the user's company.",
    optional: 'Normalise the number, as under "Tracking numbers".',
    errors: { 404: "`not_found`: unknown, or another company's." },
  },
  currentDay: {
    summary: "The courier's day",
    required: 'The open `WorkDay`. With none, answer null, 204 or 404.',
    optional: `Answer with \`CurrentDay\`: the unclosed day, else the latest, with all its events and expenses under the ids that they were sent with, except the events that were reopened. It must reflect every write that the platform has answered. ${ADDITIONS.dayWork.buys}

\`refused\` lists the courier's deliveries with cash that got a 409 \`reassigned\` or \`finalised\`, each \`id\` once, on whichever day is current. Remove a delivery from the list when it is accepted after all, when it is reopened, when a later delivery names it in \`replacesEventIds\` (even one that you refuse, or that has no cash), or when its cash is settled. Its cash is settled once its \`paidBefore\` plus \`codCollected\` is at most the sum, for that shipment and courier, of the accepted deliveries' \`codCollected\` and all settlements' \`unacceptedCash\`. ${ADDITIONS.refusedCash.buys}

\`reopened\` lists this courier's reopenings of the last 7 days, on whichever day is current, each with its \`event\` as that was first stored. The event keeps its \`syncedAt\`, and has none if it had been refused. A platform that offers \`reopenings\` must list them: the app resends a reopening that is missing here.`,
    errors: { 404: '`not_found`: there is no open day. The app does not treat this as an error.' },
  },
  listPayouts: {
    summary: "A day's payouts",
    required: 'The office sets them. They reduce the cash to hand over.',
    errors: { 404: NO_DAY },
    optionalErrors: { 422: '`invalid`: `workDayId` is missing.' },
  },
  listSettlements: {
    summary: "The courier's recent settlements",
    optional: `Those of the last 35 days, oldest first, with their present \`state\` and their \`unacceptedCash\`. The app asks only if the current day's \`offers\` has \`settlements\`. ${ADDITIONS.settlements.buys}`,
  },
  openDay: {
    summary: 'Start the shift',
    required:
      "Creates the day and moves the courier's `assigned` shipments to `out_for_delivery`. If a day is already open, succeed and do nothing. The day may take the app's `id` or one of the platform's own, which the app learns from this answer or from the current day.",
    optional:
      'If a day is already open, accept this `id` as an alias of that day in every `workDayId`. Version 0.2.0 of the app needs that. Let a new day have the date of a closed one, so that a courier can work a second shift.',
    optionalErrors: { 404: "`not_found`: the id names another courier's day." },
  },
  recordOutcome: {
    summary: 'Record an outcome',
    required: `Stores the event and sets the shipment's status and \`codCollected\`. Only \`delivered\` has cash, and an absent \`codCollected\` is 0.00.

The app holds an outcome for ${UNDO_WAIT_MS / 1000} s after Save, so that the courier can undo it. One that is undone is never sent.`,
    optional: `Check what the app checks, so that no other client can break these rules:

- \`failed\` needs a \`reason\` and a \`photoUrl\`. The reason \`other\` needs a \`note\`.
- An amount other than the one due needs a \`note\`. If the office changed the amount, the earlier amount needs no note either, since the phone may have been offline.
- An exchange is \`delivered\` only with \`exchangeTakenBack: true\`. The app sends that for a collected return too. Do not require it there, since versions before 0.4.0 leave it out.
- \`courierId\` is the signed-in user.`,
    errors: {
      404: "`not_found`: the day is not this courier's, or the shipment is not this company's.",
      409: "`reassigned` (not this courier's) or else `finalised` (already has an outcome), both with `shipment`. Optional, after those: `day_closed`.",
    },
  },
  reopen: {
    summary: 'Reopen an outcome',
    optional: `Withdraws an event while its day is open. Keep both records. ${ADDITIONS.reopenings.buys}

The app offers Reopen only if the current day's \`offers\` has \`reopenings\`, and only for a finished shipment that is still on the route. So a platform that announces it answers with \`CurrentDay\`, keeps finished shipments on the route, and follows all of these rules:

- The event leaves its day's \`events\` and its takings, whatever \`cashHeld\` says, and is listed in \`reopened\`. Cash that the courier still holds is sent with the shipment's next delivery, or else in the settlement's \`unacceptedCash\`.
- The shipment is \`out_for_delivery\` again, with the \`codCollected\` that it had before the event, a new \`updatedAt\` and the same \`attemptCount\`.
- A second reopening of one event, under whichever \`id\`, changes nothing and answers with the first. Check this before any 409.
- A repeat of the event succeeds, and the event stays withdrawn.
- An event that is listed in \`refused\` can be reopened too, with no 409. It moves to \`reopened\`, and the shipment does not change.
- If the event had cash and \`cashHeld\` is false, all of this courier's entries for that shipment leave \`refused\`. Otherwise those leave it whose \`paidBefore\` plus \`codCollected\` is no higher than the event's.
- The reason \`other\` needs a \`note\`, and \`shipmentId\` is the event's.

A 404 tells the app that there was nothing to withdraw. After any other refusal the event counts again, with its cash, and the courier is told.`,
    optionalErrors: {
      404: '`not_found`: the platform has no such event of this courier, so there is nothing to withdraw.',
      409: '`reassigned`, or else `finalised` (received, sent out again, given a later outcome or finalised by the office), both with `shipment`. After those: `day_closed`.',
    },
  },
  addExpense: {
    summary: 'Add an expense',
    required: "Stores the expense under the app's `id`.",
    ...EXPENSE_ERRORS,
  },
  editExpense: {
    summary: 'Edit an expense',
    required: 'Replaces the whole expense. An unknown `id` is either created or a 404.',
    ...EXPENSE_ERRORS,
  },
  deleteExpense: {
    summary: 'Delete an expense',
    required: 'Deletes the expense. An unknown `id` is either a success or a 404.',
    ...EXPENSE_ERRORS,
  },
  settle: {
    summary: 'Settle and close the day',
    required:
      "Closes the day. `takings` is the sum of `codCollected` over the day's delivered events, without any that were reopened. `cashToHandOver` is takings less expenses less payouts, and not below 0.00. The settlement is `submitted` until the office confirms it. A platform that settles with other sums answers with all four, and the app shows them beside the courier's.",
    optional:
      'Store `unacceptedCash` as sent and show it to the office, since the courier hands that cash over too. Do not add it to any sum, and never refuse a settlement because of it.',
    errors: { 404: NO_DAY },
    optionalErrors: {
      409: `\`totals_changed\`: the platform's own sums differ. ${ADDITIONS.totalsChanged.buys} \`day_closed\`: the day is already closed.`,
    },
  },
  uploadPhoto: {
    summary: 'Upload a photo',
    required:
      'Takes a JPEG and answers with its `url`. It is sent before the event or the expense that names it.',
    optional: `Answer a repeated key with the same \`url\`. ${ADDITIONS.photoKey.buys}`,
    optionalErrors: { 413: '`too_large`: the photo is over 10 MB.' },
  },
  receive: {
    summary: 'Receive a shipment',
    required:
      'Moves a shipment that is `created` or `returned_to_warehouse` to `in_warehouse`. One that is already there succeeds unchanged.',
    optional: `Answer with the shipment. ${ADDITIONS.shipmentInAnswer.buys}

- Receive a \`failed\` shipment too, and remember its attempt: the next assignment still raises \`attemptCount\`.
- Change only \`status\` and \`updatedAt\`. The shipment keeps its \`courierId\`, and so stays on the route of a courier whose day is open.
- Remember when each shipment last became \`assigned\` or \`out_for_delivery\`. Subtract \`Scan-Age-Ms\` from your own clock to get the time of the scan. If the scan is the earlier of the two, and the shipment is not \`in_warehouse\`, refuse with \`stale_scan\` before any other rule of status. ${ADDITIONS.scanAge.buys}`,
    errors: {
      404: "`not_found`: the number is unknown, or another company's.",
      422: `\`invalid\`: \`trackingNumber\` is blank or over ${NUMBER_LIMIT} characters once normalised, or the request is malformed.`,
    },
    optionalErrors: {
      409: `\`not_receivable\`, with \`shipment\`: it is \`assigned\`, \`out_for_delivery\` or \`delivered\`. ${ADDITIONS.notReceivable.buys} The app shows a delivered return or exchange as a take-back. \`stale_scan\`, with \`shipment\`: it went out after the scan was made.`,
    },
  },
  createShipment: {
    summary: 'Create a shipment',
    required:
      'Creates a shipment that is `standard` and `created`, with no courier and an `attemptCount` of 0. Without a `trackingNumber`, or with a blank one, issue a number that the company does not have. A `codAmount` of 0.00 means that there is nothing to collect.',
    optional: `Answer with the shipment. For a repeated \`id\`, answer with its current state. ${ADDITIONS.shipmentInAnswer.buys}

Check what the app checks, so that no other client can break these rules:

- \`recipientName\` and \`address\` are not blank. They and \`senderName\` are stored as one trimmed line of at most ${LINE_LIMIT} characters.
- \`recipientPhone\` is a valid number, Montenegrin unless it names another country, and is stored as E.164. If the label has further numbers or a remark, the app sends them in this field too, as in \`+38267123456, +38269654321\` or \`+38267123456 posle 16h\`. Store all of it, or refuse it with a 422. Never keep only the first.
- \`city\` is a municipality or a town of Montenegro, in either script and with or without diacritics, and is stored in its proper spelling. The app moves a village or a neighbourhood to the end of the address.`,
    errors: {
      422: "`invalid`: a `message` should start with the field at fault. Name `id` if the platform cannot use the id, as when another company's shipment has it. Never overwrite or return that shipment.",
    },
    optionalErrors: {
      409: `\`duplicate\`: the company has another shipment of this number. Another company's number is no conflict. ${ADDITIONS.duplicate.buys}`,
    },
  },
  listBatches: {
    summary: 'The open intake batches',
    required:
      "The company's open batches, oldest first. The office opens a batch with the numbers that it expects, each once. They need not be shipments yet. The phone keeps its scans until it closes the batch.",
    optionalErrors: { 422: '`invalid`: `state` is not `open`.' },
  },
  findBatch: {
    summary: 'Read an intake batch',
    optional: `The batch, open or closed. The app asks only about a batch that it has closed, and only if closing answered with the batch. It asks at each refresh for a day, while parcels are missing. ${ADDITIONS.findBatch.buys}`,
    errors: { 404: "`not_found`: the batch is unknown, or another company's." },
  },
  closeBatch: {
    summary: 'Close an intake batch',
    required:
      "Stores the scanned numbers and the note, and closes the batch. The list may be empty, and may hold numbers that are not expected or not known. Missing is expected less scanned, and extra is scanned less expected. No shipment's status changes: the app has sent `POST /warehouse/receive` for each scanned number first.",
    optional: `Answer with the batch. ${ADDITIONS.batchInAnswer.buys}

Let a closed batch be closed again, so that two operators can count one: merge the lists, and join the trimmed notes with a newline, skipping blank and repeated notes. The joined note may be longer than a single one.`,
    errors: {
      404: "`not_found`: the batch is unknown, or another company's.",
      422: `\`invalid\`: a number is blank or over ${NUMBER_LIMIT} characters once normalised, or the request is malformed. A \`message\` should start with the field, such as \`scannedTrackingNumbers.3\`.`,
    },
  },
};
