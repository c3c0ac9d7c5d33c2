import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../../components/form/Choice';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { color, radius, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectDueAtDoor } from '../../../store/selectors/doors';
import { formatPhone } from '../../../utils/domain/phone';
import { useMessages } from '../../../utils/i18n';
import { smsTexts } from '../../../utils/i18n/sms';

interface OptionProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
}

function Option({ icon, title, detail, onPress }: OptionProps) {
  return (
    <Tappable
      label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      style={styles.option}
    >
      <Icon name={icon} color="brand" />
      <View style={styles.words}>
        <Text variant="button" color="brand">
          {title}
        </Text>
        {detail && (
          <Text variant="aside" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

interface CallProps {
  numbers: string[];
  onCall: (number: string) => void;
}

export function CallChoices({ numbers, onCall }: CallProps) {
  const t = useMessages();
  return (
    <View style={styles.options}>
      {numbers.map((number) => (
        <Option
          key={number}
          icon="phone"
          title={t.contact.callNumber(formatPhone(number))}
          onPress={() => onCall(number)}
        />
      ))}
    </View>
  );
}

interface SmsProps {
  shipmentId: string;
  numbers: string[];
  onWrite: (number: string, text?: string) => void;
}

export function SmsChoices({ shipmentId, numbers, onWrite }: SmsProps) {
  const { contact: words } = useMessages();
  const due = useAppSelector((state) => selectDueAtDoor(state, shipmentId));
  const [picked, setPicked] = useState<string>();
  // The office may change the field while the choices are open.
  const number = numbers.find((one) => one === picked) ?? numbers[0];
  if (!number) return null;

  const texts = smsTexts(number, due ?? 0);
  return (
    <View style={styles.options}>
      {numbers.length > 1 && (
        <Choice
          label={words.sendTo}
          options={numbers.map((value) => ({ value, label: formatPhone(value) }))}
          value={number}
          onChange={setPicked}
        />
      )}
      {due !== null && (
        <Option
          icon="truck-fast-outline"
          title={words.arriving}
          detail={texts.arriving}
          onPress={() => onWrite(number, texts.arriving)}
        />
      )}
      <Option
        icon="map-marker-question-outline"
        title={words.notFound}
        detail={texts.notFound}
        onPress={() => onWrite(number, texts.notFound)}
      />
      <Option icon="pencil-outline" title={words.emptyMessage} onPress={() => onWrite(number)} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm, paddingTop: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
