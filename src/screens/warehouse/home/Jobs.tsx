import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space, tones } from '../../../components/theme';
import { selectRowGroups } from '../../../store/selectors/runningList';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { useAppNavigation } from '../../shared/navigation';
import { useSelectorInFront } from '../../shared/useSelectorInFront';

export function Jobs() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { received, flagged } = useSelectorInFront(selectRowGroups);
  return (
    <>
      <Job
        icon="text-recognition"
        title={t.create.title}
        hint={t.warehouse.createHint}
        onPress={() => navigation.navigate('CreateShipment', {})}
      />
      <Job
        isMain
        icon="barcode-scan"
        title={t.receive.title}
        hint={joined([
          received.length > 0 ? t.receive.received(received.length) : t.warehouse.receiveHint,
          flagged.length > 0 ? t.receive.flagged(flagged.length) : undefined,
        ])}
        onPress={() => navigation.navigate('Receive')}
      />
    </>
  );
}

interface Props {
  icon: IconName;
  title: string;
  /** For a screen reader, which does not take in the counts at a glance. */
  hint: string;
  /** Large enough for a gloved thumb. */
  isMain?: boolean;
  onPress: () => void;
}

function Job({ icon, title, hint, isMain, onPress }: Props) {
  const { ink, ground } = tones[isMain ? 'signal' : 'brand'];
  return (
    <Tappable
      label={joined([title, hint])}
      onPress={onPress}
      style={[styles.job, isMain && styles.main, { backgroundColor: color[ground] }]}
    >
      <Icon name={icon} size={isMain ? 28 : 24} color={ink} />
      <Text variant={isMain ? 'title' : 'button'} color={ink}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  job: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.md },
  main: { minHeight: 64 },
});
