import { Button } from '../../../components/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { statusMark, typeMarks, unsentMark } from '../../../components/marks';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { Text } from '../../../components/Text';
import { isFound, type Finding } from '../../../store/commands/lookup';
import { useAppSelector } from '../../../store/hooks';
import { selectKnownShipment } from '../../../store/selectors/knownShipment';
import { selectRow } from '../../../store/selectors/runningList';
import type { Shipment } from '../../../utils/domain/model';
import { normaliseTrackingNumber } from '../../../utils/domain/tracking';
import { useMessages } from '../../../utils/i18n';
import { Deferred } from '../../shared/Deferred';
import { useToday } from '../../shared/device';
import type { ScreenProps } from '../../shared/navigation';
import { problemText } from '../../shared/useProblemText';
import { IssuedNumber } from '../create/IssuedNumber';
import { NextLookup } from './NextLookup';
import { RowNotice } from './RowNotice';
import { ShipmentBand } from './ShipmentBand';
import { ShipmentFacts } from './ShipmentFacts';
import { useFinding } from './useFinding';

/** Why there is no shipment from the platform. Undefined while it is being asked. */
type Miss = Exclude<Finding, Shipment> | undefined;

/** Shows what the phone knows at once, and then what the platform says. It changes nothing. */
export function WarehouseShipment({ navigation, route }: ScreenProps<'WarehouseShipment'>) {
  const t = useMessages();
  const today = useToday();
  const { trackingNumber } = route.params;
  const number = normaliseTrackingNumber(trackingNumber);
  const row = useAppSelector((state) => selectRow(state, number));
  const known = useAppSelector((state) => selectKnownShipment(state, number));
  const { finding, askAgain } = useFinding(trackingNumber, row);

  const [shipment, miss] = isFound(finding) ? [finding, undefined] : [known?.shipment, finding];
  const isUnsent = row?.state === 'waiting';
  const marks = [
    ...(shipment?.status ? [statusMark(t, shipment.status)] : []),
    ...(shipment ? typeMarks(t, shipment) : []),
    ...(isUnsent ? [unsentMark(t, 'waiting')] : []),
  ];
  const asOf = known && t.lookup.asOf(t.time(known.asOf, today));
  // The platform cannot know a shipment whose creation is still on its way.
  const isStale = asOf && miss && !(miss === 'unknown' && isUnsent);

  const remedy =
    miss === 'unknown' ? (
      <Button
        icon="plus"
        label={t.create.title}
        onPress={() => navigation.navigate('CreateShipment', { trackingNumber })}
      />
    ) : (
      miss && <Button label={t.common.tryAgain} onPress={askAgain} />
    );

  return (
    <Screen title={t.shipment.title} onBack={navigation.goBack} footer={!shipment && remedy}>
      <NextLookup navigation={navigation} />
      <ScrollArea
        top={
          <>
            <ShipmentBand number={number} shipment={shipment} marks={marks} />
            {!shipment && <IssuedNumber />}
            {row && <RowNotice row={row} />}
            {isStale && (
              <Notice
                tone="warning"
                icon="cloud-off-outline"
                action={{ label: t.common.retry, onPress: askAgain }}
              >
                {`${asOf} ${miss === 'unknown' ? t.scan.unknown : problemText(t, miss)}`}
              </Notice>
            )}
          </>
        }
      >
        <Deferred>
          {shipment ? <ShipmentFacts shipment={shipment} /> : <NoShipment miss={miss} />}
          {asOf && !finding && (
            <Text variant="small" color="muted">{`${asOf} ${t.lookup.checking}`}</Text>
          )}
        </Deferred>
      </ScrollArea>
    </Screen>
  );
}

function NoShipment({ miss }: { miss: Miss }) {
  const t = useMessages();
  if (!miss) return <Placeholder icon="spinner" title={t.lookup.loading} />;
  return miss === 'unknown' ? (
    <Placeholder icon="help-circle-outline" title={t.lookup.unknownTitle} body={t.scan.unknown} />
  ) : (
    <Placeholder icon="cloud-off-outline" title={t.lookup.notLoaded} body={problemText(t, miss)} />
  );
}
