import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { flash } from '../../../components/Flash';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { Text } from '../../../components/Text';
import { color } from '../../../components/theme';
import { restartVanCheck } from '../../../store/commands/van';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectStopByCode, selectStopsHolding } from '../../../store/selectors/scan';
import { selectScannedInVan } from '../../../store/selectors/van';
import type { Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { useToday } from '../../shared/device';
import type { ScreenProps } from '../../shared/navigation';
import { Scanner } from '../../shared/scanner/Scanner';
import { AddNumber, useTypedNumber } from '../../shared/scanner/TypedScan';
import { Matches } from '../scan/Matches';
import { answerText, useLookup } from '../scan/useLookup';
import { useVanScanner } from './useVanScanner';
import { VanList } from './VanList';

export function VanCheck({ navigation }: ScreenProps<'VanCheck'>) {
  const t = useMessages();
  const store = useAppStore();
  const isTyping = useKeyboardShown();
  const today = useToday();
  const scannedCount = useAppSelector((state) => selectScannedInVan(state, today).size);
  const scanning = useVanScanner(today);
  const { verdict, take, dismiss } = scanning;
  const typed = useTypedNumber(count);
  // The matches stay until the verdict, so that the list is drawn once and with its new counts.
  const [counting, setCounting] = useState('');
  const matches = useAppSelector((state) => selectStopsHolding(state, typed.text || counting));
  const [isRestarting, setIsRestarting] = useState(false);

  function count(number: string) {
    setCounting(typed.text);
    return take(number, () => setCounting(''));
  }

  /** A part of a number waits for its stop to be picked. */
  function enter() {
    const isPart = matches.length > 0 && !selectStopByCode(store.getState(), typed.text);
    if (!isPart) void typed.onEnter();
  }

  function pick({ trackingNumber }: Shipment) {
    typed.onChangeText('');
    void count(trackingNumber);
  }

  return (
    <Screen
      title={t.van.title}
      onBack={navigation.goBack}
      tools={
        scannedCount > 0 && (
          <IconButton
            icon="restart"
            label={t.van.restart}
            caption={t.van.again}
            onPress={() => setIsRestarting(true)}
          />
        )
      }
      footer={<AddNumber {...typed} onEnter={enter} />}
      overlay={
        isRestarting && (
          <ConfirmCommand
            title={t.van.restartTitle}
            confirmLabel={t.van.restart}
            command={restartVanCheck()}
            onDone={dismiss}
            onClose={() => setIsRestarting(false)}
          >
            <Text>{t.van.restartBody(scannedCount)}</Text>
          </ConfirmCommand>
        )
      }
    >
      <Scanner scanning={scanning} isPaused={isRestarting} isQuiet={isTyping && matches.length > 0}>
        {verdict?.isUnknown && <LookUp key={verdict.number} number={verdict.number} />}
      </Scanner>
      {matches.length > 0 ? (
        <Matches stops={matches} onPick={pick} />
      ) : (
        <VanList
          today={today}
          trouble={scanning.trouble}
          onTrouble={scanning.onTrouble}
          onRemoved={dismiss}
        />
      )}
    </Screen>
  );
}

function LookUp({ number }: { number: string }) {
  const t = useMessages();
  const { isOnline, isAsking, lookUp } = useLookup(number, (answer) =>
    flash(answer === 'yours' ? 'news' : 'danger', answerText(t, answer)),
  );
  if (isAsking) return <ActivityIndicator aria-hidden color={color.onBrand} />;
  return (
    isOnline && (
      <IconButton
        icon="cloud-search-outline"
        label={t.scan.lookUp}
        caption={t.van.lookUp}
        onPress={lookUp}
      />
    )
  );
}
