import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { NumberEntry } from '../../../components/form/NumberEntry';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import {
  selectStopByCode,
  selectStopsByNumber,
  selectStopsHolding,
} from '../../../store/selectors/scan';
import type { Shipment } from '../../../utils/domain/model';
import { numberMeantBy } from '../../../utils/domain/tracking';
import { asScanned } from '../../../utils/domain/warehouse/spelling';
import { useMessages } from '../../../utils/i18n';
import { useIsInFront, type ScreenProps } from '../../shared/navigation';
import { CameraNotice } from '../../shared/scanner/CameraNotice';
import { Scanner } from '../../shared/scanner/Scanner';
import { useCamera } from '../../shared/scanner/useCamera';
import { Matches } from './Matches';
import { NotOnRoute } from './NotOnRoute';

export function Scan({ navigation }: ScreenProps<'Scan'>) {
  const t = useMessages();
  const store = useAppStore();
  const isInFront = useIsInFront();
  const isTyping = useKeyboardShown();
  const [unknown, setUnknown] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const matches = useAppSelector((state) => selectStopsHolding(state, typed));
  const hasOpened = useRef(false);

  const stopOf = (code: string) => selectStopByCode(store.getState(), code);
  const isStop = (number: string) => selectStopsByNumber(store.getState()).has(number);
  const camera = useCamera(isStop, (code) => setUnknown(asScanned(code)));

  /** Opens one card, however many frames or taps ask for it. */
  function open({ id }: Shipment, byHandheld?: boolean) {
    if (!hasOpened.current) navigation.replace('Shipment', { id, byHandheld });
    hasOpened.current = true;
  }

  // A refresh can bring the parcel in the courier's hand onto the route.
  const arrived = useAppSelector((state) => unknown && selectStopByCode(state, unknown));
  const openArrived = useEffectEvent(open);
  useEffect(() => {
    if (arrived && isInFront) openArrived(arrived);
  }, [arrived, isInFront]);

  /** Opening a card records nothing, so a stop's own code need not be held steady. */
  function onCodes(codes: string[]) {
    const stop = codes.map(stopOf).find(Boolean);
    if (stop) open(stop);
    else camera.onCodes(codes);
  }

  function onCode(code: string) {
    const stop = stopOf(code);
    if (stop) open(stop, true);
    else camera.onCode(code);
  }

  function type(text: string) {
    setTyped(text);
    setUnknown(null);
  }

  function find() {
    Keyboard.dismiss();
    const stop = stopOf(typed);
    if (stop) open(stop);
    else setUnknown(matches.length > 0 ? null : asScanned(numberMeantBy(typed, isStop)));
  }

  const isMissed = unknown !== null && !isTyping;
  const isPicking = !isMissed && matches.length > 0;

  return (
    <Screen
      title={t.scan.title}
      onBack={navigation.goBack}
      footer={
        <NumberEntry
          action={t.scan.find}
          enterKeyHint="search"
          text={typed}
          onChangeText={type}
          onEnter={find}
        />
      }
    >
      <Scanner
        scanning={{ ...camera, onCodes, onCode }}
        fills={!isPicking}
        isQuiet={isMissed || isPicking}
      />
      {camera.trouble && !isMissed && !isPicking && (
        <ScrollArea top={<CameraNotice {...camera} />} />
      )}
      {isMissed && <NotOnRoute key={unknown} number={unknown} />}
      {isPicking && <Matches stops={matches} onPick={open} />}
    </Screen>
  );
}
