import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormItem } from '../../../components/form/FormItem';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { call, writeSms } from '../../../utils/device/links';
import type { Located } from '../../../utils/domain/courier/destination';
import type { Shipment } from '../../../utils/domain/model';
import { formatPhone, phonesIn } from '../../../utils/domain/phone';
import { useMessages } from '../../../utils/i18n';
import { useOpenApp } from '../../shared/useOpenApp';
import { ContactButton } from './ContactButton';
import { CallChoices, SmsChoices } from './ContactChoices';
import { NavigateButton } from './NavigateButton';

type Menu = 'call' | 'sms';

/** Only plain values, so that a new status or amount does not draw the buttons again. */
type Props = Located & Pick<Shipment, 'id' | 'recipientPhone'>;

/** The ways to reach the recipient, under the phone field as the office wrote it. */
export const Contact = memo(function Contact(shipment: Props) {
  const t = useMessages();
  const openApp = useOpenApp();
  const field = shipment.recipientPhone;
  const [numbers, shown] = useMemo(() => [phonesIn(field), formatPhone(field)], [field]);
  const [first, second] = numbers;
  const [menu, setMenu] = useState<Menu | null>(null);
  const toggle = (tapped: Menu) => setMenu(menu === tapped ? null : tapped);

  function leaveFor(opening: Promise<boolean>) {
    setMenu(null);
    return openApp(opening);
  }

  return (
    <View style={styles.contact}>
      <FormItem error={first ? undefined : t.shipment.badPhone}>
        <Text selectable variant="strong">
          {shown}
        </Text>
      </FormItem>
      {/* Opening a menu scrolls it into view, together with the button that closes it. */}
      <FormItem attention={menu !== null && (menu === 'call' ? 1 : 2)}>
        <View style={styles.buttons}>
          <NavigateButton shipment={shipment} />
          {first && (
            <>
              <ContactButton
                icon="phone"
                label={t.shipment.call}
                expanded={second ? menu === 'call' : undefined}
                onPress={() => (second ? toggle('call') : leaveFor(call(first)))}
              />
              <ContactButton
                icon="message-text"
                label={t.shipment.sms}
                expanded={menu === 'sms'}
                onPress={() => toggle('sms')}
              />
            </>
          )}
        </View>
        {menu === 'call' && (
          <CallChoices numbers={numbers} onCall={(number) => leaveFor(call(number))} />
        )}
        {menu === 'sms' && (
          <SmsChoices
            shipmentId={shipment.id}
            numbers={numbers}
            onWrite={(number, text) => leaveFor(writeSms(number, text))}
          />
        )}
      </FormItem>
    </View>
  );
});

const styles = StyleSheet.create({
  contact: { gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
});
