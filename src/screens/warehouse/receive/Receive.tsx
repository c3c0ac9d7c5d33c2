import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { receive } from '../../../store/commands/parcels';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import type { State } from '../../../store/makeStore';
import { selectAnnounced } from '../../../store/selectors/intake';
import { selectFlaggedCount, selectQueue } from '../../../store/selectors/outbox';
import { selectRow } from '../../../store/selectors/runningList';
import { spellingOf, stateOf } from '../../../utils/domain/warehouse/runningList';
import { useMessages } from '../../../utils/i18n';
import { useIsInFront, type ScreenProps } from '../../shared/navigation';
import { PendingBanner } from '../../shared/PendingBanner';
import { scanRefusal } from '../../shared/scanRefusal';
import { useTrouble } from '../../shared/useTrouble';
import { Scanner } from '../../shared/scanner/Scanner';
import { TypedScan } from '../../shared/scanner/TypedScan';
import { useScanner } from '../../shared/scanner/useScanner';
import { ConfirmClear } from './ConfirmClear';
import { RunningList } from './RunningList';

function isKnown(state: State, number: string): boolean {
  const row = selectRow(state, number);
  return row ? stateOf(row) !== 'unknown' : selectAnnounced(state).has(number);
}

/** A scan long after the first is sent again, but one that is still waiting is no news. */
const isQueuedTwice = (state: State, number: string) =>
  selectQueue(state).filter(
    ({ kind, payload }) => kind === 'receive' && payload.trackingNumber === number,
  ).length > 1;

export function Receive({ navigation }: ScreenProps<'Receive'>) {
  const t = useMessages();
  const store = useAppStore();
  const isInFront = useIsInFront();
  const [isClearing, setIsClearing] = useState(false);
  // Scans can be held behind a flagged creation, which no row of theirs would show.
  const needsAttention = useAppSelector((state) => selectFlaggedCount(state) > 0);
  const scanning = useScanner({
    save: receive,
    isKnown: (number) => isKnown(store.getState(), number),
    judge: (number) =>
      isQueuedTwice(store.getState(), number)
        ? { kind: 'repeated', title: t.saveProblem.alreadyScanned }
        : { kind: 'accepted', title: t.receive.accepted },
  });
  const { verdict, announce, dismiss } = scanning;

  // Only the platform can tell that a code is unknown, and its answer may come parcels later.
  useTrouble((action) => {
    const refusal = scanRefusal(t, store.getState(), action);
    if (refusal && isInFront) announce({ kind: 'alarm', ...refusal });
  });

  const shownRow = useAppSelector((state) => verdict && selectRow(state, verdict.number));
  const shownState = shownRow && stateOf(shownRow);
  const isAnswered = verdict?.isUnknown && shownState === 'created';

  return (
    <Screen
      title={t.receive.title}
      onBack={navigation.goBack}
      tools={
        <>
          {needsAttention && <PendingBanner iconOnly />}
          <IconButton
            icon="playlist-remove"
            label={t.receive.clear}
            onPress={() => setIsClearing(true)}
          />
        </>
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
        {shownRow && shownState === 'unknown' && (
          <Button
            kind="secondary"
            label={t.receive.create}
            onPress={() =>
              navigation.navigate('CreateShipment', { trackingNumber: spellingOf(shownRow) })
            }
          />
        )}
      </Scanner>
      <RunningList trouble={scanning.trouble} onTrouble={scanning.onTrouble} />
    </Screen>
  );
}
