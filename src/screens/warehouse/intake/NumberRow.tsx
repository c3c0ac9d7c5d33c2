import { memo } from 'react';
import { useAppSelector } from '../../../store/hooks';
import {
  selectExpected,
  selectScanned,
  selectScannedElsewhere,
} from '../../../store/selectors/intake';
import { standingOf } from '../../../utils/domain/tally';
import { useMessages } from '../../../utils/i18n';
import { TallyRow } from '../../shared/scanner/TallyRow';

interface Props {
  batchId: string;
  number: string;
  onRemove?: (number: string) => void;
}

export const NumberRow = memo(function NumberRow({ batchId, number, onRemove }: Props) {
  const t = useMessages();
  const standing = useAppSelector((state) =>
    standingOf(number, selectExpected(state, batchId), selectScanned(state, batchId)),
  );
  const isOwn = useAppSelector((state) => !selectScannedElsewhere(state, batchId).has(number));
  return (
    <TallyRow
      number={number}
      standing={standing}
      label={t.intake.counts[standing === 'found' ? 'scanned' : standing]}
      onRemove={isOwn ? onRemove : undefined}
    />
  );
});
