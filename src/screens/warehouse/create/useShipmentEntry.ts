import { newSubjectId } from '../../../store/commands/enqueue';
import { useAppDispatch } from '../../../store/hooks';
import type { Action } from '../../../utils/domain/queue/action';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import { isLinkOrRecord } from '../../../utils/domain/tracking';
import { spellingOf } from '../../../utils/domain/warehouse/runningList';
import {
  settledAs,
  withLabel,
  withoutLabel,
  type Label,
  type ShipmentEntry,
} from '../../../utils/domain/warehouse/shipmentEntry';
import type { ShipmentDraft } from '../../../utils/domain/warehouse/shipmentForm';
import { useMessages } from '../../../utils/i18n';
import { useDraft } from '../../shared/form/useDraft';
import { useKeptPhoto } from '../../shared/form/useKeptPhoto';
import type { Routes } from '../../shared/navigation';
import { useLabelReading } from './useLabelReading';
import { asTyped } from './words';

/** What has been typed and photographed for a new shipment, or for a refused one. It survives a kill. */
export function useShipmentEntry(
  params: Routes['CreateShipment'],
  refused: Action<'createShipment'> | undefined,
) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const { draft, opened, change, setDraft } = useDraft(
    'shipment',
    () => {
      // A label's QR code may have been looked up, and its link must not become the number.
      const given = isLinkOrRecord(params.trackingNumber ?? '') ? undefined : params.trackingNumber;
      // A number that was refused as taken is open to a new photo. Any other counts as typed.
      const trackingNumber =
        refused && refused.lastError !== 'duplicate' ? spellingOf(refused) : given;
      return {
        id: params.id ?? dispatch(newSubjectId()),
        typed: { ...(trackingNumber && { trackingNumber }) },
        photoId: null,
      };
    },
    ({ id }) => [shipmentSubject(id)],
  );

  // A refused shipment's fields were checked, so they count as typed. They also stand in for an
  // earlier photo, so that a new one is compared with them.
  const sent: Label | undefined = refused && {
    fields: asTyped(t, refused.payload),
    numbers: [],
    source: 'doubt',
  };
  const entryOf = ({ typed, label, replaced }: ShipmentEntry) => ({
    typed: label ? typed : { ...sent?.fields, ...typed },
    label: label ?? sent,
    replaced,
  });
  const revise = (how: (entry: ShipmentEntry) => ShipmentEntry, photo?: Partial<typeof draft>) =>
    setDraft((before) => ({ ...before, ...entryOf(how(entryOf(before))), ...photo }));

  const { photoId, readPhotoId } = draft;
  const photo = useKeptPhoto(photoId, (kept) => change({ photoId: kept }));
  // After a kill the photo is read again, only for where its lines are.
  const reading = useLabelReading(photo.uri, (label) => {
    if (photoId && photoId !== readPhotoId) {
      revise((entry) => withLabel(entry, label), { readPhotoId: photoId });
    }
  });

  return {
    id: opened.id,
    entry: entryOf(draft),
    opened: entryOf(opened),
    photo,
    reading,
    edits: {
      change: (name: keyof ShipmentDraft, text: string) =>
        revise((entry) => ({ ...entry, typed: { ...entry.typed, [name]: text } })),
      settleAs: (number: string) => revise((entry) => settledAs(entry, number)),
      dropLabel: () => revise(withoutLabel, { photoId: null }),
      undoLabel: () => revise((entry) => entry.replaced ?? entry, { photoId: null }),
    },
  };
}
