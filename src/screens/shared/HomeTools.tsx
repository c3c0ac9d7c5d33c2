import { IconButton } from '../../components/IconButton';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from './navigation';
import { PendingBanner } from './PendingBanner';

export function HomeTools({ isBrief }: { isBrief?: boolean }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  return (
    <>
      <PendingBanner isBrief={isBrief} />
      <IconButton
        icon="cog-outline"
        label={t.settings.title}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
