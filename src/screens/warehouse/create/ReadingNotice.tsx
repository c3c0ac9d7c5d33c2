import { Notice } from '../../../components/Notice';
import { hasFields } from '../../../utils/domain/warehouse/shipmentEntry';
import { useMessages } from '../../../utils/i18n';
import type { ShipmentForm } from './useShipmentForm';

/** What the photo did to the form, or why it did nothing. */
export function ReadingNotice({ form }: { form: ShipmentForm }) {
  const t = useMessages();
  if (!form.reading) {
    return (
      <Notice tone="brand" icon="timer-sand">
        {t.create.reading}
      </Notice>
    );
  }
  return (
    <>
      {form.hasLostFields && (
        <Notice tone="warning" action={{ label: t.create.undo, onPress: form.undoLabel }}>
          {t.create.replaced}
        </Notice>
      )}
      {hasFields(form.reading.label) ? (
        <Notice tone="brand" icon="text-recognition">
          {t.create.read}
        </Notice>
      ) : (
        <Notice tone="warning">
          {form.isFromLabel ? t.create.retakeUnreadable : t.create.unreadable}
        </Notice>
      )}
    </>
  );
}
