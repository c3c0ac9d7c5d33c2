import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { Placeholder } from '../../../components/Placeholder';
import { countScan } from '../../../store/commands/intake';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectExpected, selectIntake } from '../../../store/selectors/intake';
import { isLocked } from '../../../utils/domain/warehouse/intake';
import { useMessages } from '../../../utils/i18n';
import { useLeaveGuard } from '../../shared/form/useLeaveGuard';
import type { ScreenProps } from '../../shared/navigation';
import { Scanner } from '../../shared/scanner/Scanner';
import { TypedScan } from '../../shared/scanner/TypedScan';
import { useScanner } from '../../shared/scanner/useScanner';
import { BatchList } from './BatchList';
import { CloseSheet } from './CloseSheet';

export function Batch({ navigation, route: { params } }: ScreenProps<'Batch'>) {
  const { id } = params;
  const t = useMessages();
  const store = useAppStore();
  const isTyping = useKeyboardShown();
  const intake = useAppSelector((state) => selectIntake(state, id));
  const isOpen = intake !== undefined && !isLocked(intake);
  const [savedNote] = useState(intake?.closing?.payload.note ?? '');
  const [note, setNote] = useState(savedNote);
  const [isClosing, setIsClosing] = useState(false);
  const guard = useLeaveGuard(isOpen && note !== savedNote, () => navigation.goBack());

  const isExpected = (number: string) => selectExpected(store.getState(), id).has(number);
  const scanning = useScanner({
    save: (code) => countScan(id, code),
    isKnown: isExpected,
    judge: (number) =>
      isExpected(number)
        ? { kind: 'accepted', title: t.intake.counted }
        : { kind: 'alarm', title: t.intake.notExpected },
  });

  const overlay = guard.isAsking ? (
    <ConfirmLeave {...guard.question} />
  ) : (
    isClosing &&
    intake && (
      <CloseSheet
        batchId={id}
        note={note}
        onChangeNote={setNote}
        onClosed={guard.finish}
        onCancel={() => setIsClosing(false)}
      />
    )
  );

  return (
    <Screen
      title={t.intake.batch(id)}
      onBack={guard.requestLeave}
      overlay={overlay}
      footer={
        isOpen && (
          <>
            <TypedScan take={scanning.take} />
            {!isTyping && (
              <Button
                kind="secondary"
                icon="clipboard-check-outline"
                label={t.intake.close}
                onPress={() => setIsClosing(true)}
              />
            )}
          </>
        )
      }
    >
      {isOpen && <Scanner scanning={scanning} isPaused={Boolean(overlay)} />}
      {intake ? (
        <BatchList
          intake={intake}
          trouble={scanning.trouble}
          onTrouble={scanning.onTrouble}
          onRemoved={scanning.dismiss}
        />
      ) : (
        <ScrollArea>
          <Placeholder icon="lock" title={t.saveProblem.batchClosed} />
        </ScrollArea>
      )}
    </Screen>
  );
}
