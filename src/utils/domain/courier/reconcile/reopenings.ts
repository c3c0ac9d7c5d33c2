import { isAccepted, type Action } from '../../queue/action.ts';
import { REQUEUED } from '../../queue/retry.ts';
import type { Draft } from '../books.ts';
import { reopeningRefusal } from '../changes.ts';
import type { Journal, Reopened } from '../journal.ts';
import { outcomeOf } from './outcomes.ts';
import { showsDay, type Reading } from './reading.ts';
import { confirm, LONG_PATIENCE_MS, refusalsSince, resend } from './resend.ts';

const REFUSED = { state: 'rejected', lastError: 'finalised', resent: undefined } as const;

/** Enters the reopenings that the platform lists, for the open day or for an outcome known here. */
export function mergeReopened(draft: Draft, reading: Reading) {
  for (const { event, reopening } of reading.day?.work?.reopened ?? []) {
    const { journal } = draft;
    const known = journal.recorded.find(({ id }) => id === event.id);
    // Another day's reopening is skipped: without that day's events, a later delivery would be
    // missed, and its cash would read as still held.
    const isInSight = event.workDayId === journal.openDayId && showsDay(reading, event.workDayId);
    if (!known && !isInSight) continue;

    const intent = outcomeOf(event, reading.route?.get(event.shipmentId));
    // An event with no `syncedAt` was refused before it was reopened.
    const verdict = event.syncedAt ? undefined : REFUSED;
    if (!known) draft.adopt(event.id, intent, verdict);
    else if (!verdict) confirm(draft, known);
    else if (isAccepted(known)) draft.update(known, verdict);

    const { syncedAt, ...payload } = reopening;
    const progress = { syncedAt: syncedAt ?? undefined };
    const own = journal.actions.find(({ id }) => id === reopening.id);
    if (own) {
      confirm(draft, own);
      draft.update(own, progress);
    } else {
      const { parcel } = known ?? intent;
      draft.adopt(reopening.id, { kind: 'reopen', payload, parcel }, progress);
    }
  }
}

/** The platform lists the recent reopenings of every day, whichever day it shows. */
const unlisted = (journal: Journal, dayId: string, { day }: Reading) =>
  journal.reopened.filter(
    ({ outcome, reopening }) =>
      journal.dayIdOf(reopening) === dayId &&
      isAccepted(outcome) &&
      isAccepted(reopening) &&
      !day?.work?.reopened.some(({ event }) => event.id === outcome.id),
  );

const isCounted = ({ outcome }: Reopened, { day }: Reading) =>
  day?.work?.events.some(({ id }) => id === outcome.id) ?? false;

/** The day's reopenings that its list lacks, each with its outcome if that is lacking too. */
export const lostReopenings = (journal: Journal, dayId: string, reading: Reading) =>
  unlisted(journal, dayId, reading).flatMap((one): Action[] => {
    const { outcome, reopening } = one;
    if (isCounted(one, reading)) return [reopening];
    // A resent outcome would count again unless its reopening is resent too, even a second time.
    return [outcome, { ...reopening, resent: outcome.resent && reopening.resent }];
  });

/** Having lost the reopening, the platform refused the parcel's next outcome. This retries it. */
function requeueRefusedAfter(draft: Draft, { seq, payload }: Reopened['reopening']) {
  const next = draft.journal.outcomes
    .filter((one) => one.payload.shipmentId === payload.shipmentId && one.seq > seq)
    .pop();
  if (next?.state === 'rejected' && next.lastError === 'finalised' && !next.adopted) {
    draft.update(next, { ...REQUEUED, officeCopy: undefined });
  }
}

/** Sends again what the open day's list lacks, and says whether any of it is still awaited. */
export function chaseReopenings(draft: Draft, dayId: string, reading: Reading): boolean {
  const { journal, now } = draft;
  const stillCounted = unlisted(journal, dayId, reading).filter((one) => isCounted(one, reading));
  for (const action of lostReopenings(journal, dayId, reading)) resend(draft, action);

  for (const { reopening } of stillCounted) {
    const { resent, state } = reopening;
    if (!resent) requeueRefusedAfter(draft, reopening);
    // Giving up changes the cash to hand over, so a read that merely lags is never enough.
    const blocksSettlement =
      resent &&
      Math.abs(now - resent.at) >= LONG_PATIENCE_MS &&
      refusalsSince(journal, reopening).length > 0;
    if (state === 'acknowledged' && blocksSettlement) {
      draft.update(reopening, { missing: true });
      draft.announce([reopeningRefusal(reopening)]);
    }
  }
  return stillCounted.length > 0;
}
