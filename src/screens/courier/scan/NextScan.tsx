import { flash } from '../../../components/Flash';
import { HandheldScanner } from '../../../components/handheld/HandheldScanner';
import { useAppStore } from '../../../store/hooks';
import { selectStopByCode } from '../../../store/selectors/scan';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation, useIsInFront } from '../../shared/navigation';

interface Props {
  /** The card that is showing. */
  id: string;
  /** A sheet is open, whose form must stay with its parcel. */
  isPaused: boolean;
}

/**
 * Listens for the next scan on a card that a handheld scanner opened. Otherwise the last parcel's
 * card would stay up, and the scanner's Enter would press one of its buttons.
 */
export function NextScan({ id, isPaused }: Props) {
  const t = useMessages();
  const store = useAppStore();
  const navigation = useAppNavigation();

  function follow(code: string) {
    const stop = selectStopByCode(store.getState(), code);
    if (stop?.id === id) return;
    if (stop && !isPaused) navigation.replace('Shipment', { id: stop.id, byHandheld: true });
    else flash('danger', t.scan.notThisParcel);
  }

  return useIsInFront() && <HandheldScanner onCode={follow} />;
}
