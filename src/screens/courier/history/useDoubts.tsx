import { useState } from 'react';
import { SaveError } from '../../../components/form/SaveError';
import { Confirm } from '../../../components/layout/Confirm';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { confirmHandedOver } from '../../../store/commands/books';
import { useAppSelector } from '../../../store/hooks';
import { selectDaysInDoubt } from '../../../store/selectors/pastDays';
import { sumOf } from '../../../utils/domain/money';
import { useMessages } from '../../../utils/i18n';
import { useSave } from '../../shared/useSave';
import { STATE_LOOKS } from './describeDay';

/** A notice for each day in doubt, or for the one with this id, and the question behind its link. */
export function useDoubts(dayId?: string) {
  const t = useMessages();
  const { save, saveError } = useSave();
  const days = useAppSelector(selectDaysInDoubt).filter(({ id }) => id === (dayId ?? id));
  const [askedId, setAskedId] = useState<string>();
  const asked = days.find(({ id }) => id === askedId);

  return {
    days,
    notices: days.map(({ id, date }) => (
      <Notice
        key={id}
        {...STATE_LOOKS.inDoubt}
        title={t.history.ofDay(t.date(date))}
        action={{ label: t.history.handedOver, onPress: () => setAskedId(id) }}
      >
        {`${t.settlement.inDoubt} ${t.history.countedAgain}`}
      </Notice>
    )),
    question: asked && (
      <Confirm
        title={t.history.handedOverTitle}
        confirmLabel={t.history.handedOverConfirm}
        onConfirm={() => save(confirmHandedOver(asked.id))}
        onCancel={() => setAskedId(undefined)}
      >
        <SaveError message={saveError} />
        <Text>{t.history.handedOverBody(t.date(asked.date), t.money(sumOf(asked.parcels)))}</Text>
      </Confirm>
    ),
  };
}
