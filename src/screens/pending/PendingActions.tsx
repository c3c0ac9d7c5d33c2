import { useState } from 'react';
import { SectionList } from 'react-native';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/form/SaveError';
import { Confirm } from '../../components/layout/Confirm';
import { Screen } from '../../components/layout/Screen';
import { Placeholder } from '../../components/Placeholder';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { startShift } from '../../store/commands/day';
import { deleteExpense } from '../../store/commands/expenses';
import { receive } from '../../store/commands/parcels';
import { discardAction, syncNow } from '../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDay } from '../../store/selectors/day';
import { selectDropped, selectQueue } from '../../store/selectors/outbox';
import type { Action, OutcomeAction } from '../../utils/domain/queue/action';
import { useMessages } from '../../utils/i18n';
import { OutcomeSheet } from '../courier/outcome/OutcomeSheet';
import { LIST_PROPS } from '../shared/lists';
import type { ScreenProps } from '../shared/navigation';
import { StorageNotices } from '../shared/notices';
import { useSave } from '../shared/useSave';
import { ActionRow } from './ActionRow';
import { describeAction } from './describeAction';

export function PendingActions({ navigation }: ScreenProps<'Pending'>) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const { save, saveError } = useSave();
  const queue = useAppSelector(selectQueue);
  const dropped = useAppSelector(selectDropped);
  const [correcting, setCorrecting] = useState<OutcomeAction | null>(null);
  const [discarding, setDiscarding] = useState<Action | null>(null);

  function correct(action: Action) {
    switch (action.kind) {
      case 'openDay':
        return void save(startShift());
      case 'deleteExpense':
        return void save(deleteExpense(action.payload.id));
      case 'receive':
        return void save(receive(action.payload.trackingNumber));
      case 'recordOutcome':
        return setCorrecting(action);
      case 'createShipment':
        return navigation.navigate('CreateShipment', { id: action.payload.id });
      case 'closeBatch':
        return navigation.navigate('Batch', { id: action.payload.id });
      default:
        return navigation.navigate('Expense', { id: action.payload.id });
    }
  }

  async function discard({ id }: Action) {
    await save(discardAction(id));
    setDiscarding(null);
  }

  const overlay = correcting ? (
    <Correction action={correcting} onClose={() => setCorrecting(null)} />
  ) : (
    discarding && (
      <ConfirmDiscard
        action={discarding}
        onConfirm={() => discard(discarding)}
        onCancel={() => setDiscarding(null)}
      />
    )
  );

  return (
    <Screen
      title={t.pending.title}
      onBack={navigation.goBack}
      overlay={overlay}
      footer={
        queue.length > 0 && (
          <>
            <SaveError message={saveError} />
            <Button
              icon="cloud-upload-outline"
              label={t.pending.sendNow}
              onPress={() => dispatch(syncNow())}
            />
          </>
        )
      }
    >
      <SectionList
        {...LIST_PROPS}
        sections={[
          { key: t.pending.count(queue.length), data: queue },
          { key: t.pending.dropped, data: dropped },
        ].filter(({ data }) => data.length > 0)}
        renderSectionHeader={({ section }) => <SectionHeading>{section.key}</SectionHeading>}
        renderItem={({ item }) => (
          <ActionRow action={item} onCorrect={correct} onDiscard={setDiscarding} />
        )}
        ListHeaderComponent={
          <>
            <StorageNotices />
            {queue.length === 0 && (
              <Placeholder icon="cloud-check-outline" title={t.pending.emptyTitle} />
            )}
          </>
        }
      />
    </Screen>
  );
}

function Correction({ action, onClose }: { action: OutcomeAction; onClose: () => void }) {
  const { shipmentId, outcome } = action.payload;
  const shipment = useAppSelector((state) => selectDay(state).shipments.get(shipmentId));
  return (
    <OutcomeSheet
      shipmentId={shipmentId}
      parcel={shipment ?? action.parcel}
      outcome={outcome}
      onClose={onClose}
    />
  );
}

interface DiscardProps {
  action: Action;
  onConfirm: () => void;
  onCancel: () => void;
}

function ConfirmDiscard({ action, ...answers }: DiscardProps) {
  const t = useMessages();
  const { title, cents } = describeAction(t, action);
  return (
    <Confirm
      destructive
      title={t.pending.discardTitle}
      confirmLabel={t.pending.discard}
      {...answers}
    >
      <Text variant="heading">{title}</Text>
      <Text>{t.pending.discardBody}</Text>
      {action.kind === 'recordOutcome' && !!cents && (
        <Text>{t.pending.discardCash(t.money(cents))}</Text>
      )}
    </Confirm>
  );
}
