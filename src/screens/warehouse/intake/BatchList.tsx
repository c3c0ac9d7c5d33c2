import { memo, useCallback } from 'react';
import { removeScan } from '../../../store/commands/intake';
import { useAppSelector } from '../../../store/hooks';
import { selectIntakeCount } from '../../../store/selectors/intake';
import { INTAKE_COUNTS, isLocked, type Intake } from '../../../utils/domain/warehouse/intake';
import { useMessages } from '../../../utils/i18n';
import type { CameraState } from '../../shared/scanner/CameraNotice';
import { TallyList } from '../../shared/scanner/TallyList';
import { useRemoveScan } from '../../shared/scanner/useRemoveScan';
import { BatchNotices } from './BatchNotices';
import { NumberRow } from './NumberRow';

interface Props extends CameraState {
  intake: Intake;
  onRemoved: () => void;
}

/** The four counts, and the numbers behind the chosen one. */
export const BatchList = memo(function BatchList({ intake, onRemoved, ...camera }: Props) {
  const t = useMessages();
  const batchId = intake.batch.id;
  const tally = useAppSelector((state) => selectIntakeCount(state, batchId));
  const removal = useCallback((number: string) => removeScan(batchId, number), [batchId]);
  const remove = useRemoveScan(removal, onRemoved);

  return (
    <TallyList
      {...camera}
      tally={tally}
      tabs={INTAKE_COUNTS}
      words={t.intake}
      notices={<BatchNotices intake={intake} />}
      renderRow={(number) => (
        <NumberRow
          batchId={batchId}
          number={number}
          onRemove={isLocked(intake) ? undefined : remove}
        />
      )}
    />
  );
});
