import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, grounds, radius, space, tones } from './theme';

const ICONS = {
  brand: 'information',
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert',
} as const;

/** Where notices share a small screen with the work, their text grows less. */
export const DenseNotices = createContext(false);

interface Props {
  tone: keyof typeof ICONS;
  title?: string;
  /** A sentence, or the lines of a list. */
  children: string | string[];
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Among padded content. Otherwise it is a strip from edge to edge. */
  inset?: boolean;
}

export function Notice({ tone, title, children, icon = ICONS[tone], action, inset }: Props) {
  const { ink, ground } = tones[tone];
  const isDense = use(DenseNotices);
  const isList = Array.isArray(children);
  return (
    <View style={[styles.notice, inset ? styles.inset : styles.strip, grounds[ground]]}>
      <View style={[styles.message, isList && styles.list]}>
        <Icon name={icon} size={20} color={ink} />
        <View
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.words, isList && styles.lines]}
        >
          {title && (
            <Text variant={isDense ? 'asideStrong' : 'strong'} color={ink}>
              {title}
            </Text>
          )}
          {[children].flat().map((line, index) => (
            <Text key={index} variant={isDense ? 'bar' : 'small'} color={ink}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      {action && (
        <Tappable {...action} style={styles.action}>
          <Text variant={isDense ? 'bar' : 'label'} color={ink} style={styles.link}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  strip: { paddingHorizontal: space.lg, borderBottomWidth: 1, borderColor: color.surface },
  inset: { paddingHorizontal: space.md, borderRadius: radius.md },
  message: {
    flexGrow: 1,
    flexBasis: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  list: { alignItems: 'flex-start' },
  words: { flex: 1 },
  lines: { gap: space.sm },
  action: { marginLeft: 'auto', alignItems: 'flex-end' },
  link: { textDecorationLine: 'underline' },
});
