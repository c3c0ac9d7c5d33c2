import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, type Mark } from './Chips';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, space } from './theme';

interface Props {
  title: string;
  amount?: string;
  detail?: string;
  marks?: Mark[];
  /** Done with, so it steps back. */
  receded?: boolean;
  onPress?: () => void;
  /** Controls of its own, for an entry that is not tapped as a whole. */
  children?: ReactNode;
}

/** A row of any list: what it is on the left, its money on the right. */
export function Entry(props: Props) {
  const { title, amount, detail, marks = [], receded, onPress, children } = props;
  const ink = receded ? 'muted' : 'ink';
  const label = [title, amount, detail, ...marks.map((mark) => mark.label)]
    .filter(Boolean)
    .join(', ');
  const style = [styles.entry, receded && styles.receded];
  const content = (
    <>
      <View style={styles.headline}>
        <Text variant={receded ? 'body' : 'heading'} color={ink}>
          {title}
        </Text>
        {amount && (
          <Text variant={receded ? 'body' : 'heading'} color={ink} style={styles.amount}>
            {amount}
          </Text>
        )}
      </View>
      {!!detail && <Text color="muted">{detail}</Text>}
      {marks.length > 0 && <Chips marks={marks} />}
    </>
  );

  return onPress ? (
    <Tappable label={label} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>
      <View accessible role="group" aria-label={label} style={styles.words}>
        {content}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: color.surface,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  receded: { backgroundColor: color.ground },
  words: { gap: space.xs },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  amount: { marginLeft: 'auto' },
});
