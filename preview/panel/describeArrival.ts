import type { ListedParcel, Sent } from '../../server/demo/protocol';
import type { IconName } from '../../src/components/Icon';
import type { Tone } from '../../src/components/theme';
import { cashToHandOver, sumsIn } from '../../src/utils/domain/courier/cash';
import type { Cents, Outcome } from '../../src/utils/domain/model';
import { sumOf } from '../../src/utils/domain/money';
import { en } from '../../src/utils/i18n/en';

interface Description {
  icon: IconName;
  tone: Tone;
  title: string;
  details?: (string | false | null | undefined)[];
  amount?: Cents | null;
  photo?: string | null;
}

const OUTCOMES: Record<Outcome, Pick<Description, 'icon' | 'tone'>> = {
  delivered: { icon: 'check', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
  returned_to_warehouse: { icon: 'keyboard-return', tone: 'warning' },
};

const titled = (what: string, parcel?: ListedParcel) =>
  parcel ? `${what} · ${parcel.recipientName}` : what;

/** A reason is one of the app's codes, or anybody's own words. */
const inWords = (words: Record<string, string>, reason?: string | null) =>
  reason && (Object.hasOwn(words, reason) ? words[reason] : reason);

export function describeArrival(sent: Sent): Description {
  switch (sent.kind) {
    case 'shift':
      return { icon: 'truck-outline', tone: 'brand', title: 'Shift started' };
    case 'outcome': {
      const { outcome, reason, note, codCollected, photoUrl } = sent.event;
      return {
        ...OUTCOMES[outcome],
        ...(sent.isRefused && { icon: 'alert-outline', tone: 'warning' }),
        title: titled(sent.isRefused ? 'Delivery not accepted' : en.status[outcome], sent.parcel),
        details: [sent.parcel?.trackingNumber, inWords(en.reason, reason), note],
        amount: codCollected || null,
        photo: photoUrl,
      };
    }
    case 'reopening': {
      const { reason, note } = sent.reopening;
      const details = [inWords(en.mend.reason, reason), note];
      return { icon: 'undo', tone: 'warning', title: titled('Reopened', sent.parcel), details };
    }
    case 'expense': {
      const { category, note, amount, receiptUrl: photo } = sent.expense;
      const title = `Expense · ${en.category[category]}`;
      return { icon: 'receipt-text-outline', tone: 'brand', title, details: [note], amount, photo };
    }
    case 'settlement': {
      const { state } = sent.settlement;
      const sums = sumsIn(sent.settlement);
      return {
        icon: 'cash',
        tone: state === 'confirmed' ? 'success' : 'brand',
        title: `Settlement ${state}`,
        details: [
          `Takings ${en.money(sums.takings)}`,
          sums.unaccepted.length > 0 && `not accepted ${en.money(sumOf(sums.unaccepted))}`,
          `expenses ${en.money(sums.expensesTotal)}`,
          `payouts ${en.money(sums.payoutsTotal)}`,
        ],
        amount: cashToHandOver(sums),
      };
    }
    case 'created':
    case 'received': {
      const { trackingNumber, city, codAmount } = sent.shipment;
      const isNew = sent.kind === 'created';
      return {
        icon: isNew ? 'plus' : 'package-variant-closed',
        tone: isNew ? 'brand' : 'success',
        title: titled(isNew ? 'Created' : 'Received', sent.shipment),
        details: [trackingNumber, city],
        amount: isNew ? codAmount : null,
      };
    }
    case 'batch': {
      const { id, expectedTrackingNumbers, scannedTrackingNumbers, note } = sent.batch;
      return {
        icon: 'clipboard-check-outline',
        tone: 'success',
        title: `Batch ${id} closed`,
        details: [
          `${expectedTrackingNumbers.length} expected, ${scannedTrackingNumbers.length} scanned`,
          note,
        ],
      };
    }
  }
}
