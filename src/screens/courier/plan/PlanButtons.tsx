import { Button } from '../../../components/Button';
import { SaveError } from '../../../components/form/SaveError';
import { Row } from '../../../components/layout/Row';
import { makeNext } from '../../../store/commands/plan';
import { useAppSelector } from '../../../store/hooks';
import { selectDay, selectIsDayOpen } from '../../../store/selectors/day';
import { selectNextStop } from '../../../store/selectors/plan';
import { isOpenIn } from '../../../utils/domain/courier/day';
import { useMessages } from '../../../utils/i18n';
import { useSave } from '../../shared/useSave';

interface Props {
  id: string;
  onMadeNext: () => void;
  onLater: () => void;
}

/** On the card of an open stop: drive there next, or come back to it later. */
export function PlanButtons({ id, onMadeNext, onLater }: Props) {
  const t = useMessages();
  const { save, saveError } = useSave();
  const isOpen = useAppSelector(
    (state) => selectIsDayOpen(state) && isOpenIn(selectDay(state), id),
  );
  const isNext = useAppSelector((state) => isOpen && selectNextStop(state)?.ids.includes(id));
  if (!isOpen) return null;

  return (
    <>
      <SaveError message={saveError} />
      <Row>
        {!isNext && (
          <Button
            kind="quiet"
            icon="arrow-collapse-up"
            label={t.route.makeNext}
            onPress={() => save(makeNext(id), onMadeNext)}
          />
        )}
        <Button kind="quiet" icon="clock-outline" label={t.later.title} onPress={onLater} />
      </Row>
    </>
  );
}
