import type { Standing } from '../../../utils/domain/tally';
import { useMessages } from '../../../utils/i18n';
import { ScanRow } from './ScanRow';

const LOOKS = {
  found: { icon: 'check-circle', tone: 'success' },
  missing: { icon: 'circle-outline', tone: 'neutral' },
  extra: { icon: 'alert', tone: 'danger' },
} as const;

interface Props {
  number: string;
  /** Leads the row in place of the number. */
  title?: string;
  detail?: string;
  standing: Standing;
  /** The word for the standing. Without it the row has no mark. */
  label?: string;
  onPress?: () => void;
  onRemove?: (number: string) => void;
}

export function TallyRow(props: Props) {
  const { number, title = number, detail, standing, label, onPress, onRemove } = props;
  const t = useMessages();
  return (
    <ScanRow
      title={title}
      detail={detail}
      marks={label ? [{ ...LOOKS[standing], label }] : []}
      onPress={onPress}
      action={
        onRemove && standing !== 'missing'
          ? {
              word: t.camera.remove,
              label: t.intake.remove(number),
              onPress: () => onRemove(number),
            }
          : undefined
      }
    />
  );
}
