import { StyleSheet, View } from 'react-native';
import { Input } from '../../../components/form/Input';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { color, space } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import type { useSearch } from './useSearch';

export function SearchBar({ text, type, clear }: ReturnType<typeof useSearch>) {
  const t = useMessages();
  return (
    <View style={styles.bar}>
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
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.md, backgroundColor: color.brand },
  glass: { marginLeft: space.sm, marginRight: -space.sm },
});
