import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Entry } from '../../components/Entry';
import { useAppSelector } from '../../store/hooks';
import { selectStop, type Stop } from '../../store/selectors/route';
import { selectStopChanges } from '../../store/selectors/stopStory';
import { isUnresolved } from '../../utils/domain/model';
import { useMessages, type Messages } from '../../utils/i18n';
import { useAppNavigation } from '../shared/navigation';
import { isDelivered, stopMarks } from './stopMarks';

/** What a delivery brought in, or else what is still unpaid. */
function amountOf(t: Messages, stop: Stop): string | undefined {
  const { paid, codAmount, toCollect } = stop;
  if (!isDelivered(stop)) return toCollect > 0 ? t.money(toCollect) : undefined;
  if (paid !== codAmount) return t.shipment.partOf(t.amount(paid), t.money(codAmount));
  return paid > 0 ? t.money(paid) : undefined;
}

/** Reads its own stop, so that an outcome renders this row and no other. */
export const StopRow = memo(function StopRow({ id }: { id: string }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const stop = useAppSelector((state) => selectStop(state, id), shallowEqual);
  const changes = useAppSelector((state) => selectStopChanges(state, id), shallowEqual);
  if (!stop) return null;

  return (
    <Entry
      title={stop.recipientName}
      detail={stop.address}
      amount={amountOf(t, stop)}
      marks={stopMarks(t, stop, changes)}
      receded={stop.withdrawn || !isUnresolved(stop)}
      onPress={() => navigation.navigate('Shipment', { id })}
    />
  );
});
