import { isParcelAction, needsCorrection, stands } from '../../utils/domain/queue/action';
import { numberOf, spellingOf } from '../../utils/domain/warehouse/runningList';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectActions } from './outbox';
import { selectRow } from './runningList';

/** The city of a parcel that this phone has received or created, from the latest word on it. */
export const selectKnownCity = createSelector(
  [selectActions, (_: State, number: string) => number],
  (actions, number) =>
    actions
      .filter((action) => isParcelAction(action) && numberOf(action) === number)
      .map((action) => {
        const isCreation =
          action.kind === 'createShipment' && stands(action) && !needsCorrection(action);
        return action.officeCopy?.city ?? (isCreation ? action.payload.city : undefined);
      })
      .filter(Boolean)
      .at(-1),
);

/** A normalised number as it was scanned, for a platform that compares numbers exactly. */
export function selectScannedCode(state: State, number: string): string {
  const row = selectRow(state, number);
  const scan = state.intake.scans.find(({ trackingNumber }) => trackingNumber === number);
  return scan?.spelling ?? (row && spellingOf(row)) ?? number;
}
