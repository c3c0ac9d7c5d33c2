import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { Notice } from '../../../components/Notice';
import { useMessages } from '../../../utils/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { Headline } from './Headline';
import { ShipmentDetails } from './ShipmentDetails';

/** The answer to an online lookup. */
export function FoundShipment({ navigation, route }: ScreenProps<'FoundShipment'>) {
  const t = useMessages();
  return (
    <Screen title={t.shipment.title} onBack={navigation.goBack}>
      <ScrollArea
        top={
          <>
            <Headline shipment={route.params.shipment} />
            <Notice tone="warning">{t.shipment.readOnly}</Notice>
          </>
        }
      >
        <ShipmentDetails shipment={route.params.shipment} />
      </ScrollArea>
    </Screen>
  );
}
