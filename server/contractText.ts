import type { Operation } from '../src/utils/api/endpoints';

// The rules that a schema cannot state. With the schemas they make docs/openapi.json.

export const OVERVIEW = `What a delivery platform offers so that the Uručeno app can run on it.

**Format.** Amounts are euros as two-decimal strings, times are ISO 8601 in UTC, and lists are plain arrays. An optional field may be absent or null. The app ignores fields that it does not know, and acts on an error's status and \`code\`. Send \`Cache-Control: no-store\`.

**Access.** Every route but sign-in takes a bearer token and is for couriers. Enforce company, role and ownership on each, media included. Another company's records, and another courier's day or expense, are a 404.

**Idempotency.** Phones queue writes offline and repeat them until they hear an answer. Every write carries \`Idempotency-Key\`, scoped by user, method and path. Look at the key after the token and before any other rule, and repeat the first successful answer. Remember only successes. Keys never expire: a queue can outlast a weekend.

**Faults.** The app waits 15 s for an answer, and 120 s for an upload. It sends a write again after no answer, 408, 429, any 5xx, or a success without the documented body. Any other refusal tells it that the write was not applied.

**Statuses.** The office moves a shipment to \`assigned\`, or straight to \`out_for_delivery\` if the courier's day is open. Assigning one whose last attempt failed raises \`attemptCount\` by one. A shipment left \`out_for_delivery\` when the day closes stays with the courier.`;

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
      'The courier\'s shipments that are `assigned` or `out_for_delivery`, and those that are still the courier\'s and got an outcome during the unclosed day. "Today" is that day, also past midnight.',
    errors: { 422: '`invalid`: `scope` is not `today`.' },
  },
  findShipment: {
    summary: 'Look up a shipment',
    description:
      "Any shipment of the courier's company. Case, spaces, hyphens, control characters and a scanner's symbology prefix (such as `]C1`) do not matter in the number.",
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
};
