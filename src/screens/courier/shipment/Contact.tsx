import { Button } from '../../../components/Button';
import { flash } from '../../../components/Flash';
import { FormItem } from '../../../components/form/FormItem';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { contact } from '../../../utils/device/links';
import { formatPhone, normalisePhone } from '../../../utils/domain/phone';
import { useMessages } from '../../../utils/i18n';

export function Contact({ phone }: { phone: string }) {
  const t = useMessages();
  const number = normalisePhone(phone);

  async function open(scheme: 'tel' | 'sms', e164: string) {
    if (!(await contact(scheme, e164))) flash('danger', t.trouble.linkFailed);
  }

  return (
    <FormItem error={number ? undefined : t.shipment.badPhone}>
      <Text selectable variant="heading">
        {formatPhone(phone)}
      </Text>
      {number && (
        <Row>
          <Button
            kind="secondary"
            icon="phone"
            label={t.shipment.call}
            onPress={() => open('tel', number)}
          />
          <Button
            kind="secondary"
            icon="message-text"
            label={t.shipment.sms}
            onPress={() => open('sms', number)}
          />
        </Row>
      )}
    </FormItem>
  );
}
