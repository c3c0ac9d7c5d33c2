import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AimHint } from '../../../components/camera/AimHint';
import { Viewfinder } from '../../../components/camera/Viewfinder';
import { NumberEntry } from '../../../components/form/NumberEntry';
import { Screen } from '../../../components/layout/Screen';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { color, radius, space } from '../../../components/theme';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectStopIdByNumber } from '../../../store/selectors/routeList';
import { normaliseTrackingNumber } from '../../../utils/domain/tracking';
import { asScanned } from '../../../utils/domain/warehouse/spelling';
import { useMessages } from '../../../utils/i18n';
import { useDevice } from '../../shared/device';
import { useIsInFront, type ScreenProps } from '../../shared/navigation';
import { NotOnRoute } from './NotOnRoute';

/** How long an unknown code stays on screen after it was last seen, before another may replace it. */
const HOLD_MS = 1500;

export function Scan({ navigation }: ScreenProps<'Scan'>) {
  const t = useMessages();
  const store = useAppStore();
  const { clock } = useDevice();
  const isInFront = useIsInFront();
  const isTyping = useKeyboardShown();
  const [unknown, setUnknown] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const lastSeen = useRef(-Infinity);
  const hasOpened = useRef(false);

  /** Opens the card of the first code that is on the route, once however many frames show it. */
  function openKnown(codes: string[]): boolean {
    if (hasOpened.current) return true;
    const id = codes.map((code) => selectStopIdByNumber(store.getState(), code)).find(Boolean);
    if (id) {
      hasOpened.current = true;
      navigation.replace('Shipment', { id });
    }
    return hasOpened.current;
  }

  // A refresh can bring the parcel in the courier's hand onto the route.
  const hasArrived = useAppSelector((state) =>
    Boolean(unknown && selectStopIdByNumber(state, unknown)),
  );
  const openArrived = useEffectEvent(() => unknown && openKnown([unknown]));
  useEffect(() => {
    if (hasArrived && isInFront) openArrived();
  }, [hasArrived, isInFront]);

  function read(codes: string[]) {
    if (openKnown(codes)) return;
    const numbers = codes.filter(normaliseTrackingNumber).map(asScanned);
    const isStillInView = unknown !== null && numbers.includes(unknown);
    if (!isStillInView && Math.abs(clock.now() - lastSeen.current) < HOLD_MS) return;
    lastSeen.current = clock.now();
    if (!isStillInView) setUnknown(numbers[0] ?? null);
  }

  function find() {
    Keyboard.dismiss();
    if (!openKnown([typed])) setUnknown(asScanned(typed));
  }

  return (
    <Screen
      title={t.scan.title}
      onBack={navigation.goBack}
      footer={
        <NumberEntry
          action={t.scan.find}
          enterKeyHint="search"
          text={typed}
          onChangeText={setTyped}
          onEnter={find}
        />
      }
    >
      <Viewfinder active={isInFront} advice={t.camera.typeInstead} onCodes={read}>
        <View style={styles.aim}>
          <View style={styles.frame} />
          <AimHint>{t.camera.aim}</AimHint>
        </View>
      </Viewfinder>
      {unknown && !isTyping && <NotOnRoute key={unknown} number={unknown} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  aim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  frame: {
    width: '100%',
    height: 180,
    flexShrink: 1,
    borderWidth: 3,
    borderColor: color.signal,
    borderRadius: radius.lg,
  },
});
