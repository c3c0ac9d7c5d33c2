import type { Operation } from '../src/utils/api/endpoints';
import { LINE_LIMIT } from '../src/utils/domain/warehouse/shipmentForm';
import { NUMBER_LIMIT } from '../src/utils/domain/tracking';

// The rules that a schema cannot state. With the schemas they make docs/openapi.json.

export const OVERVIEW = `What a delivery platform offers so that the Uručeno app can run on it.

**Format.** Amounts are euros as two-decimal strings, times are ISO 8601 in UTC, and lists are plain arrays. An optional field may be absent or null. The app ignores fields that it does not know, and acts on an error's status and \`code\`. Send \`Cache-Control: no-store\`.

**Access.** Every route but sign-in takes a bearer token, and says whether it is for couriers, for warehouse operators or for both. Enforce company, role and ownership on each, media included. Another company's records, and another courier's day or expense, are a 404.

**Idempotency.** Phones queue writes offline and repeat them until they hear an answer. Every write carries \`Idempotency-Key\`, scoped by user, method and path. Look at the key after the token and before any other rule, and repeat the first successful answer. Remember only successes. Keys never expire: a queue can outlast a weekend.

**Faults.** The app waits 15 s for an answer, and 120 s for an upload. It sends a write again after no answer, 408, 429, any 5xx, or a success without the documented body. Any other refusal tells it that the write was not applied.

**Statuses.** The office moves a shipment to \`assigned\`, or straight to \`out_for_delivery\` if the courier's day is open. Assigning one whose last attempt failed raises \`attemptCount\` by one, also if the warehouse received it in between. A shipment left \`out_for_delivery\` when the day closes stays with the courier.

**Tracking numbers.** Any format is allowed, and a number is unique within its company. Normalise each before comparing or storing it: apply Unicode NFKC, write Cyrillic in Latin script, make capitals, remove white space, dashes and control and format characters, then remove a scanner's symbology prefix (\`]\`, a letter, and a letter or a digit). The result has at most ${NUMBER_LIMIT} characters.`;

type Errors = Record<number, string>;

export const SHARED_ERRORS: Errors = {
  401: '`unauthorised`: the token is missing or has expired. The app asks for a new sign-in and keeps its queue.',
  403: '`account_disabled`, which ends the session as a 401 does, or `forbidden` for the wrong role.',
};

export const WRITE_ERRORS: Errors = {
  413: '`too_large`: the body is over 1 MB.',
  422: '`invalid`: the message starts with the name of the field at fault.',
};

const NO_DAY = "`not_found`: the day is unknown, or another courier's.";
const EXPENSE_ERRORS: Errors = {
  404: "`not_found`: the day is unknown, or the day or the expense is another courier's.",
  409: '`day_closed`: the day is already settled.',
};

export const OPERATIONS: Record<
  Operation,
  { summary: string; description: string; errors?: Errors }
> = {
  signIn: {
    summary: 'Sign in',
    description: 'Case and surrounding spaces do not matter in the company code or the email.',
    errors: {
      401: '`wrong_credentials`',
      403: '`account_disabled`, only after the right password.',
      ...WRITE_ERRORS,
    },
  },
  listShipments: {
    summary: "The courier's route",
    description:
      'The courier\'s shipments that are `assigned` or `out_for_delivery`, and those that are still the courier\'s and got an outcome during the unclosed day, also if the warehouse has received them since. "Today" is that day, also past midnight.',
    errors: { 422: '`invalid`: `scope` is not `today`.' },
  },
  findShipment: {
    summary: 'Look up a shipment',
    description:
      "Any shipment of the user's company. Case, spaces, hyphens, control characters and a scanner's symbology prefix (such as `]C1`) do not matter in the number.",
    errors: { 404: "`not_found`: unknown, or another company's." },
  },
  currentDay: {
    summary: "The courier's day",
    description:
      "The unclosed day, else the latest, with all its events and expenses. `workDay` is null if there has been none. A replacement phone rebuilds the day's cash from this, so it must show every write that was already answered.",
  },
  listPayouts: {
    summary: "A day's payouts",
    description: 'The office sets them. They reduce the cash to hand over.',
    errors: { 404: NO_DAY, 422: '`invalid`: `workDayId` is missing.' },
  },
  listSettlements: {
    summary: "The courier's recent settlements",
    description: 'Those of the last 35 days, oldest first.',
  },
  openDay: {
    summary: 'Start the shift',
    description:
      "Creates the day under the app's `id` and moves the courier's `assigned` shipments to `out_for_delivery`. A courier has one unclosed day: if there is one, return it and take this `id` as another name for it wherever a `workDayId` is read. A new day may have the date of a closed one.",
    errors: { 404: "`not_found`: the id names another courier's day." },
  },
  recordOutcome: {
    summary: 'Record an outcome',
    description: `Stores the event and sets the shipment's status and \`codCollected\`.

- \`failed\` needs a \`reason\` and a \`photoUrl\`. The reason \`other\` needs a \`note\`.
- Only \`delivered\` carries cash. An absent \`codCollected\` is 0.00.
- An amount other than the one due needs a \`note\`. An amount that was due before the office changed it needs none, since the phone may have been offline.
- An exchange is \`delivered\` only with \`exchangeTakenBack: true\`.
- \`courierId\` is the signed-in user.`,
    errors: {
      404: "`not_found`: the day is not this courier's, or the shipment is not this company's.",
      409: "In this order: `reassigned` (not this courier's) or `finalised` (already has an outcome), both with `shipment`; `day_closed`.",
    },
  },
  addExpense: {
    summary: 'Add an expense',
    description: "Stores the expense under the app's `id`, replacing the courier's own of that id.",
    errors: EXPENSE_ERRORS,
  },
  editExpense: {
    summary: 'Edit an expense',
    description:
      'Replaces the whole expense. If the id is unknown it is created: the courier may have discarded the first version before it arrived.',
    errors: EXPENSE_ERRORS,
  },
  deleteExpense: {
    summary: 'Delete an expense',
    description:
      'Answers with the deleted expense. If there is none, it still succeeds, with just the `id`. Never answer 204.',
    errors: EXPENSE_ERRORS,
  },
  settle: {
    summary: 'Settle and close the day',
    description:
      "`takings` is the sum of `codCollected` over the day's delivered events. `cashToHandOver` is takings less expenses less payouts, and not below 0.00. `unacceptedCash` enters none of these: store it as sent, show it to the office, and never refuse a settlement over it. Success closes the day. The settlement is `submitted` until the office confirms it.",
    errors: {
      404: NO_DAY,
      409: "`totals_changed`: the platform's own sums differ, and the courier reviews again. `day_closed`: another settlement closed the day.",
    },
  },
  uploadPhoto: {
    summary: 'Upload a photo',
    description: 'A JPEG, sent before the event or the expense that names its `url`.',
    errors: { 413: '`too_large`: the photo is over 10 MB.' },
  },
  receive: {
    summary: 'Receive a shipment',
    description: `Moves a shipment that is \`created\`, \`returned_to_warehouse\` or \`failed\` to \`in_warehouse\`. One that is already there succeeds unchanged.

- Change only \`status\` and \`updatedAt\`. The shipment keeps its \`courierId\`, so it stays on the route of a courier whose day is open, and that day's events and cash stand.
- Remember a failed attempt: the next assignment still raises \`attemptCount\`.`,
    errors: {
      404: "`not_found`: the number is unknown, or another company's.",
      409: '`not_receivable`, with `shipment`: it is `assigned`, `out_for_delivery` or `delivered`. A late scan never rewinds a parcel.',
      422: `\`invalid\`: \`trackingNumber\` is blank or over ${NUMBER_LIMIT} characters once normalised, or the request is malformed. The message starts with the field's name.`,
    },
  },
  createShipment: {
    summary: 'Create a shipment',
    description: `Creates the shipment under the app's \`id\`: \`standard\`, \`created\`, with no courier and an \`attemptCount\` of 0. If the company already has a shipment of this \`id\`, return it as it is now and create nothing.

- Without a \`trackingNumber\`, or with a blank one, issue a number that the company does not have.
- \`recipientName\` and \`address\` are not blank. They and \`senderName\` are stored as one trimmed line of at most ${LINE_LIMIT} characters.
- \`recipientPhone\` is a valid number, Montenegrin unless it names another country, and is stored as E.164.
- \`city\` is a municipality or a town of Montenegro, in either script and with or without diacritics, and is stored in its proper spelling. A village goes in the address.
- A \`codAmount\` of 0.00 means that there is nothing to collect.`,
    errors: {
      409: "`duplicate`: the company has another shipment of this number. Another company's number is no conflict.",
      422: "`invalid`: the message starts with the name of the field at fault. It is `id` if the platform cannot adopt the id, as when it is another company's: never overwrite or return that shipment.",
    },
  },
  listBatches: {
    summary: 'The open intake batches',
    description:
      "The company's open batches, oldest first. The office opens a batch with the numbers that it expects, normalised and each once. They need not be shipments yet. The phone keeps its scans until it closes the batch.",
    errors: { 422: '`invalid`: `state` is not `open`.' },
  },
  closeBatch: {
    summary: 'Close an intake batch',
    description: `Stores the scanned numbers, normalised and each once, and closes the batch. The list may be empty, and may hold numbers that are not expected or not known. Missing is expected less scanned, and extra is scanned less expected. No shipment's status changes.

Two operators may count one batch, so closing a closed batch succeeds: unite the lists, and join the trimmed notes with a newline, leaving out a blank one and one that is already there. The joined note may be longer than a single one.`,
    errors: {
      404: "`not_found`: the batch is unknown, or another company's.",
      422: `\`invalid\`: a number is blank or over ${NUMBER_LIMIT} characters once normalised, or the request is malformed. The message starts with the field's name, such as \`scannedTrackingNumbers.3\`.`,
    },
  },
};
