import { useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectFlaggedCount } from '../../../store/selectors/outbox';
import { selectRow } from '../../../store/selectors/runningList';
import { spellingOf, stateOf } from '../../../utils/domain/warehouse/runningList';
import { useMessages } from '../../../utils/i18n';
import { Deferred } from '../../shared/Deferred';
import type { ScreenProps } from '../../shared/navigation';
import { PendingBanner } from '../../shared/PendingBanner';
import { Scanner } from '../../shared/scanner/Scanner';
import { TypedScan } from '../../shared/scanner/TypedScan';
import { ConfirmClear } from './ConfirmClear';
import { RunningList } from './RunningList';
import { useReceiveScanner } from './useReceiveScanner';

export function Receive({ navigation, route }: ScreenProps<'Receive'>) {
  const t = useMessages();
  const [isClearing, setIsClearing] = useState(false);
  const needsAttention = useAppSelector((state) => selectFlaggedCount(state) > 0);
  const scanning = useReceiveScanner();
  const { verdict, dismiss } = scanning;

  const shownRow = useAppSelector((state) => verdict && selectRow(state, verdict.number));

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
      <Scanner scanning={scanning} isPaused={isClearing}>
        {shownRow && stateOf(shownRow) === 'unknown' && (
          <Button
            kind="secondary"
            label={t.receive.create}
            onPress={() =>
              navigation.navigate('CreateShipment', { trackingNumber: spellingOf(shownRow) })
            }
          />
        )}
      </Scanner>
      <Deferred>
        <RunningList
          opensOn={route.params?.show}
          trouble={scanning.trouble}
          onTrouble={scanning.onTrouble}
        />
      </Deferred>
    </Screen>
  );
}
