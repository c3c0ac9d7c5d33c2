import { StyleSheet, View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, space } from './theme';

interface Props<Name> {
  label: string;
  tabs: { name: Name; label: string; count: number; isAlarming?: boolean }[];
  value: Name;
  onChange: (name: Name) => void;
}

/** Counts side by side. Each one also shows what it counts. */
export function CountTabs<Name extends string>({ label, tabs, value, onChange }: Props<Name>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tabs}>
      {tabs.map((tab) => {
        const isChosen = tab.name === value;
        const ink = tab.isAlarming && tab.count > 0 ? 'danger' : isChosen ? 'brand' : 'ink';
        return (
          <Tappable
            key={tab.name}
            role="radio"
            aria-checked={isChosen}
            label={`${tab.label} ${tab.count}`}
            onPress={() => onChange(tab.name)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <Text variant="title" color={ink}>
              {tab.count}
            </Text>
            <Text variant="bar" color={ink}>
              {tab.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: color.surface },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderBottomWidth: 3,
    borderColor: color.line,
  },
  chosen: { backgroundColor: color.brandSoft, borderColor: color.brand },
});
