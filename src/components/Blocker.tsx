import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  children: string;
  action?: { label: string; onPress: () => void };
}

/** Why the footer's button is disabled. It stands above that button, and cannot scroll away. */
export function Blocker({ children, action }: Props) {
  return (
    <View style={styles.blocker}>
      <Icon name="lock-outline" size={20} color="danger" />
      <Text role="alert" variant="bar" color="danger" style={styles.reason}>
        {children}
      </Text>
      {action && (
        <Tappable {...action} style={styles.action}>
          <Text variant="bar" color="brand" style={styles.link}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1 },
  action: { alignItems: 'flex-end' },
  link: { textDecorationLine: 'underline' },
});
