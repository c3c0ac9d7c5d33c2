import { useState } from 'react';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { clearList } from '../../../store/commands/parcels';
import { useAppStore } from '../../../store/hooks';
import {
  selectClearable,
  selectSentCreationCount,
  selectRowGroups,
} from '../../../store/selectors/runningList';
import { isRejectedScan } from '../../../utils/domain/queue/action';
import { useMessages } from '../../../utils/i18n';
import { ConfirmCommand } from '../../shared/ConfirmCommand';

interface Props {
  onCleared: () => void;
  onClose: () => void;
}

export function ConfirmClear({ onCleared, onClose }: Props) {
  const t = useMessages();
  const store = useAppStore();
  const [asked] = useState(() => ({
    answered: selectClearable(store.getState()),
    flagged: selectRowGroups(store.getState()).flagged.filter(isRejectedScan).length,
    created: selectSentCreationCount(store.getState()),
  }));

  return (
    <ConfirmCommand
      title={t.receive.clearTitle}
      confirmLabel={t.receive.clear}
      command={clearList(asked.answered)}
      onDone={onCleared}
      onClose={onClose}
    >
      {asked.flagged > 0 && (
        <Notice inset tone="danger">
          {t.receive.clearFlagged(asked.flagged)}
        </Notice>
      )}
      {asked.created > 0 && (
        <Notice inset tone="warning">
          {t.receive.clearCreated(asked.created)}
        </Notice>
      )}
      <Text>{t.receive.clearBody}</Text>
    </ConfirmCommand>
  );
}
