import { normaliseTrackingNumber } from '../../utils/domain/tracking';
import type { BatchScan } from '../../utils/domain/warehouse/intake';
import { provesShipment, spellingOf } from '../../utils/domain/warehouse/runningList';
import { asScanned, indexSpellings } from '../../utils/domain/warehouse/spelling';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectRow } from './runningList';

const selectListedSpellings = createSelector(
  [
    (state: State) => state.records?.shipments,
    (state: State) => state.records?.unreadable,
    (state: State) => state.records?.batches,
    (state: State) => state.intake.begun,
  ],
  (shipments = [], unreadable = [], open = [], begun) =>
    indexSpellings([
      ...[...shipments, ...unreadable].flatMap(({ trackingNumber }) => trackingNumber ?? []),
      ...[...open, ...begun].flatMap((batch) => batch.expectedTrackingNumbers),
    ]),
);

/** A number for the wire: as the platform spells it if the phone knows, and otherwise as scanned. */
export function selectSpelling(state: State, code: string): string {
  const number = normaliseTrackingNumber(code);
  const row = selectRow(state, number);
  const proven = row && provesShipment(row) ? spellingOf(row) : undefined;
  return selectListedSpellings(state).get(number) ?? proven ?? asScanned(code);
}

export const selectScanSpelling = (state: State, { spelling, trackingNumber }: BatchScan) =>
  selectSpelling(state, spelling ?? trackingNumber);

/** A normalised number as it was scanned, for a platform that compares numbers exactly. */
export function selectScannedCode(state: State, number: string): string {
  const row = selectRow(state, number);
  const scan = state.intake.scans.find(({ trackingNumber }) => trackingNumber === number);
  return scan?.spelling ?? (row && spellingOf(row)) ?? number;
}
