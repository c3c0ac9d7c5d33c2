import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { CountTabs } from '../../../components/CountTabs';
import { flash } from '../../../components/Flash';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { removeScan } from '../../../store/commands/intake';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIntakeCount } from '../../../store/selectors/intake';
import {
  INTAKE_COUNTS,
  isLocked,
  type Intake,
  type IntakeCount,
} from '../../../utils/domain/warehouse/intake';
import { useMessages } from '../../../utils/i18n';
import { LIST_PROPS } from '../../shared/lists';
import { useFaultText } from '../../shared/useFaultText';
import { RecordNotices } from '../../shared/notices';
import { CameraNotice, type CameraState } from '../../shared/scanner/CameraNotice';
import { NumberRow } from './NumberRow';

interface Props extends CameraState {
  intake: Intake;
  onRemoved: () => void;
}

/** The four counts, and the numbers behind the chosen one. */
export function BatchList({ intake, onRemoved, ...camera }: Props) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const batchId = intake.batch.id;
  const count = useAppSelector((state) => selectIntakeCount(state, batchId));
  const [shown, setShown] = useState<IntakeCount>('missing');

  const remove = useCallback(
    async (number: string) => {
      if ((await dispatch(removeScan(batchId, number))) !== 'saved') return;
      flash('news', t.intake.removed(number));
      onRemoved();
    },
    [batchId, dispatch, onRemoved, t],
  );

  return (
    <FlatList
      {...LIST_PROPS}
      data={count[shown]}
      keyExtractor={(number) => number}
      renderItem={({ item }) => (
        <NumberRow
          batchId={batchId}
          number={item}
          onRemove={isLocked(intake) ? undefined : remove}
        />
      )}
      ListHeaderComponent={
        <>
          <CountTabs
            label={t.intake.numbers}
            tabs={INTAKE_COUNTS.map((name) => ({
              name,
              label: t.intake.counts[name],
              count: count[name].length,
              isAlarming: name === 'extra',
            }))}
            value={shown}
            onChange={setShown}
          />
          <ClosingNotice intake={intake} />
          <RecordNotices />
          <CameraNotice {...camera} />
        </>
      }
      ListEmptyComponent={<Placeholder title={t.intake.none[shown]} />}
    />
  );
}

function ClosingNotice({ intake }: { intake: Intake }) {
  const t = useMessages();
  const refusal = useFaultText()(intake.closing);
  if (isLocked(intake)) return <Notice tone="warning">{t.intake.closedHere}</Notice>;
  if (refusal) return <Notice tone="danger">{refusal}</Notice>;
  return intake.isClosedElsewhere && <Notice tone="warning">{t.intake.closedElsewhereBody}</Notice>;
}
