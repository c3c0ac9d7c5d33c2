import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { color, radius, space } from './theme';

interface Props {
  /** Left out where the screen has little room. */
  icon?: IconName | 'spinner';
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content is loading, absent or out of reach. */
export function Placeholder({ icon, title, body, children }: Props) {
  return (
    <View style={styles.placeholder}>
      {icon && (
        <View style={styles.badge}>
          {icon === 'spinner' ? (
            <ActivityIndicator aria-hidden size="large" color={color.brand} />
          ) : (
            <Icon name={icon} size={36} color="brand" />
          )}
        </View>
      )}
      <Text variant="heading" centered>
        {title}
      </Text>
      {body && (
        <Text color="muted" centered>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: radius.round,
    backgroundColor: color.brandSoft,
  },
});
