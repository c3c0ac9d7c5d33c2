import { memo, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { statusMark } from '../../../components/marks';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, space, TOUCH_TARGET } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectLastSave } from '../../../store/selectors/mending';
import { useMessages } from '../../../utils/i18n';
import { useLiveFirst } from '../../shared/Coverable';
import { saveText, useUndo } from '../mend/useUndo';

/** How much of the list's lower end the bar covers. */
export const SAVED_BAR_ROOM = TOUCH_TARGET + 2 * space.sm;

/** It stands on the menu, and so above the place where Save was: a second tap misses Undo. */
export const SavedBar = memo(function SavedBar() {
  const t = useMessages();
  const undo = useUndo();
  const liveFirst = useLiveFirst();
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
      <Tappable
        label={t.route.undo}
        onPress={() => liveFirst(() => undo(save))}
        style={styles.undo}
      >
        <Text variant="button" color="signal">
          {t.route.undo}
        </Text>
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
    backgroundColor: color.ink,
  },
  words: { flex: 1 },
  undo: { paddingHorizontal: space.lg },
});
