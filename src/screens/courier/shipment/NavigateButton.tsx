import { navigateTo } from '../../../utils/device/links';
import {
  canNavigateTo,
  destinationOf,
  type Located,
} from '../../../utils/domain/courier/destination';
import { useMessages } from '../../../utils/i18n';
import { useOpenApp } from '../../shared/useOpenApp';
import { ContactButton } from './ContactButton';

/** Opens the phone's maps app. It fills the width that its row leaves it. */
export function NavigateButton({ shipment }: { shipment: Located }) {
  const t = useMessages();
  const open = useOpenApp();
  if (!canNavigateTo(shipment)) return null;
  return (
    <ContactButton
      icon="navigation-variant"
      label={t.contact.navigate}
      onPress={() => open(navigateTo(destinationOf(shipment)))}
    />
  );
}
