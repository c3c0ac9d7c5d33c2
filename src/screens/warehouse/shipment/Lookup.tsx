import { useRef, useState } from 'react';
import { NumberEntry } from '../../../components/form/NumberEntry';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { useAppStore } from '../../../store/hooks';
import { selectIsKnownNumber } from '../../../store/selectors/knownShipment';
import { asScanned } from '../../../utils/domain/warehouse/spelling';
import { useMessages } from '../../../utils/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { CameraNotice } from '../../shared/scanner/CameraNotice';
import { Scanner } from '../../shared/scanner/Scanner';
import { useCamera } from '../../shared/scanner/useCamera';

/** Opens the shipment of a scanned or typed number, and receives nothing. */
export function Lookup({ navigation }: ScreenProps<'Lookup'>) {
  const t = useMessages();
  const store = useAppStore();
  const [typed, setTyped] = useState('');
  const hasOpened = useRef(false);

  /** Opens one shipment, however many frames or taps ask for it. */
  function open(code: string) {
    if (hasOpened.current) return;
    hasOpened.current = true;
    navigation.replace('WarehouseShipment', { trackingNumber: asScanned(code) });
  }

  const camera = useCamera((number) => selectIsKnownNumber(store.getState(), number), open);

  return (
    <Screen
      title={t.lookup.title}
      onBack={navigation.goBack}
      footer={
        <NumberEntry
          action={t.scan.find}
          enterKeyHint="search"
          text={typed}
          onChangeText={setTyped}
          onEnter={() => camera.onCode(typed)}
        />
      }
    >
      <Scanner scanning={camera} fills />
      {camera.trouble && <ScrollArea top={<CameraNotice {...camera} />} />}
    </Screen>
  );
}
