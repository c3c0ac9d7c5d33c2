import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { flash } from '../../../components/Flash';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { Text } from '../../../components/Text';
import { color } from '../../../components/theme';
import { removeFromVan, restartVanCheck } from '../../../store/commands/van';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectStopByCode, selectStopsHolding } from '../../../store/selectors/scan';
import { selectVanTally } from '../../../store/selectors/van';
import type { Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { ConfirmCommand } from '../../shared/ConfirmCommand';
import { useToday } from '../../shared/device';
import type { ScreenProps } from '../../shared/navigation';
import { Scanner } from '../../shared/scanner/Scanner';
import { TallyList } from '../../shared/scanner/TallyList';
import { AddNumber, useTypedNumber } from '../../shared/scanner/TypedScan';
import { useRemoveScan } from '../../shared/scanner/useRemoveScan';
import { Matches } from '../scan/Matches';
import { answerText, useLookup } from '../scan/useLookup';
import { useVanScanner } from './useVanScanner';
import { VanRow } from './VanRow';

const TABS = ['found', 'missing', 'extra'] as const;

export function VanCheck({ navigation }: ScreenProps<'VanCheck'>) {
  const t = useMessages();
  const store = useAppStore();
  const isTyping = useKeyboardShown();
  const today = useToday();
  const tally = useAppSelector((state) => selectVanTally(state, today));
  const scanning = useVanScanner(today);
  const { verdict, take, dismiss } = scanning;
  const remove = useRemoveScan(removeFromVan, dismiss);
  const typed = useTypedNumber(take);
  const matches = useAppSelector((state) => selectStopsHolding(state, typed.text));
  const [isRestarting, setIsRestarting] = useState(false);

  /** A part of a number waits for its stop to be picked. */
  function enter() {
    if (matches.length === 0 || selectStopByCode(store.getState(), typed.text))
      void typed.onEnter();
  }

  function pick({ trackingNumber }: Shipment) {
    typed.onChangeText('');
    void take(trackingNumber);
  }

  return (
    <Screen
      title={t.van.title}
      onBack={navigation.goBack}
      tools={
        tally.scanned.length > 0 && (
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
            <Text>{t.van.restartBody(tally.scanned.length)}</Text>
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
        <TallyList
          tally={tally}
          tabs={TABS}
          words={t.van}
          trouble={scanning.trouble}
          onTrouble={scanning.onTrouble}
          renderRow={(number) => <VanRow number={number} today={today} onRemove={remove} />}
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
