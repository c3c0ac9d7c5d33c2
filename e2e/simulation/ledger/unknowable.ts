import type { Platform } from '../../../server/platform/state';
import { OutOfScope } from '../play';
import type { Write } from '../world/gateway';
import { isApplied, type EntryOf } from './entry';
import type { Ledger } from './ledger';

/** Ends the story at a settlement after which no read could tell the other phone what was handed over. */
export function stopIfUnknowable(
  ledger: Ledger,
  { id, phone }: EntryOf<'settlement'>,
  { content }: Write,
  { mode, days, shipments }: Platform,
) {
  const records = ledger.ofKind('outcome');
  if (mode === 'full' || records.every((record) => record.phone === phone)) return;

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
