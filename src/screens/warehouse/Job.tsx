import { StyleSheet, View } from 'react-native';
import { Chips, type Mark } from '../../components/Chips';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { color, radius, space } from '../../components/theme';
import { joined } from '../../utils/i18n/joined';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  mark?: Mark;
  isMain?: boolean;
  onPress: () => void;
}

/** One of an operator's three jobs, large enough for a gloved thumb. */
export function Job({ icon, title, detail, mark, isMain, onPress }: Props) {
  return (
    <Tappable
      label={joined([title, detail, mark?.label])}
      onPress={onPress}
      style={[styles.job, isMain && styles.main]}
    >
      <Icon name={icon} size={48} color={isMain ? 'ink' : 'brand'} />
      <View style={styles.words}>
        <Text variant={isMain ? 'figure' : 'title'}>{title}</Text>
        <Text variant="small" color={isMain ? 'ink' : 'muted'}>
          {detail}
        </Text>
        {mark && <Chips marks={[mark]} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  job: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 88,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: color.surface,
  },
  main: { minHeight: 128, backgroundColor: color.signal },
  words: { flex: 1, gap: space.xs },
});
