import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { refreshIfOld } from '../../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsDayOpen } from '../../../store/selectors/day';
import { selectDoorStops } from '../../../store/selectors/doors';
import { selectMending } from '../../../store/selectors/mending';
import { selectRefused } from '../../../store/selectors/outbox';
import { areSameStops, isOpenStop, selectStop, type Stop } from '../../../store/selectors/route';
import { selectStopChanges } from '../../../store/selectors/stopStory';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import type { Outcome } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { useRestored } from '../../shared/form/useDraft';
import type { Routes, ScreenProps } from '../../shared/navigation';
import { MendBar } from '../mend/MendBar';
import { ReopenSheet } from '../mend/ReopenSheet';
import { useRestoredReopening } from '../mend/useReopenForm';
import { OutcomeSheet } from '../outcome/OutcomeSheet';
import { useRestoredSheet } from '../outcome/useRestoredSheet';
import { LaterNotice } from '../plan/LaterNotice';
import { LaterSheet } from '../plan/LaterSheet';
import { PlanButtons } from '../plan/PlanButtons';
import { NextScan } from '../scan/NextScan';
import { GoneShipment } from './GoneShipment';
import { Headline } from './Headline';
import { OtherParcels } from './OtherParcels';
import { OutcomeButtons } from './OutcomeButtons';
import { ShipmentDetails } from './ShipmentDetails';
import { StopNotices } from './StopNotices';

/** Save goes back to these lists. From anywhere else it leads to the route and its next stop. */
const WORK_LISTS: (keyof Routes)[] = ['Settlement', 'Cash', 'Pending'];

/** If a refresh takes the shipment away, the card stays, and with it any open sheet. */
function useLastingStop(id: string): Stop | undefined {
  const stop = useAppSelector((state) => selectStop(state, id), shallowEqual);
  const [lastSeen, setLastSeen] = useState(stop);
  if (stop && stop !== lastSeen) setLastSeen(stop);
  return stop ?? (lastSeen && { ...lastSeen, withdrawn: true });
}

export function ShipmentCard({ navigation, route: { params } }: ScreenProps<'Shipment'>) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const stop = useLastingStop(params.id);
  const changes = useAppSelector((state) => selectStopChanges(state, params.id), shallowEqual);
  const door = useAppSelector((state) => selectDoorStops(state, params.id), areSameStops);
  const isDayOpen = useAppSelector(selectIsDayOpen);
  const refused = useAppSelector((state) => selectRefused(state, shipmentSubject(params.id)));
  const mending = useAppSelector((state) => selectMending(state, params.id), shallowEqual);
  const [reopening, setReopening] = useState(useRestoredReopening());
  const [outcome, setOutcome] = useState<Outcome | null>(useRestoredSheet()?.outcome ?? null);
  const [isPostponing, setIsPostponing] = useState(useRestored('later') !== undefined);
  // Decided once, since saving the sheet of a shipment that is gone brings it back as withdrawn.
  const [isGone] = useState(!stop);
  useEffect(() => dispatch(refreshIfOld()), [dispatch]);
  if (isGone || !stop) return <GoneShipment />;

  const origin = navigation.getState().routes.at(-2)?.name;
  const isFromList = WORK_LISTS.some((name) => name === origin);
  const leave = () => (isFromList ? navigation.goBack() : navigation.popTo('Home'));
  const takesOutcome = isDayOpen && (refused !== undefined || isOpenStop(stop));

  const outcomeSheet = outcome && (
    <OutcomeSheet
      shipmentId={stop.id}
      parcel={stop}
      outcome={outcome}
      isSilent={!isFromList && !refused}
      onClose={(saved) => (saved ? leave() : setOutcome(null))}
    />
  );
  const reopenSheet = reopening && (
    <ReopenSheet outcome={reopening} onClose={() => setReopening(undefined)} />
  );
  const laterSheet = isPostponing && (
    <LaterSheet
      id={stop.id}
      recipient={stop.recipientName}
      onClose={(saved) => (saved ? leave() : setIsPostponing(false))}
    />
  );
  const sheet = outcomeSheet || reopenSheet || laterSheet;

  return (
    <Screen
      title={t.shipment.title}
      onBack={navigation.goBack}
      footer={
        takesOutcome ? (
          <OutcomeButtons onChoose={setOutcome} />
        ) : (
          mending && <MendBar mending={mending} onReopen={setReopening} />
        )
      }
      overlay={sheet}
    >
      {params.byHandheld && <NextScan id={stop.id} isPaused={Boolean(sheet)} />}
      <ScrollArea
        top={
          <>
            <Headline shipment={stop} door={door} />
            <LaterNotice id={stop.id} />
            <StopNotices stop={stop} changes={changes} refused={refused} />
          </>
        }
      >
        <ShipmentDetails shipment={stop} changes={changes}>
          <PlanButtons id={stop.id} onLater={() => setIsPostponing(true)} onMadeNext={leave} />
          <OtherParcels
            id={stop.id}
            door={door}
            onOpen={(id) => navigation.replace('Shipment', { id })}
          />
        </ShipmentDetails>
      </ScrollArea>
    </Screen>
  );
}
