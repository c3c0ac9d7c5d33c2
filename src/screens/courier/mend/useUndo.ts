import { flash } from '../../../components/Flash';
import { undoSave } from '../../../store/commands/undo';
import { useAppDispatch } from '../../../store/hooks';
import type { UndoableSave } from '../../../store/selectors/mending';
import { cashIn } from '../../../utils/domain/courier/cash';
import { useMessages, type Messages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';

/** Such as "Delivered · Ana Petrović · 20.00 €". */
export function saveText(t: Messages, { outcomes }: UndoableSave): string {
  const [first] = outcomes;
  if (!first) return '';
  const cash = outcomes.reduce((sum, { payload }) => sum + cashIn(payload), 0);
  return joined(
    [
      t.status[first.payload.outcome],
      first.parcel.recipientName,
      outcomes.length > 1 && t.route.parcels(outcomes.length),
      cash > 0 && t.money(cash),
    ],
    ' · ',
  );
}

/** Undoes a save, and says in a toast whether that worked. */
export function useUndo() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  return async (save: UndoableSave) => {
    const result = await dispatch(undoSave(save.id));
    if (result === 'saved') flash('news', t.route.undone(saveText(t, save)));
    // The usual "Not saved" would read as if the outcome were lost.
    else if (result === 'storage') flash('danger', t.route.notUndone);
    else if (result !== 'ignored') flash('danger', t.saveProblem[result]);
  };
}
