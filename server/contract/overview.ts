import * as limits from '../../src/utils/api/limits';
import { NUMBER_LIMIT } from '../../src/utils/domain/tracking';
import { ADDITIONS } from './additions';

const count = (value: number) => value.toLocaleString('en');
const seconds = (milliseconds: number) => `${milliseconds / 1000} s`;

export const OVERVIEW = `What a delivery platform offers so that the Uručeno app can run on it. \`npm run conform -- URL\` checks a server against it.

## Required and optional

Everything is required unless it is marked **Optional** (\`x-optional\` on a route, field, header or answer). The app works without the optional parts. Ignore request fields that you do not know, as the app ignores yours.

| Optional | What it buys |
| --- | --- |
${Object.values(ADDITIONS)
  .map(({ what, buys }) => `| ${what} | ${buys} |`)
  .join('\n')}

## Accepted formats

The schemas show what the app sends, and the preferred form of an answer. A field that is not required may be absent or null. In an answer the app also reads:

| Value | Also as |
| --- | --- |
| An amount | A number, or a string with any number of decimals. It must be whole cents, and not negative. |
| An id, a tracking number or a text | A whole number |
| A name, phone, address or city | Null, read as empty |
| A coordinate or a count | A string |
| A flag | 0 or 1, or a word such as \`"true"\` |
| A status, type, role or other fixed word | In capitals |
| A time | Any ISO 8601 time. With no zone it is UTC. |
| An empty list | Null |
| An error's \`code\` | \`error\` or \`reason\`, also nested under \`error\` |

A list is a plain array. The app refuses a wrapper such as \`{"data": […]}\`, and says why. A list may come in pages, joined by \`Link: <…>; rel="next"\` on the API's own origin. The app refuses a list that a 206, \`X-Total-Count\` or \`Content-Range\` shows to be partial.

A shipment that the app cannot read is listed as unreadable, and the others still load. In any other answer, one unreadable record fails that read.

## Limits

| Of | At most | Beyond it |
| --- | --- | --- |
| An answer, with all its pages | ${limits.MAX_ANSWER_BYTES / 1e6} MB, ${count(limits.MAX_ENTRIES)} entries, ${limits.MAX_PAGES} pages | The read fails |
| A day's payouts | ${limits.MAX_PAYOUTS} | The read fails |
| One intake batch | ${count(limits.MAX_BATCH_LENGTH)} characters of JSON | The read fails |
| A token | ${count(limits.MAX_TOKEN_LENGTH)} characters | Signing in fails |
| An id or a tracking number | ${limits.MAX_ID_LENGTH} characters | The record is unreadable |
| A name, phone, address or city | ${count(limits.MAX_TEXT_LENGTH)} characters | The record is unreadable |
| A note or a description | ${count(limits.MAX_TEXT_LENGTH)} characters | It is cut |
| An error's message | ${limits.MAX_DETAIL_LENGTH} characters | It is cut |

## Faults

| Fault | The app |
| --- | --- |
| No progress for ${seconds(limits.STALL_MS)}. An upload gets ${seconds(limits.UPLOAD_STALL_MS)}, and ${seconds(limits.UPLOAD_DRAIN_MS)} after its last byte. | Tries again |
| No answer, 408, 429 or any 5xx | Tries again, and obeys \`Retry-After\` up to ${limits.MAX_RETRY_AFTER_MS / 60_000} minutes |
| A page or text instead of JSON, or an empty 200 | Takes it for a proxy or a Wi-Fi login, and tries again |
| A 401 that is not an HTML page, or 403 \`account_disabled\` | Ends the session, and keeps its queue for the same user |
| Any other 4xx whose body is JSON or empty | Assumes that the write was not applied |

## Idempotency

Phones queue writes offline and repeat them until they hear an answer. A repeat must succeed and change nothing. Recognise it by the record's \`id\` in a \`POST\`, or by \`Idempotency-Key\`, which every write carries. An edit has its expense's \`id\` and a new key. Scope a key by user, method and path, check it after the token and before any other rule, and remember only successes. Keys never expire: a queue can outlast a weekend, and the app sends acknowledged work again if a later read lacks it.

## Access

Every route but sign-in takes a bearer token, and says whether it is for couriers, for warehouse operators or for both. Enforce company, role and ownership on each, media included. Another company's records, and another courier's day or expense, are a 404.

## Statuses

The office moves a shipment to \`assigned\`, or straight to \`out_for_delivery\` if the courier's day is open. Assigning a shipment whose last attempt failed raises \`attemptCount\` by one, also if the warehouse received it in between. A shipment left \`out_for_delivery\` when the day closes stays with the courier.

## Tracking numbers

Any format is allowed, and a number is unique within its company.

**Optional:** normalise each before comparing or storing it, so that a number is found however it was typed or scanned. Apply Unicode NFKC, write Cyrillic in Latin script, make capitals, remove white space, dashes and control and format characters, then remove a scanner's symbology prefix (\`]\`, a letter, and a letter or a digit). The result has at most ${NUMBER_LIMIT} characters.`;
