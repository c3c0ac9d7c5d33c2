import { use, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { RevealContext, type ViewHandle } from '../layout/ScrollArea';
import { Text } from '../Text';
import { space } from '../theme';

export interface FormItemProps {
  label?: string;
  /** Beside the label. */
  hint?: string;
  error?: string;
  /** Scrolls the item into view whenever this is true, or changes to another number. */
  attention?: number | boolean;
}

/** A control with its label above and its error below. */
export function FormItem({
  label,
  hint,
  error,
  attention,
  children,
}: FormItemProps & { children: ReactNode }) {
  const item = useRef<ViewHandle>(null);
  const message = useRef<ViewHandle>(null);
  const reveal = use(RevealContext);

  // A hint that comes while typing moves the control, which is then revealed again.
  useEffect(() => {
    if (!attention) return;
    reveal(item.current, message.current);
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [attention, error, hint, reveal]);

  return (
    <View ref={item} collapsable={false} style={styles.item}>
      {label && (
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {hint && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
      {error && (
        <View ref={message} collapsable={false} role="alert" style={styles.error}>
          <Icon name="alert-circle" size={20} color="danger" />
          <Text variant="label" color="danger">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  error: { flexDirection: 'row', gap: space.xs },
});
