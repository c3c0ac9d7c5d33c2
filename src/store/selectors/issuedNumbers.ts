import type { Action } from '../../utils/domain/queue/action';
import { createSelector } from './createSelector';
import { selectCreatedRows } from './runningList';

/** Creations whose issued number is not yet on their parcel, the oldest first. */
export const selectNumbersToWrite = createSelector([selectCreatedRows], (rows) =>
  rows
    .filter((row): row is Action<'createShipment'> => row.kind === 'createShipment')
    .filter(
      ({ payload, officeCopy, isNumberWritten }) =>
        !payload.trackingNumber && officeCopy && !isNumberWritten,
    )
    .reverse(),
);
