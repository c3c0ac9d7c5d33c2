import { ScrollView, StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectStatusCounts, type StatusFilter } from '../../../store/selectors/routeList';
import { OUTCOMES } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';

const FILTERS: StatusFilter[] = ['all', 'unresolved', ...OUTCOMES];

interface Props {
  value: StatusFilter;
  onChange: (filter: StatusFilter) => void;
}

export function StatusFilters({ value, onChange }: Props) {
  const t = useMessages();
  const counts = useAppSelector(selectStatusCounts);
  const names = { ...t.status, all: t.route.all, unresolved: t.route.toDeliver };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={t.route.filter} style={styles.filters}>
        {FILTERS.map((filter) => {
          const label = `${names[filter]} ${counts[filter] ?? 0}`;
          const chosen = filter === value;
          return (
            <Tappable
              key={filter}
              role="radio"
              aria-checked={chosen}
              label={label}
              onPress={() => onChange(filter)}
            >
              <View style={[styles.pill, chosen && styles.chosen]}>
                <Text variant="label" color={chosen ? 'onBrand' : 'ink'}>
                  {label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: color.ground,
  },
  chosen: { backgroundColor: color.brand },
});
