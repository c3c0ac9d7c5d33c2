import { localDate } from '../../utils/domain/time';
import { looksLikeNumber, normaliseTrackingNumber } from '../../utils/domain/tracking';
import { forgetStaleVanScans, forgetVanScans, tryWrite } from '../persist/commit';
import { storeVanScan } from '../persist/van';
import { selectStopsByNumber } from '../selectors/scan';
import { selectLoading, selectScannedInVan } from '../selectors/van';
import { vanScanStored } from '../slices/van';
import { asCurrentUser } from './enqueue';

/** Takes a code as it was scanned. The van check stays on the phone, so nothing is queued. */
export const scanIntoVan = (code: string) =>
  asCurrentUser((owner) => async (dispatch, getState, { device }) => {
    const trackingNumber = normaliseTrackingNumber(code);
    // A label's QR code may hold a link or an address, and says nothing about whose parcel it is.
    const isStop = selectStopsByNumber(getState()).has(trackingNumber);
    if (!isStop && !looksLikeNumber(trackingNumber)) return 'notANumber';
    if (!(await dispatch(forgetStaleVanScans(owner)))) return 'storage';

    const [state, today] = [getState(), localDate(device.clock.now())];
    if (selectScannedInVan(state, today).has(trackingNumber)) return 'alreadyScanned';
    const order = (state.van.at(-1)?.order ?? 0) + 1;
    const scan = { ...selectLoading(state, today), trackingNumber, order };
    if (!(await dispatch(tryWrite(() => storeVanScan(device, owner, scan))))) return 'storage';
    dispatch(vanScanStored(scan));
    return 'saved';
  });

const removeVanScans = (isMeant: (trackingNumber: string) => boolean) =>
  asCurrentUser((owner) => async (dispatch, getState) => {
    const scans = getState().van.filter(({ trackingNumber }) => isMeant(trackingNumber));
    return (await dispatch(forgetVanScans(owner, scans))) ? 'saved' : 'storage';
  });

export const removeFromVan = (number: string) => removeVanScans((one) => one === number);

export const restartVanCheck = () => removeVanScans(() => true);
