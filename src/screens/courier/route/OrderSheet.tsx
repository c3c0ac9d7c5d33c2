import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SaveError } from '../../../components/form/SaveError';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { color, space, TOUCH_TARGET } from '../../../components/theme';
import { moveGroup, restoreSuggestedOrder } from '../../../store/commands/plan';
import { useAppSelector } from '../../../store/hooks';
import { selectGroups, selectPlan } from '../../../store/selectors/plan';
import type { RouteStop } from '../../../utils/domain/courier/plan/routeStops';
import { runsOf } from '../../../utils/domain/lists';
import { useMessages } from '../../../utils/i18n';
import { useSave } from '../../shared/useSave';
import { areaNames } from './areaNames';

const MOVES: { name: 'up' | 'down' | 'first'; icon: IconName; side: 'before' | 'after' }[] = [
  { name: 'down', icon: 'arrow-down', side: 'after' },
  { name: 'up', icon: 'arrow-up', side: 'before' },
  { name: 'first', icon: 'arrow-collapse-up', side: 'before' },
];

interface RowProps {
  name: string;
  detail: string;
  stops: RouteStop[];
  /** For each move that is possible, the group that it goes past. */
  past: Partial<Record<(typeof MOVES)[number]['name'], RouteStop[]>>;
  isCity?: boolean;
  save: ReturnType<typeof useSave>['save'];
}

function GroupRow({ name, detail, stops, past, isCity, save }: RowProps) {
  const t = useMessages();
  return (
    <View style={[styles.row, isCity && styles.city]}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <View style={styles.moves}>
        {MOVES.map(({ name: move, icon, side }) => {
          const neighbor = past[move];
          return neighbor ? (
            <IconButton
              key={move}
              icon={icon}
              color="brand"
              label={t.order[move](`${name}, ${detail}`)}
              onPress={() => save(moveGroup(stops, side, neighbor))}
            />
          ) : (
            <View key={move} style={styles.noMove} />
          );
        })}
      </View>
    </View>
  );
}

/** The groups that are still to drive. A city of several can also be moved as one. */
export function OrderSheet({ onClose }: { onClose: () => void }) {
  const t = useMessages();
  const { save, saveError } = useSave();
  const groups = useAppSelector(selectGroups);
  const hasOwnOrder = useAppSelector((state) => selectPlan(state).areaOrder.length > 0);
  const cities = runsOf(groups, ([{ area }]) => area.city);

  const around = (list: RouteStop[][], index: number) => ({
    first: index > 0 ? list[0] : undefined,
    up: list[index - 1],
    down: list[index + 1],
  });
  const wholeCities = cities.map((city) => city.flat());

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
      <View style={styles.list}>
        {cities.map((city, cityIndex) => (
          <Fragment key={city[0][0].ids[0]}>
            {city.length > 1 && cities.length > 1 && (
              <GroupRow
                isCity
                name={t.order.wholeCity(areaNames(t, city[0][0].area)[0])}
                detail={t.route.stops(city.flat().length)}
                stops={city.flat()}
                past={around(wholeCities, cityIndex)}
                save={save}
              />
            )}
            {city.map((group) => {
              const [cityName, neighborhood] = areaNames(t, group[0].area);
              const stops = t.route.stops(group.length);
              return (
                <GroupRow
                  key={group[0].ids[0]}
                  name={neighborhood ?? cityName}
                  detail={neighborhood ? `${cityName} · ${stops}` : stops}
                  stops={group}
                  past={around(groups, groups.indexOf(group))}
                  save={save}
                />
              );
            })}
          </Fragment>
        ))}
      </View>
      <Text variant="small" color="muted">
        {t.order.hint}
      </Text>
      {hasOwnOrder && (
        <Button
          kind="secondary"
          label={t.order.reset}
          onPress={() => save(restoreSuggestedOrder())}
        />
      )}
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
