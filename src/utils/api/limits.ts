/** The most that the app takes from a platform. Beyond these a phone's memory or storage gives out. */
export const MAX_ANSWER_BYTES = 20_000_000;
/** Of one list. All its pages together count as one answer. */
export const MAX_PAGES = 500;
/** Of one list, such as the route. */
export const MAX_ENTRIES = 20_000;
/** The phone stores a day's payouts as one value, and a batch too. Android opens none over 2 MB. */
export const MAX_PAYOUTS = 250;
/** The characters of one batch as JSON. */
export const MAX_BATCH_LENGTH = 1_500_000;
export const MAX_TEXT_LENGTH = 2_000;
/** Of an id or a tracking number. */
export const MAX_ID_LENGTH = 128;
export const MAX_TOKEN_LENGTH = 8_000;
/** Of what a platform says about a refusal. */
export const MAX_DETAIL_LENGTH = 200;
export const MAX_RETRY_AFTER_MS = 3_600_000;

/** How long a request may make no progress. */
export const STALL_MS = 15_000;
/** A full socket takes more only when a third of its buffer is free, which is slow at 20 kbit/s. */
export const UPLOAD_STALL_MS = 120_000;
/**
 * Phones count bytes into the socket's buffer, which can hold a whole photo, so an upload goes on
 * after its last reported byte. Two photos of 400 KB take nearly six minutes at 20 kbit/s.
 */
export const UPLOAD_DRAIN_MS = 420_000;
