import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectGroups } from '../../../store/selectors/plan';
import { useMessages } from '../../../utils/i18n';
import { StatusFilters, type FilterProps } from './StatusFilters';

export const ListTools = memo(function ListTools({
  onArrange,
  ...filters
}: FilterProps & { onArrange: () => void }) {
  const t = useMessages();
  const canArrange = useAppSelector((state) => selectGroups(state).length > 1);
  const isTyping = useKeyboardShown();
  // The keyboard leaves little room, and the results need it. A filter that narrows them stays.
  if (isTyping && filters.query && filters.value === 'all') return null;
  return (
    <View style={styles.tools}>
      <StatusFilters {...filters} />
      {canArrange && !filters.query && (
        <Tappable label={t.order.open} onPress={onArrange} style={styles.arrange}>
          <Icon name="swap-vertical" size={20} color="brand" />
          <Text variant="bar" color="brand">
            {t.order.open}
          </Text>
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  arrange: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderColor: color.line,
  },
});
