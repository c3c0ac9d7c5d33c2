import { useState } from 'react';
import { HandheldScanner } from '../../../components/handheld/HandheldScanner';
import { Notice } from '../../../components/Notice';
import { useAppStore } from '../../../store/hooks';
import { selectIsKnownNumber } from '../../../store/selectors/knownShipment';
import { numberMeantBy } from '../../../utils/domain/tracking';
import { asScanned } from '../../../utils/domain/warehouse/spelling';
import { useMessages } from '../../../utils/i18n';
import { useIsInFront, type ScreenProps } from '../../shared/navigation';

/** Shows the shipment that a handheld scanner reads next, so the screen is of the parcel in hand. */
export function NextLookup({ navigation }: Pick<ScreenProps<'WarehouseShipment'>, 'navigation'>) {
  const t = useMessages();
  const store = useAppStore();
  const isInFront = useIsInFront();
  const [isWarning, setIsWarning] = useState(false);

  function follow(code: string) {
    const meant = numberMeantBy(code, (number) => selectIsKnownNumber(store.getState(), number));
    navigation.setParams({ trackingNumber: asScanned(meant) });
    // Whoever came from Receive or a batch may take the scanner's beep for a parcel taken in.
    setIsWarning(navigation.getState().routes.at(-2)?.name !== 'Home');
  }

  return (
    <>
      {isInFront && <HandheldScanner onCode={follow} />}
      {isWarning && <Notice tone="danger">{t.lookup.notTakenIn}</Notice>}
    </>
  );
}
