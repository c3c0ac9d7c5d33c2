import { StyleSheet, View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { FormItem } from '../../../components/form/FormItem';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { likelyPayments } from '../../../utils/domain/courier/banknotes';
import type { Cents } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';

interface Props {
  due: Cents;
  paidWith: Cents | null;
  onChange: (paidWith: Cents | null) => void;
}

/** The banknotes that the recipient may hold out, and the change for the one that is tapped. */
export function Banknotes({ due, paidWith, onChange }: Props) {
  const t = useMessages();
  const chosen = paidWith !== null && paidWith > due ? paidWith : undefined;
  const payments = [...new Set([...likelyPayments(due), ...(chosen ? [chosen] : [])])];
  if (payments.length === 0) return null;

  return (
    <FormItem label={t.outcome.banknotes} attention={chosen}>
      <View role="radiogroup" aria-label={t.outcome.banknotes} style={styles.banknotes}>
        {payments
          .sort((a, b) => a - b)
          .map((payment) => (
            <Banknote
              key={payment}
              label={t.money(payment).replace(/[.,]00(?=\s)/, '')}
              isChosen={payment === chosen}
              onPress={() => onChange(payment === chosen ? null : payment)}
            />
          ))}
      </View>
      {chosen && (
        <View aria-live="polite" style={styles.change}>
          <Figure
            size="display"
            color="success"
            label={t.outcome.change}
            value={t.money(chosen - due)}
          />
        </View>
      )}
    </FormItem>
  );
}

interface BanknoteProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}

function Banknote({ label, isChosen, onPress }: BanknoteProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={label}
      onPress={onPress}
      style={[styles.banknote, isChosen && styles.chosen]}
    >
      <Text variant="button" color={isChosen ? 'onBrand' : 'ink'} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banknotes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  banknote: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: color.ground,
  },
  chosen: { backgroundColor: color.brand },
  change: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.successSoft,
  },
});
