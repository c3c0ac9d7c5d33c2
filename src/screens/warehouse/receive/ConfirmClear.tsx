import { useState } from 'react';
import { SaveError } from '../../../components/form/SaveError';
import { Confirm } from '../../../components/layout/Confirm';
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
import { useSave } from '../../shared/useSave';

interface Props {
  onCleared: () => void;
  onClose: () => void;
}

export function ConfirmClear({ onCleared, onClose }: Props) {
  const t = useMessages();
  const store = useAppStore();
  const { save, saveError } = useSave();
  const [asked] = useState(() => ({
    answered: selectClearable(store.getState()),
    flagged: selectRowGroups(store.getState()).flagged.filter(isRejectedScan).length,
    created: selectSentCreationCount(store.getState()),
  }));

  async function clear() {
    if (!(await save(clearList(asked.answered)))) return;
    onCleared();
    onClose();
  }

  return (
    <Confirm
      destructive
      title={t.receive.clearTitle}
      confirmLabel={t.receive.clear}
      onConfirm={clear}
      onCancel={onClose}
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
      <SaveError message={saveError} />
    </Confirm>
  );
}
