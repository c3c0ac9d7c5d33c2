import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { statusMark } from '../../../components/marks';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space, TOUCH_TARGET } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectLastSave } from '../../../store/selectors/mending';
import { useMessages } from '../../../utils/i18n';
import { saveText, useUndo } from '../mend/useUndo';

/** How much of the list's lower end the bar covers. */
export const SAVED_BAR_ROOM = TOUCH_TARGET + 2 * space.md;

/** It floats above the menu, and so above the place where Save was: a second tap misses Undo. */
export function SavedBar() {
  const t = useMessages();
  const undo = useUndo();
  const save = useAppSelector(selectLastSave);
  const saved = save && saveText(t, save);
  useEffect(() => {
    if (saved) AccessibilityInfo.announceForAccessibility(saved);
  }, [saved]);
  if (!save?.outcomes[0] || !saved) return null;

  return (
    <View style={styles.bar}>
      <Icon name={statusMark(t, save.outcomes[0].payload.outcome).icon} size={20} color="onBrand" />
      <Text role="status" variant="bar" color="onBrand" numberOfLines={3} style={styles.words}>
        {saved}
      </Text>
      <Tappable label={t.route.undo} onPress={() => undo(save)} style={styles.undo}>
        <Text variant="button" color="signal">
          {t.route.undo}
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: color.ink,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  undo: { paddingHorizontal: space.lg },
});
