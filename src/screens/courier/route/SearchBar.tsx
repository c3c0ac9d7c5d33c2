import { StyleSheet, View } from 'react-native';
import { Input } from '../../../components/form/Input';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { color, space } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import { Freshness } from '../../shared/Freshness';
import type { useSearch } from './useSearch';

export function SearchBar({ text, type, clear }: ReturnType<typeof useSearch>) {
  const t = useMessages();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Input
          label={t.route.search}
          placeholder={t.route.searchHint}
          value={text}
          onChangeText={type}
          inputMode="search"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          before={
            <View style={styles.glass}>
              <Icon name="magnify" color="muted" />
            </View>
          }
          after={
            text !== '' && (
              <IconButton icon="close" color="ink" label={t.route.clearSearch} onPress={clear} />
            )
          }
        />
      </View>
      <Freshness compact />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingBottom: space.sm,
    backgroundColor: color.brand,
  },
  field: { flex: 1 },
  glass: { marginLeft: space.sm, marginRight: -space.sm },
});
