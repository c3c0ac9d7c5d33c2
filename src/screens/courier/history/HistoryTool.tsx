import { IconButton } from '../../../components/IconButton';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';

export function HistoryTool() {
  const t = useMessages();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="history"
      label={t.history.title}
      onPress={() => navigation.navigate('History')}
    />
  );
}
