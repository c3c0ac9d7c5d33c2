import { IconButton } from '../../../components/IconButton';
import { navigateTo } from '../../../utils/device/links';
import {
  canNavigateTo,
  destinationOf,
  type Located,
} from '../../../utils/domain/courier/destination';
import { useMessages } from '../../../utils/i18n';
import { useOpenApp } from '../../shared/useOpenApp';
import { ContactButton } from './ContactButton';

/** Opens the phone's maps app. Unless `iconOnly`, it fills the width that its row leaves it. */
export function NavigateButton({ shipment, iconOnly }: { shipment: Located; iconOnly?: boolean }) {
  const t = useMessages();
  const open = useOpenApp();
  if (!canNavigateTo(shipment)) return null;
  const Control = iconOnly ? IconButton : ContactButton;
  return (
    <Control
      icon="navigation-variant"
      label={t.contact.navigate}
      onPress={() => open(navigateTo(destinationOf(shipment)))}
    />
  );
}
