import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Band } from '../../../components/layout/Band';
import { SumLine, SumRule } from '../../../components/SumLine';
import { Text } from '../../../components/Text';
import { space, type Color } from '../../../components/theme';
import type { Sums } from '../../../utils/domain/courier/cash';
import type { Payout } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { resultOf, sumLines } from './sumLines';

interface Props {
  sums: Sums;
  /** Null while they are unknown, and with them the result. */
  payouts: Payout[] | null;
}

/** The result leads the screen, where no notice or large text can push it out of view. */
export function ResultBand({ sums, payouts }: Props) {
  const t = useMessages();
  return (
    <Band>
      {payouts ? (
        <Result sums={sums} color="onBrand" />
      ) : (
        <Figure label={t.settlement.cashToHandOver} value={t.settlement.unknown} color="onBrand" />
      )}
    </Band>
  );
}

/** The day's arithmetic, line by line as the cashier will check it. */
export function Sum({ sums, payouts, keptIds }: Props & { keptIds: readonly string[] }) {
  const t = useMessages();
  const ifKnown = (cents: number) => (payouts ? t.money(cents) : t.settlement.unknown);
  const result = payouts
    ? resultOf(t, sums)
    : { label: t.settlement.cashToHandOver, value: t.settlement.unknown };
  return (
    <View style={styles.sum}>
      {sumLines(t, sums, keptIds).map(({ label, cents }) => (
        <SumLine
          key={label}
          label={label}
          value={label === t.settlement.payouts ? ifKnown(cents) : t.money(cents)}
        />
      ))}
      {payouts?.map(({ id, description, amount }) => (
        <Text key={id} variant="small" color="muted">
          {`${description}: ${t.money(amount)}`}
        </Text>
      ))}
      <SumRule />
      {/* A screen reader has had this figure from the band. */}
      <View aria-hidden>
        <SumLine label={result.label} value={result.value} />
      </View>
    </View>
  );
}

/** The first and largest figure is always the one that changes hands. */
export function Result({ sums, color }: { sums: Sums; color?: Color }) {
  const t = useMessages();
  const { isOwed, ...result } = resultOf(t, sums);
  return (
    <View style={styles.result}>
      <Figure {...result} size="display" color={color ?? (isOwed ? 'success' : 'brand')} />
      {isOwed && (
        <SumLine
          size="aside"
          label={t.settlement.cashToHandOver}
          value={t.money(0)}
          color={color}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sum: { gap: space.sm, padding: space.lg },
  result: { gap: space.sm },
});
