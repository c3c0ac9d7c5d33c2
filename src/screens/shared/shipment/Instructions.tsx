import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { color, radius, space, type Color } from '../../../components/theme';
import type { Shipment } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';

interface Props {
  shipment: Pick<Shipment, 'type' | 'handOverNote' | 'takeBackNote'>;
  /** For the outcome sheet, where a checkbox names what is taken back. */
  handOverOnly?: boolean;
}

/** What changes hands at the door, for a return or an exchange. */
export function Instructions({ shipment, handOverOnly }: Props) {
  const { type, handOverNote, takeBackNote } = shipment;
  const { shipment: words } = useMessages();
  const unstated = {
    standard: {},
    return: { handOver: words.nothing, takeBack: words.noInstruction },
    exchange: { handOver: words.noInstruction, takeBack: words.noInstruction },
  }[type];
  const handOver = handOverNote || unstated.handOver;
  const takeBack = !handOverOnly && (takeBackNote || unstated.takeBack);
  if (!handOver && !takeBack) return null;

  return (
    <View style={styles.blocks}>
      {handOver && (
        <Block
          icon="arrow-right-bold"
          ground="ink"
          ink="onBrand"
          title={words.handOver}
          text={handOver}
        />
      )}
      {takeBack && (
        <Block
          icon="arrow-left-bold"
          ground="signal"
          ink="ink"
          title={words.takeBack}
          text={takeBack}
        />
      )}
    </View>
  );
}

interface BlockProps {
  icon: IconName;
  ground: Color;
  ink: Color;
  title: string;
  text: string;
}

function Block({ icon, ground, ink, title, text }: BlockProps) {
  return (
    <View accessible style={[styles.block, { backgroundColor: color[ground] }]}>
      <Icon name={icon} size={32} color={ink} />
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {title}
        </Text>
        <Text variant="heading" color={ink}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.sm },
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
