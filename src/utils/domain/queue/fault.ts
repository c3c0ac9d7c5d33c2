/** Faults that may clear by themselves, so the action is sent again unchanged. */
const TRANSIENT_FAULTS = [
  'offline',
  'noAnswer',
  'timeout',
  'serverError',
  'garbled',
  'unreadable',
  'tooLarge',
  'paged',
  'photoUnreadable',
] as const;
/** The same request would be refused again, so the user has to correct it. */
const REFUSALS = [
  'invalid',
  'notAllowed',
  'notFound',
  'dayClosed',
  'photoMissing',
  'photoRefused',
  'duplicate',
] as const;
/** The platform's state has moved on, and wins. */
const CONFLICTS = [
  'reassigned',
  'finalised',
  'totalsChanged',
  'notReceivable',
  'staleScan',
] as const;
export const FAULTS = [...TRANSIENT_FAULTS, ...REFUSALS, ...CONFLICTS] as const;

export type Fault = (typeof FAULTS)[number];

export const isTransient = (fault: Fault | undefined) =>
  TRANSIENT_FAULTS.some((one) => one === fault);
