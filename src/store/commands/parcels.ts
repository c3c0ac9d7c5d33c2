import { isParcelAction, isQueued, type Action } from '../../utils/domain/queue/action';
import { scanSubject, shipmentSubject, subjectOf } from '../../utils/domain/queue/kinds';
import type { ShipmentDetails } from '../../utils/domain/model';
import {
  isRepeat,
  numberOf,
  provesShipment,
  stateOf,
} from '../../utils/domain/warehouse/runningList';
import { asScanned, storedSpelling } from '../../utils/domain/warehouse/spelling';
import { normaliseTrackingNumber, NUMBER_LIMIT } from '../../utils/domain/tracking';
import type { State } from '../makeStore';
import { selectExpected } from '../selectors/intake';
import { selectActions, selectRefused } from '../selectors/outbox';
import { selectClearable, selectRow } from '../selectors/runningList';
import { selectSpelling } from '../selectors/spelling';
import { enqueue, enqueuePlan, asCurrentUser, type Command, type Work } from './enqueue';
import { removeScan } from './intake';
import { forgetActions } from '../persist/commit';

/** Takes a code as it was scanned. Also sends a refused scan again. */
export function receive(code: string) {
  const trackingNumber = normaliseTrackingNumber(code);
  return enqueue(scanSubject(trackingNumber), ({ state, now, stamp, correcting }) => {
    if (trackingNumber.length > NUMBER_LIMIT) return 'numberTooLong';
    if (!correcting && isRepeat(selectRow(state, trackingNumber), now)) return 'alreadyScanned';
    const spelling = storedSpelling(selectSpelling(state, code), trackingNumber);
    return { kind: 'receive', payload: { trackingNumber }, spelling, scanned: stamp() };
  });
}

/** Whether this phone knows of a shipment with this number, other than the one with this id. */
const isNumberTaken = (state: State, trackingNumber: string, id: string) =>
  selectActions(state).some(
    (action) =>
      isParcelAction(action) &&
      numberOf(action) === trackingNumber &&
      provesShipment(action) &&
      subjectOf(action) !== shipmentSubject(id),
  );

const creation = (id: string, details: ShipmentDetails): Work => ({
  subject: shipmentSubject(id),
  decide({ state, correcting }) {
    const isSaved = selectActions(state).some(
      (action) => subjectOf(action) === shipmentSubject(id),
    );
    if (isSaved && !correcting) return 'ignored';
    const code = details.trackingNumber ?? '';
    const trackingNumber = normaliseTrackingNumber(code) || undefined;
    if (trackingNumber && isNumberTaken(state, trackingNumber, id)) return 'numberTaken';
    // In a correction the number is sent as typed, since the platform refused the earlier spelling.
    const spelling =
      trackingNumber &&
      storedSpelling(correcting ? asScanned(code) : selectSpelling(state, code), trackingNumber);
    return { kind: 'createShipment', payload: { ...details, id, trackingNumber }, spelling };
  },
});

/**
 * A scan from before the creation finds no shipment, so it is sent again after it. One that is
 * already flagged as unknown is sent again only if the operator came to the form from a scan.
 */
function scanToFollow(state: State, code: string, isFromScan: boolean): Work[] {
  const row = selectRow(state, normaliseTrackingNumber(code));
  if (row?.kind !== 'receive' || !(isQueued(row) || (isFromScan && stateOf(row) === 'unknown')))
    return [];
  const { kind, payload, scanned, batchId } = row;
  const spelling = storedSpelling(selectSpelling(state, code), payload.trackingNumber);
  return [
    { subject: subjectOf(row), decide: () => ({ kind, payload, spelling, scanned, batchId }) },
  ];
}

/**
 * A batch's unexpected scans of the number that this correction gives up. Closing the batch would
 * otherwise receive the other shipment that has that number.
 */
function scansLeftBehind(state: State, id: string, code: string) {
  const refused = selectRefused(state, shipmentSubject(id));
  const lost = refused?.kind === 'createShipment' && refused.payload.trackingNumber;
  if (!lost || lost === normaliseTrackingNumber(code)) return [];
  return state.intake.scans.filter(
    ({ batchId, trackingNumber }) =>
      trackingNumber === lost && !selectExpected(state, batchId).has(lost),
  );
}

/** Takes the number as it was scanned or typed. Also corrects a refused creation. */
export const createShipment =
  (id: string, details: ShipmentDetails, { isFromScan = false } = {}): Command =>
  async (dispatch, getState) => {
    const code = details.trackingNumber ?? '';
    const strays = scansLeftBehind(getState(), id, code);
    const plan = (state: State) => [
      creation(id, details),
      ...scanToFollow(state, code, isFromScan),
    ];
    const result = await dispatch(enqueuePlan([shipmentSubject(id)], plan));
    if (result !== 'saved') return result;
    for (const scan of strays) await dispatch(removeScan(scan.batchId, scan.trackingNumber));
    return result;
  };

/**
 * Removes only the rows that are as the operator saw them when confirming, so no new flag goes
 * unseen.
 */
export const clearList = (answered: readonly Action[]) =>
  asCurrentUser((owner) => async (dispatch, getState) => {
    const agreed = new Map(answered.map(({ id, state }) => [id, state]));
    const doomed = selectClearable(getState()).filter(({ id, state }) => agreed.get(id) === state);
    return (await dispatch(forgetActions(owner, doomed))) ? 'saved' : 'storage';
  });
