import type { SheetParcel } from '../../../utils/domain/courier/outcomeDraft';
import type { Outcome } from '../../../utils/domain/model';
import { useRestored } from '../../shared/form/useDraft';

/** What an outcome sheet is opened for. */
export interface SheetSubject {
  shipmentId: string;
  parcel: SheetParcel;
  outcome: Outcome;
}

/** The sheet that was open on this screen when the app was killed, with its parcel as it was. */
export function useRestoredSheet(): SheetSubject | null {
  const draft = useRestored('outcome')?.entered;
  const first = draft?.parcels[0];
  if (!draft || !first) return null;
  const parcel = { ...first.opened, codAmount: first.knownCod };
  return { shipmentId: first.shipmentId, parcel, outcome: draft.outcome };
}
