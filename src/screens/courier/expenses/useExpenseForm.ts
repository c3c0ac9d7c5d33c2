import { useState } from 'react';
import { useProblems } from '../../../components/form/useProblems';
import { newSubjectId } from '../../../store/commands/enqueue';
import type { Receipt } from '../../../store/commands/expenses';
import { useAppStore } from '../../../store/hooks';
import type { State } from '../../../store/makeStore';
import { selectDay } from '../../../store/selectors/day';
import { selectRefused } from '../../../store/selectors/outbox';
import { isExpenseAction } from '../../../utils/domain/queue/action';
import { expenseSubject } from '../../../utils/domain/queue/kinds';
import { readExpenseDraft } from '../../../utils/domain/courier/expense';
import { useMessages, type Messages } from '../../../utils/i18n';
import { useDraft } from '../../shared/form/useDraft';
import { usePhoto } from '../../shared/form/usePhoto';

function openExpense(t: Messages, state: State, id: string) {
  const expense = selectDay(state).expenses.get(id);
  const refused = selectRefused(state, expenseSubject(id));
  // A refused expense that was deleted since is no longer in the day.
  const entered = expense ?? (refused && isExpenseAction(refused) ? refused.payload : undefined);
  return {
    id,
    category: entered?.category ?? null,
    amount: entered ? t.amount(entered.amount) : '',
    note: entered?.note ?? '',
    photoId: expense?.photoId ?? null,
    keepsUploaded: Boolean(expense?.receiptUrl),
  };
}

/** The form's draft and what is wrong with it, for a new expense or for the one with this id. */
export function useExpenseForm(existingId: string | undefined) {
  const t = useMessages();
  const store = useAppStore();
  const { draft, opened, isChanged, change } = useDraft(
    'expense',
    () => openExpense(t, store.getState(), existingId ?? store.dispatch(newSubjectId())),
    ({ id }) => [expenseSubject(id)],
  );
  const { id, photoId, keepsUploaded } = draft;
  const [refusal] = useState(() => selectRefused(store.getState(), expenseSubject(id))?.lastError);
  const photo = usePhoto(photoId, (taken) => change({ photoId: taken }));

  const read = readExpenseDraft(draft);
  const found = 'problems' in read ? read.problems : {};
  const problems = useProblems({
    category: found.category && t.expenses.categoryMissing,
    amount: found.amount && t.moneyProblem[found.amount],
    note: found.note && t.form.noteTooLong,
  });

  const attached = photoId !== null || keepsUploaded;
  const newPhotoId = photoId === opened.photoId ? null : photoId;
  const receipt: Receipt = newPhotoId ? { photoId: newPhotoId } : attached ? 'unchanged' : 'none';

  return {
    id,
    refusal,
    draft,
    change,
    problems,
    receipt,
    camera: photo.camera,
    /** Undefined while anything is wrong. */
    report: 'report' in read ? read.report : undefined,
    isTouched: isChanged,
    photoField: {
      ...photo.field,
      attached,
      onRemove: () => change({ photoId: null, keepsUploaded: false }),
    },
  };
}
