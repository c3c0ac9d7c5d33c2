import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import type { StatusFilter } from '../../../store/selectors/routeList';
import { selectFilterCounts } from '../../../store/selectors/routeRows';
import { OUTCOMES } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';

const FILTERS: StatusFilter[] = ['all', 'unresolved', 'later', ...OUTCOMES];

export interface FilterProps {
  query: string;
  value: StatusFilter;
  onChange: (filter: StatusFilter) => void;
}

export function StatusFilters({ query, value, onChange }: FilterProps) {
  const t = useMessages();
  const counts = useAppSelector((state) => selectFilterCounts(state, query));
  const names = {
    ...t.status,
    all: t.route.all,
    unresolved: t.route.toDeliver,
    later: t.later.title,
  };
  const offered = FILTERS.filter((one) => one !== 'later' || one === value || counts.later);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={t.route.filter} style={styles.filters}>
        {offered.map((filter) => (
          <Pill
            key={filter}
            filter={filter}
            label={`${names[filter]} ${counts[filter] ?? 0}`}
            isChosen={filter === value}
            onChoose={onChange}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface PillProps {
  filter: StatusFilter;
  label: string;
  isChosen: boolean;
  onChoose: FilterProps['onChange'];
}

const Pill = memo(function Pill({ filter, label, isChosen, onChoose }: PillProps) {
  return (
    <Tappable role="radio" aria-checked={isChosen} label={label} onPress={() => onChoose(filter)}>
      <View style={[styles.pill, isChosen && styles.chosen]}>
        <Text variant="label" color={isChosen ? 'onBrand' : 'ink'}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  pill: {
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 2,
    borderRadius: radius.round,
    backgroundColor: color.ground,
  },
  chosen: { backgroundColor: color.brand },
});
