import { memo } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectStopsByNumber } from '../../../store/selectors/scan';
import { selectExpectedInVan, selectScannedInVan } from '../../../store/selectors/van';
import { standingOf } from '../../../utils/domain/tally';
import { useMessages } from '../../../utils/i18n';
import { TallyRow } from '../../shared/scanner/TallyRow';

interface Props {
  number: string;
  today: string;
  onRemove: (number: string) => void;
}

export const VanRow = memo(function VanRow({ number, today, onRemove }: Props) {
  const t = useMessages();
  const stop = useAppSelector((state) => selectStopsByNumber(state).get(number));
  const standing = useAppSelector((state) =>
    standingOf(number, selectExpectedInVan(state, today), selectScannedInVan(state, today)),
  );
  return (
    <TallyRow
      number={number}
      title={stop?.recipientName}
      detail={stop && `${stop.trackingNumber} · ${stop.address}`}
      standing={standing}
      // Without a mark, more of what is still to find fits under the camera.
      label={standing === 'missing' ? undefined : t.van.counts[standing]}
      onRemove={onRemove}
    />
  );
});
