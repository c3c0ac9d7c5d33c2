import { memo } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';

export const VanCheckTool = memo(function VanCheckTool() {
  const t = useMessages();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="truck-check-outline"
      label={t.van.title}
      onPress={() => navigation.navigate('VanCheck')}
    />
  );
});
