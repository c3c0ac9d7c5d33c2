import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SaveError } from '../../../components/form/SaveError';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { color, space, TOUCH_TARGET } from '../../../components/theme';
import { moveGroup, restoreSuggestedOrder } from '../../../store/commands/plan';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectOrderRows, type Move, type OrderRow } from '../../../store/selectors/orderRows';
import { selectPlan } from '../../../store/selectors/plan';
import { useMessages } from '../../../utils/i18n';
import { DeferredRow } from '../../shared/Deferred';
import { SlowButton } from '../../shared/SlowButton';
import { useSave } from '../../shared/useSave';
import { areaNames } from './areaNames';

const MOVES: Record<Move, { icon: IconName; side: 'before' | 'after' }> = {
  down: { icon: 'arrow-down', side: 'after' },
  up: { icon: 'arrow-up', side: 'before' },
  first: { icon: 'arrow-collapse-up', side: 'before' },
};

/** Only plain values, so that a move draws no row again but those that it changes. */
interface RowProps extends Pick<OrderRow, 'area' | 'isCity'> {
  rowKey: string;
  stopCount: number;
  isFirst: boolean;
  isLast: boolean;
  onMove: (rowKey: string, move: Move) => void;
}

const GroupRow = memo(function GroupRow(props: RowProps) {
  const { rowKey, area, isCity, stopCount, isFirst, isLast, onMove } = props;
  const t = useMessages();
  const [city, neighborhood] = areaNames(t, area);
  const stops = t.route.stops(stopCount);
  const name = isCity ? t.order.wholeCity(city) : (neighborhood ?? city);
  const detail = !isCity && neighborhood ? `${city} · ${stops}` : stops;

  const button = (move: Move, isPossible: boolean) =>
    isPossible ? (
      <IconButton
        icon={MOVES[move].icon}
        color="brand"
        label={t.order[move](`${name}, ${detail}`)}
        onPress={() => onMove(rowKey, move)}
      />
    ) : (
      <View style={styles.noMove} />
    );

  return (
    <View style={[styles.row, isCity && styles.city]}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <View style={styles.moves}>
        {button('down', !isLast)}
        {button('up', !isFirst)}
        {button('first', !isFirst)}
      </View>
    </View>
  );
});

/** A component of its own, so that a move does not draw the whole sheet again. */
function Groups({ save }: Pick<ReturnType<typeof useSave>, 'save'>) {
  const t = useMessages();
  const store = useAppStore();
  const rows = useAppSelector(selectOrderRows);
  const hasOwnOrder = useAppSelector((state) => selectPlan(state).areaOrder.length > 0);

  const move = useCallback(
    (rowKey: string, to: Move) => {
      const row = selectOrderRows(store.getState()).find(({ key }) => key === rowKey);
      const neighbor = row?.past[to];
      if (neighbor) void save(moveGroup(row.stops, MOVES[to].side, neighbor));
    },
    [save, store],
  );

  return (
    <>
      <View style={styles.list}>
        {rows.map(({ key, area, isCity, stops, past }, index) => (
          <DeferredRow key={key} index={index}>
            <GroupRow
              rowKey={key}
              area={area}
              isCity={isCity}
              stopCount={stops.length}
              isFirst={!past.up}
              isLast={!past.down}
              onMove={move}
            />
          </DeferredRow>
        ))}
      </View>
      <Text variant="small" color="muted">
        {t.order.hint}
      </Text>
      {hasOwnOrder && (
        <SlowButton
          kind="secondary"
          label={t.order.reset}
          onPress={() => save(restoreSuggestedOrder())}
        />
      )}
    </>
  );
}

export function OrderSheet({ onClose }: { onClose: () => void }) {
  const t = useMessages();
  const { save, saveError } = useSave();
  return (
    <Sheet
      title={t.order.title}
      onClose={onClose}
      footer={
        <>
          <SaveError message={saveError} />
          <Button label={t.common.ok} onPress={onClose} />
        </>
      }
    >
      <Groups save={save} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -space.lg, marginHorizontal: -space.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  city: { backgroundColor: color.ground },
  words: { flexGrow: 1, flexShrink: 1 },
  moves: { flexDirection: 'row', marginLeft: 'auto' },
  noMove: { width: TOUCH_TARGET },
});
