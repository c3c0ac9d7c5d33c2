import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { textScale } from '../../utils/device/textScale';
import { joined } from '../../utils/i18n/joined';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { color, radius, space } from '../theme';
import { FormItem, type FormItemProps } from './FormItem';

interface Props<T> extends FormItemProps {
  label: string;
  /** A `detail` says what follows from choosing that option. */
  options: readonly { value: T; label: string; detail?: string; icon?: IconName }[];
  value: T | null;
  onChange: (value: T) => void;
}

/** Every option is in sight and one tap away, two to a line unless text is large or long. */
export function Choice<T extends string>({ options, value, onChange, ...item }: Props<T>) {
  const isTextLarge = useWindowDimensions().fontScale * textScale > 1.2;
  const flexBasis = isTextLarge || options.some(({ detail }) => detail) ? '100%' : '45%';
  return (
    <FormItem {...item}>
      <View role="radiogroup" aria-label={item.label} style={styles.options}>
        {options.map((option) => {
          const chosen = option.value === value;
          const ink = chosen ? 'onBrand' : 'ink';
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              label={joined([option.label, option.detail], '. ')}
              onPress={() => onChange(option.value)}
              style={[styles.option, { flexBasis }, chosen && styles.chosen]}
            >
              <Icon
                name={chosen ? 'check-circle' : (option.icon ?? 'circle-outline')}
                size={20}
                color={ink}
              />
              <View style={styles.words}>
                <Text variant="label" color={ink}>
                  {option.label}
                </Text>
                {/* Large text leaves room to compare the options only without their details. */}
                {option.detail && (chosen || !isTextLarge) && (
                  <Text variant="small" color={ink}>
                    {option.detail}
                  </Text>
                )}
              </View>
            </Tappable>
          );
        })}
      </View>
    </FormItem>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: color.ground,
  },
  words: { flexShrink: 1, paddingVertical: space.xs },
  chosen: { backgroundColor: color.brand },
});
