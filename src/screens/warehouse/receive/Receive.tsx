import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { receive } from '../../../store/commands/parcels';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import type { State } from '../../../store/makeStore';
import { selectAnnounced } from '../../../store/selectors/intake';
import { selectRow } from '../../../store/selectors/runningList';
import { isPassing, type ParcelAction } from '../../../utils/domain/action';
import { stateOf } from '../../../utils/domain/runningList';
import { useMessages, type Messages } from '../../../utils/i18n';
import { useIsInFront, type ScreenProps } from '../../shared/navigation';
import { useTrouble } from '../../shared/useTrouble';
import { Scanner } from '../scanner/Scanner';
import { TypedScan } from '../scanner/TypedScan';
import { useScanner } from '../scanner/useScanner';
import { ConfirmClear } from './ConfirmClear';
import { RunningList } from './RunningList';

function isKnown(state: State, number: string): boolean {
  const row = selectRow(state, number);
  return row ? stateOf(row) !== 'unknown' : selectAnnounced(state).has(number);
}

function refusalOf(t: Messages, scan: ParcelAction): string {
  if (stateOf(scan) === 'unknown') return t.receive.unknownCode;
  const status = scan.officeCopy?.status;
  return status ? t.receive.refusedAs(t.status[status]) : t.receive.refused;
}

export function Receive({ navigation }: ScreenProps<'Receive'>) {
  const t = useMessages();
  const store = useAppStore();
  const isInFront = useIsInFront();
  const [isClearing, setIsClearing] = useState(false);
  const scanning = useScanner({
    save: receive,
    isKnown: (number) => isKnown(store.getState(), number),
    judge: () => ({ kind: 'accepted', title: t.receive.accepted }),
  });
  const { verdict, announce, dismiss } = scanning;

  // Only the platform can tell that a code is unknown, and its answer may come parcels later.
  useTrouble((action) => {
    if (!isInFront || action.kind !== 'receive' || isPassing(action.lastError)) return;
    const number = action.payload.trackingNumber;
    if (selectRow(store.getState(), number) !== action) return;
    announce({ kind: 'alarm', title: refusalOf(t, action), number });
  });

  const shownState = useAppSelector((state) => {
    const row = verdict && selectRow(state, verdict.number);
    return row && stateOf(row);
  });
  const isAnswered = verdict?.title === t.receive.unknownCode && shownState === 'created';

  return (
    <Screen
      title={t.receive.title}
      onBack={navigation.goBack}
      tools={
        <IconButton
          icon="playlist-remove"
          label={t.receive.clear}
          onPress={() => setIsClearing(true)}
        />
      }
      footer={<TypedScan take={scanning.take} />}
      overlay={
        isClearing && <ConfirmClear onCleared={dismiss} onClose={() => setIsClearing(false)} />
      }
    >
      <Scanner
        scanning={scanning}
        isPaused={isClearing}
        prompt={isAnswered ? t.receive.scanCreated : undefined}
      >
        {shownState === 'unknown' && (
          <Button
            kind="secondary"
            label={t.receive.create}
            onPress={() =>
              navigation.navigate('CreateShipment', { trackingNumber: verdict?.number })
            }
          />
        )}
      </Scanner>
      <RunningList trouble={scanning.trouble} />
    </Screen>
  );
}
