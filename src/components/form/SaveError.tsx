import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../Text';

/** Stands right above the button that was pressed, where it cannot be scrolled out of sight. */
export function SaveError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="bar" color="danger">
      {message}
    </Text>
  );
}
