import type { Platform } from '../../../server/platform/state';
import type { Plot } from '../plot';
import { describe, euros, isApplied, total, type Entry } from './entry';
import { bookedFor, type Ledger } from './ledger';
import { insist, insistEqual } from './violation';

const JPEG_SIGNATURE_LENGTH = 3;

const daysOf = ({ courier }: Ledger, { days }: Platform) =>
  days.filter(({ workDay }) => workDay.courierId === courier);

/** What the platform now holds for an entry is what the courier did. */
export function checkArrival(ledger: Ledger, entry: Entry, platform: Platform) {
  const name = describe(entry);
  const days = daysOf(ledger, platform);
  const expense = (id: string) => days.flatMap(({ expenses }) => expenses.get(id) ?? []);

  function checkPhoto(url?: string | null) {
    const bytes = [...platform.photos.values()].find((photo) => photo.url === url)?.bytes;
    const capture = bytes ? new TextDecoder().decode(bytes.slice(JPEG_SIGNATURE_LENGTH)) : null;
    insist(entry.photos.includes(capture), () => `${name} arrived with ${capture ?? 'no photo'}`);
  }

  switch (entry.kind) {
    case 'opening':
      return insist(days.length > 0, () => `${name} opened no day`);
    case 'outcome': {
      const events = days.flatMap((day) => day.events.filter(({ id }) => id === entry.id));
      insistEqual(
        `the events of ${name}`,
        events.map((event) => [event.shipmentId, event.outcome, event.codCollected ?? 0]),
        [[entry.shipmentId, entry.outcome, entry.typed]],
      );
      return checkPhoto(events[0]?.photoUrl);
    }
    case 'reopening': {
      const { event, reopening } = platform.reopened.get(entry.eventId) ?? {};
      insist(
        event && !ledger.isCounted(event),
        () => `${name} did not leave both records, and no takings`,
      );
      // The first of two reopenings of one outcome stands.
      if (reopening?.id !== entry.id) return;
      return insistEqual(`whether ${name} holds its cash`, reopening.cashHeld, entry.cashHeld);
    }
    case 'expense': {
      // A plain platform knows an expense's creation by its id, and answers a second as a repeat.
      const wasDeleted = ledger
        .onTopicOf(entry)
        .some((one) => one.kind === 'deletion' && isApplied(one));
      if (platform.mode === 'plain' && (entry.givenUp === 'corrected' || wasDeleted)) return;
      const found = expense(entry.expenseId);
      insistEqual(
        `the amount of ${name}`,
        found.map(({ amount }) => amount),
        [entry.amount],
      );
      return checkPhoto(found[0]?.receiptUrl);
    }
    case 'deletion':
      return insist(expense(entry.expenseId).length === 0, () => `${name} deleted nothing`);
    case 'settlement':
      return insist(
        ledger.cashAfter() >= 0,
        () => `${name} hands over ${euros(-ledger.cashAfter())} that the pocket does not hold`,
      );
  }
}

/**
 * Cash that went back at the door, and that the platform counts in a day that has lapsed, by a
 * delivery that was discarded unanswered. No read lists that day's deliveries any more.
 */
const unseen = (ledger: Ledger, platform: Platform) =>
  daysOf(ledger, platform)
    .flatMap(({ events, settlement }) => (settlement ? [] : events))
    .filter(({ id }) => ledger.find(id)?.givenUp === 'discarded')
    .map(({ shipmentId }) => ledger.paidFor(shipmentId) - ledger.takenFor(shipmentId));

/** In the end the pocket is empty, and the office can tell which parcels the cash was for. */
export function checkOffice(
  ledger: Ledger,
  platform: Platform,
  { mode, lag, midnight, secondPhone }: Plot,
) {
  const left = ledger.cashAfter();
  insist(
    left >= 0 && left <= total(unseen(ledger, platform)),
    () => `${ledger.courier} is left with ${euros(left)} that no screen shows`,
  );
  for (const entry of ledger.entries) {
    insist(isApplied(entry) || entry.givenUp, () => `${describe(entry)} never arrived`);
  }

  // Work that a restore lost goes again, unless lag has used that up or its day ended otherwise.
  const mustResend = mode === 'full' && !lag && !midnight && !secondPhone;
  for (const record of mustResend ? ledger.ofKind('outcome') : []) {
    const wasSentAgain =
      platform.events.has(record.id) || record.refusals.size > 0 || record.givenUp || record.photo;
    insist(wasSentAgain, () => `${describe(record)} was lost in a restore, and not sent again`);
  }

  for (const entry of mustResend ? ledger.ofKind('reopening') : []) {
    const isCounted = platform.events.has(entry.eventId) && !platform.reopened.has(entry.eventId);
    insist(
      !isCounted || entry.givenUp,
      () => `${describe(entry)} was lost in a restore, and not sent again`,
    );
  }

  // A restore may take the record of a handover, or on a plain platform of a delivery, unnoticed.
  const filed = new Set(platform.days.map(({ settlement }) => settlement?.id));
  const lost = ledger.handovers.find(({ settlement }) => !filed.has(settlement.id))?.settlement;
  const isLostForGood = (record: Entry) =>
    (lost && record.savedAt < lost.savedAt) ||
    (platform.mode === 'plain' && isApplied(record) && !platform.events.has(record.id));
  for (const [id, paid] of ledger.paid) {
    if (ledger.recordsOf(id).some(isLostForGood)) continue;
    const found = bookedFor(id, daysOf(ledger, platform));
    insist(found >= paid, () => `the office has ${euros(found)} of the ${euros(paid)} for ${id}`);
  }
}
