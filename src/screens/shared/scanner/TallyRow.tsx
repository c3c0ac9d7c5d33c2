import { Entry } from '../../../components/Entry';
import { IconButton } from '../../../components/IconButton';
import type { Standing } from '../../../utils/domain/tally';
import { useMessages } from '../../../utils/i18n';

const LOOKS = {
  found: { icon: 'check-circle', tone: 'success' },
  missing: { icon: 'circle-outline', tone: 'neutral' },
  extra: { icon: 'alert', tone: 'danger' },
} as const;

interface Props {
  number: string;
  detail?: string;
  standing: Standing;
  /** The word for the standing. Without it the row has no mark. */
  label?: string;
  onRemove?: (number: string) => void;
}

export function TallyRow({ number, detail, standing, label, onRemove }: Props) {
  const t = useMessages();
  return (
    <Entry
      title={number}
      detail={detail}
      marks={label ? [{ ...LOOKS[standing], label }] : []}
      tool={
        onRemove &&
        standing !== 'missing' && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t.intake.remove(number)}
            onPress={() => onRemove(number)}
          />
        )
      }
    />
  );
}
