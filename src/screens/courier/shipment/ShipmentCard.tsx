import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectUnaccepted } from '../../../store/selectors/cash';
import { selectIsDayOpen } from '../../../store/selectors/day';
import { selectRefused } from '../../../store/selectors/outbox';
import { selectStop, type Stop } from '../../../store/selectors/route';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import { isUnresolved, type Outcome } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { OutcomeSheet } from '../outcome/OutcomeSheet';
import { OutcomeButtons } from './OutcomeButtons';
import { ShipmentDetails } from './ShipmentDetails';

/** If a refresh takes the shipment away, the card stays, and with it any open sheet. */
function useLastingStop(id: string): Stop | undefined {
  const stop = useAppSelector((state) => selectStop(state, id), shallowEqual);
  const [lastSeen, setLastSeen] = useState(stop);
  if (stop && stop !== lastSeen) setLastSeen(stop);
  return stop ?? (lastSeen && { ...lastSeen, withdrawn: true, changedByOffice: true });
}

export function ShipmentCard({ navigation, route: { params } }: ScreenProps<'Shipment'>) {
  const t = useMessages();
  const stop = useLastingStop(params.id);
  const isDayOpen = useAppSelector(selectIsDayOpen);
  const refusal = useAppSelector(
    (state) => selectRefused(state, shipmentSubject(params.id))?.lastError,
  );
  const held = useAppSelector(
    (state) => selectUnaccepted(state).find(({ shipmentId }) => shipmentId === params.id)?.amount,
  );
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  if (!stop) return null;

  const takesOutcome =
    isDayOpen && (refusal !== undefined || (!stop.withdrawn && isUnresolved(stop)));
  return (
    <Screen
      title={t.shipment.title}
      onBack={navigation.goBack}
      footer={takesOutcome && <OutcomeButtons onChoose={setOutcome} />}
      overlay={
        outcome && (
          <OutcomeSheet
            shipmentId={stop.id}
            parcel={stop}
            outcome={outcome}
            onClose={(saved) => (saved ? navigation.goBack() : setOutcome(null))}
          />
        )
      }
    >
      <ScrollArea
        top={
          <>
            {stop.changedByOffice && (
              <Notice tone="danger" icon="office-building" title={t.shipment.changedByOffice}>
                {stop.withdrawn ? t.shipment.withdrawn : t.shipment.overruled}
              </Notice>
            )}
            {refusal && (
              <Notice
                tone="danger"
                action={{ label: t.common.view, onPress: () => navigation.navigate('Pending') }}
              >
                {t.fault[refusal]}
              </Notice>
            )}
            {held !== undefined && (
              <Notice tone="warning" icon="hand-coin">
                {t.shipment.cashHeld(t.money(held))}
              </Notice>
            )}
            <RecordNotices />
          </>
        }
      >
        <ShipmentDetails shipment={{ ...stop, changedByOffice: false }} />
      </ScrollArea>
    </Screen>
  );
}
