import { useState } from 'react';
import { SectionList } from 'react-native';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/form/SaveError';
import { Confirm } from '../../components/layout/Confirm';
import { Screen } from '../../components/layout/Screen';
import { Placeholder } from '../../components/Placeholder';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { discardAction, retry, sendAll } from '../../store/commands/pending';
import { useAppSelector } from '../../store/hooks';
import { selectDay } from '../../store/selectors/day';
import { selectSetbacks } from '../../store/selectors/mending';
import { selectListedQueue, selectPendingCount } from '../../store/selectors/outbox';
import type { Action, OutcomeAction } from '../../utils/domain/queue/action';
import { useMessages } from '../../utils/i18n';
import { OutcomeSheet } from '../courier/outcome/OutcomeSheet';
import { useRestoredSheet, type SheetSubject } from '../courier/outcome/useRestoredSheet';
import { LIST_PROPS } from '../shared/lists';
import type { ScreenProps } from '../shared/navigation';
import { StorageNotices } from '../shared/notices';
import { SignInOffer } from '../shared/SignInOffer';
import { useSave } from '../shared/useSave';
import { IssuedNumber } from '../warehouse/create/IssuedNumber';
import { ActionRow } from './ActionRow';
import { correctionOf } from './corrections';
import { useDescription } from './useDescription';

export function PendingActions({ navigation }: ScreenProps<'Pending'>) {
  const t = useMessages();
  const { save, saveError } = useSave();
  const queue = useAppSelector(selectListedQueue);
  const pendingCount = useAppSelector(selectPendingCount);
  const dropped = useAppSelector(selectSetbacks);
  const [correcting, setCorrecting] = useState(useRestoredSheet());
  const [discarding, setDiscarding] = useState<Action | null>(null);

  const openSheet = ({ payload: { shipmentId, outcome }, parcel }: OutcomeAction) =>
    setCorrecting({ shipmentId, parcel, outcome });
  const correct = (action: Action) =>
    correctionOf(action).start(action, { navigation, save, openSheet });

  async function discard({ id }: Action) {
    await save(discardAction(id));
    setDiscarding(null);
  }

  const overlay = correcting ? (
    <Correction {...correcting} onClose={() => setCorrecting(null)} />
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
              onPress={() => save(sendAll())}
            />
          </>
        )
      }
    >
      <SectionList
        {...LIST_PROPS}
        sections={[
          { key: t.pending.count(pendingCount), data: queue },
          { key: t.pending.dropped, data: dropped },
        ].filter(({ data }) => data.length > 0)}
        renderSectionHeader={({ section }) => <SectionHeading>{section.key}</SectionHeading>}
        renderItem={({ item }) => (
          <ActionRow
            action={item}
            onRetry={({ id }) => save(retry(id))}
            onCorrect={correct}
            onDiscard={setDiscarding}
          />
        )}
        ListHeaderComponent={
          <>
            <IssuedNumber />
            <StorageNotices />
            <SignInOffer />
            {queue.length === 0 && (
              <Placeholder icon="cloud-check-outline" title={t.pending.emptyTitle} />
            )}
          </>
        }
      />
    </Screen>
  );
}

function Correction({ parcel, ...sheet }: SheetSubject & { onClose: () => void }) {
  const shipment = useAppSelector((state) => selectDay(state).shipments.get(sheet.shipmentId));
  return <OutcomeSheet {...sheet} parcel={shipment ?? parcel} />;
}

interface DiscardProps {
  action: Action;
  onConfirm: () => void;
  onCancel: () => void;
}

function ConfirmDiscard({ action, ...answers }: DiscardProps) {
  const t = useMessages();
  const { title, onDiscard } = useDescription(action);
  return (
    <Confirm
      destructive
      title={t.pending.discardTitle}
      confirmLabel={t.pending.discard}
      {...answers}
    >
      <Text variant="heading">{title}</Text>
      <Text>{t.pending.discardBody}</Text>
      {onDiscard && <Text>{onDiscard}</Text>}
    </Confirm>
  );
}
