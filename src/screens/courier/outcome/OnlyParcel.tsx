import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectDoorStops } from '../../../store/selectors/doors';
import { areSameStops } from '../../../store/selectors/route';
import type { Parcel } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { parcelName } from '../parcelName';

/** At a door with several parcels, says that this outcome leaves the others as they are. */
export function OnlyParcel({ id, parcel }: { id: string; parcel: Parcel }) {
  const t = useMessages();
  const door = useAppSelector((state) => selectDoorStops(state, id), areSameStops);
  if (door.length < 2) return null;
  return (
    <Notice inset tone="brand" icon="package-variant-closed">
      {t.door.only(parcelName(parcel, door))}
    </Notice>
  );
}
