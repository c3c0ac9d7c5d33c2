import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/form/Choice';
import { ConfirmLeave } from '../../../components/form/ConfirmLeave';
import { MoneyField } from '../../../components/form/MoneyField';
import { NoteField } from '../../../components/form/NoteField';
import { PhotoField } from '../../../components/form/PhotoField';
import { SaveError } from '../../../components/form/SaveError';
import { IconButton } from '../../../components/IconButton';
import { Confirm } from '../../../components/layout/Confirm';
import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { CATEGORY_ICONS } from '../../../components/marks';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { deleteExpense, saveExpense } from '../../../store/commands/expenses';
import { EXPENSE_CATEGORIES } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { RestoredNotice } from '../../shared/form/RestoredNotice';
import { useLeaveGuard } from '../../shared/form/useLeaveGuard';
import type { ScreenProps } from '../../shared/navigation';
import { useSave } from '../../shared/useSave';
import { useExpenseForm } from './useExpenseForm';

export function ExpenseForm({ navigation, route: { params } }: ScreenProps<'Expense'>) {
  const t = useMessages();
  const { id, draft, change, problems, ...form } = useExpenseForm(params.id);
  const { save, saveError } = useSave();
  const guard = useLeaveGuard(form.isTouched, () => navigation.goBack());
  const [isDeleting, setIsDeleting] = useState(false);

  async function submit() {
    if (!form.report) return problems.show();
    await save(saveExpense(id, form.report, form.receipt), guard.finish);
  }

  async function remove() {
    if (!(await save(deleteExpense(id), guard.finish))) setIsDeleting(false);
  }

  const question = guard.isAsking ? (
    <ConfirmLeave {...guard.question} />
  ) : (
    isDeleting && (
      <Confirm
        destructive
        title={t.expenses.deleteTitle}
        confirmLabel={t.expenses.confirmDelete}
        onConfirm={remove}
        onCancel={() => setIsDeleting(false)}
      >
        <Text>{t.expenses.deleteBody}</Text>
      </Confirm>
    )
  );

  return (
    <Screen
      title={params.id ? t.expenses.edit : t.expenses.add}
      onBack={guard.requestLeave}
      tools={
        params.id && (
          <IconButton
            icon="trash-can-outline"
            label={t.expenses.delete}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      overlay={question || form.camera}
      footer={
        <>
          <SaveError message={saveError} />
          <Button label={t.common.save} onPress={submit} />
        </>
      }
    >
      <ScrollArea
        top={
          <>
            <RestoredNotice />
            {form.refusal && <Notice tone="danger">{t.fault[form.refusal]}</Notice>}
          </>
        }
      >
        <Choice
          {...problems.of('category')}
          label={t.expenses.category}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: t.category[value],
            icon: CATEGORY_ICONS[value],
          }))}
          value={draft.category}
          onChange={(category) => change({ category })}
        />
        <MoneyField
          {...problems.of('amount')}
          label={t.expenses.amount}
          value={draft.amount}
          onChangeText={(amount) => change({ amount })}
        />
        <PhotoField {...form.photoField} label={t.expenses.receipt} />
        <NoteField
          {...problems.of('note')}
          value={draft.note}
          onChangeText={(note) => change({ note })}
        />
      </ScrollArea>
    </Screen>
  );
}
