import { memo } from 'react';
import { Entry } from '../../../components/Entry';
import { IconButton } from '../../../components/IconButton';
import { useAppSelector } from '../../../store/hooks';
import type { State } from '../../../store/makeStore';
import {
  selectExpected,
  selectScanned,
  selectScannedElsewhere,
} from '../../../store/selectors/intake';
import { useMessages } from '../../../utils/i18n';

const LOOKS = {
  scanned: { icon: 'check-circle', tone: 'success' },
  missing: { icon: 'circle-outline', tone: 'neutral' },
  extra: { icon: 'alert', tone: 'danger' },
} as const;

function standingOf(state: State, batchId: string, number: string) {
  if (!selectScanned(state, batchId).has(number)) return 'missing';
  return selectExpected(state, batchId).has(number) ? 'scanned' : 'extra';
}

interface Props {
  batchId: string;
  number: string;
  onRemove?: (number: string) => void;
}

export const NumberRow = memo(function NumberRow({ batchId, number, onRemove }: Props) {
  const t = useMessages();
  const standing = useAppSelector((state) => standingOf(state, batchId, number));
  const isOwn = useAppSelector((state) => !selectScannedElsewhere(state, batchId).has(number));
  return (
    <Entry
      title={number}
      marks={[{ ...LOOKS[standing], label: t.intake.counts[standing] }]}
      tool={
        onRemove &&
        isOwn &&
        standing !== 'missing' && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t.intake.remove(number)}
            onPress={() => onRemove(number)}
          />
        )
      }
    />
  );
});
