import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../utils/i18n';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { color, space } from '../theme';

export interface TopBarProps {
  title: string;
  onBack?: () => void;
  /** A line of small figures under the title. */
  summary?: ReactNode;
  /** Controls at the right. */
  tools?: ReactNode;
}

export function TopBar({ title, onBack, summary, tools }: TopBarProps) {
  const t = useMessages();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.xs }]}>
      {onBack && <IconButton icon="arrow-left" label={t.common.back} onPress={onBack} />}
      <View style={[styles.words, !summary && styles.alone, !onBack && styles.first]}>
        <Text role="heading" variant="title" color="onBrand">
          {title}
        </Text>
        {summary}
      </View>
      {tools}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    backgroundColor: color.brand,
  },
  words: { flex: 1 },
  alone: { paddingVertical: 10 },
  first: { paddingLeft: space.md },
});
