import { memo } from 'react';
import { removeFromVan } from '../../../store/commands/van';
import { useAppSelector } from '../../../store/hooks';
import { selectVanTally } from '../../../store/selectors/van';
import { useMessages } from '../../../utils/i18n';
import type { CameraState } from '../../shared/scanner/CameraNotice';
import { TallyList } from '../../shared/scanner/TallyList';
import { useRemoveScan } from '../../shared/scanner/useRemoveScan';
import { VanRow } from './VanRow';

const TABS = ['found', 'missing', 'extra'] as const;

interface Props extends CameraState {
  today: string;
  onRemoved: () => void;
}

/** The three counts, and the parcels behind the chosen one. */
export const VanList = memo(function VanList({ today, onRemoved, ...camera }: Props) {
  const t = useMessages();
  const tally = useAppSelector((state) => selectVanTally(state, today));
  const remove = useRemoveScan(removeFromVan, onRemoved);

  return (
    <TallyList
      {...camera}
      tally={tally}
      tabs={TABS}
      words={t.van}
      renderRow={(number) => <VanRow number={number} today={today} onRemove={remove} />}
    />
  );
});
