import type { Platform } from '../../../server/platform/state';
import { OutOfScope } from '../play';
import type { Write } from '../world/gateway';
import { isApplied, statedBy, type Entry } from './entry';
import type { Ledger } from './ledger';

/** Phones know only the order of arrival, in which this amount seems to replace the held one. */
export function stopIfOvertaken(ledger: Ledger, late: Entry) {
  if (late.kind !== 'outcome' && late.kind !== 'reopening') return;
  const story = ledger.storyOf(late.shipmentId);
  const isOvertaken = story
    .slice(story.indexOf(late))
    .filter((one) => one.kind === 'reopening' && one.phone !== late.phone && isApplied(one))
    .some(({ states = 0 }) => states > (statedBy(late) ?? Infinity));
  if (isOvertaken) {
    throw new OutOfScope("a lower amount arrived after the other phone's later reopening");
  }
  const isForgotten = (one: Entry) =>
    one.phone !== late.phone &&
    one.refusals.has(409) &&
    ledger.handovers.some(({ settlement }) => settlement.savedAt > one.savedAt);
  if (
    late.kind === 'reopening' &&
    late.takes < 0 &&
    story.slice(story.indexOf(late)).some(isForgotten)
  ) {
    throw new OutOfScope('the other phone settled while this delivery still hid its own cash');
  }
}

/** Ends the story where no read of a plain platform could tell a phone what became of cash. */
export function stopIfUnknowable(
  ledger: Ledger,
  { id, kind, phone, givenUp, refusals }: Entry,
  { content }: Write,
  { mode, days, shipments }: Platform,
) {
  if (mode === 'full') return;
  if (kind === 'outcome' && givenUp === 'corrected') {
    throw new OutOfScope('the next day took a late copy of an outcome that was since corrected');
  }
  if (ledger.entries.every((entry) => entry.phone === phone)) return;

  if (kind === 'outcome' && refusals.has(409)) {
    throw new OutOfScope(
      "the other phone's day took an outcome that had come too late for its own",
    );
  }
  const [day, ...earlier] = [...days].reverse();
  const overlaps = earlier
    .flatMap(({ events }) => events)
    .some(({ syncedAt }) => day && (syncedAt ?? '') >= day.workDay.openedAt);
  if (overlaps)
    throw new OutOfScope(
      'a shift that was started offline seems to include deliveries of the one before',
    );
  if (kind !== 'settlement') return;

  const filed = days.find(({ settlement }) => settlement?.id === id)?.settlement;
  const { takings } = JSON.parse(content) as { takings: string };
  if (filed?.takings !== Math.round(Number(takings) * 100)) {
    throw new OutOfScope(
      'a plain platform settled a delivery that the settling phone had not seen',
    );
  }
  const isHeldElsewhere = (shipmentId: string) =>
    ledger
      .recordsOf(shipmentId)
      .some(
        (one) =>
          one.phone !== phone &&
          !isApplied(one) &&
          one.states > (shipments.get(shipmentId)?.codCollected ?? 0),
      );
  if (filed.unacceptedCash.some(({ shipmentId }) => isHeldElsewhere(shipmentId))) {
    throw new OutOfScope('both phones hold cash for one parcel that a plain platform refused');
  }
}
