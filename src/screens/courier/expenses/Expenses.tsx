import { FlatList } from 'react-native';
import { Button } from '../../../components/Button';
import type { Mark } from '../../../components/Chips';
import { Entry } from '../../../components/Entry';
import { Figure } from '../../../components/Figure';
import { Band } from '../../../components/layout/Band';
import { Screen } from '../../../components/layout/Screen';
import { unsentMark } from '../../../components/marks';
import { Placeholder } from '../../../components/Placeholder';
import { useAppSelector } from '../../../store/hooks';
import { selectExpenses, selectIsDayOpen } from '../../../store/selectors/day';
import { selectUnsent } from '../../../store/selectors/outbox';
import { expenseSubject } from '../../../utils/domain/queue/kinds';
import type { ExpenseEntry } from '../../../utils/domain/courier/expenseList';
import { sumOf } from '../../../utils/domain/money';
import { useMessages } from '../../../utils/i18n';
import { LIST_PROPS } from '../../shared/lists';
import type { ScreenProps } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';

export function Expenses({ navigation }: ScreenProps<'Expenses'>) {
  const t = useMessages();
  const expenses = useAppSelector(selectExpenses);
  const isDayOpen = useAppSelector(selectIsDayOpen);
  const open = (id?: string) => navigation.navigate('Expense', { id });

  return (
    <Screen
      title={t.expenses.title}
      onBack={navigation.goBack}
      footer={isDayOpen && <Button icon="plus" label={t.expenses.add} onPress={() => open()} />}
    >
      <FlatList
        {...LIST_PROPS}
        data={expenses}
        renderItem={({ item }) => <ExpenseRow expense={item} onPress={() => open(item.id)} />}
        ListHeaderComponent={
          <>
            <Band>
              <Figure color="onBrand" label={t.common.total} value={t.money(sumOf(expenses))} />
            </Band>
            <RecordNotices />
          </>
        }
        ListEmptyComponent={
          <Placeholder
            icon="receipt-text-outline"
            title={t.expenses.emptyTitle}
            body={t.expenses.emptyBody}
          />
        }
      />
    </Screen>
  );
}

function ExpenseRow({ expense, onPress }: { expense: ExpenseEntry; onPress: () => void }) {
  const t = useMessages();
  const unsent = useAppSelector((state) => selectUnsent(state, expenseSubject(expense.id)));
  const marks: Mark[] = [];
  if (expense.photoId || expense.receiptUrl) {
    marks.push({ icon: 'image-check', tone: 'neutral', label: t.expenses.receipt });
  }
  if (unsent) marks.push(unsentMark(t, unsent));
  return (
    <Entry
      title={t.category[expense.category]}
      amount={t.money(expense.amount)}
      detail={expense.note ?? undefined}
      marks={marks}
      onPress={onPress}
    />
  );
}
