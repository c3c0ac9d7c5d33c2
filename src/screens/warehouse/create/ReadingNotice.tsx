import { Notice } from '../../../components/Notice';
import { useMessages } from '../../../utils/i18n';
import { hasFields, type LabelReading } from './useLabelReading';

/** Why the form is still empty, or that it was filled by a machine. */
export function ReadingNotice({ reading }: { reading: LabelReading | null }) {
  const t = useMessages();
  if (!reading) {
    return (
      <Notice tone="brand" icon="timer-sand">
        {t.create.reading}
      </Notice>
    );
  }
  return hasFields(reading) ? (
    <Notice tone="brand" icon="text-recognition">
      {t.create.read}
    </Notice>
  ) : (
    <Notice tone="warning">{t.create.unreadable}</Notice>
  );
}
