import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { SumLine, SumRule } from '../../../components/SumLine';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import type { Sums } from '../../../utils/domain/courier/cash';
import type { Payout } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { resultOf, sumLines } from './sumLines';

interface Props {
  sums: Sums;
  /** Null while they are unknown, and with them the result. */
  payouts: Payout[] | null;
}

/** The day's arithmetic, line by line as the cashier will check it. */
export function Sum({ sums, payouts }: Props) {
  const t = useMessages();
  const { unknown } = t.settlement;
  return (
    <View style={styles.sum}>
      {sumLines(t, sums).map(({ label, cents }) => (
        <SumLine
          key={label}
          label={label}
          value={label === t.settlement.payouts && !payouts ? unknown : t.money(cents)}
        />
      ))}
      {payouts?.map(({ id, description, amount }) => (
        <Text key={id} variant="small" color="muted">
          {`${description}: ${t.money(amount)}`}
        </Text>
      ))}
      <SumRule />
      {payouts ? (
        <Result sums={sums} />
      ) : (
        <Figure label={t.settlement.cashToHandOver} value={unknown} color="muted" />
      )}
    </View>
  );
}

/** The largest figure is always the one that changes hands. */
export function Result({ sums }: { sums: Sums }) {
  const t = useMessages();
  const { isOwed, ...result } = resultOf(t, sums);
  return (
    <View style={styles.result}>
      {isOwed && <SumLine label={t.settlement.cashToHandOver} value={t.money(0)} />}
      <Figure {...result} size="display" color={isOwed ? 'success' : 'brand'} />
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { gap: space.sm, padding: space.lg },
  result: { gap: space.sm },
});
