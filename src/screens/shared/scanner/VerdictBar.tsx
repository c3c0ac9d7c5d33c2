import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import type { Verdict } from './useScanner';

/** Solid colours, to be told apart from the corner of an eye. */
const LOOKS = {
  waiting: { icon: 'barcode-scan', ink: 'onBrand', ground: 'ink' },
  accepted: { icon: 'check-circle', ink: 'onBrand', ground: 'success' },
  takeBack: { icon: 'arrow-left-bold', ink: 'ink', ground: 'signal' },
  repeated: { icon: 'repeat', ink: 'ink', ground: 'signal' },
  alarm: { icon: 'alert', ink: 'onBrand', ground: 'danger' },
} as const;

interface Props {
  /** Or, while there is none, what to do. */
  verdict: Verdict | string;
  children?: ReactNode;
}

export function VerdictBar({ verdict, children }: Props) {
  const news: Omit<Verdict, 'kind'> & { kind: keyof typeof LOOKS } =
    typeof verdict === 'string' ? { kind: 'waiting', title: verdict, number: '' } : verdict;
  const { kind, title, number, city, lines = number ? [number] : [] } = news;
  const { icon, ink, ground } = LOOKS[kind];
  return (
    <View style={[styles.bar, { backgroundColor: color[ground] }]}>
      <Icon name={icon} size={28} color={ink} />
      <View style={styles.words}>
        <View
          accessible
          role="status"
          aria-label={[title, ...lines].join(', ')}
          style={!!city && styles.oneLine}
        >
          <Text
            variant={number && !city ? 'button' : 'bar'}
            color={ink}
            numberOfLines={city ? 1 : undefined}
          >
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text
              key={index}
              variant="bar"
              color={ink}
              numberOfLines={1}
              style={!!city && styles.number}
            >
              {line}
            </Text>
          ))}
        </View>
        {!!city && (
          <Text aria-live="polite" variant="sign" color={ink} numberOfLines={1}>
            {city}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    // Room for a city, so that nothing moves when it comes.
    minHeight: 68,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  oneLine: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  // Two parcels' numbers differ at their ends, so the title is cut first.
  number: { flexShrink: 0, maxWidth: '65%' },
});
