import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/Notice';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { OutcomeSheet } from '../outcome/OutcomeSheet';
import { useRestoredSheet } from '../outcome/useRestoredSheet';

/**
 * A card that came back after a kill, for a shipment that has left the route since. Its sheet can
 * still be saved, because the cash may have been taken.
 */
export function GoneShipment() {
  const { shipment: words } = useMessages();
  const { goBack } = useAppNavigation();
  const sheet = useRestoredSheet();
  return (
    <Screen
      title={words.title}
      onBack={goBack}
      overlay={sheet && <OutcomeSheet {...sheet} onClose={() => goBack()} />}
    >
      <Notice tone="danger" icon="office-building" title={words.changedByOffice}>
        {words.withdrawn}
      </Notice>
    </Screen>
  );
}
