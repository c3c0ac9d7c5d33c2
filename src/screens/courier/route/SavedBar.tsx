import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { flash } from '../../../components/Flash';
import { Icon } from '../../../components/Icon';
import { statusMark } from '../../../components/marks';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space, TOUCH_TARGET } from '../../../components/theme';
import { undoSave } from '../../../store/commands/undo';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLastSave, type UndoableSave } from '../../../store/selectors/mending';
import { cashIn } from '../../../utils/domain/courier/cash';
import { useMessages, type Messages } from '../../../utils/i18n';

/** How much of the list's lower end the bar covers. */
export const SAVED_BAR_ROOM = TOUCH_TARGET + 2 * space.md;

/** Such as "Delivered · Ana Petrović · 20.00 €". */
function describe(t: Messages, { outcomes }: UndoableSave): string {
  const [first] = outcomes;
  if (!first) return '';
  const cash = outcomes.reduce((sum, { payload }) => sum + cashIn(payload), 0);
  const whose = outcomes.length > 1 ? t.route.parcels(outcomes.length) : first.parcel.recipientName;
  return [t.status[first.payload.outcome], whose, ...(cash > 0 ? [t.money(cash)] : [])].join(' · ');
}

/** It floats above the menu, and so above the place where Save was: a second tap misses Undo. */
export function SavedBar() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const save = useAppSelector(selectLastSave);
  const saved = save && describe(t, save);
  useEffect(() => {
    if (saved) AccessibilityInfo.announceForAccessibility(saved);
  }, [saved]);
  if (!save?.outcomes[0] || !saved) return null;

  const undo = async () => {
    const result = await dispatch(undoSave(save.id));
    if (result === 'saved') flash('news', t.route.undone(saved));
    // The usual "Not saved" would read as if the outcome were lost.
    else if (result === 'storage') flash('danger', t.route.notUndone);
    else if (result !== 'ignored') flash('danger', t.saveProblem[result]);
  };

  return (
    <View style={styles.bar}>
      <Icon name={statusMark(t, save.outcomes[0].payload.outcome).icon} size={20} color="onBrand" />
      <Text role="status" variant="bar" color="onBrand" numberOfLines={3} style={styles.words}>
        {saved}
      </Text>
      <Tappable label={t.route.undo} onPress={undo} style={styles.undo}>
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
