import { memo } from 'react';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import {
  selectExpected,
  selectScanned,
  selectScannedElsewhere,
} from '../../../store/selectors/intake';
import { selectScannedCode } from '../../../store/selectors/spelling';
import { standingOf } from '../../../utils/domain/tally';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { TallyRow } from '../../shared/scanner/TallyRow';

interface Props {
  batchId: string;
  number: string;
  onRemove?: (number: string) => void;
}

export const NumberRow = memo(function NumberRow({ batchId, number, onRemove }: Props) {
  const t = useMessages();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const standing = useAppSelector((state) =>
    standingOf(number, selectExpected(state, batchId), selectScanned(state, batchId)),
  );
  const isOwn = useAppSelector((state) => !selectScannedElsewhere(state, batchId).has(number));
  const open = () =>
    navigation.navigate('WarehouseShipment', {
      trackingNumber: selectScannedCode(store.getState(), number),
    });
  return (
    <TallyRow
      number={number}
      standing={standing}
      label={t.intake.counts[standing === 'found' ? 'scanned' : standing]}
      onPress={open}
      onRemove={isOwn ? onRemove : undefined}
    />
  );
});
