import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useProblems } from '../../../components/form/useProblems';
import { newSubjectId } from '../../../store/commands/enqueue';
import type { Receipt } from '../../../store/commands/expenses';
import { useAppStore } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectRefused } from '../../../store/selectors/outbox';
import { isExpenseAction } from '../../../utils/domain/queue/action';
import { expenseSubject } from '../../../utils/domain/queue/kinds';
import { readExpenseDraft, type ExpenseDraft } from '../../../utils/domain/courier/expense';
import { useMessages } from '../../../utils/i18n';
import { usePhoto } from '../../shared/usePhoto';

/** The form's draft and what is wrong with it, for a new expense or for the one with this id. */
export function useExpenseForm(existingId: string | undefined) {
  const t = useMessages();
  const store = useAppStore();
  const [opened] = useState(() => {
    const id = existingId ?? store.dispatch(newSubjectId());
    const expense = selectDay(store.getState()).expenses.get(id);
    const refused = selectRefused(store.getState(), expenseSubject(id));
    // A refused expense that was deleted since is no longer in the day.
    const entered = expense ?? (refused && isExpenseAction(refused) ? refused.payload : undefined);
    const draft: ExpenseDraft = {
      category: entered?.category ?? null,
      amount: entered ? t.amount(entered.amount) : '',
      note: entered?.note ?? '',
    };
    return {
      id,
      draft,
      refusal: refused?.lastError,
      photoId: expense?.photoId,
      isUploaded: Boolean(expense?.receiptUrl),
    };
  });
  const [draft, setDraft] = useState(opened.draft);
  const [keepsUploaded, setKeepsUploaded] = useState(opened.isUploaded);
  const [photoId, setPhotoId] = useState(opened.photoId ?? null);
  const photo = usePhoto(photoId, setPhotoId);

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
  const hadReceipt = opened.isUploaded || opened.photoId !== undefined;

  return {
    id: opened.id,
    refusal: opened.refusal,
    draft,
    problems,
    receipt,
    camera: photo.camera,
    /** Undefined while anything is wrong. */
    report: 'report' in read ? read.report : undefined,
    isTouched: !shallowEqual(draft, opened.draft) || newPhotoId !== null || attached !== hadReceipt,
    change: (changes: Partial<ExpenseDraft>) => setDraft((before) => ({ ...before, ...changes })),
    photoField: {
      ...photo.field,
      attached,
      onRemove() {
        photo.field.onRemove();
        setKeepsUploaded(false);
      },
    },
  };
}
