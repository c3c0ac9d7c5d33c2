import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';

const PLACES = [
  { screen: 'Cash', words: 'cash', icon: 'cash' },
  { screen: 'Expenses', words: 'expenses', icon: 'receipt-text-outline' },
  { screen: 'Settlement', words: 'settlement', icon: 'clipboard-check-outline' },
] as const;

export const RouteMenu = memo(function RouteMenu() {
  const t = useMessages();
  const navigation = useAppNavigation();
  return (
    <View style={styles.menu}>
      {PLACES.map(({ screen, words, icon }) => (
        <Tappable
          key={screen}
          label={t[words].title}
          onPress={() => navigation.navigate(screen)}
          style={styles.place}
        >
          <Icon name={icon} color="brand" />
          <Text variant="bar">{t[words].title}</Text>
        </Tappable>
      ))}
      <Tappable
        label={t.scan.title}
        onPress={() => navigation.navigate('Scan')}
        style={styles.scan}
      >
        <Icon name="barcode-scan" color="onBrand" />
        <Text variant="bar" color="onBrand">
          {t.scan.title}
        </Text>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', gap: space.sm, marginLeft: -space.sm, marginVertical: -space.sm },
  place: { flexGrow: 1, alignItems: 'center' },
  scan: {
    flexGrow: 4,
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.brand,
  },
});
