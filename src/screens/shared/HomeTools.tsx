import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from './navigation';
import { PendingBanner } from './PendingBanner';

/** On a narrower phone the pending banner's word would leave no room in a crowded bar. */
const ROOMY_WIDTH = 380;

export const HomeTools = memo(function HomeTools({ isCrowded }: { isCrowded?: boolean }) {
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const t = useMessages();
  const navigation = useAppNavigation();
  return (
    <>
      <PendingBanner isBrief={isCrowded && isNarrow} />
      <IconButton
        icon="cog-outline"
        label={t.settings.title}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
});
