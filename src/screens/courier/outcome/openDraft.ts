import { expectedAmount } from '../../../utils/domain/courier/amountDue';
import type {
  OutcomeDraft,
  ParcelDraft,
  SheetParcel,
} from '../../../utils/domain/courier/outcomeDraft';
import type { Payment } from '../../../utils/domain/courier/payment';
import { splitTakenBy } from '../../../utils/domain/courier/takenBy';
import {
  FAILURE_REASONS,
  parcelOf,
  type DeliveryEvent,
  type Outcome,
} from '../../../utils/domain/model';
import { needsNewPhoto, type OutcomeAction } from '../../../utils/domain/queue/action';
import { MESSAGES, type Messages } from '../../../utils/i18n';

const TAKEN_BY_CAPTIONS = Object.values(MESSAGES).map(({ outcome }) => outcome.takenBy);

type PaidParcel = SheetParcel & Payment & { id: string };

/** How a parcel starts on the sheet: ticked, with the amount that is due. */
export function openParcel(
  t: Messages,
  parcel: PaidParcel,
  corrected?: DeliveryEvent,
): ParcelDraft {
  const { id, codAmount, handOverNote, takeBackNote, contentsNote } = parcel;
  const delivery = corrected?.outcome === 'delivered' ? corrected : undefined;
  // The cash of the delivery that is being corrected is no earlier payment.
  const onRecord = delivery ? (delivery.paidBefore ?? 0) : parcel.onRecord;
  const earlier = { paid: delivery ? onRecord : parcel.paid, onRecord };
  const cents = delivery ? (delivery.codCollected ?? 0) : expectedAmount(codAmount, earlier);
  return {
    shipmentId: id,
    opened: { ...parcelOf(parcel), handOverNote, takeBackNote, contentsNote },
    earlier,
    knownCod: codAmount,
    // A corrected delivery's note has its remark already.
    remark: onRecord > 0 && !delivery ? t.outcome.paidBeforeNote(t.money(onRecord)) : '',
    isTicked: true,
    amount: cents > 0 || onRecord > 0 ? t.amount(cents) : null,
    takenBack: corrected?.exchangeTakenBack ?? false,
  };
}

/** How the sheet starts. Correcting a refused outcome starts from that one. */
export function openDraft(
  t: Messages,
  outcome: Outcome,
  parcels: PaidParcel[],
  refused: OutcomeAction | undefined,
): OutcomeDraft {
  const corrected = refused?.payload;
  const captions = corrected?.outcome === 'delivered' ? TAKEN_BY_CAPTIONS : [];
  return {
    outcome,
    parcels: parcels.map((parcel) => openParcel(t, parcel, corrected)),
    reason: FAILURE_REASONS.find((reason) => reason === corrected?.reason) ?? null,
    paidWith: null,
    ...splitTakenBy(corrected?.note ?? '', captions),
    photoId: (refused && !needsNewPhoto(refused) && refused.photoId) || null,
  };
}
