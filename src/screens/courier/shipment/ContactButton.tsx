import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** For a button that shows choices below it: whether they are shown. */
  expanded?: boolean;
}

/** The icon stands above the word, so that three fit side by side on the narrowest phone. */
export function ContactButton({ icon, label, onPress, expanded }: Props) {
  const ink = expanded ? 'onBrand' : 'brand';
  return (
    <Tappable
      label={label}
      aria-expanded={expanded}
      onPress={onPress}
      style={[styles.button, expanded && styles.expanded]}
    >
      <Icon name={icon} color={ink} />
      <Text variant="bar" color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.brandSoft,
  },
  expanded: { backgroundColor: color.brand },
});
