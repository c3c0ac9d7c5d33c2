import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../utils/i18n';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { color, radius, space } from '../theme';
import { Footer } from './Footer';
import { ScrollArea } from './ScrollArea';
import { useShielded } from './TapShield';

const SLIDE_MS = 180;

interface Props {
  title: string;
  /** Asked for by the cross, the backdrop and Android's back button alike. */
  onClose: () => void;
  children: ReactNode;
  footer: ReactNode;
}

/** Open for as long as it is mounted, in a screen's `overlay`. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const t = useMessages();
  const { top } = useSafeAreaInsets();
  const pressBackdrop = useShielded(onClose);

  return (
    <Modal
      isVisible
      // A native modal is a window of its own: it would miss the keyboard's events on Android,
      // and stay above the sign-in that covers the screen when a session expires.
      coverScreen={false}
      // A browser has no native driver, and its warning about that slows the first sheet.
      useNativeDriver={Platform.OS !== 'web'}
      animationInTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropOpacity={0.6}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={pressBackdrop} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      style={[styles.modal, { paddingTop: top + space.sm }]}
    >
      <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" color="ink" label={t.common.close} onPress={onClose} />
        </View>
        <ScrollArea>{children}</ScrollArea>
        <Footer>{footer}</Footer>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: color.night },
  sheet: {
    flexShrink: 1,
    backgroundColor: color.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  title: { flex: 1 },
});
