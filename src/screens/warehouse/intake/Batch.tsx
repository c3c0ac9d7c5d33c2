import { useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { Placeholder } from '../../../components/Placeholder';
import { Text } from '../../../components/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIntake } from '../../../store/selectors/intake';
import { batchShown } from '../../../store/slices/intake';
import { isLocked, isUnited } from '../../../utils/domain/warehouse/intake';
import { useMessages } from '../../../utils/i18n';
import { useLeaveGuard } from '../../shared/form/useLeaveGuard';
import type { ScreenProps } from '../../shared/navigation';
import { Scanner } from '../../shared/scanner/Scanner';
import { TypedScan } from '../../shared/scanner/TypedScan';
import { BatchList } from './BatchList';
import { CloseSheet } from './CloseSheet';
import { useBatchScanner } from './useBatchScanner';

export function Batch({ navigation, route: { params } }: ScreenProps<'Batch'>) {
  const { id } = params;
  const t = useMessages();
  const dispatch = useAppDispatch();
  const isTyping = useKeyboardShown();
  const intake = useAppSelector((state) => selectIntake(state, id));
  const isOpen = intake !== undefined && !isLocked(intake);
  const [savedNote] = useState(intake?.closing?.payload.note ?? '');
  const [note, setNote] = useState(savedNote);
  const [isClosing, setIsClosing] = useState(false);
  const guard = useLeaveGuard(isOpen && note !== savedNote, () => navigation.goBack());
  const scanning = useBatchScanner(id);

  const openBatch = intake?.batch.state === 'open' ? intake.batch : undefined;
  useEffect(() => {
    dispatch(batchShown(openBatch));
  }, [dispatch, openBatch]);
  useEffect(() => () => void dispatch(batchShown(undefined)), [dispatch]);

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
      summary={
        intake && (
          <Text variant="bar" color="onBrand">
            {isUnited(intake) ? t.intake.officeCount : t.intake.ownCount}
          </Text>
        )
      }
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
