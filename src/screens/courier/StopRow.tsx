import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Entry } from '../../components/Entry';
import { useAppSelector } from '../../store/hooks';
import { selectStop } from '../../store/selectors/route';
import { isUnresolved } from '../../utils/domain/model';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from '../shared/navigation';
import { stopMarks } from './stopMarks';

/** Reads its own stop, so that an outcome renders this row and no other. */
export const StopRow = memo(function StopRow({ id }: { id: string }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const stop = useAppSelector((state) => selectStop(state, id), shallowEqual);
  if (!stop) return null;

  const cents = stop.codCollected ?? stop.codAmount;
  return (
    <Entry
      title={stop.recipientName}
      detail={stop.address}
      amount={cents > 0 || stop.codAmount > 0 ? t.money(cents) : undefined}
      marks={stopMarks(t, stop)}
      receded={stop.withdrawn || !isUnresolved(stop)}
      onPress={() => navigation.navigate('Shipment', { id })}
    />
  );
});
