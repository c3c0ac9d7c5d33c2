import { memo } from 'react';
import type { Mark } from '../../components/Chips';
import { statusMark, unsentMark } from '../../components/marks';
import { isQueued, type ParcelAction } from '../../utils/domain/queue/action';
import { numberOf, spellingOf, stateOf } from '../../utils/domain/warehouse/runningList';
import { useMessages, type Messages } from '../../utils/i18n';
import { useAppNavigation } from '../shared/navigation';
import { ScanRow } from '../shared/scanner/ScanRow';

function marksOf(t: Messages, row: ParcelAction): Mark[] {
  const { counts, unknown, refused } = t.receive;
  const status = row.officeCopy ? [statusMark(t, row.officeCopy.status)] : [];
  switch (stateOf(row)) {
    case 'pending':
      return [{ ...unsentMark(t, 'waiting'), label: counts.pending }];
    case 'received':
      return [{ icon: 'check-circle', tone: 'success', label: counts.received }];
    case 'created':
      return [
        statusMark(t, row.officeCopy?.status ?? 'created'),
        ...(isQueued(row) ? [unsentMark(t, 'waiting')] : []),
      ];
    case 'takeBack':
      return [{ icon: 'arrow-left-bold', tone: 'signal', label: t.receive.takeBack }];
    case 'outdated':
      return [{ icon: 'history', tone: 'danger', label: t.receive.outdated }, ...status];
    case 'unknown':
      return [{ icon: 'help-circle', tone: 'danger', label: unknown }];
    case 'refused':
      return [{ icon: 'cancel', tone: 'danger', label: refused }, ...status];
    case 'stuck':
      return [unsentMark(t, 'flagged')];
  }
}

/** A row that could not be sent opens its reason. An unknown code has no shipment to open. */
function openerOf(row: ParcelAction, navigation: ReturnType<typeof useAppNavigation>) {
  const [state, trackingNumber] = [stateOf(row), spellingOf(row)];
  if (state === 'stuck') return () => navigation.navigate('Pending');
  if (state === 'unknown' || !trackingNumber) return undefined;
  return () => navigation.navigate('WarehouseShipment', { trackingNumber });
}

const ParcelRow = memo(function ParcelRow({ row }: { row: ParcelAction }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const state = stateOf(row);
  // A platform may accept a shipment without telling the number that it issued.
  const noNumber = isQueued(row) ? t.receive.numberPending : t.receive.numberUntold;
  const parcel = row.officeCopy ?? (row.kind === 'createShipment' ? row.payload : undefined);
  const item = state === 'takeBack' && row.officeCopy?.takeBackNote;
  const create = {
    word: t.receive.create,
    label: t.create.title,
    onPress: () => navigation.navigate('CreateShipment', { trackingNumber: spellingOf(row) }),
  };

  return (
    <ScanRow
      title={numberOf(row) ?? noNumber}
      amount={parcel?.codAmount && state !== 'takeBack' ? t.money(parcel.codAmount) : undefined}
      detail={parcel && `${parcel.recipientName}${item ? `: ${item}` : `, ${parcel.city}`}`}
      marks={marksOf(t, row)}
      onPress={openerOf(row, navigation)}
      action={state === 'unknown' ? create : undefined}
    />
  );
});

export const renderParcel = ({ item }: { item: ParcelAction }) => <ParcelRow row={item} />;
