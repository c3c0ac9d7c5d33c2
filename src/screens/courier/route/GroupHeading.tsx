import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { setFolded } from '../../../store/commands/plan';
import { useAppDispatch } from '../../../store/hooks';
import type { HeadingRow } from '../../../store/selectors/routeRows';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { areaNames } from './areaNames';

type Props = { heading: HeadingRow };

const isSameHeading = ({ heading: a }: Props, { heading: b }: Props) =>
  a.section === b.section &&
  a.stopCount === b.stopCount &&
  a.opensCity === b.opensCity &&
  a.fold?.isFolded === b.fold?.isFolded;

/** A control that folds its group, or a slim label where there is nothing to fold. */
export const GroupHeading = memo(function GroupHeading({ heading }: Props) {
  const { section, stopCount, opensCity, fold } = heading;
  const t = useMessages();
  const dispatch = useAppDispatch();
  const [name, neighborhood] =
    typeof section === 'string'
      ? [{ later: t.later.title, done: t.route.done }[section]]
      : areaNames(t, section);
  const isLeading = opensCity || !neighborhood;

  const words = (
    <View style={styles.words}>
      <Text
        role={isLeading ? 'heading' : undefined}
        variant="label"
        color={isLeading ? 'ink' : 'muted'}
      >
        {name}
      </Text>
      {neighborhood && (
        <Text role="heading" variant="label" color="brand">
          {neighborhood}
        </Text>
      )}
    </View>
  );
  if (!fold) return <View style={styles.heading}>{words}</View>;

  const stops = t.route.stops(stopCount);
  return (
    <Tappable
      label={joined([name, neighborhood, stops])}
      aria-expanded={!fold.isFolded}
      onPress={() => dispatch(setFolded(fold.key, !fold.isFolded))}
      style={[styles.heading, fold.isFolded && styles.folded]}
    >
      {words}
      <Text variant="label" color="muted" style={styles.count}>
        {stopCount}
      </Text>
      <Icon name={fold.isFolded ? 'chevron-down' : 'chevron-up'} color="muted" />
    </Tappable>
  );
}, isSameHeading);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: 2,
    backgroundColor: color.ground,
  },
  folded: { borderBottomWidth: 1, borderColor: color.line },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  count: { flexShrink: 0 },
});
