import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { balanceOf } from '../../../utils/domain/courier/cash';
import type { Cents, Payout, ShipmentCash, Totals } from '../../../utils/domain/model';
import { sumOf } from '../../../utils/domain/money';
import { useMessages } from '../../../utils/i18n';

interface Props {
  takings: Cents;
  expensesTotal: Cents;
  /** Null while the payouts are unknown. */
  totals: Totals | null;
  payouts: Payout[] | null;
  unaccepted: ShipmentCash[];
}

/** The day's arithmetic, line by line as the cashier will check it. */
export function Sum({ takings, expensesTotal, totals, payouts, unaccepted }: Props) {
  const t = useMessages();
  const less = (cents: Cents) => (cents > 0 ? `−${t.money(cents)}` : t.money(cents));
  return (
    <View style={styles.sum}>
      <Line label={t.settlement.takings} value={t.money(takings)} />
      <Line label={t.expenses.title} value={less(expensesTotal)} />
      <Line
        label={t.settlement.payouts}
        value={totals ? less(totals.payoutsTotal) : t.settlement.unknown}
      />
      {payouts?.map(({ id, description, amount }) => (
        <Text key={id} variant="small" color="muted">
          {`${description}: ${t.money(amount)}`}
        </Text>
      ))}
      <View style={styles.rule} />
      {totals ? (
        <Result totals={totals} unaccepted={unaccepted} />
      ) : (
        <Figure label={t.settlement.cashToHandOver} value={t.settlement.unknown} color="muted" />
      )}
    </View>
  );
}

/** The largest figure is always the one that changes hands. */
export function Result({ totals, unaccepted }: { totals: Totals; unaccepted: ShipmentCash[] }) {
  const { settlement: words, cash, money } = useMessages();
  const { inHand, owedToCourier } = balanceOf(totals, unaccepted);
  const lines = [{ label: words.cashToHandOver, value: money(totals.cashToHandOver) }];
  if (unaccepted.length > 0) {
    lines.push(
      { label: cash.unaccepted, value: money(sumOf(unaccepted)) },
      { label: words.inHand, value: money(inHand) },
    );
  }
  if (owedToCourier > 0) lines.push({ label: words.owed, value: money(owedToCourier) });

  return (
    <View style={styles.result}>
      {lines.map((line, index) =>
        index < lines.length - 1 ? (
          <Line key={line.label} {...line} />
        ) : (
          <Figure
            key={line.label}
            {...line}
            size="display"
            color={owedToCourier > 0 ? 'success' : 'brand'}
          />
        ),
      )}
    </View>
  );
}

function Line({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <Text>{label}</Text>
      <Text variant="heading" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { gap: space.sm, padding: space.lg },
  result: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  value: { marginLeft: 'auto' },
  rule: { height: 2, marginVertical: space.xs, backgroundColor: color.ink },
});
